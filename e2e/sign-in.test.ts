import { SECOND } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { COTTON } from '../server/test/counter';
import { openPhone } from './support/phone';
import { signInOnScreen } from './support/sign-in';

test('a bad number, a wrong code and going back are no dead ends, and a resend follows 30 s', async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch);
  const { t } = phone;
  phone.expectFailedRequest(/auth\/(verify|request-code)/);
  const number = phone.field(t('account.identifier'));
  await number.fill('0101234');
  await phone.tap(t('account.sendCode'));
  await phone.sees(t('account.identifierInvalid'));
  await number.fill('01012345678');
  await phone.tap(t('account.sendCode'));
  await phone.sees(t('account.enterCode'));
  const code = branch.lastCodeFor('01012345678');
  await phone.field(t('account.code')).fill(code === '000000' ? '111111' : '000000');
  await phone.sees('Wrong code');
  await phone.look('wrong-code');
  expect(await phone.button(/New code in/).isDisabled()).toBe(true);

  branch.now += 28 * SECOND;
  await phone.tap(t('account.changeIdentifier'));
  expect(await number.inputValue()).toBe('01012345678');
  await phone.tap(t('account.sendCode'));
  await phone.sees(t('account.useEarlierCode'));
  await phone.look('earlier-code');
  branch.now += 2 * SECOND;
  await phone.tap(t('account.resend'));
  await phone.seesNo(t('account.useEarlierCode'));
  expect(branch.printed).toHaveLength(2);
  await phone.field(t('account.code')).fill(code);
  await phone.sees(t('account.welcome'));
  await phone.tap(t('account.continue'));
  await phone.sees(t('account.nameMissing'));
  await phone.sees(t('account.yearMissing'));
  await phone.look('welcome-incomplete');
});

test('a 401 returns to Sign in, and the cart survives for that account only', async () => {
  const branch = await openBranch();
  const [account, other] = [await branch.signIn(), await branch.signIn()];
  const lines = [{ variantId: await branch.variant(COTTON), qty: 2 }];
  await account.call('POST /lists', { body: { name: 'Monthly', lines } });
  const phone = await openPhone(branch, { account, path: 'lists' });
  const { t } = phone;
  phone.expectFailedRequest(/401/);
  await phone.tap(t('lists.reorderNamed', { name: 'Monthly' }));
  await account.call('POST /auth/sign-out');
  await phone.page.reload();

  branch.now += 30 * SECOND;
  await signInOnScreen(phone, branch, other.identifier);
  await phone.tapTab(t('tabs.cart'));
  await phone.sees(t('cart.empty'));
  await phone.tapTab(t('tabs.profile'));
  await phone.tap(t('account.signOut'));
  await signInOnScreen(phone, branch, account.identifier);
  await phone.tapTab(t('tabs.cart'));
  expect(await phone.field(/Quantity of Cotton Rolls/).inputValue()).toBe('2');
});
