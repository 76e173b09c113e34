import { randomUUID } from 'node:crypto';
import { isStaff } from '@dental/core/accounts';
import type { OrderEvent } from '@dental/core/api/orders';
import { sql } from 'kysely';
import type { User } from '../db/tables/accounts';
import type { Change } from '../db/change';
import type { Db } from '../db/tables';
import { found, refusal } from '../http/refusal';
import type { OrderLineRow, OrderRow } from '../db/tables/orders';
import { tellCustomers } from './messages';

/** `unitsLeft`, for a query on `orderLines`. */
export const UNITS_LEFT = sql<number>`(qty - "missingQty" - "declinedQty")`;

export function findOrder(db: Db, id: string): Promise<OrderRow | undefined> {
  return db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Also gives the order a new stamp, so that its row shows a change to its lines or history too. */
export async function lockOrder({ tx }: Change, id: string): Promise<OrderRow> {
  return found(
    await tx
      .updateTable('orders')
      .set({ stamp: randomUUID() })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );
}

/** To a customer, somebody else's order does not exist. */
export function visibleTo(user: User, order: OrderRow | undefined): OrderRow {
  if (order && (order.userId === user.id || isStaff(user.role))) return order;
  throw refusal('not_found');
}

export function readLines(db: Db, orderId: string): Promise<OrderLineRow[]> {
  return db.selectFrom('orderLines').selectAll().where('orderId', '=', orderId).orderBy('position').execute();
}

export async function recordEvent(
  { tx, now, actorId }: Change,
  orderId: string,
  kind: OrderEvent['kind'],
  detail?: object,
): Promise<void> {
  await tx
    .insertInto('orderEvents')
    .values({ orderId, kind, actorId, at: now, detail: detail ? JSON.stringify(detail) : null })
    .execute();
}

/** Changes a locked order, records who did and when, and queues what its customer is to be told. */
export async function amendOrder(
  change: Change,
  order: OrderRow,
  fields: Partial<OrderRow>,
  kind: OrderEvent['kind'],
  detail?: object,
): Promise<OrderRow> {
  const amended = { ...fields, updatedAt: change.now };
  await change.tx.updateTable('orders').set(amended).where('id', '=', order.id).execute();
  await recordEvent(change, order.id, kind, detail);
  const changed = { ...order, ...amended };
  const isDeclined = detail && 'reason' in detail && detail.reason === 'declined';
  await tellCustomers(change, isDeclined ? 'declined' : kind, [changed]);
  return changed;
}
