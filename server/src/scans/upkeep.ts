import { DAY } from '@dental/core/duration';
import type { Context } from '../context';

export const DAYS_SCANS_ARE_KEPT = 7;

export async function tidyScans({ db, clock }: Context): Promise<void> {
  for (const table of ['scanPhotos', 'scanJobs'] as const)
    await db
      .deleteFrom(table)
      .where('createdAt', '<', clock() - DAYS_SCANS_ARE_KEPT * DAY)
      .execute();
}
