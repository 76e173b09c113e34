import { join } from 'node:path';
import { Kysely, Migrator, type Dialect, type Logger } from 'kysely';
import type { Settings } from '../settings';
import { makePrivateFolder } from './folder';
import { migrations } from './migrations';
import { refuseIfMoved } from './moved';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'branch.sqlite';

export type Storage = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

export interface DatabaseOptions {
  /** How many milliseconds a PostgreSQL query may take; no limit by default. */
  patience?: number;
  /** Makes the process one that a restore must wait to see stopped. */
  isServer?: boolean;
  onQuery?: Logger;
}

async function migrated(dialect: Dialect, onQuery?: Logger): Promise<Db> {
  const db = new Kysely<Tables>({ dialect, log: onQuery });
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export function openSqliteFile(file: string): Promise<Db> {
  return migrated(sqliteDialect(file));
}

/** Connects and brings the schema up to date. */
export async function openDatabase(
  settings: Storage,
  { onQuery, ...options }: DatabaseOptions = {},
): Promise<Db> {
  makePrivateFolder(settings.DATA_DIR, 'Check DATA_DIR.');
  if (!settings.DATABASE_URL) refuseIfMoved(settings.DATA_DIR);
  const dialect = settings.DATABASE_URL
    ? postgresDialect(settings.DATABASE_URL, options)
    : sqliteDialect(join(settings.DATA_DIR, SQLITE_FILE));
  return migrated(dialect, onQuery);
}
