import type { CashCorrection, Item } from '@dental/core/api/counter';
import type { OrderLine } from '@dental/core/api/orders';
import { leftToRight } from '@dental/core/language';
import type { Piastres } from '@dental/core/money';
import type { Locale } from '@/i18n/use-locale';

// Phrases that the screens and the printed pages share.

/** The size goes in brackets, since it can repeat the name's last word: "Typodont Tooth (Tooth 16)". */
export function itemName({ name, label }: Locale, item: Pick<Item, 'nameAr' | 'nameEn' | 'label'>): string {
  return item.label ? `${name(item)} (${label(item.label)})` : name(item);
}

export function itemCode({ sku, brand }: Pick<Item, 'sku' | 'brand'>): string {
  return leftToRight([sku, brand].filter(Boolean).join(' · '));
}

export function priceChangeText({ t, price }: Locale, difference: Piastres): string {
  if (difference === 0) return t('goods.samePrice');
  return t(difference > 0 ? 'goods.costsMore' : 'goods.costsLess', {
    amount: price(Math.abs(difference)),
  });
}

export function shortsText({ t, list }: Locale, line: Pick<OrderLine, 'missingQty' | 'declinedQty'>): string {
  return list([
    ...(line.missingQty > 0 ? [t('counter.missingUnits', { units: line.missingQty })] : []),
    ...(line.declinedQty > 0 ? [t('counter.declinedUnits', { units: line.declinedQty })] : []),
  ]);
}

/** In words, since a minus sign is easy to miss and moves about in Arabic text. */
export function differenceText({ t, price }: Locale, difference: Piastres): string {
  if (difference === 0) return t('closing.noDifference');
  return t(difference > 0 ? 'closing.over' : 'closing.under', { amount: price(Math.abs(difference)) });
}

/** An event by nobody was the scheduled job's, or that of an account since deleted. */
export function workerText({ t }: Locale, name: string | null): string {
  return name ?? t('counter.noWorker');
}

export function correctionText(locale: Locale, { from, to, by, when, note }: CashCorrection): string {
  const { t, price, slot } = locale;
  const change = t('counter.corrected', {
    from: price(from),
    to: price(to),
    name: workerText(locale, by),
    when: slot(when),
  });
  return note ? `${change}: ${note}` : change;
}
