import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { ProductCard } from '@/components/cards/ProductCard';
import { openProduct } from '@/components/catalog/links';
import { useCardHandler } from '@/components/catalog/use-card-handler';
import { useQuickAdd } from '@/components/catalog/use-quick-add';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { NO_FILTERS, rememberSearch, useSearchResults } from '@/data/search';
import { useLocale } from '@/i18n/use-locale';
import { sizes } from '@/theme';
import { FilterSheet } from './FilterSheet';

// A browser would also take the focus from the field when new results scroll the list to its top.
const KEYBOARD_ON_SCROLL = Platform.OS === 'web' ? 'none' : 'on-drag';
/** Less than a list usually draws ahead, since each query redraws every card. */
const DRAWN_BEYOND_SCREEN = 40;

/** Memoised, so that a keystroke redraws only the field. */
export const SearchResults = memo(function SearchResults({
  catalog,
  query,
}: {
  catalog: Catalog;
  query: string;
}): ReactElement {
  const { t, number } = useLocale();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setFiltering] = useState(false);
  const offers = useSearchResults(catalog, query, filters);
  const { add, sheet } = useQuickAdd(catalog);
  const list = useRef<FlashListRef<Offer>>(null);
  const filterCount = Object.values(filters).filter(Boolean).length;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, filters]);

  const remembering = (act: (offer: Offer) => void) => (offer: Offer) => {
    rememberSearch(query);
    act(offer);
  };
  const onOpen = useCardHandler(remembering(openProduct));
  const onAdd = useCardHandler(remembering(add));

  const nothing =
    filterCount > 0 ? (
      <EmptyState
        icon="options"
        title={t('search.noMatches')}
        message={t('search.noMatchesFiltered')}
        action={{ label: t('search.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
      />
    ) : (
      <EmptyState
        icon="search"
        title={t('search.noMatches')}
        message={t('search.noMatchesHint')}
        action={{ label: t('search.scanInstead'), icon: 'camera', onPress: () => router.push('/scan') }}
      />
    );

  return (
    <>
      {(offers.length > 0 || filterCount > 0) && (
        <View className="flex-row items-center gap-gap px-gutter py-2">
          <Text role="status" size="detail" tone="muted" className="flex-1">
            {t('search.results', { count: offers.length })}
          </Text>
          <Button
            compact
            look={filterCount > 0 ? 'primary' : 'outline'}
            icon="options"
            label={filterCount > 0 ? `${t('search.filters')} (${number(filterCount)})` : t('search.filters')}
            onPress={() => setFiltering(true)}
          />
        </View>
      )}
      <CardList
        ref={list}
        data={offers}
        drawDistance={DRAWN_BEYOND_SCREEN}
        keyboardDismissMode={KEYBOARD_ON_SCROLL}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter }}
        renderItem={({ item }) => <ProductCard offer={item} onOpen={onOpen} onAdd={onAdd} />}
        ListEmptyComponent={nothing}
      />
      {sheet}
      {isFiltering && (
        <FilterSheet
          catalog={catalog}
          query={query}
          filters={filters}
          found={offers.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
});
