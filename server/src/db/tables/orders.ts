import type { OrderEvent } from '@dental/core/api/orders';
import type { Piastres } from '@dental/core/money';
import type { OrderStatus } from '@dental/core/orders/status';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from './flag';

export interface OrderRow {
  id: string;
  code: string;
  userId: string | null;
  /** Tells a retry from another order under the same id. */
  requestHash: string;
  status: OrderStatus;
  slotStart: number;
  total: Piastres;
  cashReceived: Piastres | null;
  cashNote: string | null;
  cancelReason: string | null;
  readyAt: number | null;
  endedAt: number | null;
  createdAt: number;
  updatedAt: number;
  /** Random, and new whenever the lines or history may have changed. A count would repeat after a restore. */
  stamp: string | null;
}

export interface OrderTables {
  orders: OrderRow;
  orderLines: {
    orderId: string;
    variantId: number;
    position: number;
    nameAr: string;
    nameEn: string;
    brand: string;
    label: string;
    sku: string;
    price: Piastres;
    qty: number;
    missingQty: Generated<number>;
    declinedQty: Generated<number>;
    /** How often the variant had been counted when `missingQty` was last set. */
    countsWhenMarked: Generated<number>;
    /** The part of `missingQty` that a count had already taken off the books by then. */
    missingCounted: Generated<number>;
    picked: Generated<Flag>;
  };
  orderEvents: {
    id: Generated<number>;
    orderId: string;
    kind: OrderEvent['kind'];
    actorId: string | null;
    at: number;
    /** JSON, by kind */
    detail: string | null;
  };
  bagsToUnpack: { orderId: string };
  /** The words of a customer's name, and their sounds, with the end of their last order. */
  customerWords: { userId: string; word: string; endedAt: number };
}

export type OrderLineRow = Selectable<OrderTables['orderLines']>;
