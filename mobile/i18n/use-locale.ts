import type { SlotTime } from '@dental/core/api/branch';
import { weekdayOf } from '@dental/core/calendar';
import { labelIn } from '@dental/core/catalog/labels';
import { formatDigits } from '@dental/core/digits';
import { nameIn, type Language } from '@dental/core/language';
import { formatPrice, fromDecimal, type Piastres } from '@dental/core/money';
import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { i18n } from '.';

/** Words and formats in one language. Dates ("YYYY-MM-DD") and times ("HH:mm") are Cairo's, as the server sent them. */
export interface Locale {
  t: TFunction;
  language: Language;
  isRtl: boolean;
  number(value: number | string): string;
  price(amount: Piastres | string): string;
  name(named: { nameAr: string; nameEn: string }): string;
  /** A variant's size or shade. */
  label(label: string): string;
  pick(arabic: string, english: string): string;
  list(items: string[]): string;
  weekday(weekday: number): string;
  dayAndMonth(date: string): string;
  day(date: string): string;
  time(time: string): string;
  slot(slot: Pick<SlotTime, 'date' | 'time'>): string;
}

/** In Arabic text, a Latin name's last sign or first number would jump to its other side: "+HD", "in 1 Holder 3". */
function withSignsInPlace(text: string): string {
  return text.replace(/[a-z][\d.]*[+#%°™®*!'"]+/gi, '$&\u200e').replace(/^(?=\d\P{L}*[a-z])/iu, '\u200e');
}

function createLocale(language: Language): Locale {
  const t = i18n.getFixedT(language);
  const [weekdays, months] = [t('calendar.weekdays').split(','), t('calendar.months').split(',')];
  const comma = t('common.comma');
  const locale: Locale = {
    t,
    language,
    isRtl: language === 'ar',
    number: (value) => formatDigits(value, language),
    price: (amount) => formatPrice(typeof amount === 'string' ? fromDecimal(amount) : amount, language),
    name: (named) =>
      language === 'ar' ? withSignsInPlace(nameIn(language, named)) : nameIn(language, named),
    label: (label) => labelIn(language, label),
    pick: (arabic, english) => (language === 'ar' ? arabic : english),
    list: (items) => items.join(comma),
    weekday: (weekday) => weekdays[weekday] ?? '',
    dayAndMonth: (date) => `${locale.number(Number(date.slice(8)))} ${months[Number(date.slice(5, 7)) - 1]}`,
    day: (date) => `${locale.weekday(weekdayOf(date))} ${locale.dayAndMonth(date)}`,
    time: (time) => {
      const hour = Number(time.slice(0, 2));
      return `${locale.number(`${hour % 12 || 12}${time.slice(2)}`)}\u00a0${t(hour < 12 ? 'calendar.am' : 'calendar.pm')}`;
    },
    slot: ({ date, time }) => locale.list([locale.day(date), locale.time(time)]),
  };
  return locale;
}

export const LOCALES: Record<Language, Locale> = { ar: createLocale('ar'), en: createLocale('en') };

export function currentLocale(): Locale {
  return LOCALES[i18n.language as Language];
}

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Every Text calls this, so it is a bare subscription: `useTranslation` copies the i18n instance for each caller. */
export function useLocale(): Locale {
  return useSyncExternalStore(onLanguageChange, currentLocale);
}
