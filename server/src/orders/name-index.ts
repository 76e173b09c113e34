import { nameWords, soundOf } from '@dental/core/counter/names';
import { insertMany } from '../db/insert-many';
import type { Db } from '../db/tables';

const MOST_WORDS = 6;
const COMMON_FROM = 200;

export function indexedWords(name: string): string[] {
  return [...new Set(nameWords(name).flatMap((word) => [word, soundOf(word)]))];
}

/** Lets the counter find past orders by name without reading every customer. */
export async function indexCustomerName(tx: Db, userId: string, endedAt: number): Promise<void> {
  const user = await tx.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirst();
  const rows = indexedWords(user?.name ?? '').map((word) => ({ userId, word, endedAt }));
  await tx.deleteFrom('customerWords').where('userId', '=', userId).execute();
  if (rows.length === 0) return;
  await insertMany(tx, 'customerWords', rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** For after a change of name. Someone with no past order stays out of the index. */
export async function reindexCustomerName(tx: Db, userId: string): Promise<void> {
  const indexed = await tx
    .selectFrom('customerWords')
    .select('endedAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (indexed) await indexCustomerName(tx, userId, indexed.endedAt);
}

/** Starting from the rarest word keeps a search for "Ziad Mohamed" from reading every Mohamed. */
async function rarestFirst(db: Db, words: string[]): Promise<string[]> {
  if (words.length < 2) return words;
  const counted = await Promise.all(
    words.map(async (word) => {
      const bearers = db
        .selectFrom('customerWords')
        .select('word')
        .where('word', '=', word)
        .orderBy('endedAt')
        .limit(COMMON_FROM);
      const { count } = await db
        .selectFrom(bearers.as('bearers'))
        .select(db.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      return { word, count };
    }),
  );
  return counted.sort((a, b) => a.count - b.count).map(({ word }) => word);
}

/** The latest customers whose names have all of these words, or sounds. */
export async function customersWith(db: Db, words: string[], limit: number): Promise<string[]> {
  const [rarest, ...others] = await rarestFirst(db, words.slice(0, MOST_WORDS));
  if (rarest === undefined) return [];
  const rows = await db
    .selectFrom('customerWords')
    .select('userId')
    .where('word', '=', rarest)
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
