import { randomInt } from 'node:crypto';
import type { Received } from '@dental/core/api/contract';
import { toDecimal } from '@dental/core/money';
import { ORDER_CODE_ALPHABET, ORDER_CODE_LENGTH } from '@dental/core/orders/code';
import { linesKey, totalOf, type Line } from '@dental/core/orders/lines';
import { MAX_OPEN_ORDERS, OPEN_STATUSES } from '@dental/core/orders/status';
import type { User } from '../db/tables/accounts';
import { lockUser } from '../auth/users';
import { bookSlot } from '../branch/bookings';
import type { Change } from '../db/change';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import type { Db } from '../db/tables';
import { sha256 } from '../hash';
import { found } from '../http/refusal';
import { saveOrderAsList } from '../lists/from-order';
import { lockStock } from '../stock/ledger';
import { findOrder, recordEvent } from './records';
import { orderRefusal } from './refusals';
import type { OrderLineRow, OrderRow } from '../db/tables/orders';
import { viewOrder } from './view';

export type OrderRequest = Received<'POST /orders'>['body'];
/** `newLines` is absent where the request repeats an earlier one. */
type PlacedOrder = OrderRow & { newLines?: OrderLineRow[] };

const UNTOUCHED = {
  missingQty: 0,
  declinedQty: 0,
  countsWhenMarked: 0,
  missingCounted: 0,
  picked: 0,
} as const;

async function checkOpenOrders(db: Db, userId: string): Promise<void> {
  const open = await db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  if (open.length >= MAX_OPEN_ORDERS) throw orderRefusal('too_many_open_orders', { limit: MAX_OPEN_ORDERS });
}

async function freezeLines(db: Db, orderId: string, lines: Line[]): Promise<OrderLineRow[]> {
  const ids = lines.map((line) => line.variantId);
  const offers = await db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select(['variants.id as variantId', 'nameAr', 'nameEn', 'brand', 'label', 'sku', 'price'])
    .where('variants.id', ...oneOf(db, ids))
    .where('variants.active', '=', 1)
    .where('products.active', '=', 1)
    .execute();
  const offerById = new Map(offers.map((offer) => [offer.variantId, offer]));
  const variantIds = ids.filter((id) => !offerById.has(id));
  if (variantIds.length > 0) throw orderRefusal('discontinued', { variantIds });
  return lines.map(({ variantId, qty }, position) =>
    Object.assign(found(offerById.get(variantId)), { orderId, position, qty }, UNTOUCHED),
  );
}

function checkTotal(lines: OrderLineRow[], expected: number | undefined): number {
  const total = totalOf(lines);
  if (expected === undefined || expected === total) return total;
  throw orderRefusal('price_changed', {
    expectedTotalEgp: toDecimal(expected),
    totalEgp: toDecimal(total),
    prices: lines.map(({ variantId, price }) => ({ variantId, priceEgp: toDecimal(price) })),
  });
}

async function insertWithFreshCode(
  db: Db,
  order: Pick<OrderRow, 'id' | 'userId' | 'requestHash' | 'slotStart' | 'total' | 'createdAt'>,
): Promise<OrderRow> {
  const code = Array.from(
    { length: ORDER_CODE_LENGTH },
    () => ORDER_CODE_ALPHABET[randomInt(ORDER_CODE_ALPHABET.length)],
  ).join('');
  const inserted = await db
    .insertInto('orders')
    .values({ ...order, code, status: 'placed', updatedAt: order.createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (inserted) return inserted;
  if (await findOrder(db, order.id)) throw orderRefusal('id_reused');
  return insertWithFreshCode(db, order);
}

async function reserve(change: Change, orderId: string, lines: Line[]): Promise<void> {
  const stock = await lockStock(
    change,
    lines.map((line) => line.variantId),
  );
  const shortages = lines
    .map(({ variantId, qty }) => ({ variantId, qty, available: stock.level(variantId).stock }))
    .filter(({ qty, available }) => qty > available);
  if (shortages.length > 0) throw orderRefusal('stock_short', { shortages });
  for (const { variantId, qty } of lines) stock.move(variantId, 'placed', { reserved: qty, orderId });
  await stock.save();
}

export async function placeOrder(change: Change, user: User, request: OrderRequest): Promise<PlacedOrder> {
  const { tx, now } = change;
  const { id, slotStart } = request;
  const requestHash = sha256(`${slotStart} ${linesKey(request.lines)}`);
  // Taking turns settles both a customer's repeats and the limit on open orders.
  await lockUser(change, user.id);
  const earlier = await findOrder(tx, id);
  if (earlier) {
    if (earlier.userId !== user.id) throw orderRefusal('id_reused');
    if (earlier.requestHash === requestHash) return earlier;
    throw orderRefusal('id_reused', { order: await viewOrder(tx, earlier, user) });
  }

  await checkOpenOrders(tx, user.id);
  const lines = await freezeLines(tx, id, request.lines);
  const total = checkTotal(lines, request.expectedTotalEgp);
  const order = await insertWithFreshCode(tx, {
    id,
    userId: user.id,
    requestHash,
    slotStart,
    total,
    createdAt: now,
  });
  await insertMany(tx, 'orderLines', lines).execute();
  await recordEvent(change, id, 'placed');
  await saveOrderAsList(change, user, order, request.lines);
  // Every customer competes for these two locks, so they are taken last.
  await bookSlot(change, slotStart);
  await reserve(change, id, lines);
  return { ...order, newLines: lines };
}
