import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SQLITE_FILE } from '../db/open';
import type { Settings } from '../settings';

const DAMAGE = /^SQLITE_(CORRUPT|NOTADB)/;

/** SQLite's own words name no file, so during a restore they seem to blame the backup. */
export function explainDamage(error: unknown, { DATA_DIR }: Settings): unknown {
  if (!(error instanceof Database.SqliteError && DAMAGE.test(error.code))) return error;
  return new Error(
    `${join(DATA_DIR, SQLITE_FILE)} is damaged. Stop the server, move its folder aside, and restore a backup.`,
    { cause: error },
  );
}
