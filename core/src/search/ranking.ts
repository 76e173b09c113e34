import type { Variant } from '../api/catalog';
import { findCandidates, type Candidate } from './candidates';
import { labelFitter, type LabelFit } from './labels';
import type { ProductIndex } from './product-index';
import type { Term } from './query';

export interface Ranked {
  position: number;
  /** The variants that fit the query best; all that are on sale if it names no size. */
  variants: Variant[];
  score: number;
  confidence: number;
}

const LIKENESS_BONUS = 0.4;
const NAMED_BONUS = 0.08;
/** A word in a label counts for less than the same word in a name: "silicone" is not first a bib clip. */
const LABEL_WEIGHT = 0.85;
/** The share of the query's words, by quality, that a result must have. */
const LEAST_COVERAGE = 0.52;
/** Less will do where the words that it has are a whole name: "composite" with an unknown brand. */
const LEAST_COVERAGE_BY_PHRASE = 0.3;
const DOUBTFUL = 0.55;

function fitVariants(
  variants: Variant[],
  { qualities }: Candidate,
  terms: Term[],
  fitLabel: (label: string) => LabelFit | null,
): { variants: Variant[]; fit: LabelFit | null } {
  let best = { variants, fit: null as LabelFit | null };
  let bestGain = 0;
  for (const variant of variants) {
    const fit = variant.active ? fitLabel(variant.label) : null;
    if (!fit) continue;
    let gain = -0.001 * fit.unmatched;
    for (let at = 0; at < terms.length; at++) {
      gain += terms[at]!.weight * fit.qualities[at]! * (qualities[at]! > 0.8 ? 0.3 : 1);
    }
    if (gain === bestGain) best.variants.push(variant);
    else if (gain > bestGain) [best, bestGain] = [{ variants: [variant], fit }, gain];
  }
  return best;
}

/** Scores every product that accounts for enough of the query. */
export function rank(index: ProductIndex, terms: Term[], accepts: (position: number) => boolean): Ranked[] {
  const fitLabel = labelFitter(index, terms);
  const needed = ['name', 'weak', 'size'].find((kind) => terms.some((term) => term.kind === kind));
  const weightOf = (some: Term[]): number => some.reduce((sum, term) => sum + term.weight, 0);
  const neededWeight = weightOf(terms.filter((term) => term.kind === needed));
  const totalWeight = weightOf(terms);
  const ranked: Ranked[] = [];

  for (const candidate of findCandidates(index, terms)) {
    const { position, qualities, likeness, isNamed, hasWholePhrase } = candidate;
    // A size or a lone letter is no reason to show a product.
    if (!terms.some((term, at) => term.kind === needed && qualities[at]! > 0) || !accepts(position)) continue;
    const all = index.products[position]!.variants;
    const { variants, fit } = fitLabel
      ? fitVariants(all, candidate, terms, fitLabel)
      : { variants: all, fit: null };
    let found = 0;
    let foundNeeded = 0;
    let missesSize = false;
    for (let at = 0; at < terms.length; at++) {
      const { kind, weight } = terms[at]!;
      const inLabel = fit?.qualities[at] ?? 0;
      const quality =
        kind === 'size'
          ? Math.max(0.8 * qualities[at]!, inLabel)
          : Math.max(qualities[at]!, LABEL_WEIGHT * inLabel);
      found += weight * quality;
      if (kind === needed) foundNeeded += weight * quality;
      if (kind === 'size' && weight > 0.5 && quality === 0) missesSize = true;
    }
    const coverage = foundNeeded / neededWeight;
    if (coverage < (hasWholePhrase ? LEAST_COVERAGE_BY_PHRASE : LEAST_COVERAGE)) continue;
    const confidence = coverage * (0.85 + 0.15 * Math.min(1, 2 * likeness));
    ranked.push({
      position,
      variants,
      score: found / totalWeight + LIKENESS_BONUS * likeness + (isNamed ? NAMED_BONUS : 0),
      confidence: missesSize && all.length > 1 ? Math.min(confidence, DOUBTFUL) : confidence,
    });
  }
  return ranked;
}
