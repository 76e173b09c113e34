import { sha256 } from '../../hash';
import { PRODUCT_COLUMNS, PRODUCT_FIELDS, VARIANT_COLUMNS, VARIANT_FIELDS } from './stored';
import type { FieldColumn, StoredProduct, StoredVariant } from './stored';

// An export gives each row a stamp: a short mark of every value as it stood then. With it, an import can tell
// a cell that was changed in the file from a value that has been changed in the catalog since.

/** A letter, so that no spreadsheet takes the stamp for a number or a formula. */
const START = 'v';
const MARK_LENGTH = 3;
const STAMPED: FieldColumn[] = [...PRODUCT_COLUMNS, ...VARIANT_COLUMNS];

export function markOf(value: string | number): string {
  return sha256(String(value)).slice(0, MARK_LENGTH);
}

/** Returns what stamps each of a product's rows. */
export function stamper(product: StoredProduct): (variant: StoredVariant) => string {
  const start = START + PRODUCT_COLUMNS.map((column) => markOf(product[PRODUCT_FIELDS[column]])).join('');
  return (variant) =>
    start + VARIANT_COLUMNS.map((column) => markOf(variant[VARIANT_FIELDS[column]])).join('');
}

/** Undefined if the row has no stamp of an export's. */
export function exportedMark(stamp: string | undefined, column: FieldColumn): string | undefined {
  if (!stamp?.startsWith(START) || stamp.length !== START.length + STAMPED.length * MARK_LENGTH)
    return undefined;
  const at = START.length + STAMPED.indexOf(column) * MARK_LENGTH;
  return stamp.slice(at, at + MARK_LENGTH);
}
