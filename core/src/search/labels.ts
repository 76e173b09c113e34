import type { ProductIndex } from './product-index';
import type { Term } from './query';

/** For each term, the quality of its match in a variant's label, and how many of the label's words are left. */
export interface LabelFit {
  qualities: number[];
  unmatched: number;
}

/** Fits labels to a query, each distinct label once. A label that the query does not touch gives null. */
export function labelFitter(index: ProductIndex, terms: Term[]): ((label: string) => LabelFit | null) | null {
  const touches = ({ matches }: Term): boolean =>
    [...matches.keys()].some((word) => index.labelWords.has(word));
  if (!terms.some(touches)) return null;
  const fits = new Map<string, LabelFit | null>();

  function fit(words: string[]): LabelFit | null {
    // Each word answers one term, so that "25 25" needs both #25 and 25 mm.
    const free = words.slice();
    const qualities = terms.map(({ matches }, at) => {
      let best = 0;
      let taken = -1;
      for (let i = 0; i < free.length; i++) {
        const quality = matches.get(free[i]!) ?? 0;
        if (quality > best) [best, taken] = [quality, i];
      }
      // But two terms that were joined into one word, as in "a 2", share it.
      const next = terms[at + 1];
      const isShared = next && next.kind !== terms[at]!.kind && next.matches.get(free[taken] ?? '') === best;
      if (taken >= 0 && !isShared) free.splice(taken, 1);
      return best;
    });
    return free.length < words.length ? { qualities, unmatched: free.length } : null;
  }

  return (label) => {
    let known = fits.get(label);
    if (known === undefined) fits.set(label, (known = fit(index.wordsByLabel.get(label) ?? [])));
    return known;
  };
}
