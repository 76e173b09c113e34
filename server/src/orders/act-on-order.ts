import type { Order } from '@dental/core/api/orders';
import type { User } from '../db/tables/accounts';
import type { Context } from '../context';
import type { Change } from '../db/change';
import type { Commit } from '../http/once';
import { lockOrder, visibleTo } from './records';
import { sendOrderMessages } from './send-messages';
import type { OrderRow } from '../db/tables/orders';
import { viewOrder } from './view';

/** Runs a user's action on an order that they may see, under its lock, and answers with the result. */
export async function actOnOrder(
  context: Context,
  { user, commit }: { user: User; commit: Commit<Order> },
  orderId: string,
  action: (change: Change, order: OrderRow) => Promise<OrderRow>,
  lockFirst?: (change: Change, orderId: string) => Promise<void>,
): Promise<Order> {
  const order = await commit(async (current) => {
    await lockFirst?.(current, orderId);
    const changed = await action(current, visibleTo(user, await lockOrder(current, orderId)));
    return viewOrder(current.tx, changed, user);
  });
  await sendOrderMessages(context);
  return order;
}
