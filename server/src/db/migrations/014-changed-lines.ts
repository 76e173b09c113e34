import { toDecimal } from '@dental/core/money';
import type { AnyDb } from './columns';

const NAMES = ['nameAr', 'nameEn', 'brand', 'label', 'sku', 'price'] as const;

/** As the order froze it or, where its line was swapped away whole, as the catalog has it. */
async function describe(db: AnyDb, orderId: unknown, variantId: number): Promise<Record<string, unknown>> {
  const frozen = await db
    .selectFrom('orderLines')
    .select(NAMES)
    .where('orderId', '=', orderId)
    .where('variantId', '=', variantId)
    .executeTakeFirst();
  const today = db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select(NAMES)
    .where('variants.id', '=', variantId);
  return { variantId, ...(frozen ?? (await today.executeTakeFirstOrThrow())) };
}

/** A swap of size becomes a change of lines like any other. Both sizes had one price. */
export async function up(db: AnyDb): Promise<void> {
  const swaps = await db
    .selectFrom('orderEvents')
    .select(['id', 'orderId', 'detail'])
    .where('kind', '=', 'swapped')
    .execute();
  for (const { id, orderId, detail } of swaps) {
    const swap = JSON.parse(String(detail)) as { variantId: number; toVariantId: number; qty: number };
    const { price, ...to } = await describe(db, orderId, swap.toVariantId);
    const priceSnapshot = toDecimal(Number(price));
    const from = { ...(await describe(db, orderId, swap.variantId)), price: undefined, priceSnapshot };
    const changes = [
      { item: from, qty: -swap.qty, insteadOf: null },
      { item: { ...to, priceSnapshot }, qty: swap.qty, insteadOf: from },
    ];
    await db
      .updateTable('orderEvents')
      .set({ kind: 'changed', detail: JSON.stringify({ byBranch: true, changes }) })
      .where('id', '=', id)
      .execute();
  }
}
