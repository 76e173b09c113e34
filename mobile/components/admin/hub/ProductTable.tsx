import type { FigureEdit } from '@dental/core/admin/figures';
import type { Product } from '@dental/core/api/catalog';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ROOM_FOR_TOAST } from '@/components/ui/toast';
import { useUnitsHeld } from '@/data/figures';
import { useLocale } from '@/i18n/use-locale';
import { FigureCell } from './FigureCell';
import { useCursor, type Cursor } from './use-cursor';
import { cellKey, type FigureEdits } from './use-figure-edits';

const NONE_HELD = { onHand: 0, reserved: 0 };
const ROW = 'flex-row items-center gap-gap border-b px-gutter';
const COLUMNS = {
  product: 'flex-[3]',
  variantLabel: 'flex-1',
  sku: 'flex-1',
  price: 'w-32',
  onHand: 'w-32',
  reserved: 'w-20',
} as const;

function HeadRow(): ReactElement {
  const { t } = useLocale();
  return (
    <View className={`${ROW} border-line bg-card py-2`}>
      {Object.entries(COLUMNS).map(([column, width]) => (
        <Text key={column} bold size="detail" tone="deep" className={width}>
          {t(`admin.${column as keyof typeof COLUMNS}`)}
        </Text>
      ))}
    </View>
  );
}

interface RowProps {
  offer: Offer;
  onHand?: number;
  reserved?: number;
  priceEdit?: FigureEdit;
  countEdit?: FigureEdit;
  onType: FigureEdits['type'];
  cursor: Cursor;
}

const Row = memo(function Row(props: RowProps): ReactElement {
  const { offer, onHand, reserved, priceEdit, countEdit, ...keyboard } = props;
  const { product, variant } = offer;
  const { t, name, label, list } = useLocale();
  const cell = { ...keyboard, variantId: variant.id, name: list([name(product), variant.sku]) };
  return (
    <View className={`${ROW} border-band`}>
      <Tappable
        role="button"
        onPress={() => router.push(`/admin/product/${product.id}`)}
        className={`${COLUMNS.product} min-h-touch flex-row items-center gap-2 active:opacity-60`}
      >
        <View className="shrink">
          <Text bold size="detail" tone="deep">
            {name(product)}
          </Text>
          {product.brand ? (
            <Text size="caption" tone="muted">
              {leftToRight(product.brand)}
            </Text>
          ) : null}
        </View>
        {!offer.onSale && (
          <Pill color="muted" label={t(offer.price === 0 ? 'admin.noPrice' : 'admin.inactive')} />
        )}
      </Tappable>
      <Text size="detail" className={COLUMNS.variantLabel}>
        {label(variant.label)}
      </Text>
      <Text size="detail" tone="muted" className={COLUMNS.sku}>
        {leftToRight(variant.sku)}
      </Text>
      <FigureCell {...cell} figure="price" value={offer.price} edit={priceEdit} />
      <FigureCell {...cell} figure="onHand" value={onHand} edit={countEdit} />
      <Text center tone="muted" className={COLUMNS.reserved}>
        {reserved || ''}
      </Text>
    </View>
  );
});

interface ProductTableProps {
  catalog: Catalog;
  products: Product[];
  edits: FigureEdits;
}

/** A row for each size or shade. Not a `CardList`, whose recycled rows would scramble the order of Tab. */
export function ProductTable({ catalog, products, edits }: ProductTableProps): ReactElement {
  const held = useUnitsHeld();
  const rows = useMemo(
    () =>
      products.flatMap(({ variants }) =>
        variants.flatMap(({ id }) => catalog.offerByVariantId.get(id) ?? []),
      ),
    [catalog, products],
  );
  const cursor = useCursor(rows);
  return (
    <>
      <HeadRow />
      <FlatList
        data={rows}
        keyExtractor={({ variant }) => String(variant.id)}
        initialNumToRender={20}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: ROOM_FOR_TOAST }}
        renderItem={({ item }) => {
          const variantId = item.variant.id;
          return (
            <Row
              offer={item}
              {...(held && (held[variantId] ?? NONE_HELD))}
              priceEdit={edits.byCell[cellKey({ variantId, figure: 'price' })]}
              countEdit={edits.byCell[cellKey({ variantId, figure: 'onHand' })]}
              onType={edits.type}
              cursor={cursor}
            />
          );
        }}
      />
    </>
  );
}
