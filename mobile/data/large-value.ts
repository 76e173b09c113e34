import { bulkStorage } from '@/device/bulk-storage';
import { newId } from '@/device/new-id';

/** At three bytes a character at most, well under the 1 MB that every store accepts in one entry. */
const CHUNK_LENGTH = 250_000;
const FIRST_HALF_OF_A_PAIR = /[\ud800-\udbff]/;

export interface LargeValue<Value> {
  /** Null if nothing was saved, or if it can't be read. */
  load(): Promise<Value | null>;
  /** Never rejects: after a failure the earlier value is still whole. */
  save(value: Value): Promise<void>;
}

function toChunks(text: string): string[] {
  const chunks = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + CHUNK_LENGTH;
    // Half an emoji would not survive being stored as UTF-8.
    if (FIRST_HALF_OF_A_PAIR.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

/** A value kept in chunks. The entry that lists them is written last, so a save takes effect whole or not at all. */
export function largeValue<Value>(name: string): LargeValue<Value> {
  const prefix = `${name}:`;
  let lastSave = Promise.resolve();

  async function listedKeys(): Promise<string[]> {
    return ((await bulkStorage.get(name)) ?? '').split(' ').filter(Boolean);
  }

  async function removeUnlisted(): Promise<void> {
    const listed = await listedKeys();
    const keys = await bulkStorage.keys();
    await bulkStorage.remove(keys.filter((key) => key.startsWith(prefix) && !listed.includes(key)));
  }

  async function read(): Promise<Value> {
    const chunks = await Promise.all((await listedKeys()).map((key) => bulkStorage.get(key)));
    if (!chunks.every(Boolean)) throw new Error(`Part of ${name} is missing`);
    return JSON.parse(chunks.join('')) as Value;
  }

  async function write(value: Value): Promise<void> {
    // An interrupted save may have left chunks in the room that this one needs.
    await removeUnlisted();
    const generation = newId();
    const keys = [];
    for (const chunk of toChunks(JSON.stringify(value))) {
      const key: string = `${prefix}${generation}:${keys.length}`;
      await bulkStorage.set(key, chunk);
      keys.push(key);
    }
    await bulkStorage.set(name, keys.join(' '));
  }

  // Tabs of one browser share the storage, and must not clear away each other's chunks.
  const alone = <Result>(work: () => Promise<Result>): Promise<Result> =>
    (globalThis.navigator?.locks?.request(name, work) as Promise<Result> | undefined) ?? work();

  return {
    load: () => alone(read).catch(() => null),
    save: (value) =>
      (lastSave = lastSave
        .then(() => alone(() => write(value).finally(removeUnlisted)))
        .catch(() => undefined)),
  };
}
