import { cleanTyped } from '@dental/core/digits';
import { parseAmount } from '@dental/core/money';

const POUNDS = /egp|l\.?e\.?|e£|ج\.?\s?م\.?|جنيه(?: مصري)?|ج/.source;
// Only at either end: without its word, "12جنيه50" would be 1250.
const POUNDS_BESIDE = new RegExp(`^(?:${POUNDS})|(?:${POUNDS})$`, 'i');
const SPACED_THOUSANDS = /(?<=\d)[\s'’](?=\d{3}(?!\d))/g;
const DECIMAL_COMMA = /^(\d+|\d{1,3}(?:\.\d{3})+),(\d{1,2})$/;

/**
 * Rewrites a spreadsheet's number as the forms take it. A comma before one or two last digits, or after a lone
 * zero, can only be a decimal mark. "1.250" could be either, so it is left for the price rule to refuse.
 */
function plainNumber(cell: string): string {
  return cleanTyped(cell)
    .replace(/^\+/, '')
    .replace(/^0,/, '0.')
    .replace(SPACED_THOUSANDS, '')
    .replace(
      DECIMAL_COMMA,
      (_, whole: string, fraction: string) => `${whole.replaceAll('.', '')}.${fraction}`,
    );
}

export function plainPrice(cell: string): string {
  return plainNumber(cleanTyped(cell).replace(POUNDS_BESIDE, ''));
}

/** Reads "1200", "1,200" or "1200.00"; null for a fraction or anything else. */
export function parseUnits(cell: string): number | null {
  const hundredths = parseAmount(plainNumber(cell));
  return hundredths !== null && hundredths % 100 === 0 ? hundredths / 100 : null;
}

export function hasDecimalComma(cell: string): boolean {
  return /\d,\d{1,2}(?![\d,.])/.test(cleanTyped(cell));
}

/** Thousands in most files, but three decimals in one that writes a decimal comma. */
export function hasCommaBeforeThree(cell: string): boolean {
  return /\d,\d{3}(?![\d,.])/.test(cleanTyped(cell));
}
