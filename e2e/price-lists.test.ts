import { readFile } from 'node:fs/promises';
import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { importing, openEmptyShop } from '../server/test/price-lists';
import { chooseFile, openCatalogTab, WORKBOOK_WAIT } from './support/managing';
import { COTTON } from './support/ordering';

test.for(LANGUAGES)(
  'a manager exports, mends a faulty file and answers its question (%s)',
  async (language) => {
    const branch = await openEmptyShop();
    await importing(
      branch,
      `sku,name,size,price\n${COTTON},Cotton rolls,No. 1,190\nDS001-02,Cotton rolls,No. 2,190`,
    );
    const phone = await openCatalogTab(branch, language);
    const { t, locale } = phone;
    const upload = (price: string) =>
      chooseFile(
        phone,
        t('priceList.chooseFile'),
        'prices.csv',
        Buffer.from(`sku;price_egp\n${COTTON};${price}\nDS001-02;200\n`),
      );
    await phone.tap(t('priceList.title'));
    await phone.look('import-start');
    for (const [format, start] of [
      ['csv', /^\ufeffsku,/],
      ['xlsx', /^PK/],
    ] as const) {
      const [download] = await Promise.all([
        phone.page.waitForEvent('download', WORKBOOK_WAIT),
        phone.tap(t(`priceList.${format}`)),
      ]);
      expect(download.suggestedFilename()).toBe(`products.${format}`);
      expect(await readFile(await download.path(), 'utf8')).toMatch(start);
    }

    await upload('1.250');
    await phone.sees(/1\.250/);
    await phone.look('import-faults');
    await phone.tap(t('priceList.anotherFile'));
    await upload('19000');
    await phone.sees(t('priceList.unanswered', { rows: 1 }));
    await phone.sees(locale.price('200.00'));
    await phone.look('import-question');
    await phone.tap(phone.control('radio', t('priceList.no')));

    await importing(branch, 'sku,price_egp\nDS001-02,195');
    phone.expectFailedRequest(/409/);
    await phone.tap(t('priceList.save'));
    await phone.sees(locale.price('195.00'));
    await phone.look('import-outdated');
    await phone.tap(phone.control('radio', t('priceList.no')));
    await phone.tap(t('priceList.save'));
    await phone.sees(t('priceList.imported'));

    const { products } = await (await branch.manager()).call('GET /catalog');
    expect(products.flatMap(({ variants }) => variants).map(({ priceEgp }) => priceEgp)).toEqual([
      '190.00',
      '200.00',
    ]);
  },
);

test.for(LANGUAGES)(
  'columns are picked, every row is reached, and kinds are mended now and later (%s)',
  async (language) => {
    const branch = await openEmptyShop();
    const phone = await openCatalogTab(branch, language);
    const { t, locale } = phone;
    const fillers = Array.from(
      { length: 70 },
      (_, at) => `Cotton rolls ${'bcdfghjk'[at % 8]}o${'lmnpqrstv'[at % 9]}ix,${100 + at}`,
    );
    const rows = ['Thing,Outlay', 'Zorblax,10', 'Quuxomat,20', ...fillers];
    const { kinds } = await (await branch.manager()).call('GET /catalog');
    const kind = kinds.find(({ nameEn }) => nameEn === 'Cotton Rolls')!;
    const mend = async (product: string) => {
      await phone.tap(`${t('admin.findKind')}: ${product}`);
      await phone.field(t('admin.findKind')).fill(locale.name(kind));
      await phone.look('kind-picker');
      await phone.tap(phone.page.getByRole('dialog').getByText(locale.name(kind), { exact: true }));
      await phone.sees(phone.page.getByRole('radio', { name: locale.name(kind), checked: true }));
    };

    await phone.tap(t('admin.startImport'));
    await chooseFile(phone, t('priceList.chooseFile'), 'other-system.csv', Buffer.from(rows.join('\n')));
    for (const [heading, column] of [
      ['Thing', 'name'],
      ['Outlay', 'price_egp'],
    ] as const) {
      await phone.tap(new RegExp(`^${heading}: `));
      await phone.look('import-column');
      await phone.tap(phone.control('radio', t(`priceList.${column}`)));
    }
    await phone.look('import-columns');
    await phone.tap(t('priceList.showPreview'));
    await phone.sees(t('priceList.noUnits'));
    await mend('Zorblax');
    await phone.tap(phone.text(t('priceList.seeAll', { all: 72 })));
    await phone.look('import-group');
    await phone.page.mouse.move(200, 400);
    await expect
      .poll(() => phone.page.mouse.wheel(0, 2000).then(() => phone.text(locale.price('169.00')).count()))
      .toBe(1);
    await phone.tap(t('common.back'));
    await phone.tap(t('priceList.save'));
    await phone.tap(t('admin.doubts'));
    await phone.look('kinds-later');
    await mend('Quuxomat');

    const stored = async () => (await (await branch.manager()).call('GET /catalog')).products.slice(0, 2);
    await expect.poll(stored).toMatchObject(Array(2).fill({ item: kind.code, kindDoubtful: false }));
  },
);
