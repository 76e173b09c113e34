import { screen, waitFor } from '@testing-library/react-native';
import { api } from '@/data/api';
import { cartLines } from '@/data/cart';
import { locale, openApp, placeOrder, sees, signInAs, t, tap, tapTab } from './support/app';

async function linesOf({ id }) {
  return (await api('GET /orders/:id', { params: { id } })).lines;
}

test('a Placed order takes one more of a line', async () => {
  await signInAs('student');
  const order = await placeOrder();
  await openApp(`/order/${order.id}`);
  await tap(t('editOrder.title'));
  await tap(t('common.increase', { name: locale.name(order.lines[0]) }));
  await tap(t('editOrder.save'));

  await sees(t('orders.changed'));
  expect(await linesOf(order)).toMatchObject([{ qty: 2 }]);
});

test('checkout adds a kit to the order that is open, and empties the cart', async () => {
  await signInAs('student');
  const order = await placeOrder();
  await openApp();
  await tap(t('kits.add'));
  await tapTab(t('tabs.cart'));
  await tap(t('cart.choosePickup'));
  await tap(new RegExp(t('editOrder.addCartHelp')));
  await tap(t('editOrder.save'));

  await screen.findByLabelText(t('orders.qr'));
  expect((await linesOf(order)).length).toBeGreaterThan(20);
  await waitFor(() => expect(cartLines()).toEqual([]));
});
