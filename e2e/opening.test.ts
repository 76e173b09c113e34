import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openEmptyShop, workbookOf } from '../server/test/price-lists';
import { collectOrder, markReady, openAtCounter, startOrder } from './support/counter';
import { chooseFile, WORKBOOK_WAIT } from './support/managing';
import { earliestSlot, ordersOf, seesPass } from './support/ordering';
import { openPhone } from './support/phone';
import { productCards, searchFor } from './support/shop';

const HEADINGS = { en: ['Item', 'Price', 'Qty'], ar: ['الصنف', 'السعر', 'الكمية'] };
const ROWS = [
  ['Medix nitrile gloves M', 210, 2],
  ['Medix nitrile gloves L', 210, 15],
  ['Sempermed nitrile examination gloves M', 260, 40],
  ['Sempermed nitrile examination gloves L', 260, 40],
  ['Cotton rolls 500 pcs', 95, 60],
  ['Mouth mirror with handle', 45, 30],
  ['ماسك جراحي ٣ طبقات', 55, 100],
  ['Tropicalgin alginate 453 g', 320, 12],
  ['Mani K-files 15-40 25mm', 150, 25],
  ['Filtek Z250 composite A2', 780, 8],
  ['Zorblax 3000', 1250.5, 3],
];

test.for(LANGUAGES)(
  'an empty shop opens on its own workbook, and takes an order (%s)',
  { timeout: 3 * WORKBOOK_WAIT.timeout },
  async (language) => {
    const branch = await openEmptyShop();
    const account = await branch.signIn('manager', { language });
    const manager = await openPhone(branch, { language, account });
    const { t, locale } = manager;

    await manager.tapTab(t('tabs.catalog'));
    await manager.sees(t('admin.openShop'));
    await manager.look('opening-steps');
    await manager.tap(t('admin.startImport'));
    await manager.look('opening-choose');
    const workbook = await workbookOf({ Prices: [HEADINGS[language], ...ROWS] });
    await chooseFile(manager, t('priceList.chooseFile'), 'prices.xlsx', workbook);
    await manager.text(locale.price('1250.50')).waitFor(WORKBOOK_WAIT);
    await manager.look('opening-preview');
    await manager.tap(t('priceList.save'));
    await manager.text(t('admin.kitOffers')).waitFor(WORKBOOK_WAIT);
    await manager.look('opening-imported');
    const offer = (await account.call('GET /admin/year-kits')).offers.at(-1)!;
    await manager.tap(manager.text(locale.pick(offer.titleAr, offer.titleEn)));
    await manager.sees(t('admin.notSold', { kinds: '' }));
    await manager.look('opening-kit');
    expect((await account.call('GET /kits', { query: {} })).kits).toEqual([]);
    await manager.tap(t('admin.publish'));
    await manager.sees(t('admin.saved'));
    expect(manager.taps).toBeLessThanOrEqual(15);

    const customer = await branch.signIn('student', { language, studyYear: offer.studyYear });
    const student = await openPhone(branch, { language, account: customer });
    await student.sees(locale.pick(offer.titleAr, offer.titleEn));
    await student.look('opening-home');
    await student.tap(t('search.placeholder'));
    await searchFor(student, 'قفازات M');
    await student.sees(productCards(student));
    await student.look('opening-search');
    await student.tap(productCards(student).filter({ hasText: locale.price('210.00') }));
    await student.sees(student.control('group', t('browse.otherBrands')).getByText(locale.price('260.00')));
    await student.look('opening-product');
    await student.field(new RegExp(t('common.quantityOf', { name: '' }))).fill('5');
    await student.tap(t('browse.add'));
    await student.tap(t('browse.cart', { count: 1 }));
    await student.sees(t('cart.dearer', { price: locale.price('250.00') }));
    await student.look('opening-substitute');
    await student.tap(student.text(t('cart.swap')));
    await student.tap(t('cart.choosePickup'));
    await student.tap(earliestSlot(student));
    await student.tap(t('checkout.place'));
    await seesPass(student);

    const [order] = await ordersOf(customer);
    const staff = await openPhone(branch, { language, account: await branch.signIn('staff', { language }) });
    await openAtCounter(staff, order);
    await startOrder(staff);
    await markReady(staff);
    await collectOrder(staff);
    expect(await customer.call('GET /orders/:id', { params: order })).toMatchObject({
      status: 'collected',
      cashReceived: '1300.00',
      lines: [{ label: 'M', qty: 5, priceSnapshot: '260.00' }],
    });
  },
);
