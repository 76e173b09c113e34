import type { StockLevel } from '@dental/core/api/stock';
import type { Insertable } from 'kysely';
import type { Change } from '../db/change';
import { inBatches } from '../db/batches';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import { nextRevision } from '../db/revisions';
import type { StockCause, StockRow, StockTables } from '../db/tables/stock';

export function unitsOnSale({ onHand, reserved }: Pick<StockRow, 'onHand' | 'reserved'>): number {
  return Math.max(0, onHand - reserved);
}

/** Stock that a transaction holds the lock on. It is the only writer of the counters and of the ledger. */
export class LockedStock {
  private readonly changed = new Map<number, StockRow>();
  private readonly entries: Insertable<StockTables['stockLedger']>[] = [];

  constructor(
    private readonly change: Change,
    private readonly revision: number,
    private readonly rows: Map<number, StockRow>,
  ) {}

  private row(variantId: number): StockRow {
    const empty = { variantId, onHand: 0, reserved: 0, counts: 0, revision: 0 };
    return this.changed.get(variantId) ?? this.rows.get(variantId) ?? empty;
  }

  level(variantId: number): StockLevel {
    const { onHand, reserved } = this.row(variantId);
    return { variantId, onHand, reserved, stock: unitsOnSale({ onHand, reserved }) };
  }

  timesCounted(variantId: number): number {
    return this.row(variantId).counts;
  }

  /** On hand stops at 0, and the ledger records what really moved. */
  move(
    variantId: number,
    cause: StockCause,
    by: { onHand?: number; reserved?: number; orderId?: string },
  ): void {
    const row = this.row(variantId);
    const onHandChange = Math.max(by.onHand ?? 0, -row.onHand) || 0;
    const reservedChange = by.reserved ?? 0;
    this.changed.set(variantId, {
      variantId,
      onHand: row.onHand + onHandChange,
      reserved: row.reserved + reservedChange,
      counts: row.counts + (cause === 'counted' || cause === 'off_sale' ? 1 : 0),
      revision: this.revision,
    });
    const { actorId, now: at } = this.change;
    this.entries.push({
      variantId,
      onHandChange,
      reservedChange,
      cause,
      orderId: by.orderId ?? null,
      actorId,
      at,
    });
  }

  async save(): Promise<void> {
    const { tx } = this.change;
    await inBatches([...this.changed.values()], (batch) =>
      insertMany(tx, 'stock', batch)
        .onConflict((conflict) =>
          conflict.column('variantId').doUpdateSet(({ ref }) => ({
            onHand: ref('excluded.onHand'),
            reserved: ref('excluded.reserved'),
            counts: ref('excluded.counts'),
            revision: ref('excluded.revision'),
          })),
        )
        .execute(),
    );
    await inBatches(this.entries.splice(0), (batch) => insertMany(tx, 'stockLedger', batch).execute());
  }
}

/**
 * One lock guards all stock, so orders with the same variants in another order can't deadlock.
 * Locks are taken in this order: catalog, user, order, slots, stock.
 */
export async function lockStock(change: Change, variantIds: readonly number[]): Promise<LockedStock> {
  const { tx } = change;
  const revision = await nextRevision(change, 'stock');
  const rows = await tx
    .selectFrom('stock')
    .selectAll()
    .where('variantId', ...oneOf(tx, variantIds))
    .execute();
  return new LockedStock(change, revision, new Map(rows.map((row) => [row.variantId, row])));
}

/** Marks every variant's stock as changed, and moves none. */
export async function republishStock(change: Change): Promise<void> {
  const revision = await nextRevision(change, 'stock');
  await change.tx.updateTable('stock').set({ revision }).execute();
}
