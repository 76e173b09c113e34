import { toLatinDigits } from '../digits';
import { onOtherLayout } from './keyboard';
import { parseListLine } from './list-line';
import { FILLER, WEAK_WORDS, writeSpokenSizes } from './spoken';
import { hasDigit, isSize, normalise, wordsOf } from './text';
import type { Vocabulary } from './vocabulary';
import {
  addCompletions,
  bestQuality,
  matchWord,
  offer,
  SAME_WORD,
  sameWords,
  type Matches,
} from './word-matches';

/** A word of the query. Only `name` terms must be found; the others choose between products and variants. */
export interface Term {
  kind: 'name' | 'size' | 'weak';
  weight: number;
  /** Filler, or a number that is more likely the quantity: it only breaks ties. */
  isHint?: boolean;
  matches: Matches;
}

const MOST_WORDS = 14;
const LONGEST_WORD = 30;
const WEIGHTS = { name: 1, size: 0.7, weak: 0.3 };
const HINT_WEIGHT = 0.05;

function typedWords(text: string): string[] {
  // A key held down, as in "glooooves".
  const plain = normalise(text).replace(/([a-zء-ي])\1{2,}/g, '$1$1');
  return wordsOf(writeSpokenSizes(plain)).filter((word) => word.length <= LONGEST_WORD);
}

type Match = (word: string, isLast: boolean) => Matches;

/** Retypes each word that makes sense only on the other keyboard layout. */
function fixLayout(vocabulary: Vocabulary, match: Match, text: string): string {
  const chunks = text.split(' ').slice(0, MOST_WORDS);
  const retyped = chunks.map((chunk, at) => {
    const isLast = at === chunks.length - 1;
    const words = typedWords(chunk);
    if (
      !/[a-zء-ي]/i.test(chunk) ||
      (chunk.length > 1 && words.some((word) => word === chunk && FILLER.has(word)))
    )
      return chunk;
    const letters = words.reduce((sum, word) => sum + word.length * bestQuality(match(word, isLast)), 0);
    const quality = letters / (/[;'[\],.`]/.test(chunk) ? chunk.length : Math.max(1, words.join('').length));
    if (quality >= SAME_WORD && chunk.length > 1) return chunk;
    const better = onOtherLayout(chunk).find((reading) => {
      const [word = '', ...rest] = typedWords(reading);
      // A letter that turns into punctuation breaks the word up, and the pieces match by chance.
      if (word === '' || /[;'[\]`]|[,./](?!\d)/.test(reading)) return false;
      if ([word, ...rest].every((each) => sameWords(vocabulary, each).size > 0)) return true;
      if (rest.length > 0 || word.length < 4 || quality > 0.7) return false;
      const completions: Matches = new Map();
      if (isLast) addCompletions(completions, vocabulary, word, 1);
      return completions.size > 0 || (word.length > 5 && bestQuality(match(word, false)) > 0.8);
    });
    return better ?? chunk;
  });
  // One or two keys fit by chance too often to count on their own.
  const isSure = chunks.some(
    (chunk, at) => retyped[at] !== chunk && (chunk.length > 2 || /^[ء-ي]\d$/.test(chunk)),
  );
  return isSure ? retyped.join(' ') : text;
}

/** "rubberdam" and "tr13" as their two words, when those fit better than the whole. */
function split(vocabulary: Vocabulary, match: Match, word: string, isLast: boolean): string[] {
  let best = { parts: [word], quality: bestQuality(match(word, isLast)) };
  if (best.quality >= 0.84) return best.parts;
  const numbered = /^([a-z]{2,})(\d+)$/.exec(word);
  if (numbered?.[1] && (FILLER.has(numbered[1]) || sameWords(vocabulary, numbered[1]).size > 0)) {
    return [numbered[1], ...wordsOf(numbered[2] ?? '')];
  }
  if (isSize(word)) return best.parts;
  for (let at = 1; at < word.length - 1; at++) {
    const [first, second] = [word.slice(0, at), word.slice(at)];
    if (!vocabulary.words.has(first)) continue;
    const isExact = second.length > (at > 3 ? 1 : at < 3 ? 3 : 2) && sameWords(vocabulary, second).size > 0;
    if (!isExact && (at < 4 || second.length < 4)) continue;
    const quality = bestQuality(match(second, false)) - (isExact ? 0.12 : 0.08) - (at < 3 ? 0.1 : 0);
    if (quality > Math.max(best.quality, 0.7)) best = { parts: [first, second], quality };
  }
  return best.parts;
}

/** Lets "hand peice" and "a 2" match as one word, too. */
function addJoins(vocabulary: Vocabulary, match: Match, words: string[], terms: Term[]): void {
  for (let at = 1; at < words.length; at++) {
    const pair = terms.slice(at - 1, at + 1);
    const joined = words.slice(at - 1, at + 1).join('');
    if (/^[\d.]+$/.test(joined)) continue;
    const parts = Math.min(...pair.map((term) => bestQuality(term.matches)));
    const isPlain = hasDigit(joined) || joined.length < 7;
    for (const [word, quality] of isPlain
      ? sameWords(vocabulary, joined)
      : match(joined, at === words.length - 1)) {
      if (quality < Math.min(0.8, Math.max(parts, 0.74)) || word.length < joined.length - 2) continue;
      for (const term of pair) offer(term.matches, word, quality);
    }
  }
}

function kindOf(word: string): Term['kind'] {
  if (isSize(word) && !/^[a-z]+\d{3}/.test(word)) return 'size';
  return WEAK_WORDS.has(word) || FILLER.has(word) ? 'weak' : 'name';
}

export function readQuery(vocabulary: Vocabulary, query: string): Term[] {
  const known = new Map<string, Matches>();
  const match: Match = (word, isLast) => {
    const key = isLast ? `${word}…` : word;
    const matches = known.get(key) ?? matchWord(vocabulary, word, isLast);
    known.set(key, matches);
    return matches;
  };
  const line = parseListLine(fixLayout(vocabulary, match, toLatinDigits(query).trim().replace(/\s+/g, ' ')));
  const typed = typedWords(line.text).slice(0, MOST_WORDS);
  const words = typed.flatMap((word, at) =>
    FILLER.has(word) ? word : split(vocabulary, match, word, at === typed.length - 1),
  );
  const terms = words.map((word, at): Term => {
    const isLast = at === words.length - 1;
    const kind = kindOf(word);
    // Filler still counts for a little, where it is part of a name ("one shade") or the start of one.
    if (FILLER.has(word)) {
      const matches = isLast && words.length <= 2 ? match(word, true) : sameWords(vocabulary, word);
      return { kind, weight: HINT_WEIGHT, isHint: true, matches: new Map(matches) };
    }
    return { kind, weight: WEIGHTS[kind], matches: new Map(match(word, isLast)) };
  });
  addJoins(vocabulary, match, words, terms);
  for (const word of typedWords(line.possibleSize)) {
    terms.push({ kind: 'size', weight: HINT_WEIGHT, isHint: true, matches: match(word, false) });
  }
  return terms;
}
