import { MAX_SEARCH_TERMS, productInput, TEXT_LIMITS, variantInput } from '@dental/core/api/admin';
import { MAX_UNITS } from '@dental/core/api/stock';
import { cleanTyped } from '@dental/core/digits';
import type { z } from 'zod';
import type { Flag } from '../../db/tables/flag';
import { parseUnits, plainPrice } from './numbers';
import type { Problem } from './problems';

export const TERM_SEPARATOR = '|';

/** `read` gives a cell's stored form, or undefined if the cell has the `problem`. */
interface ColumnRule<Value> {
  read: (cell: string) => Value | undefined;
  problem: Pick<Problem, 'kind' | 'limit'>;
}

function textRule(schema: z.ZodType<string>, limit: number): ColumnRule<string> {
  return { read: (cell) => schema.safeParse(cell).data, problem: { kind: 'not_text', limit } };
}

const YES = /^(yes|y|true|1|نعم)$/i;
const NO = /^(no|n|false|0|لا)$/i;
const flag: ColumnRule<Flag> = {
  read: (cell) => (YES.test(cleanTyped(cell)) ? 1 : NO.test(cleanTyped(cell)) ? 0 : undefined),
  problem: { kind: 'not_flag' },
};

const units: ColumnRule<number> = {
  read: (cell) => {
    const count = parseUnits(cell);
    return count !== null && count <= MAX_UNITS ? count : undefined;
  },
  problem: { kind: 'not_units', limit: MAX_UNITS },
};

const [product, variant] = [productInput.shape, variantInput.shape];

const price: ColumnRule<number> = {
  read: (cell) => variant.priceEgp.safeParse(plainPrice(cell)).data,
  problem: { kind: 'not_price' },
};

const termsAsJson: ColumnRule<string> = {
  read: (cell) => {
    const terms = product.searchTerms.safeParse(
      cell.split(TERM_SEPARATOR).filter((term) => term.trim()),
    ).data;
    return terms && JSON.stringify(terms);
  },
  problem: { kind: 'not_terms', limit: MAX_SEARCH_TERMS },
};

const code = textRule(product.item, TEXT_LIMITS.code);

/** Every column, read by the rule that the product form has for the same field. */
export const COLUMN_RULES = {
  sku: textRule(variant.sku, TEXT_LIMITS.sku),
  product: code,
  item: code,
  shelf: code,
  brand: textRule(product.brand, TEXT_LIMITS.short),
  name_en: textRule(product.nameEn, TEXT_LIMITS.name),
  name_ar: textRule(product.nameAr, TEXT_LIMITS.name),
  variant: textRule(variant.label, TEXT_LIMITS.short),
  price_egp: price,
  stock: units,
  search_terms: termsAsJson,
  description_en: textRule(product.descriptionEn, TEXT_LIMITS.description),
  description_ar: textRule(product.descriptionAr, TEXT_LIMITS.description),
  personal_size: flag,
  active: flag,
  product_active: flag,
  received: units,
};

export type Column = keyof typeof COLUMN_RULES;
export const COLUMNS = Object.keys(COLUMN_RULES) as Column[];

/** A row's cells in their stored form. An empty cell is absent. */
export type Cells = { [C in Column]?: ReturnType<(typeof COLUMN_RULES)[C]['read']> };

function headingKey(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const OTHER_HEADINGS: Partial<Record<Column, string[]>> = {
  sku: ['الكود', 'كود', 'كود الصنف'],
  price_egp: ['price', 'السعر', 'سعر', 'سعر البيع'],
  received: ['الوارد', 'وارد', 'الكمية الواردة'],
};

const COLUMN_BY_HEADING = new Map(
  COLUMNS.flatMap((column) =>
    [column, ...(OTHER_HEADINGS[column] ?? [])].map((heading) => [headingKey(heading), column] as const),
  ),
);

/** "Price (EGP)" and " price_egp" name the same column. */
export function columnOf(heading: string): Column | undefined {
  return COLUMN_BY_HEADING.get(headingKey(heading));
}
