import { findProducts } from '@dental/core/admin/find-products';
import type { Catalog } from '@dental/core/catalog/catalog';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/states';
import { Heading } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { ManagedProductCard } from './ManagedProductCard';
import { ManagerMenu } from './ManagerMenu';

/** Every product that fits the query. With no query, the manager's other screens stand above them. */
export function ProductFinder({ catalog, query }: { catalog: Catalog; query: string }): ReactElement {
  const { t } = useLocale();
  const [isInactiveOnly, setInactiveOnly] = useState(false);
  const products = useMemo(
    () => findProducts(catalog, query).filter(({ active }) => !isInactiveOnly || !active),
    [catalog, query, isInactiveOnly],
  );
  const header = (
    <View className="gap-2 pb-2">
      {query === '' && <ManagerMenu />}
      <Heading>{t('admin.productCount', { count: products.length })}</Heading>
      <Checkbox label={t('admin.inactiveOnly')} checked={isInactiveOnly} onChange={setInactiveOnly} />
    </View>
  );
  return (
    <CardList
      key={query}
      data={products}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="cube" title={t('admin.noProducts')} message={t('admin.noProductsHint')} />
      }
      renderItem={({ item }) => (
        <ManagedProductCard product={item} onPress={() => router.push(`/admin/product/${item.id}`)} />
      )}
    />
  );
}
