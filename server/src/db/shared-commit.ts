import { CompiledQuery } from 'kysely';
import { isPostgres } from './engine';
import type { Db } from './tables';
import { DatabaseUnavailable } from './unavailable';

/** Bounds how long other calls wait for the one connection. */
const MOST_IN_A_COMMIT = 32;

interface Waiting {
  work: (tx: Db) => Promise<unknown>;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

const queues = new WeakMap<Db, Waiting[]>();

function run(db: Db, statement: string): Promise<unknown> {
  return db.executeQuery(CompiledQuery.raw(statement));
}

/** Savepoints would copy pages to a temporary file. That stays the default, since a vacuum or restore needs it. */
function withSavepointsInMemory<T>(db: Db, work: (tx: Db) => Promise<T>): Promise<T> {
  return db.connection().execute(async (connection) => {
    await run(connection, 'pragma temp_store = memory');
    return connection
      .transaction()
      .execute(work)
      .finally(() => run(connection, 'pragma temp_store = default'));
  });
}

/** Work that throws is undone alone. Returns how to answer its caller, once the commit is on the disk. */
async function runInSavepoint(tx: Db, { work, resolve, reject }: Waiting): Promise<() => void> {
  await run(tx, 'savepoint work');
  const answer = await work(tx).then(
    (result) => () => resolve(result as never),
    async (error: unknown) => {
      // After a storage fault SQLite may have rolled everything back.
      if (error instanceof DatabaseUnavailable) throw error;
      await run(tx, 'rollback to work');
      return () => reject(error);
    },
  );
  await run(tx, 'release work');
  return answer;
}

async function commitNext(db: Db, queue: Waiting[]): Promise<void> {
  const group = queue.splice(0, MOST_IN_A_COMMIT);
  try {
    const answers = await withSavepointsInMemory(db, async (tx) => {
      const held = [];
      for (const waiting of group) held.push(await runInSavepoint(tx, waiting));
      return held;
    });
    for (const answer of answers) answer();
  } catch (error) {
    for (const { reject } of group) reject(error);
  }
  if (queue.length > 0) setImmediate(() => void commitNext(db, queue));
  else queues.delete(db);
}

/**
 * A transaction that shares its commit, and so its sync, with those that arrive in the same turn of the event
 * loop. None is answered before that commit. PostgreSQL groups concurrent commits by itself.
 */
export function withSharedCommit<T>(db: Db, work: (tx: Db) => Promise<T>): Promise<T> {
  if (isPostgres(db)) return db.transaction().execute(work);
  return new Promise((resolve, reject) => {
    const queue = queues.get(db) ?? [];
    if (!queues.has(db)) setImmediate(() => void commitNext(db, queue));
    queue.push({ work, resolve, reject });
    queues.set(db, queue);
  });
}

/** The same for a single statement, which on PostgreSQL needs no transaction around it. */
export function crowdedWrite<T>(db: Db, statement: (db: Db) => Promise<T>): Promise<T> {
  return isPostgres(db) ? statement(db) : withSharedCommit(db, statement);
}
