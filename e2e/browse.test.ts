import { LANGUAGES, leftToRight } from '@dental/core/language';
import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { place } from '../server/test/counter';
import { photoForm } from '../server/test/photo-form';
import { openPhone, type Phone } from './support/phone';
import { isWithinReach } from './support/reach';
import { cartButton, productCards, searchFor, topResults } from './support/shop';

function chosenSize(phone: Phone, label: string): Locator {
  return phone.page.getByRole('radio', { name: leftToRight(label), checked: true });
}

async function isInView(phone: Phone, control: Locator): Promise<boolean> {
  const box = await control.boundingBox();
  return box !== null && box.x >= 0 && box.x + box.width <= (phone.page.viewportSize()?.width ?? 0);
}

test('acceptance check 2: "compozit" lists composites in the top five; acceptance check 12: one shows its other shades', async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.signIn() });
  const { t } = phone;
  await phone.tap(t('search.placeholder'));
  await phone.field(t('search.title')).pressSequentially('compozit a3');
  await phone.sees(phone.button(/Composite.*A3/));
  await searchFor(phone, 'compozit');
  await expect.poll(() => topResults(phone, 5)).toEqual(Array(5).fill(expect.stringMatching(/composite/i)));

  await searchFor(phone, 'compozit a3');
  await expect.poll(() => topResults(phone, 1)).toEqual([expect.stringContaining(leftToRight('A3'))]);
  await phone.tap(productCards(phone).first());
  await phone.sees(chosenSize(phone, 'A3'));
  await phone.look('product');
  const shades = phone.control('group', t('browse.otherSizes'));
  await shades.scrollIntoViewIfNeeded();
  await phone.look('product-related');
  expect(await shades.innerText()).not.toContain(leftToRight('A3'));
  await phone.sees(phone.control('group', t('browse.otherBrands')));
  await phone.sees(phone.control('group', t('browse.usedWith')));
  await phone.tap(shades.getByRole('button', { name: leftToRight('A2') }));
  await phone.sees(chosenSize(phone, 'A2'));

  await phone.field(/^Quantity of/).fill('3');
  await phone.tap(t('browse.add'));
  await phone.sees(t('browse.inCart', { qty: 3 }));
  await phone.tap(cartButton(phone, 1));
  await phone.sees(phone.button(t('cart.choosePickup')));
  await phone.sees(leftToRight('A2'));
});

test('acceptance check 3: the Arabic word for gloves lists gloves, which can be filtered and added in place', async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch, {
    language: 'ar',
    account: await branch.signIn('student', { language: 'ar' }),
    path: 'search',
  });
  const { t } = phone;
  await searchFor(phone, 'قفازات');
  await expect.poll(() => topResults(phone, 4)).toEqual(Array(4).fill(expect.stringMatching(/^قفازات/)));
  expect(await topResults(phone, 1)).toEqual([expect.stringContaining(t('browse.options', { count: 5 }))]);
  await phone.look('search-results');

  await phone.tap(t('search.filters'));
  await phone.tap(phone.control('radio', 'Top Glove'));
  await phone.tap(phone.control('checkbox', t('search.inStockOnly')));
  await phone.look('search-filters');
  await phone.tap(/^عرض النتائج/);
  await expect
    .poll(async () => (await topResults(phone, 9)).filter((card) => !card.includes('Top Glove')))
    .toEqual([]);

  await phone.tap(phone.button(/^أضف .* للسلة$/).first());
  await phone.tap(phone.control('radio', leftToRight('L')));
  await phone.look('quick-add');
  await phone.tap(t('browse.add'));
  await phone.sees(cartButton(phone, 1));

  await phone.tap(t('search.clear'));
  await phone.sees(phone.button('قفازات'));
  await phone.look('search-recent');
  await phone.tap(t('common.remove', { name: 'قفازات' }));
  await phone.seesNo(t('search.recent'));

  await searchFor(phone, 'بيتزا مارجريتا');
  await phone.sees(t('search.noMatches'));
  await phone.look('search-no-matches');
  await phone.tap(t('search.scanInstead'));
  await expect.poll(() => phone.page.url()).toMatch(/\/scan$/);
});

