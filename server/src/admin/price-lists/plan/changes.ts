import type { EntrySort } from '@dental/core/api/price-lists';
import { exportedMark, markOf } from '../stamps';
import { cellText, type FieldColumn } from '../stored';
import type { Entry, Plan } from './plan';

interface FieldChange {
  column: FieldColumn;
  before: string | number;
  after: string | number;
}

function sortOf({ column, after }: FieldChange): EntrySort {
  if (column === 'active' || column === 'product_active') return after ? 'switched_on' : 'switched_off';
  if (column === 'name_en' || column === 'name_ar' || column === 'variant') return 'renamed';
  return column === 'price_egp' ? 'new_price' : 'other_change';
}

export function entryWith(about: Entry, { column, before, after }: FieldChange): Entry {
  const change = { column, from: cellText(column, before), to: cellText(column, after) };
  return { ...about, id: `${about.id} ${column}`, change };
}

/** Whether a change may be made, which takes a yes if it would undo an edit made since its row was exported. */
export function mayOverwrite(
  plan: Plan,
  about: Entry,
  change: FieldChange,
  stamp: string | undefined,
): boolean {
  const exported = exportedMark(stamp, change.column);
  if (exported === undefined || exported === markOf(change.before)) return true;
  const sort = exported === markOf(change.after) ? 'edited_since_export' : 'edited_in_both';
  const entry = entryWith(about, change);
  return plan.asks(sort, { ...entry, note: { kind: sort, ...entry.change } });
}

export function listChange(plan: Plan, about: Entry, change: FieldChange): void {
  const entry = entryWith(about, change);
  plan.list(sortOf(change), entry);
  if (entry.change) plan.count({ sku: about.sku, ...entry.change });
}
