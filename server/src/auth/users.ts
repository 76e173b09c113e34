import { randomUUID } from 'node:crypto';
import { DAYS_UNTIL_PURGE, type Role } from '@dental/core/accounts';
import type { Profile } from '@dental/core/api/accounts';
import { cairoDate } from '@dental/core/cairo';
import { DAY } from '@dental/core/duration';
import { channelOf } from '@dental/core/identifier';
import type { Language } from '@dental/core/language';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import type { Db } from '../db/tables';
import { refusal } from '../http/refusal';
import { accountRefusal } from './refusals';
import type { User } from '../db/tables/accounts';

export const PURGE_DELAY = DAYS_UNTIL_PURGE * DAY;

export function findOrCreateUser({ tx, now }: Change, authId: string, language: Language): Promise<User> {
  return tx
    .insertInto('users')
    .values({ id: randomUUID(), authId, name: '', role: 'student', language, createdAt: now })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ authId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Makes one account's changes take turns. An account that has asked for deletion can add nothing. */
export async function lockUser({ tx }: Change, id: string): Promise<User> {
  const query = tx.selectFrom('users').selectAll().where('id', '=', id);
  const user = await lockingRows(tx, query).executeTakeFirst();
  if (!user) throw refusal('unauthorized');
  if (user.deleteRequestedAt !== null) throw accountRefusal('deletion_pending');
  return user;
}

export function updateUser(db: Db, id: string, changes: Partial<User>): Promise<User> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => refusal('unauthorized'));
}

export async function grantRole(current: Change, authId: string, role: Role): Promise<User> {
  const { id } = await findOrCreateUser(current, authId, 'ar');
  return updateUser(current.tx, id, { role });
}

export function toProfile({ authId, createdAt, deleteRequestedAt, ...user }: User): Profile {
  const channel = channelOf(authId);
  return {
    ...user,
    phone: channel === 'sms' ? authId : null,
    email: channel === 'email' ? authId : null,
    createdAt: new Date(createdAt).toISOString(),
    deleteRequestedAt: deleteRequestedAt === null ? null : new Date(deleteRequestedAt).toISOString(),
    purgeOn: deleteRequestedAt === null ? null : cairoDate(deleteRequestedAt + PURGE_DELAY),
  };
}
