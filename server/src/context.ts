import type { FastifyBaseLogger } from 'fastify';
import type { CatalogCache } from './catalog/cache';
import { withSharedCommit } from './db/shared-commit';
import type { Db } from './db/tables';
import type { BackgroundWork } from './jobs/background';
import type { ListReader } from './scans/list-reader';
import type { CodeSender } from './senders/code-sender';
import type { Settings } from './settings';
import type { StockCache } from './stock/levels';

/** Milliseconds since 1970. Nothing else on the server asks the time. */
export type Clock = () => number;

export interface Context {
  db: Db;
  clock: Clock;
  settings: Settings;
  sender: CodeSender;
  reader: ListReader;
  background: BackgroundWork;
  catalog: CatalogCache;
  stock: StockCache;
  log: FastifyBaseLogger;
}

/** A change in the making: its transaction, its time, and who makes it (nobody, for a job or command). */
export interface Change {
  tx: Db;
  now: number;
  actorId: string | null;
}

export function change<T>(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  actorId: string | null,
  work: (change: Change) => Promise<T>,
): Promise<T> {
  return db.transaction().execute((tx) => work({ tx, now: clock(), actorId }));
}

/** A change that many people make at once. It is as atomic and durable as any, but may share its commit. */
export const crowdedChange: typeof change = ({ db, clock }, actorId, work) =>
  withSharedCommit(db, (tx) => work({ tx, now: clock(), actorId }));
