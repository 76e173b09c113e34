import type { PriceChange } from '@dental/core/api/admin';
import type { Answer } from '@dental/core/api/contract';
import type { Change } from '../db/change';
import { oneOf } from '../db/one-of';
import { currentRevisions, nextRevision } from '../db/revisions';
import type { Db } from '../db/tables';
import { found } from '../http/refusal';
import { adminRefusal } from './refusals';
import { writeVariants } from './variants';

/** A variant that has never had stock is absent. */
export async function readUnitsHeld(db: Db, since?: number): Promise<Answer<'GET /admin/stock'>> {
  // The revision is read first, so a commit between the two reads is read twice rather than missed.
  const { stock: revision } = await currentRevisions(db);
  const all = db.selectFrom('stock').select(['variantId', 'onHand', 'reserved']);
  const rows = await (since && since <= revision ? all.where('revision', '>', since) : all).execute();
  return { held: Object.fromEntries(rows.map(({ variantId, ...units }) => [variantId, units])), revision };
}

export async function savePrices(current: Change, changes: PriceChange[]): Promise<void> {
  const { tx } = current;
  await nextRevision(current, 'catalog');
  const changeById = new Map(changes.map((change) => [change.variantId, change]));
  const stored = await tx
    .selectFrom('variants')
    .selectAll()
    .where('id', ...oneOf(tx, [...changeById.keys()]))
    .execute();
  const storedById = new Map(stored.map((variant) => [variant.id, variant]));
  const rows = [...changeById.values()].map(({ variantId, priceEgp, seenPriceEgp }) => {
    const variant = found(storedById.get(variantId));
    if (variant.price !== seenPriceEgp && variant.price !== priceEgp)
      throw adminRefusal('price_edited_elsewhere');
    return { ...variant, price: priceEgp, active: variant.price === 0 ? 1 : variant.active };
  });
  await writeVariants(tx, rows);
}
