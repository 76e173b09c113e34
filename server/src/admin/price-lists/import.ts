import type { ImportReport } from '@dental/core/api/price-lists';
import type { Language } from '@dental/core/language';
import type { Change } from '../../db/change';
import { found } from '../../http/refusal';
import type { Commit } from '../../http/once';
import { importRefusal, refuseFaults, refuseUnanswered } from './refusals';
import { reportIn, type Summary } from './report';
import { basisOf, type Ready, type Study } from './study';
import { applyWrites, lockCatalog } from './write';

const MOST_TRIES = 5;

/** The catalog changed between the comparison and the write. */
class Overtaken extends Error {}

export function readyOrRefused(study: Study, language: Language): Ready {
  if (study.status !== 'ready') throw refuseFaults(study.faults, language);
  return study;
}

interface Saving {
  /** Compares the list with the catalog as it is now, with the manager's decisions. */
  study: () => Promise<Study>;
  commit: Commit<ImportReport>;
  language: Language;
  /** Of the preview that the manager saw, if any. */
  stamp?: string;
  /** Runs in the same transaction, before the writes. */
  beforeWriting?: (change: Change, summary: Summary) => Promise<void>;
}

/** Applies a list whole or not at all. Only the write holds a lock, so a plan that is overtaken is made again. */
export async function saveList({
  study,
  commit,
  language,
  stamp,
  beforeWriting,
}: Saving): Promise<ImportReport> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const studied = await study();
    if (stamp !== undefined && (studied.status !== 'ready' || studied.stamp !== stamp)) break;
    const { unanswered, basis, summary, writes } = readyOrRefused(studied, language);
    if (unanswered.count > 0) throw refuseUnanswered(unanswered, language);
    try {
      return await commit(async (current) => {
        await lockCatalog(current.tx);
        if ((await basisOf(current.tx)) !== basis) throw new Overtaken();
        await beforeWriting?.(current, summary);
        await applyWrites(current, found(writes));
        return reportIn(summary, language);
      });
    } catch (error) {
      if (!(error instanceof Overtaken)) throw error;
    }
  }
  throw importRefusal('preview_outdated');
}
