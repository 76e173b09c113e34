import { RESEND_WAIT_SECONDS } from '@dental/core/accounts';
import { HOUR, MINUTE, SECOND } from '@dental/core/duration';
import { sql, type Selectable } from 'kysely';
import type { Change } from '../db/change';
import { sha256 } from '../hash';
import { signInRefusal, waitDetails } from './refusals';
import type { AccountTables } from '../db/tables/accounts';

export const MAX_WRONG_TRIES = 5;
export const WRONG_TRIES_MEMORY = 15 * MINUTE;
export const CODES_PER_IDENTIFIER = 10;
export const IDENTIFIER_SPAN = HOUR;
export const SOURCE_SPAN = 10 * MINUTE;
const RESEND_WAIT = RESEND_WAIT_SECONDS * SECOND;

type Attempt = Selectable<AccountTables['signInAttempts']>;
type CodeCount = Pick<Attempt, 'codesSent' | 'countedSince'>;

/** What is left of a span. One that starts far in the future was begun under a wrong clock, and holds nobody up. */
export function timeLeft(since: number, span: number, now: number): number {
  return Math.abs(now - since) < span ? since + span - now : 0;
}

/** The wrong tries that still count, and how long until they are forgotten. */
export function recentWrongTries(attempt: Attempt, now: number): { count: number; wait: number } {
  const wait = timeLeft(attempt.lastWrongAt, WRONG_TRIES_MEMORY, now);
  return { count: wait > 0 ? attempt.wrongTries : 0, wait };
}

function withOneMore({ codesSent, countedSince }: CodeCount, span: number, now: number): CodeCount {
  const startsAgain = codesSent === 0 || timeLeft(countedSince, span, now) === 0;
  return startsAgain ? { codesSent: 1, countedSince: now } : { codesSent: codesSent + 1, countedSince };
}

/** Counts a code against its number or address, or refuses it. The row stays locked until commit. */
export async function countForIdentifier({ tx, now }: Change, identifier: string): Promise<void> {
  const attempt = await tx
    .insertInto('signInAttempts')
    .values({ identifier })
    .onConflict((conflict) => conflict.column('identifier').doUpdateSet({ identifier }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const wrongTries = recentWrongTries(attempt, now);
  if (wrongTries.count >= MAX_WRONG_TRIES) throw signInRefusal('locked_out', waitDetails(wrongTries.wait));
  const wait = timeLeft(attempt.lastSentAt, RESEND_WAIT, now);
  if (wait > 0) throw signInRefusal('too_soon', waitDetails(wait));
  const count = withOneMore(attempt, IDENTIFIER_SPAN, now);
  if (count.codesSent > CODES_PER_IDENTIFIER)
    throw signInRefusal('too_many_codes', waitDetails(count.countedSince + IDENTIFIER_SPAN - now));
  await tx
    .updateTable('signInAttempts')
    .set({ ...count, lastSentAt: now })
    .where('identifier', '=', identifier)
    .execute();
}

/** A code that never left must not make its owner wait. */
export async function uncountForIdentifier({ tx, now }: Change, identifier: string): Promise<void> {
  await tx
    .updateTable('signInAttempts')
    .set({ lastSentAt: now - RESEND_WAIT, codesSent: sql`"codesSent" - 1` })
    .where('identifier', '=', identifier)
    .where('codesSent', '>', 0)
    .execute();
}

/** The count is in the database, so the ceiling is the same behind one instance or several. */
export async function countForSource({ tx, now }: Change, ipAddress: string, ceiling: number): Promise<void> {
  const addressHash = sha256(ipAddress);
  const source = await tx
    .insertInto('signInSources')
    .values({ addressHash })
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet({ addressHash }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const count = withOneMore(source, SOURCE_SPAN, now);
  if (count.codesSent > ceiling)
    throw signInRefusal('network_busy', waitDetails(count.countedSince + SOURCE_SPAN - now));
  await tx.updateTable('signInSources').set(count).where('addressHash', '=', addressHash).execute();
}
