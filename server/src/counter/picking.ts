import type { Answer, Received } from '@dental/core/api/contract';
import type { PickList } from '@dental/core/api/counter';
import { cairoDate, cairoDay } from '@dental/core/cairo';
import { unitsToPack } from '@dental/core/counter/packing';
import { quantitiesOf } from '@dental/core/orders/lines';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import type { User } from '../db/tables/accounts';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import { refusal } from '../http/refusal';
import { viewConsistently } from '../orders/consistent-view';
import type { OrderRow } from '../db/tables/orders';
import { readLines, UNITS_LEFT } from '../orders/records';
import { checkStatus } from '../orders/transitions';
import { viewPage } from '../orders/view';
import { countBySlot, readPage, type Orders } from './queue';

export async function setPicks(
  { tx }: Change,
  order: OrderRow,
  { variantIds, picked, seenLines }: Received<'POST /orders/:id/picks'>['body'],
): Promise<OrderRow> {
  checkStatus(order, ['preparing', 'ready']);
  const units = quantitiesOf(unitsToPack(await readLines(tx, order.id)));
  const seen = seenLines && quantitiesOf(seenLines);
  const unchanged = variantIds.filter((id) => !seen || (units.has(id) && seen.get(id) === units.get(id)));
  const { numUpdatedRows } = await tx
    .updateTable('orderLines')
    .set({ picked: picked ? 1 : 0 })
    .where('orderId', '=', order.id)
    .where('variantId', ...oneOf(tx, unchanged))
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) < new Set(unchanged).size) throw refusal('not_found');
  return order;
}

type DayOrSlot = Received<'GET /queue/pick-list'>['query'];

function inDayOrSlot(orders: Orders, date: string, slotStart: number | undefined): Orders {
  const { from, until } = slotStart ? { from: slotStart, until: slotStart + 1 } : cairoDay(date);
  return orders.where('slotStart', '>=', from).where('slotStart', '<', until);
}

/** A Ready order is to be packed again if one of its lines has grown. */
function ordersToPack(db: Db): Orders {
  return db
    .selectFrom('orders')
    .where('status', 'in', OPEN_STATUSES)
    .where((order) =>
      order.or([
        order('status', '!=', 'ready'),
        order.exists(
          order
            .selectFrom('orderLines')
            .select('variantId')
            .whereRef('orderId', '=', 'orders.id')
            .where('picked', '=', 0)
            .where(UNITS_LEFT, '>', 0),
        ),
      ]),
    );
}

/** The orders to pack of a day or a slot; by default, of the first day with any. */
async function chooseOrders(
  db: Db,
  query: DayOrSlot,
  now: number,
): Promise<Pick<PickList, 'date' | 'slots'> & { chosen: Orders }> {
  const toPack = ordersToPack(db);
  const slots = await countBySlot(toPack);
  const { slotStart } = query;
  const date = slotStart ? cairoDate(slotStart) : (query.date ?? slots[0]?.slot.date ?? cairoDate(now));
  return { date, slots, chosen: inDayOrSlot(toPack, date, slotStart) };
}

export async function readSlips(
  db: Db,
  worker: User,
  query: Received<'GET /queue/slips'>['query'],
  now: number,
): Promise<Answer<'GET /queue/slips'>> {
  const { chosen } = await chooseOrders(db, query, now);
  const read = () => readPage(db, chosen, query.after);
  return viewConsistently(read, (page) => viewPage(db, page, worker));
}

export async function readPickList(db: Db, query: DayOrSlot, now: number): Promise<PickList> {
  const { date, slots, chosen } = await chooseOrders(db, query, now);
  const [orders, lines] = await Promise.all([
    chosen.select(['id', 'status']).orderBy('slotStart').execute(),
    chosen
      .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
      // A product that was renamed between two orders is still one thing on the shelf.
      .select(({ fn }) => [
        'variantId',
        fn.max('nameAr').as('nameAr'),
        fn.max('nameEn').as('nameEn'),
        fn.max('brand').as('brand'),
        fn.max('label').as('label'),
        fn.max('sku').as('sku'),
        fn.sum<number>(UNITS_LEFT).as('qty'),
        fn.countAll<number>().as('orders'),
      ])
      .where('picked', '=', 0)
      .where(UNITS_LEFT, '>', 0)
      .groupBy('variantId')
      .orderBy('variantId')
      .execute(),
  ]);
  const placedIds = orders.filter((order) => order.status === 'placed').map((order) => order.id);
  return { date, slots, orderCount: orders.length, placedIds, lines };
}

/** Placed to Preparing moves no stock and sends nothing, so any number of orders take three queries. */
export async function startOrders(
  { tx, now, actorId }: Change,
  { orderIds, date, slotStart }: Received<'POST /queue/start'>['body'],
): Promise<number> {
  const placed = tx
    .selectFrom('orders')
    .where('id', ...oneOf(tx, orderIds))
    .where('status', '=', 'placed');
  const day = slotStart ? cairoDate(slotStart) : date;
  const unmoved = day ? inDayOrSlot(placed, day, slotStart) : placed;
  // Locking in id order keeps two colleagues who press Start together from deadlocking.
  const rows = await lockingRows(tx, unmoved.select('id').orderBy('id')).execute();
  const ids = rows.map((row) => row.id);
  if (ids.length === 0) return 0;
  await tx
    .updateTable('orders')
    .set({ status: 'preparing', updatedAt: now })
    .where('id', ...oneOf(tx, ids))
    .execute();
  const events = ids.map((orderId) => ({ orderId, kind: 'preparing' as const, actorId, at: now }));
  await insertMany(tx, 'orderEvents', events).execute();
  return ids.length;
}
