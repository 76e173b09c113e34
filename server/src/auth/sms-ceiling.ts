import { cairoDate } from '@dental/core/cairo';
import { channelOf } from '@dental/core/identifier';
import { sql } from 'kysely';
import type { Change } from '../db/change';
import type { Db } from '../db/tables';

/** The shop pays for each SMS, and only a number without an account can be asked for by the thousand. */
export async function isNewNumber(db: Db, identifier: string): Promise<boolean> {
  if (channelOf(identifier) !== 'sms') return false;
  return !(await db.selectFrom('users').select('id').where('authId', '=', identifier).executeTakeFirst());
}

export async function isSmsCeilingReached(db: Db, now: number, ceiling: number): Promise<boolean> {
  const today = await db
    .selectFrom('unusedSmsCodes')
    .select('count')
    .where('date', '=', cairoDate(now))
    .executeTakeFirst();
  return (today?.count ?? 0) >= ceiling;
}

/** Counts a code to a new number against today's ceiling. Returns false, and counts nothing, past it. */
export async function countUnusedSms({ tx, now }: Change, ceiling: number): Promise<boolean> {
  const counted = await tx
    .insertInto('unusedSmsCodes')
    .values({ date: cairoDate(now), count: 1 })
    .onConflict((conflict) =>
      conflict
        .column('date')
        .doUpdateSet((eb) => ({ count: eb('unusedSmsCodes.count', '+', 1) }))
        .where('unusedSmsCodes.count', '<', ceiling),
    )
    .returning('count')
    .executeTakeFirst();
  return counted !== undefined;
}

/** For codes that led to a sign-in, or never left. */
export async function uncountUnusedSms({ tx, now }: Change, codes: number): Promise<void> {
  await tx
    .updateTable('unusedSmsCodes')
    .set({ count: sql`case when "count" > ${codes} then "count" - ${codes} else 0 end` })
    .where('date', '=', cairoDate(now))
    .execute();
}
