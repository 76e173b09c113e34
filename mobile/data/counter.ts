import type { Answer, RouteKey, Sent } from '@dental/core/api/contract';
import type { CounterOrder, Lookup, QueueTab } from '@dental/core/api/counter';
import type { Order, OrderLine } from '@dental/core/api/orders';
import type { AffectedOrder } from '@dental/core/api/stock';
import { lookUpAmong, queueAmong } from '@dental/core/counter/copies';
import { unitsToPack } from '@dental/core/counter/packing';
import type { OrderStatus } from '@dental/core/orders/status';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from './api';
import { isRefusal } from './api-error';
import { isOnline, useOnline } from './connection';
import { refreshCopies, updateCopy, useCopies, type Copies } from './counter-copies';
import { queryClient } from './query-client';
import { syncShop } from './stock';
import { LIVE, refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';
import { workerId } from './worker';

type Queue = Answer<'GET /queue'>;
type SlipsQuery = Sent<'GET /queue/slips'>['query'];
type OrderAction = Extract<
  RouteKey,
  'PATCH /orders/:id/status' | 'PUT /orders/:id/lines' | `POST /orders/:id/${'unpacked' | 'cash'}`
>;

/** An answer of the server's or, while it can't be reached, one from the device's copies. */
interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
  isFromCopies: boolean;
}

function useOfflineCopies(): Copies | null {
  const online = useOnline();
  return useCopies((copies) => (online ? null : copies));
}

interface QueueReading extends Reading<Queue> {
  /** While another tab loads, the last one's answer still gives these. */
  counts: Queue['counts'] | undefined;
  readMore: () => void;
}

