import type { ListColumn } from '@dental/core/api/price-lists';
import { isDitto } from '../guard';
import type { Problem } from '../problems';
import { withSteps, type OnStep } from '../steps';
import type { Place } from '../wording';
import { readCell, type Cells } from './cells';
import { csvFaultFinder, isNumberColumn, priceWithNextCell } from './csv-faults';
import { headingKey, NAME_COLUMNS, type Columns } from './headings';
import { looksLikeAHeader, textsOf, type Cell, type Table } from './table';

export interface ListRow extends Place {
  cells: Cells;
  /** What the price would be if its comma was left unquoted. */
  priceIfSplit?: string;
}

export interface ListRows {
  rows: ListRow[];
  /** Of the rows that could not be read, and are not in `rows`. */
  problems: Problem[];
}

type Texts = Partial<Record<ListColumn, string>>;

const TOTAL = /^((grand |sub ?)?totals?|sum|(ال)?([اإ]جمال[يى]|مجموع)( الكل[يى]| العام)?) ?:?$/i;
const NOTHING = /^([-–—_]+|n\/?a)$/i;
/** What Shopify calls the only variant of a product. */
const NO_SIZE = 'Default Title';

function textOf(cell: Cell | undefined, column: ListColumn): string {
  // A workbook's number can't be a misread thousand, so a computed price is rounded as the sheet shows it.
  if (typeof cell === 'number')
    return column === 'price_egp' ? (Math.round(cell * 100) / 100).toFixed(2) : String(cell);
  const text = cell?.trim() ?? '';
  return text === NO_SIZE ||
    (NOTHING.test(text) && (isNumberColumn(column) || column === 'variant' || column === 'brand'))
    ? ''
    : text;
}

function textsByColumn(record: Cell[], columns: Columns, above: Texts): Texts {
  const texts: Texts = {};
  columns.forEach((column, index) => {
    const text = column && textOf(record[index], column);
    if (!column || !text) return;
    const meant = isDitto(text) ? (above[column] ?? text) : text;
    texts[column] = texts[column] ? `${texts[column]} ${meant}` : meant;
  });
  return texts;
}

const hasName = (texts: Texts): boolean => NAME_COLUMNS.some((column) => texts[column]);

/** Merged cells leave the name in the first of a product's rows only. */
function continueProduct(texts: Texts, above: Texts): void {
  if (hasName(texts) || !texts.variant || texts.product || texts.parent || texts.sku) return;
  for (const column of [...NAME_COLUMNS, 'brand', 'category'] as const)
    if (above[column]) texts[column] ??= above[column];
}

/** A heading over a section, a row of Shopify's that only holds a picture, or the sum under the list. */
function isNoItem(texts: Texts, record: Cell[]): boolean {
  if (Object.keys(texts).every((column) => column === 'category' || column === 'product')) return true;
  const isTotal = (cell?: Cell): boolean => typeof cell === 'string' && TOTAL.test(cell.trim());
  const words = [texts.sku, ...NAME_COLUMNS.map((column) => texts[column])].filter(Boolean);
  return words.every(isTotal) && record.some(isTotal);
}

function readTable(
  table: Table,
  columns: Columns,
  sheet: string | undefined,
  read: ListRows,
  onStep?: OnStep,
): void {
  const findCsvFault = csvFaultFinder(table, columns);
  const headerKeys = table.headings.map(headingKey);
  const isNamed = NAME_COLUMNS.some((column) => columns.includes(column));
  let above: Texts = {};

  for (const [offset, record] of withSteps(table.records, 'Reading row', onStep)) {
    const place = { row: table.firstRow + offset, sheet };
    const plain = textsOf(record);
    // A ruled line is as empty as a blank one.
    if (!plain.some((cell) => /[\p{L}\p{N}"]/u.test(cell))) continue;
    const hasNoNumber = !plain.some((cell) => /^[\d٠-٩]/.test(cell));
    if (hasNoNumber && plain.every((cell, index) => headingKey(cell) === (headerKeys[index] ?? ''))) continue;
    if (hasNoNumber && looksLikeAHeader(plain.filter((_, index) => columns[index]))) {
      read.problems.push({ kind: 'second_header', ...place });
      return;
    }
    const fault = findCsvFault(record);
    if (fault) {
      read.problems.push({ ...fault, ...place });
      continue;
    }
    const texts = textsByColumn(record, columns, above);
    continueProduct(texts, above);
    if (isNoItem(texts, record)) continue;
    above = texts;

    const cells: Cells = {};
    const problems = (Object.entries(texts) as [ListColumn, string][]).flatMap(([column, value]) => {
      const problem = readCell(cells, column, value);
      return problem ? { ...problem, ...place, column, value } : [];
    });
    if (!texts.sku && !hasName(texts) && !texts.product && !texts.parent)
      read.problems.push(
        isNamed ? { kind: 'no_name', ...place } : { kind: 'no_sku', ...place, column: 'sku' },
      );
    else if (problems.length > 0) read.problems.push(...problems);
    else
      read.rows.push({
        row: place.row,
        sheet,
        cells,
        priceIfSplit: priceWithNextCell(record, columns, table),
      });
  }
}

/** Turns tables into rows of checked values. It knows nothing of what the catalog holds. */
export function readRows(tables: Table[], columns: Columns, onStep?: OnStep): ListRows {
  const read: ListRows = { rows: [], problems: [] };
  for (const table of tables)
    readTable(table, columns, tables.length > 1 ? table.sheet : undefined, read, onStep);
  if (read.rows.length + read.problems.length === 0) read.problems.push({ kind: 'no_rows' });
  return read;
}
