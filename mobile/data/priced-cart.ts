import type { CartLine } from '@dental/core/cart';
import type { Offer } from '@dental/core/catalog/catalog';
import type { Piastres } from '@dental/core/money';
import { totalOf } from '@dental/core/orders/lines';
import { useCartLines } from './cart';
import { useCatalog } from './catalog';
import { useStockLevels } from './stock';

export interface PricedLine extends CartLine, Offer {
  /** Set only where the line asks for more than can be had. */
  available?: number;
}

export interface PricedCart {
  lines: PricedLine[];
  total: Piastres;
  isBlocked: boolean;
}

export function usePricedCart(): PricedCart {
  const catalog = useCatalog();
  const levels = useStockLevels();
  const lines = useCartLines().flatMap((line): PricedLine[] => {
    const offer = catalog?.offerByVariantId.get(line.variantId);
    if (!offer) return [];
    const stock = offer.onSale ? (levels[line.variantId] ?? line.qty) : 0;
    return [{ ...line, ...offer, available: stock < line.qty ? stock : undefined }];
  });
  return { lines, total: totalOf(lines), isBlocked: lines.some((line) => line.available !== undefined) };
}
