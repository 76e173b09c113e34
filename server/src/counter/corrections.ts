import type { CashChange, CashCorrection } from '@dental/core/api/counter';
import { toMoment } from '@dental/core/cairo';
import { toDecimal, type Piastres } from '@dental/core/money';
import type { Change } from '../db/change';
import { amendOrder } from '../orders/records';
import type { OrderRow } from '../db/tables/orders';
import { checkStatus } from '../orders/transitions';
import { workerName } from '../orders/view';
import type { EventWithWorker } from './events';

interface CorrectionDetail {
  from: Piastres;
  to: Piastres;
  /** Blanked when the customer's account is purged. */
  note?: string | null;
}

export async function correctCash(
  change: Change,
  order: OrderRow,
  { cashReceived, note }: CashChange,
): Promise<OrderRow> {
  checkStatus(order, ['collected']);
  if (cashReceived === order.cashReceived) return order;
  const detail: CorrectionDetail = { from: order.cashReceived ?? 0, to: cashReceived, note };
  return amendOrder(change, order, { cashReceived }, 'cash_corrected', detail);
}

export function correctionsAmong(events: EventWithWorker[]): CashCorrection[] {
  return events.flatMap((event) => {
    if (event.kind !== 'cash_corrected' || !event.detail) return [];
    const { from, to, note = null } = JSON.parse(event.detail) as CorrectionDetail;
    return {
      from: toDecimal(from),
      to: toDecimal(to),
      note,
      by: workerName(event),
      when: toMoment(event.at),
    };
  });
}
