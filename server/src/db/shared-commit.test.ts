import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openSqliteFile } from './open';
import { withSharedCommit } from './shared-commit';
import type { Db } from './tables';
import { DatabaseUnavailable } from './unavailable';

/** Each start is inserted by its own piece of work, which then ends with `finish`. */
async function insertTogether(starts: number[], finish: (start: number, tx: Db) => unknown) {
  const db = await openSqliteFile(':memory:');
  onTestFinished(() => db.destroy());
  const outcomes = await Promise.allSettled(
    starts.map((start) =>
      withSharedCommit(db, async (tx) => {
        await tx.insertInto('slots').values({ start, booked: 1 }).execute();
        await finish(start, tx);
        return start;
      }),
    ),
  );
  const stored = await db.selectFrom('slots').select('start').orderBy('start').execute();
  return {
    answered: outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : [])),
    stored: stored.map((slot) => slot.start),
  };
}

test('refused work is undone, and the rest of its commit stands', async () => {
  const starts = Array.from({ length: 40 }, (_, index) => index);
  const even = starts.filter((start) => start % 2 === 0);
  const result = await insertTogether(starts, (start) => {
    if (start % 2) throw new Error('refused');
  });
  expect(result).toEqual({ answered: even, stored: even });
});

test('a storage fault fails the whole commit', async () => {
  const result = await insertTogether([1, 2, 3], (start) => {
    if (start === 2) throw new DatabaseUnavailable(new Error('disk full'));
  });
  expect(result).toEqual({ answered: [], stored: [] });
});

test('nobody is told of success when the commit itself fails', async () => {
  const result = await insertTogether([1, 2], async (start, tx) => {
    await sql`pragma defer_foreign_keys = on`.execute(tx);
    await tx
      .insertInto('stock')
      .values({ variantId: start, onHand: 0, reserved: 0, counts: 0, revision: 0 })
      .execute();
  });
  expect(result).toEqual({ answered: [], stored: [] });
});
