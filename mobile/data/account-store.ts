import type { StoreApi, UseBoundStore } from 'zustand';
import { useSession } from './session';
import { savedStore, savedStoreNames } from './store';

export interface AccountStore<Value> {
  useValue(): Value;
  get(): Value;
  set(value: Value): void;
}

type ByAccount = Record<string, unknown>;

const PREFIX = 'account:';
const stores = new Map<string, UseBoundStore<StoreApi<ByAccount>>>();

function openStore(name: string): UseBoundStore<StoreApi<ByAccount>> {
  const store = stores.get(name) ?? savedStore<ByAccount>(name, {});
  stores.set(name, store);
  return store;
}

/** Saved state that belongs to the account: it outlives a sign-out, and the next account doesn't see it. */
export function accountStore<Value>(name: string, initial: Value): AccountStore<Value> {
  const useByAccount = openStore(PREFIX + name);
  const accountId = (): string => useSession.getState().profile?.id ?? '';
  return {
    useValue: function useValue() {
      const id = useSession((session) => session.profile?.id ?? '');
      return useByAccount((byAccount) => byAccount[id] ?? initial) as Value;
    },
    get: () => (useByAccount.getState()[accountId()] ?? initial) as Value,
    set: (value) => {
      if (accountId()) useByAccount.setState({ [accountId()]: value });
    },
  };
}

export function forgetAccountOnDevice(accountId: string): void {
  // By saved name, since the screens of some stores may not have been loaded.
  for (const name of savedStoreNames()) {
    if (name.startsWith(PREFIX)) openStore(name).setState({ [accountId]: undefined });
  }
}
