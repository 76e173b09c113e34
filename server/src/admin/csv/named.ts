import { skuKey } from '@dental/core/api/admin';
import type { Db } from '../../db/tables';
import type { Sheet } from './sheet';
import { readStoredCatalog, type StoredCatalog } from './stored';

/** Keeps the list of ids within what a statement takes. A longer sheet is compared with the whole catalog. */
const MOST_ROWS_LOOKED_UP = 1000;

/** The products that a sheet names by code or by a SKU, each with all of its variants. */
export async function readNamedProducts(db: Db, { rows }: Sheet): Promise<StoredCatalog> {
  if (rows.length > MOST_ROWS_LOOKED_UP) return readStoredCatalog(db);
  // Matched here, since neither database folds case and digits as the import does.
  const skus = new Set(rows.map(({ cells }) => skuKey(cells.sku)));
  const codes = new Set(rows.map(({ cells }) => (cells.product ?? cells.sku).toLowerCase()));
  const variants = await db.selectFrom('variants').select(['sku', 'productId']).execute();
  const products = await db.selectFrom('products').select(['id', 'code']).execute();
  const productIds = [
    ...variants.filter(({ sku }) => skus.has(skuKey(sku))).map(({ productId }) => productId),
    ...products.filter(({ code }) => codes.has(code.toLowerCase())).map(({ id }) => id),
  ];
  return readStoredCatalog(db, { productIds });
}
