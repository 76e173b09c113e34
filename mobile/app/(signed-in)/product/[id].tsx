import { leadingOffer } from '@dental/core/catalog/shelves';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddBar } from '@/components/catalog/AddBar';
import { NotInCatalog } from '@/components/products/NotInCatalog';
import { ProductDetails } from '@/components/catalog/ProductDetails';
import { ShopBand } from '@/components/catalog/ShopBand';
import { WithCatalog } from '@/components/products/WithCatalog';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { useCatalog } from '@/data/catalog';
import { stockOf } from '@/data/stock';

export default function ProductScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; variant?: string }>();
  const catalog = useCatalog();
  const product = catalog?.productById.get(Number(params.id));
  const offer =
    catalog && product
      ? leadingOffer(catalog, product, stockOf, ({ id }) => id === Number(params.variant))
      : undefined;
  const bar = catalog && offer && (
    <BottomBar>
      <AddBar catalog={catalog} offer={offer} />
    </BottomBar>
  );
  return (
    <Screen band={<ShopBand />} bar={bar}>
      <WithCatalog>
        {(loaded) =>
          product ? (
            <ProductDetails
              catalog={loaded}
              product={product}
              offer={offer}
              onSelect={(variant) => router.setParams({ variant })}
            />
          ) : (
            <NotInCatalog />
          )
        }
      </WithCatalog>
    </Screen>
  );
}
