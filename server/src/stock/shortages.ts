import type { AffectedOrder } from '@dental/core/api/stock';
import { toMoment } from '@dental/core/cairo';
import { groupBy } from '@dental/core/group-by';
import { unitsLeft } from '@dental/core/orders/lines';
import type { Db } from '../db/tables';
import { unitsInBag } from './bags';
import { missingAlreadyGone, readHolds, type Hold } from './holds';

interface Shortage {
  variantId: number;
  /** How many more units the open orders are to get than there are. */
  lacking: number;
  orders: AffectedOrder[];
}

function sumOf(holds: Hold[], units: (line: Hold) => number): number {
  return holds.reduce((sum, line) => sum + units(line), 0);
}

function toAffected(line: Hold): AffectedOrder {
  const { orderId: id, code, customerName, slotStart } = line;
  return { id, code, customerName: customerName ?? '', slot: toMoment(slotStart), qty: unitsLeft(line) };
}

/** Every variant of which open orders are to get more than is on hand, with the orders that may go without. */
export async function readShortages(db: Db): Promise<Shortage[]> {
  const rows = await db.selectFrom('stock').selectAll().whereRef('reserved', '>', 'onHand').execute();
  if (rows.length === 0) return [];
  const variantIds = rows.map((row) => row.variantId);
  const holdsByVariant = groupBy(await readHolds(db, variantIds), (line) => line.variantId);
  return rows.flatMap(({ variantId, onHand, counts }) => {
    const holds = holdsByVariant.get(variantId) ?? [];
    const toWriteOff = sumOf(holds, (line) => line.missingQty - missingAlreadyGone(line, counts));
    const lacking = sumOf(holds, unitsLeft) - Math.max(0, onHand - toWriteOff);
    if (lacking <= 0) return [];
    const waiting = holds.filter((line) => unitsLeft(line) > 0);
    const toPick = waiting.filter((line) => unitsInBag(line) === 0);
    // A packed bag is in doubt only if the lack is more than all that is still to pick.
    const affected = lacking <= sumOf(toPick, unitsLeft) ? toPick : waiting;
    return { variantId, lacking, orders: affected.map(toAffected) };
  });
}
