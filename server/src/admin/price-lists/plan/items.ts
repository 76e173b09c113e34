import { skuKey, TEXT_LIMITS } from '@dental/core/api/admin';
import { groupBy } from '@dental/core/group-by';
import type { Piastres } from '@dental/core/money';
import { found } from '../../../http/refusal';
import type { Problem } from '../problems';
import type { Cells } from '../read/cells';
import type { ListRow } from '../read/rows';
import type { StoredVariant } from '../stored';
import type { CatalogIndex } from './catalog-index';
import { brandKeyOf, nameKeyOf } from './keys';
import { listedSizes } from './sizes';

/** One variant, as a list gives it. */
export interface Item extends ListRow {
  id: string;
  /** The name as the list words it; empty if it gives none. */
  wording: string;
  /** Of the wording and size together. */
  nameKey: string;
  brandKey: string;
  /** Absent for a new one. */
  variant?: StoredVariant;
  /** For a new one, a variant that it may be a slip for. */
  lookalike?: StoredVariant;
  /** Its row gave one quantity for this and other sizes. */
  sharedUnits?: number;
  repeatedIn?: { row: number; otherPrice?: Piastres };
}

/** A row that names its product or shelf is laid out already, so its name and size are taken as they stand. */
export function isLaidOut({ product, shelf }: Cells): boolean {
  return Boolean(product ?? shelf);
}

/**
 * What a row's names and size mean for the catalog. Cells `as_given` replace what is stored. A shop's own wording
 * only finds an item, so that edits in the app stand, unless the wording of a SKU is `reworded` since the last list.
 */
export function meaningOf(
  { cells, wording, nameKey, variant }: Item,
  catalog: CatalogIndex,
): 'as_given' | 'own_wording' | 'reworded' {
  if (isLaidOut(cells) || !wording) return 'as_given';
  if (!variant || !cells.sku) return 'own_wording';
  const listed = catalog.listedNames.get(variant.id);
  if (!listed) return cells.name ? 'own_wording' : 'as_given';
  return listed.nameKey === nameKey ? 'own_wording' : 'reworded';
}

function wordingOf(cells: Cells): string {
  return cells.name ?? cells.name_en ?? cells.name_ar ?? '';
}

function shareOf(units: number | undefined, place: number, count: number): number | undefined {
  return units === undefined ? undefined : Math.floor(units / count) + (place < units % count ? 1 : 0);
}

/** The cells of each size that a row lists. */
function cellsBySize(cells: Cells, catalog: CatalogIndex): Cells[] {
  if (isLaidOut(cells) || !wordingOf(cells) || (cells.sku && catalog.variant(cells.sku))) return [cells];
  const inCell = cells.variant ? listedSizes(cells.variant) : undefined;
  const list = inCell ?? listedSizes(wordingOf(cells));
  if (!list) return [cells];
  const lessList = (name?: string): string | undefined => name && (listedSizes(name)?.rest || name);
  return list.sizes.map((size, place, { length }) => ({
    ...cells,
    sku:
      cells.sku && `${cells.sku.slice(0, TEXT_LIMITS.sku - size.length - 1)}-${size.replace(/[\s#]/g, '')}`,
    name: lessList(cells.name),
    name_en: lessList(cells.name_en),
    name_ar: lessList(cells.name_ar),
    variant: `${size} ${inCell?.rest ?? cells.variant ?? ''}`.trim(),
    stock: shareOf(cells.stock, place, length),
    received: shareOf(cells.received, place, length),
  }));
}

function itemsOf(listRow: ListRow, catalog: CatalogIndex): Item[] {
  const { row, sheet, priceIfSplit } = listRow;
  return cellsBySize(listRow.cells, catalog).map((cells, place, { length }) => {
    const wording = wordingOf(cells);
    return {
      row,
      sheet,
      priceIfSplit,
      cells,
      id: `${sheet ? `${sheet}!` : ''}${row}${length > 1 ? `.${place + 1}` : ''}`,
      wording,
      nameKey: wording && nameKeyOf(`${wording} ${cells.variant ?? ''}`),
      brandKey: brandKeyOf(cells.brand),
      sharedUnits: length > 1 ? (listRow.cells.received ?? listRow.cells.stock) : undefined,
      variant: undefined,
      lookalike: undefined,
    };
  });
}

