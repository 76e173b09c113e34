import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../server/test/branch';
import { importing } from '../server/test/price-lists';
import { DESKTOP, openCatalogTab } from './support/managing';
import { COTTON } from './support/ordering';
import type { Phone } from './support/phone';

function cell(phone: Phone, figure: 'price' | 'onHand', sku: string) {
  return phone.page
    .getByRole('textbox', { name: phone.t(`admin.${figure}`) })
    .and(phone.field(new RegExp(`${sku}$`)));
}

async function typeDown({ page }: Phone, values: string[]): Promise<void> {
  for (const value of values) {
    await page.keyboard.type(value);
    await page.keyboard.press('Enter');
  }
}

test.for(LANGUAGES)(
  'prices and counts are typed down their columns, past the screen’s end (%s)',
  async (language) => {
    const branch = await openBranch();
    const phone = await openCatalogTab(branch, language, DESKTOP);
    const { t } = phone;
    const variants = async () =>
      (await (await branch.manager()).call('GET /catalog')).products
        .flatMap((product) => product.variants)
        .slice(0, 30);
    const before = await variants();
    const raised = before.map(({ priceEgp }) => (Number(priceEgp) + 1).toFixed(2));
    await expect.poll(() => cell(phone, 'onHand', COTTON).inputValue()).not.toBe('');
    await phone.look('table');

    await phone.tap(cell(phone, 'onHand', COTTON));
    await typeDown(phone, ['1,000', 'x']);
    expect(await phone.button(t('admin.saveFigures', { changes: 2 })).isDisabled()).toBe(true);
    await phone.look('table-typed');
    await phone.page.keyboard.press('ArrowUp');
    await phone.page.keyboard.press('Escape');
    await phone.tap(cell(phone, 'price', COTTON));
    await typeDown(phone, raised);
    await phone.tap(t('admin.saveFigures', { changes: 31 }));
    await phone.sees(t('admin.figuresSaved', { changes: 31 }));

    expect((await variants()).map(({ priceEgp }) => priceEgp)).toEqual(raised);
    expect((await branch.stockOf(before[0].id)).onHand).toBe(1000);
  },
);

test('figures that moved while they were typed are shown, and saved only when asked again', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 12);
  const order = await (await branch.signIn()).call('POST /orders', orderOf([{ variantId, qty: 3 }]));
  const phone = await openCatalogTab(branch, 'en', DESKTOP);
  const { t } = phone;
  await cell(phone, 'onHand', COTTON).fill('2');
  await cell(phone, 'price', COTTON).fill('2000');
  await cell(phone, 'price', 'DS001-02').fill('205');
  await branch.variant(COTTON, 7);
  await importing(branch, `sku,price_egp\n${COTTON},250`);
  phone.expectFailedRequest(/409/);

  await phone.tap(t('admin.saveFigures', { changes: 3 }));
  await phone.sees(t('admin.tenfold'));
  await phone.tap(t('common.save'));
  await phone.sees('Now 7');
  await phone.sees('Now 250.00');
  await phone.look('table-moved');
  expect((await branch.stockOf(variantId)).onHand).toBe(7);
  await phone.tap(t('admin.saveFigures', { changes: 2 }));

  await phone.sees(order.code);
  expect((await branch.stockOf(variantId)).onHand).toBe(2);
  const [cotton] = (await (await branch.manager()).call('GET /catalog')).products;
  expect(cotton.variants.slice(0, 2).map(({ priceEgp }) => priceEgp)).toEqual(['2000.00', '205.00']);
});
