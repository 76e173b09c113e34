import { expect, test } from 'vitest';
import { secondInstance } from '../../test/accounts';
import { NOON, openBranch, orderOf } from '../../test/branch';
import { Client } from '../../test/client';
import { Watcher } from '../../test/watcher';

const TODAY = '2027-01-10';

async function withCustomer() {
  const branch = await openBranch();
  const lines = [{ variantId: await branch.variant('DS001-01', 100), qty: 1 }];
  return { branch, lines, student: await branch.signIn(), manager: await branch.manager() };
}

test('12:00 can be booked at 10:00:00, and a second later 12:30 is offered', async () => {
  const { branch, student, lines } = await withCustomer();
  branch.setTime('2027-01-10T10:00:00+02:00');
  await student.call('POST /orders', orderOf(lines));
  branch.setTime('2027-01-10T10:00:01+02:00');
  expect(await student.refused('POST /orders', orderOf(lines))).toMatchObject({
    http: 409,
    error: 'slot_unavailable',
    earliest: { date: TODAY, time: '12:30' },
  });
  expect(await branch.bookedAt(NOON)).toBe(1);
});

test('a full slot leaves its neighbours open', async () => {
  const { manager, student, lines } = await withCustomer();
  await manager.call('PUT /admin/branch', { body: { slotCapacity: 1 } });
  const two = '2027-01-10T14:00:00+02:00';
  await student.call('POST /orders', orderOf(lines, two));
  const { slots } = await student.call('GET /slots');
  expect(
    ['13:30', '14:00', '14:30'].map((time) => slots.find((slot) => slot.time === time)?.bookable),
  ).toEqual([true, false, true]);
  expect(await student.outcome('POST /orders', orderOf(lines, two))).toBe('slot_full');
});

test('a polled week shows at once the clock, and what another instance has changed', async () => {
  const { branch, student, manager, lines } = await withCustomer();
  const elsewhere = new Client((await secondInstance(branch)).url, manager.token);
  const watcher = new Watcher();
  const noon = async () =>
    (await watcher.poll(student, 'GET /slots/week')).days[0]?.slots.find((slot) => slot.time === '12:00');

  branch.setTime('2027-01-10T10:00:00+02:00');
  expect(await noon()).toEqual(await noon());
  expect(watcher.status).toBe(304);
  await elsewhere.call('POST /orders', orderOf(lines));
  expect(await noon()).toMatchObject({ booked: 1 });
  await elsewhere.call('PUT /admin/branch', { body: { slotCapacity: 1 } });
  expect(await noon()).toMatchObject({ capacity: 1, bookable: false });
  await elsewhere.call('PUT /admin/slots', { body: { start: NOON, capacity: 2 } });
  expect(await noon()).toMatchObject({ capacity: 2, bookable: true });
  branch.now += 1;
  expect(await noon()).toMatchObject({ bookable: false });
  branch.setTime('2027-01-10T23:59:59+02:00');
  expect(await noon()).toMatchObject({ date: TODAY });
  branch.setTime('2027-01-11T00:00:00+02:00');
  expect(await noon()).toMatchObject({ date: '2027-01-11' });
});

test.for([
  ['2027-04-29T23:30:00+02:00', '04-29 04-30 05-01 05-02 05-03 05-04 05-05', ['13:00', '12:00']],
  ['2027-10-28T23:30:00+02:00', '10-28 10-29 10-30 10-31 11-01 11-02 11-03', ['12:00', '13:00']],
] as const)(
  'the week at %s has seven dates, and 15:00 moves with the clocks',
  async ([now, dates, inUtc]) => {
    const branch = await openBranch();
    branch.setTime(now);
    const { days } = await (await branch.signIn()).call('GET /slots/week');
    expect(days.map((day) => day.date.slice(5)).join(' ')).toBe(dates);
    expect(
      days.slice(0, 2).map((day) => day.slots.find((slot) => slot.time === '15:00')?.start.slice(11, 16)),
    ).toEqual(inUtc);
  },
);

test('Ramadan hours can be booked past midnight, under the date on which the slot starts', async () => {
  const { manager, student, lines } = await withCustomer();
  const spans = [{ open: '20:00', close: '01:00' }];
  await manager.call('PUT /admin/branch', {
    body: { exceptions: [{ date: TODAY, lastDate: '2027-01-12', spans }] },
  });
  const { slots } = await student.call('GET /slots', { query: { date: '2027-01-13' } });
  expect(slots.slice(0, 3).map((slot) => slot.time)).toEqual(['00:00', '00:30', '09:00']);
  expect(await student.outcome('POST /orders', orderOf(lines, '2027-01-13T00:30:00+02:00'))).toBe('ok');
  expect(await student.outcome('POST /orders', orderOf(lines, '2027-01-13T01:00:00+02:00'))).toBe(
    'slot_unavailable',
  );
  expect(await student.outcome('POST /orders', orderOf(lines, NOON))).toBe('slot_unavailable');
});

