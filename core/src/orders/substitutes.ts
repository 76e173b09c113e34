import type { Catalog, Offer } from '../catalog/catalog';
import { MAX_QTY, type Line } from './lines';
import type { KnownStock, Priced } from './pricing';
import { hasSize } from './sizes';

/**
 * The same thing from another brand, in the same size or shade, at the nearest price. Its stock must cover
 * the whole line on top of what the cart already holds of it, so that taking it always clears the line.
 */
export function findSubstitute(
  catalog: Catalog,
  line: Priced,
  cart: readonly Line[],
  stock: KnownStock,
): Offer | undefined {
  const { item, brand, related } = line.product;
  const coversLine = ({ variant }: Offer): boolean => {
    const inCart = cart.find(({ variantId }) => variantId === variant.id)?.qty ?? 0;
    return inCart + line.qty <= Math.min(stock[variant.id] ?? 0, MAX_QTY);
  };
  const priceGap = (offer: Offer): number => Math.abs(offer.price - line.price);
  return catalog.products
    .filter((product) => (item !== '' && product.item === item) || related.other_brand?.includes(product.id))
    .filter((product) => product.brand !== brand)
    .flatMap((product) => product.variants.flatMap(({ id }) => catalog.offerByVariantId.get(id) ?? []))
    .filter((offer) => offer.onSale && hasSize(offer, line.variant.label) && coversLine(offer))
    .sort((a, b) => priceGap(a) - priceGap(b) || a.price - b.price)[0];
}
