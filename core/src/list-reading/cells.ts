import { toLatinDigits } from '../digits';
import { PACKS, PIECES } from '../quantities/count-words';
import { areHeadings, roleOf, spacedHeadings, type Role } from './headings';
import type { Row } from './rows';

type Splitter = (row: string) => string[];

const tidy = (cell: string): string => cell.replace(/\s+/g, ' ').trim();

/** A spreadsheet quotes a cell that holds its delimiter, and doubles the quotes within. */
function splitAt(delimiter: string): Splitter {
  const cell = new RegExp(
    `(?:^|[${delimiter}])(?: *"((?:[^"]|"")*)" *(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    'g',
  );
  // The space keeps a blank first cell from being skipped.
  return (row) =>
    [...` ${row}`.matchAll(cell)].map((match) => tidy(match[1]?.replace(/""/g, '"') ?? match[2] ?? ''));
}

const atTabs = splitAt('\\t');
const atBars: Splitter = (row) =>
  row
    .trim()
    .replace(/^\||\|$/g, '')
    .split('|')
    .map(tidy);
const atWideGaps: Splitter = (row) => row.trim().split(/ {2,}/);
/** Only a table's headings show that these part its cells, since a plain line has them too. */
const DELIMITED = [splitAt(';'), splitAt(','), splitAt('،')];
const HEADED_SPLITTERS = [...DELIMITED, atWideGaps];

/** With no headings, a number set far from the name still shows a table. */
const ALIGNED_NUMBER = /\S {3,}[\d٠-٩][\d٠-٩.,]*\s*$/;
const NUMBER = /^\d[\d.,]*[-.)]?$/;
const COUNTED_THING = new RegExp(`^(?:${PACKS}|${PIECES}|egp|le|جنيه)$`, 'i');
const isNumeric = (role: Role | undefined): boolean =>
  role === 'numbering' || role === 'quantity' || role === 'price';

/** Where only spaces part the cells, the numbers are taken off each end, and the name is what is left. */
function atNumbers(roles: (Role | undefined)[]): Splitter {
  const nameAt = roles.indexOf('name');
  return (row) => {
    const words = tidy(row).split(' ');
    const isNumber = (at: number): boolean => NUMBER.test(toLatinDigits(words.at(at) ?? ''));
    if (roles[0] === 'numbering' && !isNumber(0)) return [tidy(row)];
    const cells = roles.map(() => '');
    for (let at = 0; at < nameAt; at++) if (isNumeric(roles[at]) && isNumber(0)) cells[at] = words.shift()!;

    const after = [...roles.keys()].filter((at) => at > nameAt && isNumeric(roles[at]));
    // Words after the last number belong to a column of notes.
    if (roles.at(-1) === 'other' && words.some((_, at) => isNumber(at))) while (!isNumber(-1)) words.pop();
    const numbers: string[] = [];
    while (numbers.length < after.length) {
      const length = isNumber(-1) ? 1 : isNumber(-2) && COUNTED_THING.test(words.at(-1) ?? '') ? 2 : 0;
      if (length === 0) break;
      numbers.unshift(words.splice(-length).join(' '));
    }
    numbers.forEach((number, at) => (cells[after[at]!] = number));
    cells[nameAt] = words.join(' ');
    return cells;
  };
}

/** Some PDF readers put each cell on a line of its own. Gives how many headings start at `from`, if any do. */
function stackedWidth(rows: Row[], from: number): number {
  const headings: string[] = [];
  for (const { cells } of rows.slice(from, from + 8)) {
    if (cells.length > 1 || !roleOf(cells[0] ?? '')) break;
    headings.push(cells[0]!);
  }
  return spacedHeadings(headings.join(' '))?.length === headings.length ? headings.length : 0;
}

function unstack(rows: Row[]): Row[] {
  const joined: Row[] = [];
  let roles: (Role | undefined)[] = [];
  for (let at = 0; at < rows.length;) {
    const width = stackedWidth(rows, at);
    const cells = rows.slice(at, at + (width || roles.length)).map((row) => row.cells.join(' '));
    if (width > 0) roles = cells.map(roleOf);
    const fits = (role: Role | undefined, column: number): boolean =>
      role === 'detail' || isNumeric(role) === /^\d/.test(toLatinDigits(cells[column] ?? ''));
    const isRow = width > 0 || (roles.length > 0 && cells.length === roles.length && roles.every(fits));
    joined.push(isRow ? { cells } : rows[at]!);
    at += isRow ? cells.length : 1;
  }
  return joined;
}

/** Cuts rows of one cell each into their table's cells, in the way that the table's headings are cut. */
export function asCells(rows: Row[]): Row[] {
  let splitHeaded: Splitter = (row) => (ALIGNED_NUMBER.test(row) ? atWideGaps(row) : [tidy(row)]);
  const split = (row: string): string[] => {
    const isDelimited = DELIMITED.includes(splitHeaded) && splitHeaded(row).length > 1;
    if (row.includes('\t') && !isDelimited) return atTabs(row);
    if (row.includes('|') && !isDelimited) return atBars(row);
    const splitter = HEADED_SPLITTERS.find((candidate) => areHeadings(candidate(row)));
    const spaced = splitter ? undefined : spacedHeadings(tidy(row));
    splitHeaded = splitter ?? (spaced ? atNumbers(spaced.map(roleOf)) : splitHeaded);
    return spaced ?? splitHeaded(row);
  };
  return unstack(rows.map((row) => (row.isVerbatim ? row : { ...row, cells: split(row.cells[0] ?? '') })));
}
