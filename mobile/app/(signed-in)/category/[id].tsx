import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryBrowser } from '@/components/catalog/CategoryBrowser';
import { ShopBand } from '@/components/catalog/ShopBand';
import { WithCatalog } from '@/components/products/WithCatalog';
import { Screen } from '@/components/ui/Screen';

export default function CategoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen band={<ShopBand />}>
      <WithCatalog>
        {(catalog) => (
          <CategoryBrowser
            catalog={catalog}
            categoryId={Number(id)}
            onSelect={(next) => router.setParams({ id: next })}
          />
        )}
      </WithCatalog>
    </Screen>
  );
}
