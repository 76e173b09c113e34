import { nameWords, soundOf } from '@dental/core/counter/names';
import type { Change } from '../context';
import type { Db } from '../db/tables';

const MOST_WORDS = 6;

export function indexedWords(name: string): string[] {
  return [...new Set(nameWords(name).flatMap((word) => [word, soundOf(word)]))];
}

/** Lets the counter find past orders by name without reading every customer. */
export async function indexCustomerName({ tx, now }: Change, userId: string): Promise<void> {
  const user = await tx.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirst();
  const rows = indexedWords(user?.name ?? '').map((word) => ({ userId, word, endedAt: now }));
  await tx.deleteFrom('customerWords').where('userId', '=', userId).execute();
  if (rows.length > 0) await tx.insertInto('customerWords').values(rows).execute();
}

/** The latest customers whose names have all of these words, or sounds. */
export async function customersWith(db: Db, words: string[], limit: number): Promise<string[]> {
  // Family names come last, and are the rarest.
  const [last, ...others] = words.slice(0, MOST_WORDS).reverse();
  if (last === undefined) return [];
  const rows = await db
    .selectFrom('customerWords')
    .select('userId')
    .where('word', '=', last)
    .where(({ and, exists, selectFrom }) =>
      and(
        others.map((word) =>
          exists(
            selectFrom('customerWords as other')
              .select('other.word')
              .whereRef('other.userId', '=', 'customerWords.userId')
              .where('other.word', '=', word),
          ),
        ),
      ),
    )
    .orderBy('endedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.userId);
}
