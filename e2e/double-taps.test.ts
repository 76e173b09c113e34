import { LANGUAGES } from '@dental/core/language';
import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { openCart, savedCart } from './support/ordering';
import type { Phone } from './support/phone';

/** Taps one spot several times, whatever comes to stand there. */
async function tapQuickly({ page }: Phone, target: Locator, times: number): Promise<void> {
  await target.hover();
  for (let tap = 0; tap < times; tap++) {
    await page.mouse.down();
    await page.mouse.up();
  }
}

test.for(LANGUAGES)(
  'quick taps count on a stepper, stop at its bin, and remove one line (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('student', { language });
    const ids = [await branch.variant('DS001-01', 20), await branch.variant('DS001-02', 20)];
    const student = await openCart(
      branch,
      account,
      ids.map((variantId) => ({ variantId, qty: 1 })),
      { language },
    );
    const first = (key: 'increase' | 'decrease' | 'remove') =>
      student.button(new RegExp(`^${student.t(`common.${key}`, { name: '' })}`)).first();
    const quantities = async () => (await savedCart(student)).map(({ qty }) => qty);

    await tapQuickly(student, first('increase'), 3);
    expect(await quantities()).toEqual([4, 1]);
    await tapQuickly(student, first('decrease'), 4);
    expect(await quantities()).toEqual([1, 1]);
    await tapQuickly(student, first('remove'), 2);
    expect(await savedCart(student)).toEqual([{ variantId: ids[1], qty: 1 }]);
  },
);

test('a double tap neither closes the sheet that it opened, nor presses what lies under its Save', async () => {
  const branch = await openBranch();
  const lines = [{ variantId: await branch.variant('DS001-01', 20), qty: 1 }];
  const student = await openCart(branch, await branch.signIn(), lines);
  const { t, locale } = student;

  await tapQuickly(student, student.button(/^Cotton Rolls/), 2);
  await student.tap(student.control('radio', locale.label('No. 2')));
  await tapQuickly(student, student.button(t('common.save')), 2);

  await student.tap(/^One more/);
  expect(await savedCart(student)).toEqual([{ variantId: await branch.variant('DS001-02'), qty: 2 }]);
  expect(student.page.url()).toMatch(/cart$/);
});

test('a double tap selects no text', async () => {
  const branch = await openBranch();
  const lines = [{ variantId: await branch.variant('DS001-01', 20), qty: 1 }];
  const student = await openCart(branch, await branch.signIn(), lines);

  await student.button(student.t('cart.choosePickup')).dblclick();

  await student.sees(student.t('checkout.earliest'));
  expect(await student.page.evaluate('getSelection().type')).not.toBe('Range');
});
