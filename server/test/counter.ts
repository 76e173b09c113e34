import type { Sent } from '@dental/core/api/contract';
import type { Order } from '@dental/core/api/orders';
import type { Piastres } from '@dental/core/money';
import type { Line } from '@dental/core/orders/lines';
import { change } from '../src/db/change';
import { nextRevision } from '../src/db/revisions';
import { NOON, orderOf, type Account, type TestBranch } from './branch';

export const COTTON = 'DS001-01';
export const GAUZE = 'DS006-01';
export const COAT_M = 'LB066-02';
export const COAT_L = 'LB066-03';

export async function setPrice(branch: TestBranch, variantId: number, price: Piastres): Promise<void> {
  await change(branch.context, null, async (current) => {
    await nextRevision(current, 'catalog');
    await current.tx.updateTable('variants').set({ price }).where('id', '=', variantId).execute();
  });
}

/** By a new customer, unless one is given. */
export async function place(
  branch: TestBranch,
  lines: Line[],
  { slot = NOON, by }: { slot?: string; by?: Account } = {},
): Promise<Order> {
  return (by ?? (await branch.signIn())).call('POST /orders', orderOf(lines, slot));
}

export function statusOf(
  { id }: Pick<Order, 'id'>,
  status: Order['status'],
  details: Partial<Sent<'PATCH /orders/:id/status'>['body']> = {},
): Sent<'PATCH /orders/:id/status'> {
  return { params: { id }, body: { status, ...details } };
}

export function shortOf(
  { id }: Pick<Order, 'id'>,
  variantId: number,
  shortQty: number,
  reason?: 'missing' | 'declined',
): Sent<'POST /orders/:id/short'> {
  return { params: { id }, body: { variantId, shortQty, reason } };
}

/** Takes a Placed order through to Collected, for its revised total unless told otherwise. */
export async function handOver(
  branch: TestBranch,
  order: Pick<Order, 'id'>,
  { by, ...cash }: { by?: Account; cashReceived?: string; cashNote?: string } = {},
): Promise<Order> {
  const { totalEgp } = await branch.makeReady(order);
  const worker = by ?? (await branch.manager());
  return worker.call(
    'PATCH /orders/:id/status',
    statusOf(order, 'collected', { cashReceived: totalEgp, ...cash }),
  );
}
