import type { Product, RelatedKind } from '../api/catalog';
import type { Catalog, Offer } from './catalog';
import { leadingOffer, variantsOnSale, type StockOf } from './shelves';

export type RelatedRows = Record<'otherBrands' | 'otherSizes' | 'usedWith', Offer[]>;

/** The three rows under a product, for the variant being looked at. They hold only what is on sale. */
export function relatedRows(
  catalog: Catalog,
  product: Product,
  variantId: number | undefined,
  stockOf: StockOf = () => undefined,
): RelatedRows {
  const label = product.variants.find(({ id }) => id === variantId)?.label;
  const linked = (kind: RelatedKind): Product[] =>
    (product.related[kind] ?? []).flatMap((id) => catalog.productById.get(id) ?? []);
  const others = (products: Product[]): Product[] =>
    [...new Set(products)].filter(({ id }) => id !== product.id);
  // Someone looking at shade A3 wants the other brand's A3 too.
  const inSameSize = (other: Product): Offer | [] =>
    leadingOffer(catalog, other, stockOf, (variant) => variant.label === label) ?? [];

  const sameItem = catalog.products.filter(({ item }) => item !== '' && item === product.item);
  return {
    otherBrands: others([...linked('other_brand'), ...sameItem]).flatMap(inSameSize),
    otherSizes: [product, ...others(linked('other_size_shade'))]
      .flatMap(variantsOnSale)
      .flatMap(({ id }) => (id === variantId ? [] : (catalog.offerByVariantId.get(id) ?? []))),
    usedWith: others(linked('used_with')).flatMap(inSameSize),
  };
}
