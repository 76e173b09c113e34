import type { Change } from '../db/change';
import { moveOrder } from '../orders/transitions';
import { checkAnotherManager, lockWithManagers } from './managers';
import type { User } from '../db/tables/accounts';
import { updateUser } from '../auth/users';
import { revokeTokensOf } from '../auth/tokens';
import { lockOrdersToCancel } from './cancel-orders';

/** Asking again doesn't move the day of the purge. */
export async function requestDeletion(change: Change, userId: string): Promise<User> {
  const { tx, now } = change;
  const { user, managers } = await lockWithManagers(change, userId);
  checkAnotherManager(user, managers);
  await revokeTokensOf(tx, userId);
  const leaving = await updateUser(tx, userId, { deleteRequestedAt: user.deleteRequestedAt ?? now });
  for (const order of await lockOrdersToCancel(change, [userId], ['placed']))
    await moveOrder(change, order, 'cancelled', 'customer');
  return leaving;
}
