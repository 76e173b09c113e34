import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'branch.sqlite';

/** Connects and brings the schema up to date. */
export async function openDatabase(settings: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>): Promise<Db> {
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const dialect = settings.DATABASE_URL
    ? postgresDialect(settings.DATABASE_URL)
    : sqliteDialect(join(settings.DATA_DIR, SQLITE_FILE));
  const db = new Kysely<Tables>({ dialect });
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
