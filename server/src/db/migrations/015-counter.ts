import { nameKeys } from '@dental/core/counter/names';
import { sql } from 'kysely';
import { inBatches } from '../batches';
import { references, required, type AnyDb } from './columns';

/** Names are now looked up by other sounds. */
async function reindexNames(db: AnyDb): Promise<void> {
  const { rows } = await sql<{ userId: string; name: string; endedAt: number }>`
    select "userId", name, max("endedAt") as "endedAt"
    from "customerWords" join users on users.id = "userId" group by "userId", name`.execute(db);
  await db.deleteFrom('customerWords').execute();
  await inBatches(
    rows.flatMap(({ name, ...customer }) => nameKeys(name).map((word) => ({ ...customer, word }))),
    (batch) => db.insertInto('customerWords').values(batch).execute(),
  );
}

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('offSaleInBags')
    .addColumn('orderId', 'text', references('orders.id'))
    .addColumn('variantId', 'integer', references('variants.id'))
    .addColumn('qty', 'integer', required)
    .addColumn('counts', 'integer', required)
    .addPrimaryKeyConstraint('offSaleInBags_key', ['orderId', 'variantId'])
    .execute();
  await sql`create index stock_overbooked on stock ("variantId") where reserved > "onHand"`.execute(db);
  // Ready now ticks every line, and an unticked line of a Ready order is one that is still to fetch.
  await sql`
    update "orderLines" set picked = 1 where "orderId" in (
      select id from orders where "readyAt" is not null
      and (status = 'ready' or id in (select "orderId" from "bagsToUnpack")))`.execute(db);
  await reindexNames(db);
}
