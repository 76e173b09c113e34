import { describe, expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { COTTON, handOver, place, setPrice, shortOf, statusOf } from '../../test/counter';

const SHORT = 'POST /orders/:id/short';

async function orderOfFour(onHand = 10) {
  const branch = await openBranch();
  const manager = await branch.manager();
  const variantId = await branch.variant(COTTON, onHand);
  const order = await place(branch, [{ variantId, qty: 4 }]);
  return {
    branch,
    manager,
    variantId,
    order,
    count: (units: number) => branch.variant(COTTON, units),
    short: (qty: number, reason?: 'declined') => manager.call(SHORT, shortOf(order, variantId, qty, reason)),
    collect: async () => (await handOver(branch, order)) && branch.stockOf(variantId),
  };
}

test('a short is an absolute number, changes the total at once, and cannot pass the quantity', async () => {
  const branch = await openBranch();
  const [student, staff] = [await branch.signIn(), await branch.signIn('staff')];
  const variantId = await branch.variant(COTTON, 10);
  await setPrice(branch, variantId, 33_35);
  const order = await place(branch, [{ variantId, qty: 3 }], { by: student });

  const totals = [];
  for (const qty of [1, 1, 2])
    totals.push((await staff.call(SHORT, shortOf(order, variantId, qty))).totalEgp);

  expect(totals).toEqual(['66.70', '66.70', '33.35']);
  expect(await staff.refused(SHORT, shortOf(order, variantId, 4))).toMatchObject({ http: 400, most: 3 });
  expect(await staff.refused(SHORT, shortOf(order, variantId, 2, 'declined'))).toMatchObject({ most: 1 });
  expect(await student.call('GET /orders/:id', { params: order })).toMatchObject({ totalEgp: '33.35' });
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 3, stock: 7 });
});

test('an order with nothing left cannot become Ready, and an ended one takes no short', async () => {
  const { manager, order, variantId, short } = await orderOfFour();
  await manager.call('PATCH /orders/:id/status', statusOf(order, 'preparing'));
  await short(4);
  expect(await manager.outcome('PATCH /orders/:id/status', statusOf(order, 'ready'))).toBe('wrong_status');
  await manager.call('PATCH /orders/:id/status', statusOf(order, 'cancelled', { reason: 'Sold out' }));
  expect(await manager.outcome(SHORT, shortOf(order, variantId, 0))).toBe('wrong_status');
});

describe('when the order ends', () => {
  test('missing units are written off and declined ones go back on sale', async () => {
    const { short, collect } = await orderOfFour();
    await short(2);
    await short(1, 'declined');
    expect(await collect()).toEqual({ onHand: 7, reserved: 0, stock: 7 });
  });

  test('a short that was undone costs nothing', async () => {
    const { short, collect } = await orderOfFour();
    await short(3);
    expect(await short(0)).toMatchObject({ totalEgp: '760.00' });
    expect(await collect()).toMatchObject({ onHand: 6, reserved: 0 });
  });

  test('missing units are written off by a cancellation too', async () => {
    const { branch, manager, order, variantId, short } = await orderOfFour();
    await short(3);
    await manager.call('PATCH /orders/:id/status', statusOf(order, 'cancelled', { reason: 'Sold out' }));
    expect(await branch.stockOf(variantId)).toMatchObject({ onHand: 7, reserved: 0 });
  });

  test('units that a later count has seen are not written off again; those marked after it are', async () => {
    const { short, count, collect } = await orderOfFour();
    await short(1);
    await count(9);
    await short(2);
    expect(await collect()).toMatchObject({ onHand: 6, reserved: 0 });
  });

  test('on hand stops at 0 after a count of 1, three missing and one collected', async () => {
    const { short, count, collect } = await orderOfFour();
    await count(1);
    await short(3);
    expect(await collect()).toEqual({ onHand: 0, reserved: 0, stock: 0 });
  });

  test('a variant taken off sale ends at 0, and the ledger agrees', async () => {
    const { branch, variantId, short, collect } = await orderOfFour();
    const staff = await branch.signIn('staff');
    await short(3);
    const level = await staff.call('POST /stock/off-sale', { body: { variantId } });
    expect(level).toMatchObject({ onHand: 1, reserved: 4, stock: 0 });
    expect(await collect()).toEqual({ onHand: 0, reserved: 0, stock: 0 });
    const ledger = await branch.context.db
      .selectFrom('stockLedger')
      .selectAll()
      .where('variantId', '=', variantId)
      .execute();
    expect(ledger.reduce((sum, row) => sum + row.onHandChange, 0)).toBe(0);
    expect(ledger).toContainEqual(
      expect.objectContaining({ cause: 'off_sale', onHandChange: -9, actorId: staff.profile.id }),
    );
  });
});
