import type { ListColumn } from '@dental/core/api/price-lists';
import { toDecimal } from '@dental/core/money';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/tables';
import type { CatalogTables } from '../../db/tables/catalog';
import { NO_PRICE, TERM_SEPARATOR } from './read/cells';

/** Its shelf is a code here, as in a file. */
export type StoredProduct = Omit<Selectable<CatalogTables['products']>, 'categoryId'> & { shelf: string };
export type StoredVariant = Selectable<CatalogTables['variants']> & { onHand: number; reserved: number };

/** The catalog's rows, as import and export both see them. */
export interface StoredCatalog {
  shelves: Selectable<CatalogTables['categories']>[];
  products: StoredProduct[];
  variants: StoredVariant[];
}

/** The field that each column fills. */
export const PRODUCT_FIELDS = {
  item: 'item',
  shelf: 'shelf',
  brand: 'brand',
  name_en: 'nameEn',
  name_ar: 'nameAr',
  search_terms: 'searchTerms',
  description_en: 'descriptionEn',
  description_ar: 'descriptionAr',
  personal_size: 'personalSize',
  product_active: 'active',
} as const satisfies Partial<Record<ListColumn, keyof StoredProduct>>;

export const VARIANT_FIELDS = { variant: 'label', price_egp: 'price', active: 'active' } as const;

export type ProductColumn = keyof typeof PRODUCT_FIELDS;
type VariantColumn = keyof typeof VARIANT_FIELDS;
export type FieldColumn = ProductColumn | VariantColumn;
export const PRODUCT_COLUMNS = Object.keys(PRODUCT_FIELDS) as ProductColumn[];
export const VARIANT_COLUMNS = Object.keys(VARIANT_FIELDS) as VariantColumn[];

/** `pause` is awaited after each long read, during which SQLite holds the event loop. */
export async function readStoredCatalog(db: Db, pause?: () => Promise<void>): Promise<StoredCatalog> {
  // Rows are never deleted, so reading children first leaves none without its parent.
  const variants = await db
    .selectFrom('variants')
    .leftJoin('stock', 'stock.variantId', 'variants.id')
    .selectAll('variants')
    .select(({ fn, lit }) => [
      fn.coalesce('onHand', lit(0)).as('onHand'),
      fn.coalesce('reserved', lit(0)).as('reserved'),
    ])
    .orderBy('productId')
    .orderBy('id')
    .execute();
  await pause?.();
  const rows = await db.selectFrom('products').selectAll().orderBy('id').execute();
  await pause?.();
  const shelves = await db.selectFrom('categories').selectAll().where('parentId', 'is not', null).execute();
  const codes = new Map(shelves.map(({ id, code }) => [id, code]));
  const products = rows.map(({ categoryId, ...product }) => ({
    shelf: codes.get(categoryId) ?? '',
    ...product,
  }));
  return { shelves, products, variants };
}

/** A stored value as its column spells it. */
export function cellText(column: FieldColumn, value: string | number): string {
  switch (column) {
    case 'price_egp':
      return value === NO_PRICE ? '' : toDecimal(Number(value));
    case 'search_terms':
      return (JSON.parse(String(value)) as string[]).join(TERM_SEPARATOR);
    case 'personal_size':
    case 'active':
    case 'product_active':
      return value ? 'yes' : 'no';
    default:
      return String(value);
  }
}
