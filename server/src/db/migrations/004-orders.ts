import {
  addIndex,
  belongsTo,
  namesUser,
  numberedTable,
  primaryKey,
  references,
  required,
  unique,
  zeroAtFirst,
  type AnyDb,
} from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('orders')
    .addColumn('id', 'text', primaryKey)
    .addColumn('code', 'text', unique)
    .addColumn('userId', 'text', namesUser)
    .addColumn('requestHash', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('slotStart', 'bigint', required)
    .addColumn('total', 'bigint', required)
    .addColumn('cashReceived', 'bigint')
    .addColumn('cashNote', 'text')
    .addColumn('cancelReason', 'text')
    .addColumn('readyAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'orders', 'userId', 'createdAt');
  await addIndex(db, 'orders', 'status', 'slotStart');
  await addIndex(db, 'orders', 'endedAt');

  await db.schema
    .createTable('orderLines')
    .addColumn('orderId', 'text', references('orders.id'))
    .addColumn('variantId', 'integer', references('variants.id'))
    .addColumn('position', 'integer', required)
    .addColumn('nameAr', 'text', required)
    .addColumn('nameEn', 'text', required)
    .addColumn('brand', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('sku', 'text', required)
    .addColumn('price', 'bigint', required)
    .addColumn('qty', 'integer', required)
    .addColumn('missingQty', 'integer', zeroAtFirst)
    .addColumn('declinedQty', 'integer', zeroAtFirst)
    .addColumn('countsWhenMarked', 'integer', zeroAtFirst)
    .addColumn('missingCounted', 'integer', zeroAtFirst)
    .addColumn('picked', 'integer', zeroAtFirst)
    .addPrimaryKeyConstraint('orderLines_key', ['orderId', 'variantId'])
    .execute();

  await numberedTable(db, 'orderEvents', 'bigint')
    .addColumn('orderId', 'text', references('orders.id'))
    .addColumn('kind', 'text', required)
    .addColumn('actorId', 'text', namesUser)
    .addColumn('at', 'bigint', required)
    .addColumn('detail', 'text')
    .execute();
  await addIndex(db, 'orderEvents', 'orderId');

  await db.schema
    .createTable('bagsToUnpack')
    .addColumn('orderId', 'text', (column) => references('orders.id')(column).primaryKey())
    .execute();

  await db.schema
    .createTable('pendingNotices')
    .addColumn('orderId', 'text', references('orders.id'))
    .addColumn('kind', 'text', required)
    .addColumn('attempts', 'integer', zeroAtFirst)
    .addColumn('dueAt', 'bigint', required)
    .addPrimaryKeyConstraint('pendingNotices_key', ['orderId', 'kind'])
    .execute();

  await db.schema
    .createTable('customerWords')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('word', 'text', required)
    .addColumn('endedAt', 'bigint', required)
    .addPrimaryKeyConstraint('customerWords_key', ['userId', 'word'])
    .execute();
  await addIndex(db, 'customerWords', 'word', 'endedAt');
}
