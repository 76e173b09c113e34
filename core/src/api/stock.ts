import { z } from 'zod';

import { catalogId, moment, numberInUrl, uuid } from './fields';
import type { RouteTable } from './route';

export const MAX_UNITS = 1_000_000;
const units = z.int().min(0).max(MAX_UNITS);

export const stockLevel = z.object({
  variantId: catalogId,
  onHand: z.int(),
  reserved: z.int(),
  stock: z.int().describe('On hand less reserved, never below 0'),
});
export type StockLevel = z.output<typeof stockLevel>;

export const TAKE_OUT_CAUSES = ['sold', 'damaged', 'expired'] as const;
export type TakeOutCause = (typeof TAKE_OUT_CAUSES)[number];

const affectedOrder = z.object({
  id: uuid,
  code: z.string(),
  customerName: z.string(),
  slot: moment,
  qty: z.int().describe('The units that it is still to get'),
});
export type AffectedOrder = z.output<typeof affectedOrder>;

export const changedStock = stockLevel.extend({
  affectedOrders: z.array(affectedOrder).describe('The open orders that on hand can no longer all fill'),
});
export type ChangedStock = z.output<typeof changedStock>;

export const stockRoutes = {
  'GET /stock': {
    summary: 'Units on sale by variant: all, or those changed since a revision',
    access: 'user',
    query: z.object({ since: numberInUrl(z.int().min(0)).optional() }),
    response: z.object({
      stock: z.record(z.string(), z.int()),
      revision: z.int().describe('Pass as `since` next time'),
      catalogVersion: z.int(),
    }),
  },
  'PUT /admin/stock': {
    summary: 'Record a count (`onHand`) or a delivery (`received`)',
    access: 'manager',
    body: z.union([
      z.strictObject({ variantId: catalogId, onHand: units, seenOnHand: units.optional() }),
      z.strictObject({ variantId: catalogId, received: units.min(1) }),
    ]),
    response: changedStock,
    refuses: ['stock_moved'],
  },
  'POST /stock/take-out': {
    summary: 'Record units that left without an order',
    access: 'staff',
    body: z.object({ variantId: catalogId, qty: units.min(1), cause: z.enum(TAKE_OUT_CAUSES) }),
    response: changedStock,
  },
  'POST /stock/off-sale': {
    summary: 'The shelf is empty: on hand drops to what is in the bags of open orders',
    access: 'staff',
    body: z.object({ variantId: catalogId }),
    response: changedStock,
  },
} satisfies RouteTable;
