import { sql } from 'kysely';
import { addIndex, numberedTable, references, required, zeroAtFirst, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('stock')
    .addColumn('variantId', 'integer', (column) => references('variants.id')(column).primaryKey())
    .addColumn('onHand', 'integer', required)
    .addColumn('reserved', 'integer', required)
    .addColumn('counts', 'integer', zeroAtFirst)
    .addColumn('revision', 'bigint', required)
    .addCheckConstraint('stock_not_negative', sql`"onHand" >= 0 and reserved >= 0`)
    .execute();
  await addIndex(db, 'stock', 'revision');

  // No foreign keys: the ledger is written under the stock lock, where checking them would hold up every order.
  await numberedTable(db, 'stockLedger', 'bigint')
    .addColumn('variantId', 'integer', required)
    .addColumn('onHandChange', 'integer', required)
    .addColumn('reservedChange', 'integer', required)
    .addColumn('cause', 'text', required)
    .addColumn('orderId', 'text')
    .addColumn('actorId', 'text')
    .addColumn('at', 'bigint', required)
    .execute();
}
