import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ListColumn } from '@dental/core/api/price-lists';
import type { Db } from '../../db/tables';
import { found } from '../../http/refusal';
import { unitsOnSale } from '../../stock/ledger';
import { guardCell } from './guard';
import { stamper } from './stamps';
import {
  cellText,
  PRODUCT_COLUMNS,
  PRODUCT_FIELDS,
  readStoredCatalog,
  VARIANT_COLUMNS,
  VARIANT_FIELDS,
} from './stored';
import type { StoredCatalog } from './stored';

/** Without `received`, importing an export moves no stock of a known SKU. */
// prettier-ignore
export const EXPORTED: ListColumn[] = [
  'sku', 'product', 'item', 'shelf', 'brand', 'name_en', 'name_ar', 'variant', 'price_egp', 'stock', 'search_terms',
  'description_en', 'description_ar', 'personal_size', 'active', 'product_active', 'stamp',
];
/** Excel takes a file without it for ANSI. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Where Excel's separator is ";" or a tab, those need quotes too. */
const NEEDS_QUOTES = /[",;\t\r\n]/;
const ROWS_IN_A_TURN = 2000;

export const isNumeric = (column: ListColumn): boolean => column === 'price_egp' || column === 'stock';

/** A row for each variant, whose cells `write` makes from their texts. A product's cells are made once. */
export function* exportedRows<Cell>(
  { products, variants }: StoredCatalog,
  write: (text: string, column: ListColumn) => Cell,
): Generator<Cell[]> {
  const productsById = new Map(products.map((product) => [product.id, product]));
  const cells: Cell[] = [];
  const put = (column: ListColumn, text: string): void => {
    cells[EXPORTED.indexOf(column)] = write(text, column);
  };
  let [productId, stamp]: [number?, ReturnType<typeof stamper>?] = [];
  for (const variant of variants) {
    if (!stamp || variant.productId !== productId) {
      const product = found(productsById.get(variant.productId));
      [productId, stamp] = [product.id, stamper(product)];
      for (const column of PRODUCT_COLUMNS) put(column, cellText(column, product[PRODUCT_FIELDS[column]]));
      put('product', product.code);
      // In a file a kind is a fact, so a guess is left out.
      if (product.kindDoubtful) put('item', '');
    }
    for (const column of VARIANT_COLUMNS) put(column, cellText(column, variant[VARIANT_FIELDS[column]]));
    put('sku', variant.sku);
    put('stock', String(unitsOnSale(variant)));
    put('stamp', stamp(variant));
    yield [...cells];
  }
}

/** csv-stringify gives the same bytes, but can't reuse a product's cells, which took most of an export's time. */
export function quoted(text: string): string {
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export async function exportCsv(db: Db): Promise<string> {
  const stored = await readStoredCatalog(db, letOthersRun);
  const lines = [EXPORTED.join()];
  for (const cells of exportedRows(stored, (text, column) =>
    isNumeric(column) ? text : quoted(guardCell(text)),
  ))
    if (lines.push(cells.join()) % ROWS_IN_A_TURN === 0) await letOthersRun();
  return BYTE_ORDER_MARK + lines.join(LINE_END) + LINE_END;
}
