import type { Answer, Received } from '@dental/core/api/contract';
import type { PickList } from '@dental/core/api/counter';
import { cairoDate, cairoDay } from '@dental/core/cairo';
import { sql } from 'kysely';
import type { User } from '../db/tables/accounts';
import type { Change } from '../db/change';
import { lockingRows } from '../db/engine';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import { refusal } from '../http/refusal';
import { viewConsistently } from '../orders/consistent-view';
import type { OrderRow } from '../db/tables/orders';
import { checkStatus } from '../orders/transitions';
import { viewPage } from '../orders/view';
import { countBySlot, readPage, type Orders } from './queue';

export async function setPicks(
  { tx }: Change,
  order: OrderRow,
  { variantIds, picked }: Received<'POST /orders/:id/picks'>['body'],
): Promise<OrderRow> {
  checkStatus(order, ['preparing']);
  const { numUpdatedRows } = await tx
    .updateTable('orderLines')
    .set({ picked: picked ? 1 : 0 })
    .where('orderId', '=', order.id)
    .where('variantId', ...oneOf(tx, variantIds))
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) < new Set(variantIds).size) throw refusal('not_found');
  return order;
}

type DayOrSlot = Received<'GET /queue/pick-list'>['query'];

/** The Placed and Preparing orders of a day or a slot; by default, of the first day with any. */
async function chooseOrders(
  db: Db,
  query: DayOrSlot,
  now: number,
): Promise<Pick<PickList, 'date' | 'slots'> & { chosen: Orders }> {
  const toPack = db.selectFrom('orders').where('status', 'in', ['placed', 'preparing']);
  const slots = await countBySlot(toPack);
  const { slotStart } = query;
  const date = slotStart ? cairoDate(slotStart) : (query.date ?? slots[0]?.slot.date ?? cairoDate(now));
  const { from, until } = slotStart ? { from: slotStart, until: slotStart + 1 } : cairoDay(date);
  return { date, slots, chosen: toPack.where('slotStart', '>=', from).where('slotStart', '<', until) };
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
  const left = sql<number>`qty - ${sql.ref('missingQty')} - ${sql.ref('declinedQty')}`;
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
        fn.sum<number>(left).as('qty'),
        fn.countAll<number>().as('orders'),
      ])
      .where('picked', '=', 0)
      .where(left, '>', 0)
      .groupBy('variantId')
      .orderBy('variantId')
      .execute(),
  ]);
  const placedIds = orders.filter((order) => order.status === 'placed').map((order) => order.id);
  return { date, slots, orderCount: orders.length, placedIds, lines };
}

/** Placed to Preparing moves no stock and sends nothing, so any number of orders take three queries. */
export async function startOrders({ tx, now, actorId }: Change, orderIds: string[]): Promise<number> {
  // Locking in id order keeps two colleagues who press Start together from deadlocking.
  const rows = await lockingRows(
    tx,
    tx
      .selectFrom('orders')
      .select('id')
      .where('id', ...oneOf(tx, orderIds))
      .where('status', '=', 'placed')
      .orderBy('id'),
  ).execute();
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
