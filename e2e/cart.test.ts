import { LANGUAGES, leftToRight } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { reviseVariant } from '../server/test/revise-catalog';
import { COTTON, openCart, ordersOf, reviewFor, savedCart, seesPass } from './support/ordering';
import { openPhone } from './support/phone';
import { isWithinReach } from './support/reach';
import { cartTab } from './support/shop';

const COTTON_NAME = { name: 'Cotton Rolls (500 pcs)' };

test('acceptance check 7: with a stock of 3, a quantity of 5 disables Place order and shows the 3', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 3);
  const student = await openCart(branch, await branch.signIn(), [{ variantId, qty: 1 }]);
  const { t } = student;

  await student.field(t('common.quantityOf', COTTON_NAME)).fill('5');

  await student.sees('Only 3 available');
  expect(await student.button('Place order').isDisabled()).toBe(true);
  await student.tap(t('cart.reduceTo', { available: 3 }));
  expect(await student.button(t('cart.choosePickup')).isEnabled()).toBe(true);
  expect(await savedCart(student)).toEqual([{ variantId, qty: 3 }]);
});

test.for(LANGUAGES)(
  'short lines are swapped for another brand or reduced all at once (%s)',
  async (language) => {
    const branch = await openBranch();
    const [gloves, otherGloves] = [await branch.variant('IC004-03', 0), await branch.variant('IC005-03', 10)];
    const [cotton, gauze] = [await branch.variant(COTTON, 2), await branch.variant('DS006-01')];
    await reviseVariant(branch, gauze, { active: 0 });
    const lines = [gloves, cotton, gauze].map((variantId) => ({ variantId, qty: 3 }));
    const student = await openCart(branch, await branch.signIn('student', { language }), lines, { language });
    const { t, locale } = student;

    await student.sees(t('cart.overStock', { items: t('common.items', { count: 2 }) }));
    await student.sees(t('cart.noLongerSold', { items: t('common.items', { count: 1 }) }));
    await student.sees(t('cart.dearer', { price: locale.price('150.00') }));
    await student.look('cart-short');
    await student.tap(t('cart.swapFor', { brand: leftToRight('Top Glove') }));
    await student.tap(t('cart.showShort'));
    await student.sees(t('cart.discontinued'));
    await student.look('cart-discontinued');
    await student.tap(t('cart.reduceAll'));

    await student.sees(student.button(t('cart.choosePickup')));
    await student.sees(t('cart.removed', { name: '' }).trim());
    expect(await savedCart(student)).toEqual([
      { variantId: otherGloves, qty: 3 },
      { variantId: cotton, qty: 2 },
    ]);
  },
);

test('a removed line comes back in its place with Undo, and the cart survives a restart', async () => {
  const branch = await openBranch();
  const lines = [
    { variantId: await branch.variant(COTTON), qty: 4 },
    { variantId: await branch.variant('DS006-01'), qty: 1 },
  ];
  const student = await openCart(branch, await branch.signIn(), lines);
  const { t } = student;

  await student.tap(/^Cotton Rolls/);
  await student.look('cart-line');
  await student.tap(t('cart.remove'));
  expect(await savedCart(student)).toEqual(lines.slice(1));
  await student.tap(t('common.undo'));
  await student.tap(t('common.increase', COTTON_NAME));
  await student.page.reload();

  await student.sees(student.locale.price('950.00'));
  expect(await savedCart(student)).toEqual([{ ...lines[0], qty: 5 }, lines[1]]);
});

test('offline, Review and the cart both keep their lines and disable Place order', async () => {
  const branch = await openBranch();
  const student = await openCart(branch, await branch.signIn(), [
    { variantId: await branch.variant(COTTON), qty: 1 },
  ]);
  const { t } = student;
  student.expectFailedRequest(/ERR_INTERNET_DISCONNECTED/);
  await reviewFor(student, '12:00');

  await student.page.context().setOffline(true);

  await student.sees(t('common.offline'));
  expect(await student.button(t('checkout.place')).isDisabled()).toBe(true);
  await student.tap(t('checkout.editCart'));
  await student.sees(student.control('heading', t('cart.title')));
  await student.sees(COTTON_NAME.name);
  expect(await student.button(t('checkout.place')).isDisabled()).toBe(true);
  await student.look('cart-offline');
});

