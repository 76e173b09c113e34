import { MAX_SEARCH_TERMS, productInput, TEXT_LIMITS, variantInput } from '@dental/core/api/admin';
import type { ListColumn } from '@dental/core/api/price-lists';
import { MAX_UNITS } from '@dental/core/api/stock';
import { cleanTyped } from '@dental/core/digits';
import { compile } from 'html-to-text';
import type { z } from 'zod';
import type { Flag } from '../../../db/tables/flag';
import { damageIn, unguardCell } from '../guard';
import type { Problem } from '../problems';
import { cutTo } from '../wording';
import { parseUnits, plainPrice } from './numbers';

export const TERM_SEPARATOR = '|';
/** Of a variant that has none yet, and so is switched off. */
export const NO_PRICE = 0;

/** `read` gives a cell's stored form, or undefined if the cell has the `problem`. */
interface ColumnRule<Value> {
  read: (cell: string) => Value | undefined;
  problem: Pick<Problem, 'kind' | 'limit'>;
}

function textRule(schema: z.ZodType<string>, limit: number): ColumnRule<string> {
  return { read: (cell) => schema.safeParse(cell).data, problem: { kind: 'not_text', limit } };
}

const YES = /^(yes|y|true|1|active|نعم)$/i;
const NO = /^(no|n|false|0|-1|draft|archived|لا)$/i;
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
/** Other systems count what was oversold as stock below zero. */
const stock: ColumnRule<number> = {
  ...units,
  read: (cell) => (/^-\d+(\.0+)?$/.test(cell) ? 0 : units.read(cell)),
};

const [product, variant] = [productInput.shape, variantInput.shape];

const price: ColumnRule<number> = {
  read: (cell) => {
    const plain = plainPrice(cell).trim();
    return /^0+(\.0+)?$/.test(plain) ? NO_PRICE : variant.priceEgp.safeParse(plain).data;
  },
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
const name = textRule(product.nameEn, TEXT_LIMITS.name);
const description = textRule(product.descriptionEn, TEXT_LIMITS.description);

const textOfHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** What another system wrote about a product is cut to fit, since its length is no fault of the list. */
function cutToFit(rule: ColumnRule<string>, limit: number): ColumnRule<string> {
  const plain = (cell: string): string => (/<\/?[a-z][^<>]*>/i.test(cell) ? textOfHtml(cell) : cell);
  return { ...rule, read: (cell) => rule.read(cutTo(limit, plain(cell))) };
}

/** Every column, read by the rule that the product form has for the same field. */
const COLUMN_RULES = {
  sku: textRule(variant.sku, TEXT_LIMITS.sku),
  product: code,
  parent: code,
  item: code,
  shelf: code,
  category: cutToFit(name, TEXT_LIMITS.name),
  brand: textRule(product.brand, TEXT_LIMITS.short),
  name,
  name_en: name,
  name_ar: name,
  variant: textRule(variant.label, TEXT_LIMITS.short),
  price_egp: price,
  stock,
  received: units,
  search_terms: termsAsJson,
  description: cutToFit(description, TEXT_LIMITS.description),
  description_en: description,
  description_ar: description,
  personal_size: flag,
  active: flag,
  product_active: flag,
  stamp: code,
} satisfies Record<ListColumn, unknown>;

/** A row's cells in their stored form. An empty cell is absent. */
export type Cells = { [C in ListColumn]?: ReturnType<(typeof COLUMN_RULES)[C]['read']> };

/** Reads one cell into `cells`, or says what is wrong with it. */
export function readCell(cells: Cells, column: ListColumn, text: string): Problem | undefined {
  const damage = damageIn(text);
  if (damage) return { kind: damage };
  const { read, problem } = COLUMN_RULES[column];
  const value = read(unguardCell(text));
  if (value === undefined) return problem;
  if (value !== '') (cells as Record<string, unknown>)[column] = value;
  return undefined;
}
