import type { Branch } from '@dental/core/api/branch';
import { leftToRight } from '@dental/core/language';
import { fromDecimal } from '@dental/core/money';
import { MAX_OPEN_ORDERS, OPEN_STATUSES, type OrderStatus } from '@dental/core/orders/status';
import { lockOwnersAccounts, ownersAccounts } from '../auth/users';
import type { Change } from '../db/change';
import type { OrderRow } from '../db/tables/orders';
import { orderRefusal } from './refusals';

/** Makes the changes that count towards one customer's limits take turns. It comes before the order's own lock. */
export async function lockCustomerOf(change: Change, orderId: string): Promise<void> {
  const order = await change.tx
    .selectFrom('orders')
    .select('userId')
    .where('id', '=', orderId)
    .executeTakeFirst();
  if (order?.userId) await lockOwnersAccounts(change, order.userId);
}

/** The branch's number, ready to stand in a sentence. */
function phoneOf({ phone }: Branch): { phone: string; onPhone: string } {
  return { phone, onPhone: phone && ` (${leftToRight(phone)})` };
}

/**
 * The limits on open orders, for one that is being placed or is growing. They count all the accounts of one
 * owner, which are locked.
 */
export async function checkLimits(
  { tx }: Change,
  branch: Branch,
  order: Pick<OrderRow, 'id' | 'userId' | 'total'>,
): Promise<void> {
  if (order.userId === null) return;
  const { userId } = order;
  const withOrders = (statuses: readonly OrderStatus[]) =>
    ownersAccounts(tx, userId)
      .leftJoin('orders', (join) => join.onRef('orders.userId', '=', 'users.id').on('status', 'in', statuses))
      .select(['blockedAt', 'orders.id', 'total']);
  const open = await withOrders(OPEN_STATUSES).execute();
  if (open.some(({ blockedAt }) => blockedAt !== null))
    throw orderRefusal('account_blocked', phoneOf(branch));

  const others = open.filter(({ id }) => id !== null && id !== order.id);
  if (others.length >= MAX_OPEN_ORDERS)
    throw orderRefusal('too_many_open_orders', { limit: MAX_OPEN_ORDERS });

  const limit = fromDecimal(branch.newCustomerLimitEgp);
  const held = others.reduce((sum, { total }) => sum + (total ?? 0), order.total);
  if (held > limit && (await withOrders(['collected']).execute()).every(({ id }) => id === null))
    throw orderRefusal('order_too_large', {
      limitEgp: branch.newCustomerLimitEgp,
      pounds: Math.floor(limit / 100),
      ...phoneOf(branch),
    });
}
