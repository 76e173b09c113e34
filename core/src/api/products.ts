import { z } from 'zod';
import { product } from './catalog';
import { amount, byCatalogId, catalogId, numberInUrl } from './fields';
import type { RouteTable } from './route';

const relatedRow = z.array(
  z.object({
    productId: catalogId,
    variantId: catalogId,
    nameAr: z.string(),
    nameEn: z.string(),
    brand: z.string(),
    label: z.string(),
    priceEgp: amount,
  }),
);
export type RelatedRow = z.output<typeof relatedRow>;

export const productRoutes = {
  'GET /products/:id': {
    summary: 'A product with its three related rows',
    access: 'user',
    params: byCatalogId,
    query: z.object({
      variant: numberInUrl(catalogId).optional().describe('The size or shade being looked at'),
    }),
    response: product.extend({ otherBrands: relatedRow, otherSizes: relatedRow, usedWith: relatedRow }),
  },
} satisfies RouteTable;
