import { isStaff } from '@dental/core/accounts';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { actOnOrder } from './act-on-order';
import { readCollected, readOwnOrders } from './history';
import { placeOrder } from './place';
import { OrderPolls } from './polls';
import { findOrder, visibleTo } from './records';
import { cancelForBranch, moveOrder, rescheduleOrder } from './transitions';
import { viewNewOrder, viewOrder, viewPage } from './view';

export function serveOrders(route: Router, context: Context): void {
  const { db } = context;
  const polls = new OrderPolls();

  route('POST /orders', ({ commit, user, body }) =>
    commit(
      async (current) => {
        const order = await placeOrder(current, user, body);
        return order.newLines
          ? viewNewOrder(order, order.newLines, user)
          : viewOrder(current.tx, order, user);
      },
      { isCrowded: true },
    ),
  );

  route('GET /orders', ({ user, query, reply }) =>
    polls.answer(
      { user, reply },
      () => readOwnOrders(db, user, query),
      (page) => viewPage(db, page, user),
    ),
  );

  route('GET /orders/collected', async ({ user }) => ({ collected: await readCollected(db, user.id) }));

  route('GET /orders/:id', ({ user, params, reply }) =>
    polls.answer(
      { user, reply },
      async () => visibleTo(user, await findOrder(db, params.id)),
      (order) => viewOrder(db, order, user),
    ),
  );

  route('POST /orders/:id/cancel', ({ commit, user, params, body }) =>
    actOnOrder(context, { user, commit }, params.id, (current, order) =>
      isStaff(user.role) && (order.userId !== user.id || body?.reason)
        ? cancelForBranch(current, order, body?.reason)
        : moveOrder(current, order, 'cancelled', 'customer'),
    ),
  );

  route('POST /orders/:id/reschedule', ({ commit, user, params, body }) =>
    actOnOrder(context, { user, commit }, params.id, (current, order) =>
      rescheduleOrder(current, order, body.slotStart),
    ),
  );
}
