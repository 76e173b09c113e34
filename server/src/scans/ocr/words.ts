import { widthOf } from './raster';

export interface Word {
  text: string;
  /** 0 to 100. */
  confidence: number;
  left: number;
  right: number;
}

const ARABIC = /\p{Script=Arabic}/u;
const ARABIC_LETTER = /[ء-ي]/;
const LATIN_LETTER = /[a-z]/i;

export const isArabic = (word: Word): boolean => ARABIC_LETTER.test(word.text);

function overlap(a: Word, b: Word): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/** Each model makes nonsense of the other's script, so each stretch of the line goes to the surer one. */
export function mergeReadings(english: Word[], arabic: Word[]): Word[] {
  const isArabicLine = arabic.some((word) => isArabic(word) && word.text.length > 2 && word.confidence > 85);
  // Each model is too sure in the other's field: one of digits and signs, one of Arabic that looks like "pad".
  const isOffItsGround = (word: Word): boolean =>
    arabic.includes(word) ? !isArabic(word) : isArabicLine && /^[a-z]{2,4}$/.test(word.text);
  const worth = (word: Word): number =>
    widthOf(word) * (10 + word.confidence) ** 2 * (isOffItsGround(word) ? 0.4 : 1);
  const chains: { words: Word[]; worth: number }[] = [{ words: [], worth: 0 }];
  const best = (among: typeof chains): (typeof chains)[number] =>
    among.reduce((a, b) => (b.worth > a.worth ? b : a));
  for (const word of [...english, ...arabic].sort((a, b) => a.left + a.right - b.left - b.right)) {
    const fits = (other: Word): boolean =>
      english.includes(other) === english.includes(word) ||
      overlap(other, word) < 0.4 * Math.min(widthOf(other), widthOf(word));
    const before = best(chains.filter((chain) => chain.words.every(fits)));
    chains.push({ words: [...before.words, word], worth: before.worth + worth(word) });
  }
  return best(chains).words;
}

/** From places on the page to the order of reading: Arabic runs leftwards, round its Latin phrases. */
export function inReadingOrder(words: Word[]): Word[] {
  const fromLeft = words.toSorted((a, b) => a.left + a.right - b.left - b.right);
  if (!words.some((word) => ARABIC.test(word.text))) return fromLeft;
  const runs: Word[][] = [];
  for (const word of fromLeft) {
    const run = runs.at(-1);
    const isNumbering = word === fromLeft.at(-1) && /^[.\-•«*+(]\d*$/.test(word.text);
    const continues = run && LATIN_LETTER.test(run[0]!.text) && !ARABIC.test(word.text) && !isNumbering;
    if (continues) run.push(word);
    else runs.push([word]);
  }
  return runs.reverse().flat();
}

/** An alef never joins the next letter, and the model takes the gap after a first one for a space. */
export function joinLoneAlefs(words: Word[]): Word[] {
  const isLoneAlef = (at: number): boolean =>
    /^[أإآا]$/.test(words[at]?.text ?? '') &&
    words[at + 1] !== undefined &&
    isArabic(words[at + 1]!) &&
    words[at - 1]?.text !== 'مقاس';
  return words.flatMap((word, at) => {
    if (isLoneAlef(at)) return [];
    return isLoneAlef(at - 1) ? { ...word, text: words[at - 1]!.text + word.text } : word;
  });
}

export function meanConfidence(words: Word[]): number {
  const length = words.reduce((sum, word) => sum + widthOf(word), 0);
  return words.reduce((sum, word) => sum + (word.confidence * widthOf(word)) / length, 0);
}
