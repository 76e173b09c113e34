import { MAX_QTY, sumRepeatedLines, type Line } from './orders/lines';

export const CART_SOURCES = ['manual', 'kit', 'scan', 'reorder'] as const;
export type CartSource = (typeof CART_SOURCES)[number];

export interface IncomingLine extends Line {
  /** The kit that brought the line into the cart. */
  kitId?: number;
}

export interface CartLine extends IncomingLine {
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

function byVariantId<L extends Line>(cart: readonly L[]): Map<number, L> {
  return new Map(cart.map((line) => [line.variantId, line]));
}

export function mergeIntoCart(
  cart: readonly CartLine[],
  incoming: readonly IncomingLine[],
  source: CartSource,
  isOnSale: (variantId: number) => boolean,
): CartMerge {
  const byVariant = byVariantId(cart);
  const asGiven = byVariantId(incoming);
  const merge: Omit<CartMerge, 'lines'> = { added: [], capped: [], skipped: [] };
  for (const { variantId, qty } of sumRepeatedLines(incoming)) {
    if (!isOnSale(variantId)) {
      merge.skipped.push(variantId);
      continue;
    }
    const kitId = asGiven.get(variantId)?.kitId;
    const line = byVariant.get(variantId) ?? { variantId, qty: 0, source, ...(kitId && { kitId }) };
    const added = Math.min(qty, MAX_QTY - line.qty);
    if (added < qty) merge.capped.push(variantId);
    if (added > 0) merge.added.push({ variantId, qty: added });
    byVariant.set(variantId, { ...line, qty: line.qty + added });
  }
  return { ...merge, lines: [...byVariant.values()] };
}

export function takeFromCart(cart: readonly CartLine[], taken: readonly Line[]): CartLine[] {
  const quantities = new Map(sumRepeatedLines(taken).map((line) => [line.variantId, line.qty]));
  return cart
    .map((line) => ({ ...line, qty: line.qty - (quantities.get(line.variantId) ?? 0) }))
    .filter((line) => line.qty > 0);
}

/** Turns a line into another size or brand where it stands, or adds it to the line that already has that one. */
export function swapInCart(cart: readonly CartLine[], from: number, to: number): CartLine[] {
  const swapped = cart.find((line) => line.variantId === from);
  if (!swapped || from === to) return [...cart];
  if (!cart.some((line) => line.variantId === to))
    return cart.map((line) => (line === swapped ? { ...line, variantId: to } : line));
  const others = cart.filter((line) => line !== swapped);
  return mergeIntoCart(others, [{ variantId: to, qty: swapped.qty }], swapped.source, () => true).lines;
}

/** Takes back the change from `before` to `after`, and keeps whatever the user has done to other lines since. */
export function undoInCart(
  cart: readonly CartLine[],
  before: readonly CartLine[],
  after: readonly CartLine[],
): CartLine[] {
  const [now, was, became] = [byVariantId(cart), byVariantId(before), byVariantId(after)];
  return [...new Set([...was.keys(), ...now.keys()])].flatMap((id) => {
    const wasChanged = was.get(id)?.qty !== became.get(id)?.qty;
    return (wasChanged ? was : now).get(id) ?? [];
  });
}
