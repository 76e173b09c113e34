import { useSession } from './session';
import { savedStore } from './store';

export interface AccountStore<Value> {
  useValue(): Value;
  get(): Value;
  set(value: Value): void;
}

const stores: { forget(accountId: string): void }[] = [];

/** Saved state that belongs to the account: it outlives a sign-out, and the next account doesn't see it. */
export function accountStore<Value>(name: string, initial: Value): AccountStore<Value> {
  const useByAccount = savedStore<Record<string, Value | undefined>>(name, {});
  const accountId = (): string => useSession.getState().profile?.id ?? '';
  stores.push({ forget: (id) => useByAccount.setState({ [id]: undefined }) });
  return {
    useValue: function useValue() {
      const id = useSession((session) => session.profile?.id ?? '');
      return useByAccount((byAccount) => byAccount[id] ?? initial);
    },
    get: () => useByAccount.getState()[accountId()] ?? initial,
    set: (value) => {
      if (accountId()) useByAccount.setState({ [accountId()]: value });
    },
  };
}

export function forgetAccountOnDevice(accountId: string): void {
  for (const store of stores) store.forget(accountId);
}
