import type { Order } from '@dental/core/api/orders';
import type { Moment } from '@dental/core/cairo';
import { formatDigits } from '@dental/core/digits';
import { leftToRight, type Language } from '@dental/core/language';
import { formatPrice, fromDecimal } from '@dental/core/money';
import { amendmentsOf, type Amendment } from '@dental/core/orders/amendments';
import { itemWords } from '@dental/core/orders/item-words';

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

function dayAndTime({ date, time }: Pick<Moment, 'date' | 'time'>, language: Language): string {
  const day = `${Number(date.slice(8))}/${Number(date.slice(5, 7))}`;
  return formatDigits(`${day} ${language === 'ar' ? 'الساعة' : 'at'} ${time}`, language);
}

function amendmentWords({ kind, qty, item, insteadOf }: Amendment, language: Language): string {
  const units = `${formatDigits(qty, language)} × ${itemWords(language, item)}`;
  const former = insteadOf && itemWords(language, insteadOf);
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
    code: language === 'ar' ? leftToRight(order.code) : order.code,
    branch: branchName,
    total: formatPrice(fromDecimal(order.totalEgp), language),
    slot: dayAndTime(order.slot, language),
    collectBy: dayAndTime(order.collectBy, language),
    reason: order.cancelReason ?? '',
    amendments: amendmentsWords(order, language),
  };
}
