import { cleanTyped } from '../digits';
import { fixLayout } from './keyboard';
import { writeSpeltWords } from './letter-names';
import { parseListLine } from '../quantities/list-line';
import type { Matches } from './matches';
import { OTHER_TRADES } from './other-trades';
import type { ProductIndex } from './product-index';
import { FILLER, WEAK_WORDS } from './spoken';
import { isArabic, isSize, normalise } from './text';
import { MOST_WORDS, typedWords } from './typed-words';
import { joinWords, splitWord } from './word-breaks';
import { WordMatcher } from './word-matches';

/** A word of the query. Only `name` terms must be found; the others choose between products and variants. */
export interface Term {
  kind: 'name' | 'size' | 'weak';
  weight: number;
  /** Filler, or a number that is more likely the quantity: it only breaks ties. */
  isHint?: boolean;
  /** Long enough, or in a line so plainly from a list, that it is no everyday word met by chance. */
  isDistinctive?: boolean;
  isOtherTrade?: boolean;
  matches: Matches;
}

const WEIGHTS = { name: 1, size: 0.7, weak: 0.3, remark: 0.45, hint: 0.05 };
const GARMENT_SIZES = ['s', 'm', 'l'];
/** What follows one of these describes the thing, or is a second thing: "Dycal (base + catalyst)". */
const REMARK = /[(+]| (?:for|with|and|or|و|او|مع|عشان) (?=\S)/i;

function kindOf(word: string): Term['kind'] {
  const isModel = /^[a-z]+\d{3}/.test(word);
  if (isSize(word) && !isModel) return 'size';
  return WEAK_WORDS.has(word) || FILLER.has(word) ? 'weak' : 'name';
}

/** How many of the line's words come before its remarks. */
function wordsBeforeRemark(text: string): number {
  const at = text.search(REMARK);
  const before = at < 0 ? [] : typedWords(text.slice(0, at));
  return before.some((word) => kindOf(word) === 'name' && word.length > 2) ? before.length : Infinity;
}

/** Turns what was typed into terms, each with the catalog words that it may mean. */
export function readQuery(index: ProductIndex, query: string): Term[] {
  const matcher = new WordMatcher(index.vocabulary);
  const text = fixLayout(matcher, cleanTyped(query).replace(/\s+/g, ' '));
  const line = parseListLine(text);
  const spelt = writeSpeltWords(normalise(line.text), (word) => index.phrasesByWord.has(word));
  const typed = typedWords(spelt).slice(0, MOST_WORDS);
  const isListLine = line.text !== text || typed.length > 2;
  const firstRemark = wordsBeforeRemark(spelt);
  const words = typed.flatMap((whole, at) =>
    splitWord(index, matcher, whole, at === typed.length - 1).map((word) => ({
      word,
      isRemark: at >= firstRemark,
    })),
  );

  const terms = words.map(({ word, isRemark }, at): Term => {
    const isLast = at === words.length - 1;
    const kind = kindOf(word);
    // Filler still counts for a little, where it is part of a name ("one shade") or the start of one.
    if (FILLER.has(word)) {
      const matches = isLast && words.length <= 2 ? matcher.match(word, true) : matcher.sameWords(word);
      return { kind, weight: WEIGHTS.hint, isHint: true, matches: new Map(matches) };
    }
    const matches = new Map(matcher.match(word, isLast));
    const isMeasure =
      words[at + 1]?.word === 'of' ||
      (word.length > 3 && GARMENT_SIZES.some((size) => (matches.get(size) ?? 0) > 0.8));
    if (isMeasure && kind === 'name') return { kind: 'weak', weight: WEIGHTS.size, matches };
    if (isRemark && kind === 'name') return { kind: 'weak', weight: WEIGHTS.remark, matches };
    return {
      kind,
      weight: WEIGHTS[kind],
      matches,
      isDistinctive: isListLine || word.length >= (isArabic(word) ? 5 : 6),
      isOtherTrade: OTHER_TRADES.has(word),
    };
  });
  for (let at = 1; at < words.length; at++) {
    const pair = [terms[at - 1]!.matches, terms[at]!.matches];
    joinWords(matcher, [words[at - 1]!.word, words[at]!.word], pair, at === words.length - 1);
  }
  for (const word of typedWords(line.possibleSize).filter(isSize)) {
    terms.push({ kind: 'size', weight: WEIGHTS.hint, isHint: true, matches: matcher.match(word, false) });
  }
  return terms;
}
