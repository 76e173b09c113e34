import type { Order, OrderEvent } from '../api/orders';
import { isOpen, OPEN_STATUSES } from './status';

const USUAL_COURSE = [...OPEN_STATUSES, 'collected'] as const;

export type Step = Pick<OrderEvent, 'kind'> & Partial<OrderEvent>;

/** What has happened to an order, a run of like events as one unless each has its own story, and then the steps to come, which have no time. */
export function timelineOf({ status, history }: Pick<Order, 'status' | 'history'>): Step[] {
  const past = history.filter((event, index) => event.changes ?? history[index + 1]?.kind !== event.kind);
  const ahead = isOpen(status) ? USUAL_COURSE.slice(USUAL_COURSE.indexOf(status) + 1) : [];
  return [...past, ...ahead.map((kind) => ({ kind }))];
}
