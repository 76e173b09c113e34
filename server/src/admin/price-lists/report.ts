import { ENTRIES_IN_A_PAGE, entrySort } from '@dental/core/api/price-lists';
import type { EntrySort, ImportReport, PreviewEntry } from '@dental/core/api/price-lists';
import type { Language } from '@dental/core/language';
import { dictionary } from '../../dictionary/dictionary';
import { GROUP_TITLES, NOTE_WORDINGS } from './entry-wordings';
import type { Entry, Plan } from './plan/plan';
import { fillIn } from './wording';

/** A report before it is put into a language. */
export type Summary = Omit<ImportReport, 'groups'> & {
  groups: { sort: EntrySort; count: number; entries: Entry[] }[];
};

export const isNew = (row: { id?: number }): boolean => row.id === undefined;

export function summaryOf(
  { writes: { products, variants, receipts }, entries, changes, changeCount }: Plan,
  file: Pick<Summary, 'rows' | 'ignoredColumns' | 'ignoredSheets'>,
  entriesListed = ENTRIES_IN_A_PAGE,
): Summary {
  const [newProducts, newVariants] = [products.filter(isNew).length, variants.filter(isNew).length];
  return {
    ...file,
    newProducts,
    newVariants,
    changedProducts: products.length - newProducts,
    changedVariants: variants.length - newVariants,
    unitsAdded: receipts.reduce((sum, { units }) => sum + units, 0),
    stockIgnored: entries.get('stock_ignored')?.length ?? 0,
    changeCount,
    changes,
    groups: entrySort.options.flatMap((sort) => {
      const all = entries.get(sort);
      return all ? { sort, count: all.length, entries: all.slice(0, entriesListed) } : [];
    }),
  };
}

export function entryIn({ note, kinds, ...entry }: Entry, language: Language): PreviewEntry {
  return {
    ...entry,
    note: note && fillIn(NOTE_WORDINGS[note.kind], note, language),
    kinds: kinds?.flatMap((code) => {
      const kind = dictionary().kindByCode.get(code);
      return kind ? { code, nameEn: kind.nameEn, nameAr: kind.nameAr } : [];
    }),
  };
}

export function reportIn(summary: Summary, language: Language): ImportReport {
  const groups = summary.groups.map(({ sort, count, entries }) => ({
    sort,
    count,
    title: GROUP_TITLES[sort][language],
    entries: entries.map((entry) => entryIn(entry, language)),
  }));
  return { ...summary, groups };
}
