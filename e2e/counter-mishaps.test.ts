import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { COTTON, place, setPrice, shortOf, statusOf } from '../server/test/counter';
import { seesChange } from './support/counter';
import { openPhone } from './support/phone';

async function atCounter() {
  const branch = await openBranch();
  const cotton = await branch.variant(COTTON, 20);
  await setPrice(branch, cotton, 110_00);
  const order = await place(branch, [{ variantId: cotton, qty: 4 }]);
  const colleague = await branch.manager();
  const staff = await openPhone(branch, {
    account: await branch.signIn('staff'),
    path: `counter/${order.id}`,
  });
  const current = () => colleague.call('GET /orders/:id', { params: order });
  return { branch, cotton, order, colleague, staff, t: staff.t, current };
}

test('the second half of a double tap takes no step, and a lost answer still shows the change', async () => {
  const { staff, t, current } = await atCounter();
  const { page } = staff;
  const start = staff.button(t('counter.start'));
  await staff.sees(start);
  // The page itself looks under the thumb as the next button appears, so a slow machine can't miss the moment.
  const isExposed = (label: string) =>
    page.evaluate(
      (name) =>
        new Promise((resolve) => {
          new MutationObserver(() => {
            const button = document.querySelector(`button[aria-label="${name}"]`);
            if (button) resolve(getComputedStyle(button).pointerEvents !== 'none');
          }).observe(document.body, { subtree: true, childList: true, attributes: true });
        }),
      label,
    );
  for (const [pressed, next] of [
    ['start', 'ready'],
    ['ready', 'cash'],
    ['cash', 'collect'],
  ] as const) {
    if (pressed === 'ready') await staff.tap(t('counter.tickAll'));
    const [exposed] = await Promise.all([
      isExposed(t(`counter.${next}`)),
      staff.tap(t(`counter.${pressed}`)),
    ]);
    expect(exposed, next).toBe(false);
  }

  staff.expectFailedRequest(/ERR_FAILED/);
  await page.route('**/status', (route) => route.fetch().then(() => route.abort()));
  await staff.field(t('counter.handed')).fill('500');
  await staff.tap(t('counter.collect'));
  await seesChange(staff, 60_00);
  expect(await current()).toMatchObject({ status: 'collected', cashReceived: '440.00' });
});

test("a colleague's short survives an open sheet, and their handover is a warning", async () => {
  const { branch, cotton, order, colleague, staff, t, current } = await atCounter();
  await staff.tap(new RegExp(t('counter.editLine', { name: '' })));
  await staff.tap(t('common.increase', { name: t('counter.missing') }));
  await colleague.call('POST /orders/:id/short', shortOf(order, cotton, 2, 'declined'));
  await staff.sees(t('counter.leftInBag', { left: 1, all: 4 }));
  await staff.tap(t('common.save'));
  await staff.sees(t('counter.shortSaved'));
  expect((await current()).lines).toMatchObject([{ missingQty: 1, declinedQty: 2 }]);

  await branch.makeReady(order);
  await staff.open(`counter/${order.id}?arrival=pass`);
  await staff.sees(staff.button(t('counter.collect')));
  await colleague.call('PATCH /orders/:id/status', statusOf(order, 'collected', { cashReceived: '110.00' }));
  const when = staff.locale.slot({ date: '2027-01-10', time: '09:00' });
  await staff.sees(t('counter.alreadyCollected', { name: colleague.profile.name, when }));
});
