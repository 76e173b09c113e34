import { DAY } from '@dental/core/duration';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { isRefusal } from './api-error';
import { readKeptAnswers } from './kept-answers';
import { useSession } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: (failures, error) => failures < 1 && !isRefusal(error) },
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queries',
  throttleTime: 200,
  deserialize: readKeptAnswers,
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: 30 * DAY,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.offline === true && query.state.data !== undefined,
  },
};

/** Spread into a query whose last answer should open without a network. Its schema goes in `kept-answers.ts`. */
export const KEPT_OFFLINE = { meta: { offline: true }, gcTime: Infinity };

export async function forgetAnswers(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}

useSession.subscribe((session, before) => {
  if (before.token && session.token !== before.token) void forgetAnswers();
});
