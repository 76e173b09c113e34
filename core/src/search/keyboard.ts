import { bestQuality } from './matches';
import { FILLER } from './spoken';
import { MOST_WORDS, typedWords } from './typed-words';
import { SAME_WORD, type WordMatcher } from './word-matches';

const LATIN_KEYS = "`qwertyuiop[]asdfghjkl;'zxcvnm,./";
const ARABIC_KEYS = 'ذضصثقفغعهخحجدشسيبلاتنمكطئءؤرىةوزظ';
/** Keys that are letters on the Arabic layout and punctuation on the Latin one. */
const PUNCTUATION = /[;'[\]`]|[,./](?!\d)/;

function retype(text: string, from: string, to: string): string {
  return [...text].map((key) => to[from.indexOf(key)] ?? key).join('');
}

/** What the same keys give on the other layout. The B key types لا, and so do G and H together. */
function onOtherLayout(typed: string): string[] {
  if (!/[ء-ي]/.test(typed)) return [retype(typed.toLowerCase().replace(/b/g, 'لا'), LATIN_KEYS, ARABIC_KEYS)];
  const readings = new Set([typed.replace(/لا|ﻻ/g, 'b'), typed, typed.replace('لا', 'b')]);
  return [...readings].map((reading) => retype(reading, ARABIC_KEYS, LATIN_KEYS));
}

/** From 0 to 1: how much of a run of keys is catalog words as it stands. */
function senseOf(matcher: WordMatcher, chunk: string, isLast: boolean): number {
  const words = typedWords(chunk);
  const letters = words.reduce(
    (sum, word) => sum + word.length * (FILLER.has(word) ? 1 : bestQuality(matcher.match(word, isLast))),
    0,
  );
  return letters / Math.max(1, PUNCTUATION.test(chunk) ? chunk.length : words.join('').length);
}

function retypeChunk(matcher: WordMatcher, chunk: string, isLast: boolean): string {
  if (!/[a-zء-ي]/i.test(chunk)) return chunk;
  const sense = chunk.length > 1 ? senseOf(matcher, chunk, isLast) : 0;
  if (sense >= SAME_WORD) return chunk;
  const better = onOtherLayout(chunk).find((reading) => {
    const words = typedWords(reading);
    // Punctuation breaks a word up, and the pieces match by chance.
    if (words.length === 0 || PUNCTUATION.test(reading)) return false;
    if (words.every((word) => matcher.sameWords(word).size > 0)) return true;
    if (words.length > 1 || reading.length < 4 || sense > 0.7) return false;
    return senseOf(matcher, reading, isLast) > (reading.length > 5 ? 0.8 : 0.88);
  });
  return better ?? chunk;
}

/** Retypes each word that makes sense only on the other keyboard layout. */
export function fixLayout(matcher: WordMatcher, text: string): string {
  const chunks = text.split(' ').slice(0, 2 * MOST_WORDS);
  const retyped = chunks.map((chunk, at) => retypeChunk(matcher, chunk, at === chunks.length - 1));
  // One or two keys fit by chance too often to count on their own.
  const isSure = chunks.some(
    (chunk, at) => retyped[at] !== chunk && (chunk.length > 2 || /^[ء-ي]\d$/.test(chunk)),
  );
  return isSure ? retyped.join(' ') : text;
}
