import { nameKeys } from '@dental/core/counter/names';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';

const MOST_WORDS = 6;
const COMMON_FROM = 200;

/** Lets the counter find past orders by name without reading every customer. */
export async function indexCustomerName(tx: Db, userId: string, endedAt: number): Promise<void> {
  const user = await tx.selectFrom('users').select('name').where('id', '=', userId).executeTakeFirst();
  const rows = nameKeys(user?.name ?? '').map((word) => ({ userId, word, endedAt }));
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

/** The keys that one typed word may be stored under: its spelling, or each of its sounds. */
type Keys = string[];

/** Starting from the rarest word keeps a search for "Ziad Mohamed" from reading every Mohamed. */
async function rarestFirst(db: Db, words: Keys[]): Promise<Keys[]> {
  if (words.length < 2) return words;
  const counted = await Promise.all(
    words.map(async (keys) => {
      const bearers = db
        .selectFrom('customerWords')
        .select('word')
        .where('word', ...oneOf(db, keys))
        .orderBy('word')
        .limit(COMMON_FROM);
      const { count } = await db
        .selectFrom(bearers.as('bearers'))
        .select(db.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      return { keys, count };
    }),
  );
  return counted.sort((a, b) => a.count - b.count).map(({ keys }) => keys);
}

function latestWith(
  db: Db,
  key: string,
  otherWords: Keys[],
  limit: number,
): Promise<{ userId: string; endedAt: number }[]> {
  return db
    .selectFrom('customerWords')
    .select(['userId', 'endedAt'])
    .where('word', '=', key)
    .where(({ and, exists, selectFrom }) =>
      and(
        otherWords.map((keys) =>
          exists(
            selectFrom('customerWords as other')
              .select('other.word')
              .whereRef('other.userId', '=', 'customerWords.userId')
              .where('other.word', ...oneOf(db, keys)),
          ),
        ),
      ),
    )
    .orderBy('endedAt', 'desc')
    .limit(limit)
    .execute();
}

/** The latest customers whose names have a key of each word. */
export async function customersWith(db: Db, words: Keys[], limit: number): Promise<string[]> {
  const [rarest = [], ...others] = await rarestFirst(db, words.slice(0, MOST_WORDS));
  // A query for each key, since only one key's rows are in the index by date.
  const rows = (await Promise.all(rarest.map((key) => latestWith(db, key, others, limit)))).flat();
  return [...new Set(rows.sort((a, b) => b.endedAt - a.endedAt).map((row) => row.userId))].slice(0, limit);
}
