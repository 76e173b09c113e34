import { searchEngineFor } from '@dental/core/search/engine';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { SoldOutVariants } from './sold-out';

export function serveSearch(route: Router, context: Context): void {
  const soldOut = new SoldOutVariants(context.db);

  route('GET /search', async ({ query }) => {
    const [catalog, soldOutIds] = await Promise.all([context.catalog.current(), soldOut.current()]);
    const stockOf = (variantId: number): number => (soldOutIds.has(variantId) ? 0 : 1);
    return { results: searchEngineFor(catalog).search(query.q, { stockOf }) };
  });
}
