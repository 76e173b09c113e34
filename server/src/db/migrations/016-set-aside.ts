import type { AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  const scans = db.schema.alterTable('scanJobs');
  await scans.addColumn('setAside', 'text', (column) => column.notNull().defaultTo('[]')).execute();
  await scans.addColumn('isCutShort', 'integer', (column) => column.notNull().defaultTo(0)).execute();
}
