import { z } from 'zod';
import { MAX_LINES, MAX_QTY } from '../orders/lines';
import { OPEN_STATUSES } from '../orders/status';
import { slotTime } from './branch';
import {
  amount,
  amountInput,
  byUuid,
  catalogId,
  date,
  instantInput,
  line,
  moment,
  text,
  uuid,
} from './fields';
import { note, order, orderLine, orderStatus } from './orders';
import type { RouteTable } from './route';

export const MAX_LOOKUP_LENGTH = 254;
export const MAX_LOOKUP_RESULTS = 20;
export const MAX_COPIES_AT_ONCE = 40;
export const MAX_STARTED_AT_ONCE = 1000;
const MAX_PICKS = 1000;

/** `unpack` lists the bags of orders that ended without a handover. */
export const QUEUE_TABS = [...OPEN_STATUSES, 'unpack'] as const;
export type QueueTab = (typeof QUEUE_TABS)[number];

const overdue = z.boolean().describe('Still open after the end of its slot');

export const queueEntry = z.object({
  id: uuid,
  code: z.string(),
  status: orderStatus,
  customerName: z.string(),
  slot: slotTime,
  totalEgp: amount,
  overdue,
  lineCount: z.int(),
  pickedCount: z.int(),
  shortOfStock: z.boolean().describe('On hand may not cover one of its lines'),
  otherBags: z.int().describe("The customer's other open orders"),
});
export type QueueEntry = z.output<typeof queueEntry>;

export const lookup = z.object({
  orders: z.array(
    queueEntry.extend({ soundsAlike: z.boolean().describe('Only the sound of the name fits') }),
  ),
  isCode: z.boolean().describe("The text was the one order's code"),
  hasMore: z.boolean().describe(`More than these ${MAX_LOOKUP_RESULTS} fit`),
});
export type Lookup = z.output<typeof lookup>;

const slotCount = z.object({ slot: slotTime, orders: z.int() });
export type SlotCount = z.output<typeof slotCount>;

const cashCorrection = z.object({
  from: amount,
  to: amount,
  note: z.string().nullable(),
  by: z.string().nullable(),
  when: moment,
});
export type CashCorrection = z.output<typeof cashCorrection>;

export const counterOrder = order.extend({
  overdue,
  noShow: z.enum(['too_early', 'if_confirmed', 'due']).describe('Whether staff may mark it, once Ready'),
  needsUnpacking: z.boolean(),
  corrections: z.array(cashCorrection),
  statusSetBy: uuid.nullable().describe('The account that gave the order its present status'),
  otherBags: z.array(order.pick({ id: true, code: true, status: true, slot: true })),
  shortages: z
    .array(z.object({ variantId: catalogId, lacking: z.int() }))
    .describe('Its lines of which open orders are to get more than is on hand, and how many more'),
  version: z.string().describe('Changes whenever the order does'),
});
export type CounterOrder = z.output<typeof counterOrder>;

export const item = orderLine.pick({
  variantId: true,
  nameAr: true,
  nameEn: true,
  brand: true,
  label: true,
  sku: true,
});
export type Item = z.output<typeof item>;

export const pickList = z.object({
  date,
  slots: z.array(slotCount).describe('Every slot, of any day, with orders to pack'),
  orderCount: z.int(),
  placedIds: z.array(uuid),
  lines: z.array(item.extend({ qty: z.int(), orders: z.int() })).describe('Neither ticked nor short'),
});
export type PickList = z.output<typeof pickList>;

const endedOrder = z.object({
  id: uuid,
  code: z.string(),
  customerName: z.string(),
  when: moment,
  by: z.string().nullable(),
  totalEgp: amount,
});

export const closingSheet = z.object({
  date,
  today: date,
  totalEgp: amount.describe('What the collected orders came to'),
  cashEgp: amount,
  differenceEgp: amount,
  workers: z.array(z.object({ name: z.string().nullable(), orders: z.int(), cashEgp: amount })),
  collected: z.array(
    endedOrder.extend({
      cashReceived: amount,
      cashNote: z.string().nullable(),
      corrections: z.array(cashCorrection),
    }),
  ),
  shorts: z
    .array(item.extend({ code: z.string(), missingQty: z.int(), declinedQty: z.int(), valueEgp: amount }))
    .describe('Of the orders that ended on this day'),
  noShows: z.array(endedOrder),
  cancelled: z.array(endedOrder.extend({ reason: z.string() })).describe('By the branch'),
});
export type ClosingSheet = z.output<typeof closingSheet>;

const seenLines = z.array(line).max(MAX_LINES).optional();

