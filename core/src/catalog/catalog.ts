import type { CatalogSnapshot, Category, Product, Variant } from '../api/catalog';
import type { Kind } from '../kinds/kind';
import { fromDecimal, type Piastres } from '../money';

/** A variant with all that a line needs to show or price it. */
export interface Offer {
  product: Product;
  variant: Variant;
  price: Piastres;
  onSale: boolean;
}

/** A snapshot with its rows at hand by id. */
export interface Catalog extends CatalogSnapshot {
  categoryById: ReadonlyMap<number, Category>;
  kindByCode: ReadonlyMap<string, Kind>;
  productById: ReadonlyMap<number, Product>;
  offerByVariantId: ReadonlyMap<number, Offer>;
}

export function openCatalog(snapshot: CatalogSnapshot): Catalog {
  const offerByVariantId = new Map<number, Offer>();
  for (const product of snapshot.products) {
    for (const variant of product.variants) {
      const onSale = product.active && variant.active;
      offerByVariantId.set(variant.id, { product, variant, price: fromDecimal(variant.priceEgp), onSale });
    }
  }
  return {
    ...snapshot,
    categoryById: new Map(snapshot.categories.map((category) => [category.id, category])),
    kindByCode: new Map(snapshot.kinds.map((kind) => [kind.code, kind])),
    productById: new Map(snapshot.products.map((product) => [product.id, product])),
    offerByVariantId,
  };
}
