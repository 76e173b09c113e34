import type { Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import { leftToRight } from '@dental/core/language';
import { fromDecimal } from '@dental/core/money';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AddButton } from '@/components/catalog/AddButton';
import { ProductPicture } from '@/components/catalog/ProductPicture';
import { StockBadge } from '@/components/catalog/StockBadge';
import { Text } from '@/components/ui/Text';
import { useFromStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

interface ProductCardProps {
  offer: Offer;
  /** On a shelf the card stands for all the product's sizes; in a search, for the one that was found. */
  showsRange?: boolean;
  onOpen: (offer: Offer) => void;
  onAdd?: (offer: Offer) => void;
}

export const ProductCard = memo(function ProductCard({
  offer,
  showsRange,
  onOpen,
  onAdd,
}: ProductCardProps): ReactElement {
  const { t, name, price, list } = useLocale();
  const { product, variant } = offer;
  const onSale = variantsOnSale(product);
  const range = showsRange ? onSale : [variant];
  // One scarce size must not make the whole range look scarce.
  const bestStocked = useFromStock((stockOf) =>
    range.reduce((best, next) => ((stockOf(next.id) ?? 0) > (stockOf(best.id) ?? 0) ? next : best), variant),
  );
  const prices = range.map(({ priceEgp }) => fromDecimal(priceEgp));
  const lowest = Math.min(...prices);
  // A search that names no size finds the first, which must not pass for the only one.
  const details = [
    product.brand && leftToRight(product.brand),
    range.length === 1 && variant.label && leftToRight(variant.label),
    onSale.length > 1 && t('browse.options', { count: onSale.length }),
  ].filter((detail): detail is string => Boolean(detail));
  return (
    <View>
      <Pressable
        role="button"
        onPress={() => onOpen(offer)}
        className="flex-row items-center gap-gap rounded-card border border-line bg-card p-gap active:opacity-70"
      >
        <ProductPicture product={product} size={88} />
        <View className="flex-1">
          <Text bold>{name(product)}</Text>
          <Text size="detail" tone="muted">
            {list(details)}
          </Text>
          <View className="min-h-touch justify-end pe-touch">
            <Text bold tone="deep">
              {lowest < Math.max(...prices) ? t('browse.from', { price: price(lowest) }) : price(lowest)}
            </Text>
            <StockBadge variantId={bestStocked.id} />
          </View>
        </View>
      </Pressable>
      {onAdd && <AddButton offer={offer} onPress={() => onAdd(offer)} />}
    </View>
  );
});
