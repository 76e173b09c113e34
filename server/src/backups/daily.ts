import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, HOUR } from '@dental/core/duration';
import type { Context } from '../context';
import { forgetUpkeep, readUpkeep, recordUpkeep } from '../db/upkeep';
import { forkProcess } from '../fork-process';
import { isLive } from '../settings';
import { backupName, holdsData } from './backups';

const KIND = 'daily';
export const DAILY_BACKUPS_KEPT = 14;
const RETRY_AFTER = HOUR;

/** In a process of its own, since copying SQLite holds up the one that does it. */
async function backUpApart({ settings: { DATA_DIR, DATABASE_URL } }: Context, file: string): Promise<void> {
  const child = forkProcess(import.meta.url, 'backup');
  let failure = 'The backup was cut short.';
  child.once('message', (message: string) => (failure = message));
  child.send({ storage: { DATA_DIR, DATABASE_URL }, file });
  await once(child, 'close');
  if (child.exitCode !== 0) throw new Error(failure);
}

async function removeOlder(folder: string): Promise<void> {
  const names = (await readdir(folder)).filter((name) =>
    new RegExp(`^${KIND}-\\d{4}-.*Z\\.sqlite$`).test(name),
  );
  for (const name of names.sort().slice(0, -DAILY_BACKUPS_KEPT)) await rm(join(folder, name));
}

/** A live shop's checked backup, by one instance. A failure stays on record, for managers to see, until one succeeds. */
export async function backUpDaily(context: Context): Promise<void> {
  const { db, settings, background } = context;
  const now = context.clock();
  if (!isLive(settings)) return;
  const { backup_made: madeAt, backup_tried: triedAt, backup_failed: failedAt } = await readUpkeep(db);
  const isWithin = (span: number, at = -Infinity): boolean => Math.abs(now - at) < span;
  if (isWithin(DAY, madeAt) || isWithin(RETRY_AFTER, triedAt) || !(await holdsData(db))) return;
  if (!(await recordUpkeep(db, 'backup_tried', now, triedAt))) return;

  async function backUp(): Promise<void> {
    await backUpApart(context, backupName(settings.BACKUP_DIR, KIND, now)).catch(async (error: unknown) => {
      await recordUpkeep(db, 'backup_failed', now, failedAt);
      throw error;
    });
    await recordUpkeep(db, 'backup_made', now, madeAt);
    await forgetUpkeep(db, 'backup_failed');
    await removeOlder(settings.BACKUP_DIR);
  }
  background.run(backUp());
}
