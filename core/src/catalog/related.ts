import type { Product, RelatedKind } from '../api/catalog';
import type { Catalog, Offer } from './catalog';
import { leadingOffer, variantsOnSale, type StockOf } from './shelves';
import { nearestVariant } from './sizes';

export type RelatedRows = Record<'otherBrands' | 'otherSizes' | 'usedWith', Offer[]>;

function linked(catalog: Catalog, product: Product, kind: RelatedKind): Product[] {
  return (product.related[kind] ?? []).flatMap((id) => catalog.productById.get(id) ?? []);
}

function without(product: Product, products: Product[]): Product[] {
  return [...new Set(products)].filter((other) => other !== product);
}

/** A guessed kind relates nothing until somebody confirms it. */
function surelyOfKind(catalog: Catalog, item: string): Product[] {
  return catalog.products.filter((other) => other.item === item && item !== '' && !other.kindDoubtful);
}

/**
 * What could be bought in a product's place: those that a manager linked, then the rest of its kind. Many lists
 * name no brands, or stock two lines of one maker, so the same brand counts too, and comes last.
 */
export function alternativesTo(catalog: Catalog, product: Product): Product[] {
  const sameKind = product.kindDoubtful ? [] : surelyOfKind(catalog, product.item);
  return without(product, [
    ...linked(catalog, product, 'other_brand'),
    ...sameKind.filter(({ brand }) => brand !== product.brand),
    ...sameKind,
  ]);
}

/** The manager's links, then one product of each further kind: of the same brand if possible, and in stock. */
function companionsOf(catalog: Catalog, product: Product, stockOf: StockOf): Product[] {
  const own = linked(catalog, product, 'used_with').filter((other) => variantsOnSale(other).length > 0);
  const kinds = product.kindDoubtful ? [] : (catalog.kindByCode.get(product.item)?.usedWith ?? []);
  const ofKinds = kinds
    .filter((code) => !own.some(({ item }) => item === code))
    .flatMap((code) => {
      const sold = surelyOfKind(catalog, code).filter((other) => variantsOnSale(other).length > 0);
      const stocked = sold.filter((other) => variantsOnSale(other).some(({ id }) => stockOf(id) !== 0));
      const choices = stocked.length > 0 ? stocked : sold;
      return choices.find(({ brand }) => brand === product.brand) ?? choices[0] ?? [];
    });
  return without(product, [...own, ...ofKinds]);
}

/** The three rows under a product, for the variant being looked at. They hold only what is on sale. */
export function relatedRows(
  catalog: Catalog,
  product: Product,
  variantId: number | undefined,
  stockOf: StockOf = () => undefined,
): RelatedRows {
  const label = product.variants.find(({ id }) => id === variantId)?.label ?? '';
  // Someone looking at shade A3 wants the other brand's A3 too.
  const inSameSize = (other: Product): (Offer & { hasSize: boolean })[] => {
    const nearest = nearestVariant(variantsOnSale(other), label);
    const offer = leadingOffer(catalog, other, stockOf, (variant) => variant === nearest);
    return offer ? [{ ...offer, hasSize: nearest !== undefined }] : [];
  };

  return {
    otherBrands: alternativesTo(catalog, product)
      .flatMap(inSameSize)
      .sort((a, b) => Number(b.hasSize) - Number(a.hasSize)),
    otherSizes: [product, ...without(product, linked(catalog, product, 'other_size_shade'))]
      .flatMap(variantsOnSale)
      .flatMap(({ id }) => (id === variantId ? [] : (catalog.offerByVariantId.get(id) ?? []))),
    usedWith: companionsOf(catalog, product, stockOf).flatMap(inSameSize),
  };
}
