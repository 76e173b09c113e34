import type { Kind } from '@dental/core/kinds/kind';
import { normalise, wordsOf } from '@dental/core/search/text';
import { addTo, stemOf } from '@dental/core/search/vocabulary';
import { dictionary } from './dictionary';
import { once } from './once';

export interface Listing {
  /** In Arabic, English or both. */
  name: string;
  brand?: string;
  /** The shop's own heading for it. */
  category?: string;
}

export interface Recognition {
  kind: Kind | null;
  sure: boolean;
  /** Other likely kinds, best first, for a manager to pick from. */
  alternatives: Kind[];
}

const stemsOf = (text: string): string[] => wordsOf(normalise(text)).map(stemOf);

const phrasesByWord = once(() => {
  const phrases = new Map<string, { kind: Kind; words: string[] }[]>();
  for (const kind of dictionary().kinds) {
    for (const words of [kind.nameEn, kind.nameAr, ...kind.terms, ...kind.tradeNames].map(stemsOf)) {
      addTo(phrases, words[0] ?? '', { kind, words });
    }
  }
  return phrases;
});

export function recogniseKind({ name }: Listing): Recognition {
  const said = stemsOf(name);
  const found = said
    .flatMap((word) => phrasesByWord().get(word) ?? [])
    .filter(({ words }) => words.every((word) => said.includes(word)))
    .sort((a, b) => b.words.length - a.words.length);
  const [kind = null, ...others] = new Set(found.map((phrase) => phrase.kind));
  return { kind, sure: (found[0]?.words.length ?? 0) > 1, alternatives: others.slice(0, 4) };
}
