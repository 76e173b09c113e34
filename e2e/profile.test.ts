import { SECOND } from '@dental/core/duration';
import { LANGUAGES } from '@dental/core/language';
import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
import { LOCALES } from '../mobile/i18n/use-locale';
import { openBranch } from '../server/test/branch';
import { COTTON } from '../server/test/counter';
import { openPhone } from './support/phone';
import { signInOnScreen } from './support/sign-in';

/** An element's digits in the order in which they stand on the screen, from the left. */
function digitsAsDrawn(element: Locator): Promise<string> {
  return element.evaluate(({ firstChild, textContent }) =>
    [...(textContent ?? '').matchAll(/\d/g)]
      .map(({ 0: digit, index }) => {
        const range = new Range();
        range.setStart(firstChild as Node, index);
        range.setEnd(firstChild as Node, index + 1);
        return { digit, left: range.getBoundingClientRect().left };
      })
      .sort((one, other) => one.left - other.left)
      .map(({ digit }) => digit)
      .join(''),
  );
}

test('a student edits their details and turns the app to Arabic, where the number reads left to right', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const phone = await openPhone(branch, { account, path: 'profile' });
  const { t, locale, page } = phone;
  await phone.tap(t('profile.edit'));
  await phone.field(t('account.name')).fill('Abandoned');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.leave'));
  await phone.tap(t('profile.edit'));
  await phone.field(t('account.name')).fill('Renamed student');
  await phone.tap(phone.control('radio', studyYearName(locale, 6)));
  await phone.tap(t('common.back'));
  await phone.tap(t('common.keepEditing'));
  await phone.look('my-details');
  await phone.tap(t('common.save'));
  await phone.sees('Student, Intern');
  await phone.sees('Renamed student');
  await phone.look('profile');

  await phone.tap(phone.control('radio', 'العربية'));
  await expect.poll(() => account.call('GET /me')).toMatchObject({ language: 'ar', studyYear: 6 });
  await page.reload();
  await phone.sees(LOCALES.ar.t('profile.edit'));
  expect(await page.locator('html').getAttribute('dir')).toBe('rtl');
  expect(await digitsAsDrawn(phone.text('010 0000 0001'))).toBe('01000000001');
  await phone.look('profile-switched');
  await phone.tap(LOCALES.ar.t('profile.branch'));
  await phone.sees('فرع الأزاريطة');
  await phone.sees(LOCALES.ar.time('14:00'));
  await phone.look('profile-branch');
});

test.for(LANGUAGES)(
  'deleting an account clears the device, and signing in offers it back (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('dentist', { language });
    const lines = [{ variantId: await branch.variant(COTTON), qty: 1 }];
    await account.call('POST /lists', { body: { name: 'Privatelist', lines } });
    const phone = await openPhone(branch, { account, language, path: 'profile' });
    const { t, locale, page } = phone;
    phone.expectFailedRequest(/401/);
    await phone.tap(t('lists.title'));
    await phone.tap(t('lists.reorderNamed', { name: 'Privatelist' }));
    await phone.tap(t('common.back'));
    const stored = async (): Promise<string> =>
      JSON.stringify(await page.context().storageState({ indexedDB: true }));
    await expect.poll(stored).toContain('Privatelist');

    await phone.tap(t('profile.delete'));
    await phone.look('delete-account');
    await phone.tap(page.getByRole('dialog').getByRole('button', { name: t('profile.delete') }));
    await phone.sees(t('profile.deleted', { date: locale.day('2027-02-09') }));
    await phone.look('deleted');
    await phone.tap(t('common.close'));
    const details = new RegExp(`Privatelist|Test dentist|1000000001|${account.profile.id}`);
    await expect.poll(async () => details.exec(await stored())?.[0]).toBeUndefined();

    for (const answer of ['account.keepNot', 'account.keep'] as const) {
      branch.now += 30 * SECOND;
      await signInOnScreen(phone, branch, account.identifier);
      await phone.sees(t('account.keepHint', { date: locale.day('2027-02-09') }));
      await phone.look('keep-account');
      await phone.tap(t(answer));
    }
    await phone.tapTab(t('tabs.profile'));
    await phone.tap(t('lists.title'));
    await phone.sees('Privatelist');
  },
);
