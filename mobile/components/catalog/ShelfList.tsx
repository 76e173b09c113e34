import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { leadingOffer, type Shelf } from '@dental/core/catalog/shelves';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProductCard } from '@/components/cards/ProductCard';
import { CardList } from '@/components/ui/CardList';
import { Heading, Text } from '@/components/ui/Text';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { openProduct } from './links';
import { useQuickAdd } from './use-quick-add';

type Row = Shelf | Offer;

/** Product cards under the headings of their shelves. */
export function ShelfList({ catalog, shelves }: { catalog: Catalog; shelves: Shelf[] }): ReactElement {
  const { t, name } = useLocale();
  const levels = useStockLevels();
  const { add, sheet } = useQuickAdd(catalog);
  const rows = useMemo(
    () =>
      shelves.flatMap((shelf): Row[] => [
        shelf,
        ...shelf.products.flatMap((product) => leadingOffer(catalog, product, (id) => levels[id]) ?? []),
      ]),
    [catalog, shelves, levels],
  );
  return (
    <>
      <CardList
        data={rows}
        getItemType={(row) => ('product' in row ? 'product' : 'shelf')}
        keyExtractor={(row) => ('product' in row ? `product ${row.product.id}` : `shelf ${row.id}`)}
        renderItem={({ item: row }) =>
          'product' in row ? (
            <ProductCard showsRange offer={row} onOpen={openProduct} onAdd={add} />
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
