import type { Order } from '@dental/core/api/orders';
import type { OrderGroup } from '@dental/core/orders/status';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './api';
import { keepPass, keepPasses, passes } from './passes';
import { KEPT_OFFLINE, queryClient } from './query-client';
import { syncShop } from './stock';
import { LIVE, refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';

export type EndedGroup = Exclude<OrderGroup, 'open'>;

const OPEN_ORDERS = { query: { group: 'open' } } as const;
const ENDED_PAGES = ['GET /orders', 'pages'];

/** Lets the order's own screen open at once. */
export function rememberOrder(order: Order): void {
  remember('GET /orders/:id', { params: { id: order.id } }, order);
}

/** After the customer has placed, moved or cancelled an order. */
export function showOrderChange(order: Order): void {
  rememberOrder(order);
  keepPass(order);
  remember('GET /orders', OPEN_ORDERS, { orders: passes.get(), next: null });
  refresh('GET /orders', 'GET /slots/week', 'GET /lists');
  void syncShop();
}

/** Only these few are polled, while there are any. One that leaves them has ended, and that is when the longer lists are read again. */
export function useOpenOrders(): Pick<Query<'GET /orders'>, 'error' | 'refetch'> & {
  data: Order[] | undefined;
} {
  const kept = passes.useValue();
  const { data, error, refetch } = useApiQuery('GET /orders', OPEN_ORDERS, kept.length > 0 ? LIVE : {});
  useEffect(() => {
    if (!data) return;
    const hasEnded = passes.get().some(({ id }) => !data.orders.some((order) => order.id === id));
    keepPasses(data.orders);
    if (hasEnded) void queryClient.invalidateQueries({ queryKey: ENDED_PAGES });
  }, [data]);
  return { data: kept.length > 0 ? kept : data?.orders, error, refetch };
}

export function useEndedOrders(group: EndedGroup): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({
    queryKey: [...ENDED_PAGES, group],
    queryFn: ({ pageParam }) => api('GET /orders', { query: { group, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.orders),
    subscribed: useIsFocused(),
  });
}

export function useOrder(id: string): Query<'GET /orders/:id'> {
  const initialData = (): Order | undefined => passes.get().find((pass) => pass.id === id);
  const query = useApiQuery('GET /orders/:id', { params: { id } }, { ...LIVE, initialData });
  useEffect(() => query.data && keepPass(query.data), [query.data]);
  return query;
}

export function useCollected(): Query<'GET /orders/collected'> {
  return useApiQuery('GET /orders/collected', {}, KEPT_OFFLINE);
}

export function useCancelOrder(): Mutation<'POST /orders/:id/cancel'> {
  return useApiMutation('POST /orders/:id/cancel', {
    onSuccess: showOrderChange,
    onError: () => refresh('GET /orders/:id'),
  });
}

export function useReschedule(): Mutation<'POST /orders/:id/reschedule'> {
  return useApiMutation('POST /orders/:id/reschedule', {
    onSuccess: showOrderChange,
    onError: () => refresh('GET /orders/:id', 'GET /slots/week'),
  });
}
