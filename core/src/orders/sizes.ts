import type { Product } from '../api/catalog';
import type { CartLine } from '../cart';
import type { Catalog, Offer } from '../catalog/catalog';
import { nearestVariant, sizeKey } from '../catalog/sizes';
import type { Sizing } from '../kinds/kind';
import type { Line } from './lines';

/** The label that a user last chose for each kind of thing that is worn. */
export type OwnSizes = Readonly<Record<string, string | undefined>>;

/** A product of unknown kind stands for itself. */
function wornAs({ item, id }: Product): string {
  return item || `#${id}`;
}

/** One brand's coats are "Men M" and another's just "M", so for what is worn a bare size matches too. */
export function hasSize(
  { product, variant }: Pick<Offer, 'product' | 'variant'>,
  label: string,
  sizing?: Sizing,
): boolean {
  const [own, other] = [sizeKey(variant.label, sizing), sizeKey(label, sizing)];
  return (
    own === other ||
    (product.personalSize && (own.split(' ').includes(other) || other.split(' ').includes(own)))
  );
}

export function withOwnSize(sizes: OwnSizes, { product, variant }: Offer): OwnSizes {
  return product.personalSize ? { ...sizes, [wornAs(product)]: variant.label } : sizes;
}

/** Moves every worn line to the user's size, where its product is sold in that size. */
export function inOwnSizes<L extends Line>(catalog: Catalog, lines: readonly L[], sizes: OwnSizes): L[] {
  return lines.map((line) => {
    const offer = catalog.offerByVariantId.get(line.variantId);
    const label = offer?.product.personalSize ? sizes[wornAs(offer.product)] : undefined;
    if (!offer || label === undefined) return line;
    const { product } = offer;
    const fitting = product.variants.filter(
      (variant) => variant.active && hasSize({ product, variant }, label),
    );
    // The line's own variant comes first, so that it stays unless another is nearer.
    const own = nearestVariant(
      [...fitting.filter((variant) => variant === offer.variant), ...fitting],
      label,
    );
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
  const label = sizes[wornAs(line.product)];
  return label === undefined || !hasSize(line, label);
}
