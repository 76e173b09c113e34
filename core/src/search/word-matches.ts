import { soundDistance, soundKey, soundsOf } from './sound';
import { editDistance, hasFewBits, letterMask } from './spelling';
import { SPOKEN_FORMS } from './spoken';
import { hasDigit, isArabic, isSize, singular, undotted, withoutPrefixes } from './text';
import { stemOf, type Vocabulary } from './vocabulary';

/** The catalog words that a typed word may mean, each with a quality from 0 to 1. */
export type Matches = Map<string, number>;

export const SAME_WORD = 0.94;
const QUALITY = {
  stem: 0.97,
  sound: 0.9,
  swap: 0.91,
  oneTypo: 0.82,
  twoTypos: 0.73,
  shortSize: 0.7,
  least: 0.6,
};
/** A reading this far behind the best one is noise. */
const SPREAD = 0.22;
const SIZE_LETTERS = new Map([
  ['s', 'small'],
  ['m', 'medium'],
  ['l', 'large'],
]);
const MEANINGS = new Map(SPOKEN_FORMS.map(({ form, meanings }) => [form, meanings]));

export function offer(matches: Matches, word: string, quality: number): void {
  if (quality > (matches.get(word) ?? 0)) matches.set(word, quality);
}

export function bestQuality(matches: Matches): number {
  return Math.max(0, ...matches.values());
}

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
  for (const word of vocabulary.byInitial.get(typed.charAt(0)) ?? []) {
    if (word.startsWith(typed))
      offer(matches, word, base + (typed.length < 3 ? 0.04 : (0.08 * typed.length) / word.length));
  }
}

function addTypos(matches: Matches, vocabulary: Vocabulary, typed: string): void {
  if (typed.length < 4) return;
  for (const word of vocabulary.byUndotted.get(undotted(typed)) ?? []) {
    if (editDistance(typed, word, 2) <= 2) offer(matches, word, QUALITY.oneTypo);
  }
  const edits = typed.length >= 7 ? 2 : 1;
  const mask = letterMask(typed);
  // Short words lie close together, and Arabic ones closer.
  const shortness = typed.length <= (isArabic(typed) ? 5 : 4) ? 0.1 : 0;
  for (let length = typed.length - edits; length <= typed.length + edits; length++) {
    const { words, masks } = vocabulary.spelledLike(typed, length);
    for (let i = 0; i < masks.length; i++) {
      if (!hasFewBits(masks[i]! & ~mask, edits) || !hasFewBits(mask & ~masks[i]!, edits)) continue;
      const word = words[i]!;
      const distance = editDistance(typed, word, edits);
      if (distance > edits) continue;
      if (distance === 1 && word.length === typed.length && masks[i] === mask)
        offer(matches, word, QUALITY.swap);
      const quality = distance === 1 ? QUALITY.oneTypo : QUALITY.twoTypos + (typed.length > 8 ? 0.05 : 0);
      offer(matches, word, quality - shortness - (word[0] === typed[0] ? 0 : 0.08));
    }
  }
}

/** Sounds that English lacks: a word that has one is Arabic, and its other spellings have the sound too. */
const NATIVE_SOUNDS = /[عحخضق]|\d/;

function mayBeSameWord(typed: string, word: string): boolean {
  if (!NATIVE_SOUNDS.test(typed)) return !isArabic(typed) || !/[عحخغ]/.test(word) || typed.includes('غ');
  return (
    isArabic(word) &&
    /[ع3]/.test(typed) === word.includes('ع') &&
    (!typed.includes('7') || word.includes('ح'))
  );
}

/** The fewer the consonants, the more the vowels must agree. */
function soundQuality(sound: string, other: string, key: string): number {
  return QUALITY.sound - (0.55 * soundDistance(sound, other)) / Math.max(key.length, 1.5);
}

function addSoundAlikes(matches: Matches, vocabulary: Vocabulary, typed: string, isKnown: boolean): void {
  const bare = isArabic(typed) ? withoutPrefixes(typed) : [typed.replace(/^[ea]l(?=...)|^l[ei]l/, '')];
  const spellings = new Set([typed, ...bare].flatMap((word) => [word, singular(word)]));
  // Arabic endings in Latin letters (gawantyat, forshet), and English ones in Arabic letters.
  spellings
    .add(typed.replace(/(....)(?:at|[زس]|[زس]ات|ي?نج)$/, '$1'))
    .add(typed.replace(/(...)[ei]t$/, '$1a'));
  for (const spelling of spellings) {
    for (const sound of soundsOf(spelling)) {
      const key = soundKey(sound);
      for (const other of vocabulary.withSoundKey(key)) {
        // A word that the catalog has is not a misspelling of another, but it may be its other script.
        const isSameScript = isArabic(other.word) === isArabic(typed);
        if ((isKnown && isSameScript) || !mayBeSameWord(typed, other.word)) continue;
        const isThin = isSameScript ? key.length < 3 : /ع./.test(other.word) && !typed.includes('3');
        const doubt = (spelling === typed ? 0 : 0.05) + (isThin ? 0.07 : 0);
        offer(matches, other.word, soundQuality(sound, other.sound, key) - doubt);
      }
    }
  }
}

