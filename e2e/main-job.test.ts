import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
import { openBranch } from '../server/test/branch';
import { collectOrder, markReady, openAtCounter, startOrder } from './support/counter';
import { earliestSlot, ordersOf, savedCart, seesPass, slotAt } from './support/ordering';
import { openPhone } from './support/phone';
import { signInOnScreen } from './support/sign-in';

test.for(LANGUAGES)('a new student orders the year kit and staff hand it over (%s)', async (language) => {
  const branch = await openBranch();
  const student = await openPhone(branch, { language });
  const { t, locale } = student;
  await signInOnScreen(student, branch, '٠١٢١٢٣٤٥٦٧٨');
  await student.field(t('account.name')).fill('Test student');
  await student.tap(student.control('radio', studyYearName(locale, 2)));
  await student.look('welcome');
  await student.tap(t('account.continue'));
  await student.tap(t('kits.add'));
  await student.look('home');
  await student.tapTab(t('tabs.cart'));
  await student.look('cart');
  await student.tap(t('cart.choosePickup'));
  await student.tap(slotAt(student, '12:00'));
  await student.look('pickup');
  await student.tap(t('checkout.review'));
  await student.look('review');
  await student.tap(t('checkout.place'));
  await seesPass(student);
  await student.look('order');

  const account = await branch.signIn('staff', { language });
  const [order] = (await account.call('GET /queue', { query: { status: 'placed' } })).orders;
  const staff = await openPhone(branch, { language, account });
  await openAtCounter(staff, order);
  await startOrder(staff);
  await markReady(staff);
  await collectOrder(staff);
  await student.sees(t('orders.paid'));
  await student.look('order-collected');
  expect(await account.call('GET /orders/:id', { params: order })).toMatchObject({
    status: 'collected',
    cashReceived: order.totalEgp,
  });
});

test('from Home, a kit in the right size is ordered in six taps', async () => {
  const branch = await openBranch();
  const account = await branch.signIn('student', { studyYear: 1 });
  const student = await openPhone(branch, { account });
  const { t } = student;

  await student.tap(t('kits.add'));
  await student.tapTab(t('tabs.cart'));
  await student.tap(student.control('radio', /Women S/));
  await student.tap(t('cart.choosePickup'));
  await student.tap(earliestSlot(student));
  await student.tap(t('checkout.place'));
  await seesPass(student);

  expect(student.taps).toBe(6);
  const [order] = await ordersOf(account);
  expect(order.slot.time).toBe('11:00');
  expect(order.lines.map((line) => line.label)).toContain('Women S');
  expect(await savedCart(student)).toEqual([]);
  expect((await account.call('GET /lists')).lists).toHaveLength(1);
});
