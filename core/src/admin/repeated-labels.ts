import { cleanTyped } from '../digits';

/** The places of variants on sale that a customer could not tell from an earlier one. */
export function repeatedLabels(variants: { label: string; active: boolean }[]): number[] {
  const seen = new Set<string>();
  return variants.flatMap(({ label, active }, at) => {
    if (!active) return [];
    const key = cleanTyped(label).toLowerCase().replace(/\s/g, '');
    const isRepeated = seen.has(key);
    seen.add(key);
    return isRepeated ? [at] : [];
  });
}
