import { MAX_QTY, type Line } from './orders/lines';

export type CartSource = 'manual' | 'kit' | 'scan' | 'reorder';

export interface CartLine extends Line {
  source: CartSource;
}

export interface CartMerge {
  lines: CartLine[];
  /** What really went in, which is also what an undo takes out. */
  added: Line[];
  /** Variants that stopped at the most one line may hold. */
  capped: number[];
  /** Variants that are no longer sold. */
  skipped: number[];
}

export function mergeIntoCart(
  cart: readonly CartLine[],
  incoming: readonly Line[],
  source: CartSource,
  isOnSale: (variantId: number) => boolean,
): CartMerge {
  const byVariant = new Map(cart.map((line) => [line.variantId, line]));
  const merge: Omit<CartMerge, 'lines'> = { added: [], capped: [], skipped: [] };
  for (const { variantId, qty } of incoming) {
    if (!isOnSale(variantId)) {
      merge.skipped.push(variantId);
      continue;
    }
    const line = byVariant.get(variantId) ?? { variantId, qty: 0, source };
    const added = Math.min(qty, MAX_QTY - line.qty);
    if (added < qty) merge.capped.push(variantId);
    if (added > 0) merge.added.push({ variantId, qty: added });
    byVariant.set(variantId, { ...line, qty: line.qty + added });
  }
  return { ...merge, lines: [...byVariant.values()] };
}

export function takeFromCart(cart: readonly CartLine[], taken: readonly Line[]): CartLine[] {
  const quantities = new Map(taken.map((line) => [line.variantId, line.qty]));
  return cart
    .map((line) => ({ ...line, qty: line.qty - (quantities.get(line.variantId) ?? 0) }))
    .filter((line) => line.qty > 0);
}
