import type { ManagedProduct, productInput } from '@dental/core/api/admin';
import type { z } from 'zod';

type ProductBody = z.input<typeof productInput>;
export type VariantDraft = ProductBody['variants'][number];

/** Search terms are typed one to a line. */
export type ProductDraft = Omit<ProductBody, 'searchTerms'> & { searchTerms: string; stamp?: string };

export const BLANK_VARIANT: VariantDraft = { sku: '', label: '', priceEgp: '', active: true };

const BLANK_PRODUCT: ProductDraft = {
  categoryId: 0,
  item: '',
  brand: '',
  nameAr: '',
  nameEn: '',
  descriptionAr: '',
  descriptionEn: '',
  searchTerms: '',
  imageUrls: [],
  personalSize: false,
  active: true,
  related: {},
  variants: [BLANK_VARIANT],
};

export function draftOf(product?: ManagedProduct): ProductDraft {
  if (!product) return BLANK_PRODUCT;
  const { id: _id, stock: _stock, searchTerms, ...fields } = product;
  return { ...fields, searchTerms: searchTerms.join('\n') };
}

export function bodyOf(draft: ProductDraft): ProductBody & { stamp?: string } {
  return { ...draft, searchTerms: draft.searchTerms.split(/[\n|]/).filter((term) => term.trim()) };
}
