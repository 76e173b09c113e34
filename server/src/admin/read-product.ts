import type { ManagedProduct } from '@dental/core/api/admin';
import type { Product } from '@dental/core/api/catalog';
import { toDecimal } from '@dental/core/money';
import type { Db } from '../db/tables';
import { sha256 } from '../hash';
import { found } from '../http/refusal';
import { unitsOnSale } from '../stock/ledger';

/** Unlike the snapshot, it shows each variant's own `active` flag while the product is inactive. */
export async function readManagedProduct(db: Db, id: number): Promise<ManagedProduct> {
  const { code: _code, ...row } = found(
    await db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const variants = await db
    .selectFrom('variants')
    .leftJoin('stock', 'stock.variantId', 'variants.id')
    .select(['id', 'sku', 'label', 'price', 'active', 'onHand', 'reserved'])
    .where('productId', '=', id)
    .orderBy('id')
    .execute();
  const links = await db
    .selectFrom('relatedLinks')
    .selectAll()
    .where('productId', '=', id)
    .orderBy('kind')
    .orderBy('relatedProductId')
    .execute();

  const product: Product = {
    ...row,
    searchTerms: JSON.parse(row.searchTerms) as string[],
    imageUrls: JSON.parse(row.imageUrls) as string[],
    kindDoubtful: row.kindDoubtful === 1,
    personalSize: row.personalSize === 1,
    active: row.active === 1,
    related: {},
    variants: variants.map(({ id, sku, label, price, active }) => ({
      id,
      sku,
      label,
      priceEgp: toDecimal(price),
      active: active === 1,
    })),
  };
  for (const link of links) (product.related[link.kind] ??= []).push(link.relatedProductId);
  const stock = variants.map((variant) => {
    const units = { onHand: variant.onHand ?? 0, reserved: variant.reserved ?? 0 };
    return { variantId: variant.id, ...units, stock: unitsOnSale(units) };
  });
  return { ...product, stamp: sha256(JSON.stringify(product)), stock };
}
