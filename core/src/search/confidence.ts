import type { ProductIndex } from './product-index';
import type { Query } from './query';
import type { Ranked } from './ranking';

/** The most confidence that a doubtful result has. */
export const DOUBTFUL = 0.55;
/** Scores this close leave it open which was meant. */
const TIE = 0.02;

/** The score that results of two different shelves both reach, as the spatulas of clinic and lab do for "spatula". */
function tiedScore(ranked: Ranked[]): number {
  const shelfOf = ({ entry }: Ranked): number => entry.product.categoryId;
  const rival = ranked.find((other) => shelfOf(other) !== shelfOf(ranked[0]!));
  return rival ? rival.tally.score + TIE : 0;
}

/** How sure it is, from 0 to 1, that each product is the one meant. `ranked` is best first. */
export function confidenceRater(
  index: ProductIndex,
  query: Query,
  ranked: Ranked[],
): (one: Ranked) => number {
  const tied = tiedScore(ranked);
  const brandPlaces = query.terms.flatMap(({ kind, word }, at) =>
    kind === 'name' && index.brandWords.has(word) && !index.familiesByWord.has(word) ? at : [],
  );
  return ({ tally: { candidate, score, mean, own, likeness } }) => {
    const confidence = mean * (0.85 + 0.15 * Math.min(1, 2 * likeness));
    const restsOnGuess = candidate.family.isGuess && own < 0.5;
    const lacksBrand = brandPlaces.some((at) => candidate.qualities[at] === 0);
    return score < tied || restsOnGuess || lacksBrand ? Math.min(confidence, DOUBTFUL) : confidence;
  };
}
