import type { Catalog, Offer } from '../catalog/catalog';
import type { Piastres } from '../money';

/**
 * The other sizes or shades that a line may be swapped for: those that cost what the customer pays for it
 * or, after a price change, what it costs today. The line keeps its frozen price either way.
 */
export function swapChoices(catalog: Catalog, variantId: number, frozenPrice: Piastres): Offer[] {
  const own = catalog.offerByVariantId.get(variantId);
  return (own?.product.variants ?? [])
    .flatMap((variant) => catalog.offerByVariantId.get(variant.id) ?? [])
    .filter((offer) => offer !== own && offer.onSale && [frozenPrice, own?.price].includes(offer.price));
}
