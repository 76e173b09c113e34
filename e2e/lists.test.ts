import { MINUTE } from '@dental/core/duration';
import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { change } from '../server/src/db/change';
import { nextRevision } from '../server/src/db/revisions';
import { openBranch, type TestBranch } from '../server/test/branch';
import { COAT_M, COTTON, GAUZE, place } from '../server/test/counter';
import { openPhone, type Phone } from './support/phone';
import { cartTab } from './support/shop';

async function discontinue(branch: TestBranch, variantId: number): Promise<void> {
  await change(branch.context, null, async (current) => {
    await nextRevision(current, 'catalog');
    await current.tx.updateTable('variants').set({ active: 0 }).where('id', '=', variantId).execute();
  });
}

async function openWithDiscontinuedCotton(otherSkus: string[]): Promise<Phone> {
  const branch = await openBranch();
  const account = await branch.signIn('dentist');
  const variantIds = await Promise.all([COTTON, ...otherSkus].map((sku) => branch.variant(sku)));
  const lines = variantIds.map((variantId, index) => ({ variantId, qty: index + 1 }));
  await account.call('POST /lists', { body: { name: 'Monthly', lines } });
  await discontinue(branch, variantIds[0]);
  return openPhone(branch, { account, path: 'lists' });
}

test('acceptance check 10: reordering adds the rest of a list, and a note names the discontinued item', async () => {
  const phone = await openWithDiscontinuedCotton([GAUZE, COAT_M]);
  const { t } = phone;
  await phone.tap(/^Monthly/);
  await phone.sees(t('lists.discontinued'));
  await phone.look('list-discontinued');
  await phone.tap(t('lists.reorderNamed', { name: 'Monthly' }));
  await phone.sees(phone.page.getByRole('dialog').getByText(t('cart.skipped', { names: 'Cotton Rolls' })));
  await phone.look('reorder-note');
  await phone.open('cart');
  const quantities = phone.field(/^Quantity of/);
  await phone.sees(quantities);
  expect(await Promise.all((await quantities.all()).map((field) => field.inputValue()))).toEqual(['2', '3']);
});

test('reordering a list whose only item is discontinued names it, claims no success, and adds nothing', async () => {
  const phone = await openWithDiscontinuedCotton([]);
  const { t } = phone;
  await phone.tap(t('lists.reorderNamed', { name: 'Monthly' }));
  await phone.sees(t('cart.skipped', { names: 'Cotton Rolls' }));
  await phone.seesNo(t('cart.added', { items: '' }));
  await phone.open('cart');
  await phone.sees(t('cart.empty'));
});

test.for(LANGUAGES)(
  'Home offers the last three lists, and My lists saves, renames and deletes (%s)',
  async (language) => {
    const branch = await openBranch();
    const by = await branch.signIn('student', { language });
    const phone = await openPhone(branch, { account: by, language, path: 'lists' });
    const { t, locale, page } = phone;
    await phone.sees(t('lists.empty'));
    await phone.look('lists-empty');

    const variantId = await branch.variant(COTTON);
    for (const qty of [1, 2, 3]) {
      await by.call('POST /lists', { body: { name: `Cotton ${qty}`, lines: [{ variantId, qty }] } });
      branch.now += MINUTE;
    }
    const [kit] = (await by.call('GET /kits', { query: { year: 2 } })).kits;
    const kitTitle = locale.pick(kit.titleAr, kit.titleEn);
    await place(branch, kit.items, { by });
    branch.now += MINUTE;
    await phone.tap(t('common.back'));
    const reorder = (name: string): string => t('lists.reorderNamed', { name });
    await phone.button(reorder('Cotton 2')).dblclick();
    await phone.sees(cartTab(phone, 1));
    await phone.seesNo('Cotton 1');
    await phone.tap(reorder(kitTitle));
    await phone.look('reorder-strip');

    await phone.tap(t('lists.seeAll'));
    await phone.tap(t('lists.saveCart'));
    await phone.tap(t('common.save'));
    await phone.sees(t('lists.nameMissing'));
    await phone.look('list-name');
    await phone.field(t('lists.name')).fill('Term one');
    await phone.tap(t('common.save'));
    await phone.sees(phone.button(reorder('Term one')));
    await phone.look('lists');

    await phone.tap(/^Term one/);
    await phone.tap(t('lists.rename'));
    await phone.field(t('lists.name')).fill('Term two');
    await phone.tap(t('common.save'));
    await phone.sees(phone.control('heading', 'Term two'));
    await phone.look('list');
    await phone.tap(t('lists.delete'));
    await phone.tap(page.getByRole('dialog').getByRole('button', { name: t('lists.delete') }));
    await phone.sees(t('lists.deleted'));
    await phone.seesNo(/Term (one|two)/);
    expect((await by.call('GET /lists')).lists).toHaveLength(4);
  },
);
