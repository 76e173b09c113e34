import type { Kind } from '../kinds/kind';
import { normalise } from '../search/text';

/** The kinds whose names, or else whose other terms, hold every word. Short names come first. */
export function findKinds(kinds: Kind[], query: string): Kind[] {
  const words = normalise(query).split(/\s+/).filter(Boolean);
  const holdsAll = (texts: string[]): boolean => {
    const text = normalise(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
  return kinds
    .filter(({ nameEn, nameAr, terms, tradeNames }) => holdsAll([nameEn, nameAr, ...terms, ...tradeNames]))
    .map((kind) => ({ kind, rank: holdsAll([kind.nameEn, kind.nameAr]) ? 0 : 1 }))
    .sort((a, b) => a.rank - b.rank || a.kind.nameEn.length - b.kind.nameEn.length)
    .map(({ kind }) => kind);
}
