import { order as orderSchema, type Order } from '@dental/core/api/orders';
import { isOpen } from '@dental/core/orders/status';
import { accountStore } from './account-store';
import { settleCartAddition } from './cart-addition';
import { useSession } from './session';

interface FirstPass {
  history: { kind: string }[];
}

function toSecondVersion(pass: FirstPass): object {
  const history = pass.history.map((event) =>
    event.kind === 'swapped' ? { ...event, kind: 'changed', byBranch: true } : event,
  );
  return { ...pass, history, slotClosed: false };
}

/** The user's open orders as last seen, soonest first, so that a pickup pass opens without a network. */
export const passes = accountStore<Order[]>('passes', {
  schema: orderSchema.array(),
  initial: [],
  migrations: [(orders: FirstPass[]) => orders.map(toSecondVersion)],
});

function isOwnPass(order: Order): boolean {
  return isOpen(order.status) && order.userId === useSession.getState().profile?.id;
}

export function keepPasses(orders: Order[]): void {
  const own = orders.filter(isOwnPass).sort((a, b) => a.slotStart.localeCompare(b.slotStart));
  // The store outlives a sign-out, so the customer's name and number stay out of it.
  passes.set(own.map((order) => ({ ...order, customer: null })));
  settleCartAddition(own);
}

export function keepPass(order: Order): void {
  keepPasses([order, ...passes.get().filter(({ id }) => id !== order.id)]);
}
