import { HOUR } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { NOON, openBranch } from '../../test/branch';
import { COTTON, place, statusOf } from '../../test/counter';
import { markNoShows } from './no-shows';

const STATUS = 'PATCH /orders/:id/status';
const SLOT_END = Date.parse(NOON) + HOUR / 2;

async function placedOrders(count: number) {
  const branch = await openBranch({ LOG_LEVEL: 'silent' });
  const manager = await branch.manager();
  const variantId = await branch.variant(COTTON, 10);
  const orders = await Promise.all(
    Array.from({ length: count }, () => place(branch, [{ variantId, qty: 2 }])),
  );
  const statuses = () =>
    Promise.all(orders.map(async (params) => (await manager.call('GET /orders/:id', { params })).status));
  return { branch, manager, variantId, orders, statuses };
}

test('the job survives one bad order, catches up at a restart, and returns stock once', async () => {
  const { branch, variantId, orders, statuses } = await placedOrders(3);
  for (const order of orders) await branch.makeReady(order);
  // A row that is already there makes the second order's transaction fail at its last step.
  await branch.context.db.insertInto('bagsToUnpack').values({ orderId: orders[1].id }).execute();
  branch.now = SLOT_END + 72 * HOUR;

  await markNoShows(branch.context);
  expect(await statuses()).toEqual(['no_show', 'ready', 'no_show']);
  expect(await branch.stockOf(variantId)).toMatchObject({ onHand: 10, reserved: 2 });

  const { DATA_DIR, DATABASE_URL } = branch.context.settings;
  await branch.context.db.deleteFrom('bagsToUnpack').execute();
  await branch.close();
  await branch.start({ DATA_DIR, DATABASE_URL });
  expect(await statuses()).toEqual(['no_show', 'no_show', 'no_show']);
  await Promise.all([markNoShows(branch.context), markNoShows(branch.context)]);
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 0, stock: 10 });
});

test('the 24 hours run from the end of the slot, or from a late Ready, and never for a Placed order', async () => {
  const { branch, orders, statuses } = await placedOrders(3);
  await branch.makeReady(orders[0]);
  branch.now = SLOT_END + 5 * HOUR;
  await branch.makeReady(orders[1]);

  const after = async (wait: number) => {
    branch.now = SLOT_END + wait;
    await markNoShows(branch.context);
    return statuses();
  };
  expect(await after(24 * HOUR - 1)).toEqual(['ready', 'ready', 'placed']);
  expect(await after(24 * HOUR)).toEqual(['no_show', 'ready', 'placed']);
  expect(await after(29 * HOUR)).toEqual(['no_show', 'no_show', 'placed']);
});

test("the button waits for the slot's end, and then needs the customer's word", async () => {
  const { branch, manager, orders } = await placedOrders(1);
  await branch.makeReady(orders[0]);
  const confirmed = statusOf(orders[0], 'no_show', { customerConfirmed: true });

  expect(await manager.outcome(STATUS, confirmed)).toBe('wrong_status');
  branch.now = SLOT_END;
  expect(await manager.outcome(STATUS, statusOf(orders[0], 'no_show'))).toBe('confirmation_required');
  expect(await manager.outcome(STATUS, confirmed)).toBe('ok');
});

test('a bag is listed for unpacking if packing had begun, until someone has done it', async () => {
  const { branch, manager, orders } = await placedOrders(2);
  await branch.makeReady(orders[0]);
  for (const order of orders)
    await manager.call(STATUS, statusOf(order, 'cancelled', { reason: 'Closed today' }));
  const bags = () => manager.call('GET /queue', { query: { status: 'unpack' } });

  expect(await bags()).toMatchObject({ orders: [{ code: orders[0].code }], counts: { unpack: 1 } });
  await manager.call('POST /orders/:id/unpacked', { params: orders[0] });
  expect(await bags()).toMatchObject({ orders: [], counts: { unpack: 0 } });
});
