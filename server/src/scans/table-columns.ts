import { parseWholeNumber } from '@dental/core/digits';
import type { TextRow } from './ocr/read-page';
import { isArabic, type Word } from './ocr/words';

type Side = 'left' | 'right';
type Cell = Word[];

export interface SplitRow {
  /** The cells that name something, from left to right. */
  names: Cell[];
  /** The cell that gives the quantity, where there is a column for it. */
  quantity?: Cell;
  isNumbered: boolean;
}

const NUMBER_CELL = /^\D{0,1}([\d٠-٩]{1,4})[^\d٠-٩]{0,2}( \p{L}+)?$/u;
const COUNTING_WORD = /^(box(es)?|packs?|pcs?|pieces?|sets?|علب[ةه]?|قطع[ةه]?|باكو|عدد)$/i;

export function numberIn(cell: Cell | undefined): number | null {
  const [, digits, word] = NUMBER_CELL.exec(cell?.map(({ text }) => text).join(' ') ?? '') ?? [];
  const isShade = /^[A-D#]/.test(cell?.[0]?.text ?? '');
  return digits && !isShade && (!word || COUNTING_WORD.test(word.trim())) ? parseWholeNumber(digits) : null;
}

function isName(cell: Cell): boolean {
  return numberIn(cell) === null && cell.some(({ text }) => /\p{L}.*[\p{L}\d]|^[SML]$/u.test(text));
}

/** Numbering goes up by one from row to row, nearly everywhere; quantities don't. */
function isNumbering(column: (Cell | undefined)[]): boolean {
  const numbers = column.map(numberIn).filter((number) => number !== null);
  const steps = numbers.filter((number, at) => number - 1 === numbers[at - 1]).length;
  return numbers.length > 1 && steps >= 0.6 * (numbers.length - 1);
}

/** Tells a table's names, numbering and quantities apart by where they stand, whichever way it reads. */
export function splitColumns(rows: TextRow[], isRightToLeft: boolean): SplitRow[] {
  const parts = rows.map(({ cells }) => ({
    names: cells.filter(isName),
    left: cells.slice(0, Math.max(0, cells.findIndex(isName))).reverse(),
    right: cells.slice(cells.findLastIndex(isName) + 1),
  }));
  const named = parts.filter(({ names }) => names.length > 0);
  const isColumn = (side: Side): boolean =>
    named.filter((row) => numberIn(row[side][0]) !== null).length >= Math.max(1, named.length / 4);
  // Numbering comes first in reading, and is outermost.
  const sides = (isRightToLeft ? (['right', 'left'] as const) : (['left', 'right'] as const)).filter(
    isColumn,
  );
  const numbering = sides.find((side) => isNumbering(named.map((row) => row[side].at(-1))));
  const quantities = sides.findLast((side) => side !== numbering);
  return parts.map((row) => {
    const [nextToName, outermost] = numbering ? [row[numbering][0], row[numbering].at(-1)] : [];
    const quantity = quantities ? row[quantities][0] : nextToName === outermost ? undefined : nextToName;
    return { names: row.names, quantity, isNumbered: numberIn(outermost) !== null };
  });
}

/**
 * Takes off numbering that would pass for a quantity: "3 Gauze" in a list that counts up, or the ".3" that
 * ends an English line of an Arabic list.
 */
export function takeBareNumbering(rows: SplitRow[], isRightToLeft: boolean): SplitRow[] {
  const edges = rows.map(({ names }) => {
    const words = (isRightToLeft ? names.at(-1) : names[0]) ?? [];
    const word =
      isRightToLeft && !words.some(isArabic) && /^[-.(]/.test(words.at(-1)?.text ?? '')
        ? words.at(-1)
        : words[0];
    return word && numberIn([word]) !== null ? [word] : undefined;
  });
  if (edges.filter(Boolean).length < 3 || !isNumbering(edges)) return rows;
  return rows.map((row, at) => ({
    ...row,
    names: row.names.map((cell) => cell.filter((word) => word !== edges[at]?.[0])),
    isNumbered: row.isNumbered || edges[at] !== undefined,
  }));
}
