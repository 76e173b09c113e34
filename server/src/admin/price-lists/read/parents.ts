import type { ListRow } from './rows';

const PRODUCT_COLUMNS = [
  'name',
  'name_en',
  'name_ar',
  'brand',
  'category',
  'description',
  'product_active',
] as const;

/**
 * Some systems give a product a row of its own, which the rows of its sizes name by SKU or as `id:12`. That row
 * is nothing to sell, so what it says of the product goes to its sizes.
 */
export function foldParents(rows: ListRow[]): ListRow[] {
  if (!rows.some(({ cells }) => cells.parent)) return rows;
  const byReference = new Map<string | undefined, ListRow>();
  for (const row of rows) {
    if (row.cells.product) byReference.set(`id:${row.cells.product}`, row);
    if (row.cells.sku) byReference.set(row.cells.sku, row);
  }
  const parents = new Set(rows.map(({ cells }) => byReference.get(cells.parent)));
  return rows.flatMap((row) => {
    if (!row.cells.parent) return parents.has(row) ? [] : row;
    const parent = byReference.get(row.cells.parent)?.cells;
    const product = parent?.product ?? row.cells.parent.replace(/^id:/, '');
    const cells = {
      ...row.cells,
      product,
      active: row.cells.active ?? row.cells.product_active,
      product_active: undefined,
    };
    if (parent) for (const column of PRODUCT_COLUMNS) Object.assign(cells, { [column]: parent[column] });
    return { ...row, cells };
  });
}
