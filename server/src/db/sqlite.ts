import { chmodSync, statSync } from 'node:fs';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { statementCache } from './statement-cache';
import { DatabaseUnavailable } from './unavailable';

const PAGE_BYTES = 4096;
const STORAGE_FAULT = /^SQLITE_(BUSY|CANTOPEN|FULL|IOERR|NOMEM|READONLY)/;

/** A plain BEGIN fails at its first write if another process has written since; this one waits its turn. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function namingFaults<T>(run: () => T): T {
  try {
    return run();
  } catch (error) {
    const isFault = error instanceof Database.SqliteError && STORAGE_FAULT.test(error.code);
    throw isFault ? new DatabaseUnavailable(error) : error;
  }
}

function withPreparedStatements(database: Database.Database): SqliteDatabase {
  const cached = statementCache((sql) => database.prepare(sql));
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(sql) {
      // A pragma does its work while it is being prepared.
      const statement = (/^\s*pragma/i.test(sql) ? undefined : cached(sql)) ?? database.prepare(sql);
      return {
        reader: statement.reader,
        all: (parameters) => namingFaults(() => statement.all(parameters)),
        run: (parameters) => namingFaults(() => statement.run(parameters)),
        iterate: (parameters) => statement.iterate(parameters),
      };
    },
  };
}

/** SQLite gives its log files the database's own mode, but an earlier release's may still be there. */
function keepPrivate(file: string): void {
  for (const path of [file, `${file}-wal`, `${file}-shm`])
    if ((statSync(path, { throwIfNoEntry: false })?.mode ?? 0) & 0o077) chmodSync(path, 0o600);
}

export function sqliteDialect(file: string): Dialect {
  const connection = new Database(file);
  keepPrivate(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // Each checkpoint rewrites the same busy pages and syncs twice, so let the log grow to 16 MB between them.
  connection.pragma('wal_autocheckpoint = 4000');
  const database = withPreparedStatements(connection);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
  });
}

/** Whether the file is an undamaged database that this server made. */
export function checkSqliteFile(file: string): boolean {
  // SQLite fills a last page that was cut short with zeros, and its check may pass.
  if (statSync(file).size % PAGE_BYTES !== 0) return false;
  const database = new Database(file, { fileMustExist: true });
  try {
    const isOurs = database.prepare('select name from kysely_migration').get() !== undefined;
    return isOurs && database.pragma('integrity_check', { simple: true }) === 'ok';
  } catch (error) {
    if (error instanceof Database.SqliteError) return false;
    throw error;
  } finally {
    database.close();
  }
}
