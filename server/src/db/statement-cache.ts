const MOST_STATEMENTS = 500;
const LONGEST_SQL = 2000;

/**
 * Remembers what `prepare` makes of each statement. A long one, or one that finds the cache full, gets undefined
 * and runs unprepared. `oneOf` and `insertMany` keep lists of every length from filling it.
 */
export function statementCache<T>(
  prepare: (sql: string, index: number) => T,
): (sql: string) => T | undefined {
  const prepared = new Map<string, T>();
  return (sql) => {
    if (sql.length > LONGEST_SQL) return undefined;
    if (!prepared.has(sql) && prepared.size < MOST_STATEMENTS) prepared.set(sql, prepare(sql, prepared.size));
    return prepared.get(sql);
  };
}
