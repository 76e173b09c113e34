import { randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '@dental/core/duration';
import type { Context } from '../context';
import type { Change } from '../db/change';
import { crowdedWrite } from '../db/shared-commit';
import type { Db } from '../db/tables';
import { DatabaseUnavailable } from '../db/unavailable';
import { sha256 } from '../hash';
import type { User } from '../db/tables/accounts';

export const TOKEN_LIFETIME = 90 * DAY;
/** Recording every use would turn each read into a synced write. */
const USE_RECORDED_EVERY = 10 * MINUTE;

export async function issueToken({ tx, now }: Change, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('tokens')
    .values({ hash: sha256(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function userOfToken({ db, clock }: Context, token: string): Promise<User | null> {
  const hash = sha256(token);
  const now = clock();
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .select('lastUsedAt')
    .where('hash', '=', hash)
    .where('lastUsedAt', '>', now - TOKEN_LIFETIME)
    .executeTakeFirst();
  if (!row) return null;
  const { lastUsedAt, ...user } = row;
  if (Math.abs(now - lastUsedAt) >= USE_RECORDED_EVERY) {
    const recording = crowdedWrite(db, (tx) =>
      tx.updateTable('tokens').set({ lastUsedAt: now }).where('hash', '=', hash).execute(),
    );
    await recording.catch((error: unknown) => {
      // While the disk is full the counter must still see its orders, and a later call records the use.
      if (!(error instanceof DatabaseUnavailable)) throw error;
    });
  }
  return user;
}

export async function revokeToken(db: Db, token: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', sha256(token)).execute();
}

export async function revokeTokensOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('tokens').where('userId', '=', userId).execute();
}
