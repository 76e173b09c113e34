import { setImmediate } from 'node:timers/promises';
import { sql, type Kysely } from 'kysely';
import { isPostgres } from '../db/engine';
import type { Db } from '../db/tables';

export type OnStep = (step: string) => void;
type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;

interface Table {
  name: string;
  rowsInABatch: number;
}

/** SQLite takes 32,766 parameters in a statement. */
const VALUES_IN_A_BATCH = 30_000;
const PHOTOS_IN_A_BATCH = 10;

/** In the order of their creation, which puts a table after those that it refers to. */
async function listTables(sqlite: Db): Promise<Table[]> {
  const { rows } = await sql<{ name: string; columns: number; isBinary: number }>`
    select tables.name, count(*) as columns, max(lower(info.type) = 'blob') as "isBinary"
    from sqlite_master as tables, pragma_table_info(tables.name) as info
    where tables.type = 'table' and tables.name not like 'sqlite%' and tables.name not like 'kysely%'
    group by tables.rowid order by tables.rowid`.execute(sqlite);
  return rows.map(({ name, columns, isBinary }) => ({
    name,
    rowsInABatch: isBinary ? PHOTOS_IN_A_BATCH : Math.floor(VALUES_IN_A_BATCH / columns),
  }));
}

async function* readBatches(tx: AnyTables, { name, rowsInABatch }: Table): AsyncGenerator<Row[]> {
  if (isPostgres(tx)) {
    await sql`declare copied cursor for select * from ${sql.table(name)}`.execute(tx);
    const fetch = async () => (await sql<Row>`fetch ${sql.lit(rowsInABatch)} from copied`.execute(tx)).rows;
    for (let rows = await fetch(); rows.length > 0; rows = await fetch()) yield rows;
    await sql`close copied`.execute(tx);
    return;
  }
  const batch: Row[] = [];
  for await (const row of tx.selectFrom(name).selectAll().stream()) {
    if (batch.push(row) === rowsInABatch) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** PostgreSQL does not notice ids that were given to it, and would hand them out again. */
async function resumeNumbering(tx: AnyTables): Promise<void> {
  const { rows } = await sql<{ name: string; column: string }>`
    select table_name as name, column_name as column from information_schema.columns
    where is_identity = 'YES' and table_schema = current_schema()`.execute(tx);
  for (const { name, column } of rows) {
    await sql`
      select setval(pg_get_serial_sequence(quote_ident(${name}), ${column}), coalesce(max(${sql.ref(column)}), 0) + 1, false)
      from ${sql.table(name)}`.execute(tx);
  }
}

/**
 * Replaces all that the transaction `into` holds with one snapshot of `from`, whatever the tables are.
 * Both have today's schema, and at least one is SQLite.
 */
export async function copyDatabase(from: Db, into: Db, onStep?: OnStep): Promise<void> {
  const tables = await listTables(isPostgres(from) ? into : from);
  const target = into as unknown as AnyTables;
  const everyTable = sql.join(tables.map(({ name }) => sql.table(name)));
  if (isPostgres(target)) {
    // Without `restart identity`, a rollback would not undo the renumbering below.
    await sql`truncate ${everyTable} restart identity`.execute(target);
  } else {
    // A shelf may come before its group.
    await sql`pragma defer_foreign_keys = on`.execute(target);
    for (const { name } of tables.toReversed()) await target.deleteFrom(name).execute();
  }
  await (from as unknown as AnyTables)
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (source) => {
      // A snapshot from before a restore's commit would see every table empty, so wait for that first.
      if (isPostgres(source)) await sql`lock table ${everyTable} in access share mode`.execute(source);
      for (const table of tables) {
        let copied = 0;
        for await (const rows of readBatches(source, table)) {
          onStep?.(`Copying ${table.name}: ${(copied += rows.length).toLocaleString('en')} rows`);
          await target.insertInto(table.name).values(rows).execute();
          // SQLite never yields to the event loop, where Ctrl-C is handled.
          await setImmediate();
        }
      }
    });
  if (isPostgres(target)) await resumeNumbering(target);
}
