import type { PricedItem } from '@dental/core/api/orders';
import { leftToRight } from '@dental/core/language';
import type { Amendment } from '@dental/core/orders/amendments';
import type { Locale } from '@/i18n/use-locale';

/** With its brand and size, which are often all that a substitute differs in. */
function itemWords({ name, label }: Locale, item: PricedItem): string {
  const details = [item.brand && leftToRight(item.brand), label(item.label)].filter(Boolean).join(' ');
  return details ? `${name(item)} (${details})` : name(item);
}

export function amendmentWords(locale: Locale, { kind, qty, item, insteadOf }: Amendment): string {
  return locale.t(`orders.amendment_${kind}`, {
    units: `${locale.number(qty)} × ${itemWords(locale, item)}`,
    former: insteadOf ? itemWords(locale, insteadOf) : '',
  });
}
