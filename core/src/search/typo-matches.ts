import { offer, type Matches } from './matches';
import { editDistance, hasFewBits, letterMask } from './spelling';
import { isArabic, undotted } from './text';
import type { Clue, Vocabulary } from './vocabulary';

const QUALITY = { swap: 0.91, oneTypo: 0.82, twoTypos: 0.73, twoTyposInLongWord: 0.78 };
const UNLIKELY = 0.08;
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', 'ضصثقفغعهخحجد', 'شسيبلاتنمكط'];

/** Whether a changed letter is a slip (the next key, another vowel) rather than another word: burger, burner. */
function isSlip(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  const [a, b] = [typed.charAt(at), word.charAt(at)];
  return /^[aeiouy]+$/.test(a + b) || KEY_ROWS.some((row) => row.includes(a + b) || row.includes(b + a));
}

function typoQuality(typed: string, word: string, distance: number): number {
  const isShort = typed.length <= (isArabic(typed) ? 5 : 4);
  const isChanged = distance === 1 && word.length === typed.length;
  if (isChanged && [...word].sort().join('') === [...typed].sort().join('')) return QUALITY.swap;
  const twoTypos = typed.length >= 8 ? QUALITY.twoTyposInLongWord : QUALITY.twoTypos;
  return (
    (distance === 1 ? QUALITY.oneTypo : twoTypos) -
    // Short words lie close together, and Arabic ones closer.
    (isShort ? (isArabic(typed) ? 0.1 : 0.06) : 0) -
    (word[0] === typed[0] ? 0 : 0.08) -
    (isChanged && typed.length <= 6 && !isSlip(typed, word) ? UNLIKELY : 0)
  );
}

/** One edit from four letters and two from seven; in Arabic, misplaced dots from three. */
export function addTypos(matches: Matches, vocabulary: Vocabulary, typed: string): void {
  if (typed.length < 3) return;
  for (const word of vocabulary.byUndotted.get(undotted(typed)) ?? []) {
    if (editDistance(typed, word, 2) <= (typed.length < 6 ? 1 : 2)) offer(matches, word, QUALITY.oneTypo);
  }
  if (typed.length < 4) return;
  const edits = typed.length >= 7 ? 2 : 1;
  const mask = letterMask(typed);
  const [first, second] = [typed.charAt(0), typed.charAt(1)];
  // The first letter is right, or else it was changed, left out, put in, or swapped with the second.
  const clues: Clue[] = [
    [0, first],
    [1, second],
    [1, first],
    [0, second],
  ];
  if (edits > 1) clues.push([1, typed.charAt(2)]);
  for (let length = typed.length - edits; length <= typed.length + edits; length++) {
    for (const clue of clues) {
      const spellings = vocabulary.spelledWith(clue, length);
      for (let i = 0; i < spellings.length; i++) {
        const { word, mask: other } = spellings[i]!;
        if (!hasFewBits(other & ~mask, edits) || !hasFewBits(mask & ~other, edits)) continue;
        // One that begins rightly was met under the first clue.
        if (clue !== clues[0] && word[0] === first) continue;
        const distance = editDistance(typed, word, edits);
        if (distance <= edits) offer(matches, word, typoQuality(typed, word, distance));
      }
    }
  }
}
