import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { QUEUE_PAGE_SIZE } from '../server/src/counter/queue';
import { openBranch } from '../server/test/branch';
import { COAT_M, COTTON, GAUZE, handOver, place } from '../server/test/counter';
import { openAtCounter, seesChange } from './support/counter';
import { openPhone, type Phone } from './support/phone';

const MARKUP = '<img src=x> & <b>Test</b>';

async function printed(phone: Phone, button: string): Promise<string> {
  await phone.page.evaluate(() => document.querySelector('iframe')?.remove());
  await phone.tap(button);
  const page = phone.page.frameLocator('iframe').locator('body');
  await page.locator('h1').first().waitFor({ state: 'attached' });
  expect(await page.locator('img, b').count()).toBe(0);
  return (await page.textContent()) ?? '';
}

test.for(LANGUAGES)(
  'on a phone, staff start a slot together, pick, mark a short and swap a coat (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('staff');
    const [cotton, gauze, coat] = [
      await branch.variant(COTTON, 20),
      await branch.variant(GAUZE, 20),
      await branch.variant(COAT_M, 20),
    ];
    const lines = [
      { variantId: coat, qty: 1 },
      { variantId: gauze, qty: 1 },
      { variantId: cotton, qty: 3 },
    ];
    const order = await place(branch, lines, { by: await branch.signIn('student', { name: MARKUP }) });
    await place(branch, lines, { slot: '2027-01-10T15:00:00+02:00' });
    const staff = await openPhone(branch, { language, account });
    const { t, locale } = staff;
    const orders = (count: number) => ({ orders: t('counter.orders', { count }) });
    const current = () => account.call('GET /orders/:id', { params: order });
    const edit = (variantId: number) => {
      const line = order.lines.find((candidate) => candidate.variantId === variantId)!;
      return staff.tap(t('counter.editLine', { name: `${locale.name(line)} (${locale.label(line.label)})` }));
    };

    await staff.sees(order.code);
    await staff.sees((await place(branch, lines)).code);
    await staff.look('counter-queue');
    await staff.tap(t('counter.pickList'));
    await staff.sees(staff.button(t('counter.startAll', orders(3))));
    await staff.tap(staff.control('radio', new RegExp(locale.time('12:00').replace(/\s/, '\\s'))));
    await staff.sees(staff.button(t('counter.startAll', orders(2))));
    await staff.tap(staff.page.getByRole('checkbox').first());
    await staff.sees(staff.page.getByRole('checkbox', { checked: true }));
    await staff.look('counter-pick-list');
    expect(await printed(staff, t('counter.printSlips'))).toContain(order.code);
    expect(await staff.page.frameLocator('iframe').locator('h1').count()).toBe(2);
    await staff.tap(t('counter.startAll', orders(2)));
    await staff.tap(t('counter.start'));
    await staff.sees(t('counter.allStarted'));
    await staff.tap(t('common.back'));
    await staff.tapTab(new RegExp(t('status.preparing')));
    await openAtCounter(staff, order);

    await staff.tap(staff.page.getByRole('checkbox').first());
    await staff.sees(t('counter.picked', { done: 1, all: 3 }));
    await expect.poll(async () => (await current()).lines.find((line) => line.picked)?.sku).toBe(COTTON);
    await staff.look('counter-picking');

    await edit(cotton);
    await staff.tap(t('counter.allMissing'));
    await staff.tap(t('common.save'));
    await staff.sees(t('counter.missingUnits', { units: 3 }));
    await staff.tap(t('common.undo'));
    await staff.sees(locale.price(order.totalEgp));
    await edit(cotton);
    await staff.tap(t('common.increase', { name: t('counter.missing') }));
    await staff.tap(staff.control('checkbox', t('counter.offSale')));
    await staff.look('counter-short');
    await staff.tap(t('common.save'));
    await staff.sees(t('counter.takenOffSale'));
    await staff.sees(t('goods.affected'));
    await staff.tap(t('common.close'));
    expect(await branch.stockOf(cotton)).toMatchObject({ stock: 0 });

    await edit(coat);
    await staff.tapTab(t('counter.replaceTab'));
    await staff.look('counter-swap');
    await staff.tap(staff.page.getByRole('radio').filter({ hasText: locale.label('Men L') }));
    await staff.sees(t('goods.changeSaved', { total: '' }).slice(0, -1));
    await staff.look('counter-amended');
    const slip = await printed(staff, t('counter.printSlip'));
    for (const text of [order.code, MARKUP, locale.label('Men L'), locale.price((await current()).totalEgp)])
      expect(slip).toContain(text);

    await staff.tap(t('counter.ready'));
    await staff.sees(t('counter.unticked', { count: 3 }));
    await staff.tap(t('counter.readyAnyway'));
    await staff.sees(staff.button(t('counter.cash')));
  },
);

