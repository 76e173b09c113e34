import type { Sent } from '../api/contract';
import type { Order, OrderLine } from '../api/orders';
import type { Catalog, Offer } from '../catalog/catalog';
import { fromDecimal, toDecimal, type Piastres } from '../money';
import { quantitiesOf, totalOf, withDeltas, type Line } from './lines';

type LinesBody = Sent<'PUT /orders/:id/lines'>['body'];

/** A line keeps its frozen price, so it can grow only while that is today's price too. */
export function canGrow(line: Pick<OrderLine, 'priceSnapshot'>, offer: Offer | undefined): boolean {
  return offer !== undefined && offer.onSale && offer.price === fromDecimal(line.priceSnapshot);
}

/** The order's total after these units are added or taken out. New lines take today's price. */
export function totalAfter(order: Pick<Order, 'lines'>, catalog: Catalog, deltas: readonly Line[]): Piastres {
  const wanted = quantitiesOf(withDeltas(order.lines, deltas));
  const lineById = new Map(order.lines.map((line) => [line.variantId, line]));
  return totalOf(
    Array.from(wanted, ([variantId, qty]) => {
      const line = lineById.get(variantId);
      if (!line) return { qty, price: catalog.offerByVariantId.get(variantId)?.price ?? 0 };
      return { ...resized(line, qty), price: fromDecimal(line.priceSnapshot) };
    }),
  );
}

type ShortUnits = Pick<OrderLine, 'qty' | 'missingQty' | 'declinedQty'>;

/** Shorts stay as they are while they fit. Past that, declined units leave the line before missing ones. */
export function resized(line: ShortUnits, qty: number): ShortUnits {
  const missingQty = Math.min(line.missingQty, qty);
  return { qty, missingQty, declinedQty: Math.min(line.declinedQty, qty - missingQty) };
}

/** The body of `PUT /orders/:id/lines` that adds or takes out these units of the order as the user sees it. */
export function changeRequest(
  order: Pick<Order, 'lines' | 'totalEgp'>,
  catalog: Catalog,
  deltas: readonly Line[],
  { insteadOf, missingQty }: Pick<LinesBody, 'insteadOf' | 'missingQty'> = {},
): LinesBody {
  const lines = order.lines.map((line) =>
    line.variantId === insteadOf ? { ...line, missingQty: missingQty ?? line.missingQty } : line,
  );
  return {
    lines: withDeltas(lines, deltas),
    expectedTotalEgp: toDecimal(totalAfter({ lines }, catalog, deltas)),
    seen: {
      totalEgp: order.totalEgp,
      lines: order.lines.map(({ variantId, qty, shortQty }) => ({ variantId, qty, shortQty })),
    },
    insteadOf,
    missingQty,
  };
}
