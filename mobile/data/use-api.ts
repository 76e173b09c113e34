import type { Answer, RouteKey, Sent } from '@dental/core/api/contract';
import { SECOND } from '@dental/core/duration';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './query-client';

export type Query<K extends RouteKey> = UseQueryResult<Answer<K>>;
export type Mutation<K extends RouteKey> = UseMutationResult<Answer<K>, Error, Sent<K>>;

/** Spread into a query that should follow other people's changes while its screen shows. */
export const LIVE = { refetchInterval: 3 * SECOND };

export function apiQuery<K extends RouteKey>(
  key: K,
  input: Sent<K>,
): { queryKey: readonly unknown[]; queryFn: () => Promise<Answer<K>> } {
  return { queryKey: [key, input], queryFn: () => api(key, input) };
}

/** A screen's query. It rests while the screen is covered, and is fetched again when the user comes back. */
export function useApiQuery<K extends RouteKey>(
  key: K,
  input: Sent<K>,
  options?: Omit<UseQueryOptions<Answer<K>>, 'queryKey' | 'queryFn'>,
): Query<K> {
  const subscribed = useIsFocused();
  return useQuery({ ...apiQuery(key, input), subscribed, ...options });
}

export function useApiMutation<K extends RouteKey>(
  key: K,
  options?: UseMutationOptions<Answer<K>, Error, Sent<K>>,
): Mutation<K> {
  return useMutation({ mutationFn: (input) => api(key, input), ...options });
}

export function refresh(...keys: RouteKey[]): void {
  for (const key of keys) void queryClient.invalidateQueries({ queryKey: [key] });
}

export function remember<K extends RouteKey>(key: K, input: Sent<K>, answer: Answer<K>): void {
  // A poll that left before the change must not bring the old state back.
  void queryClient.cancelQueries({ queryKey: [key, input] });
  queryClient.setQueryData<unknown>([key, input], answer);
}
