import type { PricedItem } from '../api/orders';
import { labelIn } from '../catalog/labels';
import { leftToRight, nameIn, type Language } from '../language';

/** An item inside a sentence, with its brand and size, which are often all that a substitute differs in. */
export function itemWords(language: Language, item: PricedItem): string {
  const { brand, label } = item;
  const details =
    language === 'ar'
      ? [brand && leftToRight(brand), labelIn(language, label)].filter(Boolean).join('، ')
      : [brand, label].filter(Boolean).join(', ');
  return details ? `${nameIn(language, item)} (${details})` : nameIn(language, item);
}
