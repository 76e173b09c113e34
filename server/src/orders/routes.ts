import { isStaff } from '@dental/core/accounts';
import { change, type Context } from '../context';
import type { Router } from '../http/router';
import { actOnOrder } from './act';
import { placeOrder } from './place';
import { findOrder, visibleTo } from './records';
import { cancelForBranch, moveOrder, rescheduleOrder } from './transitions';
import { viewOrder, viewOrders } from './view';

const PAGE_SIZE = 20;

export function serveOrders(route: Router, context: Context): void {
  const { db } = context;

  route('POST /orders', async ({ user, body }) => {
    const order = await change(context, user.id, (current) => placeOrder(current, user, body));
    return viewOrder(db, order, user);
  });

  route('GET /orders', async ({ user, query }) => {
    let own = db.selectFrom('orders').selectAll().where('userId', '=', user.id);
    if (query.after) {
      const { createdAt, id } = visibleTo(user, await findOrder(db, query.after));
      own = own.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('createdAt', 'id'), '<', tuple(createdAt, id)),
      );
    }
    const rows = await own
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    const page = rows.slice(0, PAGE_SIZE);
    const next = rows.length > PAGE_SIZE ? page.at(-1)?.id : null;
    return { orders: await viewOrders(db, page, user), next: next ?? null };
  });

  route('GET /orders/:id', async ({ user, params }) =>
    viewOrder(db, visibleTo(user, await findOrder(db, params.id)), user),
  );

  route('POST /orders/:id/cancel', ({ user, params, body }) =>
    actOnOrder(context, user, params.id, (current, order) =>
      isStaff(user.role) && (order.userId !== user.id || body?.reason)
        ? cancelForBranch(current, order, body?.reason)
        : moveOrder(current, order, 'cancelled', 'customer'),
    ),
  );

  route('POST /orders/:id/reschedule', ({ user, params, body }) =>
    actOnOrder(context, user, params.id, (current, order) => rescheduleOrder(current, order, body.slotStart)),
  );
}
