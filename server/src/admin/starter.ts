import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listColumn } from '@dental/core/api/price-lists';
import { parse } from 'csv-parse/sync';
import { readyOrRefused } from './price-lists/import';
import type { Summary } from './price-lists/report';
import { studyList } from './price-lists/study';
import { applyWrites, lockCatalog } from './price-lists/write';
import { change, type Change, type Records } from '../db/change';
import type { Db } from '../db/tables';
import { dictionary } from '../dictionary/dictionary';
import { found } from '../http/refusal';
import { STARTER_CATALOG_DIR } from '../paths';

function readStarterFile(name: string): string {
  return readFileSync(join(STARTER_CATALOG_DIR, `${name}.csv`), 'utf8');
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

/** The sample's kits name its own choice of brand for each line of the dictionary's. */
async function loadKits({ tx }: Change): Promise<void> {
  const rows = parse<Record<'year' | 'sku' | 'qty', string>>(readStarterFile('kits'), { columns: true });
  const variants = await tx.selectFrom('variants').select(['sku', 'id']).execute();
  const variantIds = new Map(variants.map(({ sku, id }) => [sku, id]));
  const kits = dictionary().kits.map(({ studyYear, titleAr, titleEn }) => {
    const items = rows
      .filter(({ year }) => Number(year) === studyYear)
      .map(({ sku, qty }) => ({ variantId: found(variantIds.get(sku)), qty: Number(qty) }));
    return { studyYear, titleAr, titleEn, items: JSON.stringify(items), active: 1 as const };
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
    const report = await loadProducts(current, withStock);
    await loadKits(current);
    return report;
  });
}
