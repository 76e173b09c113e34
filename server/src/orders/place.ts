import { randomInt } from 'node:crypto';
import type { Received } from '@dental/core/api/contract';
import { ORDER_CODE_ALPHABET, ORDER_CODE_LENGTH } from '@dental/core/orders/code';
import { linesKey, quantitiesOf, totalOf } from '@dental/core/orders/lines';
import type { User } from '../db/tables/accounts';
import { lockUser } from '../auth/users';
import { bookSlot } from '../branch/bookings';
import { holdBranch } from '../branch/details';
import type { Change } from '../db/change';
import { insertMany } from '../db/insert-many';
import type { Db } from '../db/tables';
import { sha256 } from '../hash';
import { saveOrderAsList } from '../lists/from-order';
import { lockStock } from '../stock/ledger';
import { freezeLines, repricing, reserveUnits } from './goods';
import { checkLimits } from './limits';
import { findOrder, recordEvent } from './records';
import { orderRefusal } from './refusals';
import type { OrderRow } from '../db/tables/orders';
import { viewOrder, type FreshParts } from './view';

export type OrderRequest = Received<'POST /orders'>['body'];
/** `fresh` is absent where the request repeats an earlier one. */
type PlacedOrder = OrderRow & { fresh?: FreshParts };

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

export async function placeOrder(change: Change, user: User, request: OrderRequest): Promise<PlacedOrder> {
  const { tx, now } = change;
  const { id, slotStart, expectedTotalEgp } = request;
  const requestHash = sha256(`${slotStart} ${linesKey(request.lines)}`);
  // Taking turns settles both a customer's repeats and the limit on open orders.
  await lockUser(change, user.id);
  const earlier = await findOrder(tx, id);
  if (earlier) {
    if (earlier.userId !== user.id) throw orderRefusal('id_reused');
    if (earlier.requestHash === requestHash) return earlier;
    throw orderRefusal('id_reused', { order: await viewOrder(tx, earlier, user) });
  }

  const lines = await freezeLines(tx, id, request.lines);
  const total = totalOf(lines);
  const branch = await holdBranch(change);
  await checkLimits(change, branch, { id, userId: user.id, total });
  if (expectedTotalEgp !== undefined && expectedTotalEgp !== total)
    throw orderRefusal('price_changed', repricing(lines, total, expectedTotalEgp));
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
  await bookSlot(change, branch, slotStart);
  const stock = await lockStock(change, [...quantitiesOf(lines).keys()]);
  reserveUnits(stock, id, lines);
  await stock.save();
  return { ...order, fresh: { lines, hours: branch } };
}
