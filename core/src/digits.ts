import type { Language } from './language';

const ARABIC_ZERO = 0x660;
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_MARK = /\p{Default_Ignorable_Code_Point}/gu;

export function toLatinDigits(text: string): string {
  // Both the Arabic and the Persian run of digits start at a multiple of 16.
  return text.replace(EASTERN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Undoes what an Arabic keyboard or a paste brings: other digits, invisible marks, outer spaces. */
export function cleanTyped(text: string): string {
  return toLatinDigits(text).replace(INVISIBLE_MARK, '').trim();
}

/** Whether nothing of the text would be seen. U+2800 is a Braille cell with no dots. */
export function looksEmpty(text: string): boolean {
  return /^[\s\p{Cc}\p{M}\u2800]*$/u.test(text.replace(INVISIBLE_MARK, ''));
}

export function formatDigits(value: string | number, language: Language): string {
  const text = String(value);
  if (language === 'en') return text;
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)));
}

/** Reads "1000", "1,000" or "١٬٠٠٠"; null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const typed = cleanTyped(text);
  return /^(\d{1,9}|[1-9]\d{0,2}([,٬]\d{3}){1,2})$/.test(typed) ? Number(typed.replace(/\D/g, '')) : null;
}
