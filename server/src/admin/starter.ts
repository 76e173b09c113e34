import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listColumn } from '@dental/core/api/price-lists';
import { groupBy } from '@dental/core/group-by';
import { parse } from 'csv-parse/sync';
import { readyOrRefused } from './price-lists/import';
import type { Summary } from './price-lists/report';
import { studyList } from './price-lists/study';
import { applyWrites, lockCatalog } from './price-lists/write';
import { change, type Change, type Records } from '../db/change';
import { inBatches } from '../db/batches';
import type { Db } from '../db/tables';
import { found } from '../http/refusal';
import { STARTER_CATALOG_DIR } from '../paths';

function readStarterFile(name: string): string {
  return readFileSync(join(STARTER_CATALOG_DIR, `${name}.csv`), 'utf8');
}

function readTable<Column extends string>(name: string): Record<Column, string>[] {
  return parse(readStarterFile(name), { columns: true });
}

/** Groups first, then shelves. A category that a manager has already made under the same code is kept. */
async function loadCategories({ tx }: Change): Promise<void> {
  const rows = readTable<'code' | 'parent' | 'name_ar' | 'name_en' | 'sort'>('categories');
  for (const level of [rows.filter((row) => !row.parent), rows.filter((row) => row.parent)]) {
    const stored = await tx.selectFrom('categories').select(['code', 'id']).execute();
    const ids = new Map(stored.map(({ code, id }) => [code, id]));
    const categories = level.map((row) => ({
      code: row.code,
      parentId: ids.get(row.parent) ?? null,
      nameAr: row.name_ar,
      nameEn: row.name_en,
      icon: row.code,
      sort: Number(row.sort),
    }));
    await tx
      .insertInto('categories')
      .values(categories)
      .onConflict((conflict) => conflict.column('code').doNothing())
      .execute();
  }
}

async function loadProducts(current: Change, withStock: boolean): Promise<Summary> {
  const csv = readStarterFile('products');
  const headings = csv.slice(0, csv.indexOf('\n')).trim().split(',');
  const columns = headings.map((name) => (name === 'stock' && !withStock ? null : listColumn.parse(name)));
  const request = { bytes: Buffer.from(csv), choice: { columns }, now: current.now, decisions: {} };
  const { writes, summary } = readyOrRefused(await studyList(current.tx, request), 'en');
  await applyWrites(current, found(writes));
  return summary;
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

async function loadKits({ tx }: Change): Promise<void> {
  const rows = readTable<'year' | 'title_ar' | 'title_en' | 'sku' | 'qty'>('kits');
  const variants = await tx.selectFrom('variants').select(['sku', 'id']).execute();
  const variantIds = new Map(variants.map(({ sku, id }) => [sku, id]));
  const kits = [...groupBy(rows, (row) => row.year).values()].map((lines) => {
    const { year, title_ar: titleAr, title_en: titleEn } = found(lines[0]);
    const items = lines.map((row) => ({ variantId: found(variantIds.get(row.sku)), qty: Number(row.qty) }));
    return { studyYear: Number(year), titleAr, titleEn, items: JSON.stringify(items), active: 1 as const };
  });
  await tx.insertInto('kits').values(kits).execute();
}

function anyProduct(db: Db): Promise<unknown> {
  return db.selectFrom('products').select('id').limit(1).executeTakeFirst();
}

/** Does nothing, and returns null, once the catalog has a product. */
export async function loadStarterIfEmpty(
  context: Records,
  { withStock = true } = {},
): Promise<Summary | null> {
  if (await anyProduct(context.db)) return null;
  return change(context, null, async (current) => {
    await lockCatalog(current.tx);
    // Another instance may have loaded it while this one waited for the lock.
    if (await anyProduct(current.tx)) return null;
    await loadCategories(current);
    const report = await loadProducts(current, withStock);
    await loadUsedWith(current);
    await loadKits(current);
    return report;
  });
}
