import type { Swap } from '@dental/core/api/counter';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { swapChoices } from '@dental/core/counter/swaps';
import { MAX_QTY } from '@dental/core/orders/lines';
import { OPEN_STATUSES } from '@dental/core/orders/status';
import type { Change } from '../db/change';
import { amendOrder, readLines } from '../orders/records';
import { orderRefusal } from '../orders/refusals';
import type { OrderLineRow, OrderRow } from '../db/tables/orders';
import { checkStatus } from '../orders/transitions';
import { lockStock } from '../stock/ledger';
import { counterRefusal } from './refusals';

async function moveReservation(change: Change, orderId: string, swap: Swap): Promise<void> {
  const { variantId, toVariantId, qty } = swap;
  const stock = await lockStock(change, [variantId, toVariantId]);
  const available = stock.level(toVariantId).stock;
  if (available < qty)
    throw orderRefusal('stock_short', { shortages: [{ variantId: toVariantId, qty, available }] });
  stock.move(variantId, 'swapped', { reserved: -qty, orderId });
  stock.move(toVariantId, 'swapped', { reserved: qty, orderId });
  await stock.save();
}

async function takeFromLine(
  { tx }: Change,
  { orderId, variantId, qty }: OrderLineRow,
  taken: number,
): Promise<void> {
  const line = { orderId, variantId };
  if (taken === qty)
    await tx
      .deleteFrom('orderLines')
      .where((row) => row.and(line))
      .execute();
  else
    await tx
      .updateTable('orderLines')
      .set({ qty: qty - taken })
      .where((row) => row.and(line))
      .execute();
}

/** The units keep the name and price that were frozen for the line they came from. */
async function addToLine({ tx }: Change, from: OrderLineRow, { variant }: Offer, qty: number): Promise<void> {
  const { orderId, position, nameAr, nameEn, brand, price } = from;
  const { id: variantId, label, sku } = variant;
  await tx
    .insertInto('orderLines')
    .values({ orderId, position, nameAr, nameEn, brand, price, variantId, label, sku, qty })
    .onConflict((conflict) =>
      conflict
        .columns(['orderId', 'variantId'])
        .doUpdateSet((row) => ({ qty: row('orderLines.qty', '+', qty), picked: 0 })),
    )
    .execute();
}

export async function swapUnits(
  change: Change,
  catalog: Catalog,
  order: OrderRow,
  swap: Swap,
): Promise<OrderRow> {
  checkStatus(order, OPEN_STATUSES);
  const lines = await readLines(change.tx, order.id);
  const from = lines.find((line) => line.variantId === swap.variantId);
  if (from?.qty !== swap.lineQty) throw counterRefusal('line_changed');
  const offer = swapChoices(catalog, from.variantId, from.price).find(
    ({ variant }) => variant.id === swap.toVariantId,
  );
  const to = lines.find((line) => line.variantId === swap.toVariantId);
  if (!offer || (to && to.price !== from.price)) throw counterRefusal('swap_not_allowed');
  const most = Math.min(from.qty - from.missingQty - from.declinedQty, MAX_QTY - (to?.qty ?? 0));
  if (swap.qty > most) throw counterRefusal('swap_too_large', { most });

  await takeFromLine(change, from, swap.qty);
  await addToLine(change, from, offer, swap.qty);
  await moveReservation(change, order.id, swap);
  return amendOrder(change, order, {}, 'swapped', swap);
}
