import { SECOND } from '@dental/core/duration';
import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { statementCache } from './statement-cache';
import { DatabaseUnavailable } from './unavailable';

const CONNECT_TIMEOUT = 10 * SECOND;
/** SQLSTATEs for a lost connection, a read-only or stalled transaction, a deadlock, a full disk and a shutdown. */
const PASSING_FAULT = /^(08|25006|25P03|40|53|55P03|57|58)/;

/** Every connection of a server shares this advisory lock, and a restore needs it alone. */
export const SERVING_LOCK = 20_270_110;

const nameOf = statementCache((_sql, index) => `s${index}`);

/** PostgreSQL parses and plans a named statement once for each connection. */
function withPreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  let lost: DatabaseUnavailable | undefined;
  // Without a listener, a connection that breaks between two queries would end the process.
  client.on('error', (error) => (lost = new DatabaseUnavailable(error)));
  const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    if (lost) throw lost;
    try {
      return await client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
    } catch (error) {
      if (!(error instanceof pg.DatabaseError)) throw (lost = new DatabaseUnavailable(error as Error));
      throw PASSING_FAULT.test(error.code ?? '') ? new DatabaseUnavailable(error) : error;
    }
  };
  return {
    // The other overload is for cursors, which Kysely is not given.
    query: query as unknown as PostgresPoolClient['query'],
    release: (discard?: boolean) => client.release(lost ?? discard),
  };
}

/** After `patience` milliseconds a silent database is given up, and so are the locks of a silent instance. */
export function postgresDialect(
  connectionString: string,
  { patience, isServer }: { patience?: number; isServer?: boolean } = {},
): Dialect {
  // Instants, piastres, counts and sums all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    // One connection stays open, so that an idle server still holds its lock.
    min: isServer ? 1 : 0,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    query_timeout: patience,
    idle_in_transaction_session_timeout: patience,
  });
  // The pool drops an idle connection that breaks.
  pool.on('error', () => undefined);

  const wrapped = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  const connect = async (): Promise<PostgresPoolClient> => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DatabaseUnavailable(error);
    });
    const known = wrapped.get(client);
    if (known) return known;
    const connection = withPreparedStatements(client);
    if (isServer) {
      await connection
        .query(`select pg_advisory_lock_shared(${SERVING_LOCK})`, [])
        .catch((error: unknown) => {
          client.release(true);
          throw error;
        });
    }
    wrapped.set(client, connection);
    return connection;
  };
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
