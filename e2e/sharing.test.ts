import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../server/test/branch';
import { savedCartLines } from './support/ordering';
import { openPhone, type Phone } from './support/phone';

const permissions = ['clipboard-read', 'clipboard-write'];

/** This Chromium has no share sheet, so the app copies. */
async function share(phone: Phone, label: string): Promise<string> {
  await phone.page.evaluate('navigator.clipboard.writeText("")');
  await phone.tap(label);
  const copied = (): Promise<string> => phone.page.evaluate('navigator.clipboard.readText()');
  await expect.poll(copied).not.toBe('');
  await phone.sees(phone.t('common.copied'));
  return copied();
}

test.for(LANGUAGES)(
  'a kit is shared as a link, and a cart as text that the search field takes back (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('student', { language });
    const [kit] = (await account.call('GET /kits', { query: { year: 2 } })).kits;
    const phone = await openPhone(branch, { language, account, permissions, path: `kit/${kit!.id}` });
    const { t, page } = phone;
    expect((await share(phone, t('common.shareKit'))).split('\n')[1]).toBe(page.url());

    await phone.tap(t('kits.addSelected'));
    const goods = async () => (await savedCartLines(phone)).map(({ variantId, qty }) => ({ variantId, qty }));
    await expect.poll(goods).toHaveLength(kit!.items.length);
    const sent = await goods();
    await phone.open('cart');
    await share(phone, t('common.shareLines'));
    await phone.look('cart-shared');
    await phone.tap(t('cart.clear'));
    await expect.poll(goods).toEqual([]);

    await phone.open('search');
    await phone.field(t('search.title')).press('ControlOrMeta+v');
    await phone.sees(t('scan.allMatched'));
    await phone.look('shared-review');
    await phone.tap(t('scan.add'));
    await expect.poll(goods).toEqual(sent);
  },
);

test('a pass is shared with its code, time, place and cash, and follows a closure', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const order = await account.call('POST /orders', orderOf([{ variantId: 1, qty: 2 }]));
  const phone = await openPhone(branch, { account, permissions, path: `order/${order.id}` });
  const { t, slot, price } = phone.locale;
  await phone.sees(/Azarita/);
  const text = await share(phone, t('common.sharePass'));
  for (const fact of [order.code, slot(order.slot), 'Azarita', price(order.totalEgp)])
    expect(text).toContain(fact);

  const exceptions = [{ date: order.slot.date, spans: [] }];
  await (await branch.manager()).call('PUT /admin/branch', { body: { exceptions } });
  await phone.sees(t('orders.needsNewTime'));
  await phone.text(`${phone.locale.day(order.slot.date)}: ${t('branch.closed')}`).waitFor();
  await phone.tap(t('common.sharePass'));
  await expect
    .poll(() => phone.page.evaluate('navigator.clipboard.readText()'))
    .toContain(t('orders.needsNewTime'));
});
