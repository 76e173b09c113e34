import { leftToRight, type Language } from '../language';
import { ARABIC_LABEL_WORDS } from './label-words';

const LONGEST_PHRASE = 3;
const ARABIC_LETTER = /[ء-ي]/;

/** "Red/blue" is two words, but "20/.04" is one size. */
function inArabic(phrase: string): string | undefined {
  const parts = phrase.split('/').map((part) => ARABIC_LABEL_WORDS.get(part.toLowerCase()));
  return parts.every(Boolean) ? parts.join('/') : undefined;
}

function translate(words: string[]): string[] {
  if (words.length === 0) return [];
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 0; length--) {
    const arabic = inArabic(words.slice(0, length).join(' '));
    if (arabic) return [arabic, ...translate(words.slice(length))];
  }
  return [...words.slice(0, 1), ...translate(words.slice(1))];
}

/**
 * A variant's label as a reader of this language sees it, ready to stand inside any text. In Arabic its words are
 * translated, and codes and measures still read left to right: "Upper size 32" is علوي مقاس 32.
 */
export function labelIn(language: Language, label: string): string {
  if (label === '') return '';
  const text = language === 'ar' ? translate(label.split(' ')).join(' ') : label;
  if (!ARABIC_LETTER.test(text)) return leftToRight(text);
  return `\u2067${text.replace(/[!-~µ]*[a-z\d](?:[ -~µ]*[!-~])?/gi, leftToRight)}\u2069`;
}
