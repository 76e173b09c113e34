import type { Product } from '@dental/core/api/catalog';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { leadingOffer, type Shelf } from '@dental/core/catalog/shelves';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { OfferCard } from './OfferCard';
import { CardList } from '@/components/ui/CardList';
import { Heading, Text } from '@/components/ui/Text';
import { useFromStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { openProduct } from '@/components/products/links';
import { useQuickAdd } from './use-quick-add';

interface ShelfCardProps {
  catalog: Catalog;
  product: Product;
  onAdd: (offer: Offer) => void;
}

function ShelfCard({ catalog, product, onAdd }: ShelfCardProps): ReactElement | undefined {
  const offer = useFromStock((stockOf) => leadingOffer(catalog, product, stockOf));
  return offer && <OfferCard showsRange offer={offer} onOpen={openProduct} onAdd={onAdd} />;
}

/** Product cards under the headings of their shelves. */
export function ShelfList({ catalog, shelves }: { catalog: Catalog; shelves: Shelf[] }): ReactElement {
  const { t, name } = useLocale();
  const { add, sheet } = useQuickAdd(catalog);
  const rows = useMemo(() => shelves.flatMap((shelf) => [shelf, ...shelf.products]), [shelves]);
  return (
    <>
      <CardList
        data={rows}
        getItemType={(row) => ('variants' in row ? 'product' : 'shelf')}
        keyExtractor={(row) => ('variants' in row ? `product ${row.id}` : `shelf ${row.id}`)}
        renderItem={({ item: row }) =>
          'variants' in row ? (
            <ShelfCard catalog={catalog} product={row} onAdd={add} />
          ) : (
            <View className="flex-row items-baseline gap-gap">
              <Heading className="flex-1">{name(row)}</Heading>
              <Text size="detail" tone="muted">
                {t('common.items', { count: row.products.length })}
              </Text>
            </View>
          )
        }
      />
      {sheet}
    </>
  );
}
