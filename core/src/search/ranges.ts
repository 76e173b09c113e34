import type { Variant } from '../api/catalog';
import { COLOURS } from '../catalog/sizes';
import { FILLER } from './spoken';
import { normalise, sizeShape, wordsOf } from './text';

export interface Label {
  words: string[];
  /** Equal for labels that differ only in colour. */
  size: string;
}

/** The labels of a product's variants, kept once however many products are sold in just these. */
export interface Range {
  labels: Label[];
  words: Set<string>;
  /** The sorts of size that it has; see `sizeShape`. */
  shapes: Set<string | undefined>;
}

export function readLabel(label: string): Label {
  // After a number L is litres, but alone it is a size.
  const all = wordsOf(normalise(label).replace(/(\d) l$/, '$1l'));
  // A range such as #15-40 is an assorted box.
  if (/\d-[1-9]/.test(label) && !all.includes('assorted')) all.push('assorted');
  const words = all.filter((word) => !FILLER.has(word) && word !== 'x');
  return { words, size: words.filter((word) => !COLOURS.has(word)).join(' ') };
}

export function rangeReader(): (variants: Variant[]) => Range {
  const knownLabels = new Map<string, Label>();
  const knownRanges = new Map<string, Range>();
  return (variants) => {
    const key = variants.map(({ label }) => label).join('\n');
    let range = knownRanges.get(key);
    if (!range) {
      const labels = variants.map(({ label }) => {
        if (!knownLabels.has(label)) knownLabels.set(label, readLabel(label));
        return knownLabels.get(label)!;
      });
      const words = new Set(labels.flatMap((label) => label.words));
      knownRanges.set(key, (range = { labels, words, shapes: new Set([...words].map(sizeShape)) }));
    }
    return range;
  };
}
