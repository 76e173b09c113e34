import { item } from '@dental/core/api/counter';
import type { Order, OrderLine } from '@dental/core/api/orders';
import { unitsToPack } from '@dental/core/counter/packing';
import { quantitiesOf, unitsLeft } from '@dental/core/orders/lines';
import { sharingRuns } from '@dental/core/shared-runs';
import { z } from 'zod';
import { create } from 'zustand';
import { api } from './api';
import { isRefusal } from './api-error';
import { useOnline } from './connection';
import { rememberAtCounter } from './counter';
import { refreshCopies } from './counter-copies';
import { savedStore } from './store';
import { onWorkerLeaving, workerId } from './worker';

// A tick is saved on the device first, and stays there until the server has answered for it.

const tick = item.extend({ orderId: z.string(), code: z.string(), qty: z.int(), picked: z.boolean() });
type Tick = z.output<typeof tick>;

const NO_TICKS = { unsent: [], dropped: [] };
const useTicks = savedStore<Record<'unsent' | 'dropped', Tick[]>>('counter-ticks', {
  schema: z.object({ unsent: z.array(tick), dropped: z.array(tick) }),
  initial: NO_TICKS,
});
const useHasFailed = create(() => false);

onWorkerLeaving(() => useTicks.setState(NO_TICKS));

/** The units that the order's lines have now, or none if it no longer takes ticks. */
async function send(orderId: string, picked: boolean, ticks: Tick[]): Promise<Map<number, number>> {
  const seenLines = ticks.map(({ variantId, qty }) => ({ variantId, qty }));
  const body = { variantIds: ticks.map(({ variantId }) => variantId), picked, seenLines };
  try {
    const order = await api('POST /orders/:id/picks', { params: { id: orderId }, body });
    rememberAtCounter(order);
    return quantitiesOf(unitsToPack(order.lines));
  } catch (error) {
    if (isRefusal(error, 'wrong_status', 'not_found')) return new Map();
    throw error;
  }
}

async function sendAll(): Promise<void> {
  const waiting = useTicks.getState().unsent;
  const [first] = waiting;
  if (!first || !workerId()) return;
  const batch = waiting.filter(({ orderId, picked }) => orderId === first.orderId && picked === first.picked);
  const units = await send(first.orderId, first.picked, batch);
  useTicks.setState(({ unsent, dropped }) => {
    const changed = batch.filter((sent) => unsent.includes(sent) && units.get(sent.variantId) !== sent.qty);
    return { unsent: unsent.filter((made) => !batch.includes(made)), dropped: [...dropped, ...changed] };
  });
  return sendAll();
}

/** Never rejects: what could not be sent waits for the next call. */
const sendTicks = sharingRuns(() =>
  sendAll().then(
    () => useHasFailed.setState(false, true),
    () => useHasFailed.setState(true, true),
  ),
);

/** Sends the waiting ticks, and brings the device's copies of orders up to date. Never rejects. */
export function syncCounter(): Promise<void> {
  return sendTicks().then(refreshCopies);
}

export function setTicks({ id: orderId, code }: Order, lines: OrderLine[], picked: boolean): void {
  const made = lines.map((line) => ({ ...item.parse(line), orderId, code, qty: unitsLeft(line), picked }));
  const isReplaced = (earlier: Tick): boolean =>
    earlier.orderId === orderId && lines.some(({ variantId }) => variantId === earlier.variantId);
  useTicks.setState(({ unsent }) => ({
    unsent: [...unsent.filter((earlier) => !isReplaced(earlier)), ...made],
  }));
  void sendTicks();
}

interface Picks {
  isPicked(line: OrderLine): boolean;
  /** Waiting for a connection, rather than just on its way. */
  isUnsent(line: OrderLine): boolean;
}

/** The server's ticks, with this device's on top. */
export function usePicks(order: Order): Picks {
  const { unsent } = useTicks();
  const [online, hasFailed] = [useOnline(), useHasFailed()];
  const ownTick = (line: OrderLine): Tick | undefined =>
    unsent.find(
      ({ orderId, variantId, qty }) =>
        orderId === order.id && variantId === line.variantId && qty === unitsLeft(line),
    );
  return {
    isPicked: (line) => ownTick(line)?.picked ?? line.picked,
    isUnsent: (line) => (!online || hasFailed) && ownTick(line) !== undefined,
  };
}

/** Ticks that arrived after their line had changed or their order had ended, until the worker has read of them. */
export function useDroppedTicks(): { dropped: Tick[]; dismiss: () => void } {
  return { dropped: useTicks((ticks) => ticks.dropped), dismiss: () => useTicks.setState({ dropped: [] }) };
}
