import type { SavedList } from '@dental/core/api/lists';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from './api';
import { KEPT_OFFLINE } from './query-client';
import { refresh, remember, useApiMutation, useApiQuery, type Mutation, type Query } from './use-api';

/** Home reads these too, which keeps them for use offline. */
export function useLists(): UseInfiniteQueryResult<SavedList[]> {
  return useInfiniteQuery({
    queryKey: ['GET /lists', 'pages'],
    queryFn: ({ pageParam }) => api('GET /lists', { query: { after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.lists),
    subscribed: useIsFocused(),
    ...KEPT_OFFLINE,
  });
}

export function useList(id: string): Query<'GET /lists/:id'> {
  return useApiQuery('GET /lists/:id', { params: { id } });
}

/** Lets the list's own screen open at once, and offline too. */
export function rememberList(list: SavedList): void {
  remember('GET /lists/:id', { params: { id: list.id } }, list);
}

function showChange(list: SavedList): void {
  rememberList(list);
  refresh('GET /lists');
}

export function useSaveList(): Mutation<'POST /lists'> {
  return useApiMutation('POST /lists', { onSuccess: showChange });
}

export function useRenameList(): Mutation<'PATCH /lists/:id'> {
  return useApiMutation('PATCH /lists/:id', { onSuccess: showChange });
}

export function useDeleteList(): Mutation<'DELETE /lists/:id'> {
  return useApiMutation('DELETE /lists/:id', { onSuccess: () => refresh('GET /lists') });
}
