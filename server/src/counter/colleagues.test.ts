import { MAX_LOOKUP_RESULTS } from '@dental/core/api/counter';
import { expect, test } from 'vitest';
import { NOON, openBranch } from '../../test/branch';
import { COTTON, GAUZE, handOver, place, shortOf, statusOf } from '../../test/counter';

const STATUS = 'PATCH /orders/:id/status';
const at = (time: string, day = 10): string => `2027-01-${day}T${time}:00+02:00`;

async function counter() {
  const branch = await openBranch();
  const [cotton, gauze] = [await branch.variant(COTTON, 500), await branch.variant(GAUZE, 500)];
  const lines = [
    { variantId: cotton, qty: 3 },
    { variantId: gauze, qty: 1 },
  ];
  const [staff, colleague] = [await branch.signIn('staff'), await branch.signIn('staff')];
  const customer = await branch.signIn('student', { name: 'هيثم السيد' });
  const order = await place(branch, lines, { by: customer });
  return { branch, staff, colleague, customer, cotton, gauze, lines, order };
}

test('a late Start does not take a Ready order back', async () => {
  const { branch, staff, order } = await counter();
  await branch.makeReady(order);
  const start = statusOf(order, 'preparing', { seenStatus: 'placed' });
  expect(await staff.refused(STATUS, start)).toMatchObject({ error: 'wrong_status', status: 'ready' });
});

test('Ready and the handover are refused for a bag that has changed since it was seen', async () => {
  const { staff, colleague, cotton, lines, order } = await counter();
  await staff.call(STATUS, statusOf(order, 'preparing'));
  await colleague.call('POST /orders/:id/short', shortOf(order, cotton, 1));
  expect(await staff.outcome(STATUS, statusOf(order, 'ready', { seenLines: lines }))).toBe('line_changed');

  await staff.call(STATUS, statusOf(order, 'ready'));
  const cash = { seenLines: lines, cashReceived: order.totalEgp };
  expect(await staff.outcome(STATUS, statusOf(order, 'collected', cash))).toBe('line_changed');
});

test.for([{ date: '2027-01-10' }, { slotStart: NOON }])(
  'Start all leaves out an order that has moved out of %o',
  async (shown) => {
    const { branch, staff, customer, lines, order } = await counter();
    const stayed = await place(branch, lines);
    await customer.call('POST /orders/:id/reschedule', {
      params: order,
      body: { slotStart: at('12:00', 11) },
    });

    const body = { ...shown, orderIds: [order.id, stayed.id] };
    expect(await staff.call('POST /queue/start', { body })).toEqual({ started: 1 });
    expect(await staff.call('GET /queue/:id', { params: order })).toMatchObject({ status: 'placed' });
  },
);

test("the undo of a short leaves a colleague's later change", async () => {
  const { staff, colleague, cotton, order } = await counter();
  const [seen] = (await staff.call('POST /orders/:id/short', shortOf(order, cotton, 1))).lines;
  await colleague.call('POST /orders/:id/short', shortOf(order, cotton, 2));

  const undo = { params: order, body: { variantId: cotton, shortQty: 0, seen } };
  expect(await staff.outcome('POST /orders/:id/short', undo)).toBe('line_changed');
  expect((await staff.call('GET /queue/:id', { params: order })).lines[0].missingQty).toBe(2);
});

test('a late tick is left out for a line that has changed or gone, and kept for the others', async () => {
  const { staff, colleague, cotton, gauze, lines, order } = await counter();
  await staff.call(STATUS, statusOf(order, 'preparing'));
  await colleague.call('POST /orders/:id/short', shortOf(order, cotton, 1));

  const body = {
    variantIds: [cotton, gauze, 999],
    picked: true,
    seenLines: [...lines, { variantId: 999, qty: 1 }],
  };
  const answer = await staff.call('POST /orders/:id/picks', { params: order, body });
  expect(answer.lines).toMatchObject([{ picked: false }, { picked: true }]);
});

test('two workers with one name are told apart', async () => {
  const { branch, staff, colleague, lines, order } = await counter();
  await handOver(branch, order, { by: staff });
  await handOver(branch, await place(branch, lines), { by: colleague });

  expect((await colleague.call('GET /queue/:id', { params: order })).statusSetBy).toBe(staff.profile.id);
  const { workers } = await staff.call('GET /closing');
  expect(new Set(workers.map(({ name }) => name)).size).toBe(2);
});

test("an order names its customer's other open orders", async () => {
  const { branch, staff, customer, lines, order } = await counter();
  await handOver(branch, await place(branch, lines, { by: customer }));
  const second = await place(branch, lines, { by: customer, slot: at('15:00') });
  await place(branch, lines, { slot: at('16:00') });

  expect((await staff.call('GET /queue/:id', { params: order })).otherBags).toMatchObject([
    { code: second.code },
  ]);
  const { orders } = await staff.call('GET /queue', { query: { status: 'placed' } });
  expect(orders.map(({ otherBags }) => otherBags)).toEqual([1, 1, 0]);
});

test('lookup says when a name only sounds alike, and when it has more than it shows', async () => {
  const { branch, staff, lines, order } = await counter();
  const find = (q: string) => staff.call('GET /queue/lookup', { query: { q } });
  await handOver(branch, order);
  expect(await find('Haitham El Sayed')).toMatchObject({ orders: [{ id: order.id, soundsAlike: true }] });
  expect(await find('هيثم')).toMatchObject({ orders: [{ soundsAlike: false }], hasMore: false });

  for (let count = 0; count <= MAX_LOOKUP_RESULTS; count += 1)
    await place(branch, lines, { slot: at(`${13 + (count % 3)}:00`) });
  expect(await find('student')).toMatchObject({ orders: { length: MAX_LOOKUP_RESULTS }, hasMore: true });
});

test("a device's copies are today's and tomorrow's open orders, with a version that follows each change", async () => {
  const { branch, staff, cotton, lines, order } = await counter();
  const tomorrow = await place(branch, lines, { slot: at('20:30', 11) });
  await place(branch, lines, { slot: at('09:00', 12) });
  await handOver(branch, await place(branch, lines));
  const versions = async () => (await staff.call('GET /queue/versions')).orders;

  const seen = [await versions()];
  await staff.call('POST /queue/start', { body: { orderIds: [order.id] } });
  seen.push(await versions());
  await staff.call('POST /orders/:id/picks', { params: order, body: { variantIds: [cotton], picked: true } });
  seen.push(await versions());

  expect(seen[2].map(({ id }) => id)).toEqual([order.id, tomorrow.id]);
  expect(new Set(seen.flat().map(({ id, version }) => id + version)).size).toBe(4);
  const { orders } = await staff.call('GET /queue/copies', { query: { ids: `${order.id},${tomorrow.id}` } });
  expect(orders).toEqual(expect.arrayContaining(seen[2].map((copy) => expect.objectContaining(copy))));
});
