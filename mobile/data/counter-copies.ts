import { counterOrder, MAX_COPIES_AT_ONCE, type CounterOrder } from '@dental/core/api/counter';
import { isOpen } from '@dental/core/orders/status';
import { sharingRuns } from '@dental/core/shared-runs';
import { z } from 'zod';
import { create } from 'zustand';
import { api } from './api';
import { largeValue } from './large-value';
import { readSaved } from './saved-format';
import { onWorkerLeaving, workerId } from './worker';

// Today's and tomorrow's open orders, kept on a staff device for when the connection drops.

const copies = z
  .object({ workerId: z.string(), today: z.string(), orders: z.array(counterOrder) })
  .nullable();
export type Copies = NonNullable<z.output<typeof copies>>;

const saved = largeValue<Copies | null>('counter-copies-1');
/** Null until the first copies have arrived. */
export const useCopies = create<Copies | null>(() => null);
const save = sharingRuns(() => saved.save(useCopies.getState()));

function setCopies(next: Copies | null): void {
  useCopies.setState(next, true);
  void save();
}

onWorkerLeaving(() => setCopies(null));

/** Runs once the session has been read. */
export async function loadSavedCopies(): Promise<void> {
  const loaded = await saved.load();
  if (!loaded) return;
  if (loaded.workerId !== workerId()) return setCopies(null);
  useCopies.setState(readSaved({ schema: copies, initial: null }, loaded, 1), true);
}

/** Brings the copy of an order, if there is one, up to what the server has just answered. */
export function updateCopy(answer: Pick<CounterOrder, 'id' | 'status'> & Partial<CounterOrder>): void {
  const held = useCopies.getState();
  if (!held?.orders.some(({ id }) => id === answer.id)) return;
  const orders = held.orders.map((copy) => (copy.id === answer.id ? { ...copy, ...answer } : copy));
  setCopies({ ...held, orders: orders.filter(({ status }) => isOpen(status)) });
}

async function downloadChanged(): Promise<void> {
  const worker = workerId();
  if (!worker) return;
  const { orders: listed, today } = await api('GET /queue/versions', {});
  const held = useCopies.getState();
  const versions = new Map(held?.orders.map(({ id, version }) => [id, version]));
  const stale = listed.filter(({ id, version }) => versions.get(id) !== version).map(({ id }) => id);
  if (stale.length === 0 && listed.length === versions.size && held?.today === today) return;

  const fetched: CounterOrder[] = [];
  for (let start = 0; start < stale.length; start += MAX_COPIES_AT_ONCE) {
    const ids = stale.slice(start, start + MAX_COPIES_AT_ONCE).join();
    fetched.push(...(await api('GET /queue/copies', { query: { ids } })).orders);
  }
  if (workerId() !== worker) return;
  const byId = new Map(
    [...(useCopies.getState()?.orders ?? []), ...fetched].map((order) => [order.id, order]),
  );
  setCopies({ workerId: worker, today, orders: listed.flatMap(({ id }) => byId.get(id) ?? []) });
}

/** Downloads only the orders that have changed. Never rejects. */
export const refreshCopies: () => Promise<void> = sharingRuns(() => downloadChanged().catch(() => undefined));
