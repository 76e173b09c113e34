import { accountRefusal } from '../auth/refusals';
import type { User } from '../db/tables/accounts';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { found } from '../http/refusal';

/** Locks a user and every manager in one go, so that two managers can't both leave at once. */
export async function lockWithManagers(
  { tx }: Change,
  userId: string,
): Promise<{ user: User; managers: User[] }> {
  const query = tx
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb('id', '=', userId).or('role', '=', 'manager'))
    .orderBy('id');
  const rows = await lockingRows(tx, query).execute();
  return {
    user: found(rows.find((row) => row.id === userId)),
    managers: rows.filter((row) => row.role === 'manager'),
  };
}

/** A manager who has asked for deletion doesn't count. */
export function checkAnotherManager(leaving: User, managers: User[]): void {
  const isAnother = (manager: User): boolean =>
    manager.id !== leaving.id && manager.deleteRequestedAt === null;
  if (leaving.role === 'manager' && !managers.some(isAnother)) throw accountRefusal('last_manager');
}
