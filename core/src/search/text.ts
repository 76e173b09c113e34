import { cleanTyped } from '../digits';

const MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670]|ـ/g;
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', گ: 'ج', چ: 'ج', پ: 'ب', ڤ: 'ف', '٫': '.', '×': 'x',
};

/** Lower case, Latin digits, one form of each letter, and no diacritics, hamza seats or tatweel. */
export function normalise(text: string): string {
  return cleanTyped(text)
    .toLowerCase()
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(/[ٱةىیکگچپڤ٫×]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const UNIT_SPELLINGS = {
  mm: 'mm مم ملم مللي ملي',
  cm: 'cm سم سنتي',
  ml: 'ml cc مل',
  g: 'g gm gram grams gauge جم جرام',
  kg: 'kg kilo kilos كجم كيلو',
  l: 'liter litre liters litres لتر',
  pcs: 'pc pcs قطعه قطع',
};
const UNITS = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, unit] as const),
  ),
);

const NUMBER = String.raw`\d+[-/]\d+(?![\d.])|\d*\.\d+|\d+\+?`;
const MEASURE = String.raw`(${NUMBER}) ?(${[...UNITS.keys()].join('|')})(?![a-zء-ي])`;
// A run of Latin letters and digits stays whole: it is a code (a3.5, z250) or Arabizi (ko7ol).
const CODE = String.raw`\d*[a-z][a-z\d]*(?:\.5(?!\d))?`;
const WORD = new RegExp(`${MEASURE}|(${CODE}|[ء-ي]+)|(${NUMBER})`, 'g');

/** "Latex-free" becomes one word, so that it is no match for "latex". */
const NEGATION = /\b(?:non|without)[ -]|\b([a-z]+)[ -]free\b/g;

/** Makers write A2 Body as A2B. */
const SHADE_WITH_OPACITY = /\b([a-d][1-4](?:\.5)?)([bde])\b/g;
const OPACITIES: Record<string, string> = { b: 'body', d: 'dentin', e: 'enamel' };

/** One spelling for each number, but for #0, #00 and #000, which are three sizes. */
function plainNumber(number: string): string {
  if (/^0+$|\+/.test(number)) return number;
  return number.split(/[-/]/).map(Number).join('-');
}

/** The words of normalised text. A number keeps its unit: "25 mm" is the one word "25mm". */
export function wordsOf(text: string): string[] {
  const words: string[] = [];
  const spaced = text
    .replace(/(\d)[x*](?=[\d.])/g, '$1 ')
    .replace(SHADE_WITH_OPACITY, (_, shade: string, letter: string) => `${shade} ${OPACITIES[letter]}`)
    .replace(NEGATION, 'non$1')
    .replace(/بدون |من غير /g, 'بدون');
  for (let match = WORD.exec(spaced); match; match = WORD.exec(spaced)) {
    words.push(match[3] ?? plainNumber(match[1] ?? match[0]) + (UNITS.get(match[2] ?? '') ?? ''));
  }
  return words;
}

export function isArabic(word: string): boolean {
  return word >= 'ء';
}

/** An Arabic word's outline. Letters that differ only in their dots are what a reader of photos confuses most. */
export function undotted(word: string): string {
  return word
    .replace(/[تثني]/g, 'ب')
    .replace(/[جخ]/g, 'ح')
    .replace(/ق/g, 'ف')
    .replace(/ش/g, 'س')
    .replace(/ز/g, 'ر');
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

/** A number, shade or model code, as opposed to a word; Arabizi uses 2, 3, 5, 6, 7, 8 and 9 as letters. */
export function isSize(word: string): boolean {
  return /^[\d.+-]+(?:[a-z]|[cm]m|ml|kg)?$|^[a-z]{1,2}\d+(\.5)?$|^[a-z]\d+[a-z]$|[014]|\d\d\d|\dpcs$/.test(
    word,
  );
}

/** The sort of size that a word is: a shade, a letter, a length, a jaw, a bare number or a measure in some unit. */
export function sizeShape(word: string): string | undefined {
  if (/^o?[a-d][1-4](?:\.5)?$/.test(word)) return 'shade';
  if (/^(?:x*[sl]|m|small|medium|large)$/.test(word)) return 'letter';
  if (word === 'long' || word === 'short') return 'length';
  if (word === 'upper' || word === 'lower') return 'jaw';
  const measure = /^[\d.-]+([cm]m|m?l|k?g)?$/.exec(word);
  return measure ? (measure[1] ?? 'number') : undefined;
}

/** Without the ending of a plural or a feminine. */
export function singular(word: string): string {
  if (word.length < 4) return word;
  if (isArabic(word)) return word.replace(word.length > 4 ? /ات$|ه$/ : /ه$/, '');
  if (!word.endsWith('s') || word.endsWith('ss')) return word;
  return word.slice(0, /(ch|sh|x|ss)es$/.test(word) ? -2 : -1);
}

/** What an Arabic word may be once the article, "and", "with" or "for" is taken off its front. */
export function withoutPrefixes(word: string): string[] {
  const lengths = [/^[وب]?ال|^و?لل/, /^[وبل]/].map((prefix) => prefix.exec(word)?.[0].length ?? 0);
  return lengths
    .filter((length) => length > 0 && word.length - length >= 3)
    .map((length) => word.slice(length));
}
