import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from '@dental/core/group-by';
import { fromDecimal } from '@dental/core/money';
import { parse } from 'csv-parse/sync';
import { change, type Change, type Context } from '../context';
import { inBatches } from '../db/batches';
import { nextRevision } from '../db/revisions';
import { found } from '../http/refusal';
import { STARTER_CATALOG_DIR } from '../paths';
import { lockStock } from '../stock/ledger';

function readTable<Column extends string>(name: string): Record<Column, string>[] {
  return parse(readFileSync(join(STARTER_CATALOG_DIR, `${name}.csv`)), { columns: true });
}

async function loadCategories({ tx }: Change): Promise<Map<string, number>> {
  const ids = new Map<string, number>();
  for (const row of readTable<'code' | 'parent' | 'name_ar' | 'name_en' | 'sort'>('categories')) {
    const { id } = await tx
      .insertInto('categories')
      .values({
        code: row.code,
        parentId: ids.get(row.parent) ?? null,
        nameAr: row.name_ar,
        nameEn: row.name_en,
        icon: row.code,
        sort: Number(row.sort),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    ids.set(row.code, id);
  }
  return ids;
}

async function loadProducts(current: Change, shelfIds: Map<string, number>): Promise<Map<string, number>> {
  const { tx } = current;
  const rows = readTable<
    | 'sku'
    | 'product'
    | 'item'
    | 'shelf'
    | 'brand'
    | 'name_en'
    | 'name_ar'
    | 'variant'
    | 'price_egp'
    | 'stock'
    | 'search_terms'
    | 'description_en'
    | 'description_ar'
  >('products');
  const worn = new Set(readTable<'item'>('personal_sizes').map((row) => row.item));
  const products = await inBatches([...new Map(rows.map((row) => [row.product, row])).values()], (batch) =>
    tx
      .insertInto('products')
      .values(
        batch.map((row) => ({
          code: row.product,
          item: row.item,
          categoryId: found(shelfIds.get(row.shelf)),
          brand: row.brand,
          nameAr: row.name_ar,
          nameEn: row.name_en,
          descriptionAr: row.description_ar,
          descriptionEn: row.description_en,
          searchTerms: JSON.stringify(row.search_terms.split('|').filter(Boolean)),
          imageUrls: '[]',
          personalSize: worn.has(row.item) ? 1 : 0,
          active: 1,
        })),
      )
      .returning(['id', 'code'])
      .execute(),
  );
  const productIds = new Map(products.map(({ code, id }) => [code, id]));
  const variants = await inBatches(rows, (batch) =>
    tx
      .insertInto('variants')
      .values(
        batch.map((row) => ({
          productId: found(productIds.get(row.product)),
          sku: row.sku,
          label: row.variant,
          price: fromDecimal(row.price_egp),
          active: 1,
        })),
      )
      .returning(['id', 'sku'])
      .execute(),
  );
  const variantIds = new Map(variants.map(({ sku, id }) => [sku, id]));
  const stock = await lockStock(current, [...variantIds.values()]);
  for (const row of rows)
    stock.move(found(variantIds.get(row.sku)), 'received', { onHand: Number(row.stock) });
  await stock.save();
  return variantIds;
}

/** Each product links to one product of every item that it is used with: its own brand's, where there is one. */
async function loadUsedWith({ tx }: Change): Promise<void> {
  const products = await tx.selectFrom('products').select(['id', 'item', 'brand']).orderBy('id').execute();
  const byItem = groupBy(products, (product) => product.item);
  const links = readTable<'item' | 'used_with'>('used_with').flatMap((row) => {
    const candidates = byItem.get(row.used_with) ?? [];
    return (byItem.get(row.item) ?? []).map((product) => ({
      productId: product.id,
      relatedProductId: found(candidates.find(({ brand }) => brand === product.brand) ?? candidates[0]).id,
      kind: 'used_with' as const,
    }));
  });
  await inBatches(links, (batch) => tx.insertInto('relatedLinks').values(batch).execute());
}

async function loadKits({ tx }: Change, variantIds: Map<string, number>): Promise<void> {
  const rows = readTable<'year' | 'title_ar' | 'title_en' | 'sku' | 'qty'>('kits');
  const kits = [...groupBy(rows, (row) => row.year).values()].map((lines) => {
    const { year, title_ar: titleAr, title_en: titleEn } = found(lines[0]);
    const items = lines.map((row) => ({ variantId: found(variantIds.get(row.sku)), qty: Number(row.qty) }));
    return { studyYear: Number(year), titleAr, titleEn, items: JSON.stringify(items), active: 1 as const };
  });
  await tx.insertInto('kits').values(kits).execute();
}

export async function loadStarterIfEmpty(context: Pick<Context, 'db' | 'clock'>): Promise<void> {
  const hasCatalog = (db: Context['db']): Promise<unknown> =>
    db.selectFrom('categories').select('id').limit(1).executeTakeFirst();
  if (await hasCatalog(context.db)) return;
  await change(context, null, async (current) => {
    await nextRevision(current, 'catalog');
    // Another instance may have loaded it while this one waited for the lock.
    if (await hasCatalog(current.tx)) return;
    const variantIds = await loadProducts(current, await loadCategories(current));
    await loadUsedWith(current);
    await loadKits(current, variantIds);
  });
}
