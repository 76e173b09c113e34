import type { Answer } from '@dental/core/api/contract';
import type { CounterOrder } from '@dental/core/api/counter';
import { cairoDate, cairoDay } from '@dental/core/cairo';
import { addDays } from '@dental/core/calendar';
import { groupBy } from '@dental/core/group-by';
import { OPEN_STATUSES, ORDER_STATUSES } from '@dental/core/orders/status';
import { readBranch } from '../branch/details';
import { toSlotTime } from '../branch/slots';
import type { Context } from '../context';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { User } from '../db/tables/accounts';
import type { OrderRow } from '../db/tables/orders';
import { found } from '../http/refusal';
import { viewConsistently } from '../orders/consistent-view';
import { viewPage } from '../orders/view';
import { readShortages } from '../stock/shortages';
import { correctionsAmong } from './corrections';
import { isOverdue, otherBags, readBagsOf } from './entries';
import { readEvents } from './events';
import { noShowStage } from './status';

/** "Start all" changes the status and leaves the stamp. */
function versionOf({ status, stamp }: Pick<OrderRow, 'status' | 'stamp'>): string {
  return `${status} ${stamp ?? ''}`;
}

async function toCounterOrders(
  { db, clock }: Context,
  rows: OrderRow[],
  worker: User,
): Promise<CounterOrder[]> {
  const ids = rows.map((row) => row.id);
  const [hours, { orders }, toUnpack, allEvents, bags, shortages] = await Promise.all([
    readBranch(db),
    viewPage(db, { rows, next: null }, worker),
    db
      .selectFrom('bagsToUnpack')
      .select('orderId')
      .where('orderId', ...oneOf(db, ids))
      .execute(),
    readEvents(db, ids, [...ORDER_STATUSES, 'cash_corrected']),
    readBagsOf(db, rows),
    readShortages(db),
  ]);
  const eventsByOrder = groupBy(allEvents, (event) => event.orderId);
  return rows.map((row, index) => {
    const events = eventsByOrder.get(row.id) ?? [];
    return {
      ...found(orders[index]),
      overdue: isOverdue(row, clock()),
      noShow: noShowStage(hours, row, clock()),
      needsUnpacking: toUnpack.some(({ orderId }) => orderId === row.id),
      corrections: correctionsAmong(events),
      statusSetBy: events.findLast((event) => event.kind === row.status)?.actorId ?? null,
      otherBags: otherBags(bags, row).map(({ id, code, status, slotStart }) => ({
        id,
        code,
        status,
        slot: toSlotTime(slotStart),
      })),
      shortages: shortages
        .filter((shortage) => shortage.orders.some(({ id }) => id === row.id))
        .map(({ variantId, lacking }) => ({ variantId, lacking })),
      version: versionOf(row),
    };
  });
}

/** Ids that no order has are left out. */
export async function viewAtCounter(context: Context, ids: string[], worker: User): Promise<CounterOrder[]> {
  const { db } = context;
  const read = (): Promise<OrderRow[]> =>
    db
      .selectFrom('orders')
      .selectAll()
      .where('id', ...oneOf(db, ids))
      .orderBy('id')
      .execute();
  return viewConsistently(read, (rows) => toCounterOrders(context, rows, worker));
}

export async function readVersions(db: Db, now: number): Promise<Answer<'GET /queue/versions'>> {
  const today = cairoDate(now);
  const rows = await db
    .selectFrom('orders')
    .select(['id', 'status', 'stamp'])
    .where('status', 'in', OPEN_STATUSES)
    .where('slotStart', '<', cairoDay(addDays(today, 1)).until)
    .orderBy('slotStart')
    .orderBy('id')
    .execute();
  return { orders: rows.map((row) => ({ id: row.id, version: versionOf(row) })), today };
}
