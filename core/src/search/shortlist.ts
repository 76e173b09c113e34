/** Scoring a product in full is slow, and a common word is in thousands. This puts the likely ones first. */
import type { Candidate } from './candidates';
import type { ProductIndex } from './product-index';
import type { Query } from './query';

/** What a word in a product's own name adds, although its family has the word too. */
const OWN_WORD = 0.05;
/** About what `ranking.ts` adds for a name that is all query. */
const OWN_NAME = 0.4;
const TYPICAL = 0.01;
/** Products that seem under this share of the best are left out. */
const LEAST_SHARE = 0.45;
/** A rough score and a position make one number, which sorts without a comparing function. */
const POSITIONS = 2 ** 24;
const STEPS = 10_000;

/**
 * The positions of the products that may fit, likeliest first.
 * `familyScores` holds the full score of each family's own words, by the family's id.
 */
export function shortlist(
  { entries, entriesByWord, entriesByLabelWord }: ProductIndex,
  query: Query,
  families: Map<number, Candidate>,
  familyScores: number[],
  accepts: ((position: number) => boolean) | undefined,
): Float64Array {
  const gains = new Float32Array(entries.length);
  const answered = new Uint16Array(entries.length);
  const found: number[] = [];

  const credit = (byWord: Map<string, number[]>, isLeading: boolean, mayAdd: boolean): void =>
    query.meanings.forEach((meaning, word) => {
      if (meaning.isLeading !== isLeading || (meaning.isFaint && !isLeading)) return;
      const positions = byWord.get(word) ?? [];
      const { mask, quality } = meaning;
      const [place, share] = [meaning.places[0]!, meaning.weight / quality / query.weight];
      for (let i = 0; i < positions.length; i++) {
        const position = positions[i]!;
        const before = answered[position]!;
        if (before & mask) continue;
        const { family, phrases } = entries[position]!;
        const ofFamily = families.get(family.id);
        if (before === 0) {
          if (!mayAdd && ofFamily === undefined) continue;
          found.push(position);
        }
        answered[position] = before | mask;
        const lacking = quality - (ofFamily === undefined ? 0 : ofFamily.qualities[place]!);
        gains[position]! +=
          share * (OWN_WORD + (lacking > 0.1 ? lacking + OWN_NAME / phrases[0]!.length : 0));
      }
    });
  credit(entriesByWord, true, true);
  credit(entriesByWord, false, false);
  credit(entriesByLabelWord, true, query.isAllLabel);
  credit(entriesByLabelWord, false, false);

  const bestFamily = accepts ? 0 : Math.max(0, ...[...families.keys()].map((id) => familyScores[id]!));
  families.forEach(({ family }) => {
    if (familyScores[family.id]! < LEAST_SHARE * bestFamily) return;
    for (let i = 0; i < family.members.length; i++)
      if (answered[family.members[i]!] === 0) found.push(family.members[i]!);
  });

  const keys = new Float64Array(found.length);
  let count = 0;
  for (let i = 0; i < found.length; i++) {
    const position = found[i]!;
    if (accepts !== undefined && !accepts(position)) continue;
    const entry = entries[position]!;
    const rough = gains[position]! + familyScores[entry.family.id]! + TYPICAL * entry.typical;
    keys[count++] = (((4 - rough) * STEPS) | 0) * POSITIONS + position;
  }
  return keys.subarray(0, count).sort();
}

export function positionIn(key: number): number {
  return key % POSITIONS;
}
