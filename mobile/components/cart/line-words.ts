import { leftToRight } from '@dental/core/language';
import type { Priced } from '@dental/core/orders/pricing';
import type { Locale } from '@/i18n/use-locale';

/** A product's name with its size or shade, where it comes in several. */
export function lineName(
  { name, label }: Locale,
  { product, variant }: Pick<Priced, 'product' | 'variant'>,
): string {
  return variant.label && product.variants.length > 1
    ? `${name(product)} (${label(variant.label)})`
    : name(product);
}

function wordsOf(text: string): string {
  return ` ${text
    .toLowerCase()
    .split(/[^\p{L}\d]+/u)
    .join(' ')} `;
}

/** The brand, unless the name already says it, as the names of most price lists do. */
export function brandBeside({ name }: Locale, product: Priced['product']): string {
  return wordsOf(name(product)).includes(wordsOf(product.brand)) ? '' : product.brand;
}

/** What tells a substitute from the line that it replaces. Many lists name no brands. */
export function brandOrName({ name }: Locale, product: Priced['product']): string {
  return product.brand ? leftToRight(product.brand) : name(product);
}

/** Why a line can't be ordered as it is. */
export function shortageOf({ t }: Locale, { onSale, available }: Priced): string {
  if (!onSale) return t('cart.discontinued');
  return available ? t('cart.onlyAvailable', { available }) : t('cart.soldOut');
}

/** How many lines are short, and how many are no longer sold. */
export function describeBlocked({ t }: Locale, blocked: readonly Priced[]): string {
  const short = blocked.filter((line) => line.onSale).length;
  const gone = blocked.length - short;
  return [
    short > 0 && t('cart.overStock', { items: t('common.items', { count: short }) }),
    gone > 0 && t('cart.noLongerSold', { items: t('common.items', { count: gone }) }),
  ]
    .filter(Boolean)
    .join(' ');
}
