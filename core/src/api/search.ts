import { z } from 'zod';
import { catalogId } from './fields';
import type { RouteTable } from './route';

const sizeFit = z
  .enum(['only', 'named', 'usual', 'missing', 'notSold'])
  .describe(
    "The product has only one, the query named it, it is the kind's usual size, the choice is missing, or the named size is not sold",
  );
export type SizeFit = z.output<typeof sizeFit>;

export const searchRoutes = {
  'GET /search': {
    summary: "Products for a query, best first, from the phone's own engine",
    access: 'user',
    query: z.object({ q: z.string().default('').describe('Only the first 200 characters are read') }),
    response: z.object({
      results: z.array(
        z.object({
          productId: catalogId,
          variantId: catalogId.describe(
            'The size or shade that the query names, or else a usual one in stock',
          ),
          confidence: z.number().describe('From 0 to 1; under 0.6 is doubtful'),
          size: sizeFit,
          unsoldSize: z.string().optional().describe('With notSold, the size that was asked for'),
        }),
      ),
    }),
  },
} satisfies RouteTable;
