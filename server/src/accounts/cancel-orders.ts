import type { OrderStatus } from '@dental/core/orders/status';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { oneOf } from '../db/one-of';
import type { OrderRow } from '../db/tables/orders';

/** Locks the accounts' orders and their slots, so that all can be cancelled in one change. */
export async function lockOrdersToCancel(
  { tx }: Change,
  userIds: string[],
  statuses: readonly OrderStatus[],
): Promise<OrderRow[]> {
  const held = tx
    .selectFrom('orders')
    .selectAll()
    .where('userId', ...oneOf(tx, userIds))
    .where('status', 'in', statuses);
  const orders = await lockingRows(tx, held.orderBy('id')).execute();
  // The first cancellation takes the stock lock, and no slot may be locked after that one.
  const starts = orders.map((order) => order.slotStart);
  const slots = tx
    .selectFrom('slots')
    .select('start')
    .where('start', ...oneOf(tx, starts));
  if (orders.length > 0) await lockingRows(tx, slots.orderBy('start')).execute();
  return orders;
}
