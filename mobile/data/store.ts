import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { readSaved, versionOf, type SavedFormat } from './saved-format';

export type Store<State> = UseBoundStore<StoreApi<State>>;

interface Entry {
  state: object;
  version: number;
}

const PREFIX = 'store:';
/** What the device holds, by store. Reading from memory lets a store open whole even when its screen is loaded late. */
const texts = new Map<string, string | null>();
const reloaders = new Map<string, () => void>();
let lastWrite = Promise.resolve();

function readEntry(name: string): Entry | null {
  try {
    const { state, version } = JSON.parse(texts.get(name) ?? '') as Entry;
    return state && Number.isInteger(version) ? { state, version } : null;
  } catch {
    return null;
  }
}

function writeEntry(name: string, entry: Entry): void {
  const text = JSON.stringify(entry);
  if (texts.get(name) === text) return;
  texts.set(name, text);
  lastWrite = AsyncStorage.setItem(PREFIX + name, text);
}

/** A store that saves each change, and that `read` fills from what was saved. */
export function openStore<State extends object>(
  name: string,
  version: number,
  read: (entry: Entry | null) => State,
): Store<State> {
  let loaded = read(readEntry(name));
  const store = create<State>(() => loaded);
  store.subscribe((state) => state !== loaded && writeEntry(name, { state, version }));
  reloaders.set(name, () => store.setState((loaded = read(readEntry(name))), true));
  return store;
}

/** Small state that survives a restart. */
export function savedStore<State extends object>(name: string, format: SavedFormat<State>): Store<State> {
  return openStore(name, versionOf(format), (entry) =>
    entry ? readSaved(format, entry.state, entry.version) : format.initial,
  );
}

/** Runs once, before the first screen. Each store is read by itself, so that a damaged one spoils no other. */
export async function loadStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  await Promise.allSettled(
    keys.map(async (key) => texts.set(key.slice(PREFIX.length), await AsyncStorage.getItem(key))),
  );
  for (const reload of reloaders.values()) reload();
}

/** Takes a field out of every store whose name starts so, also those that no screen has opened yet. */
export function removeFromStores(namePrefix: string, field: string): void {
  for (const name of texts.keys()) {
    const entry = name.startsWith(namePrefix) && readEntry(name);
    if (!entry) continue;
    writeEntry(name, { ...entry, state: { ...entry.state, [field]: undefined } });
    reloaders.get(name)?.();
  }
}

export function storesWritten(): Promise<void> {
  return lastWrite;
}
