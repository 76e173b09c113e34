import { cleanTyped } from '../digits';
import { fixLayout } from './keyboard';
import { writeSpeltWords } from './letter-names';
import { parseListLine } from '../quantities/list-line';
import type { Matches } from './matches';
import { isInPhrases, type ProductIndex } from './product-index';
import { FILLER, SPOKEN_FORMS, WEAK_WORDS } from './spoken';
import { isArabic, isSize, normalise, sizeShape } from './text';
import { MOST_WORDS, typedWords } from './typed-words';
import { joinWords, splitWord } from './word-breaks';
import type { WordMatcher } from './word-matches';

/** A word of the query. Only `name` terms must be found; the others choose between products and variants. */
export interface Term {
  word: string;
  kind: 'name' | 'size' | 'weak';
  weight: number;
  /** Filler, or a number that is more likely the quantity: it only breaks ties. */
  isHint?: boolean;
  /** Long enough, or in a line so plainly from a list, that it is no everyday word met by chance. */
  isDistinctive?: boolean;
  /** The sort of size that it names, if it names one. */
  shape?: string;
  matches: Matches;
}

const WEIGHTS = { name: 1, size: 0.7, weak: 0.3, remark: 0.45, hint: 0.05 };
/** A term has a bit in a mask of sixteen. */
const MOST_TERMS = 16;
const OPACITIES = new Set(['body', 'dentin', 'enamel']);
const DESCRIBING = new Set(SPOKEN_FORMS.flatMap(({ form, meanings }) => [form, ...meanings]));
const WORDED_SIZES = ['long', 'short', 'upper', 'lower'];
const GARMENT_SIZES = ['s', 'm', 'l'];
/** What follows one of these describes the thing, or is a second thing: "Dycal (base + catalyst)". */
const REMARK = /[(+]| (?:for|with|and|or|و|او|مع|عشان) (?=\S)/i;

function kindOf(word: string): Term['kind'] {
  const isModel = /^[a-z]+\d{3}/.test(word);
  if ((isSize(word) && !isModel) || /^x+[sl]$/.test(word)) return 'size';
  return WEAK_WORDS.has(word) || FILLER.has(word) ? 'weak' : 'name';
}

/** How many of the line's words come before its remarks. */
function wordsBeforeRemark(text: string): number {
  const at = text.search(REMARK);
  const before = at < 0 ? [] : typedWords(text.slice(0, at));
  // "Upper and lower trays" has named nothing before its "and".
  return before.some((word) => kindOf(word) === 'name' && word.length > 2 && !DESCRIBING.has(word))
    ? before.length
    : Infinity;
}

/** Turns what was typed into terms, each with the catalog words that it may mean. */
export function readTerms(
  index: ProductIndex,
  matcher: WordMatcher,
  query: string,
  isFinished: boolean,
): Term[] {
  const text = fixLayout(matcher, cleanTyped(query).replace(/\s+/g, ' '));
  const line = parseListLine(text);
  const spelt = writeSpeltWords(normalise(line.text), (word) => isInPhrases(index, word));
  const typed = typedWords(spelt).slice(0, MOST_WORDS);
  const isListLine = line.text !== text || typed.length > 2;
  const firstRemark = wordsBeforeRemark(spelt);
  const words = typed.flatMap((whole, at) =>
    splitWord(index, matcher, whole, !isFinished && at === typed.length - 1).map((word) => ({
      word,
      isRemark: at >= firstRemark,
    })),
  );

  const lastOpen = isFinished ? -1 : words.length - 1;
  const terms = words.map(({ word, isRemark }, at): Term => {
    const isLast = at === lastOpen;
    const kind = kindOf(word);
    // Filler still counts for a little, where it is part of a name ("one shade") or the start of one.
    if (FILLER.has(word)) {
      const matches = isLast && words.length <= 2 ? matcher.match(word, true) : matcher.sameWords(word);
      return { word, kind, weight: WEIGHTS.hint, isHint: true, matches: new Map(matches) };
    }
    const matches = new Map(matcher.match(word, isLast));
    const isLetterSize = word.length > 3 && GARMENT_SIZES.some((size) => (matches.get(size) ?? 0) > 0.8);
    const shape = sizeShape(
      isLetterSize ? 'm' : (WORDED_SIZES.find((size) => (matches.get(size) ?? 0) > 0.9) ?? word),
    );
    const isOpacity = OPACITIES.has(word) && sizeShape(words[at - 1]?.word ?? '') === 'shade';
    const isMeasure = isLetterSize || isOpacity || words[at + 1]?.word === 'of';
    if (isMeasure && kind === 'name') return { word, kind: 'weak', weight: WEIGHTS.size, shape, matches };
    if (isRemark && kind === 'name') return { word, kind: 'weak', weight: WEIGHTS.remark, matches };
    return {
      word,
      shape,
      kind,
      weight: WEIGHTS[kind],
      matches,
      isDistinctive: isListLine || word.length >= (isArabic(word) ? 5 : 6),
    };
  });
  for (let at = 1; at < words.length; at++) {
    const pair = [terms[at - 1]!.matches, terms[at]!.matches];
    joinWords(matcher, [words[at - 1]!.word, words[at]!.word], pair, at === lastOpen);
  }
  for (const word of typedWords(line.possibleSize).filter(isSize)) {
    terms.push({
      word,
      kind: 'size',
      weight: WEIGHTS.hint,
      isHint: true,
      matches: matcher.match(word, false),
    });
  }
  return terms.slice(0, MOST_TERMS);
}
