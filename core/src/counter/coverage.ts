import type { Kit } from '../api/catalog';
import type { Catalog, Offer } from '../catalog/catalog';
import { sumRepeatedLines } from '../orders/lines';

export interface KitItemCoverage {
  offer: Offer;
  qty: number;
  stock: number;
  kits: number;
}

/** How many whole kits the stock on sale fills, with the kit's items in the order in which they run out. */
export function kitCoverage(
  catalog: Catalog,
  kit: Kit,
  stockOf: (variantId: number) => number,
): { wholeKits: number; items: KitItemCoverage[] } {
  const items = sumRepeatedLines(kit.items)
    .flatMap(({ variantId, qty }) => {
      const offer = catalog.offerByVariantId.get(variantId);
      const stock = stockOf(variantId);
      // The cart skips a discontinued item, so it holds no kit back.
      return offer?.onSale ? [{ offer, qty, stock, kits: Math.floor(stock / qty) }] : [];
    })
    .sort((a, b) => a.kits - b.kits);
  return { wholeKits: items[0]?.kits ?? 0, items };
}
