import { LANGUAGES, type Language } from '@dental/core/language';
import { amendmentsOf } from '@dental/core/orders/amendments';
import { expect, test } from 'vitest';
import { amendmentWords } from '../mobile/components/orders/amendment-words';
import { openBranch } from '../server/test/branch';
import { COAT_M, COTTON, GAUZE, place, setPrice, statusOf } from '../server/test/counter';
import { openCart, ordersOf, savedCart, seesPass, slotAt } from './support/ordering';
import { openPhone } from './support/phone';

const MONDAY_NOON = '2027-01-11T12:00:00+02:00';

async function withOrder(language: Language) {
  const branch = await openBranch();
  const [account, manager] = [await branch.signIn('student', { language }), await branch.manager()];
  const [cotton, gauze, coat] = await Promise.all(
    [COTTON, GAUZE, COAT_M].map((sku) => branch.variant(sku, 10)),
  );
  const lines = [
    { variantId: cotton, qty: 3 },
    { variantId: gauze, qty: 1 },
  ];
  const order = await place(branch, lines, { by: account, slot: MONDAY_NOON });
  const openPass = () => openPhone(branch, { account, language, path: `order/${order.id}` });
  return { branch, account, manager, order, cotton, gauze, coat, openPass };
}

test.for(LANGUAGES)(
  'a student changes a Placed order, until the branch starts on it (%s)',
  async (language) => {
    const { account, manager, order, cotton, coat, openPass } = await withOrder(language);
    const phone = await openPass();
    const { t, locale } = phone;
    const [cottonName, gauzeName] = order.lines.map(locale.name);
    await seesPass(phone);
    await phone.look('order-placed');
    await phone.tap(t('editOrder.title'));
    await phone.tap(t('common.increase', { name: cottonName }));
    await phone.tap(t('common.remove', { name: gauzeName }));
    await phone.tap(t('editOrder.add'));
    await phone.page.getByRole('dialog').locator('input').fill(COAT_M);
    await phone.tap(
      phone.page
        .getByRole('dialog')
        .getByRole('button', { name: /Coat|بالطو/ })
        .first(),
    );
    await phone.tap(t('search.choose'));
    await phone.sees(t('editOrder.new'));
    await phone.look('edit-order');
    await phone.button(t('editOrder.save')).dblclick();

    await phone.sees(t('orders.changed'));
    await phone.text(t('orders.changed')).scrollIntoViewIfNeeded();
    await phone.look('order-changed');
    expect(await ordersOf(account)).toMatchObject([
      {
        code: order.code,
        history: { length: 2 },
        lines: [
          { variantId: cotton, qty: 4 },
          { variantId: coat, qty: 1 },
        ],
      },
    ]);

    await phone.tap(t('editOrder.title'));
    await manager.call('PATCH /orders/:id/status', statusOf(order, 'preparing'));
    await phone.sees(t('editOrder.tooLate'));
  },
);

test.for(LANGUAGES)(
  'checkout adds the cart to an open order, and keeps what it cannot take (%s)',
  async (language) => {
    const { branch, account, order, cotton, gauze, coat } = await withOrder(language);
    await setPrice(branch, gauze, 99_00);
    const cart = [cotton, gauze, coat].map((variantId) => ({ variantId, qty: 2 }));
    const phone = await openCart(branch, account, cart, { language });
    const { t, locale } = phone;
    await phone.tap(t('cart.choosePickup'));
    const offer = phone.text(t('editOrder.addCart', { slot: locale.slot(order.slot) }));
    await phone.sees(offer);
    await phone.look('pickup-add-to-order');
    await phone.tap(offer);
    await phone.sees(t('editOrder.limit_repriced'));
    await phone.look('edit-order-cart');
    await phone.tap(t('cart.reduceAll'));
    await phone.tap(t('editOrder.save'));

    await seesPass(phone);
    expect((await ordersOf(account)).map(({ lines }) => lines.map(({ qty }) => qty))).toEqual([[5, 1, 2]]);
    expect(await savedCart(phone)).toEqual([{ variantId: gauze, qty: 2 }]);
  },
);

