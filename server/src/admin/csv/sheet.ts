import { COLUMN_RULES, columnOf, COLUMNS, type Cells, type Column } from './columns';
import { damageIn, unguardCell } from './guard';
import { InvalidCsv, quoteCell, type Problem } from './problems';
import { splitRecords, type Records } from './records';

export interface SheetRow {
  row: number;
  cells: Cells & { sku: string };
}

export interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
  /** Of the rows that could not be read, and are not in `rows`. */
  problems: Problem[];
}

function readHeader({ headings, headerRow: row }: Records): (Column | undefined)[] {
  if (headings.length === 1) throw new InvalidCsv([{ kind: 'one_column', row }]);
  const columns = headings.map(columnOf);
  const known = columns.filter((column) => column !== undefined);
  const repeated = known.find((column, index) => known.indexOf(column) < index);
  if (repeated) throw new InvalidCsv([{ kind: 'repeated_column', row, column: repeated }]);
  if (known.length < 2) throw new InvalidCsv([{ kind: 'no_known_column', row, value: COLUMNS.join(', ') }]);
  return columns;
}

/** An unquoted 1,250.00 spills into the next column: its decimals, or the row's length, give it away. */
function splitPrice(record: string[], columns: (Column | undefined)[]): string | undefined {
  const index = columns.indexOf('price_egp');
  const joined = index < 0 ? '' : record.slice(index, index + 2).join();
  const [price, decimals] = /^\d{1,3},\d{3}(\.\d\d)?$/.exec(joined) ?? [];
  return decimals || record.length > columns.length ? price : undefined;
}

/** Reads one cell into `cells`, or says what is wrong with it. */
function readCell(cells: Record<string, unknown>, column: Column, text: string): Problem | undefined {
  const damage = damageIn(text);
  if (damage) return { kind: damage };
  const { read, problem } = COLUMN_RULES[column];
  cells[column] = read(unguardCell(text));
  return cells[column] === undefined ? problem : undefined;
}

/** Turns a file's text into rows of checked values. It knows nothing of what the catalog holds. */
export function readSheet(text: string): Sheet {
  const file = splitRecords(text);
  const columns = readHeader(file);
  const skuIndex = columns.indexOf('sku');
  const isUnderHeading = (index: number): boolean => Boolean(file.headings[index]?.trim());
  const width = file.headings.findLastIndex((_, index) => isUnderHeading(index)) + 1;
  const rows: SheetRow[] = [];
  const problems: Problem[] = [];

  file.records.forEach((untrimmed, offset) => {
    const row = file.headerRow + 1 + offset;
    const record = untrimmed.map((cell) => cell.trim());
    const isRepeatedHeader = record[skuIndex] === file.headings[skuIndex]?.trim();
    if (isRepeatedHeader || !record.some(Boolean)) return;
    const extra = record.slice(width).find(Boolean);
    if (extra) return problems.push({ kind: 'extra_cell', row, value: extra });
    const price = splitPrice(record, columns);
    if (price) return problems.push({ kind: 'split_price', row, column: 'price_egp', value: price });
    if (!record[skuIndex]) return problems.push({ kind: 'no_sku', row, column: 'sku' });

    const cells = {};
    const problemsBefore = problems.length;
    columns.forEach((column, index) => {
      const value = record[index];
      if (!column || !value) return;
      const problem = readCell(cells, column, value);
      if (problem) problems.push({ ...problem, row, column, value });
    });
    if (problems.length === problemsBefore) rows.push({ row, cells: cells as SheetRow['cells'] });
  });

  if (rows.length + problems.length === 0) throw new InvalidCsv([{ kind: 'no_rows' }]);
  const ignoredColumns = file.headings.filter((_, index) => isUnderHeading(index) && !columns[index]);
  return { rows, problems, ignoredColumns: ignoredColumns.map((heading) => quoteCell(heading.trim())) };
}
