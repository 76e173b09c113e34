import { searchEngineFor } from '@dental/core/search/engine';
import type { Context } from '../context';
import type { Router } from '../http/router';

export function serveSearch(route: Router, context: Context): void {
  route('GET /search', async ({ query }) => {
    const [catalog, { stock }] = await Promise.all([context.catalog.current(), context.stock.current()]);
    const stockOf = (variantId: number): number => stock[variantId] ?? 0;
    return { results: searchEngineFor(catalog).search(query.q, { stockOf }) };
  });
}
