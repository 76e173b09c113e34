import { LANGUAGES } from '@dental/core/language';
import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { enlargeText } from './support/large-text';
import { COTTON, openCart, slotAt } from './support/ordering';
import { openPhone } from './support/phone';
import { isWithinReach } from './support/reach';

const SMALL_PHONE = { width: 360, height: 640 };

function distinct(boxes: Locator, measure: 'top' | 'width'): Promise<number> {
  return boxes.evaluateAll(
    (all, name) => new Set(all.map((box) => Math.round(box.getBoundingClientRect()[name]))).size,
    measure,
  );
}

function cutWords(boxes: Locator): Promise<(string | null)[]> {
  return boxes
    .locator('[dir]')
    .evaluateAll((texts) =>
      texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    );
}

test.for(LANGUAGES)('with large text, days stay whole and slots keep even columns (%s)', async (language) => {
  const branch = await openBranch();
  const account = await branch.signIn('student', { language });
  const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
  const student = await openCart(branch, account, lines, { language, viewport: SMALL_PHONE });
  const { t, page } = student;
  const days = student.control('radiogroup', t('checkout.day')).getByRole('radio');
  const slots = page.getByRole('radio').filter({ hasText: ':' });
  await student.tap(t('cart.choosePickup'));
  await student.tap(slotAt(student, '12:00'));
  expect(await distinct(days, 'top')).toBe(1);

  await enlargeText(student, 1.5);

  await expect.poll(() => distinct(days, 'top')).toBe(2);
  await expect.poll(() => cutWords(page.getByRole('radio'))).toEqual([]);
  expect(await distinct(slots, 'width')).toBe(1);
  await student.look('pickup-large-text');
});

test('with large text, the retry of a queue that failed to load can be scrolled to', async () => {
  const branch = await openBranch();
  const staff = await openPhone(branch, { account: await branch.signIn('staff'), viewport: SMALL_PHONE });
  const { t, page } = staff;
  staff.expectFailedRequest(/500/);
  await staff.sees(t('counter.empty'));
  // Offline, the queue would show the device's copies.
  const failure = { error: 'server_error', message: 'Something went wrong on our side. Try again.' };
  await page.context().route(/\/queue\?/, (route) => route.fulfill({ status: 500, json: failure }));
  await staff.tapTab(/^Ready/);
  await staff.sees(t('common.loadFailed'));
  await enlargeText(staff, 1.5);

  await staff.text(t('common.loadFailed')).hover();
  await page.mouse.wheel(0, SMALL_PHONE.height);

  await expect.poll(() => isWithinReach(staff.button(t('common.retry')))).toBe(true);
  await staff.look('queue-failed-large-text');
});
