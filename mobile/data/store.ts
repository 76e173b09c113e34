import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const PREFIX = 'store:';
const saved = new Map<string, string | null>();
const rehydrators: (() => unknown)[] = [];
let lastWrite = Promise.resolve();

// Reading from memory lets a store open whole even when its screen is loaded late.
const storage: StateStorage = {
  getItem: (key) => saved.get(key) ?? null,
  setItem: (key, value) => {
    if (saved.get(key) === value) return;
    saved.set(key, value);
    lastWrite = AsyncStorage.setItem(key, value);
  },
  removeItem: (key) => {
    saved.delete(key);
    lastWrite = AsyncStorage.removeItem(key);
  },
};

/** Small state that survives a restart. */
export function savedStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, { name: PREFIX + name, version: 1, storage: createJSONStorage(() => storage) }),
  );
  rehydrators.push(store.persist.rehydrate);
  return store;
}

/** Runs once, before the first screen. */
export async function loadStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const [key, value] of await AsyncStorage.multiGet(keys)) saved.set(key, value);
  for (const rehydrate of rehydrators) rehydrate();
}

export function savedStoreNames(): string[] {
  return Array.from(saved.keys(), (key) => key.slice(PREFIX.length));
}

export function storesWritten(): Promise<void> {
  return lastWrite;
}
