import type { OpeningHours } from '@dental/core/branch/hours';
import { isSlotStart, SLOT_LENGTH } from '@dental/core/branch/slots';
import { holdingOf } from '@dental/core/orders/holding';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import type { Change } from '../db/change';
import { tellCustomers } from './messages';

/** Tells those whose coming slot has just been closed, and those who now have another time to collect by. */
export async function tellOfNewHours(
  change: Change,
  before: OpeningHours,
  after: OpeningHours,
): Promise<void> {
  const open = await change.tx
    .selectFrom('orders')
    .selectAll()
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  const affected = open.flatMap((order) => {
    const slotClosed = !isSlotStart(after, order.slotStart);
    const isNewlyClosed =
      slotClosed && isSlotStart(before, order.slotStart) && order.slotStart + SLOT_LENGTH > change.now;
    const hasNewDeadline = holdingOf(before, order).collectBy !== holdingOf(after, order).collectBy;
    return isNewlyClosed || (hasNewDeadline && order.status === 'ready') ? { ...order, slotClosed } : [];
  });
  await tellCustomers(change, 'hours_changed', affected);
}
