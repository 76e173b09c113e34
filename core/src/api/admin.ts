import { z } from 'zod';
import { cleanTyped } from '../digits';
import { studyYear } from './accounts';
import { category, kit, product, relatedKind } from './catalog';
import { amountInput, byCatalogId, byUuid, catalogId, linesInput, text } from './fields';
import type { RouteTable } from './route';
import { stockLevel } from './stock';

export const MEGABYTE = 1024 * 1024;
export const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_ROWS = 50_000;
export const MAX_PRODUCT_PHOTO_MEGABYTES = 8;
export const PRODUCT_PHOTO_EDGE = 1000;
export const MAX_PHOTOS = 6;
export const MAX_VARIANTS = 1000;
export const MAX_RELATED = 50;
export const MAX_SEARCH_TERMS = 50;
export const MAX_SORT = 9999;
/** In piastres: the most that decimal(10,2) holds. */
export const MAX_PRICE = 99_999_999_99;

export const TEXT_LIMITS = { sku: 60, code: 120, name: 200, short: 80, description: 2000 } as const;

/** Pasted text brings non-breaking spaces, tabs and line breaks, which would make equal names differ. */
function oneLine(max: number): z.ZodString {
  return text(max)
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .refine((value) => !/\p{Cc}/u.test(value));
}

const description = text(TEXT_LIMITS.description).overwrite((value) =>
  value.replace(/\r\n?/g, '\n').replace(/\u00a0/g, ' '),
);
const name = oneLine(TEXT_LIMITS.name).min(1);
/** A CSV cell separates the terms with "|", so no term holds one. */
const searchTerm = oneLine(TEXT_LIMITS.short).regex(/^[^|]+$/);

export const variantInput = z.object({
  id: catalogId.optional().describe('Absent for a new variant'),
  sku: z.string().overwrite(cleanTyped).pipe(oneLine(TEXT_LIMITS.sku).min(1)),
  label: oneLine(TEXT_LIMITS.short),
  priceEgp: amountInput.refine((price) => price > 0 && price <= MAX_PRICE),
  active: z.boolean(),
});

export const productInput = z.object({
  categoryId: catalogId,
  item: oneLine(TEXT_LIMITS.code).describe('Shared with its other brands; empty if it has none'),
  brand: oneLine(TEXT_LIMITS.short),
  nameAr: name,
  nameEn: name,
  descriptionAr: description,
  descriptionEn: description,
  searchTerms: z.array(searchTerm).max(MAX_SEARCH_TERMS),
  imageUrls: z.array(text(TEXT_LIMITS.code)).max(MAX_PHOTOS).describe('From POST /admin/photos'),
  personalSize: z.boolean(),
  active: z.boolean(),
  related: z.partialRecord(relatedKind, z.array(catalogId).max(MAX_RELATED)),
  variants: z.array(variantInput).min(1).max(MAX_VARIANTS).describe('One left out stays as it is'),
});
export type ProductInput = z.output<typeof productInput>;

export const managedProduct = product.extend({
  stamp: z.string().describe('Changes whenever the product does'),
  stock: z.array(stockLevel),
});
export type ManagedProduct = z.output<typeof managedProduct>;

export const kitInput = z.object({
  studyYear,
  titleAr: name,
  titleEn: name,
  active: z.boolean(),
  items: linesInput,
});
export type KitInput = z.output<typeof kitInput>;

export const categoryInput = z.object({
  parentId: category.shape.parentId,
  nameAr: oneLine(TEXT_LIMITS.short).min(1),
  nameEn: oneLine(TEXT_LIMITS.short).min(1),
  icon: oneLine(TEXT_LIMITS.short).min(1),
  sort: z.int().min(0).max(MAX_SORT),
});
export type CategoryInput = z.output<typeof categoryInput>;

export const importReport = z.object({
  rows: z.int(),
  newProducts: z.int(),
  newVariants: z.int(),
  changedProducts: z.int(),
  changedVariants: z.int(),
  unitsAdded: z.int(),
  stockIgnored: z.int().describe('Known SKUs whose `stock` cell differs from their stock'),
  ignoredColumns: z.array(z.string()),
  changeCount: z.int(),
  changes: z
    .array(z.object({ sku: z.string(), column: z.string(), from: z.string(), to: z.string() }))
    .describe('The first few; a new SKU is a change of `sku`, and a delivery one of `on_hand`'),
});
export type ImportReport = z.output<typeof importReport>;

/** The details of an `invalid_csv` refusal. */
export function skuKey(sku: string): string {
  return cleanTyped(sku).toLowerCase();
}

export const adminRoutes = {
  'GET /admin/products/:id': {
    summary: 'A product as its form edits it, with stock',
    access: 'manager',
    params: byCatalogId,
    response: managedProduct,
  },
  'POST /admin/products': {
    summary: 'Create a product, with no stock; 409 `sku_taken`',
    access: 'manager',
    body: productInput,
    response: managedProduct,
    refuses: ['sku_taken', 'unknown_photo'],
  },
  'PUT /admin/products/:id': {
    summary: 'Save a product, never its stock; 409 `sku_taken`, or `edited_elsewhere` if `stamp` is stale',
    access: 'manager',
    params: byCatalogId,
    body: productInput.extend({ stamp: text(TEXT_LIMITS.short).optional() }),
    response: managedProduct,
    refuses: ['edited_elsewhere', 'sku_taken', 'unknown_photo'],
  },
  'POST /admin/photos': {
    summary: `Store a product photograph of up to ${MAX_PRODUCT_PHOTO_MEGABYTES} MB`,
    access: 'manager',
    upload: 'photo',
    response: z.object({ url: z.string() }),
    refuses: ['unreadable_photo'],
  },
  'GET /images/:id': { summary: 'A product photograph, as JPEG', access: 'public', params: byUuid },
  'GET /admin/kits': {
    summary: 'Every kit, inactive ones too',
    access: 'manager',
    response: z.object({ kits: z.array(kit) }),
  },
  'POST /admin/kits': { summary: 'Create a kit', access: 'manager', body: kitInput, response: kit },
  'PUT /admin/kits/:id': {
    summary: 'Save a kit',
    access: 'manager',
    params: byCatalogId,
    body: kitInput,
    response: kit,
  },
  'POST /admin/categories': {
    summary: 'Create a group or a shelf',
    access: 'manager',
    body: categoryInput,
    response: category,
  },
  'PUT /admin/categories/:id': {
    summary: 'Save a group or a shelf; neither can become the other',
    access: 'manager',
    params: byCatalogId,
    body: categoryInput,
    response: category,
  },
  'GET /admin/export': { summary: 'Every variant, as CSV', access: 'manager' },
  'POST /admin/import': {
    summary: `Apply a CSV of up to ${MAX_CSV_MEGABYTES} MB, whole or not at all; 400 \`invalid_csv\``,
    access: 'manager',
    query: z.object({ dryRun: z.stringbool().optional().describe('Only report what would change') }),
    upload: 'file',
    response: importReport,
    refuses: ['invalid_csv'],
  },
} satisfies RouteTable;
