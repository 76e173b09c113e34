import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { DEBOUNCE_MS } from '../mobile/components/search/use-typed-query';
import { openBranch } from '../server/test/branch';
import { openCart } from './support/ordering';
import { openPhone, type Phone, type PhoneOptions } from './support/phone';
import { cartTab, productCards, searchFor, topResults } from './support/shop';

/** The search screen, showing gloves. */
async function openSearch(options: PhoneOptions = {}): Promise<Phone> {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.signIn(), ...options });
  await phone.page.clock.install();
  await phone.open('search');
  await searchFor(phone, 'gloves');
  await seesFirst(phone, /Gloves|قفازات|جوانتي/);
  return phone;
}

async function seesFirst(phone: Phone, name: RegExp): Promise<void> {
  await expect.poll(() => topResults(phone, 1)).toEqual([expect.stringMatching(name)]);
}

function hasFocus(control: Locator): Promise<boolean> {
  return control.evaluate((element) => element === document.activeElement);
}

async function stopClock({ page }: Phone): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

function type(phone: Phone, query: string): Promise<void> {
  return phone.field(phone.t('search.title')).fill(query);
}

test('results change only after a pause in the typing, and to those of the last keystroke', async () => {
  const phone = await openSearch();
  const { clock } = phone.page;
  await stopClock(phone);
  await type(phone, 'alginate');
  await clock.runFor(DEBOUNCE_MS - 10);
  await type(phone, 'gutta');
  await clock.runFor(DEBOUNCE_MS - 10);
  await seesFirst(phone, /Gloves/);

  await clock.runFor(20);
  await seesFirst(phone, /Gutta/);
  await phone.seesNo(/Gloves|Alginate/);
});

test.for(['en', 'ar'] as const)("a size that isn't sold is said to be so, in %s", async (language) => {
  const phone = await openSearch({ language });
  const { t, locale } = phone;
  await searchFor(phone, 'gloves xxl');
  await phone.sees(t('search.chooseAnother', { size: locale.label('XXL') }));
  expect((await topResults(phone, 1))[0]).not.toContain('XS');
  await phone.look('size-not-sold');

  await searchFor(phone, 'molar band upper 32');
  await seesFirst(phone, language === 'ar' ? /علوي مقاس .32/ : /Upper size 32/);
  await phone.tap(productCards(phone).first());
  await phone.sees(t('browse.about'));
  await phone.look('worded-size');
});

test('a long list scrolls to its last result, and the next search starts at its top, unfiltered once cleared', async () => {
  const phone = await openSearch();
  const { t, page } = phone;
  await searchFor(phone, 'composite');
  await seesFirst(phone, /Composite/);
  const found = parseInt(await page.getByRole('status').innerText());
  expect(found).toBeGreaterThan(30);
  const seen = new Set<string>();
  await page.mouse.move(200, 500);
  const scrollOn = async (): Promise<number> => {
    for (const card of await topResults(phone, found)) seen.add(card);
    await page.mouse.wheel(0, 400);
    return seen.size;
  };
  await expect.poll(scrollOn, { timeout: 60_000 }).toBe(found);

  await searchFor(phone, 'gloves');
  await seesFirst(phone, /Gloves/);
  const bar = (await phone.button(t('search.filters')).boundingBox())!;
  expect((await productCards(phone).first().boundingBox())!.y).toBeGreaterThan(bar.y);

  await phone.tap(t('search.filters'));
  await phone.tap(phone.control('radio', 'Top Glove'));
  await phone.tap(/^Show/);
  await phone.tap(t('search.clear'));
  await phone.sees(t('search.recent'));
  await searchFor(phone, 'alginate');
  await seesFirst(phone, /Alginate/);
});

test('with a keyboard, Enter keeps the field, no matches are announced, and Tab leads to the new results', async () => {
  const phone = await openSearch();
  const { t, page } = phone;
  expect(await hasFocus(phone.field(t('search.title')))).toBe(true);
  await searchFor(phone, 'بيتزا مارجريتا');
  await phone.sees(phone.button(t('search.scanInstead')));
  expect(await page.getByRole('status').textContent()).toBe(t('search.results', { count: 0 }));
  await phone.seesNo(phone.button(t('search.filters')));

  await stopClock(phone);
  await type(phone, 'alginate');
  await page.keyboard.press('Tab');
  await page.clock.runFor(1);
  await seesFirst(phone, /Alginate/);
  await phone.seesNo(t('search.noMatches'));
  await phone.button(t('search.filters')).press('Tab');
  await page.keyboard.press('Tab');
  expect(await hasFocus(productCards(phone).first())).toBe(true);
});

test('by touch, Enter puts the keyboard away, cleared filters lead straight to results, and the toast leaves the last plus free', async () => {
  const phone = await openSearch({ hasTouch: true });
  const { t, page } = phone;
  expect(await hasFocus(phone.field(t('search.title')))).toBe(false);
  await phone.tap(t('search.filters'));
  await phone.tap(phone.control('radio', 'Top Glove'));
  await phone.tap(/^Show/);
  await searchFor(phone, 'alginate');
  await phone.sees(t('search.noMatchesFiltered'));
  await stopClock(phone);
  await phone.tap(t('search.clearFilters'));
  await page.getByText('Tropicalgin').waitFor({ state: 'attached' });
  expect(await phone.button(t('search.scanInstead')).count()).toBe(0);
  await page.clock.resume();

  const pluses = phone.button(/^Add .* to the cart$/);
  await phone.tap(pluses.first());
  await page.mouse.wheel(0, 5000);
  await expect.poll(() => pluses.count()).toBe(parseInt(await page.getByText(/^\d+ results$/).innerText()));
  const undo = (await phone.button(t('common.undo')).boundingBox())!;
  const bottomOfLastPlus = async (): Promise<number> => {
    await page.mouse.wheel(0, 5000);
    const { y, height } = (await pluses.last().boundingBox())!;
    return y + height;
  };
  await expect.poll(bottomOfLastPlus).toBeLessThan(undo.y);
});

test('the product picker keeps its place behind the sizes, and gives the focus back', async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.manager(), path: 'catalog' });
  const { t, page } = phone;
  await phone.tap(new RegExp(t('admin.kits')));
  await phone.tap(t('admin.newKit'));
  await phone.tap(t('admin.addItem'));
  await expect.poll(() => hasFocus(phone.field(t('search.title')))).toBe(true);
  await phone.look('picker');
  await page.keyboard.type('composite');
  const card = phone.button(/^GrandioSO/).first();
  await card.scrollIntoViewIfNeeded();
  const place = await card.boundingBox();
  await phone.tap(card);
  await phone.sees(phone.button(t('search.choose')));
  await phone.look('picker-sizes');
  await page.keyboard.press('Escape');
  await phone.seesNo(phone.button(t('search.choose')));
  expect(await card.boundingBox()).toEqual(place);

  await phone.tap(card);
  await phone.tap(t('search.choose'));
  await phone.seesNo(phone.field(t('search.title')));
  await phone.sees(/GrandioSO/);
  expect(await hasFocus(phone.button(t('admin.addItem')))).toBe(true);
});

test("a count of three digits leaves the cart tab's icon in sight", async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const { products } = await account.call('GET /catalog');
  const lines = products.slice(0, 120).map(({ variants }) => ({ variantId: variants[0]!.id, qty: 1 }));
  const tab = cartTab(await openCart(branch, account, lines, { path: 'orders' }), 120);
  const { x, width } = (await tab.boundingBox())!;
  expect((await tab.getByText('120').boundingBox())!.x).toBeGreaterThan(x + width / 2 + 4);
});
