import { DAY } from '@dental/core/duration';
import type { Context } from '../context';

const KEPT_FOR = 7 * DAY;

export async function tidyScans({ db, clock }: Context): Promise<void> {
  for (const table of ['scanPhotos', 'scanJobs'] as const)
    await db
      .deleteFrom(table)
      .where('createdAt', '<', clock() - KEPT_FOR)
      .execute();
}
