import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../server/test/branch';
import { COTTON, openCart, savedCart } from './support/ordering';
import { openPhone } from './support/phone';
import { isWithinReach } from './support/reach';
import { productCards } from './support/shop';

test('a new phone shows the next pickup, and not an order whose day has gone by', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const order = () => orderOf([{ variantId, qty: 1 }]).body;
  const variantId = await branch.variant(COTTON);
  const past = await account.call('POST /orders', { body: order() });
  const next = await account.call('POST /orders', {
    body: { ...order(), slotStart: '2027-01-13T12:00:00+02:00' },
  });
  branch.setTime('2027-01-12T09:00:00+02:00');
  const phone = await openPhone(branch, { account });

  await phone.sees(phone.locale.slot(next.slot));
  expect(await phone.text(phone.locale.slot(past.slot)).count()).toBe(0);
});

test('offline, All lists and the hours open though they were never opened before', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const variantId = await branch.variant(COTTON);
  for (const qty of [1, 2, 3, 4]) {
    await account.call('POST /lists', { body: { name: `Cotton ${qty}`, lines: [{ variantId, qty }] } });
    branch.now += 1;
  }
  const phone = await openPhone(branch, { account });
  const { t, page } = phone;
  phone.expectFailedRequest(/ERR_INTERNET_DISCONNECTED/);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queries'))).toMatch(/GET \/branch/);
  await phone.sees('Cotton 4');
  await page.context().setOffline(true);

  await phone.tap(t('lists.seeAll'));
  await phone.sees('Cotton 1');
  await phone.tap(t('common.back'));
  await phone.tapTab(t('tabs.profile'));
  await phone.tap(t('profile.branch'));
  await phone.sees(phone.locale.time('14:00'));
});

test('a category shows the same cards after a visit to a product', async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.signIn() });
  const { page } = phone;
  async function inView() {
    const cards = await productCards(phone).all();
    const texts = await Promise.all(
      cards.map(async (card) => ((await isWithinReach(card)) ? card.textContent() : null)),
    );
    return texts.filter((text) => text !== null).sort();
  }
  await phone.tap(/Endodontics/);
  await productCards(phone).first().hover();
  await page.mouse.wheel(0, 3000);
  await expect.poll(() => isWithinReach(phone.control('heading', 'Hand Files'))).toBe(false);
  await expect.poll(async () => (await inView()).length).toBeGreaterThan(2);
  const before = await inView();

  await page.mouse.click(150, 450);
  await phone.sees(phone.button(phone.t('browse.add')));
  await phone.tap(phone.t('common.back'));

  await expect.poll(inView).toEqual(before);
});

test.for(LANGUAGES)(
  'a screen that fails to draw says so, and the app restarts with its cart (%s)',
  async (language) => {
    const branch = await openBranch();
    const lines = [{ variantId: await branch.variant(COTTON), qty: 2 }];
    const phone = await openCart(branch, await branch.signIn('student', { language }), lines, { language });
    const { t, page } = phone;
    await page.context().route('**/slots/week', (route) => route.fulfill({ json: { days: [null] } }));

    await phone.tap(t('cart.choosePickup'));

    await phone.sees(t('common.crashed'));
    await phone.photograph('crashed');
    expect(phone.problems.splice(0)).not.toEqual([]);
    await phone.tap(t('common.restart'));
    await phone.tapTab(t('tabs.cart'));
    await phone.sees(t('cart.choosePickup'));
    expect(await savedCart(phone)).toEqual(lines);
  },
);
