import { CODE_LIFETIME_MINUTES, ISSUED_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '@dental/core/accounts';
import { MINUTE } from '@dental/core/duration';
import { channelOf } from '@dental/core/identifier';
import type { Language } from '@dental/core/language';
import type { Context } from '../context';
import { change, crowdedChange, type Change } from '../db/change';
import { lockingRows } from '../db/engine';
import type { Refusal } from '../http/refusal';
import { SendFailure } from '../senders/send-failure';
import { codeHash, randomCode } from './code-hash';
import {
  countForIdentifier,
  countForSource,
  MAX_WRONG_TRIES,
  recentWrongTries,
  timeLeft,
  uncountForIdentifier,
  WRONG_TRIES_MEMORY,
} from './code-limits';
import { spendIssuedCode } from './issued-codes';
import { signInRefusal, waitDetails } from './refusals';
import { countUnusedSms, isNewNumber, isSmsCeilingReached, uncountUnusedSms } from './sms-ceiling';

const CODE_LIFETIME = CODE_LIFETIME_MINUTES * MINUTE;

/**
 * Past the day's ceiling a new number is sent nothing. The answer speaks of the shop, not of the number, so that it
 * doesn't tell a stranger who has an account.
 */
export async function sendCode(
  context: Context,
  identifier: string,
  language: Language,
  ipAddress: string,
): Promise<{ newNumbersPaused: boolean; isDelayed: boolean }> {
  const { CODES_PER_IP, UNUSED_SMS_PER_DAY } = context.settings;
  const channel = channelOf(identifier);
  if (!context.sender.channels.includes(channel)) throw signInRefusal(`no_${channel}`);
  const code = randomCode(SIGN_IN_CODE_LENGTH);
  const { isNew, newNumbersPaused } = await crowdedChange(context, null, async (current) => {
    const { tx, now } = current;
    await countForIdentifier(current, identifier);
    await tx
      .insertInto('signInCodes')
      .values({ identifier, hash: codeHash(identifier, code), expiresAt: now + CODE_LIFETIME })
      .execute();
    const isNew = await isNewNumber(tx, identifier);
    // A whole campus shares these locks, so they are taken last.
    await countForSource(current, ipAddress, CODES_PER_IP);
    const newNumbersPaused = isNew
      ? !(await countUnusedSms(current, UNUSED_SMS_PER_DAY))
      : channel === 'sms' && (await isSmsCeilingReached(tx, now, UNUSED_SMS_PER_DAY));
    return { isNew, newNumbersPaused };
  });
  if (isNew && newNumbersPaused) return { newNumbersPaused, isDelayed: false };
  try {
    await context.sender.sendCode(identifier, code, language);
  } catch (cause) {
    if (cause instanceof SendFailure && cause.mayStillArrive) {
      context.log.error({ err: cause }, 'a code may not have been sent');
      return { newNumbersPaused, isDelayed: true };
    }
    await change(context, null, async (current) => {
      await uncountForIdentifier(current, identifier);
      await current.tx
        .deleteFrom('signInCodes')
        .where('identifier', '=', identifier)
        .where('hash', '=', codeHash(identifier, code))
        .execute();
      if (isNew) await uncountUnusedSms(current, 1);
    });
    throw Object.assign(signInRefusal('send_failed'), { cause });
  }
  return { newNumbersPaused, isDelayed: false };
}

/** Null if the code was right. A refusal is returned, not thrown, since the wrong try has to be committed. */
export async function spendCode(current: Change, identifier: string, code: string): Promise<Refusal | null> {
  if (code.length === ISSUED_CODE_LENGTH)
    return (await spendIssuedCode(current, identifier, code)) ? null : signInRefusal('wrong_code');

  const { tx, now } = current;
  const query = tx.selectFrom('signInAttempts').selectAll().where('identifier', '=', identifier);
  const attempt = await lockingRows(tx, query).executeTakeFirst();
  if (!attempt) return signInRefusal('code_expired');
  const earlier = recentWrongTries(attempt, now);
  if (earlier.count >= MAX_WRONG_TRIES) return signInRefusal('codes_spent', waitDetails(earlier.wait));

  const codes = tx.deleteFrom('signInCodes').where('identifier', '=', identifier);
  const match = await codes
    .where('hash', '=', codeHash(identifier, code))
    .returning('expiresAt')
    .executeTakeFirst();
  const isRight = match !== undefined && timeLeft(match.expiresAt - CODE_LIFETIME, CODE_LIFETIME, now) > 0;
  const wrongTries = earlier.count + 1;
  await tx
    .updateTable('signInAttempts')
    .set(isRight ? { wrongTries: 0, codesSent: 0 } : { wrongTries, lastWrongAt: now })
    .where('identifier', '=', identifier)
    .execute();
  if (isRight) {
    if (await isNewNumber(tx, identifier)) await uncountUnusedSms(current, attempt.codesSent);
    return null;
  }
  if (wrongTries >= MAX_WRONG_TRIES) {
    await codes.execute();
    return signInRefusal('codes_spent', waitDetails(WRONG_TRIES_MEMORY));
  }
  const hasExpired = match !== undefined || timeLeft(attempt.lastSentAt, CODE_LIFETIME, now) === 0;
  return signInRefusal(hasExpired ? 'code_expired' : 'wrong_code');
}
