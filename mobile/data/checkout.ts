import type { SlotTime } from '@dental/core/api/branch';
import type { Order } from '@dental/core/api/orders';
import { toDecimal } from '@dental/core/money';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { newId } from '@/device/new-id';
import { accountStore } from './account-store';
import { api } from './api';
import { removeFromCart } from './cart';
import { rememberOrder } from './orders';
import type { PricedCart } from './priced-cart';
import { syncShop } from './stock';
import { storesWritten } from './store';

export const chosenSlot = accountStore<SlotTime | null>('slot', null);

/** Kept across retries and restarts until an order comes back, so that none is placed twice. */
const pendingOrderId = accountStore<string | null>('pending-order', null);

async function placeOrder({ cart, slot }: { cart: PricedCart; slot: SlotTime }): Promise<Order> {
  const id = pendingOrderId.get() ?? newId();
  pendingOrderId.set(id);
  await storesWritten();
  const lines = cart.lines.map(({ variantId, qty }) => ({ variantId, qty }));
  const order = await api('POST /orders', {
    body: { id, slotStart: slot.start, lines, expectedTotalEgp: toDecimal(cart.total) },
  });
  removeFromCart(order.lines);
  pendingOrderId.set(null);
  rememberOrder(order);
  return order;
}

export function usePlaceOrder(): UseMutationResult<Order, Error, Parameters<typeof placeOrder>[0]> {
  return useMutation({ mutationFn: placeOrder, onError: syncShop });
}
