import type { Order, OrderEvent } from '@dental/core/api/orders';
import { useProfile } from '@/data/session';

export function endingOf({ history, status }: Order): OrderEvent | undefined {
  return history.find((event) => event.kind === status);
}

export function useIsHandedOverByMe(order: Order): boolean {
  const me = useProfile();
  return order.status === 'collected' && endingOf(order)?.by === (me?.name || me?.phone || me?.email);
}
