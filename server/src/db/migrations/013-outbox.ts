import { sql } from 'kysely';
import { addIndex, belongsTo, primaryKey, required, type AnyDb } from './columns';

export async function up(db: AnyDb): Promise<void> {
  await db.schema
    .createTable('outbox')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('about', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .addUniqueConstraint('outbox_key', ['about', 'kind'])
    .execute();
  await addIndex(db, 'outbox', 'dueAt');

  await sql`
    insert into outbox (id, "userId", kind, about, attempts, "queuedAt", "dueAt")
    select "orderId" || kind, "userId", kind, "orderId", attempts, "dueAt", "dueAt"
    from "pendingNotices" join orders on orders.id = "orderId" where "userId" is not null`.execute(db);
  await db.schema.dropTable('pendingNotices').execute();
}
