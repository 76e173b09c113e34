import { expect, test } from 'vitest';
import { growCatalog } from '../bench/support/large-catalog';
import { change } from '../server/src/db/change';
import { nextRevision } from '../server/src/db/revisions';
import { openBranch, type TestBranch } from '../server/test/branch';
import { openPhone, type Phone } from './support/phone';
import { cartButton, searchFor } from './support/shop';

declare global {
  interface Window {
    /** The catalog's writes that went through, and after how many more the store fails. */
    store: { switches: number; chunks: number; failsAfter: number; failures: number };
  }
}

/** A store that refuses entries over 1 MB, and can be made to fail part of the way through a save. */
function limitStore(): void {
  const store = (window.store = { switches: 0, chunks: 0, failsAfter: Infinity, failures: 0 });
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value: string, key: string) {
    const isCatalog = key.startsWith('catalog');
    if (new Blob([value]).size > 1_000_000 || (isCatalog && store.failsAfter-- <= 0)) {
      store.failures += 1;
      throw new DOMException('Refused', 'QuotaExceededError');
    }
    if (isCatalog) store[key.includes(':') ? 'chunks' : 'switches'] += 1;
    return put.call(this, value, key);
  };
}

async function openSaved(branch: TestBranch): Promise<Phone> {
  const phone = await openPhone(branch, { account: await branch.signIn(), beforeApp: limitStore });
  phone.expectFailedRequest(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/);
  await phone.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await expect.poll(() => phone.page.evaluate(() => window.store.switches)).toBe(1);
  return phone;
}

async function restartOffline(phone: Phone): Promise<void> {
  const browser = await phone.page.context().newCDPSession(phone.page);
  await browser.send('Network.clearBrowserCache');
  await phone.page.context().setOffline(true);
  await phone.open();
  await phone.sees(phone.t('common.offline'));
}

function renameEndodontics({ context }: TestBranch, from: string, to: string): Promise<unknown> {
  return change(context, null, async (current) => {
    await nextRevision(current, 'catalog');
    await current.tx.updateTable('categories').set({ nameEn: to }).where('nameEn', '=', from).execute();
  });
}

test('acceptance check 11: offline after a restart, category, search and cart work, and Place order is disabled', async () => {
  const phone = await openSaved(await openBranch());
  const { t } = phone;
  await phone.tap(t('kits.add'));
  await restartOffline(phone);

  await phone.tap('Endodontics');
  await phone.sees(phone.button(/K-File.*In stock/i));
  await phone.look('category-offline');
  await phone.tap(t('search.placeholder'));
  await searchFor(phone, 'gutta');
  await phone.sees(phone.button(/Gutta/));
  await phone.tap(cartButton(phone, 31));
  await phone.sees(t('common.offline'));
  expect(await phone.button(t('checkout.place')).isDisabled()).toBe(true);
  await phone.look('cart-offline');

  await phone.page.context().setOffline(false);
  await phone.seesNo(t('common.offline'));
});

test('a large catalog whose refresh is cut half-way reopens offline as the last whole one, with cart and token', async () => {
  const branch = await openBranch();
  await growCatalog(branch.context.db, 15_000);
  const phone = await openSaved(branch);
  const catalog = await (await branch.manager()).send('GET /catalog');
  expect((await catalog.arrayBuffer()).byteLength).toBeGreaterThan(3_000_000);
  expect(await phone.page.evaluate(() => window.store.chunks)).toBeGreaterThan(1);
  await phone.tap(phone.t('kits.add'));
  await renameEndodontics(branch, 'Endodontics', 'Root Canal');

  // First the download is cut, and the old catalog stays on screen.
  await phone.page.route('**/catalog', (route) => route.abort());
  const cut = phone.page.waitForEvent('requestfailed', (request) => request.url().endsWith('/catalog'));
  await phone.open();
  await phone.page.evaluate(() => (window.store.failsAfter = 1));
  await cut;
  await phone.sees(phone.button('Endodontics'));

  // Then it arrives, and the save is cut after its first chunk.
  await phone.page.unroute('**/catalog');
  await phone.sees(phone.button('Root Canal'));
  await expect
    .poll(() => phone.page.evaluate(() => window.store))
    .toMatchObject({ chunks: 1, failures: 1, switches: 0 });

  await restartOffline(phone);
  await phone.tap('Endodontics');
  await phone.sees(phone.button(/K-File/i));
  await phone.sees(cartButton(phone, 31));
});
