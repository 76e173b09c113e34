import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import type { Piastres } from '@dental/core/money';
import { totalOf, type Line } from '@dental/core/orders/lines';

export type ListOffer = Line & Offer;

export function listOffers(catalog: Catalog, lines: readonly Line[]): ListOffer[] {
  return lines.flatMap((line) => {
    const offer = catalog.offerByVariantId.get(line.variantId);
    return offer ? [{ ...line, ...offer }] : [];
  });
}

export function totalToday(offers: ListOffer[]): Piastres {
  return totalOf(offers.filter((offer) => offer.onSale));
}