function findVariant(item: Item, catalog: CatalogIndex, isOnlyBrandInList: boolean): void {
  const { cells, nameKey, brandKey } = item;
  item.variant = cells.sku ? catalog.variant(cells.sku) : undefined;
  if (item.variant) return;
  const product = cells.product ? catalog.product(cells.product) : undefined;
  const namesakes = nameKey && !product ? catalog.namesakes(nameKey, brandKey) : [];
  const ofBrand = namesakes.filter((one) => one.brandKey === brandKey);
  // One list may give brands and the next none.
  const ofAnyBrand = isOnlyBrandInList ? namesakes.filter((one) => !one.brandKey || !brandKey) : [];
  const named = (ofBrand.length > 0 ? ofBrand : ofAnyBrand).map(({ variant }) => variant);
  const same = product ? catalog.variantLabelled(product, cells.variant ?? '') : named[0];

  if (cells.sku) item.lookalike = catalog.variantWithSkuLike(cells.sku) ?? same;
  else if (named.length > 1 || (cells.product && !product)) item.lookalike = same;
  else item.variant = same;
}

function identityOf({ variant, cells, nameKey, brandKey }: Item): string {
  if (variant) return `id ${variant.id}`;
  if (cells.sku) return `sku ${skuKey(cells.sku)}`;
  return cells.product
    ? `size ${cells.product} ${nameKeyOf(cells.variant ?? '')}`
    : `name ${brandKey} ${nameKey}`;
}

/** The same quantity twice is a row that was copied, and two quantities are two batches. */
function unitsOf(repeats: Item[], column: 'stock' | 'received'): number | undefined {
  const counts = [...new Set(repeats.flatMap(({ cells }) => cells[column] ?? []))];
  return counts.length > 0 ? counts.reduce((sum, count) => sum + count) : undefined;
}

/** Makes one item of the rows that give the same one. With two prices it gets neither. */
function mergeRepeats(repeats: Item[], problems: Problem[]): Item {
  const [first, second] = [found(repeats[0]), repeats[1]];
  if (!second) return first;
  for (const { row, sheet, cells, nameKey } of repeats.slice(1))
    if (cells.sku && (!nameKey || nameKey !== first.nameKey))
      problems.push({ kind: 'repeated_sku', row, sheet, column: 'sku', value: cells.sku, other: first.row });
  const price = repeats.find(({ cells }) => cells.price_egp)?.cells.price_egp;
  const differing = repeats.find(({ cells }) => cells.price_egp && cells.price_egp !== price);
  return {
    ...first,
    cells: {
      ...first.cells,
      price_egp: price,
      stock: unitsOf(repeats, 'stock'),
      received: unitsOf(repeats, 'received'),
    },
    repeatedIn: { row: (differing ?? second).row, otherPrice: differing?.cells.price_egp },
  };
}

/** Finds each row's variant by its SKU or, with none, by its name and size. */
export function matchItems(rows: ListRow[], catalog: CatalogIndex, problems: Problem[]): Item[] {
  const items = rows.flatMap((row) => itemsOf(row, catalog));
  const soleBrands = new Map<string, string | null>();
  for (const { nameKey, brandKey } of items)
    soleBrands.set(
      nameKey,
      !soleBrands.has(nameKey) || soleBrands.get(nameKey) === brandKey ? brandKey : null,
    );
  for (const item of items) findVariant(item, catalog, soleBrands.get(item.nameKey) !== null);
  return [...groupBy(items, identityOf).values()].map((repeats) => mergeRepeats(repeats, problems));
}
