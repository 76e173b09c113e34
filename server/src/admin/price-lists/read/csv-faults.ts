import type { ListColumn } from '@dental/core/api/price-lists';
import type { Problem } from '../problems';
import type { Columns } from './headings';
import { hasCommaBeforeThree, hasDecimalComma } from './numbers';
import type { Cell, Table } from './table';

const NUMBER_COLUMNS: (ListColumn | null)[] = ['price_egp', 'stock', 'received'];

export function isNumberColumn(column: ListColumn | null | undefined): boolean {
  return NUMBER_COLUMNS.includes(column ?? null);
}

/** The price and the next cell, if together they read as one price whose comma was left unquoted. */
export function priceWithNextCell(
  record: Cell[],
  columns: Columns,
  { separator }: Table,
): string | undefined {
  const index = columns.indexOf('price_egp');
  const joined = index < 0 || separator !== ',' ? '' : record.slice(index, index + 2).join();
  return /^\d{1,3},\d{3}(\.\d\d?)?$/.test(joined) ? joined : undefined;
}

/** Two lone quotation marks make one cell of all that stands between them, whole rows too. */
function swallowedCells(cell: string, column: ListColumn | null, separator: string, width: number): boolean {
  if (!cell.includes(separator)) return false;
  const isEdge = (letter?: string): boolean => letter === separator || letter === '\n';
  const isBetweenMarks = isEdge(cell[0]) && isEdge(cell.at(-1));
  if (isBetweenMarks && (cell.includes('\n') || cell.trim() !== ',,')) return true;
  const isProse = column === null || column.startsWith('description');
  const [lines, cells] = [cell.split('\n').length, cell.split(separator).length];
  if (lines === 1) return false;
  // Prose has commas and lines of its own, so there only a whole row's worth, with a number among it, counts.
  const isWholeRows =
    cells - 1 === (lines - 1) * (width - 1) && cell.split(/[\n\t;,|]/).some((part) => /^[\d.]+$/.test(part));
  return isProse ? isWholeRows : cells >= width;
}

/** Returns what finds the faults of a record that come from CSV itself, in which cells can slip. */
export function csvFaultFinder(table: Table, columns: Columns): (record: Cell[]) => Problem | undefined {
  const { separator, headings, records, firstRow } = table;
  const width = headings.length > 0 ? headings.findLastIndex(Boolean) + 1 : columns.length;
  const lastRead = Math.max(width, columns.findLastIndex(Boolean) + 1);
  const numbers = columns.flatMap((column, index) => (isNumberColumn(column) ? index : []));
  const typedNumber = (record: Cell[], test: (cell: string) => boolean): number | undefined =>
    numbers.find((index) => typeof record[index] === 'string' && test(record[index]));
  const withDecimalComma = records.findIndex((record) => typedNumber(record, hasDecimalComma) !== undefined);

  return (record) => {
    const unclear = withDecimalComma < 0 ? undefined : typedNumber(record, hasCommaBeforeThree);
    if (unclear !== undefined) {
      const [column, value] = [columns[unclear] ?? undefined, String(record[unclear])];
      return { kind: 'unclear_comma', column, value, other: firstRow + withDecimalComma };
    }
    if (!separator) return undefined;
    const cells = record as string[];
    const swallowing = cells.findIndex((cell, at) =>
      swallowedCells(cell, columns[at] ?? null, separator, width),
    );
    if (swallowing >= 0)
      return { kind: 'swallowed_cells', column: columns[swallowing] ?? undefined, value: cells[swallowing] };
    const extra = cells.slice(lastRead).find((cell) => cell.trim());
    if (extra) return { kind: 'extra_cell', value: extra };
    // No count has decimals or a leading zero, and no row has more cells than the header.
    const price = priceWithNextCell(record, columns, table);
    const isSplit =
      price && (/,0|\.\d*[1-9]|\.00$/.test(price) || cells.length > Math.max(headings.length, lastRead));
    return isSplit ? { kind: 'split_price', column: 'price_egp', value: price } : undefined;
  };
}
