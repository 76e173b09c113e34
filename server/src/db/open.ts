import { join } from 'node:path';
import { Kysely, Migrator, type Dialect, type Logger } from 'kysely';
import type { Settings } from '../settings';
import { makePrivateFolder } from './folder';
import { migrations } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'branch.sqlite';

export interface DatabaseOptions {
  /** How many milliseconds a PostgreSQL query may take; no limit by default. */
  patience?: number;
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
  settings: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>,
  { patience, onQuery }: DatabaseOptions = {},
): Promise<Db> {
  makePrivateFolder(settings.DATA_DIR, 'Check DATA_DIR.');
  const dialect = settings.DATABASE_URL
    ? postgresDialect(settings.DATABASE_URL, patience)
    : sqliteDialect(join(settings.DATA_DIR, SQLITE_FILE));
  return migrated(dialect, onQuery);
}
