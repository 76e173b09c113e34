import type { Generated } from 'kysely';

export type StockCause =
  'received' | 'counted' | 'off_sale' | 'placed' | 'swapped' | 'collected' | 'released' | 'written_off';

export interface StockRow {
  variantId: number;
  onHand: number;
  reserved: number;
  /** How often the variant has been counted. */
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
}
