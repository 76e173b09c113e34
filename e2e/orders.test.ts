import type { Order } from '@dental/core/api/orders';
import { LANGUAGES, type Language } from '@dental/core/language';
import type { OrderStatus } from '@dental/core/orders/status';
import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { ORDERS_PER_PAGE } from '../server/src/orders/history';
import { NOON, openBranch, orderOf } from '../server/test/branch';
import { collectOrder, markReady, openAtCounter, startOrder } from './support/counter';
import { COTTON, savedCart, seesPass, slotAt } from './support/ordering';
import { openPhone, type Phone } from './support/phone';

/** Three packs of cotton rolls at 190, placed for noon, with the customer on the Orders tab. */
async function withOrder(language: Language = 'en') {
  const branch = await openBranch();
  const [account, manager] = [await branch.signIn('student', { language }), await branch.manager()];
  const variantId = await branch.variant(COTTON, 10);
  const order = await account.call('POST /orders', orderOf([{ variantId, qty: 3 }]));
  const student = await openPhone(branch, { account, language, path: 'orders' });
  return { branch, account, manager, variantId, order, student, t: student.t };
}

function cardOf(phone: Phone, { code }: Order, status: OrderStatus): Locator {
  return phone.button(new RegExp(code)).filter({ hasText: phone.t(`status.${status}`) });
}

test('acceptance check 8: the customer sees each status in Orders as staff prepare and hand over', async () => {
  const { branch, account, order, student } = await withOrder();
  const staff = await openPhone(branch, { account: await branch.signIn('staff') });

  await student.sees(cardOf(student, order, 'placed'));
  await openAtCounter(staff, order);
  await startOrder(staff);
  await student.sees(cardOf(student, order, 'preparing'));
  await markReady(staff);
  await student.sees(cardOf(student, order, 'ready'));
  await collectOrder(staff);
  await student.sees(cardOf(student, order, 'collected'));

  expect(await account.call('GET /orders/:id', { params: order })).toMatchObject({ cashReceived: '570.00' });
});

test('a watched order is downloaded again only when it has changed', async () => {
  const { account, order, student, t } = await withOrder();
  await student.tap(cardOf(student, order, 'placed'));
  await student.page.waitForResponse(
    (response) => response.url().endsWith(order.id) && response.status() === 304,
  );
  await student.sees(student.button(t('orders.cancel')));

  await account.call('POST /orders/:id/cancel', { params: order });
  await student.sees(t('status.cancelled'));
});

test('acceptance check 9: cancelling a Placed order restores stock and slot; Preparing has no cancel button', async () => {
  const { branch, account, manager, variantId, order, student, t } = await withOrder();

  await student.tap(cardOf(student, order, 'placed'));
  await student.tap(t('orders.cancel'));
  await student.look('order-cancel');
  await student.tap(t('orders.confirmCancel'));

  await student.sees(t('status.cancelled'));
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 0, stock: 10 });
  expect(await branch.bookedAt(NOON)).toBe(0);

  const next = await account.call('POST /orders', orderOf([{ variantId, qty: 1 }]));
  await manager.call('PATCH /orders/:id/status', { params: next, body: { status: 'preparing' } });
  await student.tap(t('common.back'));
  await student.tap(cardOf(student, next, 'preparing'));
  await seesPass(student);
  expect(await student.button(t('orders.cancel')).count()).toBe(0);
});

test('a Placed order, opened from Home, moves to another day and keeps its stock', async () => {
  const { branch, variantId, order, student, t } = await withOrder();
  const { locale } = student;

  await student.sees(cardOf(student, order, 'placed'));
  await student.tapTab(t('tabs.home'));
  await student.look('home-next-pickup');
  await student.tap(new RegExp(t('orders.nextPickup')));
  await student.sees(order.code);
  await student.tap(t('checkout.changeTime'));
  await student.tap(slotAt(student, '12:00'));
  await student.sees(t('orders.sameSlot'));
  expect(await student.button(t('orders.move')).isDisabled()).toBe(true);
  await student.tap(student.control('radio', locale.day('2027-01-11')));
  await student.tap(slotAt(student, '09:30'));
  await student.look('reschedule');
  await student.tap(t('orders.move'));

  await student.sees(t('orders.rescheduled'));
  await student.sees(locale.slot({ date: '2027-01-11', time: '09:30' }));
  expect([await branch.bookedAt(NOON), await branch.bookedAt('2027-01-11T09:30:00+02:00')]).toEqual([0, 1]);
  expect((await branch.stockOf(variantId)).reserved).toBe(3);
});

