import { searchEngineFor } from '@dental/core/search/engine';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { currentCatalog } from './cache';
import { currentStock } from '../stock/levels';

export function serveSearch(route: Router, context: Context): void {
  route('GET /search', async ({ query }) => {
    const [catalog, { stock }] = await Promise.all([currentCatalog(context), currentStock(context)]);
    const stockOf = (variantId: number): number => stock[variantId] ?? 0;
    return { results: searchEngineFor(catalog).search(query.q, { stockOf }) };
  });
}
