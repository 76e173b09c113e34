import { readSaved, versionOf, type SavedFormat } from './saved-format';
import { useSession } from './session';
import { openStore, removeFromStores } from './store';

export interface AccountStore<Value> {
  useValue(): Value;
  get(): Value;
  set(value: Value): void;
}

const PREFIX = 'account:';

function accountId(session = useSession.getState()): string {
  return session.profile?.id ?? '';
}

/** Saved state that belongs to the account: it outlives a sign-out, and the next account doesn't see it. */
export function accountStore<Value>(name: string, format: SavedFormat<Value>): AccountStore<Value> {
  const useByAccount = openStore<Record<string, Value>>(PREFIX + name, versionOf(format), (entry) =>
    entry
      ? Object.fromEntries(
          Object.entries(entry.state).map(([id, saved]) => [id, readSaved(format, saved, entry.version)]),
        )
      : {},
  );
  return {
    useValue: function useValue() {
      const id = useSession(accountId);
      return useByAccount((byAccount) => byAccount[id] ?? format.initial);
    },
    get: () => useByAccount.getState()[accountId()] ?? format.initial,
    set: (value) => {
      if (accountId()) useByAccount.setState({ [accountId()]: value });
    },
  };
}

export function forgetAccountOnDevice(id: string): void {
  removeFromStores(PREFIX, id);
}
