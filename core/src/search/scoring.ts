import type { Candidate } from './candidates';
import type { RangeFit } from './labels';
import type { Query } from './query';

const BONUS = {
  likeness: 0.4,
  named: 0.06,
  ownWords: 0.015,
  ownSize: 0.05,
  thatLine: 0.06,
  typical: 0.01,
  guess: -0.12,
  staple: 0.012,
  leftInLabel: -0.02,
  missedSize: -0.15,
};
/** A word in a label counts for less than in a name, and a number in a name for less than in a label. */
const OUT_OF_PLACE = 0.85;
/** A word that matches this well is no accident. */
const SURE = 0.84;
/** Only a word's own start, or the word itself, matches this well. */
const HALF_TYPED = 0.88;

/** What a candidate has of a query. The qualities are those of the needed terms, which say what is wanted. */
export interface Tally {
  candidate: Candidate;
  fit: RangeFit | null;
  score: number;
  /** From 0 to 1: how much of some name or term the query is. */
  likeness: number;
  /** The share of the query that is in the product's own words. */
  own: number;
  mean: number;
  best: number;
  worst: number;
  /** The mean without the terms that it lacks altogether. */
  meanOfFound: number;
  isDistinctive: boolean;
}

export function tally(
  { terms, neededKind, weight: totalWeight }: Query,
  candidate: Candidate,
  fit: RangeFit | null,
): Tally {
  const { qualities } = candidate;
  let found = 0;
  let own = 0;
  let ownSize = 0;
  let wantedOfText = 0;
  let count = 0;
  let missing = 0;
  let sum = 0;
  let best = 0;
  let worst = 1;
  let missesSize = false;
  let isDistinctive = false;
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]!;
    const isSize = term.kind === 'size';
    const inText = isSize ? qualities[at]! * OUT_OF_PLACE : qualities[at]!;
    const inLabel = fit === null ? 0 : isSize ? fit.qualities[at]! : fit.qualities[at]! * OUT_OF_PLACE;
    const quality = inText > inLabel ? inText : inLabel;
    found += term.weight * quality;
    if (candidate.ownTerms & (1 << at)) {
      own += term.weight;
      if (term.shape !== undefined) ownSize += term.weight;
    }
    if (!isSize && inText >= inLabel) wantedOfText += term.weight;
    if (isSize && !term.isHint && quality === 0) missesSize = true;
    if (term.kind !== neededKind) continue;
    count++;
    sum += quality;
    if (quality > best) best = quality;
    if (quality < worst) worst = quality;
    if (quality === 0) missing++;
    if (term.isDistinctive && quality > SURE + 0.02) isDistinctive = true;
  }
  // A kind may be called by its best-known line, "Fuji", but the product of that name comes first.
  const isThatLine = candidate.isThatLine && own >= wantedOfText;
  const likeness = isThatLine ? worst : Math.min(1, candidate.likeness / (wantedOfText || 1));
  const score =
    (found + BONUS.ownWords * own + BONUS.ownSize * ownSize) / totalWeight +
    BONUS.typical * candidate.typical +
    (isThatLine ? BONUS.thatLine : 0) +
    BONUS.likeness * likeness +
    (candidate.family.isGuess ? BONUS.guess * (1 - own / totalWeight) : 0) +
    BONUS.staple * candidate.family.staple +
    (candidate.isNamed ? BONUS.named : 0) +
    (missesSize ? BONUS.missedSize : 0) +
    (fit !== null && fit.unmatched > 0 ? BONUS.leftInLabel : 0);
  const meanOfFound = sum / (count - missing);
  return {
    candidate,
    fit,
    score,
    likeness,
    own: own / totalWeight,
    mean: sum / count,
    best,
    worst,
    meanOfFound,
    isDistinctive,
  };
}

/** Tells a match from a coincidence: the looser the words, the more of a name they must make up. */
export function isConvincing({ neededCount, isFirm }: Query, total: Tally): boolean {
  const { candidate, mean, best } = total;
  // "Composite" with an unknown brand is still composite, but a kitchen knife is no wax knife.
  if (candidate.hasWholePhrase && total.isDistinctive) return mean >= 0.3;
  const isMostOfQuery = mean >= 0.52;
  const isSalient = candidate.hasWholePhrase || candidate.isNamed;
  // A lone word has no neighbour to bear it out.
  if (neededCount === 1) return best >= (isSalient ? 0.765 : isFirm ? SURE : HALF_TYPED);
  if (!isSalient) return isMostOfQuery && total.meanOfFound >= SURE;
  return isMostOfQuery && (best >= 0.8 || (total.worst > 0 && mean >= 0.72));
}
