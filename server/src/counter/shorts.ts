import type { ShortChange } from '@dental/core/api/counter';
import type { StockLevel } from '@dental/core/api/stock';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import type { Change } from '../db/change';
import { found } from '../http/refusal';
import { amendOrder, readLines } from '../orders/records';
import { missingFields } from '../orders/settle';
import type { OrderRow } from '../db/tables/orders';
import { checkStatus } from '../orders/transitions';
import { lockStock } from '../stock/ledger';
import { counterRefusal } from './refusals';

/** Changes the total at once. Stock moves only when the order ends, so an undo is always safe. */
export async function setShort(change: Change, order: OrderRow, short: ShortChange): Promise<OrderRow> {
  checkStatus(order, OPEN_STATUSES);
  const { variantId, shortQty, reason } = short;
  const line = found(
    (await readLines(change.tx, order.id)).find((candidate) => candidate.variantId === variantId),
  );
  const [before, other] =
    reason === 'missing' ? [line.missingQty, line.declinedQty] : [line.declinedQty, line.missingQty];
  if (shortQty > line.qty - other) throw counterRefusal('short_too_large', { most: line.qty - other });
  if (shortQty === before) return order;

  const fields =
    reason === 'missing' ? await missingFields(change, line, shortQty) : { declinedQty: shortQty };
  await change.tx
    .updateTable('orderLines')
    .set(fields)
    .where('orderId', '=', order.id)
    .where('variantId', '=', variantId)
    .execute();
  return amendOrder(change, order, { total: order.total - line.price * (shortQty - before) }, 'short', short);
}

/** Not a count: units marked missing are still written off when their orders end. */
export async function takeOffSale(change: Change, variantId: number): Promise<StockLevel> {
  found(await change.tx.selectFrom('variants').select('id').where('id', '=', variantId).executeTakeFirst());
  const stock = await lockStock(change, [variantId]);
  const onSale = stock.level(variantId).stock;
  if (onSale > 0) stock.move(variantId, 'off_sale', { onHand: -onSale });
  await stock.save();
  return stock.level(variantId);
}
