import { cleanTyped, formatDigits } from './digits';
import type { Language } from './language';

/** A whole number of piastres: 100 to the pound. */
export type Piastres = number;

const AMOUNT = /^(\d{1,10}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{1,2}))?$/;

/** Reads "1250", "1,250.5" or "١٬٢٥٠٫٥٠"; null for anything else. */
export function parseAmount(text: string): Piastres | null {
  const [, pounds, fraction = ''] = AMOUNT.exec(cleanTyped(text).replace(/٬/g, ',').replace('٫', '.')) ?? [];
  if (pounds === undefined) return null;
  return Number(pounds.replace(/,/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** The form that amounts have on the wire: "1250.00". */
export function toDecimal(amount: Piastres): string {
  const size = Math.abs(amount);
  return `${amount < 0 ? '-' : ''}${Math.trunc(size / 100)}.${String(size % 100).padStart(2, '0')}`;
}

export function fromDecimal(decimal: string): Piastres {
  return Number(decimal.replace('.', ''));
}

export function formatPrice(amount: Piastres, language: Language): string {
  const decimal = toDecimal(amount);
  if (language === 'en') return `EGP\u00a0${decimal.replace(/\B(?=(\d{3})+\.)/g, ',')}`;
  // Arabic's sign for thousands looks like its decimal sign, so it is left out.
  return `${formatDigits(decimal.replace('.', '٫'), language)}\u00a0ج.م`;
}
