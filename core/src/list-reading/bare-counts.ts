/** Counts that only the catalog can tell from a size or from a name: "alginate 2", but not "mirror 4" or "Fuji 9". */
import type { Catalog } from '../catalog/catalog';
import { followsSizeWord } from '../quantities/forms';
import type { ListLine } from '../quantities/list-line';
import type { SearchResult } from '../search/engine';
import { normalise } from '../search/text';
import { namesOf } from './names';
import { FULL_FIT } from './several-items';

type Search = (text: string) => SearchResult | undefined;

const LAST_NUMBER = /^(.*\S) ([1-9]\d?)$/;
/** Arabic says "two mirrors" by the word's ending. */
const DUAL = /^([ء-ي]{3,}?)(ت?)ين( .*)?$/;
const LARGEST_SURE_COUNT = 12;

const numbersIn = (text: string): number[] => (text.match(/[\d.]*\d/g) ?? []).map(Number);
const fits = (hit: SearchResult | undefined): boolean => (hit?.confidence ?? 0) >= FULL_FIT;

/** Whether the number that ends `text` is the variant's size, or part of what the product is called. */
function isOwnNumber(catalog: Catalog, hit: SearchResult, text: string): boolean {
  const { product, variant } = catalog.offerByVariantId.get(hit.variantId)!;
  if (hit.size === 'named' && numbersIn(variant.label).includes(numbersIn(text).at(-1) ?? 0)) return true;
  const ending = normalise(text).split(' ').slice(-2).join(' ');
  return namesOf(catalog, product).some((name) => `${normalise(name)} `.includes(`${ending} `));
}

function withLastNumber(catalog: Catalog, part: ListLine, search: Search): ListLine | undefined {
  const [, text, count] = LAST_NUMBER.exec(part.text) ?? [];
  if (!text || followsSizeWord(text)) return undefined;
  const [whole, rest] = [search(part.text), search(text)];
  if (!rest) return undefined;
  if (whole && isOwnNumber(catalog, whole, part.text)) {
    // The number led to another kind of thing than the name alone does.
    const [kind, other] = [whole, rest].map(({ productId }) => catalog.productById.get(productId)?.item);
    return {
      ...part,
      isQtyDoubtful: kind !== other && Number(count) <= LARGEST_SURE_COUNT && !/\d/.test(text),
    };
  }
  const mayBeSize = whole?.size === 'notSold' && rest.size !== 'named';
  const qty = Number(count);
  // A shop may list its files with no sizes, but "k files 25" still names one.
  const kind = catalog.kindByCode.get(catalog.productById.get(rest.productId)?.item ?? '');
  const isUnlistedSize = rest.size === 'only' && kind?.sizing === 'iso';
  if (qty > LARGEST_SURE_COUNT && (mayBeSize || isUnlistedSize)) return undefined;
  return { ...part, text, qty, hasQty: true, isQtyDoubtful: mayBeSize || qty > LARGEST_SURE_COUNT };
}

function withDual(part: ListLine, search: Search): ListLine | undefined {
  const [, stem, feminine, rest = ''] = DUAL.exec(part.text) ?? [];
  const text = `${stem}${feminine ? 'ة' : ''}${rest}`;
  if (!stem || !fits(search(text)) || (search(part.text)?.confidence ?? 0) >= search(text)!.confidence)
    return undefined;
  return { ...part, text, qty: 2, hasQty: true };
}

/** "Paper points - 25" names no other size, and 25 is one of that product's. */
function countMayBeSize(catalog: Catalog, { text, qty, possibleSize }: ListLine, search: Search): boolean {
  if (!possibleSize || /[x×*]/i.test(possibleSize) || /\d/.test(text) || qty < 6) return false;
  const variants = catalog.productById.get(search(text)?.productId ?? 0)?.variants ?? [];
  return variants.length > 1 && variants.some(({ label }) => numbersIn(label)[0] === qty);
}

export function withBareCount(catalog: Catalog, part: ListLine, search: Search): ListLine {
  if (part.hasQty) return countMayBeSize(catalog, part, search) ? { ...part, isQtyDoubtful: true } : part;
  return withLastNumber(catalog, part, search) ?? withDual(part, search) ?? part;
}
