import { z } from 'zod';
import { kind } from '../kinds/kind';
import { studyYear } from './accounts';
import { amount, catalogId, line, numberInUrl } from './fields';
import type { RouteTable } from './route';

export const relatedKind = z.enum(['other_brand', 'other_size_shade', 'used_with']);
export type RelatedKind = z.output<typeof relatedKind>;

export const category = z.object({
  id: catalogId,
  parentId: catalogId.nullable().describe('Null for a group, set for a shelf'),
  nameAr: z.string(),
  nameEn: z.string(),
  icon: z.string(),
  sort: z.int(),
});
export type Category = z.output<typeof category>;

export const variant = z.object({
  id: catalogId,
  sku: z.string(),
  label: z.string(),
  priceEgp: amount,
  active: z.boolean(),
});
export type Variant = z.output<typeof variant>;

export const product = z.object({
  id: catalogId,
  categoryId: catalogId,
  item: z.string().describe('The code of its kind; empty if that is unknown'),
  kindDoubtful: z.boolean().describe('The kind is a guess that nobody has confirmed'),
  brand: z.string(),
  nameAr: z.string().describe('One of the two names may be empty'),
  nameEn: z.string(),
  descriptionAr: z.string(),
  descriptionEn: z.string(),
  searchTerms: z.array(z.string()).describe("Besides its kind's"),
  imageUrls: z.array(z.string()),
  personalSize: z.boolean().describe('Worn, so the size depends on the buyer'),
  active: z.boolean(),
  related: z.partialRecord(relatedKind, z.array(catalogId)),
  variants: z.array(variant),
});
export type Product = z.output<typeof product>;

export const kit = z.object({
  id: catalogId,
  studyYear,
  faculty: z.string().nullable().describe('Null where it serves every faculty'),
  titleAr: z.string(),
  titleEn: z.string(),
  active: z.boolean(),
  items: z.array(line),
});
export type Kit = z.output<typeof kit>;

export const catalogSnapshot = z.object({
  version: z.int(),
  categories: z.array(category),
  kinds: z.array(kind).describe('Those not sold here too, without trade names and used-with kinds'),
  products: z.array(product).describe('Discontinued ones too, so that an old list can name them'),
  kits: z.array(kit).describe('Active ones only'),
});
export type CatalogSnapshot = z.output<typeof catalogSnapshot>;

export const catalogRoutes = {
  'GET /catalog': {
    summary: 'The whole catalog, without stock; 304 if If-None-Match holds its version',
    access: 'user',
    response: catalogSnapshot,
  },
  'GET /kits': {
    summary: 'Active kits',
    access: 'user',
    query: z.object({ year: numberInUrl(studyYear).optional() }),
    response: z.object({ kits: z.array(kit) }),
  },
} satisfies RouteTable;
