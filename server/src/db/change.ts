import { withSharedCommit } from './shared-commit';
import type { Db } from './tables';

/** Milliseconds since 1970. Nothing else on the server asks the time. */
export type Clock = () => number;

/** All that a change needs. */
export interface Records {
  db: Db;
  clock: Clock;
}

/** A change in the making: its transaction, its time, and who makes it (nobody, for a job or command). */
export interface Change {
  tx: Db;
  now: number;
  actorId: string | null;
}

export function change<T>(
  { db, clock }: Records,
  actorId: string | null,
  work: (change: Change) => Promise<T>,
): Promise<T> {
  return db.transaction().execute((tx) => work({ tx, now: clock(), actorId }));
}

/** A change that many people make at once. It is as atomic and durable as any, but may share its commit. */
export const crowdedChange: typeof change = ({ db, clock }, actorId, work) =>
  withSharedCommit(db, (tx) => work({ tx, now: clock(), actorId }));
