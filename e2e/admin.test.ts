import { readFile } from 'node:fs/promises';
import { LANGUAGES, type Language } from '@dental/core/language';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../server/test/branch';
import { uploadOf } from '../server/test/uploads';
import { openPhone, type Phone } from './support/phone';

const COTTON = 'DS001-01';

async function openCatalogTab(language: Language = 'en') {
  const branch = await openBranch();
  const manager = await branch.signIn('manager', { language });
  const phone = await openPhone(branch, { language, account: manager, path: 'catalog' });
  return { branch, manager, phone, t: phone.t, locale: phone.locale };
}

async function chooseFile(phone: Phone, button: string, name: string, buffer: Buffer): Promise<void> {
  const mimeType = name.endsWith('.csv') ? 'text/csv' : 'image/png';
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function pickProduct(phone: Phone, query: string, name: string): Promise<void> {
  await phone.field(phone.t('search.title')).fill(query);
  await phone.tap(phone.page.getByRole('dialog').getByText(name).first());
}

test.for(LANGUAGES)('a manager creates a product with a photograph and stocks it (%s)', async (language) => {
  const { manager, phone, t, locale } = await openCatalogTab(language);
  await phone.sees(t('admin.productCount', { count: 914 }));
  await phone.look('admin-hub');
  await phone.tap(t('admin.newProduct'));
  await phone.field(t('admin.nameAr')).fill('مرآة تجريبية');
  await phone.tap(t('common.save'));
  await phone.sees(t('admin.fixFields'));
  await phone.look('admin-product-faults');

  await phone.field(t('admin.nameEn')).fill('Test mirror');
  await phone.tap(t('admin.chooseShelf'));
  await phone.look('admin-shelves');
  await phone.tap(phone.control('radio', locale.pick('شفاطات', 'Suction')));
  const picture = sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } });
  await chooseFile(phone, t('admin.gallery'), 'mirror.png', await picture.png().toBuffer());
  await phone.sees(phone.control('img', t('admin.photoNumber', { number: 1 })));
  await phone.field(t('admin.sku')).fill('TM-1');
  await phone.field(t('admin.price')).fill('١٢٥٫٥');
  await phone.look('admin-product-variants');
  await phone.field(t('admin.searchTerms')).fill('مراية\n\nlooking glass');
  await phone.tap(t('admin.addLink', { title: t('admin.used_with') }));
  await pickProduct(phone, 'DS002-01', locale.pick('رولات قطن', 'Cotton Rolls'));
  await phone.look('admin-product-links');
  await phone.tap(t('common.save'));

  await phone.tap(`${t('admin.receive')} TM-1`);
  await phone.field(t('admin.receiveUnits')).fill('١٢');
  await phone.look('admin-receive');
  await phone.tap(t('common.save'));
  await phone.sees(t('admin.stockSaved', { onHand: 12 }));
  await phone.look('admin-stock');

  const product = (await manager.call('GET /catalog')).products.at(-1)!;
  expect(product).toMatchObject({
    nameEn: 'Test mirror',
    searchTerms: ['مراية', 'looking glass'],
    imageUrls: [expect.stringMatching(/^\/images\//)],
    related: { used_with: [expect.any(Number)] },
    variants: [{ sku: 'TM-1', priceEgp: '125.50' }],
  });
  expect((await manager.call('GET /stock')).stock[product.variants[0]!.id]).toBe(12);
});

