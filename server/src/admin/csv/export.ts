import { stringify } from 'csv-stringify/sync';
import type { Db } from '../../db/tables';
import { found } from '../../http/refusal';
import { unitsOnSale } from '../../stock/ledger';
import { COLUMNS } from './columns';
import { guardCell } from './guard';
import { cellText, PRODUCT_FIELDS, readStoredCatalog, VARIANT_FIELDS } from './stored';

/** Without `received`, importing an export moves no stock of a known SKU. */
const EXPORTED = COLUMNS.filter((column) => column !== 'received');

function pick<Row, Key extends string>(
  row: Row,
  fields: Record<Key, keyof Row>,
): Record<Key, string | number> {
  const cells = Object.entries<keyof Row>(fields).map(([column, field]) => [column, row[field]]);
  return Object.fromEntries(cells) as Record<Key, string | number>;
}

export async function exportProducts(db: Db): Promise<string> {
  const stored = await readStoredCatalog(db);
  const productCells = new Map(
    stored.products.map((product) => [
      product.id,
      { product: product.code, ...pick(product, PRODUCT_FIELDS) },
    ]),
  );
  const records = stored.variants.map((variant) => {
    const values = {
      ...found(productCells.get(variant.productId)),
      ...pick(variant, VARIANT_FIELDS),
      sku: variant.sku,
      stock: unitsOnSale(variant),
    };
    return EXPORTED.map((column) => {
      const text = cellText(column, values[column], stored);
      return typeof values[column] === 'number' && column !== 'shelf' ? text : guardCell(text);
    });
  });
  // Excel takes a file without a byte-order mark for ANSI. Where its separator is ";" or a tab, those need quotes too.
  return stringify([EXPORTED, ...records], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
  });
}
