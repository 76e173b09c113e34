import type { Insertable } from 'kysely';
import type { CatalogTables } from '../db/tables/catalog';
import { inBatches } from '../db/batches';
import { insertMany } from '../db/insert-many';
import type { Db } from '../db/tables';
import { overwriting } from './rows';

export type VariantRow = Insertable<CatalogTables['variants']>;

/** Updates the rows that have an id and inserts the rest, whose new ids it returns by SKU. */
export async function writeVariants(tx: Db, variants: VariantRow[]): Promise<Map<string, number>> {
  await inBatches(
    variants.filter(({ id }) => id !== undefined),
    (batch) =>
      insertMany(tx, 'variants', batch)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(overwriting(['sku', 'label', 'price', 'active'])),
        )
        .execute(),
  );
  const created = await inBatches(
    variants.filter(({ id }) => id === undefined),
    (batch) => insertMany(tx, 'variants', batch).returning(['id', 'sku']).execute(),
  );
  return new Map(created.map(({ sku, id }) => [sku, id]));
}
