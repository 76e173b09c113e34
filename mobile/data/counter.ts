import type { OpenStatus } from '@dental/core/orders/status';
import { LIVE, refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';

export function useQueue(status: OpenStatus): Query<'GET /queue'> {
  return useApiQuery('GET /queue', { query: { status } }, LIVE);
}

export function useChangeStatus(): Mutation<'PATCH /orders/:id/status'> {
  return useApiMutation('PATCH /orders/:id/status', {
    onSuccess: (order) => {
      remember('GET /orders/:id', { params: { id: order.id } }, order);
      refresh('GET /queue');
    },
  });
}
