import type { Order } from '@dental/core/api/orders';
import type { Catalog } from '@dental/core/catalog/catalog';
import { changeRequest } from '@dental/core/orders/changes';
import { quantitiesOf, type Line } from '@dental/core/orders/lines';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from './api';
import { isRefusal } from './api-error';
import { cartAddition } from './cart-addition';
import { showOrderChange } from './orders';
import { syncShop } from './stock';
import { storesWritten } from './store';
import { refresh } from './use-api';

interface LinesChange {
  order: Order;
  catalog: Catalog;
  deltas: Line[];
  /** The cart, where the added units come from it. */
  cart: Line[];
}

async function changeLines({ order, catalog, deltas, cart }: LinesChange): Promise<Order> {
  const body = changeRequest(order, catalog, deltas);
  const added = quantitiesOf(deltas);
  const fromCart = cart
    .map(({ variantId, qty }) => ({ variantId, qty: Math.min(qty, added.get(variantId) ?? 0) }))
    .filter(({ qty }) => qty > 0);
  const grown = body.lines.filter(({ variantId }) => (added.get(variantId) ?? 0) > 0);
  cartAddition.set(fromCart.length > 0 ? { orderId: order.id, fromCart, grown } : null);
  await storesWritten();
  try {
    return await api('PUT /orders/:id/lines', { params: { id: order.id }, body });
  } catch (error) {
    refresh('GET /orders/:id');
    if (!isRefusal(error)) throw error;
    cartAddition.set(null);
    // The new prices and stock are what explain the refusal, so they are on screen before it is.
    await syncShop();
    throw error;
  }
}

export function useChangeOwnLines(): UseMutationResult<Order, Error, LinesChange> {
  return useMutation({ mutationFn: changeLines, onSuccess: showOrderChange });
}
