import type { z } from 'zod';

/** How a store is saved. Its version is 1, and goes up by one with each migration. */
export interface SavedFormat<Value> {
  schema: z.ZodType<Value>;
  /** Until something is saved, and in place of what can't be read. */
  initial: Value;
  /** The first turns version 1 into 2, and so on. A released one is never edited. */
  migrations?: ((earlier: never) => unknown)[];
}

export function versionOf({ migrations = [] }: SavedFormat<unknown>): number {
  return migrations.length + 1;
}

/** Brings a saved value up to today's version, and checks it. */
export function readSaved<Value>(format: SavedFormat<Value>, saved: unknown, version: number): Value {
  try {
    const steps = format.migrations?.slice(version - 1) ?? [];
    const migrated = steps.reduce((value, step) => step(value as never), saved);
    // Compiling a parser for one use would only slow the start.
    return format.schema.parse(migrated, { jitless: true });
  } catch {
    return format.initial;
  }
}
