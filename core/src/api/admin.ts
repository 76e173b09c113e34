import { z } from 'zod';
import { repeatedLabels } from '../admin/repeated-labels';
import { cleanTyped } from '../digits';
import type { Piastres } from '../money';
import { studyYear } from './accounts';
import { category, kit, product, relatedKind } from './catalog';
import { amountInput, byCatalogId, byUuid, catalogId, linesInput, numberInUrl, text } from './fields';
import type { RouteTable } from './route';
import { stockLevel } from './stock';

export const MEGABYTE = 1024 * 1024;
export const MAX_PRODUCT_PHOTO_MEGABYTES = 8;
export const PRODUCT_PHOTO_EDGE = 1000;
export const MAX_PHOTOS = 6;
export const MAX_VARIANTS = 1000;
export const MAX_RELATED = 50;
export const MAX_SEARCH_TERMS = 50;
export const MAX_PRICES_AT_ONCE = 500;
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

export function isPrice(amount: Piastres): boolean {
  return amount > 0 && amount <= MAX_PRICE;
}

const stamp = text(TEXT_LIMITS.short).optional().describe('As it was read; without it, the save overwrites');

export const variantInput = z.object({
  id: catalogId.optional().describe('Absent for a new variant'),
  sku: z.string().overwrite(cleanTyped).pipe(oneLine(TEXT_LIMITS.sku).min(1)),
  label: oneLine(TEXT_LIMITS.short),
  priceEgp: amountInput.refine(isPrice),
  active: z.boolean(),
});

export const productInput = z.object({
  categoryId: catalogId,
  item: oneLine(TEXT_LIMITS.code).describe('The code of its kind; empty for none'),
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

const variantForm = variantInput
  .extend({
    sku: variantInput.shape.sku.or(text(0)).describe('Made if empty'),
    priceEgp: amountInput.describe('Zero for no price yet, which only one that is off sale may have'),
  })
  .refine(({ priceEgp, active }) => isPrice(priceEgp) || (priceEgp === 0 && !active), { path: ['priceEgp'] });

/** A product as a manager may leave it: one name and a price, with the rest to come from its kind. */
export const productForm = productInput
  .extend({
    item: productInput.shape.item.optional().describe('If absent, it is told from the name'),
    kindDoubtful: z.boolean().optional(),
    categoryId: catalogId.optional(),
    personalSize: z.boolean().optional(),
    nameAr: oneLine(TEXT_LIMITS.name),
    nameEn: oneLine(TEXT_LIMITS.name),
    variants: z
      .array(variantForm)
      .min(1)
      .max(MAX_VARIANTS)
      .superRefine((variants, context) => {
        for (const at of repeatedLabels(variants)) context.addIssue({ code: 'custom', path: [at, 'label'] });
      })
      .describe('One left out stays as it is. No two on sale share a label'),
    stamp,
  })
  .refine((form) => Boolean(form.nameAr || form.nameEn), {
    path: ['nameAr'],
    // Also beside other faults, so that a form marks them all at once.
    when: ({ value }) => value instanceof Object,
  });
export type ProductForm = z.output<typeof productForm>;

export const managedProduct = product.extend({
  stamp: z.string().describe('Changes whenever the product does'),
  stock: z.array(stockLevel),
});
export type ManagedProduct = z.output<typeof managedProduct>;

export const kitInput = z.object({
  studyYear,
  faculty: oneLine(TEXT_LIMITS.short).nullish().describe('Empty where it serves every faculty'),
  titleAr: name,
  titleEn: name,
  active: z.boolean(),
  items: linesInput,
  stamp,
});
export type KitInput = z.output<typeof kitInput>;

const managedKit = kit.extend({ stamp: z.string().describe('Changes whenever the kit does') });
export type ManagedKit = z.output<typeof managedKit>;

const kitOffer = kit.pick({ studyYear: true, titleAr: true, titleEn: true, items: true }).extend({
  missingKinds: z.array(z.string()).describe('Codes of the kinds that this shop has no product for'),
});
export type KitOffer = z.output<typeof kitOffer>;

const priceChange = z.object({
  variantId: catalogId,
  priceEgp: variantInput.shape.priceEgp,
  seenPriceEgp: amountInput,
});
export type PriceChange = z.output<typeof priceChange>;

export const categoryInput = z.object({
  parentId: category.shape.parentId,
  nameAr: oneLine(TEXT_LIMITS.short).min(1),
  nameEn: oneLine(TEXT_LIMITS.short).min(1),
  icon: oneLine(TEXT_LIMITS.short).min(1),
  sort: z.int().min(0).max(MAX_SORT),
});
export type CategoryInput = z.output<typeof categoryInput>;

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
    body: productForm,
    response: managedProduct,
    refuses: ['sku_taken', 'unknown_photo'],
  },
  'PUT /admin/products/:id': {
    summary: 'Save a product, never its stock; 409 `sku_taken`, or `edited_elsewhere` if `stamp` is stale',
    access: 'manager',
    params: byCatalogId,
    body: productForm,
    response: managedProduct,
    refuses: ['edited_elsewhere', 'sku_taken', 'unknown_photo'],
  },
  'PUT /admin/products/:id/kind': {
    summary: 'Confirm or change a product’s kind. A shelf or a name that came from the old one follows',
    access: 'manager',
    params: byCatalogId,
    body: productInput.pick({ item: true }),
    response: managedProduct,
  },
  'GET /admin/kinds': {
    summary: 'The kinds that a name may mean, the likeliest first',
    access: 'manager',
    query: z.object({ name: text(2 * TEXT_LIMITS.name + 1), brand: text(TEXT_LIMITS.short).optional() }),
    response: z.object({ codes: z.array(z.string()), sure: z.boolean().describe('Of the first') }),
  },
  'PUT /admin/prices': {
    summary: 'Change prices, all or none. A variant that had no price goes on sale with its first',
    access: 'manager',
    body: z.object({ prices: z.array(priceChange).min(1).max(MAX_PRICES_AT_ONCE) }),
    refuses: ['edited_elsewhere'],
  },
  'GET /admin/stock': {
    summary: 'Units on hand and reserved by variant: all, or those changed since a revision',
    access: 'manager',
    query: z.object({ since: numberInUrl(z.int().min(0)).optional() }),
    response: z.object({
      held: z.record(z.string(), stockLevel.pick({ onHand: true, reserved: true })),
      revision: z.int().describe('Pass as `since` next time'),
    }),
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
    response: z.object({ kits: z.array(managedKit) }),
  },
  'GET /admin/year-kits': {
    summary:
      'The dictionary’s kit for each year that has none, made from this shop’s products. Nothing is stored',
    access: 'manager',
    response: z.object({ offers: z.array(kitOffer) }),
  },
  'POST /admin/kits': { summary: 'Create a kit', access: 'manager', body: kitInput, response: managedKit },
  'PUT /admin/kits/:id': {
    summary: 'Save a kit',
    access: 'manager',
    params: byCatalogId,
    body: kitInput,
    response: managedKit,
    refuses: ['edited_elsewhere'],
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
  'DELETE /admin/categories/:id': {
    summary: 'Remove a shelf that has no products, or a group with its shelves if none of them has any',
    access: 'manager',
    params: byCatalogId,
    refuses: ['category_in_use'],
  },
} satisfies RouteTable;
