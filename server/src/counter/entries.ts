import type { QueueEntry } from '@dental/core/api/counter';
import { SLOT_LENGTH } from '@dental/core/branch/slots';
import { toDecimal } from '@dental/core/money';
import { isOpen } from '@dental/core/orders/status';
import { toSlotTime } from '../branch/slots';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { OrderRow } from '../db/tables/orders';

export function isOverdue(order: Pick<OrderRow, 'status' | 'slotStart'>, now: number): boolean {
  return isOpen(order.status) && order.slotStart + SLOT_LENGTH <= now;
}

/** The queue's cards for these orders, in the same order. */
export async function readEntries(db: Db, ids: string[], now: number): Promise<QueueEntry[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.userId')
    .select(['orders.id', 'code', 'status', 'slotStart', 'total', 'name'])
    .select(({ selectFrom, fn }) => {
      const toPack = selectFrom('orderLines')
        .select(fn.countAll<number>().as('count'))
        .whereRef('orderId', '=', 'orders.id')
        .where((line) => line('qty', '>', line('missingQty', '+', line.ref('declinedQty'))));
      return [toPack.as('lineCount'), toPack.where('picked', '=', 1).as('pickedCount')];
    })
    .where('orders.id', ...oneOf(db, ids))
    .execute();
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
    }));
}
