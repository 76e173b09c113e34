import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
import { openBranch, orderOf, type Account } from '../server/test/branch';
import { reviseCatalog, reviseVariant } from '../server/test/revise-catalog';
import { savedCart } from './support/ordering';
import { openPhone } from './support/phone';
import { cartTab } from './support/shop';
import { currentCatalog } from '../server/src/catalog/cache';

async function kitOf(account: Account, year: number) {
  return (await account.call('GET /kits', { query: { year } })).kits[0];
}

test("acceptance check 1: Add kit puts every active line of the Year 2 kit in the cart, with the kit's quantities", async () => {
  const branch = await openBranch();
  const account = await branch.signIn('student', { studyYear: 2 });
  const [discontinued, ...active] = (await kitOf(account, 2)).items;
  await reviseVariant(branch, discontinued.variantId, { active: 0 });
  await branch.variant('LB009-20', 0);
  const { product } =
    (await currentCatalog(branch.context)).offerByVariantId.get(discontinued.variantId) ?? {};
  const student = await openPhone(branch, { account });
  const { t } = student;

  await student.tap(t('kits.add'));

  await student.sees(t('cart.skipped', { names: product?.nameEn }));
  expect(await savedCart(student)).toEqual(active);
  await student.tap(t('common.close'));
  await student.sees(cartTab(student, active.length));
});

test('a double tap adds a kit once, and Undo takes it out again', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const student = await openPhone(branch, { account, path: 'kits' });
  const { t } = student;

  await student.button(t('kits.add')).dblclick();
  await student.sees(t('kits.inCart'));
  expect(await savedCart(student)).toEqual((await kitOf(account, 2)).items);

  await student.tap(t('common.undo'));
  await student.seesNo(t('kits.inCart'));
  expect(await savedCart(student)).toEqual([]);
});

test.for(LANGUAGES)('a kit is adjusted before it is added (%s)', async (language) => {
  const branch = await openBranch();
  const account = await branch.signIn('student', { studyYear: 1, language });
  const [coat, owned, soldOut, ...rest] = (await kitOf(account, 1)).items;
  const earlier = await branch.makeReady(await account.call('POST /orders', orderOf([owned])));
  const manager = await branch.manager();
  await manager.call('PATCH /orders/:id/status', {
    params: earlier,
    body: { status: 'collected', cashReceived: earlier.totalEgp },
  });
  await manager.call('PUT /admin/stock', { body: { variantId: soldOut.variantId, onHand: 0 } });
  const student = await openPhone(branch, { account, language, path: 'kits' });
  const { t, locale } = student;
  const coatName = locale.pick('بالطو أبيض', 'White Lab Coat');

  await student.sees(t('kits.yourYear'));
  await student.look('kits');
  await student.tap(t('kits.details'));
  await student.sees(t('kits.collected', { qty: 1 }));
  await student.sees(t('cart.soldOut'));
  await student.look('kit');
  await student.tap(t('kits.untickCollected'));
  await student.tap(t('common.increase', { name: coatName }));
  await student.tap(new RegExp(`^${coatName}`));
  const small = student.control('radio', locale.label('Women S'));
  await student.sees(small);
  await student.look('kit-size');
  await student.tap(small);
  await student.tap(t('common.save'));
  await student.tap(student.page.getByRole('checkbox').first());

  const chosen = [{ variantId: await branch.variant('LB066-06'), qty: coat.qty + 1 }, ...rest];
  const { offerByVariantId } = await currentCatalog(branch.context);
  const total = chosen.reduce(
    (sum, line) => sum + line.qty * (offerByVariantId.get(line.variantId)?.price ?? 0),
    0,
  );
  await student.sees(locale.price(total));
  await student.tap(t('kits.addSelected'));
  await student.look('kit-added');
  await student.tap(t('kits.addAgain'));
  await student.sees(t('kits.againQuestion'));
  await student.tap(t('common.cancel'));
  await student.tap(t('cart.view'));
  await student.sees(t('cart.choosePickup'));
  expect(await savedCart(student)).toEqual(chosen);

  await student.tapTab(t('tabs.home'));
  await student.sees(t('kits.inCart'));
  await student.tap(t('kits.add'));
  await student.look('kit-again');
  expect(await savedCart(student)).toEqual(chosen);
  await student.tap(t('kits.addAgain'));
  expect(await savedCart(student)).toContainEqual({ ...rest[0], qty: 2 * rest[0].qty });
});

