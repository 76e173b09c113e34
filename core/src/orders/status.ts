import { isStaff, type Role } from '../accounts';

export const OPEN_STATUSES = ['placed', 'preparing', 'ready'] as const;
export const ORDER_STATUSES = [...OPEN_STATUSES, 'collected', 'cancelled', 'no_show'] as const;
export type OpenStatus = (typeof OPEN_STATUSES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type Party = 'customer' | 'branch';

/** The ways in which a customer's orders can be listed. */
export const ORDER_GROUPS = ['open', 'ended', 'collected', 'uncollected'] as const;
export type OrderGroup = (typeof ORDER_GROUPS)[number];
export const STATUSES_IN: Record<OrderGroup, readonly OrderStatus[]> = {
  open: OPEN_STATUSES,
  ended: ['collected', 'cancelled', 'no_show'],
  collected: ['collected'],
  uncollected: ['cancelled', 'no_show'],
};

export const MAX_OPEN_ORDERS = 5;

const TRANSITIONS: Partial<Record<OrderStatus, Partial<Record<OrderStatus, Party[]>>>> = {
  placed: { preparing: ['branch'], cancelled: ['customer', 'branch'] },
  preparing: { ready: ['branch'], cancelled: ['branch'] },
  ready: { preparing: ['branch'], collected: ['branch'], no_show: ['branch'], cancelled: ['branch'] },
};

export function canMove(from: OrderStatus, to: OrderStatus, party: Party): boolean {
  return TRANSITIONS[from]?.[to]?.includes(party) ?? false;
}

export function isOpen(status: OrderStatus): status is OpenStatus {
  return status in TRANSITIONS;
}

/** Staff are customers of their own orders, for as long as a customer may change one. */
export function partyOf(
  user: { id: string; role: Role },
  order: { userId: string | null; status: OrderStatus },
): Party {
  const isOwnPlaced = order.userId === user.id && order.status === 'placed';
  return isStaff(user.role) && !isOwnPlaced ? 'branch' : 'customer';
}

export function canChangeLines(status: OrderStatus, party: Party): boolean {
  return party === 'branch' ? isOpen(status) : status === 'placed';
}

/** A customer whose slot has been closed needs another, however far the order has come. */
export function canReschedule(order: { status: OrderStatus; slotClosed: boolean }, party: Party): boolean {
  return canChangeLines(order.status, order.slotClosed ? 'branch' : party);
}
