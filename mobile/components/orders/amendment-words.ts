import type { Amendment } from '@dental/core/orders/amendments';
import { itemWords } from '@dental/core/orders/item-words';
import type { Locale } from '@/i18n/use-locale';

export function amendmentWords(
  { t, language, number }: Locale,
  { kind, qty, item, insteadOf }: Amendment,
): string {
  return t(`orders.amendment_${kind}`, {
    units: `${number(qty)} × ${itemWords(language, item)}`,
    former: insteadOf ? itemWords(language, insteadOf) : '',
  });
}
