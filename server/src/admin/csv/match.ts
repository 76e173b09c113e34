import { skuKey } from '@dental/core/api/admin';
import { groupBy } from '@dental/core/group-by';
import { found } from '../../http/refusal';
import type { Cells } from './columns';
import type { Problem } from './problems';
import type { SheetRow } from './sheet';
import type { StoredCatalog, StoredVariant } from './stored';

export type Values = Omit<Cells, 'shelf'> & { shelf?: number };
export interface Row {
  row: number;
  values: Values & { sku: string };
  /** Absent for a new SKU. */
  variant?: StoredVariant;
  productCode: string;
}

/** A shelf answers to its code, and to a name that no other shelf has. */
function shelfIdsByName({ shelves }: StoredCatalog): Map<string, number> {
  const names = shelves.flatMap(({ id, nameAr, nameEn }) => [nameAr, nameEn].map((name) => ({ id, name })));
  const ids = new Map<string, number>();
  for (const [name, [first, ...others]] of groupBy(names, ({ name }) => name.toLowerCase()))
    if (first && others.every(({ id }) => id === first.id)) ids.set(name, first.id);
  for (const { code, id } of shelves) ids.set(code.toLowerCase(), id);
  return ids;
}

/** Finds each row's variant, product and shelf. */
export function matchRows(
  sheetRows: SheetRow[],
  stored: StoredCatalog,
): { rows: Row[]; problems: Problem[] } {
  const problems: Problem[] = [];
  const variants = new Map(stored.variants.map((variant) => [skuKey(variant.sku), variant]));
  const codes = new Map(stored.products.map(({ id, code }) => [id, code]));
  const shelfIds = shelfIdsByName(stored);
  const firstRows = new Map<string, number>();
  const rows = sheetRows.flatMap(({ row, cells }) => {
    const refuse = (problem: Problem): [] => {
      problems.push({ ...problem, row });
      return [];
    };
    const key = skuKey(cells.sku);
    const other = firstRows.get(key);
    if (other) return refuse({ kind: 'repeated_sku', column: 'sku', value: cells.sku, other });
    firstRows.set(key, row);

    const shelf = cells.shelf ? shelfIds.get(cells.shelf.toLowerCase()) : undefined;
    if (cells.shelf && !shelf) return refuse({ kind: 'unknown_shelf', column: 'shelf', value: cells.shelf });
    const variant = variants.get(key);
    const productCode = variant ? found(codes.get(variant.productId)) : (cells.product ?? cells.sku);
    if (cells.product && cells.product.toLowerCase() !== productCode.toLowerCase())
      return refuse({ kind: 'other_product', column: 'product', value: productCode });
    return { row, values: { ...cells, shelf }, variant, productCode };
  });
  return { rows, problems };
}
