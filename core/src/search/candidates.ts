import type { Field, Phrase, ProductIndex } from './product-index';
import type { Term } from './query';

/** How well a product's own text fits a query. */
export interface Candidate {
  position: number;
  /** For each term, the quality of its best match here. */
  qualities: number[];
  /** The weight of the query's words in the product's likest name or term, scaled by how much of it they are. */
  likeness: number;
  /** The query has the head noun of the product's name, so it is the thing itself, not its accessory. */
  isNamed: boolean;
  /** Some name, term or the brand of the product is in the query in full. */
  hasWholePhrase: boolean;
}

const FIELD_WEIGHTS: Record<Field, number> = { name: 1, item: 1, term: 1, brand: 1, shelf: 0.7, group: 0.7 };
/** A category counts for more when the query has its whole name. */
const WHOLE_CATEGORY = 0.85;
const HEAD_SHARE = 0.25;

interface PhraseHit {
  qualities: number[];
  words: string[];
}

function hitPhrases({ phrasesByWord }: ProductIndex, terms: Term[], order: number[]): Map<Phrase, PhraseHit> {
  const hits = new Map<Phrase, PhraseHit>();
  const none = terms.map(() => 0);
  for (const at of order) {
    for (const [word, quality] of terms[at]!.matches) {
      for (const phrase of phrasesByWord.get(word) ?? []) {
        let hit = hits.get(phrase);
        if (!hit) hits.set(phrase, (hit = { qualities: none.slice(), words: [] }));
        if (quality <= hit.qualities[at]!) continue;
        // A word answers one term, or two that were joined into it and so match it equally.
        const taken = hit.words.indexOf(word);
        if (taken >= 0 && hit.qualities[taken]! > quality) continue;
        hit.qualities[at] = quality;
        hit.words[at] = word;
      }
    }
  }
  return hits;
}

export function blankCandidate(position: number, terms: Term[]): Candidate {
  return { position, qualities: terms.map(() => 0), likeness: 0, isNamed: false, hasWholePhrase: false };
}

/** Every product that has a term of the needed kind in a name, a search term, its brand or its shelf. */
export function findCandidates(index: ProductIndex, terms: Term[], neededKind: Term['kind']): Candidate[] {
  const byPosition = new Map<number, Candidate>();
  // The needed terms go first, so that their phrases have made the candidates before the others add to them.
  const isNeeded = (at: number): number => Number(terms[at]!.kind === neededKind);
  const order = [...terms.keys()].sort((a, b) => isNeeded(b) - isNeeded(a));

  hitPhrases(index, terms, order).forEach(({ qualities, words }, phrase) => {
    let found = 0;
    let covered = 0;
    let isTelling = false;
    for (let at = 0; at < terms.length; at++) {
      const term = terms[at]!;
      if (qualities[at] === 0) continue;
      isTelling ||= term.kind === neededKind;
      if (term.kind === 'size') continue;
      found += term.weight * qualities[at]!;
      if (words.indexOf(words[at]!) === at) covered++;
    }
    const share = Math.min(1, covered / phrase.length);
    const weight = Math.max(FIELD_WEIGHTS[phrase.field], share === 1 ? WHOLE_CATEGORY : 0);
    const hasHead = phrase.head !== undefined && words.includes(phrase.head);
    const isName = phrase.field === 'name' || phrase.field === 'item';
    const isOwn = isName || phrase.field === 'term';
    const likeness = (isOwn ? 1 : 0.4) * found * ((1 - HEAD_SHARE) * share + (hasHead ? HEAD_SHARE : 0));

    for (const position of phrase.products) {
      let candidate = byPosition.get(position);
      if (!candidate) {
        if (!isTelling) continue;
        byPosition.set(position, (candidate = blankCandidate(position, terms)));
      }
      for (let at = 0; at < qualities.length; at++) {
        const quality = qualities[at]! * weight;
        if (quality > candidate.qualities[at]!) candidate.qualities[at] = quality;
      }
      if (likeness > candidate.likeness) candidate.likeness = likeness;
      if (hasHead && isTelling && isName) candidate.isNamed = true;
      if (share === 1 && isTelling && (isOwn || (phrase.field === 'brand' && covered === terms.length)))
        candidate.hasWholePhrase = true;
    }
  });
  return [...byPosition.values()];
}
