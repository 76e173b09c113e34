import type { Answer } from '@dental/core/api/contract';
import { sharingRuns } from '@dental/core/shared-runs';
import { perDatabase } from '../db/per-database';
import { currentRevisions } from '../db/revisions';
import type { Db } from '../db/tables';
import { unitsOnSale } from './ledger';

export type StockLevels = Answer<'GET /stock'>;

/** Units on sale of every variant, or of those that changed after a revision. */
export async function readUnitsOnSale(db: Db, since?: number): Promise<StockLevels['stock']> {
  const all = db
    .selectFrom('variants')
    .leftJoin('stock', 'stock.variantId', 'variants.id')
    .select(['id', 'onHand', 'reserved']);
  const changed = db.selectFrom('stock').select(['variantId as id', 'onHand', 'reserved']);
  const rows = await (since === undefined ? all : changed.where('revision', '>', since)).execute();
  const stock: StockLevels['stock'] = {};
  for (const row of rows)
    stock[row.id] = unitsOnSale({ onHand: row.onHand ?? 0, reserved: row.reserved ?? 0 });
  return stock;
}

/** All the stock in memory. Each use first reads what any process has changed since the last. */
class StockCache {
  private held: StockLevels | undefined;
  readonly current: () => Promise<StockLevels> = sharingRuns(() => this.catchUp());

  constructor(private readonly db: Db) {}

  private async catchUp(): Promise<StockLevels> {
    const { db, held } = this;
    // The revision is read first, so a commit between the two reads is read twice rather than missed.
    const { stock: revision, catalog: catalogVersion } = await currentRevisions(db);
    // A restore can take variants away, and always moves the catalog's version.
    const followsOn = held?.catalogVersion === catalogVersion && held.revision <= revision;
    if (followsOn && held.revision === revision) return held;
    const stock = followsOn
      ? Object.assign(held.stock, await readUnitsOnSale(db, held.revision))
      : await readUnitsOnSale(db);
    return (this.held = { stock, revision, catalogVersion });
  }
}

const cacheOf = perDatabase((db) => new StockCache(db));

export function currentStock(context: { db: Db }): Promise<StockLevels> {
  return cacheOf(context).current();
}