test.for(LANGUAGES)(
  'the last group opens with its tab in view, and a file is found among 68 sizes (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('student', { language });
    const { categories, products } = await account.call('GET /catalog');
    const last = categories.findLast(({ parentId }) => parentId === null)!;
    const shelf = categories.findLast(({ parentId }) => parentId === last.id)!;
    const phone = await openPhone(branch, { language, account });
    const { t, locale } = phone;
    await phone.sees(t('home.categories'));
    await phone.look('home-shop');
    await phone.tap(locale.name(last));
    await expect.poll(() => isInView(phone, phone.control('tab', locale.name(last)))).toBe(true);
    await phone.look('category');
    await phone.tap(phone.control('tab', locale.name(shelf)));
    await expect.poll(() => phone.page.getByRole('heading').allInnerTexts()).toEqual([locale.name(shelf)]);

    const file = products.find(({ variants }) => variants.length === 68)!;
    await phone.open(`product/${file.id}`);
    await phone.tap(phone.page.getByRole('radio', { name: leftToRight('31 mm') }));
    await phone.tap(phone.page.getByRole('radio', { name: leftToRight('#40') }));
    await phone.sees(file.variants.find(({ label }) => label === '#40 31 mm')!.sku);
    expect(await phone.page.getByRole('radio').count()).toBe(21);
    await phone.look('product-many-sizes');

    await phone.open('product/999999');
    await phone.sees(t('browse.missing'));
  },
);

test('a product shows its photographs, and its drawing where they cannot be loaded', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const { id } = (await manager.call('GET /catalog')).products.find(({ nameEn }) =>
    nameEn.startsWith('K-Files'),
  )!;
  const product = await manager.call('GET /admin/products/:id', { params: { id } });
  const upload = async (): Promise<string> =>
    (await manager.call('POST /admin/photos', { form: await photoForm() })).url;
  const imageUrls = [await upload(), await upload()];
  await manager.call('PUT /admin/products/:id', { params: { id }, body: { ...product, imageUrls } });
  const phone = await openPhone(branch, { account: await branch.signIn(), path: `product/${id}` });
  await phone.tap(phone.t('browse.photo', { number: 2 }));
  await phone.sees(phone.control('img', product.nameEn).and(phone.page.locator(`[src$="${imageUrls[1]}"]`)));
  await phone.look('product-photographs');

  await phone.tap(phone.t('search.placeholder'));
  await searchFor(phone, product.variants[0]!.sku);
  const card = phone.button(/^K-Files/).first();
  await phone.sees(card.locator('img'));
  await phone.look('search-photographs');

  phone.expectFailedRequest(/\/images\//);
  await phone.page.context().route('**/images/*', (route) => route.abort());
  await phone.open('search');
  await searchFor(phone, product.variants[0]!.sku);
  await phone.sees(card.locator('svg'));
});

test("a shelf's card follows its last units as others take them", async () => {
  const branch = await openBranch();
  const variantId = await branch.variant('DS002-01', 2);
  const phone = await openPhone(branch, { account: await branch.signIn() });
  const card = productCards(phone).filter({ hasText: 'Cotton Rolls (50 pcs)' });
  const plus = phone.button(/^Add Cotton Rolls \(50 pcs\)/);
  await phone.tap('Disposables');
  await phone.sees(card.filter({ hasText: 'Only 2 left' }));
  await phone.sees(plus);

  await place(branch, [{ variantId, qty: 2 }]);

  await phone.sees(card.filter({ hasText: 'Out of stock' }));
  await phone.seesNo(plus);
});

test("at a shelf's end, the toast doesn't put Undo in the place of the last plus", async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.signIn() });
  const lastPlus = phone.button(/^Add X-ray Film Mounts/);
  await phone.tap('Disposables');
  await productCards(phone).first().hover();
  const scrollOn = () => phone.page.mouse.wheel(0, 20_000).then(() => isWithinReach(lastPlus));
  await expect.poll(scrollOn).toBe(true);
  await scrollOn();

  await phone.tap(lastPlus);
  await phone.tap(phone.t('browse.add'));

  await expect.poll(() => isWithinReach(phone.button(phone.t('common.undo')))).toBe(true);
  expect(await isWithinReach(lastPlus)).toBe(true);
  await phone.look('shelf-end');
});

test.for([360, 390])(
  '%i points wide, four categories share a row and their names stay apart',
  async (width) => {
    const branch = await openBranch();
    const phone = await openPhone(branch, {
      account: await branch.signIn(),
      viewport: { width, height: 800 },
    });
    await phone.sees('Student Lab');
    await phone.look(`home-${width}`);

    const [first, second, third, fourth] = await phone
      .text(/^(Orthodontics|Infection Control|Prosthodontics|Student Lab)$/)
      .evaluateAll((names) =>
        names.map((name) => {
          const letters = new Range();
          letters.selectNodeContents(name);
          return letters.getBoundingClientRect().toJSON();
        }),
      );
    expect(fourth.top).toBe(first.top);
    expect(third.left - second.right).toBeGreaterThan(8);
  },
);
