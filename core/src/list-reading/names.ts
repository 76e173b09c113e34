import type { Product } from '../api/catalog';
import type { Catalog } from '../catalog/catalog';

/** All that a product or its kind is called. */
export function namesOf(catalog: Catalog, product: Product): string[] {
  const kind = catalog.kindByCode.get(product.item);
  const ofKind = kind ? [kind.nameEn, kind.nameAr, ...kind.terms, ...kind.tradeNames] : [];
  return [product.nameEn, product.nameAr, ...product.searchTerms, ...ofKind];
}
