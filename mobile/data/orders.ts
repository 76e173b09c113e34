import type { Order } from '@dental/core/api/orders';
import { syncShop } from './stock';
import { LIVE, refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';

export function rememberOrder(order: Order): void {
  remember('GET /orders/:id', { params: { id: order.id } }, order);
  refresh('GET /orders', 'GET /slots/week');
  void syncShop();
}

export function useOrders(): Query<'GET /orders'> {
  return useApiQuery('GET /orders', { query: {} }, LIVE);
}

export function useOrder(id: string): Query<'GET /orders/:id'> {
  return useApiQuery('GET /orders/:id', { params: { id } }, LIVE);
}

export function useCancelOrder(): Mutation<'POST /orders/:id/cancel'> {
  return useApiMutation('POST /orders/:id/cancel', { onSuccess: rememberOrder });
}
