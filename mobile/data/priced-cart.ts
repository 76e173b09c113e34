import type { CartLine } from '@dental/core/cart';
import { priceLines, type Priced, type PricedLines } from '@dental/core/orders/pricing';
import { useFocusEffect } from 'expo-router';
import { useMemo } from 'react';
import { useCartLines } from './cart';
import { useCatalog } from './catalog';
import { isOnline } from './connection';
import { syncShop, useStockLevels } from './stock';

export type PricedLine = Priced<CartLine>;
export type PricedCart = PricedLines<CartLine>;

const NO_CART: PricedCart = { lines: [], blocked: [], total: 0 };

function refreshShop(): void {
  if (isOnline()) void syncShop();
}

/** The cart at today's prices and stock, which are asked for again whenever its screen comes to the front. */
export function usePricedCart(): PricedCart {
  const catalog = useCatalog();
  const lines = useCartLines();
  const stock = useStockLevels();
  useFocusEffect(refreshShop);
  return useMemo(() => (catalog ? priceLines(catalog, lines, stock) : NO_CART), [catalog, lines, stock]);
}
