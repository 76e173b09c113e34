import type { Answer, Received } from '@dental/core/api/contract';
import type { Line } from '@dental/core/orders/lines';
import { STATUSES_IN } from '@dental/core/orders/status';
import type { User } from '../auth/tables';
import type { Db } from '../db/tables';
import { findOrder, visibleTo } from './records';
import type { OrderRow } from './tables';
import { viewOrders } from './view';

export const ORDERS_PER_PAGE = 20;

/** A page of orders, and the first of the next page if there is one. */
export async function readOwnOrders(
  db: Db,
  user: User,
  { group, after }: Received<'GET /orders'>['query'],
): Promise<OrderRow[]> {
  let own = db.selectFrom('orders').selectAll().where('userId', '=', user.id);
  if (group) own = own.where('status', 'in', STATUSES_IN[group]);
  if (after) {
    const { createdAt, id } = visibleTo(user, await findOrder(db, after));
    own = own.where(({ eb, refTuple, tuple }) => eb(refTuple('createdAt', 'id'), '<', tuple(createdAt, id)));
  }
  return own
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(ORDERS_PER_PAGE + 1)
    .execute();
}

export async function viewPage(db: Db, rows: OrderRow[], user: User): Promise<Answer<'GET /orders'>> {
  const page = rows.slice(0, ORDERS_PER_PAGE);
  const next = rows.length > ORDERS_PER_PAGE ? page.at(-1)?.id : null;
  return { orders: await viewOrders(db, page, user), next: next ?? null };
}

export async function readCollected(db: Db, userId: string): Promise<Line[]> {
  const rows = await db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(({ eb, fn, ref }) => [
      'variantId',
      fn.sum(eb(eb('qty', '-', ref('missingQty')), '-', ref('declinedQty'))).as('qty'),
    ])
    .where('userId', '=', userId)
    .where('status', '=', 'collected')
    .groupBy('variantId')
    .orderBy('variantId')
    .execute();
  return rows.map(({ variantId, qty }) => ({ variantId, qty: Number(qty) })).filter(({ qty }) => qty > 0);
}
