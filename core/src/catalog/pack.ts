import type { CatalogSnapshot, Product, Variant } from '../api/catalog';

/** Rows turned into columns, each of which holds a repeated value once. */
interface Table {
  rows: number;
  columns: Record<string, { values: unknown[]; picks?: number[] }>;
}

/** A snapshot as the device keeps it: brands of one item share most of their words, and sizes their prices. */
export interface PackedCatalog extends Omit<CatalogSnapshot, 'products' | 'kinds'> {
  /** Absent from what was stored before there were kinds. Its products have their own terms and links. */
  kinds?: CatalogSnapshot['kinds'];
  products: Table;
  variants: Table;
}

type ProductRow = Omit<Product, 'variants'> & { variantCount: number };

function toColumn(cells: unknown[]): Table['columns'][string] {
  const values: unknown[] = [];
  const places = new Map<string, number>();
  const picks = cells.map((cell) => {
    const key = JSON.stringify(cell);
    if (!places.has(key)) places.set(key, values.push(cell) - 1);
    return places.get(key) ?? 0;
  });
  return values.length < cells.length ? { values, picks } : { values };
}

function toTable<Row extends object>(rows: Row[]): Table {
  const names = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  return {
    rows: rows.length,
    columns: Object.fromEntries(names.map((name) => [name, toColumn(rows.map((row) => row[name]))])),
  };
}

function toRows<Row>({ rows, columns }: Table): Row[] {
  const filled = Array.from({ length: rows }, (): Record<string, unknown> => ({}));
  for (const [name, { values, picks }] of Object.entries(columns)) {
    filled.forEach((row, index) => (row[name] = values[picks?.[index] ?? index]));
  }
  return filled as Row[];
}

export function packCatalog({ products, ...rest }: CatalogSnapshot): PackedCatalog {
  return {
    ...rest,
    products: toTable<ProductRow>(
      products.map(({ variants, ...row }) => ({ ...row, variantCount: variants.length })),
    ),
    variants: toTable(products.flatMap(({ variants }) => variants)),
  };
}

export function unpackCatalog({ products, variants, kinds = [], ...rest }: PackedCatalog): CatalogSnapshot {
  const allVariants = toRows<Variant>(variants);
  let taken = 0;
  return {
    ...rest,
    kinds,
    products: toRows<ProductRow>(products).map(({ variantCount, ...product }) => ({
      ...product,
      kindDoubtful: Boolean(product.kindDoubtful),
      variants: allVariants.slice(taken, (taken += variantCount)),
    })),
  };
}
