import type { Variant } from '../api/catalog';

/** Variants whose labels are really two choices, such as a file's size and its length. */
export interface VariantAxes {
  /** The values of each choice, in the catalog's order. */
  values: [string[], string[]];
  partsById: ReadonlyMap<number, [string, string]>;
}

const ENDING_WORDS = [1, 2, 3];
/** Two rows must at least halve the number of boxes to be worth the second tap. */
const LARGEST_SHARE = 0.55;

function cutLabels(variants: readonly Variant[], endingWords: number): VariantAxes | null {
  const partsById = new Map<number, [string, string]>();
  for (const { id, label } of variants) {
    const words = label.split(' ');
    if (words.length <= endingWords) return null;
    partsById.set(id, [words.slice(0, -endingWords).join(' '), words.slice(-endingWords).join(' ')]);
  }
  const valuesOf = (axis: 0 | 1): string[] => [
    ...new Set([...partsById.values()].map((parts) => parts[axis])),
  ];
  return { values: [valuesOf(0), valuesOf(1)], partsById };
}

/** The cut that leaves the fewest boxes, or null where the labels are best shown whole. */
export function variantAxes(variants: readonly Variant[]): VariantAxes | null {
  if (new Set(variants.map(({ label }) => label)).size < variants.length) return null;
  let best: VariantAxes | null = null;
  let fewest = variants.length * LARGEST_SHARE;
  for (const endingWords of ENDING_WORDS) {
    const axes = cutLabels(variants, endingWords);
    const boxes = axes?.values.flat().length ?? Infinity;
    // On a tie the longer ending wins, which keeps "size 2" together.
    if (boxes <= fewest) [best, fewest] = [axes, boxes];
  }
  return best;
}

/** Where choosing `value` on one axis leads: the other choice stays, if that pair is sold. */
export function variantAlong(
  { partsById }: VariantAxes,
  selectedId: number | null | undefined,
  axis: 0 | 1,
  value: string,
): number | undefined {
  const kept = partsById.get(selectedId ?? 0)?.[1 - axis];
  const candidates = [...partsById].filter(([, parts]) => parts[axis] === value);
  return (candidates.find(([, parts]) => parts[1 - axis] === kept) ?? candidates[0])?.[0];
}
