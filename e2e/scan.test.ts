import { readFileSync } from 'node:fs';
import { SCAN_PATIENCE } from '@dental/core/api/scans';
import { LANGUAGES } from '@dental/core/language';
import { tagOf } from '@dental/core/list-reading/review';
import type { WrittenLine } from '@dental/core/list-reading/rows';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { labelledPhotos } from '../bench/lists/photos';
import { score } from '../bench/lists/score';
import { currentCatalog } from '../server/src/catalog/cache';
import { ReadingFailed } from '../server/src/scans/list-reader';
import { photoReader } from '../server/src/scans/photo-reader';
import { openBranch } from '../server/test/branch';
import { finishedScan, FIVE_LINE_LIST, PHOTOS } from '../server/test/scans';
import { savedCartLines } from './support/ordering';
import { openPhone, type Phone } from './support/phone';

async function pickFromGallery(phone: Phone, buffer: Buffer = FIVE_LINE_LIST): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(phone.t('scan.pickPhoto'));
  await (await chooser).setFiles({ name: 'list.jpg', mimeType: 'image/jpeg', buffer });
}

test.for(LANGUAGES)(
  'acceptance check 4: five typed lines are read, one is removed, four reach the cart (%s)',
  async (language) => {
    // The reader yields to every other test, so it is given longer than in service.
    const branch = await openBranch({}, { reader: photoReader({ deadline: 150_000 }) });
    const account = await branch.signIn('student', { language });
    const phone = await openPhone(branch, {
      language,
      account,
      path: 'scan',
      permissions: ['camera'],
      viewport: { width: 390, height: 844 },
    });
    const { t, page } = phone;
    await phone.sees(t('scan.invite'));
    await phone.look('scan');
    await pickFromGallery(phone);
    await phone.tap(t('scan.read'));
    await phone.sees(t('scan.reading'));
    await phone.look('scan-reading');
    // On a busy machine the app's 30 seconds can pass first; its retry then picks the same scan up.
    await branch.context.background.finished();
    await phone
      .text(t('scan.reviewTitle'))
      .or(phone.button(t('common.retry')))
      .click();
    await expect.poll(() => page.getByRole('checkbox', { checked: true }).count()).toBe(5);
    await phone.look('scan-review');
    expect(await savedCartLines(phone)).toEqual([]);

    // The next line's bin moves under the second tap.
    await phone.button(t('common.remove', { name: 'Wax carver x2' })).dblclick();
    await phone.tap(t('common.back'));
    await phone.sees(t('common.unsaved'));
    await phone.tap(t('common.keepEditing'));
    await phone.tap(t('scan.add'));
    await phone.sees(t('cart.choosePickup'));
    expect(await savedCartLines(phone)).toMatchObject([1, 10, 1, 3].map((qty) => ({ qty, source: 'scan' })));
  },
);

test('acceptance check 5: with the camera denied, the screen explains and the gallery works', async () => {
  const branch = await openBranch();
  // Granting nothing denies everything.
  const phone = await openPhone(branch, { account: await branch.signIn(), path: 'scan', permissions: [] });
  const { t } = phone;
  await phone.sees(t('scan.cameraDenied'));
  await phone.look('scan-camera-denied');
  await pickFromGallery(phone, Buffer.from('no picture'));
  await phone.sees(t('scan.notAPicture'));
  await pickFromGallery(phone);
  await phone.sees(phone.control('img', t('scan.photo')));
  await phone.page.context().setOffline(true);
  phone.expectFailedRequest(/ERR_INTERNET_DISCONNECTED/);
  await phone.sees(t('common.needsConnection'));
  expect(await phone.button(t('scan.read')).isDisabled()).toBe(true);
});

test('a cropped photo is kept through a failure and a slow reading, and only confirmed lines are added', async () => {
  const photos: Buffer[] = [];
  let answer: (lines: WrittenLine[]) => void = () => undefined;
  const read = (photo: Buffer): Promise<WrittenLine[]> =>
    photos.push(photo) === 1
      ? Promise.reject(new ReadingFailed('busy'))
      : new Promise((resolve) => (answer = resolve));
  const branch = await openBranch({}, { reader: { read, close: async () => answer([]) } });
  const account = await branch.signIn('dentist', { language: 'ar' });
  const phone = await openPhone(branch, { language: 'ar', account, path: 'scan' });
  const { t, page } = phone;
  await page.clock.install();
  await pickFromGallery(phone, await sharp(FIVE_LINE_LIST).resize(2400).toBuffer());
  await phone.sees(phone.control('img', t('scan.photo')));
  await page.getByTestId('crop-right-bottom').hover();
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 4 });
  await page.mouse.up();
  await phone.tap(t('scan.read'));
  await phone.sees(phone.button(t('common.retry')));
  await phone.look('scan-failed');
  expect(await sharp(photos[0]).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: expect.toSatisfy((height) => height < 1600),
  });

  await phone.tap(t('common.retry'));
  await expect.poll(() => photos.length).toBe(2);
  await page.waitForResponse(/\/scans\//);
  await page.clock.fastForward(SCAN_PATIENCE);
  await phone.sees(t('scan.tooSlow'));
  answer([
    { rawText: 'كمبوزيت A2 عدد ٣', qty: 3 },
    { rawText: 'بنج عدد ٢', qty: 2, query: 'qqqq' },
    { rawText: 'ألجينات عدد ١٠', qty: 10, isQtyDoubtful: true },
  ]);
  await phone.tap(t('common.retry'));
  await phone.sees(t('scan.notFound'));
  await phone.look('scan-doubtful');
  expect(photos).toEqual([photos[0], photos[0]]);

  await phone.tap(t('scan.add'));
  await phone.sees(t('scan.leftOver'));
  expect(await savedCartLines(phone)).toMatchObject([{ qty: 3 }]);
  await phone.tap(t('scan.searchLine', { name: 'بنج عدد ٢' }));
  await phone.field(t('search.title')).fill('mortar');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /هون|هاون/ })
    .first()
    .click();
  await phone.tap(phone.control('checkbox', t('scan.include', { name: 'ألجينات عدد ١٠' })));
  await phone.tap(t('scan.add'));
  await phone.sees(t('cart.choosePickup'));
  expect(await savedCartLines(phone)).toMatchObject([{ qty: 3 }, { qty: 10 }, { qty: 2 }]);
});

test('a shade survives the JPEG that the app itself makes of a turned photo', async () => {
  const branch = await openBranch({}, { reader: photoReader({ deadline: 150_000 }) });
  const account = await branch.signIn();
  const phone = await openPhone(branch, { account, path: 'scan', permissions: ['camera'] });
  await pickFromGallery(phone, readFileSync(new URL('tuning/03.jpg', PHOTOS)));
  const upload = phone.page.waitForResponse(/\/scans$/);
  await phone.tap(phone.t('scan.read'));
  const scan = await finishedScan(account, await (await upload).json());

  const { wanted } = labelledPhotos('tuning')[2]!;
  const catalog = await currentCatalog(branch.context);
  const results = score(catalog, wanted, scan);
  expect(
    results.filter(({ outcome }) => !['right', 'rightButCheck', 'wrongAndTagged'].includes(outcome)),
  ).toEqual([]);
  const composite = results[0]!.line!;
  const { label } = catalog.offerByVariantId.get(composite.matchedVariantId!)!.variant;
  expect(label.startsWith('A2') || tagOf(composite) === 'check').toBe(true);
});
