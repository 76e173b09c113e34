import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { COTTON, GAUZE, place, shortOf, statusOf } from '../server/test/counter';
import { openAtCounter } from './support/counter';
import { openPhone, type Phone } from './support/phone';

/** All that the browser has stored for the app, as text. */
async function stored({ page }: Phone): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test.for(LANGUAGES)('the counter works through a dropped connection and a restart (%s)', async (language) => {
  const branch = await openBranch();
  const [cotton, gauze] = [await branch.variant(COTTON, 20), await branch.variant(GAUZE, 20)];
  const lines = [cotton, gauze].map((variantId) => ({ variantId, qty: 2 }));
  const order = await place(branch, lines, { slot: '2027-01-11T12:00:00+02:00' });
  const colleague = await branch.manager();
  await colleague.call('PATCH /orders/:id/status', statusOf(order, 'preparing'));
  const account = await branch.signIn('staff');
  const staff = await openPhone(branch, { language, account });
  const { t, page } = staff;
  staff.expectFailedRequest(/ERR_INTERNET_DISCONNECTED|ERR_FAILED|401|403/);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await expect.poll(() => stored(staff)).toContain(order.code);

  await page.context().setOffline(true);
  await staff.open();
  await staff.tapTab(new RegExp(t('status.preparing')));
  await staff.sees(t('counter.copiesOnly'));
  await staff.look('counter-offline-queue');
  await staff.field(t('counter.lookup')).fill(order.code.toLowerCase());
  await page.keyboard.press('Enter');
  await staff.tap(t('counter.tickAll'));
  await staff.sees(t('counter.unsent'));

  await staff.open(`counter/${order.id}`);
  await staff.sees(t('counter.picked', { done: 2, all: 2 }));
  await staff.sees(t('counter.needsServer'));
  expect(await staff.text(t('counter.unsent')).count()).toBe(2);
  await staff.look('counter-offline-order');

  await colleague.call('POST /orders/:id/short', shortOf(order, gauze, 1));
  await page.context().setOffline(false);
  await staff.sees(t('counter.ticksDropped'));
  await staff.sees(t('counter.picked', { done: 1, all: 2 }));
  await staff.look('counter-tick-dropped');
  const current = await colleague.call('GET /orders/:id', { params: order });
  expect(current.lines).toMatchObject([{ picked: true }, { picked: false }]);

  await staff.open();
  await staff.tapTab(new RegExp(t('status.preparing')));
  await openAtCounter(staff, order);
  await colleague.call('DELETE /admin/team/:id', { params: account.profile });
  await expect.poll(() => stored(staff)).not.toContain(order.code);
});
