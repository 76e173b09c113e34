import { line as lineSchema } from '@dental/core/api/fields';
import {
  CART_SOURCES,
  mergeIntoCart,
  swapInCart,
  takeFromCart,
  undoInCart,
  type CartLine,
  type CartMerge,
  type CartSource,
  type IncomingLine,
} from '@dental/core/cart';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import type { Line } from '@dental/core/orders/lines';
import { withOwnSize, type OwnSizes } from '@dental/core/orders/sizes';
import { useMemo } from 'react';
import { z } from 'zod';
import { accountStore } from './account-store';
import { useCatalog } from './catalog';

export type Undo = () => void;

const cart = accountStore<CartLine[]>('cart', {
  schema: z.array(lineSchema.extend({ source: z.enum(CART_SOURCES), kitId: z.int().optional() })),
  initial: [],
});
const ownSizes = accountStore<OwnSizes>('sizes', { schema: z.record(z.string(), z.string()), initial: {} });

/** For a handler, which needn't redraw its screen at each change. */
export const cartLines = cart.get;
export const useOwnSizes = ownSizes.useValue;

/** Leaves out a line that this catalog lacks, as after a restored backup. It stays saved, since a newer one may have it. */
export function useCartLines(): CartLine[] {
  const catalog = useCatalog();
  const lines = cart.useValue();
  return useMemo(
    () => (catalog ? lines.filter((line) => catalog.offerByVariantId.has(line.variantId)) : lines),
    [catalog, lines],
  );
}

function edit(change: (lines: CartLine[]) => CartLine[]): Undo {
  const before = cart.get();
  const after = change(before);
  cart.set(after);
  return () => cart.set(undoInCart(cart.get(), before, after));
}

export function addToCart(catalog: Catalog, lines: readonly IncomingLine[], source: CartSource): CartMerge {
  const merge = mergeIntoCart(
    cart.get(),
    lines,
    source,
    (id) => catalog.offerByVariantId.get(id)?.onSale ?? false,
  );
  cart.set(merge.lines);
  return merge;
}

export function removeFromCart(taken: readonly Line[]): Undo {
  return edit((lines) => takeFromCart(lines, taken));
}

export function swapCartLine(from: number, to: number): Undo {
  return edit((lines) => swapInCart(lines, from, to));
}

export function setCartQty(variantId: number, qty: number): void {
  edit((lines) => lines.map((line) => (line.variantId === variantId ? { ...line, qty } : line)));
}

/** From now on, kits bring this thing in this size. Does nothing for what isn't worn. */
export function rememberSize(offer: Offer): void {
  ownSizes.set(withOwnSize(ownSizes.get(), offer));
}
