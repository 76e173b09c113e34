import { SLOT_LENGTH } from '@dental/core/branch/slots';
import { toDecimal } from '@dental/core/money';
import { toSlotTime } from '../branch/slots';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { actOnOrder } from '../orders/act';
import { setShort } from './shorts';
import { changeStatus } from './status';

export function serveCounter(route: Router, context: Context): void {
  route('GET /queue', async ({ query }) => {
    const rows = await context.db
      .selectFrom('orders')
      .leftJoin('users', 'users.id', 'orders.userId')
      .select(['orders.id', 'code', 'status', 'slotStart', 'total', 'name'])
      .where('status', '=', query.status)
      .orderBy('slotStart')
      .orderBy('orders.createdAt')
      .execute();
    return {
      orders: rows.map(({ slotStart, total, name, ...order }) => ({
        ...order,
        customerName: name ?? '',
        slot: toSlotTime(slotStart),
        totalEgp: toDecimal(total),
        overdue: slotStart + SLOT_LENGTH <= context.clock(),
      })),
    };
  });

  route('PATCH /orders/:id/status', ({ user, params, body }) =>
    actOnOrder(context, user, params.id, (current, order) => changeStatus(current, order, body)),
  );

  route('POST /orders/:id/short', ({ user, params, body }) =>
    actOnOrder(context, user, params.id, (current, order) => setShort(current, order, body)),
  );
}
