import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../../test/branch';
import { ORDERS_PER_PAGE } from './history';

test('pages hold every order once, newest first, also those made in the same millisecond', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const lines = [{ variantId: await branch.variant('DS001-01'), qty: 1 }];
  const cancelled: string[] = [];
  for (let n = 0; n < ORDERS_PER_PAGE + 3; n++) {
    if (n % 10 === 0) branch.now += 1;
    const { id } = await student.call('POST /orders', orderOf(lines));
    await student.call('POST /orders/:id/cancel', { params: { id } });
    cancelled.push(id);
  }

  const first = await student.call('GET /orders', { query: { group: 'uncollected' } });
  const open = await student.call('POST /orders', orderOf(lines));
  const second = await student.call('GET /orders', {
    query: { group: 'uncollected', after: first.next ?? '' },
  });

  const orders = [...first.orders, ...second.orders];
  const times = orders.map((order) => order.createdAt);
  expect([first.orders.length, second.next]).toEqual([ORDERS_PER_PAGE, null]);
  expect(orders.map((order) => order.id).sort()).toEqual(cancelled.sort());
  expect(times).toEqual(times.toSorted().reverse());
  expect((await student.call('GET /orders', { query: { group: 'open' } })).orders).toEqual([open]);
  expect((await student.call('GET /orders', { query: { group: 'collected' } })).orders).toEqual([]);
});

test('what a customer has collected leaves out shorts, open orders and other people', async () => {
  const branch = await openBranch();
  const [student, manager] = [await branch.signIn(), await branch.manager()];
  const [cotton, gauze] = [await branch.variant('DS001-01', 50), await branch.variant('DS006-01', 50)];
  const lines = [
    { variantId: cotton, qty: 3 },
    { variantId: gauze, qty: 1 },
  ];
  for (const shortQty of [0, 1]) {
    const params = await student.call('POST /orders', orderOf(lines));
    await manager.call('POST /orders/:id/short', { params, body: { variantId: cotton, shortQty } });
    await manager.call('POST /orders/:id/short', {
      params,
      body: { variantId: gauze, shortQty: 1, reason: 'declined' },
    });
    const { totalEgp } = await branch.makeReady(params);
    await manager.call('PATCH /orders/:id/status', {
      params,
      body: { status: 'collected', cashReceived: totalEgp },
    });
  }
  await student.call('POST /orders', orderOf(lines));

  expect(await student.call('GET /orders/collected')).toEqual({ collected: [{ variantId: cotton, qty: 5 }] });
  expect(await manager.call('GET /orders/collected')).toEqual({ collected: [] });
});
