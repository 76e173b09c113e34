import { bestQuality } from './matches';
import type { ProductIndex } from './product-index';
import { readTerms, type Term } from './terms';
import type { WordMatcher } from './word-matches';

/** What a word of the catalog is to a query. It answers the term that fits it best, or two that were joined into it. */
export interface Meaning {
  /** The places of those terms, and the same as bits. */
  places: number[];
  mask: number;
  quality: number;
  /** The terms' weight times the quality. */
  weight: number;
  isSize: boolean;
  isNeeded: boolean;
  isInKindName: boolean;
  /** It merely begins with the one or two letters that were typed. */
  isFaint: boolean;
  /** Whatever has it is worth scoring. Other words only add to what these have found. */
  isLeading: boolean;
}

export interface Query {
  terms: Term[];
  meanings: Map<string, Meaning>;
  /** The terms of this kind say what is wanted. */
  neededKind: Term['kind'];
  neededCount: number;
  weight: number;
  /** It has a long word, or one spelt exactly, and those are seldom matched by chance. */
  isFirm: boolean;
  touchesLabels: boolean;
  /** It may be nothing but a label, as "hollenback" and "TR-13" are. */
  isAllLabel: boolean;
}

function meaningsOf({ kindNameWords }: ProductIndex, terms: Term[], needed: Term[]): Map<string, Meaning> {
  // One or two letters begin too many words to find anything by.
  const long = needed.filter(({ word }) => word.length > 2);
  const leading = long.length > 0 ? long : needed;
  const meanings = new Map<string, Meaning>();
  terms.forEach((term, at) => {
    const [isNeeded, isLeading, isSize] = [
      needed.includes(term),
      leading.includes(term),
      term.kind === 'size',
    ];
    term.matches.forEach((quality, word) => {
      const known = meanings.get(word);
      const weight = term.weight * quality;
      if (!known || quality > known.quality) {
        meanings.set(word, {
          places: [at],
          mask: 1 << at,
          quality,
          weight,
          isSize,
          isNeeded,
          isLeading,
          isFaint: term.word.length < 3 && word.length > 2 && !isSize && term.shape === undefined,
          isInKindName: kindNameWords.has(word),
        });
      } else if (quality === known.quality) {
        known.places.push(at);
        known.mask |= 1 << at;
        known.weight += weight;
        known.isSize &&= isSize;
        known.isNeeded ||= isNeeded;
        known.isLeading ||= isLeading;
      }
    });
  });
  return meanings;
}

/** Null if the text says nothing to look for. */
export function readQuery(
  index: ProductIndex,
  matcher: WordMatcher,
  text: string,
  isFinished: boolean,
): Query | null {
  const terms = readTerms(index, matcher, text, isFinished);
  const neededKind = (['name', 'weak', 'size'] as const).find((kind) =>
    terms.some((term) => term.kind === kind && (kind !== 'weak' || !term.isHint || terms.length === 1)),
  );
  if (!neededKind) return null;
  const needed = terms.filter(({ kind }) => kind === neededKind);
  const inLabels = terms.map(({ matches }) => {
    let best = 0;
    matches.forEach((quality, word) => {
      if (quality > best && index.entriesByLabelWord.has(word)) best = quality;
    });
    return best;
  });
  return {
    terms,
    meanings: meaningsOf(index, terms, needed),
    neededKind,
    neededCount: needed.length,
    weight: terms.reduce((sum, term) => sum + term.weight, 0),
    isFirm: needed.some((term) => term.isDistinctive || bestQuality(term.matches) === 1),
    touchesLabels: inLabels.some((quality) => quality > 0),
    isAllLabel: terms.every((term, at) => term.isHint || inLabels[at]! >= (term.isDistinctive ? 0.87 : 1)),
  };
}