/** A word that is misheard by one consonant, or is both misspelt and half typed. */
function addLooseSounds(matches: Matches, vocabulary: Vocabulary, typed: string, isLast: boolean): void {
  const [sound = ''] = soundsOf(typed);
  const key = soundKey(sound);
  if (key.length < 3) return;
  for (const other of vocabulary.withFirstSoundOf(key)) {
    if (Math.abs(other.key.length - key.length) > 1 && !other.key.startsWith(key)) continue;
    if (!mayBeSameWord(typed, other.word)) continue;
    if (isLast && other.key.startsWith(key) && other.sound.length > sound.length) {
      const starts = [-1, 0, 1].map((extra) => other.sound.slice(0, sound.length + extra));
      const distance = Math.min(...starts.map((start) => soundDistance(`${sound}.`, `${start}.`)));
      offer(matches, other.word, 0.64 + 0.03 * Math.min(key.length, 5) - (1.2 * distance) / key.length);
    }
    if (
      key.length >= 4 &&
      Math.abs(other.key.length - key.length) <= 1 &&
      editDistance(key, other.key, 1) === 1
    ) {
      offer(matches, other.word, soundQuality(sound, other.sound, key) - 0.06);
    }
  }
}

function matchSize(vocabulary: Vocabulary, typed: string, isLast: boolean): Matches {
  const matches: Matches = new Map(vocabulary.words.has(typed) ? [[typed, 1]] : []);
  for (const size of vocabulary.sizesByShortForm.get(typed) ?? []) offer(matches, size, QUALITY.shortSize);
  const isModelCode = /^[a-z]/.test(typed) && typed.length > 2;
  if (matches.size === 0 && isLast && isModelCode) addCompletions(matches, vocabulary, typed, 0.7);
  return matches;
}

/** `isLast` says that the user may still be typing this word. Sizes never match by typo or sound. */
function matchWord(vocabulary: Vocabulary, typed: string, isLast: boolean): Matches {
  if (isSize(typed)) return matchSize(vocabulary, typed, isLast);
  const matches = sameWords(vocabulary, typed);
  const isKnown = matches.size > 0;
  const sizeWord = SIZE_LETTERS.get(typed);
  if (sizeWord) offer(matches, sizeWord, 0.9);
  if (isLast || typed.length >= 4)
    addCompletions(matches, vocabulary, typed, isLast && !sizeWord ? 0.86 : 0.77);
  const isSpeltRight = isKnown || (isLast && typed.length >= 4 && matches.size > 0);
  if (typed.length > (isArabic(typed) ? 1 : 2)) addSoundAlikes(matches, vocabulary, typed, isSpeltRight);
  if (!isSpeltRight && !hasDigit(typed)) addTypos(matches, vocabulary, typed);
  if (bestQuality(matches) < 0.85) addLooseSounds(matches, vocabulary, typed, isLast);

  const least = Math.max(QUALITY.least, bestQuality(matches) - SPREAD);
  const kept: Matches = new Map();
  for (const [word, quality] of matches) {
    if (quality < least) continue;
    offer(kept, word, quality);
    for (const form of vocabulary.byStem.get(stemOf(word)) ?? [word]) {
      offer(kept, form, quality * QUALITY.stem);
      for (const meaning of MEANINGS.get(form) ?? []) offer(kept, meaning, quality * QUALITY.stem);
    }
  }
  return kept;
}

/** Looks up the words of one query, each of them once. */
export class WordMatcher {
  private readonly known = new Map<string, Matches>();

  constructor(private readonly vocabulary: Vocabulary) {}

  sameWords(typed: string): Matches {
    return sameWords(this.vocabulary, typed);
  }

  match(typed: string, isLast: boolean): Matches {
    const key = isLast ? `${typed}…` : typed;
    let matches = this.known.get(key);
    if (!matches) this.known.set(key, (matches = matchWord(this.vocabulary, typed, isLast)));
    return matches;
  }
}