test('an edit asks before it is dropped or overwrites another, and never undoes a sale', async () => {
  const { branch, manager, phone, t } = await openCatalogTab();
  const variantId = await branch.variant(COTTON, 10);
  await phone.field(t('admin.find')).fill('ds001');
  await phone.sees(t('admin.productCount', { count: 1 }));
  await phone.tap(/Cotton Rolls/);
  await phone.tap(t('admin.editProduct'));
  await phone.tap(phone.control('checkbox', t('admin.onSale')));
  await (await branch.signIn()).call('POST /orders', orderOf([{ variantId, qty: 3 }]));
  await manager.call('POST /admin/import', uploadOf('file', `sku,brand\n${COTTON},Other brand`));

  await phone.tap(t('common.back'));
  await phone.look('admin-discard');
  await phone.tap(t('common.keepEditing'));
  await phone.page.evaluate('history.back()');
  await phone.tap(t('common.keepEditing'));
  phone.expectFailedRequest(/409/);
  await phone.tap(t('common.save'));
  await phone.tap(t('admin.overwrite'));

  await phone.sees(t('admin.inactive'));
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 3, stock: 7 });
  await phone.tap(`${t('admin.count')} ${COTTON}`);
  await phone.field(t('admin.countUnits')).fill('8');
  await phone.tap(t('common.save'));
  await expect.poll(() => branch.stockOf(variantId)).toEqual({ onHand: 8, reserved: 3, stock: 5 });
  await phone.seesNo(t('admin.countUnits'));
  await phone.tap(t('common.back'));
  await phone.tap(phone.control('checkbox', t('admin.inactiveOnly')));
  await phone.sees(/Cotton Rolls/);
  await phone.look('admin-discontinued');
});

test.for(LANGUAGES)('a manager exports, mends a faulty file and imports it (%s)', async (language) => {
  const { manager, phone, t } = await openCatalogTab(language);
  await phone.tap(new RegExp(t('admin.csv')));
  await phone.look('admin-csv');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(t('admin.exportFile')),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffsku,.*\r\n.*رولات قطن/);

  const saved = (price: string): Buffer =>
    iconv.encode(`sku;name_ar;price_egp;notes\r\n${COTTON};قطن طبي;${price};x\r\n`, 'windows-1256');
  phone.expectFailedRequest(/400/);
  await chooseFile(phone, t('admin.chooseFile'), 'prices.csv', saved('1.250'));
  await phone.sees(/price_egp.*1\.250/);
  await phone.look('admin-csv-faults');
  await chooseFile(phone, t('admin.chooseFile'), 'prices.csv', saved('1250'));
  await phone.sees(t('admin.fromTo', { from: '190.00', to: '1250.00' }));
  await phone.look('admin-csv-preview');
  await phone.tap(t('admin.apply'));
  await phone.sees(t('admin.imported'));

  const [cotton] = (await manager.call('GET /catalog')).products;
  expect([cotton?.nameAr, cotton?.variants[0]?.priceEgp]).toEqual(['قطن طبي', '1250.00']);
});

test('a new kit and a new shelf reach a phone that is already open', async () => {
  const { branch, manager, phone, t } = await openCatalogTab('ar');
  const student = await openPhone(branch, { account: await branch.signIn(), path: 'kits' });
  await student.sees(/Year 1 Kit/);

  await phone.tap(new RegExp(t('admin.kits')));
  await phone.look('admin-kits');
  await phone.tap(t('admin.newKit'));
  await phone.field(t('admin.titleAr')).fill('شنطة إضافية');
  await phone.field(t('admin.titleEn')).fill('Extra kit');
  await phone.tap(t('admin.addItem'));
  await pickProduct(phone, 'DS002-01', 'رولات قطن');
  await phone.look('admin-kit');
  await phone.tap(t('common.save'));
  await phone.sees(phone.button(/شنطة إضافية/));

  await phone.tap(t('common.back'));
  await phone.tap(new RegExp(t('admin.categories')));
  await phone.look('admin-categories');
  await phone.tap(`${t('admin.newShelf')}: مستهلكات`);
  await phone.field(t('admin.nameAr')).fill('أكواب');
  await phone.field(t('admin.nameEn')).fill('Cups');
  await phone.look('admin-category');
  await phone.tap(phone.control('radio', 'قفازات'));
  await phone.tap(t('common.save'));
  await phone.sees(phone.button(/أكواب/));

  expect((await manager.call('GET /catalog')).categories).toContainEqual(
    expect.objectContaining({ nameEn: 'Cups', icon: 'gloves', parentId: expect.any(Number) }),
  );
  await student.sees('Extra kit');
});
