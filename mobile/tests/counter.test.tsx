import { screen, waitFor } from '@testing-library/react-native';
import { api } from '@/data/api';
import { openApp, placeOrder, sees, signInAs, t, tap, type } from './support/app';

async function startedOrder() {
  await signInAs('dentist');
  const order = await placeOrder();
  await signInAs('staff');
  await api('PATCH /orders/:id/status', { params: { id: order.id }, body: { status: 'preparing' } });
  return { ...order, current: () => api('GET /orders/:id', { params: { id: order.id } }) };
}

async function pickCottonRolls() {
  await type(t('search.title'), 'DS002-01');
  await tap(/Cotton Rolls \(50 |رولات قطن \(50 /);
}

test('staff tick a line, and swap it for another size', async () => {
  const { id, lines, current } = await startedOrder();
  await openApp(`/counter/${id}`);
  await tap(t('counter.tickAll'));
  await waitFor(async () => expect((await current()).lines).toMatchObject([{ picked: true }]));

  await tap(new RegExp(t('counter.editLine', { name: '' })));
  await tap(t('counter.replaceTab'), 'tab');
  await tap(new RegExp(t('goods.samePrice')), 'radio');

  await sees(t('counter.picked', { done: 0, all: 1 }));
  expect((await current()).lines[0].variantId).not.toBe(lines[0].variantId);
});

test('staff add an item to an order', async () => {
  const { id, current } = await startedOrder();
  await openApp(`/counter/${id}`);
  await tap(t('goods.addItem'));
  await pickCottonRolls();
  await tap(t('goods.addToOrder'));

  await sees(t('counter.picked', { done: 0, all: 2 }));
  expect((await current()).lines[1].sku).toBe('DS002-01');
});

test('staff take a damaged unit out of stock', async () => {
  await signInAs('staff');
  await openApp();
  await tap(t('goods.takeOut'));
  await pickCottonRolls();
  await tap(t('goods.cause_damaged'), 'radio');
  await tap(t('goods.takeOutConfirm'));

  await sees(t('goods.takenOut', { units: 1, left: '' }));
  expect(screen.queryByText(t('goods.takeOutConfirm'))).toBeNull();
});
