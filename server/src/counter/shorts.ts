import type { ShortChange } from '@dental/core/api/counter';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import type { Change } from '../db/change';
import { found } from '../http/refusal';
import { amendOrder, readLines } from '../orders/records';
import { missingFields } from '../orders/settle';
import type { OrderRow } from '../db/tables/orders';
import { checkStatus } from '../orders/transitions';
import { counterRefusal } from './refusals';

/**
 * Changes the total at once. Stock moves only when the order ends, so an undo is always safe.
 * A line that gets units back is to be picked again.
 */
export async function setShort(
  change: Change,
  order: OrderRow,
  { seen, ...short }: ShortChange,
): Promise<OrderRow> {
  checkStatus(order, OPEN_STATUSES);
  const { variantId, shortQty, reason } = short;
  const line = found(
    (await readLines(change.tx, order.id)).find((candidate) => candidate.variantId === variantId),
  );
  const [before, other] =
    reason === 'missing' ? [line.missingQty, line.declinedQty] : [line.declinedQty, line.missingQty];
  if (shortQty === before) return order;
  const isAsSeen =
    !seen ||
    (seen.qty === line.qty && seen.missingQty === line.missingQty && seen.declinedQty === line.declinedQty);
  if (!isAsSeen) throw counterRefusal('line_changed');
  if (shortQty > line.qty - other) throw counterRefusal('short_too_large', { most: line.qty - other });

  const fields =
    reason === 'missing' ? await missingFields(change, line, shortQty) : { declinedQty: shortQty };
  await change.tx
    .updateTable('orderLines')
    .set({ ...fields, picked: shortQty < before ? 0 : line.picked })
    .where('orderId', '=', order.id)
    .where('variantId', '=', variantId)
    .execute();
  return amendOrder(change, order, { total: order.total - line.price * (shortQty - before) }, 'short', short);
}
