import type { Received } from '@dental/core/api/contract';
import { isSlotStart } from '@dental/core/branch/slots';
import { canMove, canReschedule, isOpen, type OrderStatus, type Party } from '@dental/core/orders/status';
import { moveBooking, releaseSlot } from '../branch/bookings';
import { holdBranch } from '../branch/details';
import type { Change } from '../db/change';
import { indexCustomerName } from './name-index';
import { amendOrder } from './records';
import { orderRefusal } from './refusals';
import { settleStock } from './settle';
import type { OrderRow } from '../db/tables/orders';

export function checkMove(order: OrderRow, to: OrderStatus, party: Party): void {
  if (!canMove(order.status, to, party)) throw orderRefusal('wrong_status', { status: order.status });
}

export function checkStatus(order: OrderRow, allowed: readonly OrderStatus[]): void {
  if (!allowed.includes(order.status)) throw orderRefusal('wrong_status', { status: order.status });
}

async function closeOrder(change: Change, order: OrderRow, handedOver: boolean): Promise<void> {
  await settleStock(change, order.id, handedOver);
  if (!handedOver && order.status !== 'placed')
    await change.tx.insertInto('bagsToUnpack').values({ orderId: order.id }).execute();
  // Under the stock lock, so two orders of one customer take turns here.
  if (order.userId) await indexCustomerName(change.tx, order.userId, change.now);
}

/** The one way in which a locked order changes status, with all that follows for its slot and stock. */
export async function moveOrder(
  change: Change,
  order: OrderRow,
  to: OrderStatus,
  party: Party,
  fields: Partial<OrderRow> = {},
): Promise<OrderRow> {
  checkMove(order, to, party);
  const readyAt = to === 'ready' ? change.now : order.readyAt;
  const endedAt = isOpen(to) ? null : change.now;
  const moved = await amendOrder(change, order, { ...fields, status: to, readyAt, endedAt }, to);
  if (to === 'cancelled') await releaseSlot(change, order.slotStart);
  if (!isOpen(to)) await closeOrder(change, order, to === 'collected');
  return moved;
}

export async function cancelForBranch(
  change: Change,
  order: OrderRow,
  reason: string | undefined,
): Promise<OrderRow> {
  checkMove(order, 'cancelled', 'branch');
  if (!reason) throw orderRefusal('reason_required');
  return moveOrder(change, order, 'cancelled', 'branch', { cancelReason: reason });
}

export async function rescheduleOrder(
  change: Change,
  order: OrderRow,
  party: Party,
  { slotStart: to, seenSlotStart }: Received<'POST /orders/:id/reschedule'>['body'],
): Promise<OrderRow> {
  const { status, slotStart: from } = order;
  const branch = await holdBranch(change);
  if (!canReschedule({ status, slotClosed: !isSlotStart(branch, from) }, party))
    throw orderRefusal('wrong_status', { status });
  if (to === from) return order;
  if (seenSlotStart !== undefined && seenSlotStart !== from) throw orderRefusal('order_changed');
  await moveBooking(change, branch, from, to);
  return amendOrder(change, order, { slotStart: to }, 'rescheduled', { from, to });
}