export const statusChange = z.object({
  status: orderStatus,
  cashReceived: amountInput.optional().describe('The money kept; required for `collected`'),
  cashNote: note.optional().describe('Required where the cash differs from the total'),
  reason: note.optional().describe('Required for `cancelled`'),
  customerConfirmed: z.boolean().optional().describe('Required for `no_show` before `collectBy`'),
  seenStatus: orderStatus.optional().describe('The status in which the worker saw the order'),
  seenLines: seenLines.describe('The units in the bag, as the worker saw them'),
});
export type StatusChange = z.output<typeof statusChange>;

export const shortChange = z.object({
  variantId: catalogId,
  shortQty: z.int().min(0).max(MAX_QTY),
  reason: z.enum(['missing', 'declined']).default('missing'),
  seen: orderLine
    .pick({ qty: true, missingQty: true, declinedQty: true })
    .optional()
    .describe('The line as the worker saw it'),
});
export type ShortChange = z.output<typeof shortChange>;

export const cashChange = z.object({ cashReceived: amountInput, note: note.min(1) });
export type CashChange = z.output<typeof cashChange>;

const after = uuid.optional().describe("The previous page's `next`");
const dayOrSlot = z.object({ date: date.optional(), slotStart: instantInput.optional() });
const onOrder = { access: 'staff', params: byUuid, response: order } as const;

export const counterRoutes = {
  'GET /queue': {
    summary: 'One page of a tab of the queue, by slot',
    access: 'staff',
    query: z.object({ status: z.enum(QUEUE_TABS), after }),
    response: z.object({
      orders: z.array(queueEntry),
      next: uuid.nullable(),
      counts: z.record(z.enum(QUEUE_TABS), z.int()),
      slots: z.array(slotCount).describe('Of the whole tab'),
      shortOfStock: z.array(z.string()).describe('The codes of the orders, on any tab, that may go without'),
      today: date,
    }),
  },
  'GET /queue/versions': {
    summary: 'The open orders up to the end of tomorrow, of which a staff device keeps copies',
    access: 'staff',
    response: z.object({ orders: z.array(counterOrder.pick({ id: true, version: true })), today: date }),
  },
  'GET /queue/copies': {
    summary: 'Several orders as the counter sees them',
    access: 'staff',
    query: z.object({
      ids: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(uuid).max(MAX_COPIES_AT_ONCE))
        .describe('Divided by commas'),
    }),
    response: z.object({ orders: z.array(counterOrder) }),
  },
  'GET /queue/lookup': {
    summary: "Orders by code, or by the customer's name, number or address; open ones first",
    access: 'staff',
    query: z.object({ q: text(MAX_LOOKUP_LENGTH).min(1) }),
    response: lookup,
  },
  'GET /queue/pick-list': {
    summary: "What a day's or a slot's orders still need; by default the first day with any",
    access: 'staff',
    query: dayOrSlot,
    response: pickList,
  },
  'GET /queue/slips': {
    summary: 'One page of the same pick list’s orders in full, for their packing slips',
    access: 'staff',
    query: dayOrSlot.extend({ after }),
    response: z.object({ orders: z.array(order), next: uuid.nullable() }),
  },
  'POST /queue/start': {
    summary: 'Start those of the orders that are still Placed, and still in the day or slot if one is given',
    access: 'staff',
    body: dayOrSlot.extend({ orderIds: z.array(uuid).min(1).max(MAX_STARTED_AT_ONCE) }),
    response: z.object({ started: z.int() }),
  },
  'GET /queue/:id': { ...onOrder, summary: 'An order as the counter sees it', response: counterOrder },
  'PATCH /orders/:id/status': {
    ...onOrder,
    summary: 'Move an order on',
    body: statusChange,
    refuses: ['wrong_status', 'cash_mismatch', 'confirmation_required', 'line_changed'],
  },
  'POST /orders/:id/picks': {
    ...onOrder,
    summary: 'Tick or untick lines of a Preparing or Ready order',
    body: z.object({
      variantIds: z.array(catalogId).min(1).max(MAX_PICKS),
      picked: z.boolean(),
      seenLines: seenLines.describe('A line that no longer has these units to pack is left as it is'),
    }),
    refuses: ['wrong_status'],
  },
  'POST /orders/:id/short': {
    ...onOrder,
    summary: "Set a line's missing or declined units",
    body: shortChange,
    refuses: ['wrong_status', 'line_changed'],
  },
  'POST /orders/:id/unpacked': { ...onOrder, summary: "Record that a bag's goods are back on the shelves" },
  'POST /orders/:id/cash': {
    ...onOrder,
    summary: "Correct a collected order's cash; both amounts stay on record",
    access: 'manager',
    body: cashChange,
    refuses: ['wrong_status', 'cash_mismatch'],
  },
  'GET /closing': {
    summary: 'The closing sheet of a Cairo day (today by default)',
    access: 'staff',
    query: z.object({ date: date.optional() }),
    response: closingSheet,
  },
} satisfies RouteTable;
