import type { Catalog, Offer } from '../catalog/catalog';
import { nameIn, type Language } from '../language';
import { MAX_LINES, type Line } from '../orders/lines';

const SHARED_LINE = /^([1-9]\d?) × .* \[.+\]$/;
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, '');
const onOneLine = (text: string): string =>
  withoutInvisibles(text)
    .replace(/[\s\u0085]+/g, ' ')
    .trim();

/**
 * Lines as a message that a person can read. Each ends with its SKU, so that it pastes back as the same variant
 * in either language: "2 × Cotton Rolls, Generic, No. 2 [DS001-02]".
 */
export function toSharedText(
  catalog: Catalog,
  title: string,
  lines: readonly Line[],
  language: Language,
): string {
  const rows = lines.flatMap(({ variantId, qty }) => {
    const offer = catalog.offerByVariantId.get(variantId);
    if (!offer) return [];
    const { product, variant } = offer;
    const description = [nameIn(language, product), product.brand, variant.label].filter(Boolean).join(', ');
    return `${qty} × ${onOneLine(description)} [${onOneLine(variant.sku)}]`;
  });
  // The colon makes the title a heading, even if it names a product. A full list has no room for one.
  return (rows.length < MAX_LINES ? [`${onOneLine(title)}:`, ...rows] : rows).join('\n');
}

export function isSharedLine(line: string): boolean {
  return SHARED_LINE.test(line);
}

const offersBySku = new WeakMap<Catalog, Map<string, Offer>>();

function findSku(catalog: Catalog, sku: string): Offer | undefined {
  if (!offersBySku.has(catalog)) {
    const offers = [...catalog.offerByVariantId.values()];
    offersBySku.set(catalog, new Map(offers.map((offer) => [onOneLine(offer.variant.sku), offer])));
  }
  return offersBySku.get(catalog)?.get(sku);
}

/** The variant and quantity of a line that `toSharedText` wrote, if this catalog has its SKU. */
export function readSharedLine(catalog: Catalog, line: string): Line | undefined {
  const qty = Number(SHARED_LINE.exec(line)?.[1]);
  // A name or an SKU may hold a bracket of its own.
  for (const { index } of qty ? line.matchAll(/ \[/g) : []) {
    const offer = findSku(catalog, line.slice(index + 2, -1));
    if (offer) return { variantId: offer.variant.id, qty };
  }
  return undefined;
}
