import type { Catalog, Offer } from '../catalog/catalog';
import { alternativesTo } from '../catalog/related';
import { sizeKey, sizeKeyInName } from '../catalog/sizes';
import { nameIn } from '../language';
import { MAX_QTY, type Line } from './lines';
import type { KnownStock, Priced } from './pricing';
import { hasSize } from './sizes';

function isSameSize(catalog: Catalog, wanted: Offer, offer: Offer): boolean {
  const sizing = catalog.kindByCode.get(wanted.product.item)?.sizing;
  if (!hasSize(offer, wanted.variant.label, sizing)) return false;
  // Where the labels say nothing, the names may: "Short Needles", "Long Needles".
  const inName = ({ product }: Offer): string => sizeKeyInName(nameIn('en', product));
  return (
    sizing === 'none' || sizeKey(wanted.variant.label, sizing) !== '' || inName(wanted) === inName(offer)
  );
}

/**
 * Other products of the same kind, in the same size or shade, nearest in price first. Each one's stock must cover
 * the whole line on top of what the cart already holds of it, so that taking it always clears the line.
 */
export function findSubstitutes(
  catalog: Catalog,
  line: Priced,
  cart: readonly Line[],
  stock: KnownStock,
): Offer[] {
  const coversLine = ({ variant }: Offer): boolean => {
    const inCart = cart.find(({ variantId }) => variantId === variant.id)?.qty ?? 0;
    return inCart + line.qty <= Math.min(stock[variant.id] ?? 0, MAX_QTY);
  };
  const priceGap = (offer: Offer): number => Math.abs(offer.price - line.price);
  return alternativesTo(catalog, line.product)
    .flatMap((product) => product.variants.flatMap(({ id }) => catalog.offerByVariantId.get(id) ?? []))
    .filter((offer) => offer.onSale && coversLine(offer) && isSameSize(catalog, line, offer))
    .sort((a, b) => priceGap(a) - priceGap(b) || a.price - b.price);
}

export function findSubstitute(...sought: Parameters<typeof findSubstitutes>): Offer | undefined {
  return findSubstitutes(...sought)[0];
}
