import type { Category, Product, Variant } from '../api/catalog';
import { groupBy } from '../group-by';
import type { Catalog, Offer } from './catalog';

export interface Shelf extends Category {
  /** Brands of one item stand together. */
  products: Product[];
}

export interface Group extends Category {
  shelves: Shelf[];
}

export type StockOf = (variantId: number) => number | undefined;

export function variantsOnSale(product: Product): Variant[] {
  return product.active ? product.variants.filter((variant) => variant.active) : [];
}

/** What stands for a product in a list: the wanted variant if it is sold, or else the first one in stock. */
export function leadingOffer(
  catalog: Catalog,
  product: Product,
  stockOf: StockOf,
  isWanted: (variant: Variant) => boolean = () => false,
): Offer | undefined {
  const variants = variantsOnSale(product);
  const variant = variants.find(isWanted) ?? variants.find(({ id }) => stockOf(id) !== 0) ?? variants[0];
  return variant && catalog.offerByVariantId.get(variant.id);
}

/** The name of the drawing that stands in for a photograph: its kind's, or else its shelf's. */
export function drawingOf(
  { kindByCode, categoryById }: Catalog,
  { item, kindDoubtful, categoryId }: Product,
): string {
  return (
    (kindDoubtful ? undefined : kindByCode.get(item)?.drawing) ?? categoryById.get(categoryId)?.icon ?? ''
  );
}

function arrange({ categories, products }: Catalog): Group[] {
  const sold = products.filter((product) => variantsOnSale(product).length > 0);
  const productsByShelf = groupBy(sold, (product) => product.categoryId);
  const byParent = groupBy(categories, (category) => category.parentId);
  const toShelf = (category: Category): Shelf => ({
    ...category,
    products: [...groupBy(productsByShelf.get(category.id) ?? [], ({ item }) => item).values()].flat(),
  });
  return (byParent.get(null) ?? [])
    .map((group) => ({
      ...group,
      shelves: [...(byParent.get(group.id) ?? []), group]
        .map(toShelf)
        .filter(({ products }) => products.length > 0),
    }))
    .filter(({ shelves }) => shelves.length > 0);
}

const arranged = new WeakMap<Catalog, Group[]>();

/** The shop as a customer walks it. Shelves and groups with nothing on sale are left out. */
export function groupsOf(catalog: Catalog): Group[] {
  let groups = arranged.get(catalog);
  if (!groups) arranged.set(catalog, (groups = arrange(catalog)));
  return groups;
}
