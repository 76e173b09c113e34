import { LANGUAGES } from '@dental/core/language';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { openPhone, Phone } from './support/phone';

test('the app can be added to a home screen, and asks to keep its storage', async () => {
  const branch = await openBranch();
  const beforeApp = () => {
    navigator.storage.persist = async () => (window.hasAskedToPersist = true);
  };
  const { page } = await openPhone(branch, { account: await branch.signIn(), path: 'category/1', beforeApp });
  await expect.poll(() => page.evaluate(() => window.hasAskedToPersist)).toBe(true);

  const { url, errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(new URL(manifest.start_url, url).pathname).toBe('/app/');
  for (const { src, sizes } of manifest.icons) {
    const { width, height } = await sharp(await (await fetch(new URL(src, url))).arrayBuffer()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('the app sends its version, and says so when the server wants a newer one', async () => {
  const branch = await openBranch({ MIN_APP_VERSION: '99.0.0' });
  const phone = await openPhone(branch, { language: 'ar', account: await branch.signIn() });
  phone.expectFailedRequest(/426/);
  await phone.sees(phone.t('common.outdated'));
  await phone.look('outdated');
});

test('a browser that lacks a function, or can’t read the app, is told so in both languages', async () => {
  const phone = await openPhone(await openBranch(), { serviceWorkers: 'block' });
  const { page } = phone;
  async function isTold() {
    await phone.open();
    await phone.sees('This browser is too old');
    await phone.sees('هذا المتصفح قديم');
  }
  await page.route('**/entry-*.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: '/(?<?)/' }),
  );
  await isTold();
  await phone.photograph('old-browser');

  await page.unrouteAll();
  await page.addInitScript(() => delete Array.prototype.findLast);
  await isTold();
  // The app fails behind the notice.
  phone.problems.length = 0;
});

test.for(LANGUAGES)('Sign in links to the privacy and deletion pages (%s)', async (language) => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { language });
  for (const link of ['privacy', 'aboutDeleting']) {
    const opening = phone.page.context().waitForEvent('page');
    await phone.tap(phone.control('link', phone.t(`profile.${link}`)));
    const opened = new Phone(await opening, phone.locale, branch.url);
    await opened.sees(opened.page.locator(`html[lang=${language}] h1`));
    await opened.look(`public-${link}`);
    expect(opened.problems).toEqual([]);
    await opened.page.close();
  }
  await phone.look('sign-in-links');
});
