import { describe, expect, test } from 'vitest';
import { faultsInBooks } from '../../test/books';
import { openBranch } from '../../test/branch';
import { COTTON, handOver, place, shortOf, statusOf } from '../../test/counter';

async function shelf(onHand: number) {
  const branch = await openBranch();
  const [manager, staff] = [await branch.manager(), await branch.signIn('staff')];
  const variantId = await branch.variant(COTTON, onHand);
  const move = (order, status) =>
    staff.call('PATCH /orders/:id/status', statusOf(order, status, { reason: 'Test' }));
  return {
    branch,
    manager,
    staff,
    variantId,
    move,
    order: (qty: number) => place(branch, [{ variantId, qty }]),
    count: (units: number) => manager.call('PUT /admin/stock', { body: { variantId, onHand: units } }),
    receive: (received: number) => manager.call('PUT /admin/stock', { body: { variantId, received } }),
    takeOut: (qty: number) => staff.call('POST /stock/take-out', { body: { variantId, qty, cause: 'sold' } }),
    missing: (order, qty: number) => staff.call('POST /orders/:id/short', shortOf(order, variantId, qty)),
    offSale: () => staff.call('POST /stock/off-sale', { body: { variantId } }),
    cancel: (order) => move(order, 'cancelled'),
    unpack: (params) => staff.call('POST /orders/:id/unpacked', { params }),
    level: async () => {
      expect(await faultsInBooks(branch.context.db)).toEqual([]);
      return branch.stockOf(variantId);
    },
  };
}

describe('missing units are written off once', () => {
  test('not after a count that found them gone, whatever arrives before the order ends', async () => {
    const { order, count, missing, receive, cancel, level } = await shelf(5);
    const five = await order(5);
    await count(0);
    await missing(five, 5);
    await receive(20);
    await cancel(five);
    expect(await level()).toEqual({ onHand: 20, reserved: 0, stock: 20 });
  });

  test('two orders share what one count found gone, and the rest is written off', async () => {
    const { branch, order, count, missing, receive, level } = await shelf(6);
    const [first, second] = [await order(3), await order(3)];
    await count(3);
    await missing(first, 2);
    await missing(second, 2);
    await receive(10);
    await handOver(branch, first);
    await handOver(branch, second);
    expect(await level()).toMatchObject({ onHand: 10, reserved: 0 });
  });

  test('not after they were sold over the counter', async () => {
    const { branch, order, takeOut, missing, receive, level } = await shelf(5);
    const four = await order(4);
    await takeOut(3);
    await missing(four, 2);
    await receive(10);
    await handOver(branch, four);
    expect(await level()).toMatchObject({ onHand: 10, reserved: 0 });
  });
});

describe('an empty shelf stays off sale', () => {
  test('when an order that was never picked is cancelled or changed, until a delivery', async () => {
    const { staff, branch, order, missing, offSale, cancel, receive, level } = await shelf(10);
    const [seen, cancelled, changed] = [await order(2), await order(3), await order(3)];
    await missing(seen, 2);
    expect((await offSale()).affectedOrders).toHaveLength(2);
    await cancel(cancelled);
    const lines = [{ variantId: await branch.variant('DS001-02', 3), qty: 3 }];
    await staff.call('PUT /orders/:id/lines', { params: changed, body: { lines } });
    expect(await level()).toMatchObject({ onHand: 0, stock: 0 });
    await receive(20);
    await cancel(seen);
    expect(await level()).toEqual({ onHand: 20, reserved: 0, stock: 20 });
  });

  test('until a packed bag comes back', async () => {
    const { branch, order, offSale, cancel, unpack, level } = await shelf(10);
    const packed = await branch.makeReady(await order(3));
    expect(await offSale()).toMatchObject({ onHand: 3, stock: 0, affectedOrders: [] });
    await cancel(packed);
    await unpack(packed);
    expect(await level()).toMatchObject({ onHand: 3, stock: 3 });
  });

  test('until a bag that was waiting is unpacked, unless a count has included it', async () => {
    const { branch, order, offSale, count, cancel, unpack, level } = await shelf(10);
    const bags = [await branch.makeReady(await order(3)), await branch.makeReady(await order(2))];
    for (const bag of bags) await cancel(bag);
    expect(await offSale()).toMatchObject({ stock: 0 });
    await unpack(bags[0]);
    await unpack(bags[0]);
    expect(await level()).toMatchObject({ stock: 3 });
    await count(5);
    await unpack(bags[1]);
    expect(await level()).toMatchObject({ stock: 5 });
  });
});

