import { unitsLeft } from '@dental/core/orders/lines';
import type { Change } from '../db/change';
import { insertMany } from '../db/insert-many';
import type { OrderLineRow } from '../db/tables/orders';
import { lockStock } from './ledger';

/** Staff have found a line's units once they tick it, or mark only some of them as missing. */
export function unitsInBag(line: OrderLineRow): number {
  return line.picked === 1 || line.missingQty > 0 ? unitsLeft(line) : 0;
}

/** Notes which bags that wait to be unpacked hold a variant that has just gone off sale. */
export async function holdBackWaitingBags({ tx }: Change, variantId: number, counts: number): Promise<void> {
  const lines = await tx
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', 'in', tx.selectFrom('bagsToUnpack').select('orderId'))
    .where('variantId', '=', variantId)
    .execute();
  const rows = lines
    .map((line) => ({ orderId: line.orderId, variantId, qty: unitsInBag(line), counts }))
    .filter(({ qty }) => qty > 0);
  await tx.deleteFrom('offSaleInBags').where('variantId', '=', variantId).execute();
  if (rows.length > 0) await insertMany(tx, 'offSaleInBags', rows).execute();
}

/**
 * A bag's goods went back on sale when its order ended. Those that were taken off sale since return now, unless
 * a later count has included them.
 */
export async function unpackBag(change: Change, orderId: string): Promise<void> {
  const { tx } = change;
  const lines = await tx
    .selectFrom('orderLines')
    .select('variantId')
    .where('orderId', '=', orderId)
    .execute();
  const stock = await lockStock(
    change,
    lines.map((line) => line.variantId),
  );
  const heldBack = await tx
    .deleteFrom('offSaleInBags')
    .where('orderId', '=', orderId)
    .returningAll()
    .execute();
  for (const { variantId, qty, counts } of heldBack) {
    if (counts === stock.timesCounted(variantId)) stock.move(variantId, 'unpacked', { onHand: qty, orderId });
  }
  await stock.save();
  await tx.deleteFrom('bagsToUnpack').where('orderId', '=', orderId).execute();
}
