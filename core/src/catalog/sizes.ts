/** Tells when two brands' labels mean one size, although one writes "Blue L" and the other "Large". */
import type { Variant } from '../api/catalog';
import type { Sizing } from '../kinds/kind';
import { normalise, wordsOf } from '../search/text';
import { ARABIC_LABEL_WORDS } from './label-words';

const SAME_AS = new Map(
  Object.entries({ small: 's', medium: 'm', large: 'l', '2xl': 'xxl', dentine: 'dentin', gray: 'grey' }),
);
const IN_ENGLISH = new Map(
  [...ARABIC_LABEL_WORDS].reverse().map(([word, arabic]) => [normalise(arabic), word]),
);
/** A shade with no opacity named is the body shade. */
const UNSAID = new Set(['size', 'no', 'no.', 'number', 'shade', 'iso', 'x', 'body']);
export const COLOURS = new Set(
  'blue green red yellow black white pink grey navy teal burgundy brown beige orange purple'.split(' '),
);
const AMOUNT = /\d(?:k?g|m?l)$/;
/** What is surely a size when it stands in a product's name, as it does in lists that have no column for it. */
const SIZE_IN_NAME =
  /^(?:o?[a-d][1-4](?:\.5)?|x+[sl]|[\d.]+[cm]m|short|long|upper|lower|left|right|small|medium|large)$/;

function englishWords(text: string): string[] {
  return wordsOf(normalise(text).replace(/\b(?:x|extra)[ -]?([sl])(?:mall|arge)\b/, 'x$1')).map(
    (word) => IN_ENGLISH.get(word) ?? word,
  );
}

const canonical = (word: string): string => SAME_AS.get(word) ?? word;

function labelWords(label: string): string[] {
  return englishWords(label)
    .filter((word) => !UNSAID.has(word))
    .map(canonical);
}

/**
 * What two labels must share to be one size. How much a pack holds is no size, unless the kind is sized by it,
 * and a colour counts only where a label says nothing else.
 */
export function sizeKey(label: string, sizing: Sizing = 'measure'): string {
  const hasAmounts = sizing === 'measure' || sizing === 'gauge';
  const words = labelWords(label).filter(
    (word) => !word.endsWith('pcs') && (hasAmounts || !AMOUNT.test(word)),
  );
  const telling = words.filter((word) => !COLOURS.has(word));
  return (telling.length > 0 ? telling : words).sort().join(' ');
}

export function sizeKeyInName(name: string): string {
  return englishWords(name)
    .filter((word) => SIZE_IN_NAME.test(word))
    .map(canonical)
    .sort()
    .join(' ');
}

/**
 * The variant most like `label`: the same size if it is sold, or else one that differs only by saying more or less,
 * as "A3 Enamel" does from "A3". Never a neighbouring size.
 */
export function nearestVariant(variants: readonly Variant[], label: string): Variant | undefined {
  const [key, words] = [sizeKey(label), labelWords(label)];
  const wanted = key.split(' ');
  let best: Variant | undefined;
  let fewest = Infinity;
  for (const variant of variants) {
    const otherKey = sizeKey(variant.label);
    const offered = otherKey.split(' ');
    const [fewer, more] = offered.length < wanted.length ? [offered, wanted] : [wanted, offered];
    if (!fewer.every((word) => more.includes(word))) continue;
    const otherWords = labelWords(variant.label);
    const shared = words.filter((word) => otherWords.includes(word)).length;
    const differences =
      words.length + otherWords.length - 2 * shared + (otherKey === key ? 0 : words.length + 1);
    if (differences < fewest) [best, fewest] = [variant, differences];
  }
  return best;
}
