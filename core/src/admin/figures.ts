import { isPrice } from '../api/admin';
import { MAX_UNITS } from '../api/stock';
import { parseWholeNumber } from '../digits';
import { parseAmount, toDecimal } from '../money';

/** What a manager types down the catalog's table: a price in piastres, or the units on hand. */
export type Figure = 'price' | 'onHand';

export interface FigureEdit {
  variantId: number;
  figure: Figure;
  typed: string;
  /** The value that it was typed over. */
  seen: number;
  /** Set once a save has found that the value had moved. */
  hasMoved?: boolean;
}

export function writeFigure(figure: Figure, value: number): string {
  if (figure === 'onHand') return String(value);
  return value === 0 ? '' : toDecimal(value);
}

/** Null where the server would refuse it. */
export function readFigure({ figure, typed }: Pick<FigureEdit, 'figure' | 'typed'>): number | null {
  const value = figure === 'price' ? parseAmount(typed) : parseWholeNumber(typed);
  if (value === null) return null;
  return (figure === 'price' ? isPrice(value) : value <= MAX_UNITS) ? value : null;
}

/** An emptied cell changes nothing, as in an import. */
export function isChange(edit: FigureEdit): boolean {
  return edit.typed.trim() !== '' && readFigure(edit) !== edit.seen;
}

/** A price ten times the old one, or a tenth of it, is more often a slip than meant. */
export function isTenfold(edit: FigureEdit): boolean {
  const [low = 0, high = 0] = [edit.seen, readFigure(edit) ?? 0].sort((a, b) => a - b);
  return edit.figure === 'price' && low > 0 && high >= 10 * low;
}
