import { randomInt } from 'node:crypto';
import { RESEND_WAIT_SECONDS, SIGN_IN_CODE_LENGTH } from '@dental/core/accounts';
import { MINUTE, SECOND } from '@dental/core/duration';
import { channelOf } from '@dental/core/identifier';
import type { Language } from '@dental/core/language';
import { change, type Change, type Context } from '../context';
import { lockingRows } from '../db/engine';
import { sha256 } from '../hash';
import type { Refusal } from '../http/refusal';
import { signInRefusal } from './refusals';

const CODE_LIFETIME = 10 * MINUTE;
const MAX_WRONG_TRIES = 5;
export const WRONG_TRIES_MEMORY = 15 * MINUTE;

function codeHash(identifier: string, code: string): string {
  return sha256(`${identifier} ${code}`);
}

function waitDetails(wait: number): { retryAfterSeconds: number; minutes: number } {
  return { retryAfterSeconds: Math.ceil(wait / SECOND), minutes: Math.ceil(wait / MINUTE) };
}

interface Attempt {
  lastSentAt: number;
  wrongTries: number;
  /** How long until the wrong tries are forgotten. */
  remembered: number;
}

async function lockAttempt({ tx, now }: Change, identifier: string): Promise<Attempt | undefined> {
  const query = tx.selectFrom('signInAttempts').selectAll().where('identifier', '=', identifier);
  const row = await lockingRows(tx, query).executeTakeFirst();
  if (!row) return undefined;
  const remembered = row.lastWrongAt + WRONG_TRIES_MEMORY - now;
  return { lastSentAt: row.lastSentAt, wrongTries: remembered > 0 ? row.wrongTries : 0, remembered };
}

async function storeCode(current: Change, identifier: string, code: string): Promise<void> {
  const { tx, now } = current;
  await tx
    .insertInto('signInAttempts')
    .values({ identifier })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { lastSentAt = 0, wrongTries = 0, remembered = 0 } = (await lockAttempt(current, identifier)) ?? {};
  if (wrongTries >= MAX_WRONG_TRIES) throw signInRefusal('locked_out', waitDetails(remembered));
  const wait = lastSentAt + RESEND_WAIT_SECONDS * SECOND - now;
  if (wait > 0) throw signInRefusal('too_soon', waitDetails(wait));
  await tx
    .updateTable('signInAttempts')
    .set({ lastSentAt: now })
    .where('identifier', '=', identifier)
    .execute();
  await tx
    .insertInto('signInCodes')
    .values({ identifier, hash: codeHash(identifier, code), expiresAt: now + CODE_LIFETIME })
    .execute();
}

export async function sendCode(context: Context, identifier: string, language: Language): Promise<void> {
  const channel = channelOf(identifier);
  if (!context.sender.channels.includes(channel)) throw signInRefusal(`no_${channel}`);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await change(context, null, (current) => storeCode(current, identifier, code));
  await context.sender.sendCode(identifier, code, language).catch((cause: unknown) => {
    throw Object.assign(signInRefusal('send_failed'), { cause });
  });
}

/** Null if the code was right. A refusal is returned, not thrown, since the wrong try has to be committed. */
export async function spendCode(current: Change, identifier: string, code: string): Promise<Refusal | null> {
  const { tx, now } = current;
  const attempt = await lockAttempt(current, identifier);
  if (!attempt) return signInRefusal('wrong_code');
  if (attempt.wrongTries >= MAX_WRONG_TRIES)
    return signInRefusal('codes_spent', waitDetails(attempt.remembered));

  const codes = tx.deleteFrom('signInCodes').where('identifier', '=', identifier);
  const matching = codes.where('hash', '=', codeHash(identifier, code)).where('expiresAt', '>', now);
  const isRight = (await matching.executeTakeFirst()).numDeletedRows > 0;
  const wrongTries = isRight ? 0 : attempt.wrongTries + 1;
  await tx
    .updateTable('signInAttempts')
    .set({ wrongTries, lastWrongAt: now })
    .where('identifier', '=', identifier)
    .execute();
  if (isRight) return null;
  if (wrongTries < MAX_WRONG_TRIES) return signInRefusal('wrong_code');
  await codes.execute();
  return signInRefusal('codes_spent', waitDetails(WRONG_TRIES_MEMORY));
}
