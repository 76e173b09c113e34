import { z } from 'zod';
import { catalogId, numberInUrl } from './fields';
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
      z.strictObject({ variantId: catalogId, onHand: units }),
      z.strictObject({ variantId: catalogId, received: units.min(1) }),
    ]),
    response: stockLevel,
  },
} satisfies RouteTable;
