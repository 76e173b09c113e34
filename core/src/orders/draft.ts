import type { Order, PricedItem } from '../api/orders';
import type { Catalog, Offer } from '../catalog/catalog';
import { fromDecimal, type Piastres } from '../money';
import { canGrow, resized } from './changes';
import { MAX_QTY, quantitiesOf, unitsLeft, type Line } from './lines';
import type { KnownStock } from './pricing';

/** The quantities that the customer wants of the lines that they have touched; 0 takes one out. */
export type Draft = ReadonlyMap<number, number>;

export interface DraftLine extends Line {
  item: Omit<PricedItem, 'priceSnapshot'>;
  /** Absent where the device's catalog lacks the variant. */
  offer?: Offer;
  price: Piastres;
  /** The quantity in the order now. */
  ordered: number;
  /** The wanted units that are neither missing nor declined. */
  left: number;
  /** The most that the line can hold, and what stops it there. */
  most: number;
  limit: 'stock' | 'repriced' | 'discontinued';
}

type Ordered = Pick<Order, 'lines'>;

/** The draft with these units on top of what it, or else the order, holds. */
export function addToDraft(order: Ordered, draft: Draft, units: readonly Line[]): Draft {
  const ordered = quantitiesOf(order.lines);
  const grown = units.map(({ variantId, qty }) => {
    const held = draft.get(variantId) ?? ordered.get(variantId) ?? 0;
    return [variantId, Math.min(held + qty, MAX_QTY)] as const;
  });
  return new Map([...draft, ...grown]);
}

/** New lines first, where they are seen, and then the order's own. */
export function draftLines(order: Ordered, draft: Draft, catalog: Catalog, stock: KnownStock): DraftLine[] {
  const ordered = quantitiesOf(order.lines);
  const room = (variantId: number, held: number): number =>
    Math.min(held + (stock[variantId] ?? MAX_QTY), MAX_QTY);
  const fresh = [...draft].flatMap(([variantId, qty]): DraftLine[] => {
    const offer = catalog.offerByVariantId.get(variantId);
    if (!offer || ordered.has(variantId) || qty === 0) return [];
    const { product, variant, price, onSale } = offer;
    const item = { ...product, ...variant, variantId };
    const limit = onSale ? 'stock' : 'discontinued';
    return [
      {
        variantId,
        qty,
        item,
        offer,
        price,
        ordered: 0,
        left: qty,
        most: onSale ? room(variantId, 0) : 0,
        limit,
      },
    ];
  });
  const own = order.lines.map((line): DraftLine => {
    const { variantId } = line;
    const [offer, qty] = [catalog.offerByVariantId.get(variantId), draft.get(variantId) ?? line.qty];
    const limit = canGrow(line, offer) ? 'stock' : offer?.onSale ? 'repriced' : 'discontinued';
    return {
      variantId,
      qty,
      item: line,
      offer,
      price: fromDecimal(line.priceSnapshot),
      ordered: line.qty,
      left: unitsLeft(resized(line, qty)),
      most: limit === 'stock' ? room(variantId, line.qty) : line.qty,
      limit,
    };
  });
  return [...fresh, ...own];
}
