import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { STAFF_ROLES } from '@dental/core/accounts';
import { DAY } from '@dental/core/duration';
import type { Change, Records } from '../db/change';
import type { Db } from '../db/tables';
import { refusal } from './refusal';

const KEPT_FOR = DAY;

/** A write that carries an `Idempotency-Key`. */
export interface KeyedWrite {
  key: string;
  userId: string;
  requestHash: string;
}

/** Fails, and so undoes the change, if the account has used the key before. */
export async function recordWrite({ tx, now }: Change, write: KeyedWrite, json: string): Promise<void> {
  const answer = deflateRawSync(json, { level: constants.Z_BEST_SPEED });
  await tx
    .insertInto('writeKeys')
    .values({ ...write, answer, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirstOrThrow(() => refusal('key_reused'));
}

/** The answer that this very write got before, as JSON; empty where it had no body. */
export async function recallAnswer(
  db: Db,
  { key, userId, requestHash }: KeyedWrite,
): Promise<string | undefined> {
  const earlier = await db
    .selectFrom('writeKeys')
    .select(['requestHash', 'answer'])
    .where('key', '=', key)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (earlier && earlier.requestHash !== requestHash) throw refusal('key_reused');
  return earlier && inflateRawSync(earlier.answer).toString();
}

/** Who made a write whose hash covers the token that it was made with. */
export async function authorOf(db: Db, write: Omit<KeyedWrite, 'userId'>): Promise<string | undefined> {
  const row = await db
    .selectFrom('writeKeys')
    .select('userId')
    .where((eb) => eb.and(write))
    .executeTakeFirst();
  return row?.userId;
}

export async function forgetOldWrites({ db, clock }: Records): Promise<void> {
  await db
    .deleteFrom('writeKeys')
    .where('createdAt', '<', clock() - KEPT_FOR)
    .execute();
}

/** An answer to staff can show a customer, so it goes when that customer is purged. */
export async function forgetAnswersAbout(tx: Db, customerId: string): Promise<void> {
  const toStaff = await tx
    .selectFrom('writeKeys')
    .innerJoin('users', 'users.id', 'userId')
    .select(['key', 'userId', 'answer'])
    .where('role', 'in', STAFF_ROLES)
    .execute();
  for (const { answer, ...write } of toStaff) {
    if (!inflateRawSync(answer).includes(customerId)) continue;
    await tx
      .deleteFrom('writeKeys')
      .where((eb) => eb.and(write))
      .execute();
  }
}
