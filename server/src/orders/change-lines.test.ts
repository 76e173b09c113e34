import type { Order } from '@dental/core/api/orders';
import { amendmentsOf } from '@dental/core/orders/amendments';
import type { Line } from '@dental/core/orders/lines';
import { expect, test } from 'vitest';
import { faultsInBooks } from '../../test/books';
import { NOON, openBranch } from '../../test/branch';
import { COAT_M, COTTON, GAUZE, handOver, place, setPrice, shortOf, statusOf } from '../../test/counter';

const CHANGE = 'PUT /orders/:id/lines';

const linesOf = (quantities: Record<number, number>): Line[] =>
  Object.entries(quantities).map(([variantId, qty]) => ({ variantId: Number(variantId), qty }));

/** Three of `a` at 100 and one of `b` at 50 are ordered, and `c` costs 70. Ten of each are on hand. */
async function placedOrder() {
  const branch = await openBranch();
  const [student, staff] = [await branch.signIn(), await branch.signIn('staff')];
  const [a, b, c] = await Promise.all([COTTON, GAUZE, COAT_M].map((sku) => branch.variant(sku, 10)));
  for (const [variantId, price] of [
    [a, 100_00],
    [b, 50_00],
    [c, 70_00],
  ])
    await setPrice(branch, variantId, price);
  const order = await place(branch, linesOf({ [a]: 3, [b]: 1 }), { by: student });
  const to = (quantities: Record<number, number>, rest = {}) => ({
    params: { id: order.id },
    body: { lines: linesOf(quantities), ...rest },
  });
  return { branch, student, staff, order, a, b, c, to };
}

const spelt = (order: Order) =>
  amendmentsOf(order).map(({ kind, qty, item, insteadOf }) => [kind, qty, item.sku, insteadOf?.sku]);

test('a customer adds, removes and changes lines, and keeps the code, the slot and the frozen prices', async () => {
  const { branch, student, order, a, b, c, to } = await placedOrder();
  await setPrice(branch, a, 120_00);

  const changed = await student.call(CHANGE, to({ [a]: 2, [c]: 4 }, { expectedTotalEgp: '480.00' }));

  expect(changed).toMatchObject({ code: order.code, slotStart: order.slotStart, totalEgp: '480.00' });
  expect(changed.lines).toMatchObject([
    { variantId: a, qty: 2, priceSnapshot: '100.00' },
    { variantId: c, qty: 4, priceSnapshot: '70.00' },
  ]);
  expect(await Promise.all([a, b, c].map(async (id) => (await branch.stockOf(id)).stock))).toEqual([
    8, 10, 6,
  ]);
  expect(await branch.bookedAt(NOON)).toBe(1);
  expect(changed.history.at(-1)).toMatchObject({ kind: 'changed', byBranch: false });
  expect(spelt(changed)).toEqual([]);
  expect(await student.call(CHANGE, to({ [a]: 2, [c]: 4 }))).toEqual(changed);
});

test('the saved list of an order follows its customer’s changes, unless they have named it', async () => {
  const { student, a, c, to } = await placedOrder();
  await student.call(CHANGE, to({ [a]: 3, [c]: 1 }));
  const { lists } = await student.call('GET /lists');
  expect(lists.map(({ lines }) => lines)).toEqual([linesOf({ [a]: 3, [c]: 1 })]);

  await student.call('PATCH /lists/:id', { params: lists[0], body: { name: 'Term 1' } });
  await student.call(CHANGE, to({ [a]: 1 }));
  expect((await student.call('GET /lists')).lists.map(({ lines }) => lines.length).sort()).toEqual([1, 2]);
});

test('a refused change leaves the order and the stock as they were', async () => {
  const { branch, student, order, a, b, c, to } = await placedOrder();
  const { db } = branch.context;

  expect(await student.refused(CHANGE, to({ [a]: 11, [c]: 12 }))).toMatchObject({
    error: 'stock_short',
    shortages: [
      { variantId: a, qty: 11, available: 10 },
      { variantId: c, qty: 12, available: 10 },
    ],
  });
  expect(await student.refused(CHANGE, to({ [c]: 1 }, { expectedTotalEgp: '60.00' }))).toMatchObject({
    error: 'price_changed',
    totalEgp: '70.00',
  });
  await setPrice(branch, a, 90_00);
  expect(await student.outcome(CHANGE, to({ [a]: 4 }))).toBe('price_changed');
  await db.updateTable('variants').set({ active: 0 }).where('id', '=', b).execute();
  expect(await student.outcome(CHANGE, to({ [b]: 2 }))).toBe('discontinued');
  expect(await student.outcome(CHANGE, to({}))).toBe('invalid_input');
  expect(await student.outcome(CHANGE, to({ [a]: 3, [c]: 1 }, { insteadOf: a, missingQty: 1 }))).toBe(
    'forbidden',
  );
  expect(await (await branch.signIn()).outcome(CHANGE, to({ [a]: 1 }))).toBe('not_found');

  expect(await student.call('GET /orders/:id', { params: order })).toEqual(order);
  expect(await branch.stockOf(a)).toEqual({ onHand: 10, reserved: 3, stock: 7 });
  expect(await student.outcome(CHANGE, to({ [a]: 2, [b]: 1 }))).toBe('ok');
});

