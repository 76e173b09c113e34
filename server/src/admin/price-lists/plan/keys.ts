import { normalise } from '@dental/core/search/text';
import { UNIT } from './sizes';

/** A measure (4 g), a code (A3.5), a word or a number. */
const PART = new RegExp(
  String.raw`\d*\.?\d+ ?(?:${UNIT}|pcs?)(?![^\P{L}x])|(?!x)[a-z]{1,2}\d+(?:\.5)?|\p{L}+|\d*\.?\d+|\+`,
  'gu',
);
const IS_NUMBER = /^[\d.]+$/;

/** The same for names that differ only in case, punctuation, spacing or the order of their words. */
export function nameKeyOf(name: string): string {
  const parts =
    normalise(name.replace(/[®™©]/g, ''))
      .match(PART)
      ?.map((part) => part.replace(' ', '')) ?? [];
  // Bare numbers keep their order, which is all that tells "size 4 taper 6" from "size 6 taper 4".
  const numbers = parts.filter((part) => IS_NUMBER.test(part));
  return [...parts.filter((part) => !IS_NUMBER.test(part)).sort(), ...numbers].join(' ') || name.trim();
}

export function brandKeyOf(brand = ''): string {
  return brand && (normalise(brand).match(/[\p{L}\d]+/gu) ?? []).join('');
}

/** The same for SKUs that differ only in punctuation, leading zeros, or an O typed for a zero. */
export function looseSkuKey(sku: string): string {
  const parts = sku
    .toLowerCase()
    .replace(/o(?=\d)|(?<=\d)o/g, '0')
    .match(/\p{L}+|\d+/gu) ?? [sku];
  return parts.map((part) => part.replace(/^0+(?=\d)/, '')).join('-');
}
