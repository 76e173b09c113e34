import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { searchEngineFor, type SearchOptions } from '@dental/core/search/engine';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { accountStore } from './account-store';
import { stockOf } from './stock';

export type SearchFilters = Pick<SearchOptions, 'categoryId' | 'brand' | 'inStockOnly'>;

export interface Found {
  offer: Offer;
  /** The size that the query names, if the product isn't sold in it. */
  unsoldSize?: string;
}

export const NO_FILTERS: SearchFilters = {};
const MOST_RESULTS = 300;
const MOST_RECENT = 8;
/** Has a size, a typo and both scripts, so that it runs most of the engine. */
const WARM_UP_QUERY = 'mirorr مقاس 4';

export function countFilters(filters = NO_FILTERS): number {
  return Object.values(filters).filter(Boolean).length;
}

/** Stock is read at the moment of the search, so that a refresh never reorders the list under a thumb. */
export function useSearchResults(catalog: Catalog, query: string, filters = NO_FILTERS): Found[] {
  return useMemo(() => {
    if (!query) return [];
    return searchEngineFor(catalog)
      .search(query, { ...filters, stockOf, limit: MOST_RESULTS })
      .flatMap(({ variantId, unsoldSize }) => {
        const offer = catalog.offerByVariantId.get(variantId);
        return offer ? { offer, unsoldSize: unsoldSize?.toUpperCase() } : [];
      });
  }, [catalog, query, filters]);
}

/** Builds the index and runs the engine once the screen has been drawn, so that the first query waits for neither. */
export function useReadyIndex(catalog: Catalog): void {
  useEffect(() => {
    const timer = setTimeout(() => searchEngineFor(catalog).search(WARM_UP_QUERY), 100);
    return () => clearTimeout(timer);
  }, [catalog]);
}

const recent = accountStore<string[]>('recent-searches', { schema: z.array(z.string()), initial: [] });

export const useRecentSearches = recent.useValue;

function recentWithout(query: string): string[] {
  return recent.get().filter((earlier) => earlier.toLowerCase() !== query.toLowerCase());
}

export function rememberSearch(query: string): void {
  if (query) recent.set([query, ...recentWithout(query)].slice(0, MOST_RECENT));
}

export function forgetSearch(query: string): void {
  recent.set(recentWithout(query));
}

export function forgetSearches(): void {
  recent.set([]);
}
