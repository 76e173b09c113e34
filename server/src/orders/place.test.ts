import { expect, test } from 'vitest';
import { NOON, openBranch, orderOf } from '../../test/branch';
import { reviseCatalog, reviseVariant } from '../../test/revise-catalog';

const COTTON = 'DS001-01';
const GAUZE = 'DS006-01';

test('an order freezes its lines, reserves stock and books the slot', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const variantId = await branch.variant(COTTON, 10);

  const order = await student.call(
    'POST /orders',
    orderOf([
      { variantId, qty: 1 },
      { variantId, qty: 2 },
    ]),
  );

  expect(order).toMatchObject({
    status: 'placed',
    totalEgp: '570.00',
    slotStart: '2027-01-10T10:00:00.000Z',
  });
  expect(order.lines).toMatchObject([
    { nameSnapshot: 'Cotton Rolls (500 pcs)', sku: COTTON, priceSnapshot: '190.00', qty: 3, shortQty: 0 },
  ]);
  expect(await student.call('GET /orders/:id', { params: { id: order.id } })).toEqual(order);
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 3, stock: 7 });
  expect(await branch.bookedAt(NOON)).toBe(1);
});

test('ten customers racing for three units make three orders and three bookings', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 3);
  const students = await Promise.all(Array.from({ length: 10 }, () => branch.signIn()));

  const outcomes = await Promise.all(
    students.map((student) => student.outcome('POST /orders', orderOf([{ variantId, qty: 1 }]))),
  );

  expect(outcomes.sort()).toEqual([...Array(3).fill('ok'), ...Array(7).fill('stock_short')]);
  expect(await branch.bookedAt(NOON)).toBe(3);
});

test('orders of [A, B] and [B, A] at once do not deadlock', async () => {
  const branch = await openBranch();
  const lines = [
    { variantId: await branch.variant(COTTON, 40), qty: 1 },
    { variantId: await branch.variant(GAUZE, 40), qty: 1 },
  ];
  const students = await Promise.all(Array.from({ length: 40 }, () => branch.signIn()));

  const outcomes = await Promise.all(
    students.map((student, n) =>
      student.outcome(
        'POST /orders',
        orderOf(n % 2 ? lines : lines.toReversed(), `2027-01-10T1${2 + (n % 5)}:00:00+02:00`),
      ),
    ),
  );

  expect(outcomes).toEqual(Array(40).fill('ok'));
});

test("a repeat returns the first order even though it took the slot's last place", async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const variantId = await branch.variant(COTTON, 10);
  await (await branch.manager()).call('PUT /admin/slots', { body: { start: NOON, capacity: 1 } });
  const request = orderOf([{ variantId, qty: 2 }]);

  const orders = await Promise.all([1, 2, 3].map(() => student.call('POST /orders', request)));

  expect(new Set(orders.map((order) => order.code)).size).toBe(1);
  expect((await branch.stockOf(variantId)).reserved).toBe(2);
  expect(await branch.context.db.selectFrom('savedLists').select('id').execute()).toHaveLength(1);
});

test('an id reused with other contents shows the first order to its owner only', async () => {
  const branch = await openBranch();
  const [student, stranger] = [await branch.signIn(), await branch.signIn()];
  const variantId = await branch.variant(COTTON);
  const request = orderOf([{ variantId, qty: 2 }]);
  const { code } = await student.call('POST /orders', request);

  const changed = { body: { ...request.body, lines: [{ variantId, qty: 3 }] } };
  expect(await student.refused('POST /orders', changed)).toMatchObject({
    http: 409,
    error: 'id_reused',
    order: { code },
  });
  expect(await stranger.refused('POST /orders', request)).not.toHaveProperty('order');
});

test('all shortages are reported together and nothing is kept', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const [cotton, gauze] = [await branch.variant(COTTON, 3), await branch.variant(GAUZE, 0)];

  const refused = await student.refused(
    'POST /orders',
    orderOf([
      { variantId: cotton, qty: 5 },
      { variantId: gauze, qty: 1 },
    ]),
  );

  expect(refused.shortages).toEqual([
    { variantId: cotton, qty: 5, available: 3 },
    { variantId: gauze, qty: 1, available: 0 },
  ]);
  expect((await student.call('GET /orders')).orders).toEqual([]);
  expect(await branch.bookedAt(NOON)).toBe(0);
});

test('a sixth open order is refused, even in a race', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];

  const outcomes = await Promise.all(
    Array.from({ length: 7 }, () => student.outcome('POST /orders', orderOf(lines))),
  );

  expect(outcomes.sort()).toEqual([...Array(5).fill('ok'), 'too_many_open_orders', 'too_many_open_orders']);
});

test('repeated lines are summed before the limit of 99 is checked', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const line = { variantId: await branch.variant(COTTON), qty: 50 };

  expect(await student.refused('POST /orders', orderOf([line, line]))).toMatchObject({
    http: 400,
    error: 'invalid_input',
  });
});

test('a price that moved after Review makes no order until the new total is sent', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const variantId = await branch.variant(COTTON);
  const { body } = orderOf([{ variantId, qty: 2 }]);
  await reviseVariant(branch, variantId, { price: 120_00 });

  expect(
    await student.refused('POST /orders', { body: { ...body, expectedTotalEgp: '200.00' } }),
  ).toMatchObject({
    http: 409,
    error: 'price_changed',
    expectedTotalEgp: '200.00',
    totalEgp: '240.00',
    prices: [{ variantId, priceEgp: '120.00' }],
  });
  expect((await student.call('GET /orders')).orders).toEqual([]);
  expect(await student.call('POST /orders', { body: { ...body, expectedTotalEgp: '240.00' } })).toMatchObject(
    {
      id: body.id,
      totalEgp: '240.00',
    },
  );
});

test('open orders outlive a product that is renamed, repriced and deactivated; new ones are refused', async () => {
  const branch = await openBranch();
  const [student, manager] = [await branch.signIn(), await branch.manager()];
  const variantId = await branch.variant(COTTON, 10);
  const lines = [{ variantId, qty: 2 }];
  const first = await student.call('POST /orders', orderOf(lines));
  const second = await student.call('POST /orders', orderOf(lines));
  await reviseVariant(branch, variantId, { price: 999_00 });
  await reviseCatalog(branch, (tx) =>
    tx
      .updateTable('products')
      .set({ nameEn: 'Renamed', active: 0 })
      .where('item', '=', 'cotton-roll')
      .execute(),
  );

  const cancelled = await student.call('POST /orders/:id/cancel', { params: first });
  await branch.makeReady(second);
  const collected = await manager.call('PATCH /orders/:id/status', {
    params: second,
    body: { status: 'collected', cashReceived: '380.00' },
  });

  const frozen = [{ nameSnapshot: 'Cotton Rolls (500 pcs)', priceSnapshot: '190.00' }];
  expect(cancelled).toMatchObject({ status: 'cancelled', lines: frozen });
  expect(collected).toMatchObject({ status: 'collected', totalEgp: '380.00', lines: frozen });
  expect(await student.refused('POST /orders', orderOf(lines))).toMatchObject({
    error: 'discontinued',
    variantIds: [variantId],
  });
});
