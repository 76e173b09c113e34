import { findFamilies, productCandidate } from './candidates';
import { LabelFitter } from './labels';
import type { Entry, ProductIndex } from './product-index';
import type { Query } from './query';
import { isConvincing, tally, type Tally } from './scoring';
import { positionIn, shortlist } from './shortlist';
import { unsoldKindMeant, standsInFor } from './unsold';

export interface Ranked {
  position: number;
  entry: Entry;
  tally: Tally;
}

export interface Selection {
  /** Absent if every product will do. */
  accepts?: (position: number) => boolean;
  isInStock: (ranked: Ranked) => boolean;
  limit: number;
}

/** However few results are wanted, this many products are scored in full. */
const FEWEST_SCORED = 60;
/** The search for products that convince and are in stock ends at this many times the number wanted. */
const PATIENCE = 3;
/** Results that score under this share of the best one are left out. */
const LEAST_SHARE_OF_BEST = 0.63;

/** Scores the products that account for enough of the query. They are in no order. */
export function rank(index: ProductIndex, query: Query, { accepts, isInStock, limit }: Selection): Ranked[] {
  const families = findFamilies(index, query);
  const familyScores = new Map<number, number>();
  const [sold, unsold]: [Tally[], Tally[]] = [[], []];
  families.forEach((candidate, id) => {
    const total = tally(query, candidate, null);
    const isSold = candidate.family.members.length > 0;
    if (isSold) familyScores.set(id, total.score);
    if (isConvincing(query, total)) (isSold ? sold : unsold).push(total);
  });

  const likeliest = shortlist(index, query, families, familyScores, accepts);
  const fitter = new LabelFitter(query);
  const wanted = Math.max(limit, FEWEST_SCORED);
  const ranked: Ranked[] = [];
  let [stocked, bestScore] = [0, 0];
  for (let i = 0; i < likeliest.length && i < PATIENCE * wanted && stocked < wanted; i++) {
    const position = positionIn(likeliest[i]!);
    const entry = index.entries[position]!;
    const candidate = productCandidate(entry, families.get(entry.family.id), query);
    const total = tally(query, candidate, fitter.fit(entry.range, candidate.qualities));
    if (i >= wanted && total.score < LEAST_SHARE_OF_BEST * bestScore) break;
    if (!isConvincing(query, total)) continue;
    if (total.score > bestScore) bestScore = total.score;
    ranked.push({ position, entry, tally: total });
    if (isInStock(ranked[ranked.length - 1]!)) stocked++;
  }

  const meant = unsoldKindMeant(unsold, [...sold, ...ranked.map((one) => one.tally)]);
  const kept = meant ? ranked.filter((one) => standsInFor(meant, one.entry, one.tally)) : ranked;
  return kept.filter((one) => one.tally.score >= LEAST_SHARE_OF_BEST * bestScore);
}
