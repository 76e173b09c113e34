import { unitsLeft } from '@dental/core/orders/lines';
import type { Change } from '../db/change';
import type { OrderLineRow } from '../db/tables/orders';
import { missingAlreadyGone, readHolds, unitsUnaccounted } from '../stock/holds';
import { lockStock, type LockedStock } from '../stock/ledger';
import { readLines } from './records';

/**
 * The line's fields for this many missing units. Where on hand is below what orders hold, a count or a sale over
 * the counter has taken those units off the books before the mark, and the line remembers that.
 */
export async function missingFields(
  change: Change,
  line: OrderLineRow,
  missingQty: number,
): Promise<Pick<OrderLineRow, 'missingQty' | 'missingCounted' | 'countsWhenMarked'>> {
  const { variantId } = line;
  const stock = await lockStock(change, [variantId]);
  const counts = stock.timesCounted(variantId);
  const { onHand, reserved } = stock.level(variantId);
  const holds = onHand < reserved ? await readHolds(change.tx, [variantId]) : [];
  const gone = missingAlreadyGone(line, counts) + unitsUnaccounted(holds, { onHand, counts });
  return { missingQty, missingCounted: Math.min(missingQty, gone), countsWhenMarked: counts };
}

/** Ends a reservation: what was handed over leaves, what is missing is written off, and the rest is on sale. */
export function settleUnits(stock: LockedStock, line: OrderLineRow, handedOver: boolean): void {
  const { orderId, variantId, qty, missingQty } = line;
  const taken = handedOver ? unitsLeft(line) : 0;
  const lost = missingQty - missingAlreadyGone(line, stock.timesCounted(variantId));
  if (taken > 0) stock.move(variantId, 'collected', { onHand: -taken, reserved: -taken, orderId });
  if (taken < qty) stock.move(variantId, 'released', { reserved: taken - qty, orderId });
  if (lost > 0) stock.move(variantId, 'written_off', { onHand: -lost, orderId });
}

export async function settleStock(change: Change, orderId: string, handedOver: boolean): Promise<void> {
  const lines = await readLines(change.tx, orderId);
  const stock = await lockStock(
    change,
    lines.map((line) => line.variantId),
  );
  for (const line of lines) settleUnits(stock, line, handedOver);
  await stock.save();
}
