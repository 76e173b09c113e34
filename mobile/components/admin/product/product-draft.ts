import type { ManagedProduct, productForm } from '@dental/core/api/admin';
import { fromDecimal } from '@dental/core/money';
import type { z } from 'zod';

type ProductBody = z.input<typeof productForm>;
export type VariantDraft = ProductBody['variants'][number] & {
  /** It is off sale only for want of a price, so its first price puts it on sale. */
  awaitsPrice?: boolean;
};

/** Search terms are typed one to a line. */
export type ProductDraft = Omit<ProductBody, 'searchTerms' | 'variants'> & {
  searchTerms: string;
  variants: VariantDraft[];
};

export const BLANK_VARIANT: VariantDraft = { sku: '', label: '', priceEgp: '', active: true };

const BLANK_PRODUCT: ProductDraft = {
  brand: '',
  nameAr: '',
  nameEn: '',
  descriptionAr: '',
  descriptionEn: '',
  searchTerms: '',
  imageUrls: [],
  active: true,
  related: {},
  variants: [BLANK_VARIANT],
};

export function draftOf(product?: ManagedProduct): ProductDraft {
  if (!product) return BLANK_PRODUCT;
  const { id: _id, stock: _stock, searchTerms, variants, ...fields } = product;
  return {
    ...fields,
    searchTerms: searchTerms.join('\n'),
    variants: variants.map((variant) =>
      fromDecimal(variant.priceEgp) === 0 ? { ...variant, priceEgp: '', awaitsPrice: true } : variant,
    ),
  };
}

export function bodyOf(draft: ProductDraft): ProductBody {
  return {
    ...draft,
    searchTerms: draft.searchTerms.split(/[\n|]/).filter((term) => term.trim()),
    variants: draft.variants.map(({ awaitsPrice, ...variant }) =>
      awaitsPrice ? { ...variant, priceEgp: variant.priceEgp || '0' } : variant,
    ),
  };
}

/** The stored variants that saving the draft would take off sale. */
export function discontinuedBy(draft: ProductDraft, stored: ManagedProduct): number[] {
  const staying = new Set(draft.variants.filter(({ active }) => active && draft.active).map(({ id }) => id));
  return stored.variants
    .filter(({ id, active }) => stored.active && active && !staying.has(id))
    .map(({ id }) => id);
}
