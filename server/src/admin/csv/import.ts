import type { ImportReport } from '@dental/core/api/admin';
import type { Change } from '../../db/change';
import type { Commit } from '../../http/once';
import { inBatches } from '../../db/batches';
import { insertMany } from '../../db/insert-many';
import { nextRevision } from '../../db/revisions';
import type { Db } from '../../db/tables';
import { found } from '../../http/refusal';
import { lockStock } from '../../stock/ledger';
import { overwriting } from '../rows';
import { writeVariants } from '../variants';
import { readNamedProducts } from './named';
import { planImport, type Plan, type PlannedProduct } from './plan';
import { decode } from './records';
import { readSheet, type Sheet } from './sheet';
import { PRODUCT_FIELDS } from './stored';

const MOST_CHANGES_LISTED = 100;

const isNew = (row: { id?: number }): boolean => row.id === undefined;

function reportOf(sheet: Sheet, { products, variants, receipts, changes, stockIgnored }: Plan): ImportReport {
  const [newProducts, newVariants] = [products.filter(isNew).length, variants.filter(isNew).length];
  return {
    rows: sheet.rows.length,
    newProducts,
    newVariants,
    changedProducts: products.length - newProducts,
    changedVariants: variants.length - newVariants,
    unitsAdded: receipts.reduce((sum, { units }) => sum + units, 0),
    stockIgnored,
    ignoredColumns: sheet.ignoredColumns,
    changeCount: changes.length,
    changes: changes.slice(0, MOST_CHANGES_LISTED),
  };
}

/** Keeps other catalog changes out without moving the version on, which would make every phone download it. */
export async function lockCatalog(tx: Db): Promise<void> {
  await tx.updateTable('revisions').set({ name: 'catalog' }).where('name', '=', 'catalog').execute();
}

async function writeProducts(tx: Db, products: PlannedProduct[]): Promise<{ id: number; code: string }[]> {
  await inBatches(
    products.filter((product) => !isNew(product)),
    (batch) =>
      insertMany(tx, 'products', batch)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(overwriting(Object.values(PRODUCT_FIELDS))),
        )
        .execute(),
  );
  return inBatches(products.filter(isNew), (batch) =>
    insertMany(tx, 'products', batch).returning(['id', 'code']).execute(),
  );
}

async function receive(current: Change, receipts: { variantId: number; units: number }[]): Promise<void> {
  if (receipts.length === 0) return;
  const stock = await lockStock(
    current,
    receipts.map(({ variantId }) => variantId),
  );
  for (const { variantId, units } of receipts) stock.move(variantId, 'received', { onHand: units });
  await stock.save();
}

export async function applySheet(current: Change, sheet: Sheet): Promise<ImportReport> {
  const { tx } = current;
  await lockCatalog(tx);
  const stored = await readNamedProducts(tx, sheet);
  const plan = planImport(sheet, stored);
  if (plan.products.length + plan.variants.length > 0) await nextRevision(current, 'catalog');

  const products = [...stored.products, ...(await writeProducts(tx, plan.products))];
  const productIds = new Map(products.map(({ code, id }) => [code, id]));
  const newVariantIds = await writeVariants(
    tx,
    plan.variants.map(({ productCode, ...variant }) => ({
      ...variant,
      productId: found(productIds.get(productCode)),
    })),
  );
  await receive(
    current,
    plan.receipts.map(({ id, sku, units }) => ({ variantId: id ?? found(newVariantIds.get(sku)), units })),
  );
  return reportOf(sheet, plan);
}

/** Applies a CSV file whole, or throws `InvalidCsv` and changes nothing. With no `commit` it only reports. */
export async function importFile(
  db: Db,
  bytes: Buffer,
  commit: Commit<ImportReport> | null,
): Promise<ImportReport> {
  const sheet = readSheet(decode(bytes));
  if (!commit) return reportOf(sheet, planImport(sheet, await readNamedProducts(db, sheet)));
  return commit((current) => applySheet(current, sheet));
}
