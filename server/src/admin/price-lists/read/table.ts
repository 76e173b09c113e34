import { cleanTyped } from '@dental/core/digits';
import { countHeadings } from './headings';

/** A workbook tells numbers from text, and CSV doesn't. */
export type Cell = string | number;

export interface Table {
  /** Of a workbook. */
  sheet?: string;
  /** Of CSV. */
  separator?: string;
  /** Empty if the table has no header. */
  headings: string[];
  /** The number of the first record's row. */
  firstRow: number;
  /** Empty ones too, so that each keeps its number. */
  records: Cell[][];
}

export const MOST_ROWS_ABOVE_HEADER = 50;
/** A title may hold a number or two. More rows with numbers are a table, which must not be skipped. */
const MOST_TITLES_WITH_NUMBERS = 2;

export function textsOf(record: Cell[]): string[] {
  return record.map((cell) => String(cell).trim());
}

const filled = (cells: string[]): number => cells.filter(Boolean).length;

function looksLikeAnItem(cells: string[]): boolean {
  return filled(cells) > 1 && cells.some((cell) => /^[1-9][\d.,٫٬]{0,9}$/.test(cleanTyped(cell)));
}

export function looksLikeAHeader(cells: string[]): boolean {
  return !looksLikeAnItem(cells) && countHeadings(cells) > 1;
}

export interface Start {
  index: number;
  isHeader: boolean;
}

/** Where the table begins among a file's first rows. Undefined if none has two cells. */
export function findStart(rows: string[][]): Start | undefined {
  const items = rows.flatMap((cells, index) => (looksLikeAnItem(cells) ? index : []));
  const candidates = rows.slice(0, items[MOST_TITLES_WITH_NUMBERS]);
  const counts = candidates.map((cells) => (looksLikeAHeader(cells) ? countHeadings(cells) : 0));
  const known = counts.findIndex((count) => count > 0);
  if (known >= 0) return { index: known, isHeader: true };

  const widths = rows.slice(0, items[0]).map(filled);
  const widest = Math.max(...widths);
  if (widest > 1) return { index: widths.indexOf(widest), isHeader: true };
  return items[0] === undefined ? undefined : { index: items[0], isHeader: false };
}

/** `records` begin at the table's start, which is the row numbered `row`. */
export function tableFrom(records: Cell[][], row: number, { isHeader }: Start): Table {
  if (!isHeader) return { headings: [], firstRow: row, records };
  return { headings: textsOf(records[0] ?? []), firstRow: row + 1, records: records.slice(1) };
}
