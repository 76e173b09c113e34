import { LANGUAGES, type Language } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { COTTON, GAUZE, place, setPrice, shortOf } from '../server/test/counter';
import { markReady, openAtCounter, seesChange, startOrder } from './support/counter';
import { openPhone, type Phone } from './support/phone';
import { isWithinReach } from './support/reach';
import { productCards } from './support/shop';

async function atCounter(language: Language) {
  const branch = await openBranch();
  const [tooth, nissin] = [await branch.variant('LB009-06', 2), await branch.variant('LB010-06', 9)];
  const [cotton, gauze] = [await branch.variant(COTTON, 20), await branch.variant(GAUZE, 20)];
  for (const [variantId, price] of [
    [tooth, 20_00],
    [nissin, 50_00],
    [cotton, 100_00],
    [gauze, 70_00],
  ])
    await setPrice(branch, variantId, price);
  const lines = [
    { variantId: tooth, qty: 2 },
    { variantId: cotton, qty: 2 },
  ];
  const customer = await branch.signIn('student', { name: 'دعاء السيد' });
  const order = await place(branch, lines, { by: customer });
  const colleague = await branch.manager();
  const staff = await openPhone(branch, { language, account: await branch.signIn('staff') });
  const current = () => colleague.call('GET /orders/:id', { params: order });
  return { branch, tooth, nissin, cotton, gauze, customer, order, colleague, staff, current };
}

async function pickBySku(staff: Phone, sku: string): Promise<void> {
  await staff.field(staff.t('search.title')).fill(sku);
  await staff.tap(staff.page.getByRole('dialog').locator(productCards(staff)).first());
  await staff.tap(staff.t('search.choose'));
}

test.for(LANGUAGES)(
  'staff replace a line in three taps and add one, and the customer declines it (%s)',
  async (language) => {
    const { cotton, gauze, nissin, order, colleague, staff, current } = await atCounter(language);
    const { t, locale, page } = staff;
    await openAtCounter(staff, order);
    await startOrder(staff);

    staff.taps = 0;
    const name = `${locale.name(order.lines[0])} (${locale.label('Tooth 16')})`;
    await staff.tap(t('counter.editLine', { name }));
    await staff.tapTab(t('counter.replaceTab'));
    const substitute = staff.button(/Nissin/);
    await staff.sees(substitute.filter({ hasText: t('goods.costsMore', { amount: locale.price(60_00) }) }));
    await staff.look('counter-replace');
    await staff.tap(substitute);
    await staff.sees(t('goods.changeSaved', { total: locale.price(300_00) }));
    expect(staff.taps).toBe(3);
    expect((await current()).lines).toMatchObject([{ missingQty: 2 }, {}, { variantId: nissin, qty: 2 }]);
    await staff.look('counter-replaced');
    await markReady(staff);

    await staff.tap(t('goods.addItem'));
    await pickBySku(staff, GAUZE);
    await staff.sees(locale.price(370_00));
    await staff.look('counter-add-item');
    await staff.tap(t('goods.addToOrder'));
    await staff.tap(t('counter.cash'));
    await staff.sees(t('counter.checkInBag'));
    await staff.look('counter-cash-changes');
    await expect.poll(() => isWithinReach(staff.button(t('counter.collect')))).toBe(true);
    await staff.tap(new RegExp(`^${t('counter.decline')}.*Nissin`));
    const totalNow = (total: number) =>
      t('counter.totalNow', { total: locale.price(total), before: locale.price(370_00) });
    await staff.sees(totalNow(270_00));
    await staff.sees(staff.button(new RegExp(`^${t('common.undo')}.*Nissin`)));

    // A colleague's short gets in just ahead of the confirmation.
    staff.expectFailedRequest(/409/);
    await page.route(
      '**/status',
      async (route) => {
        await colleague.call('POST /orders/:id/short', shortOf(order, cotton, 1));
        await route.continue();
      },
      { times: 1 },
    );
    await staff.field(t('counter.handed')).fill('300');
    await staff.tap(t('counter.collect'));
    await staff.sees(totalNow(170_00));
    await staff.look('counter-total-changed');
    await expect.poll(() => isWithinReach(staff.text(totalNow(170_00)))).toBe(true);
    await staff.tap(t('counter.collect'));
    await seesChange(staff, 130_00);
    expect(await current()).toMatchObject({
      cashReceived: '170.00',
      lines: [{}, {}, { declinedQty: 2 }, { variantId: gauze }],
    });
  },
);

