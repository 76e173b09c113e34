const STARTS_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const LOOKS_LIKE_A_NUMBER_OR_DATE = /^\.?\d[\d.,:/%-]*(e[+-]?\d+)?$/i;
const SURVIVES_AS_TYPED = /^[1-9]\d{0,9}(%|\.\d{0,3}[1-9])?$/;
export const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;

function needsGuard(text: string): boolean {
  if (text.startsWith("'") || STARTS_A_FORMULA.test(text) || SPREADSHEET_ERROR.test(text)) return true;
  return LOOKS_LIKE_A_NUMBER_OR_DATE.test(text) && !SURVIVES_AS_TYPED.test(text);
}

/**
 * Puts an apostrophe before text that a spreadsheet would run (=A1) or rewrite: the size 1/2 would come
 * back as a date, and the SKU 0042 as 42. csv-stringify's own escape covers formulas only, and can't be undone exactly.
 */
export function guardCell(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

export function unguardCell(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;
}
