import { findProducts, needsKind } from '@dental/core/admin/find-products';
import type { Product } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { fromDecimal } from '@dental/core/money';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Choice, Choices } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/states';
import { Heading } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { ManagerMenu } from './ManagerMenu';
import { ProductRow } from './ProductRow';
import { ProductTable } from './ProductTable';
import type { FigureEdits } from './use-figure-edits';

const FILTERS = {
  all: () => true,
  inactive: ({ variants }) => variants.some(({ active, priceEgp }) => !active && fromDecimal(priceEgp) > 0),
  noPrice: ({ variants }) => variants.some(({ priceEgp }) => fromDecimal(priceEgp) === 0),
} satisfies Record<string, (product: Product) => boolean>;
type Filter = keyof typeof FILTERS;

/** What is left of opening the shop. */
function NextSteps({ catalog }: { catalog: Catalog }): ReactElement | null {
  const { t } = useLocale();
  const doubts = useMemo(() => catalog.products.filter(needsKind).length, [catalog]);
  if (doubts === 0 && catalog.kits.length > 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {doubts > 0 && (
        <Button
          compact
          label={t('admin.checkKinds', { products: doubts })}
          onPress={() => router.push('/admin/kinds')}
          className="max-w-full grow"
        />
      )}
      {catalog.kits.length === 0 && (
        <Button
          compact
          label={t('admin.stepKits')}
          onPress={() => router.push('/admin/kits')}
          className="max-w-full grow"
        />
      )}
    </View>
  );
}

interface ProductFinderProps {
  catalog: Catalog;
  query: string;
  /** Given in a wide window, where the products are a table. */
  edits?: FigureEdits;
}

/** Every product that fits the query. With no query, the manager's other screens stand above them. */
export function ProductFinder({ catalog, query, edits }: ProductFinderProps): ReactElement {
  const { t } = useLocale();
  const [filter, setFilter] = useState<Filter>('all');
  const products = useMemo(
    () => findProducts(catalog, query).filter(FILTERS[filter]),
    [catalog, query, filter],
  );
  const header = (
    <View className={`gap-2 ${edits ? 'px-gutter py-2' : ''}`}>
      {query === '' && (
        <View className={edits ? 'flex-row flex-wrap gap-2' : 'gap-2'}>
          <ManagerMenu />
          <NextSteps catalog={catalog} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading>{t('admin.productCount', { count: products.length })}</Heading>
        <Choices label={t('admin.show')}>
          {(Object.keys(FILTERS) as Filter[]).map((one) => (
            <Choice
              key={one}
              label={t(`admin.${one}`)}
              selected={one === filter}
              onPress={() => setFilter(one)}
            />
          ))}
        </Choices>
      </View>
    </View>
  );
  const none = <EmptyState icon="cube" title={t('admin.noProducts')} message={t('admin.noProductsHint')} />;
  if (edits)
    return (
      <>
        {header}
        {products.length === 0 ? (
          none
        ) : (
          <ProductTable key={`${filter} ${query}`} catalog={catalog} products={products} edits={edits} />
        )}
      </>
    );
  return (
    <CardList
      key={query}
      data={products}
      keyExtractor={({ id }) => String(id)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={none}
      renderItem={({ item }) => <ProductRow product={item} />}
    />
  );
}
