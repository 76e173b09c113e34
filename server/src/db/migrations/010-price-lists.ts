import { isPostgres } from '../engine';
import { belongsTo, numberedTable, primaryKey, references, required, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('listedNames')
    .addColumn('variantId', 'integer', (column) => primaryKey(column).references('variants.id'))
    .addColumn('nameKey', 'text', required)
    .addColumn('brandKey', 'text', required)
    .execute();

  await numberedTable(db, 'listedDeliveries')
    .addColumn('variantId', 'integer', references('variants.id'))
    .addColumn('units', 'integer', required)
    .addColumn('at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('importDrafts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('choice', 'text', required)
    .addColumn('outcome', 'text')
    .execute();

  await db.schema
    .createTable('importFiles')
    .addColumn('draftId', 'text', (column) => belongsTo('importDrafts.id')(column).primaryKey())
    .addColumn('bytes', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();

  await db.schema
    .createTable('importPages')
    .addColumn('draftId', 'text', belongsTo('importDrafts.id'))
    .addColumn('sort', 'text', required)
    .addColumn('page', 'integer', required)
    .addColumn('entries', 'text', required)
    .addPrimaryKeyConstraint('importPages_key', ['draftId', 'sort', 'page'])
    .execute();
}
