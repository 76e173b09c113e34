import type { Order } from '@dental/core/api/orders';
import type { User } from '../db/tables/accounts';
import type { Context } from '../context';
import { change, type Change } from '../db/change';
import { sendPendingNotices } from './notices';
import { lockOrder, visibleTo } from './records';
import type { OrderRow } from '../db/tables/orders';
import { viewOrder } from './view';

/** Runs a user's action on an order that they may see, under its lock, and answers with the result. */
export async function actOnOrder(
  context: Context,
  user: User,
  orderId: string,
  action: (change: Change, order: OrderRow) => Promise<OrderRow>,
): Promise<Order> {
  const order = await change(context, user.id, async (current) =>
    action(current, visibleTo(user, await lockOrder(current, orderId))),
  );
  if (order.status === 'ready' || order.status === 'cancelled') await sendPendingNotices(context);
  return viewOrder(context.db, order, user);
}
