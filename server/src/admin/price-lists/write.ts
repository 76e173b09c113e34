import { shelfFinder, shelfOfKind } from '../../catalog/shelves';
import { inBatches } from '../../db/batches';
import type { Change } from '../../db/change';
import { insertMany } from '../../db/insert-many';
import { nextRevision } from '../../db/revisions';
import type { Db } from '../../db/tables';
import { dictionary } from '../../dictionary/dictionary';
import { found } from '../../http/refusal';
import { lockStock } from '../../stock/ledger';
import { overwriting } from '../rows';
import { writeVariants } from '../variants';
import { DELIVERY_MEMORY } from './plan/catalog-index';
import type { PlannedProduct, VariantReference, Writes } from './plan/plan';
import { isNew } from './report';
import { PRODUCT_FIELDS } from './stored';

type IdFinder = (variant: VariantReference) => number;

const OVERWRITTEN = [
  ...Object.values(PRODUCT_FIELDS).filter((field) => field !== 'shelf'),
  'categoryId',
  'kindDoubtful',
];

/** Keeps other catalog changes out without moving the version on, which would make every phone download it. */
export async function lockCatalog(tx: Db): Promise<void> {
  await tx.updateTable('revisions').set({ name: 'catalog' }).where('name', '=', 'catalog').execute();
}

/** The id of each shelf by its code. Those of the dictionary's that the shop lacks are made. */
async function shelfIdsFor(tx: Db, products: PlannedProduct[]): Promise<Map<string, number>> {
  const stored = await tx
    .selectFrom('categories')
    .select(['code', 'id'])
    .where('parentId', 'is not', null)
    .execute();
  const ids = new Map(stored.map(({ code, id }) => [code, id]));
  const shelfOf = shelfFinder(tx);
  for (const { shelf } of products) {
    if (ids.has(shelf)) continue;
    ids.set(
      shelf,
      await shelfOf(dictionary().kinds.find((kind) => shelfOfKind(kind).code === shelf) ?? null),
    );
  }
  return ids;
}

/** Returns the id of every product by its code. */
async function writeProducts(tx: Db, products: PlannedProduct[]): Promise<Map<string, number>> {
  const shelfIds = await shelfIdsFor(tx, products);
  const rowsOf = (batch: PlannedProduct[]) =>
    batch.map(({ shelf, ...product }) => ({ categoryId: found(shelfIds.get(shelf)), ...product }));
  await inBatches(
    products.filter((product) => !isNew(product)),
    (batch) =>
      insertMany(tx, 'products', rowsOf(batch))
        .onConflict((conflict) => conflict.column('id').doUpdateSet(overwriting(OVERWRITTEN)))
        .execute(),
  );
  await inBatches(products.filter(isNew), (batch) => insertMany(tx, 'products', rowsOf(batch)).execute());
  const all = await tx.selectFrom('products').select(['code', 'id']).execute();
  return new Map(all.map(({ code, id }) => [code, id]));
}

/** Returns the ids of the new variants by SKU. */
async function writeCatalog(
  current: Change,
  { products, variants, otherBrands }: Writes,
): Promise<Map<string, number>> {
  if (products.length + variants.length === 0) return new Map();
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const productIds = await writeProducts(tx, products);
  const idOf = (code: string): number => found(productIds.get(code));
  const links = otherBrands
    .map((codes) => codes.map(idOf))
    .flatMap((ids) =>
      ids.flatMap((productId) =>
        ids
          .filter((id) => id !== productId)
          .map((relatedProductId) => ({ productId, relatedProductId, kind: 'other_brand' as const })),
      ),
    );
  await inBatches(links, (batch) => insertMany(tx, 'relatedLinks', batch).execute());
  return writeVariants(
    tx,
    variants.map(({ productCode, ...variant }) => ({ productId: idOf(productCode), ...variant })),
  );
}

async function receive(current: Change, receipts: Writes['receipts'], idOf: IdFinder): Promise<void> {
  if (receipts.length === 0) return;
  const { tx, now: at } = current;
  const deliveries = receipts.flatMap(({ variant, delivered: units }) =>
    units ? { variantId: idOf(variant), units, at } : [],
  );
  await tx
    .deleteFrom('listedDeliveries')
    .where('at', '<=', at - DELIVERY_MEMORY)
    .execute();
  await inBatches(deliveries, (batch) => insertMany(tx, 'listedDeliveries', batch).execute());
  const stock = await lockStock(
    current,
    receipts.map(({ variant }) => idOf(variant)),
  );
  for (const { variant, units } of receipts) stock.move(idOf(variant), 'received', { onHand: units });
  await stock.save();
}

/** The catalog must be locked, and be as it was when the writes were planned. */
export async function applyWrites(current: Change, writes: Writes): Promise<void> {
  const newIds = await writeCatalog(current, writes);
  const idOf: IdFinder = (variant) => (typeof variant === 'number' ? variant : found(newIds.get(variant)));
  await inBatches(writes.listedNames, (batch) =>
    insertMany(
      current.tx,
      'listedNames',
      batch.map(({ variant, ...keys }) => ({ variantId: idOf(variant), ...keys })),
    )
      .onConflict((conflict) =>
        conflict.column('variantId').doUpdateSet(overwriting(['nameKey', 'brandKey'])),
      )
      .execute(),
  );
  await receive(current, writes.receipts, idOf);
}
