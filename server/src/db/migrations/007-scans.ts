import { addIndex, belongsTo, primaryKey, required, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('scanJobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('imageRef', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('lines', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'scanJobs', 'userId');
}
