import { addDays } from '@dental/core/calendar';
import { expect, test } from 'vitest';
import { NOON, openBranch, orderOf } from '../server/test/branch';
import {
  COTTON,
  earliestSlot,
  openCart,
  ordersOf,
  reviewFor,
  savedCart,
  seesPass,
  slotAt,
} from './support/ordering';

test("acceptance check 6: of two users booking a slot's last place at once, one sees Slot just filled", async () => {
  const branch = await openBranch();
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
  await (await branch.manager()).call('PUT /admin/slots', { body: { start: NOON, capacity: 2 } });
  await (await branch.signIn()).call('POST /orders', orderOf(lines));
  const accounts = [await branch.signIn(), await branch.signIn()];
  const phones = await Promise.all(accounts.map((account) => openCart(branch, account, lines)));
  for (const phone of phones) phone.expectFailedRequest(/409/);
  await Promise.all(phones.map((phone) => reviewFor(phone, '12:00')));

  await Promise.all(phones.map((phone) => phone.tap('Place order')));

  await expect.poll(() => branch.bookedAt(NOON)).toBe(2);
  const [winner, loser] = (await ordersOf(accounts[0])).length > 0 ? phones : phones.toReversed();
  await seesPass(winner);
  await loser.sees(loser.control('heading', loser.t('checkout.pickupTitle')));
  await loser.sees('Slot just filled, choose another');
  await loser.look('pickup-filled');
  expect(await slotAt(loser, '12:00').isDisabled()).toBe(true);
  expect(await savedCart(loser)).toEqual(lines);
  expect(await branch.bookedAt(NOON)).toBe(2);
  await loser.tap(earliestSlot(loser));
  await loser.tap('Place order');
  await seesPass(loser);
});

test('12:00, chosen at 09:55 and sent at 10:00:01, is refused; 12:30 is offered and the cart is kept', async () => {
  const branch = await openBranch();
  branch.setTime('2027-01-10T09:55:00+02:00');
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
  const student = await openCart(branch, await branch.signIn(), lines);
  const { t, locale } = student;
  student.expectFailedRequest(/409/);
  await reviewFor(student, '12:00');

  branch.setTime('2027-01-10T10:00:01+02:00');
  await student.tap(t('checkout.place'));

  await student.sees(earliestSlot(student).filter({ hasText: locale.time('12:30') }));
  await student.sees(t('checkout.gone'));
  expect(await savedCart(student)).toEqual(lines);
});

test('in Arabic, today is the rightmost of seven days, and closed, full and nearly full are marked', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const exceptions = [
    { date: '2027-01-12', spans: [] },
    { date: '2027-01-13', spans: [{ open: '09:00', close: '09:30' }] },
  ];
  await manager.call('PUT /admin/branch', { body: { ...(await manager.call('GET /branch')), exceptions } });
  await manager.call('PUT /admin/slots', { body: { start: '2027-01-13T09:00:00+02:00', capacity: 0 } });
  await manager.call('PUT /admin/slots', { body: { start: NOON, capacity: 3 } });
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
  const account = await branch.signIn('student', { language: 'ar' });
  await account.call('POST /orders', orderOf(lines));
  const student = await openCart(branch, account, lines, { language: 'ar' });
  const { t, locale } = student;

  await student.tap(t('cart.choosePickup'));

  await student.sees(slotAt(student, '12:00').filter({ hasText: t('checkout.placesLeft', { left: 2 }) }));
  await student.sees('فرع الأزاريطة');
  await student.look('pickup-marks');
  expect(await slotAt(student, '10:30').isDisabled()).toBe(true);
  const days = await student
    .control('radiogroup', t('checkout.day'))
    .getByRole('radio')
    .evaluateAll((boxes) => boxes.map((box) => ({ label: box.ariaLabel, x: box.getBoundingClientRect().x })));
  expect(days.toSorted((a, b) => b.x - a.x).map((day) => day.label)).toEqual([
    locale.day('2027-01-10'),
    locale.day('2027-01-11'),
    locale.list([locale.day('2027-01-12'), t('checkout.closed')]),
    locale.list([locale.day('2027-01-13'), t('checkout.full')]),
    ...['14', '15', '16'].map((day) => locale.day(`2027-01-${day}`)),
  ]);
});

test.for([
  ['2027-04-29', '2027-04-30T12:00:00.000Z'],
  ['2027-10-28', '2027-10-29T13:00:00.000Z'],
])(
  'on %s the day strip runs through the clock change, on a phone set to another zone',
  async ([today, threePmTomorrow]) => {
    const branch = await openBranch();
    branch.setTime(`${today}T18:00:00+02:00`);
    const account = await branch.signIn();
    const student = await openCart(branch, account, [{ variantId: await branch.variant(COTTON), qty: 1 }]);
    const { t, locale } = student;

    await student.tap(t('cart.choosePickup'));
    await student.tap(student.control('radio', locale.day(addDays(today, 1))));

    const days = student.control('radiogroup', t('checkout.day')).getByRole('radio');
    expect(await days.evaluateAll((boxes) => boxes.map((box) => box.ariaLabel?.split(',')[0]))).toEqual(
      Array.from({ length: 7 }, (_, n) => locale.day(addDays(today, n))),
    );
    await student.tap(slotAt(student, '15:00'));
    await student.tap(t('checkout.review'));
    await student.tap(t('checkout.place'));
    await seesPass(student);
    expect(await ordersOf(account)).toMatchObject([{ slotStart: threePmTomorrow }]);
  },
);
