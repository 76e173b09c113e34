import type { ColumnBuilderCallback, CreateTableBuilder, Kysely } from 'kysely';
import { isPostgres } from '../engine';

/** Migrations describe the schema as it was, so they don't use today's table types. */
export type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

export const required: ColumnBuilderCallback = (column) => column.notNull();
export const primaryKey: ColumnBuilderCallback = (column) => column.notNull().primaryKey();
export const unique: ColumnBuilderCallback = (column) => column.notNull().unique();
export const zeroAtFirst: ColumnBuilderCallback = (column) => column.notNull().defaultTo(0);

export function references(target: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(target);
}

export function belongsTo(target: string): ColumnBuilderCallback {
  return (column) => references(target)(column).onDelete('cascade');
}

/** A record that outlives the user whom it names. */
export const namesUser: ColumnBuilderCallback = (column) =>
  column.references('users.id').onDelete('set null');

export function numberedTable(
  db: AnyDb,
  name: string,
  size: 'integer' | 'bigint' = 'integer',
): CreateTableBuilder<string, 'id'> {
  const table = db.schema.createTable(name);
  return isPostgres(db)
    ? table.addColumn('id', size, (column) => column.primaryKey().generatedByDefaultAsIdentity())
    : table.addColumn('id', 'integer', (column) => column.primaryKey());
}

export function addIndex(db: AnyDb, table: string, ...columns: string[]): Promise<void> {
  return db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}
