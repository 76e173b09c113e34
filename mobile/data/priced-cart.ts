import type { CartLine } from '@dental/core/cart';
import {
  priceLines,
  pricesOf,
  repricedSince,
  type Priced,
  type PricedLines,
  type Repriced,
} from '@dental/core/orders/pricing';
import { useFocusEffect } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { accountStore } from './account-store';
import { useCartLines } from './cart';
import { useCatalog } from './catalog';
import { isOnline } from './connection';
import { syncShop, useStockLevels } from './stock';

export type PricedLine = Priced<CartLine>;

export interface PricedCart extends PricedLines<CartLine> {
  /** Lines whose price has moved since the customer saw it, until they accept the new one. */
  repriced: Repriced[];
}

const NO_CART: PricedCart = { lines: [], blocked: [], total: 0, repriced: [] };

/** Each line's variant, and the price at which the cart first showed it or that was accepted since. */
const seenPrices = accountStore<[number, number][]>('seen-prices', {
  schema: z.array(z.tuple([z.int(), z.int()])),
  initial: [],
});

export function acceptPrices({ lines }: PricedCart): void {
  seenPrices.set([...pricesOf(lines)]);
}

function noteFirstPrices(lines: PricedLine[]): void {
  const seen = new Map(seenPrices.get());
  if (seen.size === lines.length && lines.every((line) => seen.has(line.variantId))) return;
  seenPrices.set(lines.map(({ variantId, price }) => [variantId, seen.get(variantId) ?? price]));
}

function refreshShop(): void {
  if (isOnline()) void syncShop();
}

/** The cart at today's prices and stock, which are asked for again whenever its screen comes to the front. */
export function usePricedCart(): PricedCart {
  const catalog = useCatalog();
  const lines = useCartLines();
  const stock = useStockLevels();
  const seen = seenPrices.useValue();
  useFocusEffect(refreshShop);
  const priced = useMemo(() => catalog && priceLines(catalog, lines, stock), [catalog, lines, stock]);
  useEffect(() => void (priced && noteFirstPrices(priced.lines)), [priced]);
  return useMemo(
    () => (priced ? { ...priced, repriced: repricedSince(new Map(seen), priced.lines) } : NO_CART),
    [priced, seen],
  );
}
