import type {
  EntrySort,
  ImportDecisions,
  ImportReport,
  PreviewEntry,
  QuestionSort,
} from '@dental/core/api/price-lists';
import type { NOTE_WORDINGS } from '../entry-wordings';
import type { Problem } from '../problems';
import type { StoredProduct, StoredVariant } from '../stored';
import type { ListedName } from './catalog-index';

export type PlannedProduct = Omit<StoredProduct, 'id'> & { id?: number };
export type PlannedVariant = Pick<StoredVariant, 'sku' | 'label' | 'price' | 'active'> & {
  id?: number;
  productCode: string;
};

/** A stored variant by its id, or a new one by its SKU. */
export type VariantReference = number | string;

/** What an import writes. A row without an id is new. */
export interface Writes {
  products: PlannedProduct[];
  variants: PlannedVariant[];
  /** `delivered` is the part of the units that came as `received`. */
  receipts: { variant: VariantReference; units: number; delivered: number }[];
  listedNames: (Omit<ListedName, 'variantId'> & { variant: VariantReference })[];
  /** The codes of new products that are each other's other brands, though no kind says so. */
  otherBrands: string[][];
}

export interface Note {
  kind: keyof typeof NOTE_WORDINGS;
  [detail: string]: string | number;
}

/** An entry of the preview, before it is put into a language. */
export type Entry = Omit<PreviewEntry, 'note' | 'kinds'> & { note?: Note; kinds?: string[] };

const MOST_CHANGES_LISTED = 100;

/** Gathers what an import would write, and what the manager is told about it. */
export class Plan {
  readonly writes: Writes = { products: [], variants: [], receipts: [], listedNames: [], otherBrands: [] };
  readonly entries = new Map<EntrySort, Entry[]>();
  readonly problems: Problem[] = [];
  readonly changes: ImportReport['changes'] = [];
  changeCount = 0;

  constructor(readonly decisions: ImportDecisions) {}

  list(sort: EntrySort, entry: Entry): void {
    const entries = this.entries.get(sort);
    if (entries) entries.push(entry);
    else this.entries.set(sort, [entry]);
  }

  count(change: ImportReport['changes'][number]): void {
    if (++this.changeCount <= MOST_CHANGES_LISTED) this.changes.push(change);
  }

  /** Whether the manager has said yes. Otherwise the question is listed, and its change must be held back. */
  asks(sort: QuestionSort, entry: Entry): boolean {
    const isYes = answerTo(this.decisions, sort, entry) === true;
    if (!isYes) this.list(sort, entry);
    return isYes;
  }
}

export function answerTo(
  { answers }: ImportDecisions,
  sort: QuestionSort,
  { id }: Entry,
): boolean | undefined {
  return answers?.[sort]?.each?.[id] ?? answers?.[sort]?.all;
}
