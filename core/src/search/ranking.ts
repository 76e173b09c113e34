import type { Variant } from '../api/catalog';
import { blankCandidate, findCandidates, type Candidate } from './candidates';
import { fitVariants, labelFitter, touchesLabels, type LabelFit } from './labels';
import { bestQuality } from './matches';
import type { ProductIndex } from './product-index';
import type { Term } from './query';
import { SAME_WORD } from './word-matches';

export type SizeFit = 'only' | 'named' | 'usual' | 'missing' | 'notSold';

export interface Ranked {
  position: number;
  /** The variants that fit the query best; all of them if it names no size. */
  variants: Variant[];
  score: number;
  confidence: number;
  size: SizeFit;
}

const BONUS = { likeness: 0.4, named: 0.06, staple: 0.012, leftInLabel: -0.02, missedSize: -0.1 };
/** A word in a label counts for less than in a name, and a number in a name for less than in a label. */
const OUT_OF_PLACE = 0.85;
/** A word that matches this well is no accident. */
const SURE = 0.84;
/** Only a word's own start, or the word itself, matches this well. */
const HALF_TYPED = 0.88;
const DOUBTFUL = 0.55;

/** What a product has of a query. `needed` covers the terms that say what is wanted. */
interface Tally {
  found: number;
  needed: { count: number; sum: number; best: number; missing: number; isDistinctive: boolean };
  /** The weight of the words that the product's own text has to account for. */
  wantedOfText: number;
  missesSize: boolean;
}

function tally(
  terms: Term[],
  neededKind: Term['kind'],
  { qualities }: Candidate,
  fit: LabelFit | null,
): Tally {
  const needed = { count: 0, sum: 0, best: 0, missing: 0, isDistinctive: false };
  const total = { found: 0, needed, wantedOfText: 0, missesSize: false };
  for (let at = 0; at < terms.length; at++) {
    const { kind, weight, isHint, isDistinctive } = terms[at]!;
    const inText = qualities[at]! * (kind === 'size' ? OUT_OF_PLACE : 1);
    const inLabel = (fit?.qualities[at] ?? 0) * (kind === 'size' ? 1 : OUT_OF_PLACE);
    const quality = inText > inLabel ? inText : inLabel;
    total.found += weight * quality;
    if (kind !== 'size' && inText >= inLabel) total.wantedOfText += weight;
    if (kind === 'size' && !isHint && quality === 0) total.missesSize = true;
    if (kind !== neededKind) continue;
    needed.count++;
    needed.sum += quality;
    if (quality > needed.best) needed.best = quality;
    if (quality === 0) needed.missing++;
    if (isDistinctive && quality > SURE + 0.02) needed.isDistinctive = true;
  }
  return total;
}

/** Tells a match from a coincidence: the looser the words, the more of a product's name they must make up. */
function isConvincing(
  { count, sum, best, missing, isDistinctive }: Tally['needed'],
  candidate: Candidate,
  isFirm: boolean,
): boolean {
  const mean = sum / count;
  // "Composite" with an unknown brand is still composite, but a kitchen knife is no wax knife.
  if (candidate.hasWholePhrase && isDistinctive) return mean >= 0.3;
  const isMostOfQuery = mean >= 0.52;
  const isSalient = candidate.hasWholePhrase || candidate.isNamed;
  // A lone word has no neighbour to bear it out.
  if (count === 1) return best >= (isSalient ? 0.755 : isFirm ? SURE : HALF_TYPED);
  if (!isSalient) return isMostOfQuery && sum / (count - missing) >= SURE;
  return isMostOfQuery && (best >= 0.8 || (missing === 0 && mean >= 0.72));
}

/** A query with another trade's word in it must name the product, or say which accessory it wants. */
function outweighsOtherTrade({ count, best }: Tally['needed'], candidate: Candidate): boolean {
  return count === 1 ? candidate.isNamed && best >= SAME_WORD : candidate.isNamed || candidate.hasWholePhrase;
}

/** Scores every product that accounts for enough of the query. */
export function rank(index: ProductIndex, terms: Term[], accepts: (position: number) => boolean): Ranked[] {
  const neededKind = (['name', 'weak', 'size'] as const).find((kind) =>
    terms.some((term) => term.kind === kind && (kind !== 'weak' || !term.isHint || terms.length === 1)),
  );
  if (!neededKind) return [];
  const fitLabel = labelFitter(index, terms);
  // Long words, and words spelt exactly, are seldom matched by chance.
  const isFirm = terms.some(
    (term) => term.kind === neededKind && (term.isDistinctive || bestQuality(term.matches) === 1),
  );
  const totalWeight = terms.reduce((sum, term) => sum + term.weight, 0);

  const score = (candidates: Candidate[]): Ranked[] => {
    const ranked: Ranked[] = [];
    let isSoldHere = !terms.some((term) => term.isOtherTrade);
    for (const candidate of candidates) {
      const { position } = candidate;
      if (!accepts(position)) continue;
      const all = index.products[position]!.variants;
      const { variants, fit } = fitVariants(all, candidate.qualities, terms, fitLabel);
      const { found, needed, wantedOfText, missesSize } = tally(terms, neededKind, candidate, fit);
      if (!isConvincing(needed, candidate, isFirm)) continue;
      isSoldHere ||= outweighsOtherTrade(needed, candidate);
      const likeness = Math.min(1, candidate.likeness / (wantedOfText || 1));
      const confidence = (needed.sum / needed.count) * (0.85 + 0.15 * Math.min(1, 2 * likeness));
      ranked.push({
        position,
        variants,
        size: all.length === 1 ? 'only' : missesSize ? 'notSold' : fit ? 'named' : 'missing',
        score:
          found / totalWeight +
          BONUS.likeness * likeness +
          BONUS.named * Number(candidate.isNamed) +
          BONUS.staple * index.staples[position]! +
          BONUS.missedSize * Number(missesSize) +
          BONUS.leftInLabel * Math.min(1, fit?.unmatched ?? 0),
        confidence: missesSize && all.length > 1 ? Math.min(confidence, DOUBTFUL) : confidence,
      });
    }
    return isSoldHere ? ranked : [];
  };

  const ranked = score(findCandidates(index, terms, neededKind));
  if (
    ranked.length > 0 ||
    !terms.every((term) => term.isHint || touchesLabels(index, term, term.isDistinctive ? 0.87 : 1))
  )
    return ranked;
  // Nothing but a label, as in "hollenback" or "TR-13".
  return score(index.products.map((_, position) => blankCandidate(position, terms)));
}
