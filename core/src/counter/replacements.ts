import type { Order, OrderLine } from '../api/orders';
import type { Catalog, Offer } from '../catalog/catalog';
import { fromDecimal } from '../money';
import { amendmentsOf } from '../orders/amendments';
import { canGrow } from '../orders/changes';
import { MAX_QTY, type Line } from '../orders/lines';
import type { KnownStock } from '../orders/pricing';
import { findSubstitutes } from '../orders/substitutes';

const MOST_SUBSTITUTES = 3;

/** The line's missing units that nothing stands in for yet. */
export function unreplacedUnits(order: Pick<Order, 'lines' | 'history'>, line: OrderLine): number {
  const amendments = amendmentsOf(order);
  return (
    amendments.find(({ kind, item }) => kind === 'missing' && item.variantId === line.variantId)?.qty ?? 0
  );
}

/** How many units of this can be added to the order now. */
export function roomFor(order: Pick<Order, 'lines'>, offer: Offer, stock: KnownStock): number {
  const held = order.lines.find(({ variantId }) => variantId === offer.variant.id);
  if (!offer.onSale || (held && !canGrow(held, offer))) return 0;
  return Math.min(stock[offer.variant.id] ?? 0, MAX_QTY - (held?.qty ?? 0));
}

/** What can stand in for these units: the same kind and size from elsewhere, and the product's other sizes. */
export function replacementsFor(
  catalog: Catalog,
  order: Pick<Order, 'lines'>,
  { variantId, qty, priceSnapshot }: Line & Pick<OrderLine, 'priceSnapshot'>,
  stock: KnownStock,
): { substitutes: Offer[]; sizes: Offer[] } {
  const own = catalog.offerByVariantId.get(variantId);
  if (!own) return { substitutes: [], sizes: [] };
  const fits = (offer: Offer): boolean => offer !== own && roomFor(order, offer, stock) >= qty;
  const wanted = { ...own, variantId, qty, price: fromDecimal(priceSnapshot) };
  return {
    substitutes: findSubstitutes(catalog, wanted, [], stock).filter(fits).slice(0, MOST_SUBSTITUTES),
    sizes: own.product.variants.flatMap(({ id }) => catalog.offerByVariantId.get(id) ?? []).filter(fits),
  };
}
