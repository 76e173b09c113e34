import { addIndex, belongsTo, primaryKey, required, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('savedLists')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('name', 'text')
    .addColumn('lines', 'text', required)
    .addColumn('linesHash', 'text', required)
    .addColumn('fromOrderId', 'text', (column) => column.references('orders.id'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('usedAt', 'bigint', required)
    .addUniqueConstraint('savedLists_one_copy', ['userId', 'linesHash'])
    .execute();
  await addIndex(db, 'savedLists', 'userId', 'usedAt');
}
