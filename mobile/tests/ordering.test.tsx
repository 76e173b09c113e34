import { leftToRight } from '@dental/core/language';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { api } from '@/data/api';
import { locale, openApp, placeOrder, sees, signInAs, t, tap, tapTab, type } from './support/app';

const GLOVES = /Gloves|قفازات/;
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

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

test('a cart that was left empty shows the kit added from its shortcut', async () => {
  await signInAs('student');
  await openApp('/cart');
  await tap(t('cart.browseKits'));
  await tap(t('kits.add'));
  await tapTab(t('tabs.cart'));

  await sees(t('cart.choosePickup'));
});

test("Review leads back to the cart's question about a size", async () => {
  await signInAs('student');
  await openApp('/kits');
  await tap(new RegExp(t('kits.addNamed', { title: '.*(Year 1|أولى)' })));
  await tapTab(t('tabs.cart'));
  await tap(t('cart.choosePickup'));
  await tap(new RegExp(t('checkout.earliest')));
  await tap(t('cart.changeSize'));
  await tap(locale.label('Women S'), 'radio');

  await sees(t('cart.sizeSaved', { size: locale.label('Women S') }));
});

test('a kit is opened from the Kits tab and added, asks before it is added again, and is saved as a list', async () => {
  await signInAs('student');
  await openApp('/kits');
  await tap(t('kits.details'));
  await tap(t('kits.addSelected'));

  await sees(t('cart.added', { items: t('common.items', { count: 31 }) }));
  await tap(t('kits.addAgain'));
  await sees(t('kits.againQuestion'));
  await tap(t('common.cancel'));
  await tap(t('cart.view'));
  await tap(t('lists.saveCart'));
  await type(t('lists.name'), 'Term one');
  await tap(t('common.save'));
  await sees(t('lists.saved'));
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

test('a second search replaces the first, and the cart tab speaks the count of what was added', async () => {
  await signInAs('dentist');
  await openApp();
  await tap(t('search.placeholder'));
  await type(t('search.title'), 'gloves');
  await sees(GLOVES);
  await type(t('search.title'), 'tropicalgin');
  await tap(new RegExp(t('browse.addNamed', { name: '.*Zhermack' })));
  await waitFor(() => expect(screen.queryAllByText(GLOVES, { includeHiddenElements: true })).toHaveLength(0));

  const cart = t('browse.cart', { count: 1 });
  await tap(cart);
  await sees(/Tropicalgin|تروبيكالجين/);
  expect(screen.getByRole(TAB_ROLE, { name: cart, selected: true })).toBeOnTheScreen();
});

test('a group is opened from Home', async () => {
  await signInAs('dentist');
  await openApp();
  await tap(/Endodontics|علاج الجذور/);

  await sees(/Hand Files|فايلات يدوية/);
});
