import { bestQuality, offer, type Matches } from './matches';
import { addLooseSounds, addSoundAlikes } from './sound-matches';
import { SPOKEN_FORMS } from './spoken';
import { hasDigit, isArabic, isSize, singular, withoutPrefixes } from './text';
import { addTypos } from './typo-matches';
import { stemOf, type Vocabulary } from './vocabulary';

export const SAME_WORD = 0.94;
const QUALITY = {
  stem: 0.97,
  halfTyped: 0.86,
  shortened: 0.77,
  shortSize: 0.7,
  sizeSynonym: 0.9,
  least: 0.6,
  leastIfRare: 0.82,
};
/** A reading this far behind the best one is noise. */
const SPREAD = 0.22;
const MOST_REMEMBERED = 2000;
const SIZE_LETTERS = new Map([
  ['s', 'small'],
  ['m', 'medium'],
  ['l', 'large'],
]);
const ROMAN_NUMERALS = new Map(Object.entries({ 2: 'ii', 3: 'iii', 4: 'iv', 7: 'vii', 9: 'ix' }));
const MEANINGS = new Map(SPOKEN_FORMS.map(({ form, meanings }) => [form, meanings]));

/** The word itself, its plural or singular, and the same without ال, و or ب. */
function sameWords(vocabulary: Vocabulary, typed: string): Matches {
  const matches: Matches = new Map();
  if (vocabulary.words.has(typed)) matches.set(typed, 1);
  for (const word of vocabulary.byStem.get(stemOf(typed)) ?? []) offer(matches, word, QUALITY.stem);
  if (matches.size > 0) return matches;
  for (const bare of withoutPrefixes(typed)) {
    for (const word of vocabulary.byStem.get(singular(bare)) ?? []) offer(matches, word, SAME_WORD);
  }
  return matches;
}

function addCompletions(matches: Matches, vocabulary: Vocabulary, typed: string, base: number): void {
  const words = vocabulary.byStart.get(typed.slice(0, 2)) ?? [];
  for (let i = 0; i < words.length; i++) {
    const word = words[i]!;
    if (word.startsWith(typed))
      offer(matches, word, base + (typed.length < 3 ? 0.04 : (0.08 * typed.length) / word.length));
  }
}

function matchSize(vocabulary: Vocabulary, typed: string, isLast: boolean): Matches {
  const matches: Matches = new Map(vocabulary.words.has(typed) ? [[typed, 1]] : []);
  for (const size of vocabulary.sizesByShortForm.get(typed) ?? []) offer(matches, size, QUALITY.shortSize);
  // Egyptians say "cm" for a syringe's cubic centimetres.
  const synonym = ROMAN_NUMERALS.get(typed) ?? typed.replace(/cm$/, 'ml');
  if (vocabulary.words.has(synonym)) offer(matches, synonym, QUALITY.sizeSynonym);
  const isModelCode = /^[a-z]/.test(typed) && typed.length > 2;
  if (matches.size === 0 && isLast && isModelCode) addCompletions(matches, vocabulary, typed, 0.7);
  return matches;
}

function leastBeside(matches: Matches): number {
  return Math.max(QUALITY.least, bestQuality(matches) - SPREAD);
}

/** `isLast` says that the user may still be typing this word. Sizes never match by typo or sound. */
function matchWord(
  vocabulary: Vocabulary,
  typed: string,
  isLast: boolean,
  isSold: (word: string) => boolean,
): Matches {
  if (isSize(typed)) return matchSize(vocabulary, typed, isLast);
  const matches = sameWords(vocabulary, typed);
  // A word of some kind that isn't sold may as well be a slip for one that is.
  const isKnown = [...matches.keys()].some(isSold);
  const sizeWord = SIZE_LETTERS.get(typed);
  if (sizeWord) offer(matches, sizeWord, 0.9);
  if (isLast || typed.length >= 4)
    addCompletions(matches, vocabulary, typed, isLast && !sizeWord ? QUALITY.halfTyped : QUALITY.shortened);
  const isSpeltRight = isKnown || (isLast && typed.length >= 4 && [...matches.keys()].some(isSold));
  if (typed.length > (isArabic(typed) ? 1 : 2))
    addSoundAlikes(matches, vocabulary, typed, isSpeltRight, leastBeside(matches));
  if (!isSpeltRight && !hasDigit(typed)) addTypos(matches, vocabulary, typed);
  const isSettled = [...matches].some(
    ([word, quality]) => quality >= 0.85 && (quality > SAME_WORD || vocabulary.common.has(word)),
  );
  if (!isSettled) addLooseSounds(matches, vocabulary, typed, isLast);

  const least = leastBeside(matches);
  const kept: Matches = new Map();
  matches.forEach((quality, word) => {
    if (quality < (vocabulary.common.has(word) ? least : QUALITY.leastIfRare)) return;
    offer(kept, word, quality);
    // The other forms of a word that two letters begin are here already.
    if (typed.length < 3 && quality < QUALITY.stem && word !== sizeWord) return;
    for (const form of vocabulary.formsByWord.get(word) ?? [word]) {
      offer(kept, form, quality * QUALITY.stem);
      for (const meaning of MEANINGS.get(form) ?? []) offer(kept, meaning, quality * QUALITY.stem);
    }
  });
  return kept;
}

/** Looks words up, and remembers them: with each keystroke, all the words but the last are the same again. */
export class WordMatcher {
  private readonly known = new Map<string, Matches>();

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly isSold: (word: string) => boolean,
  ) {}

  sameWords(typed: string): Matches {
    return sameWords(this.vocabulary, typed);
  }

  /** The same words, and those that it begins. */
  startsOf(typed: string): Matches {
    const matches = this.sameWords(typed);
    addCompletions(matches, this.vocabulary, typed, QUALITY.halfTyped);
    return matches;
  }

  match(typed: string, isLast: boolean): Matches {
    const key = isLast ? `${typed}…` : typed;
    let matches = this.known.get(key);
    if (this.known.size > MOST_REMEMBERED) this.known.clear();
    if (!matches) this.known.set(key, (matches = matchWord(this.vocabulary, typed, isLast, this.isSold)));
    return matches;
  }
}
