import { leftToRight } from '@dental/core/language';
import type { Priced } from '@dental/core/orders/pricing';
import type { Locale } from '@/i18n/use-locale';

/** A product's name with its size or shade, where it comes in several. */
export function lineName(
  { name }: Locale,
  { product, variant }: Pick<Priced, 'product' | 'variant'>,
): string {
  return variant.label && product.variants.length > 1
    ? `${name(product)} ${leftToRight(`(${variant.label})`)}`
    : name(product);
}

/** Why a line can't be ordered as it is. */
export function shortageOf({ t }: Locale, { onSale, available }: Priced): string {
  if (!onSale) return t('cart.discontinued');
  return available ? t('cart.onlyAvailable', { available }) : t('cart.soldOut');
}
