import type { AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema.alterTable('orders').addColumn('stamp', 'text').execute();
}
