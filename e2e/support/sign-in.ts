import type { TestBranch } from '../../server/test/branch';
import type { Phone } from './phone';

export async function signInOnScreen(phone: Phone, branch: TestBranch, identifier: string): Promise<void> {
  const { t } = phone;
  await phone.field(t('account.identifier')).fill(identifier);
  await phone.look('sign-in');
  await phone.tap(t('account.sendCode'));
  await phone.sees(t('account.enterCode'));
  await phone.look('sign-in-code');
  await phone.field(t('account.code')).fill(branch.lastCodeFor(identifier));
}
