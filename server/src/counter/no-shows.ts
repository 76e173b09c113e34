import type { Context } from '../context';
import { change } from '../db/change';
import { lockOrder } from '../orders/records';
import { moveOrder } from '../orders/transitions';
import { deadlineOf } from '../orders/view';

/** Each order has its own transaction, so one that fails holds up no other. */
export async function markNoShows(context: Context): Promise<void> {
  const now = context.clock();
  const waiting = await context.db
    .selectFrom('orders')
    .selectAll()
    .where('status', '=', 'ready')
    .where('slotStart', '<', now)
    .orderBy('slotStart')
    .execute();
  for (const { id } of waiting.filter((order) => deadlineOf(order) <= now)) {
    await change(context, null, async (current) => {
      const order = await lockOrder(current, id);
      if (order.status === 'ready') await moveOrder(current, order, 'no_show', 'branch');
    }).catch((err: unknown) => context.log.error({ err, orderId: id }, 'could not mark a no-show'));
  }
}
