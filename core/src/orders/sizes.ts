import type { CartLine } from '../cart';
import type { Catalog, Offer } from '../catalog/catalog';
import type { Line } from './lines';

/** The label that a user last chose for each thing that is worn, by the products' `item`. */
export type OwnSizes = Readonly<Record<string, string | undefined>>;

function wordsOf(label: string): string[] {
  return label.trim().toLowerCase().split(/\s+/);
}

/** One brand's gloves are "Blue M" and another's just "M", so for what is worn a bare size matches too. */
export function hasSize({ product, variant }: Pick<Offer, 'product' | 'variant'>, label: string): boolean {
  const [own, other] = [wordsOf(variant.label), wordsOf(label)];
  if (own.join('') === other.join('')) return true;
  return product.personalSize && Math.min(own.length, other.length) === 1 && own.at(-1) === other.at(-1);
}

export function withOwnSize(sizes: OwnSizes, { product, variant }: Offer): OwnSizes {
  return product.personalSize ? { ...sizes, [product.item]: variant.label } : sizes;
}

/** Moves every worn line to the user's size, where its product is sold in that size. */
export function inOwnSizes<L extends Line>(catalog: Catalog, lines: readonly L[], sizes: OwnSizes): L[] {
  return lines.map((line) => {
    const offer = catalog.offerByVariantId.get(line.variantId);
    const label = offer?.product.personalSize ? sizes[offer.product.item] : undefined;
    if (!offer || label === undefined || hasSize(offer, label)) return line;
    const { product } = offer;
    const own = product.variants.find((variant) => variant.active && hasSize({ product, variant }, label));
    return own ? { ...line, variantId: own.id } : line;
  });
}

export function hasOtherSizes({ product, variant }: Offer): boolean {
  return product.active && product.variants.some(({ id, active }) => active && id !== variant.id);
}

export function isWornKitLine(line: Offer & Pick<CartLine, 'source'>): boolean {
  return line.source === 'kit' && line.product.personalSize && hasOtherSizes(line);
}

/** Whether a kit chose this size, and not the person who will wear it. */
export function needsSizeCheck(line: Offer & Pick<CartLine, 'source'>, sizes: OwnSizes): boolean {
  if (!isWornKitLine(line)) return false;
  const label = sizes[line.product.item];
  return label === undefined || !hasSize(line, label);
}
