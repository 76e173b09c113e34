import type { Variant } from '../api/catalog';
import type { ProductIndex } from './product-index';
import type { Term } from './query';

/** For each term, the quality of its match in a variant's label, and how many of the label's words are left. */
export interface LabelFit {
  qualities: number[];
  unmatched: number;
}

type LabelFitter = (label: string) => LabelFit | null;

export function touchesLabels(index: ProductIndex, { matches }: Term, least = 0): boolean {
  return [...matches].some(([word, quality]) => quality >= least && index.labelWords.has(word));
}

function fitLabel(words: string[], terms: Term[]): LabelFit | null {
  if (!words.some((word) => terms.some(({ matches }) => matches.has(word)))) return null;
  // Each word answers one term, so that "25 25" needs both #25 and 25 mm.
  const free = words.slice();
  const qualities = terms.map(({ matches, kind }, at) => {
    const fits = free.map((word) => matches.get(word) ?? 0);
    const best = Math.max(0, ...fits);
    const taken = fits.indexOf(best);
    // But two terms that were joined into one word, as in "a 2", share it.
    const next = terms[at + 1];
    const isShared = next && next.kind !== kind && next.matches.get(free[taken] ?? '') === best;
    if (best > 0 && !isShared) free.splice(taken, 1);
    return best;
  });
  return { qualities, unmatched: free.length };
}

/** Fits labels to a query, each distinct label once. Null if the query names no size, shade or colour. */
export function labelFitter(index: ProductIndex, terms: Term[]): LabelFitter | null {
  if (!terms.some((term) => touchesLabels(index, term))) return null;
  const fits = new Map<string, LabelFit | null>();
  return (label) => {
    let fit = fits.get(label);
    if (fit === undefined) fits.set(label, (fit = fitLabel(index.wordsByLabel.get(label) ?? [], terms)));
    return fit;
  };
}

/** The variants whose labels add most to what the product's text (`inText`) has matched already. */
export function fitVariants(
  variants: Variant[],
  inText: number[],
  terms: Term[],
  fitOf: LabelFitter | null,
): { variants: Variant[]; fit: LabelFit | null } {
  let best = { variants, fit: null as LabelFit | null };
  if (!fitOf) return best;
  let bestGain = 0;
  for (const variant of variants) {
    const fit = variant.active ? fitOf(variant.label) : null;
    if (!fit) continue;
    let gain = -0.001 * fit.unmatched;
    for (let at = 0; at < terms.length; at++) {
      gain += terms[at]!.weight * fit.qualities[at]! * (inText[at]! > 0.8 ? 0.3 : 1);
    }
    if (gain === bestGain) best.variants.push(variant);
    else if (gain > bestGain) [best, bestGain] = [{ variants: [variant], fit }, gain];
  }
  return best;
}
