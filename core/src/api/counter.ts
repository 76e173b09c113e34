import { z } from 'zod';
import { MAX_QTY } from '../orders/lines';
import { OPEN_STATUSES } from '../orders/status';
import { slotTime } from './branch';
import { amount, amountInput, byUuid, catalogId, uuid } from './fields';
import { note, order, orderStatus } from './orders';
import type { RouteTable } from './route';

export const queueEntry = z.object({
  id: uuid,
  code: z.string(),
  status: orderStatus,
  customerName: z.string(),
  slot: slotTime,
  totalEgp: amount,
  overdue: z.boolean(),
});
export type QueueEntry = z.output<typeof queueEntry>;

export const statusChange = z.object({
  status: orderStatus,
  cashReceived: amountInput.optional().describe('The money kept; required for `collected`'),
  cashNote: note.optional().describe('Required where the cash differs from the total'),
  reason: note.optional().describe('Required for `cancelled`'),
  customerConfirmed: z.boolean().optional().describe('Required for `no_show` before `collectBy`'),
});
export type StatusChange = z.output<typeof statusChange>;

export const shortChange = z.object({
  variantId: catalogId,
  shortQty: z.int().min(0).max(MAX_QTY),
  reason: z.enum(['missing', 'declined']).default('missing'),
});
export type ShortChange = z.output<typeof shortChange>;

export const counterRoutes = {
  'GET /queue': {
    summary: 'Open orders of one status, by slot',
    access: 'staff',
    query: z.object({ status: z.enum(OPEN_STATUSES) }),
    response: z.object({ orders: z.array(queueEntry) }),
  },
  'PATCH /orders/:id/status': {
    summary: 'Move an order on',
    access: 'staff',
    params: byUuid,
    body: statusChange,
    response: order,
  },
  'POST /orders/:id/short': {
    summary: "Set a line's missing or declined units",
    access: 'staff',
    params: byUuid,
    body: shortChange,
    response: order,
  },
} satisfies RouteTable;
