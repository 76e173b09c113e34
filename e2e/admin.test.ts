import { LANGUAGES, type Language } from '@dental/core/language';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
import { openBranch, orderOf } from '../server/test/branch';
import { uploadOf } from '../server/test/uploads';
import { chooseFile, openCatalogTab, pickProduct } from './support/managing';
import { COTTON } from './support/ordering';
import { openPhone } from './support/phone';

async function openShop(language: Language = 'en') {
  const branch = await openBranch();
  const phone = await openCatalogTab(branch, language);
  return { branch, manager: await branch.manager(), phone, t: phone.t, locale: phone.locale };
}

test.for(LANGUAGES)('a manager creates a product with a photograph and stocks it (%s)', async (language) => {
  const { branch, manager, phone, t, locale } = await openShop(language);
  await phone.sees(t('admin.productCount', { count: 914 }));
  await phone.look('admin-hub');
  await phone.tap(t('admin.newProduct'));
  await phone.tap(t('common.save'));
  await phone.sees(t('admin.fixFields'));
  await phone.look('admin-product-faults');

  expect(await phone.field(t('admin.nameAr')).getAttribute('dir')).toBe('rtl');
  await phone.field(t('admin.nameEn')).fill('Acme saliva ejectors');
  const kind = (await manager.call('GET /catalog')).kinds.find(({ nameEn }) => nameEn === 'Saliva Ejectors')!;
  await phone.tap(phone.control('radio', phone.locale.name(kind)));
  await phone.look('admin-product-kind');
  let finishUpload = () => {};
  const held = new Promise<void>((resolve) => (finishUpload = resolve));
  await phone.page.context().route('**/admin/photos*', (route) => held.then(() => route.continue()));
  const clear = sharp({ create: { width: 1600, height: 1200, channels: 4, background: '#0000' } });
  await chooseFile(phone, t('admin.gallery'), 'clear.png', await clear.png().toBuffer());
  await phone.sees(t('admin.photoUploading'));
  expect(await phone.button(t('common.save')).isDisabled()).toBe(true);
  finishUpload();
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
  await phone.field(t('admin.receiveUnits')).fill('1,000');
  await phone.look('admin-receive');
  await phone.tap(t('common.save'));
  await phone.sees(t('admin.stockSaved', { onHand: 1000 }));
  await phone.look('admin-stock');

  const product = (await manager.call('GET /catalog')).products.at(-1)!;
  expect(product).toMatchObject({
    nameEn: 'Acme saliva ejectors',
    nameAr: expect.stringMatching(/[ء-ي]/),
    item: expect.stringContaining('ejector'),
    searchTerms: ['مراية', 'looking glass'],
    imageUrls: [expect.stringMatching(/^\/images\//)],
    related: { used_with: [expect.any(Number)] },
    variants: [{ sku: 'TM-1', priceEgp: '125.50' }],
  });
  expect((await manager.call('GET /stock')).stock[product.variants[0]!.id]).toBe(1000);
  const photo = await (await fetch(branch.url + product.imageUrls[0])).arrayBuffer();
  expect((await sharp(photo).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('an edit asks before it is dropped or overwrites another, and never undoes a sale', async () => {
  const { branch, manager, phone, t } = await openShop();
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
  await phone.tap(t('admin.discontinue'));
  await phone.tap(t('admin.overwrite'));

  await phone.sees(t('admin.inactive'));
  expect(await branch.stockOf(variantId)).toEqual({ onHand: 10, reserved: 3, stock: 7 });
  await phone.tap(`${t('admin.count')} ${COTTON}`);
  await phone.field(t('admin.countUnits')).fill('8');
  await phone.tap(t('common.save'));
  await expect.poll(() => branch.stockOf(variantId)).toEqual({ onHand: 8, reserved: 3, stock: 5 });
  await phone.seesNo(t('admin.countUnits'));
  await phone.tap(t('common.back'));
  await phone.tap(phone.control('radio', t('admin.inactive')));
  await phone.sees(/Cotton Rolls/);
  await phone.look('admin-discontinued');
});

test('a count that stock moved under is asked again, and names the orders that it leaves short', async () => {
  const { branch, phone, t } = await openShop();
  const variantId = await branch.variant(COTTON, 12);
  const order = await (await branch.signIn()).call('POST /orders', orderOf([{ variantId, qty: 3 }]));
  await phone.tap(phone.button(/Cotton Rolls/).first());
  await phone.tap(`${t('admin.count')} ${COTTON}`);
  await phone.field(t('admin.countUnits')).fill('2');
  await branch.variant(COTTON, 7);

  phone.expectFailedRequest(/409/);
  await phone.tap(t('common.save'));
  await phone.sees(phone.page.getByRole('alert').filter({ hasText: '7' }));
  await phone.look('admin-count-moved');
  expect((await branch.stockOf(variantId)).onHand).toBe(7);
  await phone.tap(t('common.save'));

  await phone.sees(order.code);
  await phone.look('admin-count-affected');
  expect((await branch.stockOf(variantId)).onHand).toBe(2);
});

test('a kit that another manager has saved asks first, and discontinuing its item names it', async () => {
  const { manager, phone, t } = await openShop();
  const { kits } = await manager.call('GET /admin/kits');
  const kit = kits[0]!;
  await phone.tap(t('admin.kits'));
  await phone.tap(phone.text(kit.titleEn));
  await phone.field(t('admin.titleEn')).fill('Mine');
  await manager.call('PUT /admin/kits/:id', { params: kit, body: { ...kit, titleEn: 'Theirs' } });
  phone.expectFailedRequest(/409/);
  await phone.tap(t('common.save'));
  await phone.tap(t('admin.overwrite'));
  await phone.sees(phone.button(/^Mine/));

  const { products } = await manager.call('GET /catalog');
  const held = products.find(({ variants }) => variants.some(({ id }) => id === kit.items[0]!.variantId))!;
  await phone.open(`admin/edit-product?id=${held.id}`);
  await phone.tap(phone.control('checkbox', t('admin.onSale')));
  await phone.tap(t('common.save'));
  await phone.sees('Mine');
  await phone.look('admin-held-by-kits');
  await phone.tap(t('admin.discontinue'));
  await phone.sees(t('admin.saved'));
  await phone.open('admin/kits');
  await phone.sees(t('admin.linesDiscontinued', { lines: 1 }));
});

test('a new kit and a new shelf reach a phone that is already open', async () => {
  const { branch, manager, phone, t } = await openShop('ar');
  const student = await openPhone(branch, { account: await branch.signIn(), path: 'kits' });
  await student.sees(/Year 1 Kit/);

  await phone.tap(new RegExp(t('admin.kits')));
  await phone.look('admin-kits');
  await phone.tap(t('admin.newKit'));
  await phone.tap(phone.control('radio', studyYearName(phone.locale, 2)));
  await phone.field(t('admin.titleAr')).fill('شنطة إضافية');
  await phone.field(t('admin.titleEn')).fill('Extra kit');
  await phone.tap(t('admin.addItem'));
  await pickProduct(phone, 'DS002-01', 'رولات قطن');
  await phone.look('admin-kit');
  await phone.tap(t('admin.publish'));
  await phone.sees(phone.button(/^شنطة إضافية/));

  await phone.tap(t('common.back'));
  await phone.tap(new RegExp(t('admin.categories')));
  await phone.look('admin-categories');
  await phone.tap(`${t('admin.newShelf')}: مستهلكات`);
  await phone.field(t('admin.nameAr')).fill('أكواب');
  await phone.field(t('admin.nameEn')).fill('Cups');
  await phone.look('admin-category');
  await phone.tap(phone.control('radio', 'قفازات'));
  await phone.tap(t('common.save'));
  await phone.sees(phone.button('أكواب'));

  expect((await manager.call('GET /catalog')).categories).toContainEqual(
    expect.objectContaining({ nameEn: 'Cups', icon: 'gloves', parentId: expect.any(Number) }),
  );
  await student.sees('Extra kit');

  await phone.tap('أكواب');
  await phone.tap(t('admin.removeCategory'));
  await phone.tap(phone.page.getByRole('dialog').getByText(t('admin.removeCategory'), { exact: true }));
  await phone.sees(phone.button(t('admin.newGroup')));
  await phone.seesNo(phone.button('أكواب'));
});