test.for(LANGUAGES)(
  'in a wide window, a manager uses a USB scanner, ends orders and closes the day (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.manager();
    const lines = [{ variantId: await branch.variant(COTTON, 20), qty: 1 }];
    const [mistyped, scanned, unclaimed, late] = await Promise.all(
      [1, 2, 3, 4].map(() => place(branch, lines)),
    );
    await branch.context.db
      .updateTable('orders')
      .set({ code: 'AC3DFH' })
      .where('id', '=', scanned.id)
      .execute();
    await handOver(branch, mistyped, { cashReceived: '1900', cashNote: MARKUP });
    for (const order of [scanned, unclaimed]) await branch.makeReady(order);
    branch.setTime('2027-01-10T13:00:00+02:00');
    const staff = await openPhone(branch, { language, account, viewport: { width: 1280, height: 800 } });
    const { t, locale, page } = staff;

    await staff.sees(t('counter.overdue'));
    await openAtCounter(staff, late);
    await staff.sees(staff.button(t('counter.start')));
    await staff.look('counter-wide');
    await staff.tap(t('counter.cancel'));
    await staff.field(t('counter.reason')).fill('Sold out');
    await staff.look('counter-cancel');
    await staff.tap(t('counter.cancelAndTell'));
    await staff.sees(t('counter.reasonWas', { reason: 'Sold out' }));

    await staff.field(t('counter.lookup')).fill('an earlier search');
    await staff.field(t('counter.lookup')).blur();
    // The focus is in no field. On the Arabic layout, the scanner's Shift+C, D, F and H type "}][أ".
    await page.keyboard.type(language === 'ar' ? 'A}3][أ\n' : 'AC3DFH\n');
    const handed = staff.field(t('counter.handed'));
    await expect.poll(() => handed.and(page.locator(':focus')).count()).toBe(1);
    await page.keyboard.type('\n2000\n');
    await staff.sees(t('counter.muchChange'));
    await staff.look('counter-wide-cash');
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await seesChange(staff, 10_00);
    await staff.look('counter-wide-collected');
    await page.keyboard.type('AC3DFH\n');
    const when = locale.slot({ date: '2027-01-10', time: '13:00' });
    await staff.sees(t('counter.alreadyCollected', { name: account.profile.name, when }));

    await staff.tapTab(new RegExp(`^${t('status.ready')}`));
    await openAtCounter(staff, unclaimed);
    await staff.tap(t('counter.noShow'));
    await staff.look('counter-no-show');
    await staff.tap(t('counter.noShowConfirmed'));
    await staff.tapTab(new RegExp(t('counter.unpackTab')));
    await staff.sees(staff.button(new RegExp(unclaimed.code)));
    await staff.look('counter-unpack');
    await staff.tap(t('counter.unpacked'));
    await staff.sees(t('counter.empty_unpack'));

    await staff.field(t('counter.lookup')).fill(mistyped.customer?.contact.slice(2) ?? '');
    await openAtCounter(staff, mistyped);
    await staff.tap(t('counter.correct'));
    await staff.field(t('counter.rightAmount')).fill('١٨٠');
    await staff.field(t('counter.note')).fill('Miscounted');
    await staff.tap(t('common.save'));
    await staff.seesNo(staff.button(t('common.save')));
    await staff.look('counter-corrected');

    await page.setViewportSize({ width: 390, height: 800 });
    await staff.tap(t('closing.title'));
    await staff.sees(t('closing.under', { amount: locale.price(10_00) }));
    await staff.look('counter-closing');
    const sheet = await printed(staff, t('counter.print'));
    for (const text of [locale.price(370_00), locale.price(1900_00), MARKUP, unclaimed.code])
      expect(sheet).toContain(text);
    await staff.tap(t('common.back'));
    await staff.tap(t('closing.coverage'));
    await staff.sees(t('closing.runsOutFirst'));
    await staff.look('counter-coverage');
  },
);

test('a day of more orders than a page holds is printed whole', async () => {
  const branch = await openBranch();
  const lines = [{ variantId: await branch.variant(COTTON, 100), qty: 1 }];
  for (let count = 0; count <= QUEUE_PAGE_SIZE; count += 1)
    await place(branch, lines, { slot: `2027-01-10T${12 + (count % 5)}:00:00+02:00` });
  const staff = await openPhone(branch, { account: await branch.signIn('staff') });

  await staff.tap(staff.t('counter.pickList'));
  await printed(staff, staff.t('counter.printSlips'));

  expect(await staff.page.frameLocator('iframe').locator('h1').count()).toBe(QUEUE_PAGE_SIZE + 1);
});
