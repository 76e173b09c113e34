import type { ShortChange } from '@dental/core/api/counter';
import { isOpen } from '@dental/core/orders/status';
import type { Change } from '../context';
import { found } from '../http/refusal';
import { amendOrder, readLines } from '../orders/records';
import { orderRefusal } from '../orders/refusals';
import { missingAlreadyCounted } from '../orders/settle';
import type { OrderLineRow, OrderRow } from '../orders/tables';
import { lockStock } from '../stock/ledger';
import { counterRefusal } from './refusals';

async function markMissing(
  change: Change,
  line: OrderLineRow,
  missingQty: number,
): Promise<Partial<OrderLineRow>> {
  const countsWhenMarked = (await lockStock(change, [line.variantId])).timesCounted(line.variantId);
  const missingCounted = Math.min(missingQty, missingAlreadyCounted(line, countsWhenMarked));
  return { missingQty, countsWhenMarked, missingCounted };
}

/** Changes the total at once. Stock moves only when the order ends, so an undo is always safe. */
export async function setShort(change: Change, order: OrderRow, short: ShortChange): Promise<OrderRow> {
  if (!isOpen(order.status)) throw orderRefusal('wrong_status', { status: order.status });
  const { variantId, shortQty, reason } = short;
  const line = found(
    (await readLines(change.tx, order.id)).find((candidate) => candidate.variantId === variantId),
  );
  const [before, other] =
    reason === 'missing' ? [line.missingQty, line.declinedQty] : [line.declinedQty, line.missingQty];
  if (shortQty > line.qty - other) throw counterRefusal('short_too_large', { most: line.qty - other });
  if (shortQty === before) return order;

  const fields = reason === 'missing' ? await markMissing(change, line, shortQty) : { declinedQty: shortQty };
  await change.tx
    .updateTable('orderLines')
    .set(fields)
    .where('orderId', '=', order.id)
    .where('variantId', '=', variantId)
    .execute();
  return amendOrder(change, order, { total: order.total - line.price * (shortQty - before) }, 'short', short);
}
