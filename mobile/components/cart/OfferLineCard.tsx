import type { Offer } from '@dental/core/catalog/catalog';
import type { ReactElement } from 'react';
import { LINE_PICTURE_SIZE, LineCard, type LineCardProps } from '@/components/cards/LineCard';
import { ProductPicture } from '@/components/products/ProductPicture';
import { useLocale } from '@/i18n/use-locale';
import { brandBeside } from './line-words';

interface OfferLineCardProps extends Partial<LineCardProps> {
  line: Offer & { qty: number };
}

/** A `LineCard` of something in the catalog, at today's price. */
export function OfferLineCard({ line, ...card }: OfferLineCardProps): ReactElement {
  const locale = useLocale();
  const { t, name, label, price } = locale;
  // A note takes the unit price's row.
  const hasNote = card.notes?.some(Boolean);
  const { product, variant, qty, onSale } = line;
  return (
    <LineCard
      name={name(product)}
      details={[label(variant.label), brandBeside(locale, product)]}
      picture={<ProductPicture product={product} size={LINE_PICTURE_SIZE} />}
      amount={onSale ? price(line.price * qty) : undefined}
      caption={onSale && qty > 1 && !hasNote ? t('cart.each', { price: price(line.price) }) : undefined}
      {...card}
    />
  );
}
