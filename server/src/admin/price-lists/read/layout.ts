import type { LayoutChoice, ListLayout } from '@dental/core/api/price-lists';
import { UnreadableList, type Problem } from '../problems';
import { quoteCell } from '../wording';
import { headingKey, NAME_COLUMNS, recogniseColumns, type Columns } from './headings';
import { textsOf, type Table } from './table';

const SAMPLES_READ = 50;
const SAMPLES_SHOWN = 5;

export interface Arrangement {
  layout: ListLayout;
  /** The chosen sheet or, with no choice, every sheet that has the headings of the first list. */
  tables: Table[];
  ignoredColumns: string[];
  ignoredSheets: string[];
  /** Why the manager must choose the columns, if so. */
  problem?: Problem;
}

function samplesOf({ records }: Table): string[][] {
  const samples: string[][] = [];
  for (const record of records) {
    const cells = textsOf(record);
    if (cells.filter(Boolean).length > 1 && samples.push(cells) === SAMPLES_READ) break;
  }
  return samples;
}

function columnsProblem(
  columns: Columns,
  { firstRow, headings }: Table,
  isChosen: boolean,
): Problem | undefined {
  const used = columns.filter((column) => column !== null);
  const column = used.find((one, index) => one !== 'variant' && used.indexOf(one) < index);
  if (column) return { kind: 'repeated_column', row: headings.length > 0 ? firstRow - 1 : undefined, column };
  const isNamed = NAME_COLUMNS.some((name) => used.includes(name));
  // Names without a price more likely have it under an unknown heading.
  const isPriced = isChosen || used.includes('price_egp') || used.includes('received');
  return used.length > 1 && (used.includes('sku') || (isNamed && isPriced))
    ? undefined
    : { kind: 'columns_needed' };
}

function isRecognised(table: Table): boolean {
  return !columnsProblem(recogniseColumns(table.headings, samplesOf(table)), table, false);
}

const headerKey = ({ headings }: Table): string => headings.map(headingKey).join().replace(/,+$/, '');

/** Settles which tables of a file are read, and what each column holds. */
export function arrange(all: Table[], choice: LayoutChoice): Arrangement {
  const first = choice.sheet
    ? all.find(({ sheet }) => sheet === choice.sheet)
    : (all.find(isRecognised) ?? all[0]);
  if (!first)
    throw new UnreadableList({ kind: choice.sheet ? 'no_such_sheet' : 'no_rows', value: choice.sheet });
  const key = choice.sheet ? '' : headerKey(first);
  const tables = key ? all.filter((table) => headerKey(table) === key) : [first];

  const samples = samplesOf(first);
  const widthOf = (cells: unknown[]): number => cells.findLastIndex((cell) => cell !== '') + 1;
  const width = first.records.reduce(
    (most, cells) => Math.max(most, widthOf(cells)),
    widthOf(first.headings),
  );
  const across = <T>(valueAt: (index: number) => T): T[] =>
    Array.from({ length: width }, (_, at) => valueAt(at));
  const headings = across((index) => first.headings[index] ?? '');
  const given = choice.columns ?? recogniseColumns(headings, samples);
  const columns = across((index) => given[index] ?? null);
  const sheetsOf = (some: Table[]): string[] => some.flatMap(({ sheet }) => sheet ?? []);
  return {
    layout: {
      sheets: sheetsOf(all),
      sheet: tables.length === 1 ? first.sheet : undefined,
      headings: headings.map((heading) => quoteCell(heading)),
      samples: samples
        .slice(0, SAMPLES_SHOWN)
        .map((cells) => across((index) => quoteCell(cells[index] ?? ''))),
      columns,
    },
    tables,
    ignoredColumns: headings.flatMap((heading, index) =>
      heading && !columns[index] ? quoteCell(heading) : [],
    ),
    ignoredSheets: sheetsOf(all.filter((table) => !tables.includes(table))),
    problem: columnsProblem(columns, first, choice.columns !== undefined),
  };
}
