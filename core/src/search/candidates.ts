import type { Field, Phrase } from './phrases';
import type { Entry, Family, ProductIndex } from './product-index';
import type { Query } from './query';

/** How well the text of a family, or of a product and its family, fits a query. */
export interface Candidate {
  family: Family;
  /** For each term, the quality of its best match here. */
  qualities: number[];
  /** The weight of the query's words in the likest name or term, scaled by how much of it they are. */
  likeness: number;
  /** The query has the head noun of a name, so this is the thing itself, not its accessory. */
  isNamed: boolean;
  /** Some name, term or the brand is in the query in full. */
  hasWholePhrase: boolean;
  /** The terms, as bits, that the product's own words answer. */
  ownTerms: number;
  /** The query's word that begins one of the kind's trade names. */
  tradeWord: string | undefined;
  /** The product itself has that trade name. */
  isThatLine: boolean;
  typical: number;
}

/** A trade name of the kind says that a product is like the one asked for, not that it is the one. */
const FIELD_WEIGHTS: Record<Field, number> = { name: 1, term: 1, brand: 1, trade: 0.78, shelf: 0.7 };
const LIKENESS_WEIGHTS: Record<Field, number> = { name: 1, term: 1, brand: 0.4, trade: 0.1, shelf: 0.4 };
/** A category counts for more when the query has its whole name. */
const WHOLE_CATEGORY = 0.85;
const HEAD_SHARE = 0.25;

export function blankCandidate(family: Family, { terms }: Query): Candidate {
  const qualities = new Array<number>(terms.length).fill(0);
  return {
    family,
    qualities,
    likeness: 0,
    isNamed: false,
    hasWholePhrase: false,
    ownTerms: 0,
    tradeWord: undefined,
    isThatLine: false,
    typical: 0,
  };
}

/** Adds to a candidate what one of its phrases has of the query, and gives those terms as bits. */
function weigh(candidate: Candidate, { field, words, length, head }: Phrase, query: Query): number {
  const { meanings } = query;
  let found = 0;
  let covered = 0;
  let answered = 0;
  let hasHead = false;
  let isTelling = false;
  for (let i = 0; i < words.length; i++) {
    const meaning = meanings.get(words[i]!);
    if (meaning === undefined) continue;
    if (words[i] === head) hasHead = true;
    if (answered & meaning.mask) continue;
    answered |= meaning.mask;
    if (meaning.isNeeded) isTelling = true;
    if (meaning.isSize) continue;
    found += meaning.weight;
    covered++;
  }
  // "Plus" alone says nothing of "SDR Plus".
  if (answered === 0 || (field === 'trade' && !meanings.has(words[0]!) && 2 * covered <= length)) return 0;

  const share = covered < length ? covered / length : 1;
  const weight = field === 'shelf' && share === 1 ? WHOLE_CATEGORY : FIELD_WEIGHTS[field];
  const { qualities } = candidate;
  for (let i = 0; i < words.length; i++) {
    const meaning = meanings.get(words[i]!);
    if (meaning === undefined) continue;
    const quality = meaning.quality * weight;
    const { places } = meaning;
    for (let j = 0; j < places.length; j++)
      if (quality > qualities[places[j]!]!) qualities[places[j]!] = quality;
  }
  const likeness = LIKENESS_WEIGHTS[field] * found * ((1 - HEAD_SHARE) * share + (hasHead ? HEAD_SHARE : 0));
  if (likeness > candidate.likeness) candidate.likeness = likeness;
  if (!isTelling) return answered;
  if (field === 'trade' && meanings.get(words[0]!)?.isInKindName === false) candidate.tradeWord = words[0];
  if (hasHead && field === 'name') candidate.isNamed = true;
  if (share === 1 && field !== 'shelf' && (field !== 'brand' || covered === query.terms.length))
    candidate.hasWholePhrase = true;
  return answered;
}

/** The families that have one of the query's leading words, by their ids. */
export function findFamilies(index: ProductIndex, query: Query): Map<number, Candidate> {
  const candidates = new Map<number, Candidate>();
  // The leading words go first, so that they have made the candidates before the others add to them.
  for (const isLeading of [true, false]) {
    query.meanings.forEach((meaning, word) => {
      if (meaning.isLeading !== isLeading) return;
      const having = index.familiesByWord.get(word) ?? [];
      for (let i = 0; i < having.length; i++) {
        const { family, phrases } = having[i]!;
        let candidate = candidates.get(family.id);
        if (candidate === undefined) {
          if (!isLeading) continue;
          candidates.set(family.id, (candidate = blankCandidate(family, query)));
        }
        for (let j = 0; j < phrases.length; j++) weigh(candidate, phrases[j]!, query);
      }
    });
  }
  return candidates;
}

/** What a product's own words add to those of its family. */
export function productCandidate(
  { family, phrases, typical }: Entry,
  ofFamily: Candidate | undefined,
  query: Query,
): Candidate {
  const candidate = ofFamily
    ? { ...ofFamily, qualities: ofFamily.qualities.slice() }
    : blankCandidate(family, query);
  for (let i = 0; i < phrases.length; i++) candidate.ownTerms |= weigh(candidate, phrases[i]!, query);
  const { tradeWord } = candidate;
  candidate.isThatLine = tradeWord !== undefined && phrases[0]!.words.includes(tradeWord);
  candidate.typical = typical;
  return candidate;
}
