import { leftToRight } from '@dental/core/language';
import { screen } from '@testing-library/react-native';
import { api } from '@/data/api';
import { openApp, placeOrder, sees, signInAs, t, tap, tapTab, type } from './support/app';

test('a student orders the year kit, gets a pass, and cancels', async () => {
  await signInAs('student');
  await openApp();
  await tap(t('kits.add'));
  await tapTab(t('tabs.cart'));
  await tap(t('cart.choosePickup'));
  await tap(new RegExp(t('checkout.earliest')));
  await tap(t('checkout.place'));
  await screen.findByLabelText(t('orders.qr'));
  await tap(t('orders.cancel'));
  await tap(t('orders.confirmCancel'));
  await sees(t('status.cancelled'));

  const { orders } = await api('GET /orders', { query: {} });
  expect(orders).toMatchObject([{ status: 'cancelled', lines: { length: 31 } }]);
});

test('a kit is opened from the Kits tab and added', async () => {
  await signInAs('student');
  await openApp('/kits');
  await tap(t('kits.details'));
  await tap(t('kits.addSelected'));

  await sees(t('cart.added', { items: t('common.items', { count: 31 }) }));
});

test('an order is moved to another time from Orders', async () => {
  await signInAs('dentist');
  const { code } = await placeOrder();
  await openApp('/orders');
  await tap(new RegExp(code));
  await tap(t('checkout.changeTime'));
  await tap(new RegExp(t('checkout.earliest')));
  await tap(t('orders.move'));

  await sees(t('orders.rescheduled'));
});

test('a misspelt search opens the shade asked for, which is added to the cart', async () => {
  await signInAs('dentist');
  await openApp('/search');
  await type(t('search.title'), 'compozit a3');
  await tap(new RegExp(leftToRight('A3')));
  await screen.findByRole('radio', { name: leftToRight('A3'), checked: true });
  await tap(t('browse.add'));

  await sees(t('browse.inCart', { qty: 1 }));
});

test('a group is opened from Home', async () => {
  await signInAs('dentist');
  await openApp();
  await tap(/Endodontics|علاج الجذور/);

  await sees(/Hand Files|فايلات يدوية/);
});
