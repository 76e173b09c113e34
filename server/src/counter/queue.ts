import type { Answer, Received } from '@dental/core/api/contract';
import type { QueueTab, SlotCount } from '@dental/core/api/counter';
import { cairoDate } from '@dental/core/cairo';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import type { SelectQueryBuilder } from 'kysely';
import { toSlotTime } from '../branch/slots';
import { toPage, type Page } from '../db/page';
import type { Db, Tables } from '../db/tables';
import { found } from '../http/refusal';
import { findOrder } from '../orders/records';
import type { OrderRow } from '../db/tables/orders';
import { readEntries, readOrdersShortOfStock } from './entries';

export const QUEUE_PAGE_SIZE = 40;

export type Orders = SelectQueryBuilder<Tables, 'orders', object>;

function ordersOn(db: Db, tab: QueueTab): Orders {
  return tab === 'unpack'
    ? db.selectFrom('orders').where('id', 'in', db.selectFrom('bagsToUnpack').select('orderId'))
    : db.selectFrom('orders').where('status', '=', tab);
}

export async function countBySlot(orders: Orders): Promise<SlotCount[]> {
  const rows = await orders
    .select(({ fn }) => ['slotStart', fn.countAll<number>().as('orders')])
    .groupBy('slotStart')
    .orderBy('slotStart')
    .execute();
  return rows.map((row) => ({ slot: toSlotTime(row.slotStart), orders: row.orders }));
}

async function countTabs(db: Db): Promise<Record<QueueTab, number>> {
  const count = db.fn.countAll<number>().as('count');
  const [open, bags] = await Promise.all([
    db
      .selectFrom('orders')
      .select(['status', count])
      .where('status', 'in', OPEN_STATUSES)
      .groupBy('status')
      .execute(),
    db.selectFrom('bagsToUnpack').select(count).executeTakeFirstOrThrow(),
  ]);
  const byStatus = Object.fromEntries(open.map((row) => [row.status, row.count]));
  return { placed: 0, preparing: 0, ready: 0, ...byStatus, unpack: bags.count };
}

/** One page of the orders, by slot and then oldest first. */
export async function readPage(db: Db, orders: Orders, after: string | undefined): Promise<Page<OrderRow>> {
  let rest = orders;
  if (after) {
    const { slotStart, createdAt, id } = found(await findOrder(db, after));
    rest = rest.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('slotStart', 'createdAt', 'id'), '>', tuple(slotStart, createdAt, id)),
    );
  }
  const read = await rest
    .selectAll()
    .orderBy('slotStart')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(QUEUE_PAGE_SIZE + 1)
    .execute();
  return toPage(read, QUEUE_PAGE_SIZE);
}

export async function readQueue(
  db: Db,
  { status, after }: Received<'GET /queue'>['query'],
  now: number,
): Promise<Answer<'GET /queue'>> {
  const [{ rows, next }, counts, slots, short] = await Promise.all([
    readPage(db, ordersOn(db, status), after),
    countTabs(db),
    countBySlot(ordersOn(db, status)),
    readOrdersShortOfStock(db),
  ]);
  const ids = rows.map((row) => row.id);
  const orders = await readEntries(db, ids, now);
  return { orders, next, counts, slots, shortOfStock: [...short.values()], today: cairoDate(now) };
}
