import { expect, test } from 'vitest';
import { DEBOUNCE_MS } from '../mobile/components/search/use-typed-query';
import { openBranch } from '../server/test/branch';
import { openPhone, type Phone } from './support/phone';
import { productCards, searchFor, topResults } from './support/shop';

/** The search screen, showing gloves. */
async function openSearch(): Promise<Phone> {
  const branch = await openBranch();
  const phone = await openPhone(branch, { account: await branch.signIn() });
  await phone.page.clock.install();
  await phone.open('search');
  await searchFor(phone, 'gloves');
  await seesFirst(phone, /Gloves/);
  return phone;
}

async function seesFirst(phone: Phone, name: RegExp): Promise<void> {
  await expect.poll(() => topResults(phone, 1)).toEqual([expect.stringMatching(name)]);
}

async function stopClock({ page }: Phone): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

/** Returns once `drawn` has been prepared under the results on show. */
async function typeAhead(phone: Phone, query: string, drawn: string): Promise<void> {
  await phone.field(phone.t('search.title')).fill(query);
  await phone.page.getByText(drawn).first().waitFor({ state: 'attached' });
}

test('results change only after a pause in the typing, and to those of the last keystroke', async () => {
  const phone = await openSearch();
  const { clock } = phone.page;
  await stopClock(phone);
  await typeAhead(phone, 'alginate', 'Alginate');
  await clock.runFor(DEBOUNCE_MS - 10);
  await typeAhead(phone, 'gutta', 'Gutta');
  await clock.runFor(DEBOUNCE_MS - 10);
  await seesFirst(phone, /Gloves/);

  await clock.runFor(20);
  await seesFirst(phone, /Gutta/);
  await phone.seesNo(/Gloves|Alginate/);
});

test('a tap during the pause opens the product on show, not the one drawn under it', async () => {
  const phone = await openSearch();
  const { x, y } = (await productCards(phone).first().boundingBox())!;
  await stopClock(phone);
  await typeAhead(phone, 'alginate', 'Alginate');
  await phone.page.mouse.click(x + 40, y + 40);
  await phone.page.clock.resume();
  await phone.sees(phone.control('heading', /Gloves/));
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
