import { repeatedLabels } from '@dental/core/admin/repeated-labels';
import { skuKey, type ManagedProduct, type ProductForm } from '@dental/core/api/admin';
import { relatedKind } from '@dental/core/api/catalog';
import { groupBy } from '@dental/core/group-by';
import { sql } from 'kysely';
import type { Change } from '../db/change';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import { nextRevision } from '../db/revisions';
import type { Db } from '../db/tables';
import { dictionary } from '../dictionary/dictionary';
import { refusal } from '../http/refusal';
import { lockStock } from '../stock/ledger';
import { followKind } from './follow-kind';
import { attachPhotos } from './photos';
import { readManagedProduct } from './read-product';
import { adminRefusal } from './refusals';
import { freeCode, requireRows, toFlag } from './rows';
import { skuMaker } from './skus';
import { writeVariants } from './variants';

async function requireShelf(tx: Db, id: number): Promise<void> {
  const category = await tx
    .selectFrom('categories')
    .select('parentId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!category?.parentId) throw refusal('invalid_input', { fields: ['categoryId'] });
}

/** SKUs that differ only in letter case count as one, since a CSV row would match both. */
async function requireFreeSkus(tx: Db, variants: ProductForm['variants']): Promise<void> {
  const keys = variants.map(({ sku }) => skuKey(sku));
  // A database may fold the case of A to Z only, so SKUs with other letters are all compared here.
  const isBeyondAscii = sql<boolean>`octet_length(sku) > length(sku)`;
  const stored = await tx
    .selectFrom('variants')
    .select(['id', 'sku'])
    .where((eb) => eb(eb.fn('lower', ['sku']), ...oneOf(tx, keys)).or(isBeyondAscii))
    .execute();
  const holders = groupBy(stored, ({ sku }) => skuKey(sku));
  const seen = new Set<string>();
  for (const { id, sku } of variants) {
    const key = skuKey(sku);
    if (seen.has(key) || holders.get(key)?.some((holder) => holder.id !== id))
      throw adminRefusal('sku_taken', { sku });
    seen.add(key);
  }
}

function requireFittingVariants(variants: ProductForm['variants'], stored?: ManagedProduct): void {
  const unclaimed = new Set(stored?.variants.map(({ id }) => id));
  const hasStranger = variants.some(({ id }) => id !== undefined && !unclaimed.delete(id));
  const leftOut = stored?.variants.filter(({ id }) => unclaimed.has(id)) ?? [];
  const sharesLabel = repeatedLabels([...leftOut, ...variants]).some((at) => at >= leftOut.length);
  if (hasStranger || sharesLabel) throw refusal('invalid_input', { fields: ['variants'] });
}

/** An emptied SKU stays as it was, and a new variant without one gets one made. */
async function withSkus(
  tx: Db,
  variants: ProductForm['variants'],
  stored?: ManagedProduct,
): Promise<ProductForm['variants']> {
  if (variants.every(({ sku }) => sku)) return variants;
  const rows = await tx.selectFrom('variants').select('sku').execute();
  const makeSku = skuMaker([...rows, ...variants].map(({ sku }) => sku));
  let sibling = [...variants, ...(stored?.variants ?? [])].find(({ sku }) => sku)?.sku;
  return variants.map((variant) => {
    const sku = variant.sku || stored?.variants.find(({ id }) => id === variant.id)?.sku;
    return { ...variant, sku: sku ?? (sibling = makeSku(sibling)) };
  });
}

async function writeProduct(current: Change, input: ProductForm, stored?: ManagedProduct): Promise<number> {
  const { tx } = current;
  const { related: _related, variants: _variants, stamp: _stamp, ...fields } = input;
  const row = {
    ...fields,
    ...(await followKind(tx, input, stored)),
    searchTerms: JSON.stringify(input.searchTerms),
    imageUrls: JSON.stringify(input.imageUrls),
    active: toFlag(input.active),
  };
  if (stored) {
    await tx.updateTable('products').set(row).where('id', '=', stored.id).execute();
    return stored.id;
  }
  const code = await freeCode(current, 'products', `${input.brand} ${row.nameEn}`);
  const created = await tx
    .insertInto('products')
    .values({ ...row, code })
    .returning('id')
    .executeTakeFirstOrThrow();
  return created.id;
}

async function writeLinks(tx: Db, productId: number, related: ProductForm['related']): Promise<void> {
  const links = relatedKind.options.flatMap((kind) =>
    [...new Set(related[kind])]
      .filter((relatedProductId) => relatedProductId !== productId)
      .map((relatedProductId) => ({ productId, relatedProductId, kind })),
  );
  await tx.deleteFrom('relatedLinks').where('productId', '=', productId).execute();
  if (links.length > 0) await insertMany(tx, 'relatedLinks', links).execute();
}

/** A phone asks only for stock rows that are new to it, so a new variant needs one to show as sold out. */
async function announceNoStock(current: Change, variantIds: number[]): Promise<void> {
  if (variantIds.length === 0) return;
  const stock = await lockStock(current, variantIds);
  for (const variantId of variantIds) stock.move(variantId, 'received', { onHand: 0 });
  await stock.save();
}

/** Creates a product or, given its id, replaces it. No unit of stock moves. */
export async function saveProduct(current: Change, input: ProductForm, id?: number): Promise<ManagedProduct> {
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const stored = id === undefined ? undefined : await readManagedProduct(tx, id);
  if (stored && input.stamp && input.stamp !== stored.stamp) throw adminRefusal('edited_elsewhere');
  requireFittingVariants(input.variants, stored);
  if (input.categoryId !== undefined) await requireShelf(tx, input.categoryId);
  await requireRows(tx, 'products', Object.values(input.related).flat(), 'related');
  const variants = await withSkus(tx, input.variants, stored);
  await requireFreeSkus(tx, variants);

  const productId = await writeProduct(current, input, stored);
  const created = await writeVariants(
    tx,
    variants.map(({ priceEgp, active, ...variant }) => ({
      ...variant,
      productId,
      price: priceEgp,
      active: toFlag(active),
    })),
  );
  await writeLinks(tx, productId, input.related);
  await attachPhotos(tx, productId, input.imageUrls);
  await announceNoStock(current, [...created.values()]);
  return readManagedProduct(tx, productId);
}

/** Gives a product a kind from the dictionary, or none, as a person's own choice. */
export async function setKind(current: Change, id: number, item: string): Promise<ManagedProduct> {
  const { tx } = current;
  if (item !== '' && !dictionary().kindByCode.has(item)) throw refusal('invalid_input', { fields: ['item'] });
  await nextRevision(current, 'catalog');
  const stored = await readManagedProduct(tx, id);
  const personalSize = item === stored.item ? stored.personalSize : undefined;
  const columns = await followKind(tx, { ...stored, item, kindDoubtful: false, personalSize }, stored);
  await tx.updateTable('products').set(columns).where('id', '=', id).execute();
  return readManagedProduct(tx, id);
}
