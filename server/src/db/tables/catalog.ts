import type { RelatedKind } from '@dental/core/api/catalog';
import type { Piastres } from '@dental/core/money';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

export interface CatalogTables {
  categories: {
    id: Generated<number>;
    /** Names the row in CSV files, as a product's does. */
    code: string;
    parentId: number | null;
    nameAr: string;
    nameEn: string;
    icon: string;
    sort: number;
  };
  products: {
    id: Generated<number>;
    code: string;
    /** The code of its kind in the dictionary; empty if that is unknown. */
    item: string;
    kindDoubtful: Generated<Flag>;
    categoryId: number;
    brand: string;
    nameAr: string;
    nameEn: string;
    descriptionAr: string;
    descriptionEn: string;
    /** JSON: string[] */
    searchTerms: string;
    /** JSON: string[] */
    imageUrls: string;
    personalSize: Flag;
    active: Flag;
  };
  variants: {
    id: Generated<number>;
    productId: number;
    sku: string;
    label: string;
    price: Piastres;
    active: Flag;
  };
  productPhotos: {
    id: string;
    /** Null until a product is saved with it, and again once it is taken off. */
    productId: number | null;
    jpeg: Buffer;
    uploadedAt: number;
  };
  relatedLinks: { productId: number; relatedProductId: number; kind: RelatedKind };
  kits: {
    id: Generated<number>;
    studyYear: number;
    faculty: string | null;
    titleAr: string;
    titleEn: string;
    /** JSON: Line[] */
    items: string;
    active: Flag;
  };
}
