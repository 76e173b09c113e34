import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Db } from '../../db/tables';
import { found } from '../../http/refusal';
import { unitsOnSale } from '../../stock/ledger';
import { COLUMNS, type Column } from './columns';
import { guardCell } from './guard';
import { cellText, PRODUCT_FIELDS, readStoredCatalog, VARIANT_FIELDS } from './stored';
import type { StoredCatalog } from './stored';

/** Without `received`, importing an export moves no stock of a known SKU. */
const EXPORTED = COLUMNS.filter((column) => column !== 'received');
/** Excel takes a file without it for ANSI. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Where Excel's separator is ";" or a tab, those need quotes too. */
const NEEDS_QUOTES = /[",;\t\r\n]/;
const ROWS_IN_A_TURN = 2000;

/** csv-stringify gives the same bytes, but can't reuse a product's cells, which took most of an export's time. */
export function quoted(text: string): string {
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns what writes a row's fields into their places in a line. */
function cellWriter<Field extends string>(fields: Partial<Record<Column, Field>>, stored: StoredCatalog) {
  const places = EXPORTED.flatMap((column, index) => {
    const field = fields[column];
    return field ? { column, index, field } : [];
  });
  return (cells: string[], row: Record<Field, string | number>): void => {
    for (const { column, index, field } of places) {
      const value = row[field];
      const text = cellText(column, value, stored);
      cells[index] = typeof value === 'number' && column !== 'shelf' ? text : quoted(guardCell(text));
    }
  };
}

export async function exportProducts(db: Db): Promise<string> {
  const stored = await readStoredCatalog(db, { pause: letOthersRun });
  const products = new Map(stored.products.map((product) => [product.id, product]));
  const writeProduct = cellWriter({ ...PRODUCT_FIELDS, product: 'code' } as const, stored);
  const writeVariant = cellWriter({ ...VARIANT_FIELDS, sku: 'sku' } as const, stored);
  const stockIndex = EXPORTED.indexOf('stock');

  const lines = [EXPORTED.join()];
  const cells = EXPORTED.map(() => '');
  let productId: number | undefined;
  // A product's variants come together, so its cells are written once and stay for the lines that follow.
  for (const variant of stored.variants) {
    if (variant.productId !== productId) writeProduct(cells, found(products.get(variant.productId)));
    productId = variant.productId;
    writeVariant(cells, variant);
    cells[stockIndex] = String(unitsOnSale(variant));
    if (lines.push(cells.join()) % ROWS_IN_A_TURN === 0) await letOthersRun();
  }
  return BYTE_ORDER_MARK + lines.join(LINE_END) + LINE_END;
}