test.for(LANGUAGES)(
  'a size that the kit chose is flagged, changed in a tap and remembered (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('student', { studyYear: 4, language });
    const student = await openPhone(branch, { account, language });
    const { t } = student;
    const { label } = student.locale;
    const flag = t('cart.checkSize', { size: label('M') });
    const [medium, small] = [await branch.variant('IC001-03'), await branch.variant('IC001-02')];

    await student.tap(t('kits.add'));
    await student.tapTab(t('tabs.cart'));
    await student.sees(t('cart.checkSize', { size: label('Navy M') }));
    await student.look('cart-sizes');
    await student.tap(student.control('radio', label('L')).first());
    await student.sees(t('cart.sizeSaved', { size: label('Navy L') }));
    await student.sees(flag);
    await student.tap(student.control('radio', label('S')));
    await student.seesNo(flag);
    await student.tap(t('cart.clear'));
    await student.sees(t('cart.empty'));
    await student.look('cart-empty');

    await student.open('kits');
    await student.tap(t('kits.add'));
    const variantIds = (await savedCart(student)).map((line) => line.variantId);
    expect([variantIds.includes(small), variantIds.includes(medium)]).toEqual([true, false]);
  },
);

test('a year without a kit, and a dentist, get another first step, with scanning offered once', async () => {
  const branch = await openBranch();
  await reviseCatalog(branch, (tx) =>
    tx.updateTable('kits').set({ active: 0 }).where('studyYear', '=', 2).execute(),
  );
  const account = await branch.signIn();
  const phone = await openPhone(branch, { account });
  const { t, locale } = phone;
  const noKit = t('kits.noKit', { year: studyYearName(locale, 2) });

  await phone.sees(noKit);
  expect(await phone.text(t('home.scan')).count()).toBe(1);
  await phone.look('home-no-kit');
  await phone.tap(t('kits.allKits'));
  await phone.sees(phone.control('heading', studyYearName(locale, 1)));
  await phone.sees(noKit);
  await phone.look('kits-none');

  await account.call('PATCH /me', { body: { role: 'dentist' } });
  await phone.open();
  await phone.sees(t('kits.restock'));
  expect(await phone.text(t('home.scan')).count()).toBe(1);
  await phone.look('home-dentist');
});

test('a kit with nothing on sale says so, and offers nothing to add', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const ids = (await kitOf(account, 2)).items.map((item) => item.variantId);
  await reviseCatalog(branch, (tx) =>
    tx.updateTable('variants').set({ active: 0 }).where('id', 'in', ids).execute(),
  );
  const student = await openPhone(branch, { account, path: 'kits' });

  await student.sees(student.t('kits.nothingOnSale'));
  await student.seesNo(student.button(student.t('kits.add')));
});

test('a shop without kits sends nobody to look for one', async () => {
  const branch = await openBranch();
  await reviseCatalog(branch, (tx) => tx.updateTable('kits').set({ active: 0 }).execute());
  const phone = await openPhone(branch, { account: await branch.signIn() });
  const { t, locale } = phone;

  await phone.sees(t('home.scan'));
  await phone.seesNo(t('kits.otherYears'));
  await phone.tapTab(t('tabs.kits'));
  await phone.sees(t('kits.noKitHelp'));
  await phone.seesNo(phone.control('heading', studyYearName(locale, 1)));
});
