import type { TakeOutCause } from '@dental/core/api/stock';
import type { Generated } from 'kysely';

export type StockCause =
  | 'received'
  | 'counted'
  | 'off_sale'
  | 'placed'
  | 'swapped'
  | 'collected'
  | 'released'
  | 'written_off'
  | 'unpacked'
  | TakeOutCause;

export interface StockRow {
  variantId: number;
  onHand: number;
  reserved: number;
  /** How often the variant has been counted, or its shelf found empty. */
  counts: number;
  revision: number;
}

export interface StockTables {
  /** A variant without a row has no stock. */
  stock: StockRow;
  stockLedger: {
    id: Generated<number>;
    variantId: number;
    onHandChange: number;
    reservedChange: number;
    cause: StockCause;
    orderId: string | null;
    actorId: string | null;
    at: number;
  };
  /** Units that went off sale while their bag waited to be unpacked, and the variant's `counts` at the time. */
  offSaleInBags: { orderId: string; variantId: number; qty: number; counts: number };
}
