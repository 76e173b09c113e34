import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
import { LOCALES } from '../mobile/i18n/use-locale';
import { openBranch } from '../server/test/branch';
import { hasWebKit, openWebKit } from './support/webkit';

const LIST_PHOTO = fileURLToPath(new URL('../bench/scan-photos/tuning/07.jpg', import.meta.url));
const locale = LOCALES.en;
const { t } = locale;

if (!hasWebKit) console.warn('WebKit is not tested. Install the packages webkit2gtk-driver and xvfb.');

// On a busy machine a driven WebKit now and then stalls.
test.runIf(hasWebKit)(
  'in WebKit, a new student orders the year kit, and photographs a list',
  { retry: 2 },
  async () => {
    const photos = [];
    async function read(photo) {
      photos.push(await sharp(photo).metadata());
      return [{ rawText: 'Wax Carver', qty: 1 }];
    }
    const branch = await openBranch({}, { reader: { read, close: async () => undefined } });
    const browser = await openWebKit();
    await browser.open(`${branch.url}/app/`);
    await browser.type(t('account.identifier'), 'student@example.com');
    await browser.tap(t('account.sendCode'));
    await browser.sees(t('account.enterCode'));
    await browser.type(t('account.code'), branch.lastCodeFor('student@example.com'));
    await browser.type(t('account.name'), 'Test student');
    await browser.tap(studyYearName(locale, 2), 'radio');
    await browser.tap(t('account.continue'));
    await browser.tap(t('kits.add'));
    await browser.tap(t('tabs.cart'), 'tab');
    await browser.tap(t('cart.choosePickup'));
    await browser.tap(locale.time('12:00'), 'radio');
    await browser.tap(t('checkout.review'));
    await browser.tap(t('checkout.place'));
    const staff = await branch.signIn('staff');
    const placed = async () => (await staff.call('GET /queue', { query: { status: 'placed' } })).orders;
    await expect.poll(placed).toHaveLength(1);
    await browser.sees((await placed())[0].code);

    await browser.open(`${branch.url}/app/scan`);
    // The driver can answer before the old page has gone.
    await browser.sees(t('scan.pickPhoto'));
    // A driven WebKit cancels each chooser that it opens. The app is kept from hearing so, and waits for the file.
    await browser.run(() => {
      window.choosersOpened = 0;
      const count = (event) => {
        window.choosersOpened += 1;
        event.stopPropagation();
      };
      document.addEventListener('cancel', count, true);
    });
    const opened = () => browser.run(() => window.choosersOpened);
    for (const button of ['scan.pickPhoto', 'scan.takePhoto']) {
      const before = await opened();
      // The driver clicks where the button was, which misses while the screen is still settling.
      const tapAndSee = async () => {
        await browser.tap(t(button));
        await vi.waitUntil(async () => (await opened()) > before, 8000);
      };
      await vi.waitFor(tapAndSee, 60_000);
    }
    expect(await opened()).toBeGreaterThanOrEqual(2);
    await browser.giveFile(LIST_PHOTO);
    await browser.tap(t('scan.read'));
    await browser.sees('Wax Carver');
    expect(photos).toMatchObject([{ format: 'jpeg' }]);
  },
);
