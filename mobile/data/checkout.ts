import { slotTime, type SlotTime } from '@dental/core/api/branch';
import type { Order } from '@dental/core/api/orders';
import { MINUTE } from '@dental/core/duration';
import { toDecimal } from '@dental/core/money';
import { useIsFocused } from '@react-navigation/native';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { newId } from '@/device/new-id';
import { accountStore } from './account-store';
import { api } from './api';
import { isRefusal } from './api-error';
import { removeFromCart } from './cart';
import { useOnline } from './connection';
import { attempt, type Attempt } from './order-attempt';
import { showOrderChange } from './orders';
import type { PricedCart } from './priced-cart';
import { syncShop } from './stock';
import { storesWritten } from './store';
import { LIVE, refresh } from './use-api';

export interface Placement {
  order: Order;
  /** The order is from an earlier attempt, whose reply never came. */
  isRecovered: boolean;
}

type OnPlaced = (placement: Placement) => void;

interface Checkout {
  cart: PricedCart;
  slot: SlotTime;
}

const PLACING = { mutationKey: ['POST /orders'] };

/** How long a request that got no answer is watched for. After that, each screen that opens asks once. */
const MAY_ARRIVE_FOR = 10 * MINUTE;

export const chosenSlot = accountStore<SlotTime | null>('slot', {
  schema: slotTime.nullable(),
  initial: null,
});

function mark(id: string, change: Partial<Attempt>): void {
  const last = attempt.get();
  if (last?.id === id) attempt.set({ ...last, ...change });
}

export function closeAttempt(): void {
  const last = attempt.get();
  if (last) mark(last.id, { state: 'closed' });
}

/** Acts once, though both the reply and a later look-up may bring the order. */
function settle(placement: Placement, onPlaced: OnPlaced): void {
  const { order } = placement;
  if (attempt.get()?.id !== order.id) return;
  removeFromCart(order.lines);
  chosenSlot.set(null);
  attempt.set(null);
  showOrderChange(order);
  onPlaced(placement);
}

async function placeOrder({ cart, slot }: Checkout): Promise<Placement> {
  const { id, unansweredAt } = attempt.get() ?? { id: newId(), unansweredAt: null };
  attempt.set({ id, state: 'unanswered', unansweredAt: Date.now() });
  await storesWritten();
  const lines = cart.lines.map(({ variantId, qty }) => ({ variantId, qty }));
  const body = { id, slotStart: slot.start, lines, expectedTotalEgp: toDecimal(cart.total) };
  try {
    return { order: await api('POST /orders', { body }), isRecovered: false };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (error.body.error === 'id_reused') {
      if (error.body.order) return { order: error.body.order, isRecovered: true };
      attempt.set(null);
    }
    mark(id, { state: 'closed', unansweredAt });
    refresh('GET /slots/week');
    // The new prices and stock are what explain the refusal, so they are on screen before it is.
    await syncShop();
    throw error;
  }
}

/** `onPlaced` is called even if the screen that asked has gone by then. */
export function usePlaceOrder(onPlaced: OnPlaced): UseMutationResult<Placement, Error, Checkout> {
  return useMutation({ ...PLACING, mutationFn: placeOrder, onSuccess: (placed) => settle(placed, onPlaced) });
}

async function lookUp(id: string, onFound: OnPlaced): Promise<void> {
  try {
    const order = await api('GET /orders/:id', { params: { id } });
    settle({ order, isRecovered: true }, onFound);
  } catch (error) {
    if (isRefusal(error) && error.status === 404 && attempt.get()?.state === 'unanswered')
      mark(id, { state: 'lost' });
  }
}

function mayStillArrive(): boolean {
  const last = attempt.get();
  return last?.state === 'unanswered' || Date.now() - (last?.unansweredAt ?? 0) < MAY_ARRIVE_FOR;
}

/** Asks the server what became of an attempt that got no reply, and goes on asking while it may yet arrive. */
export function useLastAttempt(onFound: OnPlaced): Attempt['state'] | undefined {
  const last = attempt.useValue();
  const isPlacing = useIsMutating(PLACING) > 0;
  const [online, isFocused] = [useOnline(), useIsFocused()];
  const idToAsk =
    last && last.unansweredAt !== null && !isPlacing && online && isFocused ? last.id : undefined;
  useEffect(() => {
    if (!idToAsk) return;
    void lookUp(idToAsk, onFound);
    const timer = setInterval(() => mayStillArrive() && void lookUp(idToAsk, onFound), LIVE.refetchInterval);
    return () => clearInterval(timer);
  }, [idToAsk, onFound]);
  return isPlacing ? undefined : last?.state;
}
