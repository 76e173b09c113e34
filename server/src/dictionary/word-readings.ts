import { offer, type Matches } from '@dental/core/search/matches';
import { addLooseSounds, addSoundAlikes } from '@dental/core/search/sound-matches';
import { hasDigit, isArabic, withoutPrefixes } from '@dental/core/search/text';
import { addTypos } from '@dental/core/search/typo-matches';
import { stemOf } from '@dental/core/search/vocabulary';
import { entryOf, glossary, roleOf, senseOf, type Role } from './glossary';
import { remembered } from './once';
import { phraseIndex } from './phrase-index';

/** What one written word may mean. */
export interface WordReading {
  /** Each sense with its likelihood, which is 1 for what is spelt as the dictionary spells it. */
  senses: Map<string, number>;
  role: Role;
  /** The sense that has the role. */
  main: string;
  /** A word that few kinds use says more, but not so much more that it outweighs two others. */
  rarity: number;
}

const QUALITY = {
  prefixed: 0.95,
  twoWords: 0.8,
  clearSlip: 0.85,
  sameScript: 0.8,
  otherScript: 0.78,
  misspelt: 0.68,
  coined: 0.6,
};
/** Corrections this close to the best one are kept beside it. */
const CLOSE = 0.06;

/** A digit that stands for an Arabic letter, as in 7ashw and mo2akat. */
const ARABIZI_LETTER = /(^|[a-z]{2})[2357](?=[a-z]{2})/g;

export function isKnown(word: string): boolean {
  const stem = stemOf(word);
  return phraseIndex().kindsBySense.has(stem) || glossary().byWord.has(stem);
}

function sensesOf(word: string): string[] {
  const parts = phraseIndex().runTogether.get(stemOf(word)) ?? [];
  return isKnown(word) ? [senseOf(word), ...parts] : parts;
}

/** Known words that this one may be a slip for, or the Arabic spelling of. */
function corrections(word: string): [string, number][] {
  const { vocabulary } = phraseIndex();
  const matches: Matches = new Map();
  const known = isKnown(word);
  if (!known) addTypos(matches, vocabulary, word);
  if (word.length > 3 || isArabic(word)) {
    const sounds: Matches = new Map();
    addSoundAlikes(sounds, vocabulary, word, known);
    for (const [other, quality] of sounds) {
      // Two English words that share their consonants are seldom one: starter, straighter.
      const isClear = word.length > 4 && quality >= QUALITY.sameScript;
      if (isArabic(word) || isArabic(other) || isClear) offer(matches, other, quality);
    }
  }
  if (!known && matches.size === 0 && isArabic(word)) addLooseSounds(matches, vocabulary, word, false);
  const least = Math.max(
    known ? QUALITY.otherScript : QUALITY.misspelt,
    Math.max(...matches.values()) - CLOSE,
  );
  return [...matches].filter(([, quality]) => quality >= least);
}

/** "Handfile" as two known words, and "EsCom100" as a word and a number. */
function halves(word: string): string[] {
  const numbered = /^([a-z]{3,})(\d+)$/.exec(word);
  if (numbered) return numbered.slice(1).filter(isKnown);
  for (let at = 3; at <= word.length - 3; at++) {
    const parts = [word.slice(0, at), word.slice(at)];
    if (word.length > 6 && parts.every(isKnown)) return parts;
  }
  return [];
}

function coinageIn(word: string): { piece: string; sense: string } | undefined {
  return glossary().coinages.find(
    ({ piece }) => word.endsWith(piece) || (piece.length > 3 && word.startsWith(piece)),
  );
}

export const readWord = remembered((word: string): WordReading => {
  const senses: Matches = new Map();
  const add = (meanings: string[], quality: number): void => {
    for (const sense of meanings) offer(senses, sense, quality);
  };
  add(sensesOf(word), 1);
  if (senses.size === 0 && isArabic(word)) add(withoutPrefixes(word).flatMap(sensesOf), QUALITY.prefixed);

  const isUnknown = senses.size === 0;
  const coinage = isUnknown ? coinageIn(word) : undefined;
  const mayBeBorrowed = isArabic(word) && isKnown(word) && !entryOf(word);
  if ((isUnknown || mayBeBorrowed) && !hasDigit(word.replace(ARABIZI_LETTER, '$1'))) {
    for (const [other, quality] of corrections(word)) {
      // One maker's "-cem" and "-comp" are two products, not a slip.
      const isSibling = coinage && quality < QUALITY.clearSlip && !other.includes(coinage.piece);
      if (!isSibling) add(sensesOf(other), quality);
    }
  }
  if (isUnknown) add(halves(word).flatMap(sensesOf), QUALITY.twoWords);
  if (coinage && senses.size === 0) add([coinage.sense], QUALITY.coined);

  const [main = word, quality = 0] = [...senses].sort((a, b) => b[1] - a[1])[0] ?? [];
  const isWhole = isKnown(word) || (senses.size === 1 && quality > QUALITY.coined);
  const rarity = 1 + 0.5 / Math.sqrt(phraseIndex().kindsBySense.get(main)?.size ?? 1);
  return { senses, main, rarity, role: isWhole ? roleOf(main) : 'plain' };
});

/** The Latin names that two Arabic words may spell between them. */
export const soundedTogether = remembered((joined: string): [string, number][] => {
  const matches: Matches = new Map();
  addSoundAlikes(matches, phraseIndex().vocabulary, joined, true);
  return [...matches]
    .filter(([word, quality]) => word.length > 5 && quality >= QUALITY.twoWords && isKnown(word))
    .map(([word, quality]) => [senseOf(word), quality]);
});