test('a cart whose addition got no reply is added once, and leaves the cart after a restart', async () => {
  const { branch, account, order, coat } = await withOrder('en');
  const phone = await openCart(branch, account, [{ variantId: coat, qty: 2 }], {
    path: `edit-order/${order.id}?add=cart`,
  });
  phone.expectFailedRequest(/ERR_/);
  await phone.sees(phone.t('editOrder.new'));
  await phone.page.context().route('**/orders/**', async (route) => {
    if (route.request().method() === 'PUT') await route.fetch();
    await route.abort();
  });
  await phone.tap(phone.t('editOrder.save'));
  await expect.poll(async () => (await ordersOf(account))[0].lines).toHaveLength(3);
  await phone.page.goto('about:blank');
  await phone.page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await phone.open();

  await expect.poll(() => savedCart(phone)).toEqual([]);
  expect((await ordersOf(account))[0].lines[2]).toMatchObject({ variantId: coat, qty: 2 });
});

test.for(LANGUAGES)("the pass and its timeline spell out the branch's changes (%s)", async (language) => {
  const { branch, manager, order, cotton, coat, openPass } = await withOrder(language);
  const lines = [...order.lines, { variantId: coat, qty: 2 }];
  await manager.call('PUT /orders/:id/lines', {
    params: order,
    body: { lines, insteadOf: cotton, missingQty: 3 },
  });
  const changed = await branch.makeReady(order);
  const phone = await openPass();
  const { t, locale } = phone;
  const [replaced, missing] = amendmentsOf(changed).map((amendment) => amendmentWords(locale, amendment));

  await phone.sees(
    t('orders.revised', { before: locale.price(order.totalEgp), after: locale.price(changed.totalEgp) }),
  );
  await phone.sees(missing);
  await phone.look('order-replaced');
  await phone.text(t('orders.changedByBranch')).scrollIntoViewIfNeeded();
  expect(await phone.text(replaced).count()).toBe(2);
  await phone.look('order-replaced-timeline');
});

test.for(LANGUAGES)(
  'a closed day shows on the pass, Pickup and Profile, and the bag is moved (%s)',
  async (language) => {
    const { branch, account, manager, order, openPass } = await withOrder(language);
    const exceptions = [
      { date: '2027-01-10', spans: [{ open: '10:00', close: '01:00' }] },
      { date: '2027-01-11', lastDate: '2027-01-13', spans: [] },
    ];
    await manager.call('PUT /admin/branch', { body: { exceptions } });
    await branch.makeReady(order);
    const phone = await openPass();
    const { t, locale } = phone;
    const closedDays = `${locale.day('2027-01-11')} – ${locale.day('2027-01-13')}: ${t('branch.closed')}`;

    const until = locale.slot({ date: '2027-01-14', time: '21:00' });
    await phone.sees(t('orders.slotClosed', { slot: locale.slot(order.slot), until }));
    await phone.sees(closedDays);
    await phone.look('order-slot-closed');
    await phone.tap(t('orders.chooseAnother'));
    await phone.tap(phone.control('radio', locale.list([locale.day('2027-01-11'), t('checkout.closed')])));
    await phone.sees(t('branch.closedAfterLateNight'));
    await phone.look('reschedule-holiday');
    await phone.tap(phone.control('radio', locale.day('2027-01-14')));
    await phone.tap(slotAt(phone, '10:00'));
    await phone.tap(t('orders.move'));
    await seesPass(phone);
    await phone.seesNo(t('orders.chooseAnother'));
    expect(await ordersOf(account)).toMatchObject([{ status: 'ready', slot: { date: '2027-01-14' } }]);

    await phone.open('profile');
    await phone.tap(t('profile.branch'));
    await phone.sees(closedDays);
    await phone.look('profile-hours');
  },
);
