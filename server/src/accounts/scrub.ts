import { toMoment } from '@dental/core/cairo';
import { sql } from 'kysely';
import type { Context } from '../context';
import { isPostgres } from '../db/engine';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';

/** A rebuild holds up every request, so a file larger than this waits for the night. */
export const LARGEST_DAYTIME_REBUILD = 32 * 1024 * 1024;
const QUIET_HOUR = '04:';

/** False while another process, such as a backup, is still reading the log. */
async function emptyLog(db: Db): Promise<boolean> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  return rows[0]?.busy === 0;
}

async function fileSize(db: Db): Promise<number> {
  const size = sql<{
    bytes: number;
  }>`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`;
  return (await size.execute(db)).rows[0]?.bytes ?? 0;
}

/**
 * `secure_delete` zeroes a deleted row, but its old pages stay in the write-ahead log, and a page split may
 * have left a copy in another page's unused space, which only a rebuild clears.
 */
async function scrubSqlite(db: Db, now: number): Promise<boolean> {
  if (!(await emptyLog(db))) return false;
  const isQuiet = toMoment(now).time.startsWith(QUIET_HOUR);
  if (!isQuiet && (await fileSize(db)) > LARGEST_DAYTIME_REBUILD) return false;
  await sql`vacuum`.execute(db);
  return emptyLog(db);
}

/** Clears purged rows out of the database's files. A scrub stays pending, across restarts, until it has worked. */
export async function scrubFiles({ db, clock }: Context): Promise<void> {
  const ids = (await db.selectFrom('pendingScrubs').select('id').execute()).map(({ id }) => id);
  if (ids.length === 0) return;
  // PostgreSQL's files are its own autovacuum's to clear.
  if (isPostgres(db) || (await scrubSqlite(db, clock())))
    await db
      .deleteFrom('pendingScrubs')
      .where('id', ...oneOf(db, ids))
      .execute();
}
