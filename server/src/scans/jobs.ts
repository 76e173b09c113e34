import { randomUUID } from 'node:crypto';
import type { Scan, ScanLine } from '@dental/core/api/scans';
import type { Catalog } from '@dental/core/catalog/catalog';
import { HOUR, SECOND } from '@dental/core/duration';
import type { Language } from '@dental/core/language';
import type { StockOf } from '@dental/core/list-reading/match';
import { matchLines } from '@dental/core/list-reading/read-list';
import type { Context } from '../context';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { ReadingFailed, type ListReader } from './list-reader';
import { READING_DEADLINE } from './photo-reader';
import { SCAN_FAILURES, scanRefusal } from './refusals';
import type { ScanJob } from '../db/tables/scans';
import type { UploadedPhoto } from './photo-type';
import { currentCatalog } from '../catalog/cache';
import { currentStock } from '../stock/levels';

export const SCANS_AN_HOUR = 30;
export const SCANS_AT_ONCE = 3;
export const PHOTOS_KEPT = 5;
/** By then a live instance has given its answer, so the one that had the scan must have died. */
const ABANDONED_AFTER = READING_DEADLINE + 15 * SECOND;
const NOTHING_READ = { lines: '[]', setAside: '[]', isCutShort: 0 } as const;

function isBeingRead(job: Pick<ScanJob, 'status' | 'createdAt'>, now: number): boolean {
  return job.status === 'recognising' && now - job.createdAt < ABANDONED_AFTER;
}

async function checkAllowance({ tx, now }: Change, userId: string): Promise<void> {
  await lockingRows(tx, tx.selectFrom('users').select('id').where('id', '=', userId)).execute();
  const recent = await tx
    .selectFrom('scanJobs')
    .select(['status', 'createdAt'])
    .where('userId', '=', userId)
    .where('createdAt', '>', now - HOUR)
    .execute();
  if (recent.length >= SCANS_AN_HOUR) {
    const freeAt = Math.min(...recent.map((job) => job.createdAt)) + HOUR;
    throw scanRefusal('too_many_scans', {
      most: SCANS_AN_HOUR,
      retryAfterSeconds: Math.ceil((freeAt - now) / SECOND),
    });
  }
  if (recent.filter((job) => isBeingRead(job, now)).length >= SCANS_AT_ONCE)
    throw scanRefusal('still_reading');
}

export async function createJob(change: Change, userId: string, photo: UploadedPhoto): Promise<ScanJob> {
  const { tx, now: createdAt } = change;
  await checkAllowance(change, userId);
  const newest = tx
    .selectFrom('scanPhotos')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(PHOTOS_KEPT - 1);
  await tx.deleteFrom('scanPhotos').where('userId', '=', userId).where('id', 'not in', newest).execute();
  const imageRef = randomUUID();
  await tx
    .insertInto('scanPhotos')
    .values({ id: imageRef, userId, createdAt, ...photo })
    .execute();
  return tx
    .insertInto('scanJobs')
    .values({ id: randomUUID(), userId, imageRef, status: 'recognising', ...NOTHING_READ, createdAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** What lines are matched against. */
export async function currentShop(context: Context): Promise<[Catalog, StockOf]> {
  const [catalog, { stock }] = await Promise.all([currentCatalog(context), currentStock(context)]);
  return [catalog, (variantId) => stock[variantId] ?? 0];
}

export async function runJob(context: Context, reader: ListReader, id: string, photo: Buffer): Promise<void> {
  const { db, log } = context;
  let outcome: Partial<ScanJob>;
  try {
    const written = await reader.read(photo);
    if (written.length === 0) throw new ReadingFailed('no_text');
    const { lines, setAside, isCutShort } = await matchLines(written, ...(await currentShop(context)));
    outcome = {
      status: 'review',
      lines: JSON.stringify(lines),
      setAside: JSON.stringify(setAside),
      isCutShort: isCutShort ? 1 : 0,
    };
  } catch (err) {
    if (!(err instanceof ReadingFailed)) log.error({ err }, 'reading a list failed');
    outcome = { status: 'failed', failure: err instanceof ReadingFailed ? err.reason : 'interrupted' };
  }
  await db.updateTable('scanJobs').set(outcome).where('id', '=', id).execute();
}

export function toScan(job: ScanJob, now: number, language: Language): Scan {
  const error = job.status === 'recognising' && !isBeingRead(job, now) ? 'interrupted' : job.failure;
  return {
    id: job.id,
    status: error ? 'failed' : job.status,
    lines: JSON.parse(job.lines) as ScanLine[],
    setAside: JSON.parse(job.setAside) as ScanLine[],
    isCutShort: job.isCutShort === 1,
    failure: error && { error, message: SCAN_FAILURES[error][language] },
  };
}