/** The pages read so far as one, with the counts of the first. */
export function useQueue(status: QueueTab): QueueReading {
  const query = useInfiniteQuery({
    queryKey: ['GET /queue', status],
    queryFn: ({ pageParam }) => api('GET /queue', { query: { status, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    select: ({ pages }): Queue => {
      // An order that moved to a later slot between two pages would be in both.
      const orders = new Map(pages.flatMap((page) => page.orders).map((order) => [order.id, order]));
      return { ...(pages[0] as Queue), orders: [...orders.values()] };
    },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...LIVE,
  });
  // An order that has been seen in the queue should open if the connection drops a moment later.
  useEffect(() => void refreshCopies(), [query.data]);
  const copies = useOfflineCopies();
  const copied = copies && queueAmong(copies.orders, status, copies.today);
  return {
    data: copied ?? (query.isPlaceholderData ? undefined : query.data),
    counts: (copied ?? query.data)?.counts,
    error: query.error,
    refetch: query.refetch,
    isFromCopies: copied !== null,
    readMore: () => void (!copied && query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()),
  };
}

export function useLookup(q: string): Reading<Lookup> {
  const copies = useOfflineCopies();
  const { data, error, refetch } = useApiQuery(
    'GET /queue/lookup',
    { query: { q } },
    { ...LIVE, enabled: q !== '', placeholderData: keepPreviousData },
  );
  return {
    data: copies && q ? lookUpAmong(copies.orders, q) : data,
    error,
    refetch,
    isFromCopies: copies !== null,
  };
}

async function lookUpNow(q: string): Promise<Lookup & Pick<Reading<Lookup>, 'isFromCopies'>> {
  const copies = useCopies.getState();
  try {
    if (!copies || isOnline())
      return { ...(await api('GET /queue/lookup', { query: { q } })), isFromCopies: false };
  } catch (error) {
    if (!copies || isRefusal(error)) throw error;
  }
  return { ...lookUpAmong(copies.orders, q), isFromCopies: true };
}

/** For Enter and the camera, which must not act on the answer to earlier text. */
export function useLookupNow(): UseMutationResult<Awaited<ReturnType<typeof lookUpNow>>, Error, string> {
  return useMutation({ mutationFn: lookUpNow });
}

export function useCounterOrder(id: string | undefined): Reading<CounterOrder> {
  // Not kept once closed: with a connection, an order must never open with an old status or total.
  const { data, error, refetch } = useApiQuery(
    'GET /queue/:id',
    { params: { id: id ?? '' } },
    { ...LIVE, enabled: id !== undefined, gcTime: 0 },
  );
  // A copy that is on screen stays there until the server has answered, also once the connection is back.
  const [copiedId, setCopiedId] = useState<string>();
  const online = useOnline();
  const isFromCopies = !data && id !== undefined && (!online || copiedId === id);
  const shownId = isFromCopies ? id : undefined;
  if (shownId !== copiedId) setCopiedId(shownId);
  const copy = useCopies((copies) => copies?.orders.find((order) => order.id === shownId));
  return { data: data ?? copy, error, refetch, isFromCopies };
}

export function rememberAtCounter(order: Order & Partial<CounterOrder>): void {
  const input = { params: { id: order.id } };
  const shown = queryClient.getQueryData<CounterOrder>(['GET /queue/:id', input]);
  if (shown) remember('GET /queue/:id', input, { ...shown, ...order });
  updateCopy(order);
}

function refreshCounter(): void {
  refresh('GET /queue', 'GET /queue/:id', 'GET /queue/lookup', 'GET /queue/pick-list');
}

/** A refusal usually means that a colleague was first, so the screens are read again either way. */
export function useOrderAction<K extends OrderAction>(key: K): Mutation<K> {
  return useApiMutation(key, {
    onSuccess: (order) =>
      rememberAtCounter({
        ...(order as Order),
        ...(key === 'PATCH /orders/:id/status' && { statusSetBy: workerId() }),
      }),
    onSettled: refreshCounter,
  });
}

type StatusInput = Sent<'PATCH /orders/:id/status'>;

/** The call that gives a status to the order as the worker sees it, and is refused if it has changed. */
export function statusCall(
  order: Order,
  status: OrderStatus,
  details?: Omit<StatusInput['body'], 'status'>,
): StatusInput {
  const isAboutTheBag = status === 'ready' || status === 'collected';
  const seenLines = isAboutTheBag ? unitsToPack(order.lines) : undefined;
  return { params: { id: order.id }, body: { status, seenStatus: order.status, seenLines, ...details } };
}

export type Shorts = Pick<OrderLine, 'missingQty' | 'declinedQty'>;

interface ShortsChange {
  /** As the worker saw it. The change is refused if the line is no longer so. */
  line: OrderLine;
  to: Shorts;
  offSale?: boolean;
}

/** Answers with the orders that an empty shelf leaves short. */
export function useSetShorts(id: string): UseMutationResult<AffectedOrder[], Error, ShortsChange> {
  return useMutation({
    mutationFn: async ({ line: { variantId, qty, missingQty, declinedQty }, to, offSale }) => {
      const seen = { qty, missingQty, declinedQty };
      // The number that falls goes first, to make room for the one that rises.
      const reasons =
        to.missingQty < missingQty ? (['missing', 'declined'] as const) : (['declined', 'missing'] as const);
      for (const reason of reasons) {
        const shortQty = to[`${reason}Qty`];
        if (shortQty === seen[`${reason}Qty`]) continue;
        const body = { variantId, reason, shortQty, seen };
        rememberAtCounter(await api('POST /orders/:id/short', { params: { id }, body }));
        seen[`${reason}Qty`] = shortQty;
      }
      if (!offSale) return [];
      const { affectedOrders } = await api('POST /stock/off-sale', { body: { variantId } });
      void syncShop();
      return affectedOrders;
    },
    onSettled: refreshCounter,
  });
}

export function useTakeOut(): Mutation<'POST /stock/take-out'> {
  return useApiMutation('POST /stock/take-out', {
    onSuccess: () => void syncShop(),
    onSettled: refreshCounter,
  });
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
