/**
 * How a word sounds to an Egyptian ear, in one alphabet for English, Arabic and Arabizi: "composite" and
 * كومبوزيت both come out as "kumbusit". The vowels are a, i and u; c stands for sh, and x for kh.
 */
import { isArabic } from './text';

// prettier-ignore
const ARABIC_SOUNDS: Record<string, string> = {
  ا: 'a', ء: 'a', ع: 'a', و: 'u', ي: 'i', ب: 'b', ت: 't', ط: 't', ث: 's', س: 's', ص: 's', ز: 's', ذ: 's',
  ظ: 's', ج: 'g', غ: 'g', ح: 'h', ه: 'h', خ: 'x', د: 'd', ض: 'd', ر: 'r', ش: 'c', ف: 'f', ق: 'k', ك: 'k',
  ل: 'l', م: 'm', ن: 'n', تش: 'c', دج: 'g',
};
// prettier-ignore
const LATIN_SOUNDS: Record<string, string> = {
  tion: 'cn', sion: 'cn', cial: 'cal', ture: 'cr', tch: 'c', tsh: 'c', dj: 'g', igh: 'ai', chl: 'kl', chr: 'kr', ch: 'c', sh: 'c',
  ph: 'f', th: 's', kh: 'x', gh: 'g', wh: 'u', dg: 'g', ck: 'k', qu: 'ku', ce: 'si', ci: 'si', cy: 'si',
  c: 'k', q: 'k', x: 'ks', p: 'b', v: 'f', z: 's', j: 'g', e: 'i', y: 'i', o: 'u', w: 'u',
  2: 'a', 3: 'a', 5: 'x', 6: 't', 7: 'h', 8: 'g', 9: 's',
};
const LATIN_SPELLING = new RegExp(
  Object.keys(LATIN_SOUNDS)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);
const SILENT_IN_LATIN = /^k(?=n)|^w(?=r)/;
/** But for the e of "-ture", which is read with its letters. */
const SILENT_E = /(tures?$)|([aeiouy][^aeiouy]*[^aeiouyc])e(s?)$/;

function soundOf(word: string): string {
  const sound = isArabic(word)
    ? word.replace(/ه$/, 'ا').replace(/تش|دج|./g, (letter) => ARABIC_SOUNDS[letter] ?? '')
    : word
        .replace(SILENT_IN_LATIN, '')
        .replace(SILENT_E, '$1$2$3')
        .replace(LATIN_SPELLING, (letters) => LATIN_SOUNDS[letters] ?? '');
  // Arabic writes a doubled consonant once, so two in a row have a vowel between them.
  return sound.replace(isArabic(word) ? /([aiu])\1+/g : /(.)\1+/g, '$1');
}

/** Letters with a second reading, such as Cairo's silent ق, "ch" as k, and an alef that stands for e or i. */
const OTHER_READINGS: [RegExp, string][] = [
  [/ق/g, 'ء'],
  [/2/g, 'q'],
  [/^ا(?![ليو])/g, 'ي'],
  [/ch(?=.{4})|(.{3})ch/g, '$1k'],
  [/th/g, 't'],
  [/ذ/g, 'د'],
  [/([ae])h$/g, '$1'],
];

export function soundsOf(word: string): string[] {
  if (!/[قذh2]|^ا/.test(word)) return [soundOf(word)];
  const spellings = new Set([
    word,
    ...OTHER_READINGS.map(([letters, reading]) => word.replace(letters, reading)),
  ]);
  return [...spellings].map(soundOf);
}

/** The consonants alone, which spellings of one word share. */
export function soundKey(sound: string): string {
  return sound.replace(/[aiu]/g, '').replace(/(.)\1+/g, '$1');
}

const CONSONANTS = [...'bcdfghklmnrstx'];

/** The keys with one consonant, not the first, changed, added, dropped or swapped with the next. */
export function keysOneEditFrom(key: string): string[] {
  const keys: string[] = [];
  for (let at = 1; at <= key.length; at++) {
    const [before, from, after] = [key.slice(0, at), key.slice(at), key.slice(at + 1)];
    if (from !== '') keys.push(before + after);
    if (after !== '') keys.push(before + after.charAt(0) + key.charAt(at) + after.slice(1));
    for (let i = 0; i < CONSONANTS.length; i++) {
      const start = before + CONSONANTS[i]!;
      keys.push(start + from);
      if (from !== '' && CONSONANTS[i] !== key[at]) keys.push(start + after);
    }
  }
  return keys;
}

export const VOWEL_GAP = 0.25;
const VOWEL_SWAP = 0.4;

/** What it costs to leave out each letter of a sound. */
function gapCosts(sound: string): number[] {
  const costs: number[] = [];
  for (let at = 0, last = sound.length - 1; at <= last; at++) {
    const letter = sound[at];
    // Arabic leaves out short vowels inside a word, but writes the ones at its ends.
    const vowelGap = at === 0 || at === last ? 2 * VOWEL_GAP : VOWEL_GAP;
    costs[at] = letter === 'a' || letter === 'i' || letter === 'u' ? vowelGap : 1;
  }
  return costs;
}

/** An edit distance in which a vowel costs a fraction of a consonant. */
export function soundDistance(a: string, b: string): number {
  if (a === b) return 0;
  const gapsInA = gapCosts(a);
  const gaps = gapCosts(b);
  const row = [0];
  for (let j = 0; j < gaps.length; j++) row[j + 1] = row[j]! + gaps[j]!;
  for (let i = 0; i < gapsInA.length; i++) {
    const gap = gapsInA[i]!;
    const letter = a[i];
    let diagonal = row[0]!;
    let left = (row[0] = diagonal + gap);
    for (let j = 0; j < gaps.length; j++) {
      const other = gaps[j]!;
      const above = row[j + 1]!;
      const swapped = diagonal + (letter === b[j] ? 0 : gap < 1 && other < 1 ? VOWEL_SWAP : 1);
      const skipped = above + gap < left + other ? above + gap : left + other;
      left = row[j + 1] = swapped < skipped ? swapped : skipped;
      diagonal = above;
    }
  }
  return row[gaps.length]!;
}
