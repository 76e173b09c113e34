import { toLatinDigits } from '../digits';
import { COUNT, countOf, PACKS, PIECES, TWO_PACKS } from '../quantities/count-words';
import { roleOf, type Role } from './headings';

export interface Columns {
  roles: Role[];
  /** No heading names the quantities, and their numbers might be sizes or prices. */
  isQuantityGuessed: boolean;
}

const COUNT_CELL = new RegExp(
  `^[-.(]?(?:[x×]|عدد)? ?(\\d{1,4}[.,٫]\\d+|${COUNT}|${TWO_PACKS})[-.)x×]? ?(?:${PACKS}|${PIECES})?$`,
  'i',
);
const PRICE_CELL = /^(?:egp|le|e£)? ?\d[\d., ]*(?:egp|le|l\.e\.?|جنيه|ج\.?م?)?$/i;
const LARGEST_USUAL_COUNT = 12;

/** The number in a cell that holds only a count: "3", "x3", "٣ علب", "two". */
export function countIn(cell: string): number | undefined {
  const written = COUNT_CELL.exec(toLatinDigits(cell))?.[1];
  return written === undefined ? undefined : countOf(written);
}

/** Numbering goes up by one from row to row, nearly everywhere; quantities don't. */
export function countsUp(numbers: number[]): boolean {
  const steps = numbers.filter((number, at) => number - 1 === numbers[at - 1]).length;
  return numbers.length > 1 && steps >= 0.7 * (numbers.length - 1);
}

const countsIn = (cells: string[]): number[] => cells.flatMap((cell) => countIn(cell) ?? []);
const mostAre = (cells: string[], test: (cell: string) => boolean): boolean =>
  cells.filter(test).length > cells.length / 2;

function roleByContents(cells: string[], isOutermost: boolean): Role {
  if (cells.length === 0) return 'other';
  if (mostAre(cells, (cell) => countIn(cell) !== undefined)) {
    const counts = countsIn(cells);
    if (isOutermost && (countsUp(counts) || mostAre(cells, (cell) => /[-.)]$/.test(cell))))
      return 'numbering';
    return mostAre(cells, (cell) => (countIn(cell) ?? 0) > 99) ? 'price' : 'quantity';
  }
  if (mostAre(cells, (cell) => PRICE_CELL.test(toLatinDigits(cell)))) return 'price';
  if (mostAre(cells, (cell) => /[a-zء-ي]{3}|[a-z] \d/i.test(cell))) return 'name';
  return mostAre(cells, (cell) => /[a-zء-ي\d]/i.test(cell)) ? 'detail' : 'other';
}

/** Tells what each column holds: by its heading if that is known, and otherwise by its cells. */
export function tellColumns(headings: string[], rows: string[][]): Columns {
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), headings.length);
  const columns = Array.from({ length: width }, (_, at) =>
    rows.map((cells) => cells[at] ?? '').filter(Boolean),
  );
  const headed = columns.map((cells, at) => (cells.length > 0 ? roleOf(headings[at] ?? '') : undefined));
  const filled = [...columns.keys()].filter((at) => columns[at]!.length > 0);

  const roles = columns.map((cells, at): Role => {
    const heading = headed[at];
    // "No." heads the quantities too, and "Amount" the money.
    const isCount = heading === 'numbering' && cells.length > 1 && !countsUp(countsIn(cells));
    if (isCount && !headed.includes('quantity')) return 'quantity';
    if (heading === 'quantity' && headed.slice(0, at).includes('price') && headed.indexOf('quantity') < at)
      return headed.slice(0, at).filter((role) => role === 'name').length > 1 ? heading : 'price';
    if (heading) return heading;
    const role = roleByContents(cells, at === filled[0] || at === filled.at(-1) || columns.length > 3);
    return headed.includes(role) && role !== 'detail' ? 'other' : role;
  });

  const guessed = [...roles.keys()].filter((at) => roles[at] === 'quantity' && !headed[at]);
  const largest = (at: number): number => Math.max(...countsIn(columns[at]!));
  // Beside one column of names, the smallest numbers are the quantities.
  if (roles.filter((role) => role === 'name').length < guessed.length)
    for (const at of guessed.sort((a, b) => largest(a) - largest(b)).slice(1)) roles[at] = 'price';
  const isUnusual = (at: number): boolean =>
    mostAre(columns[at]!, (cell) => (countIn(cell) ?? 0) > LARGEST_USUAL_COUNT);
  return { roles, isQuantityGuessed: guessed.some((at) => roles[at] === 'quantity' && isUnusual(at)) };
}
