import { OPEN_STATUSES } from '@dental/core/orders/status';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { OrderLineRow } from '../db/tables/orders';

/** A line of an open order, which holds its units reserved. */
export type Hold = OrderLineRow & { code: string; slotStart: number; customerName: string | null };

/** Soonest pickup first. */
export function readHolds(db: Db, variantIds: readonly number[]): Promise<Hold[]> {
  return db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .leftJoin('users', 'users.id', 'orders.userId')
    .selectAll('orderLines')
    .select(['code', 'slotStart', 'name as customerName'])
    .where('status', 'in', OPEN_STATUSES)
    .where('variantId', ...oneOf(db, variantIds))
    .orderBy('slotStart')
    .orderBy('orders.createdAt')
    .orderBy('code')
    .execute();
}

/** The line's missing units that are off the books already, and so must not be written off again. */
export function missingAlreadyGone(line: OrderLineRow, timesCounted: number): number {
  const isCountedSince = timesCounted > line.countsWhenMarked;
  return isCountedSince ? line.missingQty : Math.min(line.missingQty, line.missingCounted);
}

/** The reserved units that on hand doesn't cover, beyond those that lines are marked as missing for. */
export function unitsUnaccounted(
  holds: readonly OrderLineRow[],
  { onHand, counts }: { onHand: number; counts: number },
): number {
  const owed = holds.reduce((sum, line) => sum + line.qty - missingAlreadyGone(line, counts), 0);
  return Math.max(0, owed - onHand);
}
