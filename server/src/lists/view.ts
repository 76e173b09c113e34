import type { Kit } from '@dental/core/api/catalog';
import type { SavedList } from '@dental/core/api/lists';
import { toMoment } from '@dental/core/cairo';
import type { Catalog } from '@dental/core/catalog/catalog';
import type { Bilingual, Language } from '@dental/core/language';
import type { Line } from '@dental/core/orders/lines';
import type { ListRow } from '../db/tables/lists';

const ORDER_WORD: Bilingual = { ar: 'طلب', en: 'Order' };
/** The share of their products that a list and a kit must have in common for the list to be that kit. */
const LEAST_KIT_LIKENESS = 0.6;

/** Products are compared, not variants, so a kit with another glove size is still the kit. */
function kitLike(catalog: Catalog, lines: Line[]): Kit | undefined {
  const productsOf = (items: Line[]): Set<unknown> =>
    new Set(items.map(({ variantId }) => catalog.offerByVariantId.get(variantId)?.product.id));
  const listed = productsOf(lines);
  const likenesses = catalog.kits.map((kit) => {
    const inKit = productsOf(kit.items);
    const shared = [...inKit].filter((id) => listed.has(id)).length;
    return shared / (inKit.size + listed.size - shared);
  });
  return catalog.kits[likenesses.indexOf(Math.max(LEAST_KIT_LIKENESS, ...likenesses))];
}

/** A default name is worked out on reading: it follows the language, and costs an order nothing. */
export function viewList(
  row: ListRow & { orderCode: string | null },
  catalog: Catalog,
  language: Language,
): SavedList {
  const lines = JSON.parse(row.lines) as Line[];
  const kit = row.name === null ? kitLike(catalog, lines) : undefined;
  const kitTitle = language === 'ar' ? kit?.titleAr : kit?.titleEn;
  return {
    id: row.id,
    name: row.name ?? kitTitle ?? `${ORDER_WORD[language]} ${row.orderCode}`,
    lines,
    fromOrderId: row.fromOrderId,
    createdAt: new Date(row.createdAt).toISOString(),
    lastUsed: toMoment(row.usedAt),
  };
}
