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

interface Units {
  qty: number;
  missingQty?: number;
  declinedQty?: number;
}

/** What goes in the bag and is paid for. */
export function unitsLeft({ qty, missingQty = 0, declinedQty = 0 }: Units): number {
  return qty - missingQty - declinedQty;
}

export function totalOf(lines: readonly (Units & { price: Piastres })[]): Piastres {
  return lines.reduce((total, line) => total + line.price * unitsLeft(line), 0);
}

export function quantitiesOf(lines: readonly Line[]): Map<number, number> {
  return new Map(lines.map(({ variantId, qty }) => [variantId, qty]));
}

/** The units to add (positive) or take out (negative) that turn one set of lines into another. */
export function deltasBetween(before: readonly Line[], after: readonly Line[]): Line[] {
  const taken = before.map(({ variantId, qty }) => ({ variantId, qty: -qty }));
  return sumRepeatedLines([...taken, ...after]).filter(({ qty }) => qty !== 0);
}

export function withDeltas(lines: readonly Line[], deltas: readonly Line[]): Line[] {
  return sumRepeatedLines([...lines, ...deltas]).filter(({ qty }) => qty > 0);
}
