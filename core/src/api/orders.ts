import { z } from 'zod';
import { MAX_LINES, MAX_QTY } from '../orders/lines';
import { ORDER_GROUPS, ORDER_STATUSES } from '../orders/status';
import { slotTime } from './branch';
import {
  amount,
  amountInput,
  byUuid,
  catalogId,
  instant,
  instantInput,
  line,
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

const pricedItem = orderLine.pick({
  variantId: true,
  nameAr: true,
  nameEn: true,
  brand: true,
  label: true,
  sku: true,
  priceSnapshot: true,
});
export type PricedItem = z.output<typeof pricedItem>;

const lineChange = z.object({
  item: pricedItem,
  qty: z.int().describe('The units added; negative for units taken out'),
  insteadOf: pricedItem.nullable(),
});
export type LineChange = z.output<typeof lineChange>;

export const orderEvent = z.object({
  kind: z.enum([...ORDER_STATUSES, 'rescheduled', 'short', 'changed', 'cash_corrected']),
  when: moment,
  by: z.string().nullable().describe('Shown to staff only'),
  changes: z.array(lineChange).optional().describe('Of a `changed` event'),
  byBranch: z.boolean().optional().describe('Of a `changed` event: staff made it, not the customer'),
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
  slotClosed: z.boolean().describe('The order is open, and the branch is no longer open at its slot'),
  collectBy: moment.describe(
    'The last time at which the door is open before a Ready order becomes a no-show',
  ),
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

const shortUnits = z.int().min(0).max(MAX_QTY);

const linesChange = z.object({
  lines: linesInput.describe("All of the order's lines, as they should be"),
  expectedTotalEgp: amountInput.optional(),
  seen: z
    .object({ totalEgp: amountInput, lines: z.array(line.extend({ shortQty: shortUnits })).max(MAX_LINES) })
    .optional()
    .describe(
      'The order as the user saw it. Only the difference is applied, so changes to other lines stand',
    ),
  insteadOf: catalogId.optional().describe('The line that the added units replace'),
  missingQty: shortUnits.optional().describe('Staff only: sets the missing units of the `insteadOf` line'),
});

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
      'order_too_large',
      'account_blocked',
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
    summary:
      'Move an order to another slot: while Placed or, for staff or if its slot has been closed, while open',
    access: 'user',
    params: byUuid,
    body: z.object({
      slotStart: instantInput,
      seenSlotStart: instantInput.optional().describe('The slot in which the user saw the order'),
    }),
    response: order,
    refuses: ['slot_full', 'slot_unavailable', 'wrong_status', 'edited_elsewhere'],
  },
  'PUT /orders/:id/lines': {
    summary: "Change the lines of one's own Placed order or, as staff, of any open one",
    access: 'user',
    params: byUuid,
    body: linesChange,
    response: order,
    refuses: [
      'stock_short',
      'discontinued',
      'price_changed',
      'order_too_large',
      'account_blocked',
      'wrong_status',
      'edited_elsewhere',
    ],
  },
} satisfies RouteTable;
