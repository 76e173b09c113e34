import type { Catalog } from '@dental/core/catalog/catalog';
import { useEffect, useState } from 'react';
import { useReadyIndex, useSearchResults, type Found, type SearchFilters } from '@/data/search';
import type { TypedQuery } from './use-typed-query';

/** The results of what was typed before the last pause. */
export function useSearch(
  catalog: Catalog,
  { text, dueAt }: TypedQuery,
  filters?: SearchFilters,
): { query: string; results: Found[] } {
  const [query, setQuery] = useState(text.trim());
  useReadyIndex(catalog);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), dueAt - performance.now());
    return () => clearTimeout(timer);
  }, [text, dueAt]);
  return { query, results: useSearchResults(catalog, query, filters) };
}
