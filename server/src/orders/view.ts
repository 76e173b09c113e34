import { isStaff } from '@dental/core/accounts';
import type { Order, OrderEvent, OrderLine } from '@dental/core/api/orders';
import type { OpeningHours } from '@dental/core/branch/hours';
import { isSlotStart } from '@dental/core/branch/slots';
import { toMoment } from '@dental/core/cairo';
import { groupBy } from '@dental/core/group-by';
import { nameIn, type Language } from '@dental/core/language';
import { toDecimal } from '@dental/core/money';
import { holdingOf } from '@dental/core/orders/holding';
import { isOpen } from '@dental/core/orders/status';
import type { User } from '../db/tables/accounts';
import { readBranch } from '../branch/details';
import { toSlotTime } from '../branch/slots';
import { oneOf } from '../db/one-of';
import type { Page } from '../db/page';
import type { Db } from '../db/tables';
import { found } from '../http/refusal';
import type { OrderLineRow, OrderRow } from '../db/tables/orders';

/** Staff who have not given a name go by their number or address. */
export function workerName({ name, authId }: { name: string | null; authId: string | null }): string | null {
  return name || authId;
}

function toLine(line: OrderLineRow, language: Language): OrderLine {
  const { variantId, nameAr, nameEn, brand, label, sku, qty, missingQty, declinedQty } = line;
  return {
    variantId,
    nameSnapshot: nameIn(language, line),
    nameAr,
    nameEn,
    brand,
    label,
    sku,
    priceSnapshot: toDecimal(line.price),
    qty,
    shortQty: missingQty + declinedQty,
    missingQty,
    declinedQty,
    picked: line.picked === 1,
  };
}

/** Orders as the viewer may see them, in four queries however many there are. */
async function viewOrders(db: Db, orders: OrderRow[], viewer: User): Promise<Order[]> {
  if (orders.length === 0) return [];
  const ids = orders.map((order) => order.id);
  const ownerIds = orders.flatMap((order) => order.userId ?? []);
  const [hours, lines, events, owners] = await Promise.all([
    readBranch(db),
    db
      .selectFrom('orderLines')
      .selectAll()
      .where('orderId', ...oneOf(db, ids))
      .orderBy('position')
      .orderBy('variantId')
      .execute(),
    db
      .selectFrom('orderEvents')
      .leftJoin('users', 'users.id', 'orderEvents.actorId')
      .select(['orderId', 'kind', 'at', 'detail', 'name', 'authId'])
      .where('orderId', ...oneOf(db, ids))
      .orderBy('orderEvents.id')
      .execute(),
    orders.every((order) => order.userId === viewer.id)
      ? [viewer]
      : db
          .selectFrom('users')
          .selectAll()
          .where('id', ...oneOf(db, ownerIds))
          .execute(),
  ]);
  return present(orders, { hours, lines, events, owners }, viewer);
}

interface OrderParts {
  hours: OpeningHours;
  lines: OrderLineRow[];
  events: {
    orderId: string;
    kind: OrderEvent['kind'];
    at: number;
    detail?: string | null;
    name: string | null;
    authId: string | null;
  }[];
  owners: User[];
}

function present(orders: OrderRow[], { hours, lines, events, owners }: OrderParts, viewer: User): Order[] {
  const linesByOrder = groupBy(lines, (line) => line.orderId);
  const eventsByOrder = groupBy(events, (event) => event.orderId);
  const ownerById = new Map<string | null, User>(owners.map((owner) => [owner.id, owner]));
  const forStaff = isStaff(viewer.role);

  return orders.map((order) => {
    const owner = ownerById.get(order.userId);
    const slot = toSlotTime(order.slotStart);
    return {
      id: order.id,
      code: order.code,
      userId: order.userId,
      customer: owner ? { name: owner.name, contact: owner.authId } : null,
      status: order.status,
      slotStart: slot.start,
      slot,
      slotClosed: isOpen(order.status) && !isSlotStart(hours, order.slotStart),
      collectBy: toMoment(holdingOf(hours, order).collectBy),
      totalEgp: toDecimal(order.total),
      cashReceived: order.cashReceived === null ? null : toDecimal(order.cashReceived),
      cashNote: forStaff ? order.cashNote : null,
      cancelReason: order.cancelReason,
      lines: (linesByOrder.get(order.id) ?? []).map((line) => toLine(line, owner?.language ?? 'en')),
      history: (eventsByOrder.get(order.id) ?? []).map(({ kind, at, detail, ...worker }) => ({
        kind,
        when: toMoment(at),
        by: forStaff ? workerName(worker) : null,
        ...(kind === 'changed' && (JSON.parse(detail ?? '{}') as Pick<OrderEvent, 'changes' | 'byBranch'>)),
      })),
      createdAt: new Date(order.createdAt).toISOString(),
      updatedAt: new Date(order.updatedAt).toISOString(),
    };
  });
}

export type FreshParts = Pick<OrderParts, 'hours' | 'lines'>;

/** An order that its owner has just placed, with no query: in a rush, reading it back would slow everyone. */
export function viewNewOrder(order: OrderRow, { hours, lines }: FreshParts, owner: User): Order {
  const { name, authId } = owner;
  const events = [{ orderId: order.id, kind: 'placed' as const, at: order.createdAt, name, authId }];
  return found(present([order], { hours, lines, events, owners: [owner] }, owner)[0]);
}

export async function viewOrder(db: Db, order: OrderRow, viewer: User): Promise<Order> {
  const [view] = await viewOrders(db, [order], viewer);
  return found(view);
}

export async function viewPage(
  db: Db,
  { rows, next }: Page<OrderRow>,
  viewer: User,
): Promise<{ orders: Order[]; next: string | null }> {
  return { orders: await viewOrders(db, rows, viewer), next };
}
