import type { Catalog, Offer } from '../catalog/catalog';
import type { Piastres } from '../money';
import { totalOf, type Line } from './lines';

/** Units on sale by variant. Stock that isn't known yet is taken to be enough: the server has the last word. */
export type KnownStock = Readonly<Record<number, number | undefined>>;

export type Priced<L extends Line = Line> = L &
  Offer & {
    /** Set only where the line asks for more than can be had. */
    available?: number;
  };

export interface PricedLines<L extends Line = Line> {
  lines: Priced<L>[];
  /** The lines that stand in the way of an order: over stock or discontinued. */
  blocked: Priced<L>[];
  /** Discontinued lines cost nothing, since they can't be bought. */
  total: Piastres;
}

export function priceLines<L extends Line>(
  catalog: Catalog,
  wanted: readonly L[],
  stock: KnownStock = {},
): PricedLines<L> {
  const lines = wanted.flatMap((line): Priced<L>[] => {
    const offer = catalog.offerByVariantId.get(line.variantId);
    if (!offer) return [];
    const units = offer.onSale ? (stock[line.variantId] ?? line.qty) : 0;
    return [{ ...line, ...offer, available: units < line.qty ? units : undefined }];
  });
  return {
    lines,
    blocked: lines.filter((line) => line.available !== undefined),
    total: totalOf(lines.filter((line) => line.onSale)),
  };
}

/** What has to come out of the lines before they can be ordered. */
export function excessOf(lines: readonly Priced[]): Line[] {
  return lines.flatMap(({ variantId, qty, available }) =>
    available === undefined ? [] : [{ variantId, qty: qty - available }],
  );
}

export type SeenPrices = ReadonlyMap<number, Piastres>;
export type Repriced = Priced & { oldPrice: Piastres };

export function pricesOf(lines: readonly Priced[]): SeenPrices {
  return new Map(lines.map(({ variantId, price }) => [variantId, price]));
}

export function repricedSince(seen: SeenPrices, lines: readonly Priced[]): Repriced[] {
  return lines
    .map((line) => ({ ...line, oldPrice: seen.get(line.variantId) ?? line.price }))
    .filter((line) => line.onSale && line.oldPrice !== line.price);
}
