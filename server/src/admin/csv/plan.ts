import { MAX_VARIANTS, type ImportReport } from '@dental/core/api/admin';
import { MAX_UNITS } from '@dental/core/api/stock';
import { groupBy } from '@dental/core/group-by';
import { found } from '../../http/refusal';
import { unitsOnSale } from '../../stock/ledger';
import type { Column } from './columns';
import { matchRows, type Row, type Values } from './match';
import { InvalidCsv, type Problem } from './problems';
import type { Sheet } from './sheet';
import { cellText, PRODUCT_FIELDS, VARIANT_FIELDS } from './stored';
import type { StoredCatalog, StoredProduct, StoredVariant } from './stored';

export type PlannedProduct = Omit<StoredProduct, 'id'> & { id?: number };
export type PlannedVariant = Pick<StoredVariant, 'sku' | 'label' | 'price' | 'active'> & {
  id?: number;
  productCode: string;
};

/** What an import would write. A row without an id is new. */
export interface Plan {
  products: PlannedProduct[];
  variants: PlannedVariant[];
  receipts: { id?: number; sku: string; units: number }[];
  changes: ImportReport['changes'];
  stockIgnored: number;
}

const PRODUCT_COLUMNS = Object.keys(PRODUCT_FIELDS) as (keyof typeof PRODUCT_FIELDS)[];
const NEEDED_BY_A_NEW_PRODUCT = ['shelf', 'name_en', 'name_ar'] as const;
const BLANK_PRODUCT: Omit<PlannedProduct, 'code' | 'item'> = {
  categoryId: 0,
  brand: '',
  nameAr: '',
  nameEn: '',
  descriptionAr: '',
  descriptionEn: '',
  searchTerms: '[]',
  imageUrls: '[]',
  kindDoubtful: 0,
  personalSize: 0,
  active: 1,
};

class Planner {
  readonly plan: Plan = { products: [], variants: [], receipts: [], changes: [], stockIgnored: 0 };
  readonly problems: Problem[] = [];

  constructor(private readonly stored: StoredCatalog) {}

  /** A product's columns may be filled in any of its rows, as long as the rows agree. */
  planProduct(rows: Row[], stored: StoredProduct | undefined, storedVariants: number): string {
    const { row, values: first, productCode: code } = found(rows[0]);
    const values: Record<string, unknown> = {};
    for (const column of PRODUCT_COLUMNS) {
      const [source, ...others] = rows.filter((other) => other.values[column] !== undefined);
      if (!source) continue;
      values[column] = source.values[column];
      const differing = others.find((other) => other.values[column] !== values[column]);
      if (differing)
        this.problems.push({ kind: 'rows_disagree', row: differing.row, column, other: source.row });
    }
    if (storedVariants + rows.filter(({ variant }) => !variant).length > MAX_VARIANTS)
      this.problems.push({ kind: 'too_many_variants', row, column: 'product', limit: MAX_VARIANTS });
    for (const column of stored ? [] : NEEDED_BY_A_NEW_PRODUCT)
      if (!values[column]) this.problems.push({ kind: 'needed_for_new', row, column, value: first.sku });

    const product: PlannedProduct = stored ? { ...stored } : { ...BLANK_PRODUCT, code, item: code };
    if (this.fill(product, PRODUCT_FIELDS, values, first.sku)) this.plan.products.push(product);
    return product.code;
  }

  planVariant({ row, values, variant: stored }: Row, productCode: string): void {
    const { id, sku, label, price, active } = stored ?? { sku: values.sku, label: '', price: 0, active: 1 };
    if (!stored) this.plan.changes.push({ sku, column: 'sku', from: '', to: sku });
    if (!stored && !values.price_egp)
      this.problems.push({ kind: 'needed_for_new', row, column: 'price_egp', value: sku });
    const variant: PlannedVariant = { id, sku, label, price, active, productCode };
    if (this.fill(variant, VARIANT_FIELDS, values, sku)) this.plan.variants.push(variant);

    const onHand = stored?.onHand ?? 0;
    const units = (values.received ?? 0) + (stored ? 0 : (values.stock ?? 0));
    if (stored && values.stock !== undefined && values.stock !== unitsOnSale(stored))
      this.plan.stockIgnored += 1;
    if (onHand + units > MAX_UNITS)
      this.problems.push({ kind: 'too_much_stock', row, column: 'received', limit: MAX_UNITS });
    // A new variant gets a stock row even for no units, or phones would never learn that it is sold out.
    if (units > 0 || !stored) this.plan.receipts.push({ id, sku, units });
    if (units > 0 && stored)
      this.plan.changes.push({ sku, column: 'on_hand', from: String(onHand), to: String(onHand + units) });
  }

  /** Copies the given values into the target, notes what they change, and says whether it must be written. */
  private fill(
    target: Record<string, string | number | undefined>,
    fields: Partial<Record<Column, string>>,
    values: Values,
    sku: string,
  ): boolean {
    let mustWrite = target.id === undefined;
    for (const [column, field] of Object.entries(fields) as [Column, string][]) {
      const [before, after] = [target[field], values[column]];
      if (after === undefined || after === before) continue;
      if (target.id !== undefined) {
        const [from, to] = [
          cellText(column, found(before), this.stored),
          cellText(column, after, this.stored),
        ];
        this.plan.changes.push({ sku, column, from, to });
      }
      target[field] = after;
      mustWrite = true;
    }
    return mustWrite;
  }
}

/** Compares a sheet with the catalog. Throws `InvalidCsv` with every problem of both. */
export function planImport(sheet: Sheet, stored: StoredCatalog): Plan {
  const matched = matchRows(sheet.rows, stored);
  const planner = new Planner(stored);
  const products = new Map(stored.products.map((product) => [product.code.toLowerCase(), product]));
  const variantsByProduct = groupBy(stored.variants, (variant) => variant.productId);
  for (const [key, rows] of groupBy(matched.rows, (row) => row.productCode.toLowerCase())) {
    const product = products.get(key);
    const code = planner.planProduct(rows, product, variantsByProduct.get(product?.id ?? 0)?.length ?? 0);
    for (const row of rows) planner.planVariant(row, code);
  }
  const problems = [...sheet.problems, ...matched.problems, ...planner.problems];
  if (problems.length > 0) throw new InvalidCsv(problems);
  return planner.plan;
}
