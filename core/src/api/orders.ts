import { z } from 'zod';
import { ORDER_GROUPS, ORDER_STATUSES } from '../orders/status';
import { slotTime } from './branch';
import {
  amount,
  amountInput,
  byUuid,
  catalogId,
  instant,
  instantInput,
  linesInput,
  moment,
  text,
  uuid,
} from './fields';
import type { RouteTable } from './route';

export const MAX_NOTE_LENGTH = 300;
export const note = text(MAX_NOTE_LENGTH);
export const orderStatus = z.enum(ORDER_STATUSES);

export const orderLine = z.object({
  variantId: catalogId,
  nameSnapshot: z.string().describe("The frozen name, in the customer's language"),
  nameAr: z.string(),
  nameEn: z.string(),
  brand: z.string(),
  label: z.string(),
  sku: z.string(),
  priceSnapshot: amount,
  qty: z.int(),
  shortQty: z.int().describe('Missing plus declined'),
  missingQty: z.int(),
  declinedQty: z.int(),
  picked: z.boolean(),
});
export type OrderLine = z.output<typeof orderLine>;

export const orderEvent = z.object({
  kind: z.enum([...ORDER_STATUSES, 'rescheduled', 'short', 'swapped', 'cash_corrected']),
  when: moment,
  by: z.string().nullable().describe('Shown to staff only'),
});
export type OrderEvent = z.output<typeof orderEvent>;

export const order = z.object({
  id: uuid,
  code: z.string(),
  userId: uuid.nullable(),
  customer: z.object({ name: z.string(), contact: z.string() }).nullable(),
  status: orderStatus,
  slotStart: instant,
  slot: slotTime,
  collectBy: moment.describe('When a Ready order becomes a no-show'),
  totalEgp: amount,
  cashReceived: amount.nullable(),
  cashNote: z.string().nullable().describe('Shown to staff only'),
  cancelReason: z.string().nullable(),
  lines: z.array(orderLine),
  history: z.array(orderEvent),
  createdAt: instant,
  updatedAt: instant,
});
export type Order = z.output<typeof order>;

export const orderRoutes = {
  'POST /orders': {
    summary: 'Place an order; the same id again returns the same order',
    access: 'user',
    body: z.object({
      id: uuid,
      slotStart: instantInput,
      lines: linesInput,
      expectedTotalEgp: amountInput.optional(),
    }),
    response: order,
    refuses: [
      'slot_full',
      'slot_unavailable',
      'stock_short',
      'discontinued',
      'price_changed',
      'too_many_open_orders',
      'deletion_pending',
    ],
  },
  'GET /orders': {
    summary: "The caller's orders, newest first",
    access: 'user',
    query: z.object({
      group: z.enum(ORDER_GROUPS).optional().describe('`uncollected` is cancelled and no-show'),
      after: uuid.optional().describe("The previous page's `next`"),
    }),
    response: z.object({ orders: z.array(order), next: uuid.nullable() }),
  },
  'GET /orders/collected': {
    summary: 'The units of each variant that the caller has taken home, over all their orders',
    access: 'user',
    response: z.object({ collected: z.array(z.object({ variantId: catalogId, qty: z.int() })) }),
  },
  'GET /orders/:id': {
    summary: 'One order; staff may open any',
    access: 'user',
    params: byUuid,
    response: order,
  },
  'POST /orders/:id/cancel': {
    summary: "Cancel one's own Placed order or, as staff and with a reason, any open one",
    access: 'user',
    params: byUuid,
    body: z.object({ reason: note.optional() }).nullish(),
    response: order,
    refuses: ['wrong_status'],
  },
  'POST /orders/:id/reschedule': {
    summary: 'Move a Placed order to another slot',
    access: 'user',
    params: byUuid,
    body: z.object({ slotStart: instantInput }),
    response: order,
    refuses: ['slot_full', 'slot_unavailable', 'wrong_status'],
  },
} satisfies RouteTable;
