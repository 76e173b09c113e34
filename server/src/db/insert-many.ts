import { sql, type Insertable, type InsertQueryBuilder, type InsertResult, type RawBuilder } from 'kysely';
import { isPostgres } from './engine';
import type { Db, Tables } from './tables';

function selectInPostgres(table: string, columns: string[], rows: readonly object[]): RawBuilder<unknown> {
  const picks = sql.raw(columns.map((column) => `"${column}"`).join());
  return sql`select ${picks} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

/** SQLite finds a value faster by its place than by its name. */
function selectInSqlite(columns: string[], rows: readonly Record<string, unknown>[]): RawBuilder<unknown> {
  const picks = sql.raw(columns.map((_column, place) => `value ->> ${place}`).join());
  const json = JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
  // Without a WHERE, a following ON CONFLICT would be read as part of a join.
  return sql`select ${picks} from jsonb_each(${json}) where true`;
}

/**
 * Sends the rows as one JSON parameter, so that the statement is short and the same for any number of them,
 * and is prepared once. There must be a row, and all must have the same columns, none of them binary.
 */
export function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.entries(rows[0] ?? {}).flatMap(([column, value]) =>
    value === undefined ? [] : column,
  );
  const source = isPostgres(db) ? selectInPostgres(table, columns, rows) : selectInSqlite(columns, rows);
  return db
    .insertInto(table)
    .columns(columns as never[])
    .expression(source);
}
