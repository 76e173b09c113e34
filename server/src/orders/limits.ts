import type { Branch } from '@dental/core/api/branch';
import { leftToRight } from '@dental/core/language';
import { fromDecimal } from '@dental/core/money';
import { MAX_OPEN_ORDERS, OPEN_STATUSES } from '@dental/core/orders/status';
import { lockOwnersAccounts, ownersAccounts } from '../auth/users';
import type { Change } from '../db/change';
import { oneOf } from '../db/one-of';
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
  const accounts = await ownersAccounts(tx, order.userId).select(['id', 'blockedAt']).execute();
  if (accounts.some(({ blockedAt }) => blockedAt !== null))
    throw orderRefusal('account_blocked', phoneOf(branch));

  const ids = accounts.map(({ id }) => id);
  const theirs = tx
    .selectFrom('orders')
    .select('total')
    .where('userId', ...oneOf(tx, ids));
  const others = await theirs.where('status', 'in', OPEN_STATUSES).where('id', '<>', order.id).execute();
  if (others.length >= MAX_OPEN_ORDERS)
    throw orderRefusal('too_many_open_orders', { limit: MAX_OPEN_ORDERS });

  const limit = fromDecimal(branch.newCustomerLimitEgp);
  const held = others.reduce((sum, { total }) => sum + total, order.total);
  if (held > limit && !(await theirs.where('status', '=', 'collected').limit(1).executeTakeFirst()))
    throw orderRefusal('order_too_large', {
      limitEgp: branch.newCustomerLimitEgp,
      pounds: Math.floor(limit / 100),
      ...phoneOf(branch),
    });
}
