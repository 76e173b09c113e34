import { expect, test } from 'vitest';
import { NOON, openBranch } from '../../test/branch';
import { COTTON, GAUZE, handOver, place, shortOf, statusOf } from '../../test/counter';
import { updateUser } from '../auth/users';
import { QUEUE_PAGE_SIZE } from './queue';

const at = (time: string, day = 10): string => `2027-01-${day}T${time}:00+02:00`;

async function shop() {
  const branch = await openBranch();
  const [cotton, gauze] = [await branch.variant(COTTON, 500), await branch.variant(GAUZE, 500)];
  const lines = [
    { variantId: cotton, qty: 2 },
    { variantId: gauze, qty: 1 },
  ];
  return { branch, staff: await branch.signIn('staff'), cotton, gauze, lines };
}

test('the queue is paged by slot, with counts for the whole tab and overdue flags', async () => {
  const { branch, staff, lines } = await shop();
  const placed = [];
  for (const time of ['16:00', '12:00', '15:00', '13:00', '14:00']) {
    for (let count = 0; count < 9; count++) placed.push(await place(branch, lines, { slot: at(time) }));
  }
  await branch.makeReady(placed[0]);
  branch.setTime(at('12:30'));

  const first = await staff.call('GET /queue', { query: { status: 'placed' } });
  const second = await staff.call('GET /queue', { query: { status: 'placed', after: first.next ?? '' } });

  expect(first.counts).toEqual({ placed: 44, preparing: 0, ready: 1, unpack: 0 });
  expect(first.slots.map(({ orders }) => orders)).toEqual([9, 9, 9, 9, 8]);
  expect([first.orders.length, second.next]).toEqual([QUEUE_PAGE_SIZE, null]);
  const all = [...first.orders, ...second.orders];
  const times = all.map((order) => order.slot.time);
  expect(times).toEqual([...times].sort());
  expect(new Set(all.map((order) => order.id)).size).toBe(44);
  expect(all.filter((order) => order.overdue).map((order) => order.slot.time)).toEqual(
    Array(9).fill('12:00'),
  );
});

test('lookup finds open and past orders by code, number or name, in any spelling', async () => {
  const { branch, staff, lines } = await shop();
  const customer = await branch.signIn('student', { name: 'أحمد عبد الرحمن' });
  const past = await handOver(branch, await place(branch, lines, { by: customer }));
  const open = await place(branch, lines, { by: customer });
  await place(branch, lines);
  const find = async (q: string) =>
    (await staff.call('GET /queue/lookup', { query: { q } })).orders.map(({ code }) => code);

  expect(
    await staff.call('GET /queue/lookup', { query: { q: ` ${past.code.toLowerCase()} ` } }),
  ).toMatchObject({
    isCode: true,
    orders: [{ id: past.id, status: 'collected' }],
  });
  const local = customer.identifier.slice(2);
  const inArabicDigits = local.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]);
  for (const q of [local, inArabicDigits, `002${local}`, 'احمد', 'عبدالرحمن', 'Ahmad Abdel Rahman'])
    expect(await find(q), q).toEqual([open.code, past.code]);
  for (const q of [local.slice(-4), 'اح']) expect(await find(q), q).toEqual([open.code]);
  for (const q of ['%', '_', "'; --", 'أحمد سمير', '01299999999']) expect(await find(q), q).toEqual([]);
});

test('lookup lists a slot’s orders as they were placed, also while one is being packed', async () => {
  const { branch, staff, lines, cotton } = await shop();
  const first = await place(branch, lines);
  branch.now += 1;
  const second = await place(branch, lines);
  await staff.call('PATCH /orders/:id/status', statusOf(first, 'preparing'));
  await staff.call('POST /orders/:id/picks', { params: first, body: { variantIds: [cotton], picked: true } });

  const { orders } = await staff.call('GET /queue/lookup', { query: { q: 'Test' } });
  expect(orders.map(({ code }) => code)).toEqual([first.code, second.code]);
});

test('a code scanned on to the end of an earlier search is found, unless the whole text matches something', async () => {
  const { branch, staff, lines } = await shop();
  const scanned = await place(branch, lines);
  const named = await place(branch, lines, { by: await branch.signIn('student', { name: 'Test Maheyn' }) });
  const find = (q: string) => staff.call('GET /queue/lookup', { query: { q } });
  await branch.context.db
    .updateTable('orders')
    .set({ code: 'MAHEYN' })
    .where('id', '=', scanned.id)
    .execute();

  for (const q of ['studentMAHEYN', '0101MAHEYN', 'طالبةشاثغى'])
    expect(await find(q), q).toMatchObject({ isCode: true, orders: [{ id: scanned.id }] });
  expect(await find('Test Maheyn')).toMatchObject({ isCode: false, orders: [{ id: named.id }] });
});

