import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  // Instants, piastres, counts and sums all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types });
  // The pool drops an idle connection that breaks; without a listener, the process would end too.
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}