test.for(LANGUAGES)(
  "a short revises the total, the branch's reason shows, and Reorder asks for all again (%s)",
  async (language) => {
    const { branch, manager, variantId, order, student, t } = await withOrder(language);
    const { price } = student.locale;
    await manager.call('POST /orders/:id/short', { params: order, body: { variantId, shortQty: 1 } });
    await branch.makeReady(order);
    await student.sees(cardOf(student, order, 'ready'));
    await student.look('orders');
    await student.tap(cardOf(student, order, 'ready'));

    await student.sees(t('orders.revised', { before: price('570.00'), after: price('380.00') }));
    await student.look('order-short');
    await student.text(t('orders.revisedTotal')).scrollIntoViewIfNeeded();
    await student.sees(t('orders.missing', { qty: 1, asked: 3 }));
    await student.look('order-lines');
    await manager.call('POST /orders/:id/cancel', { params: order, body: { reason: '<b>Power cut</b>' } });
    await student.sees(t('orders.branchReason', { reason: '<b>Power cut</b>' }));
    await student.tap(t('orders.reorder'));
    await student.look('order-cancelled');

    expect(await savedCart(student)).toEqual([{ variantId, qty: 3 }]);
  },
);

test('the pass opens after a restart with the server out of reach, and its code reads left to right in Arabic', async () => {
  const { branch, order, student } = await withOrder('ar');
  await student.tap(cardOf(student, order, 'placed'));
  await student.sees('فرع الأزاريطة');
  await expect.poll(() => student.page.evaluate(() => localStorage.getItem('queries'))).toContain('Azarita');
  student.expectFailedRequest(/ERR_FAILED/);
  await student.page.context().route(
    (url) => !url.href.startsWith(`${branch.url}/app/`),
    (route) => route.abort(),
  );

  await student.open('orders');
  await student.tap(cardOf(student, order, 'placed'));

  await seesPass(student);
  await student.sees('فرع الأزاريطة');
  await student.sees(student.locale.slot(order.collectBy));
  await student.look('order-offline');
  const leftEdges = await student
    .text(order.code)
    .last()
    .evaluate(({ firstChild }, code) => {
      const start = firstChild?.textContent?.indexOf(code) ?? 0;
      return Array.from(code, (_, index) => {
        const letter = new Range();
        letter.selectNodeContents(firstChild as Node);
        letter.setStart(firstChild as Node, start + index);
        letter.setEnd(firstChild as Node, start + index + 1);
        return letter.getBoundingClientRect().x;
      });
    }, order.code);
  expect(new Set(leftEdges).size).toBe(order.code.length);
  expect(leftEdges).toEqual(leftEdges.toSorted((a, b) => a - b));
});

test('past orders load page by page, under their own tabs', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const student = await openPhone(branch, { account, path: 'orders' });
  const { t } = student;
  await student.sees('Your orders appear here');
  await student.look('orders-empty');
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
  const codes: string[] = [];
  for (let n = 0; n <= ORDERS_PER_PAGE; n++, branch.now++) {
    const params = await account.call('POST /orders', orderOf(lines));
    codes.unshift((await account.call('POST /orders/:id/cancel', { params })).code);
  }

  await student.tapTab(t('orders.collected'));
  await student.sees(t('orders.emptyGroup'));
  await student.tapTab(t('orders.uncollected'));
  await student.text(codes[0]).hover();

  const scrollToOldest = () =>
    student.page.mouse.wheel(0, 2000).then(() => student.text(codes[ORDERS_PER_PAGE]).count());
  await expect.poll(scrollToOldest).toBe(1);
});
