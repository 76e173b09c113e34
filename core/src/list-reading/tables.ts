import { asQuantity, parseListLine, withoutMarker } from '../quantities/list-line';
import { toLatinDigits } from '../digits';
import { countIn, tellColumns, type Columns } from './columns';
import { areHeadings, type Role } from './headings';
import type { Row, WrittenLine } from './rows';

/** A row, or its half in a list of two columns, as one piece of text. */
export interface Entry extends Omit<Row, 'cells'>, WrittenLine {
  query: string;
  isInTable?: boolean;
}

const filled = (row: Row): string[] => row.cells.filter(Boolean);

function plainEntry({ cells, ...row }: Row): Entry {
  const text = cells.filter(Boolean).join(' ');
  return { ...row, rawText: text, query: text };
}

/** Two lists side by side repeat their columns, so the second starts where the first column's role comes again. */
function sideBySide(roles: Role[], rows: Row[]): number[][] {
  const names = [...roles.keys()].filter((at) => roles[at] === 'name');
  const isOwnList = (at: number): boolean => {
    const cells = rows.map((row) => toLatinDigits(row.cells[at] ?? '')).filter(Boolean);
    const listed = cells.filter((cell) => withoutMarker(cell) !== cell || parseListLine(cell).hasQty);
    return listed.length >= cells.length / 2;
  };
  const repeats = (role: Role): boolean => roles.filter((other) => other === role).length === names.length;
  const isSeveral = repeats('quantity') || repeats('numbering') || names.every(isOwnList);
  const starts = isSeveral ? names.slice(1).map((at) => at - names[0]!) : [];
  return [0, ...starts].map((start, at) => [...roles.keys()].slice(start, starts[at]));
}

function tableEntry(
  { cells, ...row }: Row,
  columns: number[],
  { roles, isQuantityGuessed }: Columns,
): Entry[] {
  const cellsOf = (...wanted: Role[]): string[] =>
    columns.filter((at) => wanted.includes(roles[at]!) && cells[at]).map((at) => cells[at]!);
  const [names, [quantity]] = [cellsOf('name'), cellsOf('quantity')];
  if (names.length === 0 && !(quantity && countIn(quantity))) {
    const rest = columns.map((at) => cells[at] ?? '');
    return rest.some(Boolean) ? [plainEntry({ ...row, cells: rest })] : [];
  }
  // A second name may be a brand or another item; the comma leaves that to the catalog.
  const query = [names.join(', '), ...cellsOf('detail')].join(' ');
  const hasQuantities = columns.some((at) => roles[at] === 'quantity');
  const isInTable = cellsOf('numbering', 'quantity', 'price').length > 0;
  if (quantity === undefined) {
    const isQtyDoubtful = hasQuantities && !parseListLine(query).hasQty;
    return [{ ...row, rawText: query, query, isQtyDoubtful, isInTable }];
  }
  const { qty, isQtyDoubtful } = asQuantity(countIn(quantity) ?? 0);
  const isMisread = quantity.split(' ').some((word) => row.unsureWords?.includes(word));
  const rawText = `${query} × ${quantity}`.trim();
  return [
    {
      ...row,
      rawText,
      query,
      qty,
      isQtyDoubtful: isQtyDoubtful || isMisread || isQuantityGuessed,
      isInTable,
    },
  ];
}

function readSection(headings: Row | undefined, rows: Row[]): Entry[] {
  const tabular = rows.filter((row) => filled(row).length > 1);
  const columns = tellColumns(
    headings?.cells ?? [],
    tabular.map((row) => row.cells),
  );
  const isTable = columns.roles.includes('name');
  const lists = sideBySide(columns.roles, tabular);
  // Each list is read to its end before the one beside it.
  const entries = lists.flatMap((list, at) =>
    rows.flatMap((row) => {
      if (isTable && row.cells.length > 1) return tableEntry(row, list, columns);
      return at === 0 ? [plainEntry(row)] : [];
    }),
  );
  return headings ? [{ ...plainEntry(headings), looksLike: 'heading' }, ...entries] : entries;
}

/** Makes one text of each row's cells, and takes its quantity from the column that holds it. */
export function toEntries(rows: Row[]): Entry[] {
  const sections: { headings?: Row; rows: Row[] }[] = [{ rows: [] }];
  for (const row of rows) {
    if (areHeadings(row.cells)) sections.push({ headings: row, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections.flatMap((section) => readSection(section.headings, section.rows));
}