test('closing a day shows its bookings first, then keeps them until they are dealt with', async () => {
  const { manager, student, lines } = await withCustomer();
  const { id, code } = await student.call('POST /orders', orderOf(lines));
  const holiday = { exceptions: [{ date: TODAY, spans: [] }] };
  const stranded = {
    slots: [{ time: '12:00', reason: 'closed', orders: [{ code, customerName: 'Test student' }] }],
  };
  expect(await manager.call('POST /admin/branch/preview', { body: { branch: holiday } })).toMatchObject(
    stranded,
  );
  expect(await manager.call('GET /admin/branch/stranded')).toEqual({ slots: [] });

  await manager.call('PUT /admin/branch', { body: holiday });
  expect(await manager.call('GET /admin/branch/stranded')).toMatchObject(stranded);
  expect(
    await manager.call('POST /admin/branch/preview', { body: { branch: { phone: '03 1234567' } } }),
  ).toEqual({ slots: [] });
  await student.call('POST /orders/:id/cancel', { params: { id }, body: {} });
  expect(await manager.call('GET /admin/branch/stranded')).toEqual({ slots: [] });
});

test("a slot's own capacity outlasts the default, and lowering either keeps the bookings", async () => {
  const { manager, student, lines } = await withCustomer();
  await student.call('POST /orders', orderOf(lines));
  await student.call('POST /orders', orderOf(lines));
  const over = { slots: [{ reason: 'over_capacity', booked: 2, capacity: 1 }] };
  expect(
    await manager.call('POST /admin/branch/preview', { body: { slot: { start: NOON, capacity: 1 } } }),
  ).toMatchObject(over);
  await manager.call('PUT /admin/slots', { body: { start: NOON, capacity: 3 } });
  await manager.call('PUT /admin/branch', { body: { slotCapacity: 1 } });
  expect(await manager.call('GET /admin/branch/stranded')).toEqual({ slots: [] });
  expect(await manager.call('PUT /admin/slots', { body: { start: NOON, capacity: null } })).toMatchObject({
    booked: 2,
    bookable: false,
  });
  expect(await manager.call('GET /admin/branch/stranded')).toMatchObject(over);
});

test('changes to different parts made at once all stand; bad ones and other roles are refused', async () => {
  const { branch, manager } = await withCustomer();
  await Promise.all(
    [{ nameEn: 'Raml' }, { phone: '٠٣ ١٢٣٤٥٦٧' }, { slotCapacity: 4 }].map((body) =>
      manager.call('PUT /admin/branch', { body }),
    ),
  );
  for (const body of [
    { nameAr: ' ' },
    { phone: 'call us' },
    { slotCapacity: -1 },
    { weeklyHours: [[]] },
    { exceptions: [{ date: TODAY, lastDate: '2027-01-09', spans: [] }] },
    { exceptions: [{ date: TODAY, spans: [{ open: '09:00', close: '09:00' }] }] },
  ])
    expect(await manager.outcome('PUT /admin/branch', { body })).toBe('invalid_input');
  expect(
    await (await branch.signIn('staff')).outcome('PUT /admin/branch', { body: { slotCapacity: 9 } }),
  ).toBe('forbidden');
  expect(await manager.call('GET /branch')).toMatchObject({
    nameEn: 'Raml',
    nameAr: 'فرع الأزاريطة',
    phone: '03 1234567',
    slotCapacity: 4,
  });
});

test('a save with a stale stamp is refused, and changes nothing', async () => {
  const { manager } = await withCustomer();
  const { stamp } = await manager.call('GET /branch');
  const saved = await manager.call('PUT /admin/branch', {
    body: { exceptions: [{ date: TODAY, spans: [] }], stamp },
  });

  expect(await manager.outcome('PUT /admin/branch', { body: { exceptions: [], stamp } })).toBe(
    'edited_elsewhere',
  );
  expect(await manager.call('GET /branch')).toEqual(saved);
});

test("of two managers who change one slot's capacity at once, one is refused", async () => {
  const { branch, manager } = await withCustomer();
  const colleague = await branch.signIn('manager');
  const { slotCapacity: seenCapacity } = await manager.call('GET /branch');
  const outcomes = await Promise.all(
    [manager, colleague].map((who, capacity) =>
      who.outcome('PUT /admin/slots', { body: { start: NOON, capacity, seenCapacity } }),
    ),
  );

  expect(outcomes.toSorted()).toEqual(['edited_elsewhere', 'ok']);
  const { slots } = await manager.call('GET /slots');
  expect(slots.find(({ time }) => time === '12:00')?.capacity).toBe(outcomes.indexOf('ok'));
});
