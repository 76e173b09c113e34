import { SECOND } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { studyYearName } from '../mobile/i18n/study-year';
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
  await phone.sees(t('account.lapsed'));
  await phone.look('signed-out');

  branch.now += 30 * SECOND;
  await signInOnScreen(phone, branch, other.identifier);
  // The link that the lapsed sign-in could not open.
  await phone.sees(phone.control('heading', t('kits.myLists')));
  await phone.tap(t('common.back'));
  await phone.tapTab(t('tabs.cart'));
  await phone.sees(t('cart.empty'));
  await phone.tapTab(t('tabs.profile'));
  await phone.tap(t('account.signOut'));
  await signInOnScreen(phone, branch, account.identifier);
  await phone.tapTab(t('tabs.cart'));
  expect(await phone.field(/Quantity of Cotton Rolls/).inputValue()).toBe('2');
});

test("a kit's link opens once a new student has signed up, also after a restart", async () => {
  const branch = await openBranch();
  const [kit] = (await (await branch.signIn()).call('GET /kits', { query: { year: 3 } })).kits;
  const phone = await openPhone(branch, { path: `kit/${kit.id}` });
  const { t } = phone;
  await signInOnScreen(phone, branch, '01012345678');
  await phone.sees(t('account.welcome'));
  await phone.page.reload();
  await phone.field(t('account.name')).fill('Mona');
  await phone.tap(phone.control('radio', studyYearName(phone.locale, 2)));
  await phone.tap(t('account.continue'));

  await phone.sees(phone.control('heading', kit.titleEn));
  await phone.tap(t('common.back'));
  await phone.sees(t('home.greeting', { name: 'Mona' }));
});

test("a friend's phone in English leaves the account in Arabic, and follows a role that comes and goes", async () => {
  const branch = await openBranch();
  const [account, manager] = [await branch.signIn('student', { language: 'ar' }), await branch.manager()];
  const phone = await openPhone(branch, { account, language: 'en' });
  const { t } = phone;
  phone.expectFailedRequest(/401/);
  await phone.sees(t('kits.add'));

  const member = await manager.call('PUT /admin/team', {
    body: { identifier: account.identifier, role: 'staff' },
  });
  await phone.sees(t('counter.empty'));
  expect(await account.call('GET /me')).toMatchObject({ language: 'ar' });

  await manager.call('DELETE /admin/team/:id', { params: member });
  await phone.sees(t('account.lapsed'));
});
