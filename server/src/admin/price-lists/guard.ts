const STARTS_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const LOOKS_LIKE_A_NUMBER_OR_DATE = /^\.?\d[\d.,:/%-]*(e[+-]?\d+)?$/i;
const SURVIVES_AS_TYPED = /^[1-9]\d{0,9}(%|\.\d{0,3}[1-9])?$/;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;
const MONTH = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
const REWRITTEN = new RegExp(
  `^(\\d{1,2}-(${MONTH})|(${MONTH})-\\d{2}|\\d{1,2}/\\d{1,2}/20\\d\\d|\\d(\\.\\d+)?E\\+\\d+)$`,
  'i',
);
/** A code page writes "?" for what it lacks, and the Arabic one lacks the Arabic digits. A real "?" ends a word. */
const LOST_LETTERS = /(^|[\s(|?])\?/;

/** The harm that a spreadsheet has done to a cell, if it shows. A guarded cell was exported as it stands. */
export function damageIn(cell: string): 'spreadsheet_error' | 'rewritten' | 'lost_letters' | undefined {
  if (cell.includes('\ufffd')) return 'lost_letters';
  if (SPREADSHEET_ERROR.test(cell)) return 'spreadsheet_error';
  if (REWRITTEN.test(cell)) return 'rewritten';
  return !cell.startsWith("'") && LOST_LETTERS.test(cell) ? 'lost_letters' : undefined;
}

/** Stands for the cell above. */
export function isDitto(cell: string): boolean {
  return /^(["“”〃]|''|,,|\/\/)$/.test(cell);
}

/** Whether the import would take the text for something else. */
export function wouldBeMisread(text: string): boolean {
  return text.startsWith("'") || isDitto(text) || damageIn(text) !== undefined;
}

function needsGuard(text: string): boolean {
  if (wouldBeMisread(text) || STARTS_A_FORMULA.test(text)) return true;
  return LOOKS_LIKE_A_NUMBER_OR_DATE.test(text) && !SURVIVES_AS_TYPED.test(text);
}

/**
 * Puts an apostrophe before text that a spreadsheet would run (=A1) or rewrite: the size 1/2 would come
 * back as a date, and the SKU 0042 as 42.
 */
export function guardCell(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

export function unguardCell(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;
}
