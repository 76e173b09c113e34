import type { OpeningHours } from '@dental/core/branch/hours';
import { holdingOf } from '@dental/core/orders/holding';
import { readBranch } from '../branch/details';
import type { Context } from '../context';
import { change } from '../db/change';
import type { OrderRow } from '../db/tables/orders';
import { lockOrder } from '../orders/records';
import { moveOrder } from '../orders/transitions';

function isNoShow(hours: OpeningHours, order: OrderRow, now: number): boolean {
  return order.status === 'ready' && holdingOf(hours, order).noShowAt <= now;
}

/** Each order has its own transaction, so one that fails holds up no other. */
export async function markNoShows(context: Context): Promise<void> {
  const now = context.clock();
  const hours = await readBranch(context.db);
  const waiting = await context.db
    .selectFrom('orders')
    .selectAll()
    .where('status', '=', 'ready')
    .where('slotStart', '<', now)
    .orderBy('slotStart')
    .execute();
  for (const { id } of waiting.filter((order) => isNoShow(hours, order, now))) {
    await change(context, null, async (current) => {
      const order = await lockOrder(current, id);
      // It may have been moved or collected, or the hours changed, since the job looked.
      if (isNoShow(await readBranch(current.tx), order, now))
        await moveOrder(current, order, 'no_show', 'branch');
    }).catch((err: unknown) => context.log.error({ err, orderId: id }, 'could not mark a no-show'));
  }
}
