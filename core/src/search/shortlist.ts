/**
 * Scoring a product in full is slow, and a common word is in thousands. This puts the likely ones first.
 * Its scores are whole points, since an engine without a compiler makes an object of every fraction.
 */
import type { Candidate } from './candidates';
import type { ProductIndex } from './product-index';
import type { Query } from './query';

/** The points in a score of 1. No rough score reaches `MOST_POINTS`. */
const POINTS = 1000;
const MOST_POINTS = 4095;
/** What a word in a product's own name adds, although its family has the word too. */
const OWN_WORD = 0.05;
/** About what `scoring.ts` adds for a name that is all query. */
const OWN_NAME = 400;
/** Families that score under this share of the best are left out. */
const LEAST_SHARE = 0.55;
/** Points and a position make one number, which sorts without a comparing function. */
const POSITION_BITS = 19;

/** The points that products' own words and labels add to their families', by position. */
class Credits {
  readonly points: Int16Array;
  /** The terms, as bits, that each product has been credited for. */
  readonly answered: Uint16Array;
  readonly positions: number[] = [];

  constructor(
    private readonly index: ProductIndex,
    private readonly query: Query,
    private readonly families: Map<number, Candidate>,
  ) {
    this.points = new Int16Array(index.entries.length);
    this.answered = new Uint16Array(index.entries.length);
  }

  /** Unless `mayFind`, only products that have been found already, or whose family has, are credited. */
  add(byWord: Map<string, number[]>, isLeading: boolean, mayFind: boolean): void {
    const { points, answered, positions, families, query } = this;
    const { entries } = this.index;
    query.meanings.forEach((meaning, word) => {
      const having = byWord.get(word);
      if (!having || meaning.isLeading !== isLeading || (meaning.isFaint && !isLeading)) return;
      const { mask, quality } = meaning;
      const share = meaning.weight / quality / query.weight;
      const forName = (share * OWN_NAME) | 0;
      const least = Math.ceil(share * OWN_WORD * POINTS);
      const lacks = new Map<Candidate | undefined, number>();
      for (let i = 0; i < having.length; i++) {
        const position = having[i]!;
        const before = answered[position]!;
        if (before & mask) continue;
        const entry = entries[position]!;
        const ofFamily = families.get(entry.family.id);
        if (before === 0) {
          if (!mayFind && ofFamily === undefined) continue;
          positions.push(position);
        }
        answered[position] = before | mask;
        let lack = lacks.get(ofFamily);
        if (lack === undefined) {
          const gap = quality - (ofFamily?.qualities[meaning.places[0]!] ?? 0);
          lacks.set(ofFamily, (lack = gap > 0.1 ? (share * gap * POINTS) | 0 : 0));
        }
        points[position]! += lack === 0 ? least : least + lack + ((forName / entry.phrases[0]!.length) | 0);
      }
    });
  }
}

/** The products that may fit, likeliest first; see `positionIn`. `familyScores` are by the family's id. */
export function shortlist(
  index: ProductIndex,
  query: Query,
  families: Map<number, Candidate>,
  familyScores: Map<number, number>,
  accepts: ((position: number) => boolean) | undefined,
): Int32Array {
  const credits = new Credits(index, query, families);
  credits.add(index.entriesByWord, true, true);
  credits.add(index.entriesByWord, false, false);
  credits.add(index.entriesByLabelWord, true, query.isAllLabel);
  credits.add(index.entriesByLabelWord, false, false);

  const { points, answered, positions } = credits;
  const familyPoints = new Int16Array(index.families.length);
  // Under a filter, the best family may have nothing to show.
  const least = accepts ? 0 : LEAST_SHARE * Math.max(0, ...familyScores.values());
  familyScores.forEach((score, id) => {
    familyPoints[id] = score * POINTS;
    if (score < least) return;
    const { members } = index.families[id]!;
    for (let i = 0; i < members.length; i++) if (answered[members[i]!] === 0) positions.push(members[i]!);
  });

  const keys = new Int32Array(positions.length);
  let count = 0;
  for (let i = 0; i < positions.length; i++) {
    const position = positions[i]!;
    if (accepts !== undefined && !accepts(position)) continue;
    const { family, typical } = index.entries[position]!;
    const total = points[position]! + familyPoints[family.id]! + (typical === 1 ? 1 : 0);
    keys[count++] = ((MOST_POINTS - (total > 0 ? total : 0)) << POSITION_BITS) | position;
  }
  return keys.subarray(0, count).sort();
}

export function positionIn(key: number): number {
  return key & ((1 << POSITION_BITS) - 1);
}
