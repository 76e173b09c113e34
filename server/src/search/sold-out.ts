import { currentRevisions } from '../db/revisions';
import type { Db } from '../db/tables';

/** The variants with nothing on sale, which is all that ranking needs of stock. Read again when stock moves. */
export class SoldOutVariants {
  private cached: { revisions: string; ids: ReadonlySet<number> } | undefined;

  constructor(private readonly db: Db) {}

  async current(): Promise<ReadonlySet<number>> {
    const { catalog, stock } = await currentRevisions(this.db);
    const revisions = `${catalog} ${stock}`;
    if (this.cached?.revisions === revisions) return this.cached.ids;
    const rows = await this.db
      .selectFrom('variants')
      .leftJoin('stock', 'stock.variantId', 'variants.id')
      .select('id')
      .where((row) => row.or([row('onHand', 'is', null), row('onHand', '<=', row.ref('reserved'))]))
      .execute();
    this.cached = { revisions, ids: new Set(rows.map(({ id }) => id)) };
    return this.cached.ids;
  }
}
