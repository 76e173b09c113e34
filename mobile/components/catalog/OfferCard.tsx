import type { Offer } from '@dental/core/catalog/catalog';
import { variantsOnSale } from '@dental/core/catalog/shelves';
import { leftToRight } from '@dental/core/language';
import { fromDecimal } from '@dental/core/money';
import { memo, type ReactElement } from 'react';
import { ProductCard } from '@/components/cards/ProductCard';
import { AddButton } from './AddButton';
import { ProductPicture } from '@/components/products/ProductPicture';
import { StockBadge } from '@/components/products/StockBadge';
import { useFromStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';

interface OfferCardProps {
  offer: Offer;
  /** On a shelf the card stands for all the product's sizes; in a search, for the one that was found. */
  showsRange?: boolean;
  /** A size that was searched for and that it lacks. The card then stands for all its sizes too. */
  unsoldSize?: string;
  onOpen: (offer: Offer) => void;
  onAdd?: (offer: Offer) => void;
}

export const OfferCard = memo(function OfferCard({
  offer,
  showsRange,
  unsoldSize,
  onOpen,
  onAdd,
}: OfferCardProps): ReactElement {
  const { t, name, price, list, label } = useLocale();
  const { product, variant } = offer;
  const onSale = variantsOnSale(product);
  const range = showsRange || unsoldSize ? onSale : [variant];
  // One scarce size must not make the whole range look scarce.
  const bestStocked = useFromStock((stockOf) =>
    range.reduce((best, next) => ((stockOf(next.id) ?? 0) > (stockOf(best.id) ?? 0) ? next : best), variant),
  );
  const prices = range.map(({ priceEgp }) => fromDecimal(priceEgp));
  const lowest = Math.min(...prices);
  // A search that names no size finds the first, which must not pass for the only one.
  const details = [
    product.brand && leftToRight(product.brand),
    range.length === 1 && label(variant.label),
    unsoldSize && t('search.sizeNotSold', { size: label(unsoldSize) }),
    onSale.length > 1 && t('browse.options', { count: onSale.length }),
  ].filter((detail): detail is string => Boolean(detail));
  return (
    <ProductCard
      picture={<ProductPicture product={product} size={88} />}
      name={name(product)}
      details={list(details)}
      price={lowest < Math.max(...prices) ? t('browse.from', { price: price(lowest) }) : price(lowest)}
      badge={<StockBadge variantId={bestStocked.id} />}
      corner={onAdd && <AddButton offer={offer} onPress={() => onAdd(offer)} />}
      onPress={() => onOpen(offer)}
    />
  );
});
