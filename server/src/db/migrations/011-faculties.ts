import type { AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema.alterTable('kits').addColumn('faculty', 'text').execute();
  await db.schema.alterTable('users').addColumn('faculty', 'text').execute();
}
