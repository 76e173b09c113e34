import { MAX_UNITS } from '@dental/core/api/stock';
import { toDecimal, type Piastres } from '@dental/core/money';
import { unitsOnSale } from '../../../stock/ledger';
import { NO_PRICE } from '../read/cells';
import { VARIANT_COLUMNS, VARIANT_FIELDS, type StoredVariant } from '../stored';
import type { CatalogIndex } from './catalog-index';
import { entryWith, listChange, mayOverwrite } from './changes';
import type { Member } from './families';
import { isLaidOut, meaningOf, type Item } from './items';
import { nameKeyOf } from './keys';
import { labelOf } from './sizes';
import type { Entry, Plan, PlannedVariant, VariantReference } from './plan';

const SUSPECT_FACTOR = 10;

export const priceOrNull = (price: Piastres): string | null => (price === NO_PRICE ? null : toDecimal(price));

/** Undefined where the list gives none, or two. */
export function priceOf({ cells, repeatedIn }: Item): Piastres | undefined {
  return repeatedIn?.otherPrice ? undefined : cells.price_egp || undefined;
}

/** Works out what a list says of each variant: its price, its label and its units. */
export class VariantPlanner {
  private readonly middlePrice: Piastres;

  constructor(
    private readonly plan: Plan,
    private readonly catalog: CatalogIndex,
    items: Item[],
  ) {
    const prices = Float64Array.from(items.flatMap((item) => priceOf(item) ?? [])).sort();
    this.middlePrice = prices[prices.length >> 1] ?? 0;
  }

  create({ item, label }: Member, productCode: string, about: Entry): void {
    const { cells } = item;
    const { sku } = about;
    const isHeld =
      this.maySplit(item) &&
      !this.plan.asks('tenfold_price', {
        ...about,
        note: { kind: 'split_price', price: about.priceEgp ?? '', joined: item.priceIfSplit ?? '' },
      });
    const price = isHeld ? NO_PRICE : (priceOf(item) ?? NO_PRICE);
    const units = isHeld ? 0 : (cells.stock ?? 0) + (cells.received ?? 0);
    const entry = { ...about, priceEgp: priceOrNull(price), units };
    this.plan.writes.variants.push({
      sku,
      label,
      price,
      active: price ? (cells.active ?? 1) : 0,
      productCode,
    });
    this.plan.list('new_item', entry);
    this.plan.count({ sku, column: 'sku', from: '', to: sku });
    if (!cells.price_egp) this.plan.list('no_price', { ...entry, note: { kind: 'no_price' } });
    // A new variant gets a stock row even for no units, or phones would never learn that it is sold out.
    this.receive(item, sku, units);
    this.noteRow(item, sku, entry);
  }

  update(item: Item, stored: StoredVariant, productCode: string, about: Entry): void {
    const { row, sheet, cells } = item;
    const { id, sku, label, price, active } = stored;
    if (cells.price_egp === NO_PRICE && price !== NO_PRICE)
      this.plan.problems.push({ kind: 'not_price', row, sheet, column: 'price_egp', value: '0' });
    // A price that far out suggests that the row's cells have slipped, so none of them is trusted.
    if (this.isTenfold(item, stored, about)) return;

    const variant: PlannedVariant = { id, sku, label, price, active, productCode };
    const values = { variant: this.newLabel(item, label), price_egp: priceOf(item), active: cells.active };
    // It was switched off only for want of a price, and can't be switched on without one.
    if (price === NO_PRICE) values.active = values.price_egp ? (cells.stamp ? 1 : (cells.active ?? 1)) : 0;
    const changes = VARIANT_COLUMNS.flatMap((column) => {
      const [before, after] = [stored[VARIANT_FIELDS[column]], values[column]];
      return after === undefined || after === before ? [] : { column, before, after };
    }).filter((change) => mayOverwrite(this.plan, about, change, cells.stamp));
    for (const { column, after } of changes) Object.assign(variant, { [VARIANT_FIELDS[column]]: after });
    const entry = { ...about, priceEgp: priceOrNull(variant.price) };
    for (const change of changes) listChange(this.plan, entry, change);
    if (changes.length > 0) this.plan.writes.variants.push(variant);

    if (variant.price === NO_PRICE && !item.repeatedIn?.otherPrice && item.wording)
      this.plan.list('no_price', { ...entry, note: { kind: 'no_price' } });
    this.deliver(item, stored, entry);
    this.noteRow(item, id, entry);
  }

