import type { PricedItem } from '@dental/core/api/orders';
import type { RefusalDetails } from '@dental/core/api/refusals';
import { toDecimal, type Piastres } from '@dental/core/money';
import type { Line } from '@dental/core/orders/lines';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import type { OrderLineRow } from '../db/tables/orders';
import { found } from '../http/refusal';
import type { LockedStock } from '../stock/ledger';
import { orderRefusal } from './refusals';

// What goods pass through on their way into an order, whether it is being placed or changed.

const UNTOUCHED = {
  missingQty: 0,
  declinedQty: 0,
  countsWhenMarked: 0,
  missingCounted: 0,
  picked: 0,
} as const;

/** New lines with today's names and prices. */
export async function freezeLines(
  db: Db,
  orderId: string,
  lines: Line[],
  firstPosition = 0,
): Promise<OrderLineRow[]> {
  const ids = lines.map((line) => line.variantId);
  const offers = await db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select(['variants.id as variantId', 'nameAr', 'nameEn', 'brand', 'label', 'sku', 'price'])
    .where('variants.id', ...oneOf(db, ids))
    .where('variants.active', '=', 1)
    .where('products.active', '=', 1)
    .execute();
  const offerById = new Map(offers.map((offer) => [offer.variantId, offer]));
  const variantIds = ids.filter((id) => !offerById.has(id));
  if (variantIds.length > 0) throw orderRefusal('discontinued', { variantIds });
  return lines.map(({ variantId, qty }, index) =>
    Object.assign(
      found(offerById.get(variantId)),
      { orderId, position: firstPosition + index, qty },
      UNTOUCHED,
    ),
  );
}

export function toItem({ variantId, nameAr, nameEn, brand, label, sku, price }: OrderLineRow): PricedItem {
  return { variantId, nameAr, nameEn, brand, label, sku, priceSnapshot: toDecimal(price) };
}

export function repricing(
  lines: OrderLineRow[],
  total: Piastres,
  expected: Piastres,
): RefusalDetails<'price_changed'> {
  return {
    expectedTotalEgp: toDecimal(expected),
    totalEgp: toDecimal(total),
    prices: lines.map(({ variantId, price }) => ({ variantId, priceEgp: toDecimal(price) })),
  };
}

/** Reserves these units on top of those that the order already holds. A shortage speaks of the whole line. */
export function reserveUnits(
  stock: LockedStock,
  orderId: string,
  units: Line[],
  held: ReadonlyMap<number, number> = new Map(),
): void {
  const shortages = units
    .filter(({ variantId, qty }) => qty > stock.level(variantId).stock)
    .map(({ variantId, qty }) => {
      const own = held.get(variantId) ?? 0;
      return { variantId, qty: own + qty, available: own + stock.level(variantId).stock };
    });
  if (shortages.length > 0) throw orderRefusal('stock_short', { shortages });
  for (const { variantId, qty } of units) stock.move(variantId, 'placed', { reserved: qty, orderId });
}
