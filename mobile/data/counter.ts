import type { Answer, RouteKey, Sent } from '@dental/core/api/contract';
import type { CounterOrder, QueueTab } from '@dental/core/api/counter';
import type { Order } from '@dental/core/api/orders';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { api } from './api';
import { isRefusal } from './api-error';
import { queryClient } from './query-client';
import { syncShop } from './stock';
import { LIVE, refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';

export type Queue = Answer<'GET /queue'>;
type SlipsQuery = Sent<'GET /queue/slips'>['query'];
type OrderAction = Extract<
  RouteKey,
  'PATCH /orders/:id/status' | `POST /orders/:id/${'short' | 'swap' | 'unpacked' | 'cash'}`
>;
type Picks = Sent<'POST /orders/:id/picks'>;

/** The pages read so far as one, with the counts of the first. */
export function useQueue(status: QueueTab): UseInfiniteQueryResult<Queue> {
  return useInfiniteQuery({
    queryKey: ['GET /queue', status],
    queryFn: ({ pageParam }) => api('GET /queue', { query: { status, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    select: ({ pages }) => {
      // An order that moved to a later slot between two pages would be in both.
      const orders = new Map(pages.flatMap((page) => page.orders).map((order) => [order.id, order]));
      return { ...(pages[0] as Queue), orders: [...orders.values()] };
    },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...LIVE,
  });
}

export function useLookup(q: string): Query<'GET /queue/lookup'> {
  return useApiQuery(
    'GET /queue/lookup',
    { query: { q } },
    { ...LIVE, enabled: q !== '', placeholderData: keepPreviousData },
  );
}

/** For Enter and the camera, which must not act on an old answer. */
export function useLookupNow(): Mutation<'GET /queue/lookup'> {
  return useApiMutation('GET /queue/lookup');
}

export function useCounterOrder(id: string | undefined): Query<'GET /queue/:id'> {
  // Not kept once closed: a handover must never start from an old status or total.
  return useApiQuery(
    'GET /queue/:id',
    { params: { id: id ?? '' } },
    { ...LIVE, enabled: id !== undefined, gcTime: 0 },
  );
}

function rememberAtCounter(order: Order): void {
  const input = { params: { id: order.id } };
  const shown = queryClient.getQueryData<CounterOrder>(['GET /queue/:id', input]);
  if (shown) remember('GET /queue/:id', input, { ...shown, ...order });
}

function refreshCounter(): void {
  refresh('GET /queue', 'GET /queue/:id', 'GET /queue/lookup', 'GET /queue/pick-list');
}

/** A refusal usually means that a colleague was first, so the screens are read again either way. */
export function useOrderAction<K extends OrderAction>(key: K): Mutation<K> {
  return useApiMutation(key, {
    onSuccess: (order) => rememberAtCounter(order as Order),
    onSettled: refreshCounter,
  });
}

export interface Shorts {
  missing: number;
  declined: number;
}

interface ShortsChange {
  variantId: number;
  from: Shorts;
  to: Shorts;
  offSale?: boolean;
}

export function useSetShorts(id: string): UseMutationResult<void, Error, ShortsChange> {
  return useMutation({
    mutationFn: async ({ variantId, from, to, offSale }) => {
      // The number that falls goes first, to make room for the one that rises.
      const reasons =
        to.missing < from.missing ? (['missing', 'declined'] as const) : (['declined', 'missing'] as const);
      for (const reason of reasons.filter((candidate) => to[candidate] !== from[candidate])) {
        const body = { variantId, reason, shortQty: to[reason] };
        rememberAtCounter(await api('POST /orders/:id/short', { params: { id }, body }));
      }
      if (offSale) await api('POST /stock/off-sale', { body: { variantId } }).then(syncShop);
    },
    onSettled: refreshCounter,
  });
}

const PICK_RETRIES = 40;

/**
 * Ticks show at once and reach the server in the order in which they were made. They wait out a dead spot between
 * the shelves for about two minutes; one that is refused, or waits longer, falls back.
 */
export function usePicks(
  order: Order,
  onError?: (error: Error) => void,
): { picked: Set<number>; setPicked: (variantIds: number[], picked: boolean) => void } {
  const mutationKey = ['picks', order.id];
  const { mutate } = useApiMutation('POST /orders/:id/picks', {
    mutationKey,
    scope: { id: order.id },
    retry: (failures, error) => failures < PICK_RETRIES && !isRefusal(error),
    retryDelay: LIVE.refetchInterval,
    onSuccess: rememberAtCounter,
    onError,
  });
  const unsaved = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => (mutation.state.variables as Picks).body,
  });
  const picked = new Set(order.lines.filter((line) => line.picked).map((line) => line.variantId));
  for (const change of unsaved)
    for (const id of change.variantIds) picked[change.picked ? 'add' : 'delete'](id);
  return {
    picked,
    setPicked: (variantIds, isPicked) =>
      mutate({ params: { id: order.id }, body: { variantIds, picked: isPicked } }),
  };
}

export function usePickList(query: Sent<'GET /queue/pick-list'>['query']): Query<'GET /queue/pick-list'> {
  return useApiQuery('GET /queue/pick-list', { query }, { ...LIVE, placeholderData: keepPreviousData });
}

async function readOrdersToPack(query: SlipsQuery): Promise<Order[]> {
  const { orders, next } = await api('GET /queue/slips', { query });
  return next ? [...orders, ...(await readOrdersToPack({ ...query, after: next }))] : orders;
}

export function useOrdersToPack(): UseMutationResult<Order[], Error, SlipsQuery> {
  return useMutation({ mutationFn: readOrdersToPack });
}

export function useStartOrders(): Mutation<'POST /queue/start'> {
  return useApiMutation('POST /queue/start', { onSettled: refreshCounter });
}

export function useClosingSheet(date: string | undefined): Query<'GET /closing'> {
  return useApiQuery('GET /closing', { query: { date } }, LIVE);
}
