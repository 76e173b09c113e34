import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { openPhone } from './support/phone';

test.for(LANGUAGES)(
  'a manager adds and removes staff, and steps down only for another (%s)',
  async (language) => {
    const branch = await openBranch();
    const account = await branch.signIn('manager', { language });
    const clerk = await branch.signIn('staff');
    const phone = await openPhone(branch, { account, language, path: 'profile' });
    const { t } = phone;
    phone.expectFailedRequest(/409/);
    await phone.sees(t('team.title'));
    await phone.look('profile-manager');
    await phone.tap(t('team.title'));

    await phone.tap(/Test manager/);
    await phone.tap(t('team.remove'));
    await phone.look('team-question');
    await phone.tap(t('team.removeConfirm'));
    await phone.sees(/The branch needs a manager|لا بد للفرع من مدير/);
    await phone.look('team-last-manager');
    await phone.tap(t('common.close'));

    await phone.tap(t('team.add'));
    await phone.field(t('account.identifier')).fill('٠١٥ ١٢٣٤ ٥٦٧٨');
    expect(await phone.field(t('account.identifier')).inputValue()).toBe('015 1234 5678');
    await phone.tap(phone.control('radio', t('account.manager')));
    await phone.look('team-add');
    await phone.tap(t('common.save'));
    await phone.sees('015 1234 5678');
    await phone.look('team');

    await phone.tap(/Test staff/);
    await phone.tap(t('team.remove'));
    expect(await clerk.call('GET /me')).toMatchObject({ role: 'staff' });
    await phone.tap(t('team.removeConfirm'));
    await phone.seesNo('Test staff');
    expect(await clerk.outcome('GET /me')).toBe('unauthorized');

    await phone.tap(/Test manager/);
    await phone.tap(phone.control('radio', t('account.staff')));
    await phone.tap(t('common.save'));
    phone.expectFailedRequest(/401/);
    await phone.tap(t('team.demoteConfirm'));
    await phone.sees(phone.button(t('account.sendCode')));
  },
);
