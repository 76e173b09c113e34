import type { Db } from './tables';

/** Gives each open database one of what `make` builds, such as a cache, on first use. */
export function perDatabase<T>(make: (db: Db) => T): (holder: { db: Db }) => T {
  const made = new WeakMap<Db, T>();
  return ({ db }) => {
    if (!made.has(db)) made.set(db, make(db));
    return made.get(db) as T;
  };
}
