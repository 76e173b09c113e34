import {
  mergeIntoCart,
  takeFromCart,
  type CartLine,
  type CartMerge,
  type CartSource,
} from '@dental/core/cart';
import type { Catalog } from '@dental/core/catalog/catalog';
import type { Line } from '@dental/core/orders/lines';
import { accountStore } from './account-store';

const cart = accountStore<CartLine[]>('cart', []);

export const useCartLines = cart.useValue;

export function addToCart(catalog: Catalog, lines: readonly Line[], source: CartSource): CartMerge {
  const merge = mergeIntoCart(
    cart.get(),
    lines,
    source,
    (id) => catalog.offerByVariantId.get(id)?.onSale ?? false,
  );
  cart.set(merge.lines);
  return merge;
}

export function removeFromCart(lines: readonly Line[]): void {
  cart.set(takeFromCart(cart.get(), lines));
}

export function setCartQty(variantId: number, qty: number): void {
  cart.set(cart.get().map((line) => (line.variantId === variantId ? { ...line, qty } : line)));
}