test('a change that races Start is either in the order that staff start, or refused', async () => {
  const { branch, staff, a } = await placedOrder();
  await branch.variant(COTTON, 100);
  for (let round = 0; round < 8; round += 1) {
    const by = await branch.signIn();
    const order = await place(branch, linesOf({ [a]: 1 }), { by });
    const change = () => by.outcome(CHANGE, { params: order, body: { lines: linesOf({ [a]: 2 }) } });
    const start = () => staff.call('PATCH /orders/:id/status', statusOf(order, 'preparing'));
    const [outcome, started] =
      round % 2
        ? await Promise.all([change(), start()])
        : await Promise.all([start(), change()]).then(([s, o]) => [o, s] as const);

    expect([outcome, started.lines[0].qty]).toBeOneOf([
      ['ok', 2],
      ['wrong_status', 1],
    ]);
    expect((await by.call('GET /orders/:id', { params: order })).lines).toEqual(started.lines);
  }
  expect(await faultsInBooks(branch.context.db)).toEqual([]);
});

test('changes to different lines both stand, and one to a line that has changed since is refused', async () => {
  const { student, staff, order, a, b, c, to } = await placedOrder();
  await staff.call(CHANGE, to({ [a]: 3, [b]: 2 }, { seen: order }));

  expect(await student.outcome(CHANGE, to({ [a]: 3 }, { seen: order }))).toBe('edited_elsewhere');
  const both = await student.call(
    CHANGE,
    to({ [a]: 3, [b]: 1, [c]: 1 }, { seen: order, expectedTotalEgp: '420.00' }),
  );
  expect(both).toMatchObject({ totalEgp: '470.00', lines: linesOf({ [a]: 3, [b]: 2, [c]: 1 }) });

  await staff.call('POST /orders/:id/short', shortOf(order, a, 1));
  expect(await student.outcome(CHANGE, to({ [a]: 2, [b]: 1 }, { seen: order }))).toBe('edited_elsewhere');
});

test('staff replace missing units in one call, which are written off once, and the customer may decline', async () => {
  const { branch, student, staff, order, a, b, c, to } = await placedOrder();
  const replace = { seen: order, insteadOf: a, missingQty: 2 };

  await staff.call(CHANGE, to({ [a]: 3, [b]: 1, [c]: 2 }, { ...replace, expectedTotalEgp: '290.00' }));
  expect(await staff.outcome(CHANGE, to({ [a]: 3, [b]: 3 }, replace))).toBe('edited_elsewhere');
  expect(spelt(await student.call('GET /orders/:id', { params: order }))).toEqual([
    ['replaced', 2, COAT_M, COTTON],
  ]);

  const declined = await staff.call('POST /orders/:id/short', shortOf(order, c, 2, 'declined'));
  expect(spelt(declined)).toEqual([['missing', 2, COTTON, undefined]]);
  expect(await handOver(branch, order)).toMatchObject({ cashReceived: '150.00' });
  expect([await branch.stockOf(a), await branch.stockOf(c)]).toMatchObject([{ onHand: 7 }, { onHand: 10 }]);
});

test('taking out a line with missing units writes them off, and one line for another is a replacement', async () => {
  const { branch, staff, order, a, b, c, to } = await placedOrder();
  await staff.call('POST /orders/:id/short', shortOf(order, a, 2));

  const changed = await staff.call(CHANGE, to({ [b]: 1, [c]: 3 }));

  expect(spelt(changed)).toEqual([['replaced', 3, COAT_M, COTTON]]);
  expect(await branch.stockOf(a)).toEqual({ onHand: 8, reserved: 0, stock: 8 });
  expect(await faultsInBooks(branch.context.db)).toEqual([]);
});

test('a ticked line that grows is to be picked again, and an ended order takes no change', async () => {
  const { staff, order, a, b, to } = await placedOrder();
  await staff.call('PATCH /orders/:id/status', statusOf(order, 'preparing'));
  await staff.call('POST /orders/:id/picks', { params: order, body: { variantIds: [a, b], picked: true } });

  const { lines } = await staff.call(CHANGE, to({ [a]: 2, [b]: 2 }));
  expect(lines.map(({ picked }) => picked)).toEqual([true, false]);
  await staff.call('POST /orders/:id/cancel', { params: order, body: { reason: 'Test' } });
  expect(await staff.refused(CHANGE, to({ [a]: 1 }))).toMatchObject({
    error: 'wrong_status',
    status: 'cancelled',
  });
});
