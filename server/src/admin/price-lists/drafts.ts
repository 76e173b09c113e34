import type { EntrySort, LayoutChoice } from '@dental/core/api/price-lists';
import { DAY } from '@dental/core/duration';
import { inBatches } from '../../db/batches';
import type { Change } from '../../db/change';
import { insertMany } from '../../db/insert-many';
import type { Db } from '../../db/tables';
import { found } from '../../http/refusal';
import type { Entry } from './plan/plan';
import { importRefusal } from './refusals';
import type { Summary } from './report';
import type { Page } from './study';

// A draft keeps an uploaded list and its preview, so that a phone sends the file once and any instance can answer.

const KEPT_FOR = DAY;
const MOST_KEPT = 10;

export async function createDraft({ tx, now }: Change, id: string, bytes: Buffer): Promise<void> {
  const newest = tx
    .selectFrom('importDrafts')
    .select('id')
    .orderBy('createdAt', 'desc')
    .limit(MOST_KEPT - 1);
  await tx
    .deleteFrom('importDrafts')
    .where('id', 'not in', newest.where('createdAt', '>', now - KEPT_FOR))
    .execute();
  await tx.insertInto('importDrafts').values({ id, createdAt: now, choice: '{}', outcome: null }).execute();
  await tx.insertInto('importFiles').values({ draftId: id, bytes }).execute();
}

export async function storePreview(
  { tx }: Change,
  id: string,
  choice: LayoutChoice,
  pages: Page[],
): Promise<void> {
  const draft = tx
    .updateTable('importDrafts')
    .set({ choice: JSON.stringify(choice) })
    .where('id', '=', id);
  found(await draft.returning('id').executeTakeFirst());
  await tx.deleteFrom('importPages').where('draftId', '=', id).execute();
  const rows = pages.map((page) => ({ draftId: id, ...page }));
  await inBatches(rows, (batch) => insertMany(tx, 'importPages', batch).execute());
}

export async function readDraft(
  db: Db,
  id: string,
  now: number,
): Promise<{ bytes: Buffer; choice: LayoutChoice }> {
  const draft = await db
    .selectFrom('importDrafts')
    .innerJoin('importFiles', 'draftId', 'id')
    .select(['bytes', 'choice'])
    .where('id', '=', id)
    .where('createdAt', '>', now - KEPT_FOR)
    .executeTakeFirst();
  const { bytes, choice } = found(draft);
  return { bytes, choice: JSON.parse(choice) as LayoutChoice };
}

export async function readPage(db: Db, id: string, sort: EntrySort, page: number): Promise<Entry[]> {
  const draft = await db
    .selectFrom('importDrafts')
    .leftJoin('importPages', (join) =>
      join.onRef('draftId', '=', 'id').on('sort', '=', sort).on('page', '=', page),
    )
    .select('entries')
    .where('id', '=', id)
    .executeTakeFirst();
  return JSON.parse(found(draft).entries ?? '[]') as Entry[];
}

/** What saving the draft did, if it has been saved. */
export async function readOutcome(db: Db, id: string): Promise<Summary | null> {
  const draft = await db.selectFrom('importDrafts').select('outcome').where('id', '=', id).executeTakeFirst();
  return JSON.parse(found(draft).outcome ?? 'null') as Summary | null;
}

/** Refuses a draft that has been saved already. */
export async function markSaved({ tx }: Change, id: string, outcome: Summary): Promise<void> {
  const marked = await tx
    .updateTable('importDrafts')
    .set({ outcome: JSON.stringify(outcome) })
    .where('id', '=', id)
    .where('outcome', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!marked) throw importRefusal('preview_outdated');
}
