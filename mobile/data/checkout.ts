import type { SlotTime } from '@dental/core/api/branch';
import type { Order } from '@dental/core/api/orders';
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
import { showOrderChange } from './orders';
import type { PricedCart } from './priced-cart';
import { syncShop } from './stock';
import { storesWritten } from './store';
import { LIVE, refresh } from './use-api';

/**
 * `unanswered`: it may or may not have gone through. `lost`: the server has since said that it never came.
 * `closed`: it made no order, and the user knows.
 */
export type AttemptState = 'unanswered' | 'lost' | 'closed';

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

export const chosenSlot = accountStore<SlotTime | null>('slot', null);

/** The id is kept across retries and restarts until an order comes back, so that none is placed twice. */
const attempt = accountStore<{ id: string; state: AttemptState } | null>('order-attempt', null);

function mark(id: string, state: AttemptState): void {
  if (attempt.get()?.id === id) attempt.set({ id, state });
}

export function closeAttempt(): void {
  const last = attempt.get();
  if (last) mark(last.id, 'closed');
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

async function send(id: string, { cart, slot }: Checkout): Promise<Placement> {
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
    mark(id, 'closed');
    refresh('GET /slots/week');
    // The new prices and stock are what explain the refusal, so they are on screen before it is.
    await syncShop();
    throw error;
  }
}

async function placeOrder(checkout: Checkout): Promise<Placement> {
  const id = attempt.get()?.id ?? newId();
  attempt.set({ id, state: 'unanswered' });
  await storesWritten();
  return send(id, checkout);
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
    if (isRefusal(error) && error.status === 404) mark(id, 'lost');
  }
}

/** Asks the server what became of an attempt that got no reply, as soon as the server can be reached. */
export function useLastAttempt(onFound: OnPlaced): AttemptState | undefined {
  const last = attempt.useValue();
  const isPlacing = useIsMutating(PLACING) > 0;
  const [online, isFocused] = [useOnline(), useIsFocused()];
  const idToAsk = last?.state === 'unanswered' && !isPlacing && online && isFocused ? last.id : undefined;
  useEffect(() => {
    if (!idToAsk) return;
    void lookUp(idToAsk, onFound);
    const timer = setInterval(() => void lookUp(idToAsk, onFound), LIVE.refetchInterval);
    return () => clearInterval(timer);
  }, [idToAsk, onFound]);
  return isPlacing ? undefined : last?.state;
}
