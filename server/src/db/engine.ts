import { PostgresAdapter, type Kysely, type SelectQueryBuilder } from 'kysely';

export function isPostgres<T>(db: Kysely<T>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** Holds the selected rows until commit. SQLite has one writer at a time and needs no row locks. */
export function lockingRows<T, Table extends keyof T, Row>(
  db: Kysely<T>,
  query: SelectQueryBuilder<T, Table, Row>,
): SelectQueryBuilder<T, Table, Row> {
  // FOR UPDATE would also hold up every insert whose foreign key points at the row.
  return isPostgres(db) ? query.forNoKeyUpdate() : query;
}
