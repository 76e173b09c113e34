import { sql, type Insertable, type InsertQueryBuilder, type InsertResult } from 'kysely';
import { isPostgres } from './engine';
import type { Db, Tables } from './tables';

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
  const json = JSON.stringify(rows);
  const picks = (pick: (column: string) => string) => sql.raw(columns.map(pick).join());
  // Without a WHERE, SQLite would read a following ON CONFLICT as part of a join.
  const source = isPostgres(db)
    ? sql`select ${picks((column) => `"${column}"`)} from json_populate_recordset(null::${sql.table(table)}, ${json})`
    : sql`select ${picks((column) => `value ->> '${column}'`)} from jsonb_each(${json}) where true`;
  return db
    .insertInto(table)
    .columns(columns as never[])
    .expression(source);
}
