import type { KitOffer } from '@dental/core/api/admin';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { nearestVariant, sizeKey, sizeKeyInName } from '@dental/core/catalog/sizes';
import { groupBy } from '@dental/core/group-by';
import type { Line } from '@dental/core/orders/lines';
import type { KnownStock } from '@dental/core/orders/pricing';
import { currentCatalog } from '../catalog/cache';
import type { Context } from '../context';
import { dictionary, type YearKit } from '../dictionary/dictionary';
import { currentStock } from '../stock/levels';

/** The size asked for, then a product that names no size, then any other. */
function sizeGap({ product, variant }: Offer, size: string): number {
  if (size === '') return 0;
  const inName = sizeKeyInName(product.nameEn || product.nameAr);
  const label = sizeKey(variant.label) || inName;
  if (label === '') return 1;
  return nearestVariant([{ ...variant, label }], size) ? 0 : 2;
}

/** Students pay for the kit, so of equals the cheapest that is in stock wins. */
function bestFor(
  { size, qty }: YearKit['lines'][number],
  offers: Offer[],
  stock: KnownStock,
): Offer | undefined {
  return offers
    .map((offer) => ({
      offer,
      gap: sizeGap(offer, size),
      short: Number((stock[offer.variant.id] ?? 0) < qty),
    }))
    .sort((a, b) => a.gap - b.gap || a.short - b.short || a.offer.price - b.offer.price)[0]?.offer;
}

function offerKit(
  { lines, ...kit }: YearKit,
  offersByKind: Map<string, Offer[]>,
  stock: KnownStock,
): KitOffer {
  const items = new Map<number, Line>();
  const missingKinds = new Set<string>();
  for (const line of lines) {
    const variantId = bestFor(line, offersByKind.get(line.kind) ?? [], stock)?.variant.id;
    if (variantId === undefined) missingKinds.add(line.kind);
    // Two sizes of a kind may come to one product of this shop.
    else items.set(variantId, { variantId, qty: Math.max(line.qty, items.get(variantId)?.qty ?? 0) });
  }
  return { ...kit, items: [...items.values()], missingKinds: [...missingKinds] };
}

function sureOffersByKind({ offerByVariantId }: Catalog): Map<string, Offer[]> {
  const sure = [...offerByVariantId.values()].filter(
    ({ onSale, product }) => onSale && !product.kindDoubtful,
  );
  return groupBy(sure, ({ product }) => product.item);
}

/** A kit for each year that has none and for which the shop sells something. */
export async function offerKits(context: Context): Promise<KitOffer[]> {
  const stored = await context.db.selectFrom('kits').select('studyYear').execute();
  const wanted = dictionary().kits.filter(
    (kit) => !stored.some(({ studyYear }) => studyYear === kit.studyYear),
  );
  if (wanted.length === 0) return [];
  const offersByKind = sureOffersByKind(await currentCatalog(context));
  const { stock } = await currentStock(context);
  return wanted.map((kit) => offerKit(kit, offersByKind, stock)).filter(({ items }) => items.length > 0);
}
