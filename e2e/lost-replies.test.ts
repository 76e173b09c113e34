import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { COTTON, place } from '../server/test/counter';
import { earliestSlot, openCart, savedCart } from './support/ordering';
import { openPhone, type Phone } from './support/phone';

/** Writes to the address reach the server, and their replies are lost. Gives the keys that they carried. */
async function loseReplies(phone: Phone, url: string, times?: number): Promise<string[]> {
  const keys: string[] = [];
  phone.expectFailedRequest(/ERR_FAILED|401/);
  await phone.page.context().route(url, async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    keys.push(route.request().headers()['idempotency-key']);
    if (times && keys.length > times) return route.continue();
    await route.fetch();
    await route.abort();
  });
  return keys;
}

test('an order that is moved shows its new time, though the reply was lost', async () => {
  const branch = await openBranch();
  const by = await branch.signIn();
  const order = await place(branch, [{ variantId: await branch.variant(COTTON), qty: 1 }], { by });
  const phone = await openPhone(branch, { account: by, path: `reschedule/${order.id}` });
  await loseReplies(phone, '**/reschedule', 1);

  await phone.tap(earliestSlot(phone));
  await phone.tap(phone.t('orders.move'));

  await phone.sees(phone.t('orders.moved', { slot: phone.locale.slot({ ...order.slot, time: '11:00' }) }));
  const { history } = await by.call('GET /orders/:id', { params: order });
  expect(history.filter(({ kind }) => kind === 'rescheduled')).toHaveLength(1);
});

test('Save again after no answer at all sends the same key, and the next change a new one', async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.signIn(), path: 'profile' });
  const { t } = phone;
  const keys = await loseReplies(phone, '**/me', 3);
  async function rename(name: string) {
    await phone.tap(t('profile.edit'));
    await phone.field(t('account.name')).fill(name);
    await phone.tap(t('common.save'));
  }

  await rename('Mona');
  await phone.sees(t('common.unconfirmed'));
  await phone.tap(t('common.save'));
  await rename('Salma');

  await phone.sees(phone.button(t('profile.edit')));
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, true, false]);
});

test.for([
  ['one reply is', 1],
  ['every reply for a while is', 3],
] as const)('an account is said to be deleted, though %s lost', async ([, times]) => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.signIn(), path: 'profile' });
  const { t, page } = phone;
  await phone.sees(t('profile.edit'));

  await loseReplies(phone, '**/me', times);
  // No other call may learn first that the token has gone.
  let isCut = times > 1;
  await page
    .context()
    .route(/\/(me|stock|branch|health)\b/, (route) =>
      isCut && route.request().method() === 'GET' ? route.abort() : route.fallback(),
    );

  await phone.tap(t('profile.delete'));
  await phone.tap(page.getByRole('dialog').getByRole('button', { name: t('profile.delete') }));
  if (isCut) await phone.sees(t('profile.deleteUnconfirmed'));
  isCut = false;

  await phone.sees(t('profile.deleted', { date: phone.locale.day('2027-02-09') }));
  await phone.seesNo(t('account.lapsed'));
});

test("a proxy's 502 shows the offline banner, until the server is back", async () => {
  const branch = await openBranch();
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
  const phone = await openCart(branch, await branch.signIn(), lines);
  const { t, page } = phone;
  phone.expectFailedRequest(/502/);
  await phone.sees(t('cart.choosePickup'));

  await page
    .context()
    .route(/^[^/]*\/\/[^/]+\/(?!app\/)/, (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await phone.sees(t('common.offline'));
  await page.context().unrouteAll();

  await phone.seesNo(t('common.offline'));
  expect(await savedCart(phone)).toEqual(lines);
});
