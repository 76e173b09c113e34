/** Mends spaces that were left out ("rubberdam") or put in ("hand peice"). */
import { bestQuality, offer, type Matches } from './matches';
import { isInPhrases, type ProductIndex } from './product-index';
import { FILLER } from './spoken';
import { hasDigit, isArabic, isSize, sizeShape, wordsOf } from './text';
import type { WordMatcher } from './word-matches';

/** A word that matches this well is left whole. */
const GOOD_AS_IT_IS = 0.84;
const SPLIT_COST = 0.1;
/** A word in more products than this is a common one, whose neighbours the kinds know. */
const PRODUCTS_ASKED = 20;

/** "tr13" and "file25" as a word and a number, and "3-5" as two numbers unless a label has that range. */
function splitNumbers(matcher: WordMatcher, word: string): string[] | null {
  if (/^\d+-\d+$/.test(word)) return word.split('-');
  const [, name = '', number = ''] = /^([a-z]+?)([a-d]?\d+(?:\.5)?)$/.exec(word) ?? [];
  for (const at of [name.length + 1, name.length]) {
    const first = word.slice(0, at);
    const isKnown = matcher.sameWords(first).size > 0 || (at > 1 && FILLER.has(first));
    // One letter is a word in "k25", but not in a shade that the shop lacks.
    const isWord =
      isKnown && !hasDigit(first) && (at > 1 || (number.length === 2 && sizeShape(word) !== 'shade'));
    if (number !== '' && isWord) return [first, ...wordsOf(word.slice(at))];
  }
  return null;
}

/** The words that stand in a name or term with this one. */
function neighboursOf(index: ProductIndex, word: string): string[] {
  const ofKinds = index.familiesByWord.get(word)?.flatMap(({ phrases }) => phrases) ?? [];
  const own = (index.entriesByWord.get(word) ?? [])
    .slice(0, PRODUCTS_ASKED)
    .flatMap((at) => index.entries[at]!.phrases);
  return [...ofKinds, ...own].flatMap(({ words }) => (words.includes(word) ? words : []));
}

/** A word as two, if they fit better than the whole and some name or term has both. */
export function splitWord(
  index: ProductIndex,
  matcher: WordMatcher,
  word: string,
  isLast: boolean,
): string[] {
  let best = { parts: [word], quality: bestQuality(matcher.match(word, isLast)) };
  if (best.quality >= GOOD_AS_IT_IS || FILLER.has(word)) return best.parts;
  const numbered = splitNumbers(matcher, word);
  if (numbered || isSize(word)) return numbered ?? best.parts;
  for (let at = 1; at < word.length - 1; at++) {
    const parts = [word.slice(0, at), word.slice(at)] as const;
    // One half must be spelt right.
    for (const side of [0, 1] as const) {
      if (!isInPhrases(index, parts[side]) || (side === 1 && (at < 3 || parts[1].length < 3))) continue;
      const rest = parts[side === 0 ? 1 : 0];
      const neighbours = neighboursOf(index, parts[side]);
      // Short words are parts of long ones by chance, so the rest must at least begin as a neighbour does.
      if (parts[side].length < 4 && !neighbours.some((other) => other.startsWith(rest.slice(0, 2)))) continue;
      const others = matcher.match(rest, isLast && side === 0);
      for (const other of neighbours) {
        const quality = (others.get(other) ?? 0) - SPLIT_COST;
        if (quality > Math.max(best.quality, 0.7) && other !== parts[side])
          best = { parts: [...parts], quality };
      }
    }
  }
  return best.parts;
}

/** Adds to the matches of two neighbours what they match as one word. */
export function joinWords(
  matcher: WordMatcher,
  words: [string, string],
  matches: Matches[],
  isLast: boolean,
): void {
  const joined = words.join('');
  if (/^[\d.]+$/.test(joined) || isArabic(words[0]) !== isArabic(words[1])) return;
  const weaker = Math.min(...matches.map(bestQuality));
  // Two words that are right as they are need no search for a misspelt third.
  const isPlain = hasDigit(joined) || joined.length < 6 || weaker === 1;
  const isBegun = isLast && words[1].length < 3;
  const asOne = isPlain
    ? matcher.sameWords(joined)
    : isBegun
      ? matcher.startsOf(joined)
      : matcher.match(joined, isLast);
  for (const [word, quality] of asOne) {
    const isOneOfThem = matches.some((own) => (own.get(word) ?? 0) > quality);
    if (isOneOfThem || quality < Math.min(0.8, Math.max(weaker, 0.74)) || word.length < joined.length - 2)
      continue;
    for (const own of matches) offer(own, word, quality);
  }
}
