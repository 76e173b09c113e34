import type { QueueEntry } from '@dental/core/api/counter';
import { SLOT_LENGTH } from '@dental/core/branch/slots';
import { toDecimal } from '@dental/core/money';
import { isOpen, OPEN_STATUSES } from '@dental/core/orders/status';
import { toSlotTime } from '../branch/slots';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { OrderRow } from '../db/tables/orders';
import { UNITS_LEFT } from '../orders/records';
import { readShortages } from '../stock/shortages';

export function isOverdue(order: Pick<OrderRow, 'status' | 'slotStart'>, now: number): boolean {
  return isOpen(order.status) && order.slotStart + SLOT_LENGTH <= now;
}

/** Their codes, by id. */
export async function readOrdersShortOfStock(db: Db): Promise<Map<string, string>> {
  const orders = (await readShortages(db)).flatMap((shortage) => shortage.orders);
  return new Map(orders.map(({ id, code }) => [id, code]));
}

type Bag = Pick<OrderRow, 'id' | 'code' | 'status' | 'slotStart' | 'userId'>;

/** The open orders of these orders' customers. */
export function readBagsOf(db: Db, orders: Pick<OrderRow, 'userId'>[]): Promise<Bag[]> {
  const userIds = orders.flatMap((order) => order.userId ?? []);
  return db
    .selectFrom('orders')
    .select(['id', 'code', 'status', 'slotStart', 'userId'])
    .where('status', 'in', OPEN_STATUSES)
    .where('userId', ...oneOf(db, userIds))
    .orderBy('slotStart')
    .orderBy('code')
    .execute();
}

export function otherBags(bags: Bag[], order: Pick<OrderRow, 'id' | 'userId'>): Bag[] {
  return bags.filter((bag) => bag.userId === order.userId && bag.id !== order.id);
}

/** The queue's cards for these orders, in the same order. */
export async function readEntries(db: Db, ids: string[], now: number): Promise<QueueEntry[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.userId')
    .select(['orders.id', 'code', 'status', 'slotStart', 'total', 'userId', 'name'])
    .select(({ selectFrom, fn }) => {
      const toPack = selectFrom('orderLines')
        .select(fn.countAll<number>().as('count'))
        .whereRef('orderId', '=', 'orders.id')
        .where(UNITS_LEFT, '>', 0);
      return [toPack.as('lineCount'), toPack.where('picked', '=', 1).as('pickedCount')];
    })
    .where('orders.id', ...oneOf(db, ids))
    .execute();
  const [short, bags] = await Promise.all([readOrdersShortOfStock(db), readBagsOf(db, rows)]);
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => ({
      id: row.id,
      code: row.code,
      status: row.status,
      customerName: row.name ?? '',
      slot: toSlotTime(row.slotStart),
      totalEgp: toDecimal(row.total),
      overdue: isOverdue(row, now),
      lineCount: row.lineCount ?? 0,
      pickedCount: row.pickedCount ?? 0,
      shortOfStock: short.has(row.id),
      otherBags: otherBags(bags, row).length,
    }));
}
