import { isPostgres } from '../engine';
import { addIndex, belongsTo, primaryKey, required, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('scanJobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('imageRef', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('failure', 'text')
    .addColumn('lines', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'scanJobs', 'userId');

  await db.schema
    .createTable('scanPhotos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('mediaType', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('bytes', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();
  await addIndex(db, 'scanPhotos', 'userId');
}
