import { MAX_OPEN_ORDERS, OPEN_STATUSES } from '@dental/core/orders/status';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import type { OrderRow } from '../db/tables/orders';
import { orderRefusal } from './refusals';

/** Makes the changes that count towards one customer's limits take turns. It comes before the order's own lock. */
export async function lockCustomerOf({ tx }: Change, orderId: string): Promise<void> {
  const owner = tx.selectFrom('orders').select('userId').where('id', '=', orderId);
  await lockingRows(tx, tx.selectFrom('users').select('id').where('id', '=', owner)).execute();
}

/** The limits on an account's open orders, for one that is being placed or is growing. Its customer is locked. */
export async function checkLimits(
  { tx }: Change,
  order: Pick<OrderRow, 'id' | 'userId' | 'total'>,
): Promise<void> {
  const others = await tx
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', order.userId)
    .where('status', 'in', OPEN_STATUSES)
    .where('id', '<>', order.id)
    .execute();
  if (others.length >= MAX_OPEN_ORDERS)
    throw orderRefusal('too_many_open_orders', { limit: MAX_OPEN_ORDERS });
}
