import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { oneOf } from '../db/one-of';
import { moveOrder } from '../orders/transitions';
import { checkAnotherManager, lockWithManagers } from './managers';
import type { User } from '../db/tables/accounts';
import { updateUser } from '../auth/users';

async function cancelPlacedOrders(change: Change, userId: string): Promise<void> {
  const { tx } = change;
  const placed = tx
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'placed');
  const orders = await lockingRows(tx, placed.orderBy('id')).execute();
  if (orders.length === 0) return;
  // The first cancellation takes the stock lock, and no slot may be locked after that one.
  const starts = orders.map((order) => order.slotStart);
  await lockingRows(
    tx,
    tx
      .selectFrom('slots')
      .select('start')
      .where('start', ...oneOf(tx, starts))
      .orderBy('start'),
  ).execute();
  for (const order of orders) await moveOrder(change, order, 'cancelled', 'customer');
}

/** Asking again doesn't move the day of the purge. */
export async function requestDeletion(change: Change, userId: string): Promise<User> {
  const { tx, now } = change;
  const { user, managers } = await lockWithManagers(change, userId);
  checkAnotherManager(user, managers);
  await tx.deleteFrom('tokens').where('userId', '=', userId).execute();
  const leaving = await updateUser(tx, userId, { deleteRequestedAt: user.deleteRequestedAt ?? now });
  await cancelPlacedOrders(change, userId);
  return leaving;
}
