import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { COTTON, GAUZE, handOver, place, setPrice, shortOf, statusOf } from '../../test/counter';

const STATUS = 'PATCH /orders/:id/status';

async function oneOrder() {
  const branch = await openBranch();
  const student = await branch.signIn();
  const variantId = await branch.variant(COTTON, 10);
  const order = await place(branch, [{ variantId, qty: 1 }], { by: student });
  return { branch, student, variantId, order, manager: await branch.manager() };
}

test('four orders for the last four units can all be collected', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 4);
  const orders = await Promise.all([1, 2, 3, 4].map(() => place(branch, [{ variantId, qty: 1 }])));
  await Promise.all(orders.map((order) => handOver(branch, order)));
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 0, reserved: 0, stock: 0 });
});

test('a 500 order shorted to 430 is 430 on the order and on the closing sheet', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const [cotton, gauze] = [await branch.variant(COTTON, 5), await branch.variant(GAUZE, 5)];
  await setPrice(branch, cotton, 430_00);
  await setPrice(branch, gauze, 70_00);
  const order = await place(
    branch,
    [cotton, gauze].map((variantId) => ({ variantId, qty: 1 })),
  );
  await manager.call('POST /orders/:id/short', shortOf(order, gauze, 1));
  await branch.makeReady(order);

  expect(await manager.refused(STATUS, statusOf(order, 'collected'))).toMatchObject({ http: 400 });
  expect(
    await manager.refused(STATUS, statusOf(order, 'collected', { cashReceived: '500.00' })),
  ).toMatchObject({
    error: 'cash_mismatch',
    totalEgp: '430.00',
  });
  expect(await manager.call(STATUS, statusOf(order, 'collected', { cashReceived: '٤٣٠' }))).toMatchObject({
    cashReceived: '430.00',
  });
  expect(await manager.call('GET /closing')).toMatchObject({
    cashEgp: '430.00',
    differenceEgp: '0.00',
    shorts: [{ code: order.code, sku: GAUZE, missingQty: 1, valueEgp: '70.00' }],
  });
});

test('cash taken at 22:30 UTC belongs to the next Cairo day', async () => {
  const { branch, manager, order } = await oneOrder();
  branch.setTime('2027-01-10T22:30:00Z');
  await handOver(branch, order);
  expect(await manager.call('GET /closing', { query: { date: '2027-01-10' } })).toMatchObject({
    collected: [],
  });
  expect(await manager.call('GET /closing')).toMatchObject({ date: '2027-01-11', cashEgp: '190.00' });
});

test('five confirmations at once make one payment, and a colleague sees who took it and when', async () => {
  const { branch, manager, order, variantId } = await oneOrder();
  const worker = await branch.signIn('staff');
  await branch.makeReady(order);

  const collect = statusOf(order, 'collected', { cashReceived: order.totalEgp });
  const outcomes = await Promise.all([1, 2, 3, 4, 5].map(() => worker.outcome(STATUS, collect)));

  expect(outcomes.sort()).toEqual(['ok', ...Array(4).fill('wrong_status')]);
  expect(await branch.stockOf(variantId)).toMatchObject({ onHand: 9, reserved: 0 });
  const { history } = await manager.call('GET /queue/:id', { params: order });
  expect(history.filter(({ kind }) => kind === 'collected')).toMatchObject([
    { by: 'Test staff', when: { time: '09:00' } },
  ]);
});

test('the closing sheet splits cash by worker, and lists differences, no-shows and cancellations', async () => {
  const { branch, manager, order, variantId } = await oneOrder();
  const worker = await branch.signIn('staff');
  const another = () => place(branch, [{ variantId, qty: 2 }]);
  const [second, third, unclaimed, dropped] = await Promise.all([another(), another(), another(), another()]);
  await handOver(branch, order, { by: worker, cashReceived: '185.50', cashNote: 'No coins' });
  await handOver(branch, second, { by: worker });
  await handOver(branch, third);
  await branch.makeReady(unclaimed);
  branch.setTime('2027-01-10T13:00:00+02:00');
  await worker.call(STATUS, statusOf(unclaimed, 'no_show', { customerConfirmed: true }));
  await worker.call(STATUS, statusOf(dropped, 'cancelled', { reason: 'Sold out' }));

  const sheet = await manager.call('GET /closing');

  expect(sheet).toMatchObject({
    totalEgp: '950.00',
    cashEgp: '945.50',
    differenceEgp: '-4.50',
    noShows: [{ code: unclaimed.code, by: 'Test staff' }],
    cancelled: [{ code: dropped.code, reason: 'Sold out' }],
  });
  expect(sheet.workers).toHaveLength(2);
  expect(sheet.workers).toContainEqual({ name: 'Test staff', orders: 2, cashEgp: '565.50' });
  expect(sheet.collected.filter((row) => row.cashNote)).toMatchObject([
    { code: order.code, cashNote: 'No coins' },
  ]);
});

test('a correction keeps both amounts, and stays on the day of collection', async () => {
  const { branch, manager, student, order } = await oneOrder();
  const correction = { params: order, body: { cashReceived: '190', note: 'One zero too many' } };
  expect(await manager.outcome('POST /orders/:id/cash', correction)).toBe('wrong_status');
  await handOver(branch, order, { cashReceived: '1900', cashNote: 'Typed in a hurry' });
  branch.setTime('2027-01-11T10:00:00+02:00');

  await manager.call('POST /orders/:id/cash', correction);
  await manager.call('POST /orders/:id/cash', correction);

  const corrections = [{ from: '1900.00', to: '190.00', note: 'One zero too many', by: 'Test manager' }];
  expect(await manager.call('GET /closing', { query: { date: '2027-01-10' } })).toMatchObject({
    cashEgp: '190.00',
    collected: [{ corrections }],
  });
  expect(await manager.call('GET /queue/:id', { params: order })).toMatchObject({ corrections });
  expect(JSON.stringify(await student.call('GET /orders/:id', { params: order }))).not.toMatch(
    /hurry|zero|manager/,
  );
});