test('a count below what is reserved names the orders still to be picked, to manager and staff', async () => {
  const { branch, staff, variantId, order, count, missing } = await shelf(10);
  const [packed, waiting] = [await branch.makeReady(await order(1)), await order(2)];
  const queue = () => staff.call('GET /queue', { query: { status: 'placed' } });

  expect((await count(2)).affectedOrders).toMatchObject([{ code: waiting.code, qty: 2 }]);
  expect(await queue()).toMatchObject({ shortOfStock: [waiting.code], orders: [{ shortOfStock: true }] });
  expect((await staff.call('GET /queue/:id', { params: waiting })).shortages).toEqual([
    { variantId, lacking: 1 },
  ]);
  await missing(waiting, 1);
  expect((await queue()).shortOfStock).toEqual([]);
  expect((await count(0)).affectedOrders.map(({ code }) => code)).toContain(packed.code);
});

test('a count is refused if units have come or gone since it was begun', async () => {
  const { branch, manager, variantId, order, level } = await shelf(12);
  await handOver(branch, await order(5));
  const count = (seenOnHand: number) => ({ body: { variantId, onHand: 12, seenOnHand } });

  expect(await manager.refused('PUT /admin/stock', count(12))).toMatchObject({
    error: 'stock_moved',
    onHand: 7,
  });
  expect(await level()).toMatchObject({ onHand: 7 });
  expect(await manager.call('PUT /admin/stock', count(7))).toMatchObject({ onHand: 12 });
});

test('units are taken out with their cause, and never more than are on hand', async () => {
  const { branch, staff, variantId, order, takeOut } = await shelf(5);
  const { code } = await order(3);
  const expired = (qty: number) => ({ body: { variantId, qty, cause: 'expired' as const } });

  expect(await takeOut(2)).toMatchObject({ onHand: 3, affectedOrders: [] });
  expect(await staff.refused('POST /stock/take-out', expired(4))).toMatchObject({ http: 400, most: 3 });
  expect(await staff.call('POST /stock/take-out', expired(1))).toMatchObject({ affectedOrders: [{ code }] });
  const ledger = branch.context.db.selectFrom('stockLedger').where('actorId', '=', staff.profile.id);
  expect(await ledger.select(['cause', 'onHandChange']).orderBy('id').execute()).toEqual([
    { cause: 'sold', onHandChange: -2 },
    { cause: 'expired', onHandChange: -1 },
  ]);
});

test('a ticked line that grows is back on the pick list, also in a Ready order', async () => {
  const { branch, staff, variantId, order, missing, move } = await shelf(10);
  const toPick = async () => (await staff.call('GET /queue/pick-list')).lines;
  const [undone, grown] = [await order(3), await branch.makeReady(await order(1))];
  await move(undone, 'preparing');
  await missing(undone, 1);
  await staff.call('POST /orders/:id/picks', {
    params: undone,
    body: { variantIds: [variantId], picked: true },
  });
  expect(await toPick()).toEqual([]);

  expect((await missing(undone, 0)).lines).toMatchObject([{ picked: false }]);
  await staff.call('PUT /orders/:id/lines', { params: grown, body: { lines: [{ variantId, qty: 2 }] } });
  expect(await toPick()).toMatchObject([{ qty: 5, orders: 2 }]);
});
