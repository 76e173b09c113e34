import { isStaff } from '@dental/core/accounts';
import { partyOf } from '@dental/core/orders/status';
import { updateBranch, viewBranch } from '../branch/details';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { actOnOrder } from './act-on-order';
import { changeLines } from './change-lines';
import { viewConsistently } from './consistent-view';
import { readCollected, readOwnOrders } from './history';
import { tellOfNewHours } from './hours-changed';
import { lockCustomerOf } from './limits';
import { placeOrder } from './place';
import { findOrder, visibleTo } from './records';
import { sendOrderMessages } from './send-messages';
import { cancelForBranch, moveOrder, rescheduleOrder } from './transitions';
import { viewNewOrder, viewOrder, viewPage } from './view';

export function serveOrders(route: Router, context: Context): void {
  const { db } = context;

  route('POST /orders', ({ commit, user, body }) =>
    commit(
      async (current) => {
        const order = await placeOrder(current, user, body);
        return order.fresh ? viewNewOrder(order, order.fresh, user) : viewOrder(current.tx, order, user);
      },
      { isCrowded: true },
    ),
  );

  route('GET /orders', ({ user, query }) =>
    viewConsistently(
      () => readOwnOrders(db, user, query),
      (page) => viewPage(db, page, user),
    ),
  );

  route('GET /orders/collected', async ({ user }) => ({ collected: await readCollected(db, user.id) }));

  route('GET /orders/:id', ({ user, params }) =>
    viewConsistently(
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
      rescheduleOrder(current, order, partyOf(user, order), body),
    ),
  );

  route('PUT /orders/:id/lines', ({ commit, user, params, body }) =>
    actOnOrder(
      context,
      { user, commit },
      params.id,
      (current, order) => changeLines(current, order, partyOf(user, order), body),
      lockCustomerOf,
    ),
  );

  // Served here, since new hours are news for the open orders.
  route('PUT /admin/branch', async ({ commit, body }) => {
    const branch = await commit(async (current) => {
      const { before, after } = await updateBranch(current, body);
      await tellOfNewHours(current, before, after);
      return viewBranch(after, current.now);
    });
    await sendOrderMessages(context);
    return branch;
  });
}
