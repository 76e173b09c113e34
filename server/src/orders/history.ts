import type { Received } from '@dental/core/api/contract';
import type { Line } from '@dental/core/orders/lines';
import { STATUSES_IN } from '@dental/core/orders/status';
import type { User } from '../db/tables/accounts';
import { toPage, type Page } from '../db/page';
import type { Db } from '../db/tables';
import { findOrder, UNITS_LEFT, visibleTo } from './records';
import type { OrderRow } from '../db/tables/orders';

export const ORDERS_PER_PAGE = 20;
/** A page of very long orders ends early, so that reading it holds nobody up. */
const LINES_PER_PAGE = 1000;

export async function readOwnOrders(
  db: Db,
  user: User,
  { group, after }: Received<'GET /orders'>['query'],
): Promise<Page<OrderRow>> {
  let own = db.selectFrom('orders').selectAll().where('userId', '=', user.id);
  if (group) own = own.where('status', 'in', STATUSES_IN[group]);
  if (after) {
    const { createdAt, id } = visibleTo(user, await findOrder(db, after));
    own = own.where(({ eb, refTuple, tuple }) => eb(refTuple('createdAt', 'id'), '<', tuple(createdAt, id)));
  }
  const read = await own
    .select((eb) =>
      eb
        .selectFrom('orderLines')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('orderId', '=', 'orders.id')
        .as('lineCount'),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(ORDERS_PER_PAGE + 1)
    .execute();
  let lines = 0;
  const fitting = read.filter(
    ({ lineCount }, index) => (lines += lineCount ?? 0) <= LINES_PER_PAGE || index === 0,
  );
  return toPage(read, Math.min(fitting.length, ORDERS_PER_PAGE));
}

export async function readCollected(db: Db, userId: string): Promise<Line[]> {
  const rows = await db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(({ fn }) => ['variantId', fn.sum(UNITS_LEFT).as('qty')])
    .where('userId', '=', userId)
    .where('status', '=', 'collected')
    .groupBy('variantId')
    .orderBy('variantId')
    .execute();
  return rows.map(({ variantId, qty }) => ({ variantId, qty: Number(qty) })).filter(({ qty }) => qty > 0);
}
