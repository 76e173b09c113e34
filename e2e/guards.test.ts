import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { issueCode } from '../server/src/auth/issued-codes';
import { change } from '../server/src/db/change';
import { openBranch, orderOf } from '../server/test/branch';
import { COTTON, place } from '../server/test/counter';
import { openAtCounter } from './support/counter';
import { openPhone } from './support/phone';

test.for(LANGUAGES)(
  'a locked-out manager gets in by the server’s code, sees what is wrong, and blocks a customer (%s)',
  async (language) => {
    const branch = await openBranch({ UNUSED_SMS_PER_DAY: '1' });
    const { identifier } = await branch.signIn('manager', { language });
    const hoarder = await branch.signIn('student', { name: 'Hoarder' });
    const lines = [{ variantId: await branch.variant(COTTON, 10), qty: 5 }];
    const [order] = [
      await place(branch, lines, { by: hoarder }),
      await place(branch, lines, { by: hoarder }),
    ];
    await branch.guest.call('POST /auth/request-code', { body: { identifier: '01220000000' } });
    for (let tries = 0; tries < 5; tries += 1)
      await branch.guest.outcome('POST /auth/verify', { body: { identifier, code: '000000' } });

    const phone = await openPhone(branch, { language });
    const { t } = phone;
    await phone.field(t('account.identifier')).fill(identifier);
    await phone.look('sign-in-links');
    await phone.tap(t('account.haveCode'));
    const code = await change(branch.context, null, (current) => issueCode(current, identifier));
    await phone.field(t('account.issuedCode')).fill(code);
    await phone.look('issued-code');
    await phone.tap(t('account.verify'));
    await phone.tapTab(t('tabs.queue'));
    await phone.sees(/until midnight|حتى منتصف الليل/);
    await phone.look('queue-alert');

    await openAtCounter(phone, order!);
    await phone.tap(t('team.block'));
    await phone.tap(t('team.blockConfirm'));
    await phone.sees(t('team.blockDone', { orders: 2 }));
    await phone.look('blocked');
    expect(await hoarder.outcome('POST /orders', orderOf(lines))).toBe('account_blocked');

    await phone.open('admin/team');
    await phone.sees(t('team.blocked'));
    await phone.look('team-blocked');
    await phone.tap(`${t('team.unblock')}: Hoarder`);
    await phone.seesNo(t('team.blocked'));
    expect(await hoarder.outcome('POST /orders', orderOf(lines))).toBe('ok');
  },
);
