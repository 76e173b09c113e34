import type { Variant } from '../api/catalog';
import type { SizeFit } from '../api/search';
import type { Term } from './terms';
import { readLabel } from './ranges';
import type { Ranked } from './ranking';
import { sizeShape } from './text';

interface Choice {
  variant: Variant;
  size: SizeFit;
  /** With `notSold`, the size that was asked for. */
  unsoldSize?: string;
}

/** The variants whose labels fit the query best; all of them if it names no size. */
export function fittingVariants({ entry: { variants }, tally: { fit } }: Ranked): Variant[] {
  return fit ? fit.places.map((place) => variants[place]!) : variants;
}

/** A size in the query of a sort that the product has, such as a shade, that its fitting labels lack. */
function sizeLacking({ entry, tally }: Ranked, terms: Term[]): Term | undefined {
  for (let at = 0; at < terms.length; at++) {
    const { shape } = terms[at]!;
    if (shape === undefined || tally.candidate.qualities[at]! > 0 || tally.fit?.qualities[at]) continue;
    const isInName = (): boolean =>
      shape !== 'number' && entry.phrases[0]!.words.some((own) => sizeShape(own) === shape);
    if (entry.range.shapes.has(shape) || isInName()) return terms[at];
  }
  return undefined;
}

const usualWords = new Map<string, string[]>();

function wordsOfUsual(size: string): string[] {
  if (!usualWords.has(size)) usualWords.set(size, readLabel(size).words);
  return usualWords.get(size)!;
}

/** The size that the query names, or else the kind's usual one, or else the first in stock. */
export function chooseVariant(
  ranked: Ranked,
  terms: Term[],
  isInStock: (variant: Variant) => boolean,
): Choice {
  const {
    entry: { variants, range, family },
    tally: { fit },
  } = ranked;
  const lacking = sizeLacking(ranked, terms);
  if (variants.length === 1 && !lacking) return { variant: variants[0]!, size: 'only' };

  const fitting = fit?.places ?? range.labels.map((_, place) => place);
  const stocked = fitting.filter((place) => isInStock(variants[place]!));
  const open = stocked.length > 0 ? stocked : fitting;
  const variant = variants[open[0]!]!;
  if (lacking) {
    // "Upper and lower" asks for two sizes, and both are sold.
    const isSecond = terms.some((term) => term !== lacking && term.shape === lacking.shape);
    const isSold = isSecond && [...lacking.matches.keys()].some((word) => range.words.has(word));
    return isSold ? { variant, size: 'missing' } : { variant, size: 'notSold', unsoldSize: lacking.word };
  }
  const isOneSize = (places: number[]): boolean =>
    places.every((place) => range.labels[place]!.size === range.labels[places[0]!]!.size);
  if (isOneSize(fitting)) return { variant, size: fit ? 'named' : 'usual' };

  const words = wordsOfUsual(family.kind?.usualSize ?? '');
  const usual =
    words.length === 0
      ? []
      : fitting.filter((place) => words.every((word) => range.labels[place]!.words.includes(word)));
  const place = usual.find((one) => open.includes(one));
  if (place === undefined) return { variant, size: 'missing' };
  return { variant: variants[place]!, size: !isOneSize(usual) ? 'missing' : fit ? 'named' : 'usual' };
}
