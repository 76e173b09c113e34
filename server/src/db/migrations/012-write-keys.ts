import { isPostgres } from '../engine';
import { addIndex, belongsTo, required, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('writeKeys')
    .addColumn('key', 'text', required)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('requestHash', 'text', required)
    .addColumn('answer', isPostgres(db) ? 'bytea' : 'blob', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('writeKeys_key', ['key', 'userId'])
    .execute();
  await addIndex(db, 'writeKeys', 'createdAt');
}
