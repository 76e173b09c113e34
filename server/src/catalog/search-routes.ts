import { DOUBTFUL } from '@dental/core/search/confidence';
import { searchEngineFor } from '@dental/core/search/engine';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { currentCatalog } from './cache';
import { currentStock } from '../stock/levels';

export function serveSearch(route: Router, context: Context): void {
  route('GET /search', async ({ query }) => {
    const [catalog, { stock }] = await Promise.all([currentCatalog(context), currentStock(context)]);
    const stockOf = (variantId: number): number => stock[variantId] ?? 0;
    const results = searchEngineFor(catalog).search(query.q, { stockOf });
    // A client that reads only the confidence must not take another size for the one that it asked for.
    for (const result of results)
      if (result.size === 'notSold') result.confidence = Math.min(result.confidence, DOUBTFUL);
    return { results };
  });
}
