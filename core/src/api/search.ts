import { z } from 'zod';
import { catalogId } from './fields';
import type { RouteTable } from './route';

export const searchRoutes = {
  'GET /search': {
    summary: "Products for a query, best first, from the phone's own engine",
    access: 'user',
    query: z.object({ q: z.string().default('').describe('Only the first 200 characters are read') }),
    response: z.object({
      results: z.array(
        z.object({
          productId: catalogId,
          variantId: catalogId.describe('The size or shade that the query names, or else one in stock'),
          confidence: z.number().describe('From 0 to 1; under 0.6 is doubtful'),
        }),
      ),
    }),
  },
} satisfies RouteTable;
