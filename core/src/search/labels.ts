import type { Query } from './query';
import type { Label, Range } from './ranges';

/** The labels of a range that add most to a query. */
export interface RangeFit {
  /** Places in the range. */
  places: number[];
  /** For each term, the quality of its match in these labels. */
  qualities: number[];
  /** How many words of such a label the query lacks. */
  unmatched: number;
}

type LabelFit = Omit<RangeFit, 'places'>;

function fitLabel({ words }: Label, { terms, meanings }: Query): LabelFit | null {
  let isTouched = false;
  for (let i = 0; i < words.length; i++) if (meanings.has(words[i]!)) isTouched = true;
  if (!isTouched) return null;
  // Each word answers one term, so that "25 25" needs both #25 and 25 mm.
  const free = words.slice();
  const qualities: number[] = [];
  for (let at = 0; at < terms.length; at++) {
    const { matches, kind } = terms[at]!;
    let best = 0;
    let taken = -1;
    for (let i = 0; i < free.length; i++) {
      const quality = matches.get(free[i]!) ?? 0;
      if (quality <= best) continue;
      best = quality;
      taken = i;
    }
    qualities.push(best);
    if (best === 0) continue;
    // But two terms that were joined into one word, as in "a 2", share it.
    const next = terms[at + 1];
    if (!(next && next.kind !== kind && next.matches.get(free[taken]!) === best)) free.splice(taken, 1);
  }
  // "A2" alone is the body shade, not the enamel.
  return { qualities, unmatched: free.length - Number(free.includes('body')) };
}

/** Fits labels to one query, each distinct label and range once. */
export class LabelFitter {
  private readonly labelFits = new Map<Label, LabelFit | null>();
  private readonly rangeFits = new Map<Range, (RangeFit | null)[]>();

  constructor(private readonly query: Query) {}

  /** `inText` is what the product's text has matched already. Null if no label has any of the query. */
  fit(range: Range, inText: number[]): RangeFit | null {
    if (!this.query.touchesLabels) return null;
    let matched = 0;
    for (let at = 0; at < inText.length; at++) if (inText[at]! > 0.8) matched |= 1 << at;
    let fits = this.rangeFits.get(range);
    if (!fits) this.rangeFits.set(range, (fits = []));
    if (fits[matched] === undefined) fits[matched] = this.bestLabels(range, matched);
    return fits[matched] ?? null;
  }

  private bestLabels({ labels }: Range, matched: number): RangeFit | null {
    const { terms } = this.query;
    let best: RangeFit | null = null;
    let bestGain = 0;
    for (let place = 0; place < labels.length; place++) {
      const label = labels[place]!;
      let fit = this.labelFits.get(label);
      if (fit === undefined) this.labelFits.set(label, (fit = fitLabel(label, this.query)));
      if (fit === null) continue;
      let gain = -0.001 * fit.unmatched;
      for (let at = 0; at < terms.length; at++) {
        gain += terms[at]!.weight * fit.qualities[at]! * (matched & (1 << at) ? 0.3 : 1);
      }
      if (gain === bestGain) best?.places.push(place);
      if (gain <= bestGain) continue;
      best = { places: [place], qualities: fit.qualities, unmatched: fit.unmatched };
      bestGain = gain;
    }
    return best;
  }
}
