/** A kind that the shop doesn't sell is scored like any other, so that its name finds nothing rather than a sound-alike. */
import type { Entry } from './product-index';
import type { Tally } from './scoring';
import { stemOf } from './vocabulary';
import { SAME_WORD } from './word-matches';

/** By how much such a kind must beat all that is sold, to be what the query means. */
const CLEAR_LEAD = 0.08;
/** The most that a word of a label can count for. */
const WHOLE_LABEL = 0.85;

function bestOf(tallies: Tally[]): Tally | undefined {
  return tallies.reduce<Tally | undefined>(
    (best, next) => (best && best.score >= next.score ? best : next),
    undefined,
  );
}

export function unsoldKindMeant(unsold: Tally[], sold: Tally[]): Tally | undefined {
  const meant = bestOf(unsold);
  const rival = meant && bestOf(sold);
  if (!meant || !rival) return undefined;
  const lead = rival.worst === 0 && meant.worst > 0 ? 0 : CLEAR_LEAD;
  if (meant.score < rival.score + lead) return undefined;
  // A half-typed word fits the shorter name better, which says nothing of what is coming.
  const isSpeltOut = meant.worst >= SAME_WORD || meant.mean > rival.mean + 0.04;
  const isSoundAlike = rival.best < SAME_WORD && meant.worst >= SAME_WORD;
  return isSpeltOut && (meant.candidate.hasWholePhrase || meant.candidate.isNamed || isSoundAlike)
    ? meant
    : undefined;
}

/** Plain "Gauze" may be the sterile gauze that was asked for, but "Latex Gloves" are not nitrile. */
function leavesKindOpen(unsold: Tally, { family, phrases }: Entry): boolean {
  const stated = family.nameWords.filter((word) => phrases[0]!.words.includes(word));
  const wanted = unsold.candidate.family.nameWords.map(stemOf);
  return stated.length > 0 && stated.every((word) => wanted.includes(stemOf(word)));
}

/** "Wax" still finds the one wax that is sold, but "chair" finds no chair cover and "saline" no silane. */
export function standsInFor(unsold: Tally, entry: Entry, { candidate, worst, own, fit }: Tally): boolean {
  const { kind, isGuess } = entry.family;
  const isNeighbour = kind?.shelf === unsold.candidate.family.kind?.shelf;
  if (isNeighbour && (leavesKindOpen(unsold, entry) || (fit !== null && worst >= WHOLE_LABEL))) return true;
  const hasEveryWord = worst > 0 && worst >= Math.min(unsold.worst, SAME_WORD) - 0.03;
  return hasEveryWord && (candidate.isNamed || isNeighbour || ((!kind || isGuess) && own > 0));
}
