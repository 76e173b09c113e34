import { randomUUID } from 'node:crypto';
import { DAYS_UNTIL_PURGE, isStaff, type Role } from '@dental/core/accounts';
import type { Profile } from '@dental/core/api/accounts';
import { cairoDate } from '@dental/core/cairo';
import { DAY } from '@dental/core/duration';
import { channelOf } from '@dental/core/identifier';
import type { Language } from '@dental/core/language';
import type { SelectQueryBuilder } from 'kysely';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import type { Db, Tables } from '../db/tables';
import { refusal } from '../http/refusal';
import { accountRefusal } from './refusals';
import type { User } from '../db/tables/accounts';
import { revokeTokensOf } from './tokens';

export const PURGE_DELAY = DAYS_UNTIL_PURGE * DAY;

function withoutTag(authId: string): string | null {
  const untagged = authId.replace(/\+[^@]*@/, '@');
  return untagged === authId ? null : untagged;
}

export function findOrCreateUser({ tx, now }: Change, authId: string, language: Language): Promise<User> {
  return tx
    .insertInto('users')
    .values({
      id: randomUUID(),
      authId,
      untaggedId: withoutTag(authId),
      name: '',
      role: 'student',
      language,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ authId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The account, and any others of its owner. */
export function ownersAccounts(db: Db, userId: string): SelectQueryBuilder<Tables, 'users', object> {
  const owner = db
    .selectFrom('users')
    .select(db.fn.coalesce('untaggedId', 'authId').as('owner'))
    .where('id', '=', userId);
  return db.selectFrom('users').where((eb) => eb('authId', '=', owner).or('untaggedId', '=', owner));
}

export function lockOwnersAccounts({ tx }: Change, userId: string): Promise<User[]> {
  return lockingRows(tx, ownersAccounts(tx, userId).selectAll().orderBy('id')).execute();
}

/** Makes one owner's changes take turns. An account that has asked for deletion can add nothing. */
export async function lockUser(current: Change, id: string): Promise<void> {
  const user = (await lockOwnersAccounts(current, id)).find((account) => account.id === id);
  if (!user) throw refusal('unauthorized');
  if (user.deleteRequestedAt !== null) throw accountRefusal('deletion_pending');
}

export function updateUser(db: Db, id: string, changes: Partial<User>): Promise<User> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => refusal('unauthorized'));
}

/** Withdrawing a role signs the account out everywhere, so that a lost phone stays out if the role comes back. */
export async function setRole({ tx }: Change, user: User, role: Role): Promise<User> {
  if (isStaff(user.role) && role !== user.role && role !== 'manager') await revokeTokensOf(tx, user.id);
  return updateUser(tx, user.id, { role });
}

export async function grantRole(current: Change, authId: string, role: Role): Promise<User> {
  return setRole(current, await findOrCreateUser(current, authId, 'ar'), role);
}

export function toProfile({
  id,
  name,
  role,
  studyYear,
  faculty,
  language,
  authId,
  createdAt,
  deleteRequestedAt,
}: User): Profile {
  const channel = channelOf(authId);
  return {
    id,
    name,
    role,
    studyYear,
    faculty,
    language,
    phone: channel === 'sms' ? authId : null,
    email: channel === 'email' ? authId : null,
    createdAt: new Date(createdAt).toISOString(),
    deleteRequestedAt: deleteRequestedAt === null ? null : new Date(deleteRequestedAt).toISOString(),
    purgeOn: deleteRequestedAt === null ? null : cairoDate(deleteRequestedAt + PURGE_DELAY),
  };
}
