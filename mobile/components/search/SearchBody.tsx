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
import { SearchLayers } from './SearchLayers';
import { SearchStart } from './SearchStart';
import { useSearchAhead } from './use-search-ahead';
import type { TypedQuery } from './use-typed-query';

/** Everything under the search field. */
export function SearchBody({ catalog, typed }: { catalog: Catalog; typed: TypedQuery }): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const { shown, ahead } = useSearchAhead(catalog, typed, filters);
  const { add, sheet } = useQuickAdd(catalog);
  const openFilters = useCallback(() => setFiltering(true), []);
  // An emptied field starts afresh.
  if (!shown.query && filters !== NO_FILTERS) setFilters(NO_FILTERS);

  const remembering = (act: (offer: Offer) => void) => (offer: Offer) => {
    rememberSearch(shown.query);
    act(offer);
  };
  const onOpen = useCardHandler(remembering(openProduct));
  const onAdd = useCardHandler(remembering(add));

  return (
    <>
      <ResultsBar
        found={shown.query ? shown.results.length : undefined}
        filterCount={countFilters(shown.filters)}
        onFilter={openFilters}
      />
      <SearchLayers shown={shown} ahead={ahead}>
        {({ query, results, filters: applied }, isShown) => {
          if (!query) return <SearchStart catalog={catalog} onSearch={typed.submit} />;
          if (results.length === 0)
            return (
              <NoMatches
                isFiltered={countFilters(applied) > 0}
                onClearFilters={() => setFilters(NO_FILTERS)}
              />
            );
          return <OfferList results={results} isShown={isShown} onOpen={onOpen} onAdd={onAdd} />;
        }}
      </SearchLayers>
      {sheet}
      {isFiltering && (
        <FilterSheet
          catalog={catalog}
          query={shown.query}
          filters={filters}
          found={shown.results.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
}
