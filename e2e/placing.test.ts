import { LANGUAGES, type Language } from '@dental/core/language';
import { MAX_OPEN_ORDERS } from '@dental/core/orders/status';
import { expect, test } from 'vitest';
import { NOON, openBranch, orderOf } from '../server/test/branch';
import { reviseVariant } from '../server/test/revise-catalog';
import {
  COTTON,
  keepInTheDark,
  openCart,
  ordersOf,
  reviewFor,
  savedCart,
  seesPass,
} from './support/ordering';

/** Two packs of cotton rolls at 100, on Review for noon. */
async function atReview(language: Language = 'en') {
  const branch = await openBranch();
  const account = await branch.signIn('student', { language });
  const cotton = await branch.variant(COTTON, 10);
  await reviseVariant(branch, cotton, { price: 100_00 });
  const lines = [{ variantId: cotton, qty: 2 }];
  const student = await openCart(branch, account, lines, { language });
  student.expectFailedRequest(/409|404|ERR_FAILED/);
  await reviewFor(student, '12:00');
  return { branch, account, student, cotton, lines, t: student.t, network: student.page.context() };
}

test('a double tap on Place order makes one order, and leaves no checkout to return to', async () => {
  const { account, student, t } = await atReview();

  await student.button(t('checkout.place')).dblclick();

  await seesPass(student);
  expect(await ordersOf(account)).toHaveLength(1);
  await student.open('pickup');
  await student.sees(t('cart.empty'));
});

test("the reply for a slot's last place is lost and the app restarts: it shows the first order, unasked", async () => {
  const { branch, account, student, cotton, t, network } = await atReview();
  await (await branch.manager()).call('PUT /admin/slots', { body: { start: NOON, capacity: 1 } });
  await network.route(`${branch.url}/orders/*`, (route) => route.abort());
  await network.route(`${branch.url}/orders`, (route) => route.fetch().then(() => route.abort()));

  await student.tap(t('checkout.place'));
  await student.sees(t('checkout.unanswered'));
  await student.look('review-unanswered');
  await student.page.goto('about:blank');
  await network.unrouteAll();
  await student.open();

  const orders = await ordersOf(account);
  await student.sees(t('orders.recovered'));
  await student.sees(orders[0].code);
  await student.look('order-recovered');
  expect(orders).toHaveLength(1);
  expect((await branch.stockOf(cotton)).reserved).toBe(2);
  expect((await account.call('GET /lists')).lists).toHaveLength(1);
  expect(await savedCart(student)).toEqual([]);
});

test('a request that never arrived says so, keeps the cart, and goes through on a retry', async () => {
  const { branch, account, student, lines, t, network } = await atReview();
  await network.route(`${branch.url}/orders`, (route) => route.abort());

  await student.tap(t('checkout.place'));

  await student.sees(t('checkout.lost'));
  await network.unrouteAll();
  await student.look('review-lost');
  expect(await savedCart(student)).toEqual(lines);
  await student.tap(t('common.retry'));
  await seesPass(student);
  expect(await ordersOf(account)).toHaveLength(1);
});

test('a reply that is lost once is asked for again, and the pass opens with no word of a failure', async () => {
  const { branch, account, student, t, network } = await atReview();
  await network.route(`${branch.url}/orders`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await student.tap(t('checkout.place'));

  await seesPass(student);
  await student.seesNo(t('orders.recovered'));
  expect(await ordersOf(account)).toHaveLength(1);
});

test('a request that arrives after it was given up opens its pass, and what was added since stays in the cart', async () => {
  const { branch, account, student, cotton, t, network } = await atReview();
  await network.route(`${branch.url}/orders`, (route) => route.abort());
  const sent = student.page.waitForRequest(`${branch.url}/orders`);
  await student.tap(t('checkout.place'));
  await student.sees(t('checkout.lost'));
  await student.tap(t('checkout.editCart'));
  await student.tap(/^One more/);

  const late = await account.call('POST /orders', { body: (await sent).postDataJSON() });

  await student.sees(t('orders.leftInCart'));
  await student.sees(late.code);
  await student.seesNo(t('checkout.lost'));
  expect(await ordersOf(account)).toHaveLength(1);
  expect(await savedCart(student)).toEqual([{ variantId: cotton, qty: 1 }]);
});

test.for(LANGUAGES)(
  'a price that moves from 100 to 120 shows 200 and 240, and waits for a yes (%s)',
  async (language) => {
    const { branch, account, student, cotton, t } = await atReview(language);
    const { price } = student.locale;
    await keepInTheDark(student);
    await reviseVariant(branch, cotton, { price: 120_00 });

    await student.tap(t('checkout.place'));

    await student.sees(t('checkout.oldToNew', { before: price(200_00), after: price(240_00) }));
    await student.look('review-prices');
    expect(await ordersOf(account)).toEqual([]);
    await student.tap(t('checkout.acceptPrices'));
    await student.tap(t('checkout.place'));
    await seesPass(student);
    expect(await ordersOf(account)).toMatchObject([{ totalEgp: '240.00' }]);
  },
);

test('stock that runs short at the last moment is named, and one tap lets the order through', async () => {
  const { branch, account, student, t } = await atReview();
  await keepInTheDark(student);
  await branch.variant(COTTON, 1);

  await student.tap(t('checkout.place'));

  await student.sees(t('cart.onlyAvailable', { available: 1 }));
  await student.sees(t('checkout.resolveFirst'));
  await student.look('review-short');
  expect(await student.button(t('checkout.place')).isDisabled()).toBe(true);
  await student.tap(t('cart.reduceAll'));
  await student.tap(t('checkout.place'));
  await seesPass(student);
  expect(await ordersOf(account)).toMatchObject([{ lines: [{ qty: 1 }] }]);
});

test('an item discontinued at the last moment is named, and leads to the cart', async () => {
  const { branch, student, cotton, lines, t } = await atReview();
  await keepInTheDark(student);
  await reviseVariant(branch, cotton, { active: 0 });

  await student.tap(t('checkout.place'));

  await student.sees(t('cart.discontinued'));
  await student.tap(t('checkout.seeSubstitutes'));
  await student.sees(student.button(t('cart.remove')));
  expect(await savedCart(student)).toEqual(lines);
});

test('a sixth open order is refused with the limit, and leads to the orders', async () => {
  const { account, student, cotton, lines, t } = await atReview();
  for (let n = 0; n < MAX_OPEN_ORDERS; n++)
    await account.call('POST /orders', orderOf([{ variantId: cotton, qty: 1 }]));

  await student.tap(t('checkout.place'));

  await student.sees('You have 5 open orders');
  await student.look('review-limit');
  await student.tap(t('checkout.seeOrders'));
  await student.sees(t('orders.group_placed'));
  expect(await savedCart(student)).toEqual(lines);
});
