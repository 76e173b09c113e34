import type { OrderLine } from '../api/orders';
import { unitsLeft, type Line } from '../orders/lines';

type PackedLine = Pick<OrderLine, 'variantId' | 'qty' | 'missingQty' | 'declinedQty'>;

/** The lines that are not wholly missing or declined. */
export function linesToPack<Packed extends PackedLine>(lines: readonly Packed[]): Packed[] {
  return lines.filter((line) => unitsLeft(line) > 0);
}

/** What belongs in the bag. */
export function unitsToPack(lines: readonly PackedLine[]): Line[] {
  return linesToPack(lines).map((line) => ({ variantId: line.variantId, qty: unitsLeft(line) }));
}
