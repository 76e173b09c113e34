import { skuKey, type ManagedProduct, type ProductInput } from '@dental/core/api/admin';
import { relatedKind } from '@dental/core/api/catalog';
import { groupBy } from '@dental/core/group-by';
import { sql } from 'kysely';
import type { Change } from '../db/change';
import { insertMany } from '../db/insert-many';
import { oneOf } from '../db/one-of';
import { nextRevision } from '../db/revisions';
import type { Db } from '../db/tables';
import { refusal } from '../http/refusal';
import { lockStock } from '../stock/ledger';
import { attachPhotos } from './photos';
import { readManagedProduct } from './read-product';
import { adminRefusal } from './refusals';
import { freeCode, requireRows, toFlag } from './rows';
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
async function requireFreeSkus(tx: Db, variants: ProductInput['variants']): Promise<void> {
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

function requireOwnVariants(variants: ProductInput['variants'], stored?: ManagedProduct): void {
  const unclaimed = new Set(stored?.variants.map(({ id }) => id));
  if (variants.some(({ id }) => id !== undefined && !unclaimed.delete(id)))
    throw refusal('invalid_input', { fields: ['variants'] });
}

async function writeProduct(current: Change, input: ProductInput, id?: number): Promise<number> {
  const { related: _related, variants: _variants, ...fields } = input;
  const row = {
    ...fields,
    searchTerms: JSON.stringify(input.searchTerms),
    imageUrls: JSON.stringify(input.imageUrls),
    personalSize: toFlag(input.personalSize),
    active: toFlag(input.active),
  };
  if (id !== undefined) {
    await current.tx
      .updateTable('products')
      .set(({ ref }) => ({ ...row, item: input.item || ref('code') }))
      .where('id', '=', id)
      .execute();
    return id;
  }
  const code = await freeCode(current, 'products', `${input.brand} ${input.nameEn}`);
  const created = await current.tx
    .insertInto('products')
    .values({ ...row, code, item: input.item || code })
    .returning('id')
    .executeTakeFirstOrThrow();
  return created.id;
}

async function writeLinks(tx: Db, productId: number, related: ProductInput['related']): Promise<void> {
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
export async function saveProduct(
  current: Change,
  { stamp, ...input }: ProductInput & { stamp?: string },
  id?: number,
): Promise<ManagedProduct> {
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const stored = id === undefined ? undefined : await readManagedProduct(tx, id);
  if (stamp && stamp !== stored?.stamp) throw adminRefusal('edited_elsewhere');
  requireOwnVariants(input.variants, stored);
  await requireShelf(tx, input.categoryId);
  await requireRows(tx, 'products', Object.values(input.related).flat(), 'related');
  await requireFreeSkus(tx, input.variants);

  const productId = await writeProduct(current, input, id);
  const created = await writeVariants(
    tx,
    input.variants.map(({ priceEgp, active, ...variant }) => ({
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