  private newLabel(item: Item, label: string): string | undefined {
    const { variant: size } = item.cells;
    const meaning = meaningOf(item, this.catalog);
    if (meaning === 'as_given' || !size) return size;
    const worded = labelOf([size]);
    return meaning === 'reworded' && nameKeyOf(worded) !== nameKeyOf(label) ? worded : undefined;
  }

  /** In "Composite,1,250" the price may be 1 or 1,250. It is doubted where it is far below the rest of its list. */
  private maySplit(item: Item): boolean {
    const price = priceOf(item) ?? Infinity;
    return /^\d,/.test(item.priceIfSplit ?? '') && price * SUSPECT_FACTOR ** 2 <= this.middlePrice;
  }

  private isTenfold(item: Item, { price: before }: StoredVariant, about: Entry): boolean {
    const after = priceOf(item);
    if (!after || before === NO_PRICE || Math.max(after / before, before / after) < SUSPECT_FACTOR)
      return false;
    const entry = entryWith(about, { column: 'price_egp', before, after });
    const note = { kind: 'tenfold_price' as const, ...entry.change };
    return !this.plan.asks('tenfold_price', { ...entry, units: item.cells.received, note });
  }

  private deliver(item: Item, stored: StoredVariant, about: Entry): void {
    const { stock, received: units } = item.cells;
    if (stock !== undefined && stock !== unitsOnSale(stored))
      this.plan.list('stock_ignored', { ...about, note: { kind: 'stock_ignored', stock } });
    if (!units) return;
    const entry = { ...about, units };
    const isAgain = this.catalog.wasDelivered(stored, units);
    if (
      isAgain &&
      !this.plan.asks('repeated_delivery', { ...entry, note: { kind: 'repeated_delivery', units } })
    )
      return;
    const { id, sku, onHand } = stored;
    this.plan.list('units_received', entry);
    this.plan.count({ sku, column: 'on_hand', from: String(onHand), to: String(onHand + units) });
    this.receive(item, id, units);
  }

  private receive(
    { row, sheet, cells, variant: stored }: Item,
    variant: VariantReference,
    units: number,
  ): void {
    if ((stored?.onHand ?? 0) + units > MAX_UNITS)
      this.plan.problems.push({ kind: 'too_much_stock', row, sheet, column: 'received', limit: MAX_UNITS });
    this.plan.writes.receipts.push({ variant, units, delivered: units && (cells.received ?? 0) });
  }

  /** Names what was unusual about the item's rows, and remembers their wording. */
  private noteRow(item: Item, variant: VariantReference, entry: Entry): void {
    const { cells, repeatedIn, sharedUnits, nameKey, brandKey, variant: stored } = item;
    if (repeatedIn?.otherPrice) {
      const [price, otherPrice] = [toDecimal(cells.price_egp ?? 0), toDecimal(repeatedIn.otherPrice)];
      const kind = entry.priceEgp ? 'price_kept' : 'two_prices';
      this.plan.list('two_prices', { ...entry, note: { kind, other: repeatedIn.row, price, otherPrice } });
    } else if (repeatedIn) {
      this.plan.list('repeated_row', { ...entry, note: { kind: 'repeated_row', other: repeatedIn.row } });
    }
    if (sharedUnits && (!stored || cells.received))
      this.plan.list('units_shared', { ...entry, note: { kind: 'units_shared', units: sharedUnits } });

    const listed = stored && this.catalog.listedNames.get(stored.id);
    const isOwnWording = nameKey && !isLaidOut(cells) && (!stored || !cells.sku || (listed && cells.name));
    if (isOwnWording && (listed?.nameKey !== nameKey || (brandKey && listed.brandKey !== brandKey)))
      this.plan.writes.listedNames.push({ variant, nameKey, brandKey });
  }
}
