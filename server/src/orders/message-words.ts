import type { Order, PricedItem } from '@dental/core/api/orders';
import type { Moment } from '@dental/core/cairo';
import { labelIn } from '@dental/core/catalog/labels';
import { formatDigits } from '@dental/core/digits';
import { leftToRight, nameIn, type Language } from '@dental/core/language';
import { formatPrice, fromDecimal } from '@dental/core/money';
import { amendmentsOf, type Amendment } from '@dental/core/orders/amendments';

/** A text message is paid for by its length, and the pass has the whole list. */
const MOST_AMENDMENTS = 3;

/** An order's facts, each as it is written in one language. */
export interface Words {
  code: string;
  branch: string;
  total: string;
  slot: string;
  collectBy: string;
  reason: string;
  /** Whole sentences, each followed by a space; empty where the bag is as ordered. */
  amendments: string;
}

function isolated(text: string, language: Language): string {
  return language === 'ar' ? leftToRight(text) : text;
}

function dayAndTime({ date, time }: Pick<Moment, 'date' | 'time'>, language: Language): string {
  const day = `${Number(date.slice(8))}/${Number(date.slice(5, 7))}`;
  return formatDigits(`${day} ${language === 'ar' ? 'الساعة' : 'at'} ${time}`, language);
}

function itemWords(item: PricedItem, language: Language): string {
  const details = [
    item.brand && isolated(item.brand, language),
    language === 'ar' ? labelIn(language, item.label) : item.label,
  ]
    .filter(Boolean)
    .join(' ');
  return details ? `${nameIn(language, item)} (${details})` : nameIn(language, item);
}

function amendmentWords({ kind, qty, item, insteadOf }: Amendment, language: Language): string {
  const units = `${formatDigits(qty, language)} × ${itemWords(item, language)}`;
  const former = insteadOf && itemWords(insteadOf, language);
  return {
    replaced: { en: `${units} instead of ${former}. `, ar: `${units} بدلًا من ${former}. ` },
    added: { en: `Added: ${units}. `, ar: `أضفنا: ${units}. ` },
    removed: { en: `Taken out: ${units}. `, ar: `حذفنا: ${units}. ` },
    missing: { en: `Not available: ${units}. `, ar: `غير متوفر: ${units}. ` },
  }[kind][language];
}

function amendmentsWords(order: Order, language: Language): string {
  const amendments = amendmentsOf(order);
  const more = formatDigits(amendments.length - MOST_AMENDMENTS, language);
  const rest = { en: `More changes (${more}) are in the app. `, ar: `باقي التغييرات (${more}) في التطبيق. ` };
  return [
    ...amendments.slice(0, MOST_AMENDMENTS).map((amendment) => amendmentWords(amendment, language)),
    amendments.length > MOST_AMENDMENTS ? rest[language] : '',
  ].join('');
}

export function wordsFor(order: Order, branchName: string, language: Language): Words {
  return {
    code: isolated(order.code, language),
    branch: branchName,
    total: formatPrice(fromDecimal(order.totalEgp), language),
    slot: dayAndTime(order.slot, language),
    collectBy: dayAndTime(order.collectBy, language),
    reason: order.cancelReason ?? '',
    amendments: amendmentsWords(order, language),
  };
}
