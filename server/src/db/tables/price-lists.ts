import type { EntrySort } from '@dental/core/api/price-lists';
import type { Generated } from 'kysely';

export interface PriceListTables {
  /** How the shop's own list words a variant, by which a later list finds it whatever it is called by then. */
  listedNames: { variantId: number; nameKey: string; brandKey: string };
  /** The units that lists have brought lately, so that the same delivery is known again. */
  listedDeliveries: { id: Generated<number>; variantId: number; units: number; at: number };
  importDrafts: {
    id: string;
    createdAt: number;
    /** JSON: LayoutChoice */
    choice: string;
    /** JSON: what saving it did; null until then. */
    outcome: string | null;
  };
  importFiles: { draftId: string; bytes: Buffer };
  importPages: {
    draftId: string;
    sort: EntrySort;
    page: number;
    /** JSON */
    entries: string;
  };
}
