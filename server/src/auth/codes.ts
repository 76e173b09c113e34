import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '@dental/core/accounts';
import { MINUTE } from '@dental/core/duration';
import { channelOf } from '@dental/core/identifier';
import type { Language } from '@dental/core/language';
import type { Context } from '../context';
import { change, crowdedChange, type Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { sha256 } from '../hash';
import type { Refusal } from '../http/refusal';
import {
  countForIdentifier,
  countForSource,
  MAX_WRONG_TRIES,
  recentWrongTries,
  uncountForIdentifier,
  WRONG_TRIES_MEMORY,
} from './code-limits';
import { signInRefusal, waitDetails } from './refusals';

function codeHash(identifier: string, code: string): string {
  return sha256(`${identifier} ${code}`);
}

export async function sendCode(
  context: Context,
  identifier: string,
  language: Language,
  ipAddress: string,
): Promise<void> {
  const channel = channelOf(identifier);
  if (!context.sender.channels.includes(channel)) throw signInRefusal(`no_${channel}`);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const hash = codeHash(identifier, code);
  await crowdedChange(context, null, async (current) => {
    await countForIdentifier(current, identifier);
    await current.tx
      .insertInto('signInCodes')
      .values({ identifier, hash, expiresAt: current.now + CODE_LIFETIME_MINUTES * MINUTE })
      .execute();
    // A whole campus shares this lock, so it is taken last.
    await countForSource(current, ipAddress, context.settings.CODES_PER_IP);
  });
  try {
    await context.sender.sendCode(identifier, code, language);
  } catch (cause) {
    await change(context, null, async (current) => {
      await uncountForIdentifier(current, identifier);
      await current.tx
        .deleteFrom('signInCodes')
        .where('identifier', '=', identifier)
        .where('hash', '=', hash)
        .execute();
    });
    throw Object.assign(signInRefusal('send_failed'), { cause });
  }
}

/** Null if the code was right. A refusal is returned, not thrown, since the wrong try has to be committed. */
export async function spendCode(
  { tx, now }: Change,
  identifier: string,
  code: string,
): Promise<Refusal | null> {
  const query = tx.selectFrom('signInAttempts').selectAll().where('identifier', '=', identifier);
  const attempt = await lockingRows(tx, query).executeTakeFirst();
  if (!attempt) return signInRefusal('wrong_code');
  const earlier = recentWrongTries(attempt, now);
  if (earlier.count >= MAX_WRONG_TRIES) return signInRefusal('codes_spent', waitDetails(earlier.wait));

  const codes = tx.deleteFrom('signInCodes').where('identifier', '=', identifier);
  const matching = codes.where('hash', '=', codeHash(identifier, code)).where('expiresAt', '>', now);
  const isRight = (await matching.executeTakeFirst()).numDeletedRows > 0;
  const wrongTries = earlier.count + 1;
  await tx
    .updateTable('signInAttempts')
    .set(isRight ? { wrongTries: 0, codesSent: 0 } : { wrongTries, lastWrongAt: now })
    .where('identifier', '=', identifier)
    .execute();
  if (isRight) return null;
  if (wrongTries < MAX_WRONG_TRIES) return signInRefusal('wrong_code');
  await codes.execute();
  return signInRefusal('codes_spent', waitDetails(WRONG_TRIES_MEMORY));
}
