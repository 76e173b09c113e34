import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { useCallback, useState, type ReactElement } from 'react';
import { openProduct } from '@/components/products/links';
import { useCardHandler } from '@/components/catalog/use-card-handler';
import { useQuickAdd } from '@/components/catalog/use-quick-add';
import { countFilters, NO_FILTERS, rememberSearch } from '@/data/search';
import { FilterSheet } from './FilterSheet';
import { NoMatches } from './NoMatches';
import { OfferList } from './OfferList';
import { ResultsBar } from './ResultsBar';
import { SearchStart } from './SearchStart';
import { useSearch } from './use-search';
import type { TypedQuery } from './use-typed-query';

/** Everything under the search field. */
export function SearchBody({ catalog, typed }: { catalog: Catalog; typed: TypedQuery }): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const { query, results } = useSearch(catalog, typed, filters);
  const { add, sheet } = useQuickAdd(catalog);
  const openFilters = useCallback(() => setFiltering(true), []);
  // An emptied field starts afresh.
  if (!query && filters !== NO_FILTERS) setFilters(NO_FILTERS);

  const remembering = (act: (offer: Offer) => void) => (offer: Offer) => {
    rememberSearch(query);
    act(offer);
  };
  const onOpen = useCardHandler(remembering(openProduct));
  const onAdd = useCardHandler(remembering(add));

  return (
    <>
      <ResultsBar
        found={query ? results.length : undefined}
        filterCount={countFilters(filters)}
        onFilter={openFilters}
      />
      {!query ? (
        <SearchStart catalog={catalog} onSearch={typed.submit} />
      ) : results.length === 0 ? (
        <NoMatches isFiltered={countFilters(filters) > 0} onClearFilters={() => setFilters(NO_FILTERS)} />
      ) : (
        <OfferList results={results} onOpen={onOpen} onAdd={onAdd} />
      )}
      {sheet}
      {isFiltering && (
        <FilterSheet
          catalog={catalog}
          query={query}
          filters={filters}
          found={results.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
