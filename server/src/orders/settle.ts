import type { Change } from '../db/change';
import { lockStock } from '../stock/ledger';
import { readLines } from './records';
import type { OrderLineRow } from '../db/tables/orders';

/** The line's missing units that a count has already taken off the books. */
export function missingAlreadyCounted(line: OrderLineRow, timesCounted: number): number {
  return timesCounted > line.countsWhenMarked ? line.missingQty : line.missingCounted;
}

/** Ends an order's reservation: what was handed over leaves, what is missing is written off, the rest is on sale. */
export async function settleStock(change: Change, orderId: string, handedOver: boolean): Promise<void> {
  const lines = await readLines(change.tx, orderId);
  const stock = await lockStock(
    change,
    lines.map((line) => line.variantId),
  );
  for (const line of lines) {
    const { variantId, qty, missingQty, declinedQty } = line;
    const taken = handedOver ? qty - missingQty - declinedQty : 0;
    const lost = missingQty - missingAlreadyCounted(line, stock.timesCounted(variantId));
    if (taken > 0) stock.move(variantId, 'collected', { onHand: -taken, reserved: -taken, orderId });
    if (taken < qty) stock.move(variantId, 'released', { reserved: taken - qty, orderId });
    if (lost > 0) stock.move(variantId, 'written_off', { onHand: -lost, orderId });
  }
  await stock.save();
}
