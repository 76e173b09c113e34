import type { Category } from '../api/catalog';
import type { Catalog } from '../catalog/catalog';
import { groupBy } from '../group-by';

export interface Shelf<Line> {
  /** Absent for lines that this copy of the catalog doesn't know. */
  category: Category | undefined;
  lines: Line[];
}

const LAST = Number.MAX_SAFE_INTEGER;

/** Lines in the order in which one walks past them: by group, by shelf, then by SKU. */
export function byShelf<Line extends { variantId: number; sku: string }>(
  catalog: Catalog | null,
  lines: readonly Line[],
): Shelf<Line>[] {
  const category = (id?: number | null): Category | undefined => catalog?.categoryById.get(id ?? 0);
  const compare = (a?: Category, b?: Category): number =>
    (a?.sort ?? LAST) - (b?.sort ?? LAST) || (a?.id ?? 0) - (b?.id ?? 0);
  const bySku = [...lines].sort((a, b) => (a.sku < b.sku ? -1 : 1));
  const shelves = groupBy(bySku, (line) =>
    category(catalog?.offerByVariantId.get(line.variantId)?.product.categoryId),
  );
  return Array.from(shelves, ([shelf, onShelf]) => ({ category: shelf, lines: onShelf })).sort(
    ({ category: a }, { category: b }) =>
      compare(category(a?.parentId), category(b?.parentId)) || compare(a, b),
  );
}