test('a name is not mistaken for the middle of an address', async () => {
  const { branch, staff, lines } = await shop();
  const { code, userId } = await place(branch, lines);
  await updateUser(branch.context.db, userId ?? '', { authId: 'student@mail.example' });
  const find = async (q: string) => (await staff.call('GET /queue/lookup', { query: { q } })).orders;

  expect(await find('Student@m')).toMatchObject([{ code }]);
  expect(await find('Mail')).toEqual([]);
});

test('ticks are kept on the server, for a colleague to go on with', async () => {
  const { branch, staff, lines, cotton } = await shop();
  const order = await place(branch, lines);
  const tick = (variantIds: number[]) => ({ params: order, body: { variantIds, picked: true } });
  expect(await staff.outcome('POST /orders/:id/picks', tick([cotton]))).toBe('wrong_status');
  await staff.call('PATCH /orders/:id/status', statusOf(order, 'preparing'));
  await staff.call('POST /orders/:id/picks', tick([cotton]));
  expect(await staff.outcome('POST /orders/:id/picks', tick([999_999]))).toBe('not_found');

  const colleague = await branch.manager();
  expect((await colleague.call('GET /queue/:id', { params: order })).lines).toMatchObject([
    { picked: true },
    { picked: false },
  ]);
  expect(await colleague.call('GET /queue', { query: { status: 'preparing' } })).toMatchObject({
    orders: [{ lineCount: 2, pickedCount: 1 }],
  });
});

test('the pick list sums what a day or a slot still needs', async () => {
  const { branch, staff, lines, cotton, gauze } = await shop();
  const [begun] = await Promise.all(
    [NOON, NOON, at('15:00'), at('12:00', 11)].map((slot) => place(branch, lines, { slot })),
  );
  await staff.call('PATCH /orders/:id/status', statusOf(begun, 'preparing'));
  await staff.call('POST /orders/:id/picks', { params: begun, body: { variantIds: [gauze], picked: true } });
  await staff.call('POST /orders/:id/short', shortOf(begun, cotton, 1));

  const day = await staff.call('GET /queue/pick-list');
  const slot = await staff.call('GET /queue/pick-list', { query: { slotStart: NOON } });

  expect(day).toMatchObject({
    date: '2027-01-10',
    orderCount: 3,
    lines: [
      { sku: COTTON, qty: 5 },
      { qty: 2, orders: 2 },
    ],
  });
  expect(slot).toMatchObject({ orderCount: 2, lines: [{ qty: 3 }, { qty: 1 }] });
  expect([day.placedIds.length, slot.placedIds.length, day.slots.length]).toEqual([2, 1, 3]);
});

test("a slot's slips are its orders that still need packing, oldest first", async () => {
  const { branch, staff, lines } = await shop();
  const first = await place(branch, lines);
  branch.setTime(at('09:01'));
  const second = await place(branch, lines);
  await branch.makeReady(await place(branch, lines));
  await place(branch, lines, { slot: at('15:00') });

  expect(await staff.call('GET /queue/slips', { query: { slotStart: NOON } })).toMatchObject({
    orders: [first, second].map(({ code, lines: ordered }) => ({ code, lines: ordered })),
  });
});

test("a day's slips come in pages, which skip no order when one is packed meanwhile", async () => {
  const { branch, staff, lines } = await shop();
  const placed = [];
  while (placed.length < QUEUE_PAGE_SIZE + 2)
    placed.push(await place(branch, lines, { slot: at(`${12 + (placed.length % 5)}:00`) }));

  const first = await staff.call('GET /queue/slips');
  await branch.makeReady(first.orders.at(-1));
  const second = await staff.call('GET /queue/slips', { query: { after: first.next ?? '' } });

  expect([first.orders.length, second.next]).toEqual([QUEUE_PAGE_SIZE, null]);
  const codesOf = (orders) => orders.map(({ code }) => code).sort();
  expect(codesOf([...first.orders, ...second.orders])).toEqual(codesOf(placed));
});

test('Start for all skips an order that was cancelled meanwhile, and starts each once', async () => {
  const { branch, staff, lines } = await shop();
  const student = await branch.signIn();
  const orders = await Promise.all([1, 2, 3].map(() => place(branch, lines, { by: student })));
  const orderIds = orders.map((order) => order.id);
  await student.call('POST /orders/:id/cancel', { params: orders[0] });

  const answers = await Promise.all(
    [orderIds, [...orderIds].reverse()].map((ids) =>
      staff.call('POST /queue/start', { body: { orderIds: ids } }),
    ),
  );

  expect(answers[0].started + answers[1].started).toBe(2);
  const views = await Promise.all(orders.map((params) => staff.call('GET /orders/:id', { params })));
  expect(views.map((view) => view.status)).toEqual(['cancelled', 'preparing', 'preparing']);
  expect(views[1].history).toMatchObject([{ kind: 'placed' }, { kind: 'preparing', by: 'Test staff' }]);
});
