import { z } from 'zod';
import { looksEmpty, parseWholeNumber } from '../digits';
import { parseAmount } from '../money';
import { MAX_LINES, MAX_QTY, sumRepeatedLines } from '../orders/lines';

const LARGEST_ID = 2 ** 31 - 1;

/** Text that `parse` turns into its stored form, or refuses with null. */
export function parsedText<T>(parse: (text: string) => T | null): z.ZodType<T, string> {
  return z
    .string()
    .max(300)
    .transform((text, context) => {
      const value = parse(text);
      if (value === null) context.addIssue({ code: 'custom' });
      return value ?? z.NEVER;
    });
}

/**
 * No field accepts NUL, which PostgreSQL can't store, or half a surrogate pair, which UTF-8 can't. Invisible
 * characters alone count as empty.
 */
export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value))
    .overwrite((value) => (looksEmpty(value) ? '' : value));
}

/** A number in a path or a query string. */
export function numberInUrl(schema: z.ZodNumber): z.ZodType<number, number | string> {
  const read = (value: number | string): unknown =>
    typeof value === 'string' ? (parseWholeNumber(value) ?? Number(value)) : value;
  return z.preprocess(read, schema);
}

export const catalogId = z.int().min(1).max(LARGEST_ID);
export const uuid = z.guid().toLowerCase();
export const byUuid = z.object({ id: uuid });
export const byCatalogId = z.object({ id: numberInUrl(catalogId) });

export const amount = z.string().describe('Egyptian pounds, as in "1250.00"');
export const amountInput = parsedText(parseAmount).describe('Egyptian pounds, as in "1250.00"');

const isThisCentury = (value: string): boolean => value.startsWith('20');
export const date = z.iso.date().refine(isThisCentury);
export const time = z.iso.time({ precision: -1 });
export const instant = z.iso.datetime();
export const instantInput = z.iso.datetime({ offset: true }).refine(isThisCentury).transform(Date.parse);
export const moment = z
  .object({ at: instant, date, time })
  .describe('An instant, and its date and time in Cairo');

export const line = z.object({ variantId: catalogId, qty: z.int().min(1).max(MAX_QTY) });
export const linesInput = z.array(line).min(1).max(MAX_LINES).transform(sumRepeatedLines).pipe(z.array(line));
