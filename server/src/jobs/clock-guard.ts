import { DAY, HOUR } from '@dental/core/duration';
import type { Context } from '../context';
import { currentRevisions } from '../db/revisions';
import { forgetUpkeep, readUpkeep, recordUpkeep } from '../db/upkeep';

/** A longer gap is more likely a wrong clock than an outage. */
const LONGEST_OUTAGE = 45 * DAY;
/** Nobody could order for this long under a wrong clock without it being put right. */
const DOUBTED_FOR = DAY;
const RECORDED_EVERY = HOUR;

/** What the jobs do can't be undone, so they wait while the clock stands far ahead of their last run. */
export async function isClockTrusted({ db, clock, log }: Context): Promise<boolean> {
  const now = clock();
  const { jobs_ran: ranAt, clock_doubted: doubtedAt } = await readUpkeep(db);
  // Revisions follow the clock, so they date a database whose jobs have no record yet.
  const lastAt = ranAt ?? ((await currentRevisions(db)).stock || now);
  if (now - lastAt > LONGEST_OUTAGE) {
    const isNew = doubtedAt === undefined || doubtedAt > now + HOUR;
    if (isNew) await recordUpkeep(db, 'clock_doubted', now, doubtedAt);
    if (isNew || now - doubtedAt < DOUBTED_FOR) {
      const [today, then] = [now, lastAt].map((at) => new Date(at).toISOString());
      log.error(
        `The clock says ${today}, but this shop last ran at ${then}. Check the machine's date. ` +
          'If it is right, no-shows, purges, messages and backups start again within a day.',
      );
      return false;
    }
  }
  if (doubtedAt !== undefined) await forgetUpkeep(db, 'clock_doubted');
  if (ranAt === undefined || Math.abs(now - ranAt) >= RECORDED_EVERY)
    await recordUpkeep(db, 'jobs_ran', now, ranAt);
  return true;
}
