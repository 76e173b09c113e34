import { toDecimal } from '@dental/core/money';
import type { Selectable } from 'kysely';
import type { CatalogTables } from '../../db/tables/catalog';
import { oneOf } from '../../db/one-of';
import type { Db } from '../../db/tables';
import { TERM_SEPARATOR, type Column } from './columns';

export type StoredProduct = Selectable<CatalogTables['products']>;
export type StoredVariant = Selectable<CatalogTables['variants']> & { onHand: number; reserved: number };

/** The catalog's rows, as import and export both see them. */
export interface StoredCatalog {
  shelves: Selectable<CatalogTables['categories']>[];
  products: StoredProduct[];
  variants: StoredVariant[];
}

/** The field that each column fills. The shelf is written as a code and stored as an id. */
export const PRODUCT_FIELDS = {
  item: 'item',
  shelf: 'categoryId',
  brand: 'brand',
  name_en: 'nameEn',
  name_ar: 'nameAr',
  search_terms: 'searchTerms',
  description_en: 'descriptionEn',
  description_ar: 'descriptionAr',
  personal_size: 'personalSize',
  product_active: 'active',
} as const satisfies Partial<Record<Column, keyof StoredProduct>>;

export const VARIANT_FIELDS = { variant: 'label', price_egp: 'price', active: 'active' } as const;

interface Reading {
  /** All products by default. */
  productIds?: number[];
  /** Awaited after each long read, during which SQLite holds the event loop. */
  pause?: () => Promise<void>;
}

export async function readStoredCatalog(db: Db, { productIds, pause }: Reading = {}): Promise<StoredCatalog> {
  const wanted = productIds && oneOf(db, productIds);
  // Rows are never deleted, so reading children first leaves none without its parent.
  const variants = await db
    .selectFrom('variants')
    .leftJoin('stock', 'stock.variantId', 'variants.id')
    .selectAll('variants')
    .select(({ fn, lit }) => [
      fn.coalesce('onHand', lit(0)).as('onHand'),
      fn.coalesce('reserved', lit(0)).as('reserved'),
    ])
    .$call((query) => (wanted ? query.where('productId', ...wanted) : query))
    .orderBy('productId')
    .orderBy('id')
    .execute();
  await pause?.();
  const products = await db
    .selectFrom('products')
    .selectAll()
    .$call((query) => (wanted ? query.where('id', ...wanted) : query))
    .execute();
  await pause?.();
  const shelves = await db.selectFrom('categories').selectAll().where('parentId', 'is not', null).execute();
  return { shelves, products, variants };
}

/** A stored value as its column spells it. */
export function cellText(column: Column, value: string | number, { shelves }: StoredCatalog): string {
  switch (column) {
    case 'shelf':
      return shelves.find(({ id }) => id === value)?.code ?? '';
    case 'price_egp':
      return toDecimal(Number(value));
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
