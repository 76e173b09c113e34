import type { Order, OrderEvent } from '../api/orders';
import { fromDecimal, type Piastres } from '../money';
import { totalOf } from './lines';
import { isOpen, OPEN_STATUSES } from './status';

const USUAL_COURSE = [...OPEN_STATUSES, 'collected'] as const;

export type Step = Pick<OrderEvent, 'kind'> & Partial<Pick<OrderEvent, 'when'>>;

/** What has happened to an order, a run of like changes as one, and then the steps to come, which have no time. */
export function timelineOf({ status, history }: Pick<Order, 'status' | 'history'>): Step[] {
  const past = history.filter((event, index) => history[index + 1]?.kind !== event.kind);
  const ahead = isOpen(status) ? USUAL_COURSE.slice(USUAL_COURSE.indexOf(status) + 1) : [];
  return [...past, ...ahead.map((kind) => ({ kind }))];
}

/** The total before any short; undefined where nothing is short. */
export function totalBeforeShorts({ lines }: Pick<Order, 'lines'>): Piastres | undefined {
  if (lines.every((line) => line.shortQty === 0)) return undefined;
  return totalOf(lines.map(({ priceSnapshot, qty }) => ({ price: fromDecimal(priceSnapshot), qty })));
}
