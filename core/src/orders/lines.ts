import type { Piastres } from '../money';

export const MAX_QTY = 99;
export const MAX_LINES = 500;

export interface Line {
  variantId: number;
  qty: number;
}

export function sumRepeatedLines(lines: readonly Line[]): Line[] {
  const quantities = new Map<number, number>();
  for (const { variantId, qty } of lines) quantities.set(variantId, (quantities.get(variantId) ?? 0) + qty);
  return Array.from(quantities, ([variantId, qty]) => ({ variantId, qty }));
}

/** Equal for the same goods in any order. */
export function linesKey(lines: readonly Line[]): string {
  return lines
    .map(({ variantId, qty }) => `${variantId}x${qty}`)
    .sort()
    .join();
}

export function totalOf(lines: readonly { price: Piastres; qty: number; shortQty?: number }[]): Piastres {
  return lines.reduce((total, { price, qty, shortQty = 0 }) => total + price * (qty - shortQty), 0);
}
