import type { Field, Phrase, ProductIndex } from './product-index';
import type { Term } from './query';

/** How well a product's own text fits a query. */
export interface Candidate {
  position: number;
  /** For each term, the quality of its best match here. */
  qualities: number[];
  /** From 0 to 1: how nearly the query is one of the product's names or terms. */
  likeness: number;
  /** The query has the head noun of the product's name, so it is the thing itself, not its accessory. */
  isNamed: boolean;
  /** Some name or term of the product is in the query in full. */
  hasWholePhrase: boolean;
}

const FIELD_WEIGHTS: Record<Field, number> = { name: 1, term: 1, brand: 1, shelf: 0.7 };
const HEAD_SHARE = 0.25;

interface PhraseHit {
  qualities: number[];
  words: string[];
}

function hitPhrases({ phrasesByWord }: ProductIndex, terms: Term[]): Map<Phrase, PhraseHit> {
  const hits = new Map<Phrase, PhraseHit>();
  const none = terms.map(() => 0);
  terms.forEach(({ matches }, at) => {
    matches.forEach((quality, word) => {
      for (const phrase of phrasesByWord.get(word) ?? []) {
        let hit = hits.get(phrase);
        if (!hit) hits.set(phrase, (hit = { qualities: none.slice(), words: [] }));
        if (quality <= hit.qualities[at]!) continue;
        hit.qualities[at] = quality;
        hit.words[at] = word;
      }
    });
  });
  return hits;
}

/** Every product that has a word of the query in a name, a search term, its brand or its shelf. */
export function findCandidates(index: ProductIndex, terms: Term[]): Candidate[] {
  const byPosition = new Map<number, Candidate>();
  const hasName = terms.some((term) => term.kind === 'name');
  const wanted = terms.reduce((sum, term) => sum + (term.kind === 'size' ? 0 : term.weight), 0) || 1;
  const none = terms.map(() => 0);

  hitPhrases(index, terms).forEach(({ qualities, words }, phrase) => {
    const weight = FIELD_WEIGHTS[phrase.field];
    let found = 0;
    let covered = 0;
    let isTelling = !hasName;
    for (let at = 0; at < terms.length; at++) {
      const term = terms[at]!;
      if (qualities[at] === 0 || term.kind === 'size') continue;
      found += term.weight * qualities[at]!;
      if (words.indexOf(words[at]!) === at) covered++;
      isTelling ||= term.kind === 'name';
    }
    const share = Math.min(1, covered / phrase.length);
    const hasHead = phrase.head !== undefined && words.includes(phrase.head);
    const isOwn = phrase.field === 'name' || phrase.field === 'term';
    const likeness =
      (isOwn ? 1 : 0.4) * (found / wanted) * ((1 - HEAD_SHARE) * share + (hasHead ? HEAD_SHARE : 0));

    for (const position of phrase.products) {
      let candidate = byPosition.get(position);
      if (!candidate) {
        candidate = { position, qualities: none.slice(), likeness: 0, isNamed: false, hasWholePhrase: false };
        byPosition.set(position, candidate);
      }
      for (let at = 0; at < qualities.length; at++) {
        const quality = qualities[at]! * weight;
        if (quality > candidate.qualities[at]!) candidate.qualities[at] = quality;
      }
      if (likeness > candidate.likeness) candidate.likeness = likeness;
      if (hasHead && isTelling && phrase.field === 'name') candidate.isNamed = true;
      if (share === 1 && isOwn && isTelling) candidate.hasWholePhrase = true;
    }
  });
  return [...byPosition.values()];
}
