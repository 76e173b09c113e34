import { chmodSync, copyFileSync, existsSync, renameSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { change, type Records } from '../db/change';
import { republishStock } from '../stock/ledger';
import { copyDatabase, type OnStep } from './copy';
import { isPostgres } from '../db/engine';
import { makePrivateFolder, withScratchFile } from '../db/folder';
import { openSqliteFile } from '../db/open';
import { nextRevision } from '../db/revisions';
import { checkSqliteFile } from '../db/sqlite';
import type { Db } from '../db/tables';
import { SERVING_LOCK } from '../db/postgres';

export function backupName(folder: string, kind: string, now: number): string {
  return join(folder, `${kind}-${new Date(now).toISOString().replace(/[:.]/g, '-')}.sqlite`);
}

async function copyToFile(db: Db, file: string, onStep?: OnStep): Promise<void> {
  const copy = await openSqliteFile(file);
  try {
    // A write-ahead log is moved into the file on closing, which keeps quiet about a full disk.
    await sql`pragma journal_mode = delete`.execute(copy);
    await copy.transaction().execute((tx) => copyDatabase(db, tx, onStep));
  } finally {
    await copy.destroy();
  }
}

/** A backup of either database is one SQLite file. It gets its name only once it is whole and on the disk. */
export async function writeBackup(db: Db, file: string, onStep?: OnStep): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  makePrivateFolder(dirname(file), 'Check the file’s name and BACKUP_DIR.');
  await withScratchFile(dirname(file), async (partial) => {
    if (isPostgres(db)) await copyToFile(db, partial, onStep);
    else await sql`vacuum into ${partial}`.execute(db);
    chmodSync(partial, 0o600);
    onStep?.('Checking the backup');
    if (!checkSqliteFile(partial)) throw new Error('The backup came out damaged, and was not kept.');
    const handle = await open(partial, 'r+');
    await handle.sync().finally(() => handle.close());
    renameSync(partial, file);
  });
}

/** An order taken during a move or a restore would be lost, so `work` runs only while no server has the database. */
export async function withoutServers(db: Db, work: () => Promise<void>): Promise<void> {
  const inUse = (cause?: unknown): never => {
    throw new Error('The database is in use. Stop the server first.', { cause });
  };
  if (!isPostgres(db)) {
    await sql`pragma locking_mode = exclusive`.execute(db);
    await db
      .transaction()
      .execute(() => Promise.resolve())
      .catch(inUse);
    return work();
  }
  return db.transaction().execute(async (holder) => {
    const lock = sql<{
      isHeld: boolean;
    }>`select pg_try_advisory_xact_lock(${sql.lit(SERVING_LOCK)}) as "isHeld"`;
    if (!(await lock.execute(holder)).rows[0]?.isHeld) inUse();
    await work();
  });
}

export async function holdsData(db: Db): Promise<boolean> {
  const anyRow = (table: 'users' | 'categories') =>
    db.selectFrom(table).select('id').limit(1).executeTakeFirst();
  return Boolean((await anyRow('users')) ?? (await anyRow('categories')));
}

/** Whole or not at all. The revisions then move on, so that every phone fetches catalog and stock afresh. */
export function replaceData(context: Records, source: Db, onStep?: OnStep): Promise<void> {
  return change(context, null, async (current) => {
    await copyDatabase(source, current.tx, onStep);
    const afterwards = { ...current, now: context.clock() };
    await nextRevision(afterwards, 'catalog');
    await republishStock(afterwards);
  });
}

/** Opens a copy, which is migrated if an earlier release wrote it. The backup itself is never changed. */
export function withBackup(
  file: string,
  scratchFolder: string,
  work: (backup: Db) => Promise<void>,
): Promise<void> {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  return withScratchFile(scratchFolder, async (copy) => {
    copyFileSync(file, copy);
    chmodSync(copy, 0o600);
    if (!checkSqliteFile(copy))
      throw new Error(`${file} is damaged or is not a backup. Nothing was changed.`);
    const backup = await openSqliteFile(copy);
    await work(backup).finally(() => backup.destroy());
  });
}