test("a line that the catalog lacks isn't counted, and after a reload Back retraces the checkout", async () => {
  const branch = await openBranch();
  const lines = [await branch.variant(COTTON), 999_999].map((variantId) => ({ variantId, qty: 1 }));
  const student = await openCart(branch, await branch.signIn(), lines);
  const { t } = student;
  await reviewFor(student, '12:00');

  await student.page.reload();
  await student.tap(t('common.back'));
  await student.sees(student.control('heading', t('checkout.pickupTitle')));
  await student.tap(t('common.back'));

  await student.sees(student.control('heading', t('cart.title')));
  await student.sees(cartTab(student, 1));
  expect(await savedCart(student)).toEqual(lines);
});

test('a line stays under the thumb when it is counted past its stock, until Show brings it to the top', async () => {
  const branch = await openBranch();
  const lines = [await branch.variant('DS006-01', 9), await branch.variant(COTTON, 1)].map((variantId) => ({
    variantId,
    qty: 1,
  }));
  const student = await openCart(branch, await branch.signIn(), lines);
  const more = student.button(student.t('common.increase', COTTON_NAME));
  const top = async () => (await more.boundingBox())?.y ?? NaN;
  const before = await top();

  await student.tap(more);
  await student.sees('Only 1 available');
  expect(await top()).toBe(before);
  await student.tap(student.t('cart.showShort'));
  await expect.poll(top).toBeLessThan(before);
});

test('a price that rises on the Cart shows old and new, and is still to be accepted after a restart', async () => {
  const branch = await openBranch();
  const [account, variantId] = [await branch.signIn(), await branch.variant(COTTON, 9)];
  await reviseVariant(branch, variantId, { price: 100_00 });
  const student = await openCart(branch, account, [{ variantId, qty: 2 }]);
  const { t } = student;
  const { price } = student.locale;
  await student.sees(price(200_00));

  await reviseVariant(branch, variantId, { price: 120_00 });
  await student.page.reload();

  await student.sees(t('cart.repriced', { before: price(100_00), after: price(120_00) }));
  await student.look('cart-repriced');
  await reviewFor(student, '12:00');
  await student.sees(t('checkout.oldToNew', { before: price(200_00), after: price(240_00) }));
  await student.tap(t('checkout.acceptPrices'));
  await student.tap(t('checkout.place'));
  await seesPass(student);
  expect(await ordersOf(account)).toMatchObject([{ totalEgp: '240.00' }]);
});

test.for(LANGUAGES)(
  'a phone shows six lines of a kit and of its cart, which is saved as a list (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('student', { studyYear: 1, language });
    const student = await openPhone(branch, { account, language, viewport: { width: 390, height: 844 } });
    const { t } = student;
    const steppers = student.field(new RegExp(`^${t('common.quantityOf', { name: '' })}`));
    const inReach = async () =>
      (await Promise.all((await steppers.all()).map(isWithinReach))).filter(Boolean).length;

    await student.tap(t('kits.details'));
    await expect.poll(inReach).toBeGreaterThanOrEqual(6);
    await student.look('kit-lines');
    await student.tap(t('kits.addSelected'));
    await student.tap(t('cart.view'));
    await student.sees(student.button(t('cart.choosePickup')));
    await expect.poll(inReach).toBeGreaterThanOrEqual(6);
    await student.look('cart-lines');

    await student.tap(t('lists.saveCart'));
    await student.field(t('lists.name')).fill('Term one');
    await student.tap(t('common.save'));
    await student.sees(t('lists.saved'));
    const [list] = (await account.call('GET /lists')).lists;
    expect(list.lines).toEqual(await savedCart(student));
  },
);

test('six lines show, though one has sold out and offers a substitute', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const [{ items }] = (await manager.call('GET /kits', { query: { year: 2 } })).kits;
  await manager.call('PUT /admin/stock', { body: { variantId: items[0].variantId, onHand: 0 } });
  const student = await openCart(branch, await branch.signIn(), items, {
    viewport: { width: 390, height: 844 },
  });
  const { t } = student;

  await student.sees(t('cart.swap'));
  await student.look('cart-sold-out');
  // The sold-out line has no stepper.
  const sixth = student.field(new RegExp(`^${t('common.quantityOf', { name: '' })}`)).nth(4);
  expect(await isWithinReach(sixth)).toBe(true);
});