test.for(LANGUAGES)(
  'staff find a customer by sound, see their second bag, take one back and move it (%s)',
  async (language) => {
    const { branch, cotton, customer, order, staff, current } = await atCounter(language);
    const { t, locale } = staff;
    await branch.makeReady(order);
    await staff.field(t('counter.lookup')).fill('Doaa El Sayed');
    await staff.page.keyboard.press('Enter');
    await staff.sees(t('counter.soundsAlike'));
    const second = await place(branch, [{ variantId: cotton, qty: 1 }], { by: customer });
    await staff.sees(t('counter.otherBags', { count: 1 }));
    await staff.look('counter-sounds-alike');
    expect(staff.page.url()).not.toContain(order.id);

    await openAtCounter(staff, order);
    await staff.sees(staff.page.getByRole('status').filter({ hasText: second.code }));
    await staff.tap(t('counter.backToPreparing'));
    await staff.tap(t('counter.takeBack'));
    await staff.sees(staff.button(t('counter.ready')));
    await staff.look('counter-taken-back');

    await staff.tap(t('counter.move'));
    await staff.tap(staff.control('radio', new RegExp(`^${locale.time('15:00').replace(/\s/, '\\s')}`)));
    await staff.tap(t('orders.move'));
    await staff.sees(staff.button(t('counter.ready')));
    expect(await current()).toMatchObject({ status: 'preparing', slot: { time: '15:00' } });
  },
);

test.for(LANGUAGES)('units are taken out, and the orders left short are named (%s)', async (language) => {
  const { branch, cotton, order, staff } = await atCounter(language);
  const { t } = staff;
  await staff.tap(t('goods.takeOut'));
  await pickBySku(staff, COTTON);
  await staff.field(t('common.quantityOf', { name: t('goods.units') })).fill('19');
  await staff.tap(staff.control('radio', t('goods.cause_expired')));
  await staff.look('counter-take-out');
  await staff.tap(t('goods.takeOutConfirm'));

  await staff.sees(staff.control('dialog', t('goods.affected')).filter({ hasText: order.code }));
  await staff.look('counter-affected');
  await staff.tap(t('common.close'));
  expect(await branch.stockOf(cotton)).toMatchObject({ onHand: 1 });
  await staff.sees(t('goods.shortOfStock'));
  await staff.look('counter-short-of-stock');
  await openAtCounter(staff, order);
  await staff.sees(t('goods.lacking', { units: 1 }));
  await staff.look('counter-lacking');
});

test.for(LANGUAGES)('a colleague who is first costs nothing worse than a notice (%s)', async (language) => {
  const { cotton, order, colleague, staff, current } = await atCounter(language);
  const { t, locale, page } = staff;
  staff.expectFailedRequest(/409/);
  await openAtCounter(staff, order);
  await page.route(
    '**/status',
    async (route) => {
      await colleague.call('POST /queue/start', { body: { orderIds: [order.id] } });
      await route.continue();
    },
    { times: 1 },
  );
  await staff.tap(t('counter.start'));
  const refusal = t('counter.statusMoved', { status: t('status.preparing') });
  await staff.sees(t('counter.setBy', { name: colleague.profile.name, status: t('status.preparing') }));
  await staff.sees(refusal);
  await staff.look('counter-refused');
  await staff.tap(t('counter.understood'));
  await staff.seesNo(refusal);

  await staff.tap(t('counter.ready'));
  await staff.sees(t('counter.unticked', { count: 2 }));
  await staff.tap(t('common.cancel'));

  await staff.tap(new RegExp(t('counter.editLine', { name: locale.name(order.lines[1]) }).split('(')[0]));
  await staff.tap(t('common.increase', { name: t('counter.missing') }));
  await staff.tap(t('common.save'));
  await staff.sees(t('counter.shortSaved'));
  await colleague.call('POST /orders/:id/short', shortOf(order, cotton, 2));
  await staff.tap(t('common.undo'));
  await staff.sees(t('counter.notChanged'));
  expect(await current()).toMatchObject({ status: 'preparing', lines: [{}, { missingQty: 2 }] });
});

test("in a wide window, all of a day's slots are in view on the pick list", async () => {
  const branch = await openBranch();
  const lines = [{ variantId: await branch.variant(COTTON, 100), qty: 1 }];
  for (let hour = 11; hour <= 20; hour += 1)
    await place(branch, lines, { slot: `2027-01-10T${hour}:00:00+02:00` });
  const viewport = { width: 1280, height: 800 };
  const staff = await openPhone(branch, {
    account: await branch.signIn('staff'),
    path: 'counter/pick-list',
    viewport,
  });

  await expect.poll(() => staff.page.getByRole('radio').count()).toBe(11);
  const last = await staff.page.getByRole('radio').last().boundingBox();
  const printButton = await staff.button(staff.t('counter.printSlips')).boundingBox();
  expect(last.x + last.width).toBeLessThanOrEqual(printButton.x + printButton.width);
});
