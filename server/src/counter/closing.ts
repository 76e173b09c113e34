import type { ClosingSheet } from '@dental/core/api/counter';
import { workingDate, workingDay, type Period } from '@dental/core/branch/slots';
import { toMoment } from '@dental/core/cairo';
import { groupBy } from '@dental/core/group-by';
import { toDecimal, type Piastres } from '@dental/core/money';
import { readBranch } from '../branch/details';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import { found } from '../http/refusal';
import type { OrderRow } from '../db/tables/orders';
import { workerName } from '../orders/view';
import { correctionsAmong } from './corrections';
import { readEvents, type EventWithWorker } from './events';

type EndedOrder = OrderRow & { name: string | null; events: EventWithWorker[] };

async function readEndedOrders(db: Db, { from, until }: Period): Promise<EndedOrder[]> {
  const orders = await db
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.userId')
    .selectAll('orders')
    .select('name')
    .where('endedAt', '>=', from)
    .where('endedAt', '<', until)
    .orderBy('endedAt')
    .execute();
  const ids = orders.map((order) => order.id);
  const events = await readEvents(db, ids, ['collected', 'no_show', 'cancelled', 'cash_corrected']);
  const eventsByOrder = groupBy(events, (event) => event.orderId);
  return orders.map((order) => ({ ...order, events: eventsByOrder.get(order.id) ?? [] }));
}

async function readShorts(db: Db, orders: EndedOrder[]): Promise<ClosingSheet['shorts']> {
  const codeById = new Map(orders.map((order) => [order.id, order.code]));
  const lines = await db
    .selectFrom('orderLines')
    .select(['orderId', 'variantId', 'nameAr', 'nameEn', 'brand', 'label', 'sku'])
    .select(['price', 'missingQty', 'declinedQty'])
    .where('orderId', ...oneOf(db, [...codeById.keys()]))
    .where((line) => line.or([line('missingQty', '>', 0), line('declinedQty', '>', 0)]))
    .orderBy('sku')
    .execute();
  return lines.map(({ orderId, price, ...line }) => ({
    ...line,
    code: found(codeById.get(orderId)),
    valueEgp: toDecimal(price * (line.missingQty + line.declinedQty)),
  }));
}

function endingOf(order: EndedOrder): EventWithWorker | undefined {
  return order.events.find((event) => event.kind === order.status);
}

function summarise(order: EndedOrder): ClosingSheet['noShows'][number] {
  const ending = endingOf(order);
  return {
    id: order.id,
    code: order.code,
    customerName: order.name ?? '',
    when: toMoment(order.endedAt ?? order.updatedAt),
    by: ending ? workerName(ending) : null,
    totalEgp: toDecimal(order.total),
  };
}

function sumOf(orders: EndedOrder[], column: 'total' | 'cashReceived'): Piastres {
  return orders.reduce((sum, order) => sum + (order[column] ?? 0), 0);
}

/** Cash belongs to the working day of collection, also where a manager corrected it later. */
export async function readClosingSheet(
  db: Db,
  chosen: string | undefined,
  now: number,
): Promise<ClosingSheet> {
  const hours = await readBranch(db);
  const today = workingDate(hours, now);
  const date = chosen ?? today;
  const ended = await readEndedOrders(db, workingDay(hours, date));
  const collected = ended.filter((order) => order.status === 'collected');
  const [total, cash] = [sumOf(collected, 'total'), sumOf(collected, 'cashReceived')];
  const byWorker = groupBy(collected, (order) => endingOf(order)?.actorId);
  return {
    date,
    today,
    totalEgp: toDecimal(total),
    cashEgp: toDecimal(cash),
    differenceEgp: toDecimal(cash - total),
    workers: Array.from(byWorker.values(), (orders) => ({
      name: summarise(found(orders[0])).by,
      orders: orders.length,
      cashEgp: toDecimal(sumOf(orders, 'cashReceived')),
    })),
    collected: collected.map((order) => ({
      ...summarise(order),
      cashReceived: toDecimal(order.cashReceived ?? 0),
      cashNote: order.cashNote,
      corrections: correctionsAmong(order.events),
    })),
    shorts: await readShorts(db, ended),
    noShows: ended.filter((order) => order.status === 'no_show').map(summarise),
    cancelled: ended.flatMap((order) =>
      order.cancelReason === null ? [] : { ...summarise(order), reason: order.cancelReason },
    ),
  };
}
