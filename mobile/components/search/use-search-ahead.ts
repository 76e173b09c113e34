import type { Catalog } from '@dental/core/catalog/catalog';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useReadyIndex, useSearchResults, type Found, type SearchFilters } from '@/data/search';
import type { TypedQuery } from './use-typed-query';

export interface Search {
  /** Goes up with each search shown. Keystrokes in between share one, so their common cards are drawn once. */
  layer: number;
  query: string;
  filters: SearchFilters | undefined;
  results: Found[];
}

export interface Searches {
  shown: Search;
  /** Follows the field, and becomes `shown` when its results are due. */
  ahead: Search;
}

/** Searches during the pause in the typing, as work that the next keystroke interrupts. */
export function useSearchAhead(catalog: Catalog, typed: TypedQuery, filters?: SearchFilters): Searches {
  const latest = typed.text.trim();
  const query = useDeferredValue(latest);
  const results = useSearchResults(catalog, query, filters);
  const [shown, setShown] = useState<Search>({ layer: 0, query, filters, results });
  const layer = query === shown.query && filters === shown.filters ? shown.layer : shown.layer + 1;
  const ahead = useMemo(() => ({ layer, query, filters, results }), [layer, query, filters, results]);
  useReadyIndex(catalog);

  useEffect(() => {
    if (ahead.query !== latest) return;
    const timer = setTimeout(() => setShown(ahead), typed.dueAt - performance.now());
    return () => clearTimeout(timer);
  }, [ahead, latest, typed.dueAt]);

  return { shown, ahead };
}
