import { LANGUAGES, type Language } from '@dental/core/language';
import type { Line } from '@dental/core/orders/lines';
import { expect, test } from 'vitest';
import { LOCALES } from '../mobile/i18n/use-locale';
import { openBranch, type TestBranch } from '../server/test/branch';
import { place, setPrice } from '../server/test/counter';
import { COTTON, openCart, reviewFor, savedCart, seesPass } from './support/ordering';
import { openPhone } from './support/phone';
import { isWithinReach } from './support/reach';
import { signInOnScreen } from './support/sign-in';

/** The Year 1 kit in the cart, which has been scrolled past its question about the coat's size. */
async function inScrolledCart(language: Language = 'en') {
  const branch = await openBranch();
  const account = await branch.signIn('student', { studyYear: 1, language });
  const student = await openPhone(branch, { account, language });
  const { t, page } = student;
  const coatSize = student.page.getByRole('radio', { checked: true });
  await student.tap(t('kits.add'));
  await student.tapTab(t('tabs.cart'));
  await coatSize.hover();
  await page.mouse.wheel(0, 1000);
  await expect.poll(() => isWithinReach(coatSize)).toBe(false);
  return { branch, student, t, coatSize };
}

async function sellOut(branch: TestBranch, { variantId }: Line): Promise<void> {
  await (await branch.manager()).call('PUT /admin/stock', { body: { variantId, onHand: 0 } });
}

test('the cart after an order starts at its top', async () => {
  const { student, t, coatSize } = await inScrolledCart();
  await reviewFor(student, '12:00');
  await student.tap(t('checkout.place'));
  await seesPass(student);
  await student.tap(t('common.back'));

  await student.tapTab(t('tabs.home'));
  await student.tap(t('kits.add'));
  await student.tapTab(t('tabs.cart'));

  await expect.poll(() => isWithinReach(coatSize)).toBe(true);
});

test.for(LANGUAGES)(
  'Review leads to the size in question, and to a line that sold out (%s)',
  async (language) => {
    const { branch, student, t, coatSize } = await inScrolledCart(language);
    await reviewFor(student, '12:00');
    await student.tap(t('cart.changeSize'));
    await expect.poll(() => isWithinReach(coatSize)).toBe(true);

    const lines = await savedCart(student);
    for (const line of [lines[20], lines[3]]) {
      await student.tap(t('cart.choosePickup'));
      await sellOut(branch, line);
      await student.tap(t('checkout.review'));
      await student.tap(t('checkout.seeSubstitutes'));

      await expect.poll(() => isWithinReach(student.button(t('cart.remove')))).toBe(true);
      await student.look('cart-from-review');
      await student.tap(t('cart.remove'));
    }
  },
);

test('after a reload of Review, it still leads to the line that sold out', async () => {
  const { branch, student, t } = await inScrolledCart();
  await reviewFor(student, '12:00');
  await sellOut(branch, (await savedCart(student))[20]);
  await student.page.reload();

  await student.tap(t('checkout.seeSubstitutes'));

  await expect.poll(() => isWithinReach(student.button(t('cart.remove')))).toBe(true);
});

test('the cart catches up with a price, the stock and the language that changed while it was covered', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 5);
  const student = await openCart(branch, await branch.signIn(), [{ variantId, qty: 3 }]);
  const { t, price } = LOCALES.ar;
  await student.sees(student.button(student.t('cart.choosePickup')));
  await student.tapTab(student.t('tabs.profile'));

  await setPrice(branch, variantId, 100_00);
  await place(branch, [{ variantId, qty: 3 }]);
  await student.tap(student.control('radio', 'العربية'));
  await student.tapTab(t('tabs.cart'));

  await student.sees(student.button(t('cart.clear')));
  await student.sees(t('cart.onlyAvailable', { available: 2 }));
  await student.sees(price(300_00));
  await student.look('cart-caught-up');
});

test("the next account on the phone doesn't see the last one's cart", async () => {
  const branch = await openBranch();
  const [first, next] = [await branch.signIn(), await branch.signIn()];
  const student = await openCart(branch, first, [{ variantId: await branch.variant(COTTON), qty: 1 }]);
  const { t } = student;
  await student.sees(student.button(t('cart.choosePickup')));
  await student.tapTab(t('tabs.profile'));
  await student.tap(t('account.signOut'));

  branch.setTime('2027-01-10T09:05:00+02:00');
  await signInOnScreen(student, branch, next.identifier);
  await student.tapTab(t('tabs.cart'));

  await student.sees(t('cart.empty'));
});
