import { CODE_LIFETIME_MINUTES, isStaff, ISSUED_CODE_LENGTH } from '@dental/core/accounts';
import { DAY, MINUTE } from '@dental/core/duration';
import type { Change } from '../db/change';
import { codeHash, randomCode } from './code-hash';

async function belongsToStaff({ tx }: Change, identifier: string): Promise<boolean> {
  const user = await tx
    .selectFrom('users')
    .select('role')
    .where('authId', '=', identifier)
    .executeTakeFirst();
  return user !== undefined && isStaff(user.role);
}

/**
 * A code from the server's own command, which replaces the account's earlier one. No lock-out blocks it, so it is
 * too long to guess. Given `days`, it works again and again for that long, and for a customer only.
 */
export async function issueCode(current: Change, identifier: string, days?: number): Promise<string> {
  const { tx, now } = current;
  if (days && (await belongsToStaff(current, identifier)))
    throw new Error('A code that lasts for days is for a customer’s account only.');
  const code = randomCode(ISSUED_CODE_LENGTH);
  const expiresAt = now + (days ? days * DAY : CODE_LIFETIME_MINUTES * MINUTE);
  await tx.deleteFrom('issuedCodes').where('identifier', '=', identifier).execute();
  await tx
    .insertInto('issuedCodes')
    .values({ hash: codeHash(identifier, code), identifier, expiresAt, reusable: days ? 1 : 0 })
    .execute();
  return code;
}

export async function spendIssuedCode(current: Change, identifier: string, code: string): Promise<boolean> {
  const { tx, now } = current;
  const issued = await tx
    .deleteFrom('issuedCodes')
    .where('hash', '=', codeHash(identifier, code))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (!issued?.reusable) return issued !== undefined;
  if (await belongsToStaff(current, identifier)) return false;
  await tx.insertInto('issuedCodes').values(issued).execute();
  return true;
}
