import { randomUUID } from 'node:crypto';
import { MAX_OWN_LISTS } from '@dental/core/api/lists';
import { linesKey, type Line } from '@dental/core/orders/lines';
import { lockUser } from '../auth/users';
import type { Change } from '../db/change';
import { sha256 } from '../hash';
import { defineRefusals } from '../http/refusal';
import type { ListRow } from '../db/tables/lists';

const listRefusal = defineRefusals({
  list_exists: {
    en: 'You already have these items, as “{name}”.',
    ar: 'هذه الأصناف محفوظة عندك باسم «{name}».',
  },
  too_many_lists: {
    en: 'You can save {limit} lists. Delete one first.',
    ar: 'الحد الأقصى {limit} قائمة. احذف واحدة أولًا.',
  },
});

export function newListRow(userId: string, lines: Line[], now: number): ListRow {
  return {
    id: randomUUID(),
    userId,
    name: null,
    lines: JSON.stringify(lines),
    linesHash: sha256(linesKey(lines)),
    fromOrderId: null,
    createdAt: now,
    usedAt: now,
  };
}

/** Lines that an order has saved already take the name; a name that the user gave is never replaced. */
export async function saveList(change: Change, userId: string, name: string, lines: Line[]): Promise<string> {
  const { tx, now } = change;
  await lockUser(change, userId);
  const saved = await tx
    .insertInto('savedLists')
    .values({ ...newListRow(userId, lines, now), name })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'linesHash']).doUpdateSet(({ fn }) => ({
        name: fn.coalesce('savedLists.name', 'excluded.name'),
        usedAt: now,
      })),
    )
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  if (saved.name !== name) throw listRefusal('list_exists', { name: saved.name });
  const { count } = await tx
    .selectFrom('savedLists')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('fromOrderId', 'is', null)
    .executeTakeFirstOrThrow();
  if (count > MAX_OWN_LISTS) throw listRefusal('too_many_lists', { limit: MAX_OWN_LISTS });
  return saved.id;
}
