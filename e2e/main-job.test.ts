import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
import { openBranch } from '../server/test/branch';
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
  await student.tap(student.control('radio', locale.time('12:00')));
  await student.look('pickup');
  await student.tap(t('checkout.review'));
  await student.look('review');
  await student.tap(t('checkout.place'));
  await student.sees(student.control('img', t('orders.qr')));
  await student.look('order');

  const account = await branch.signIn('staff');
  const [order] = (await account.call('GET /queue', { query: { status: 'placed' } })).orders;
  const staff = await openPhone(branch, { language, account });
  await staff.sees(order.code);
  await staff.look('queue');
  await staff.tap(new RegExp(order.code));
  await staff.tap(t('counter.start'));
  await student.sees(t('status.preparing'));
  await staff.tap(t('counter.ready'));
  await student.sees(t('status.ready'));
  await staff.tap(t('counter.cash'));
  await staff.look('cash');
  await staff.tap(t('counter.collect'));
  await student.sees(t('status.collected'));
  expect(await account.call('GET /orders/:id', { params: order })).toMatchObject({
    cashReceived: order.totalEgp,
  });
});
