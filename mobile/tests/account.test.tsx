import { locale, openApp, placeOrder, sees, signInAs, t, tap, type } from './support/app';

test("an order's list is reordered", async () => {
  await signInAs('dentist');
  const { code } = await placeOrder();
  await openApp('/lists');
  await tap(new RegExp(t('lists.reorderNamed', { name: `.*${code}.*` })));

  await sees(t('cart.added', { items: t('common.items', { count: 1 }) }));
});

test('a user changes their name, then deletes the account', async () => {
  await signInAs('student');
  await openApp('/profile');
  await tap(t('profile.edit'));
  await type(t('account.name'), locale.pick('طالب تجريبي', 'Renamed student'));
  await tap(t('common.save'));
  await sees(locale.pick('طالب تجريبي', 'Renamed student'));
  await tap(t('profile.delete'));
  await tap(t('profile.delete'), 'button', -1);

  await sees(t('account.signIn'));
});
