import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { NOON, openBranch, orderOf } from '../server/test/branch';
import { openPhone } from './support/phone';

test.for(LANGUAGES)(
  'a manager edits the pickup point and sees whom a change strands (%s)',
  async (language) => {
    const branch = await openBranch();
    const lines = [{ variantId: await branch.variant('DS001-01'), qty: 1 }];
    const order = await (await branch.signIn()).call('POST /orders', orderOf(lines, NOON));
    const account = await branch.signIn('manager', { language });
    const phone = await openPhone(branch, { language, account, path: 'admin/branch' });
    const { t, locale } = phone;
    const save = async (label: string = t('common.save')): Promise<void> => {
      await phone.tap(label);
      await phone.seesNo(phone.page.getByRole('dialog'));
    };

    await phone.tap(t('branch.editDetails'));
    await phone.field(t('branch.nameEn')).fill('');
    await phone.field(t('branch.phone')).fill('٠٣ ١٢٣٤٥٦٧');
    await phone.field(t('branch.newCustomerLimitEgp')).fill('a lot');
    await phone.tap(t('common.save'));
    await phone.sees(t('branch.required'));
    await phone.sees(t('branch.notAnAmount'));
    await phone.look('branch-details');
    await phone.field(t('branch.nameEn')).fill('Raml Branch');
    await phone.field(t('branch.newCustomerLimitEgp')).fill('٧٥٠٠');
    await phone.tap(t('common.close'));
    await phone.tap(t('common.keepEditing'));
    await save();

    await phone.tap(new RegExp(`^${locale.weekday(5)}`));
    await phone.field(t('branch.close')).fill('2 pm');
    await phone.sees(t('branch.sameTime'));
    await phone.field(t('branch.close')).fill('١٨');
    await phone.tap(phone.control('checkbox', locale.weekday(6)));
    await phone.look('branch-weekday');
    await save();

    await phone.tap(t('branch.addException'));
    await phone.field(t('branch.firstDate')).fill('١٠/١');
    await phone.field(t('branch.lastDate')).fill('12-1-2027');
    await phone.tap(t('branch.addSpan'));
    await phone.field(t('branch.open')).fill('9');
    await phone.field(t('branch.close')).fill('11.30');
    await phone.tap(t('branch.addSecondSpan'));
    await phone.field(t('branch.openAgain')).fill('٨ مساءً');
    await phone.field(t('branch.closeAgain')).fill('1am');
    await phone.look('branch-exception');
    await phone.tap(t('common.save'));
    await phone.sees(order.code);
    await phone.look('branch-would-strand');
    expect((await account.call('GET /branch')).exceptions).toEqual([]);
    await save(t('branch.saveAnyway'));
    await phone.sees(t('branch.stranded'));
    await phone.look('branch-stranded');

    await phone.tapTab(t('branch.capacity'));
    await phone.tap(new RegExp(`^${locale.time('20:00').replace(/\s/, '\\s')}`));
    await phone.field(t('branch.ordersPerSlot')).fill('٣');
    await phone.look('branch-slot');
    await save();
    await phone.sees(t('branch.noneBooked', { capacity: 3 }));
    await phone.look('branch-capacity');

    const saved = await account.call('GET /branch');
    expect(saved).toMatchObject({
      nameEn: 'Raml Branch',
      phone: '03 1234567',
      newCustomerLimitEgp: '7500.00',
    });
    expect(saved.weeklyHours.slice(5)).toEqual(Array(2).fill([{ open: '14:00', close: '18:00' }]));
    const spans = [
      { open: '09:00', close: '11:30' },
      { open: '20:00', close: '01:00' },
    ];
    expect(saved.exceptions).toEqual([{ date: '2027-01-10', lastDate: '2027-01-12', spans }]);
    expect(await account.call('GET /orders/:id', { params: order })).toMatchObject({ status: 'placed' });

    await phone.open('queue');
    await phone.sees(t('branch.outsideHours'));
    await phone.look('queue-slot-closed');
  },
);

test.for(LANGUAGES)(
  'two managers: both holidays stand, and a real collision is asked about (%s)',
  async (language) => {
    const branch = await openBranch();
    const [account, colleague] = [await branch.signIn('manager', { language }), await branch.manager()];
    const phone = await openPhone(branch, { language, account, path: 'admin/branch' });
    const { t, locale } = phone;
    const save = async (label: string = t('common.save')): Promise<void> => {
      await phone.tap(label);
      await phone.seesNo(phone.page.getByRole('dialog'));
    };

    await phone.tap(t('branch.addException'));
    await phone.field(t('branch.firstDate')).fill('25/4');
    await colleague.call('PUT /admin/branch', { body: { exceptions: [{ date: '2027-01-25', spans: [] }] } });
    await save();
    expect((await account.call('GET /branch')).exceptions.map(({ date }) => date)).toEqual([
      '2027-01-25',
      '2027-04-25',
    ]);

    await phone.tapTab(t('branch.capacity'));
    await phone.tap(new RegExp(`^${locale.time('20:00').replace(/\s/, '\\s')}`));
    await save();
    await phone.tap(new RegExp(`^${t('branch.usualCapacity')}`));
    await phone.field(t('branch.ordersPerSlot')).fill('4');
    await colleague.call('PUT /admin/branch', { body: { slotCapacity: 7 } });
    await phone.tap(t('common.save'));
    await phone.sees(t('branch.collision'));
    await phone.look('branch-collision');
    expect(await account.call('GET /branch')).toMatchObject({ slotCapacity: 7 });
    await save(t('branch.saveMine'));
    const { slots } = await account.call('GET /slots');
    expect(new Set(slots.map(({ capacity }) => capacity))).toEqual(new Set([4]));

    // The colleague's save gets in just ahead of this one.
    phone.expectFailedRequest(/409/);
    await phone.page.route(
      '**/admin/slots',
      async (route) => {
        await colleague.call('PUT /admin/slots', { body: { start: NOON, capacity: 9 } });
        await route.continue();
      },
      { times: 1 },
    );
    await phone.tap(new RegExp(`^${locale.time('12:00').replace(/\s/, '\\s')}`));
    await phone.field(t('branch.ordersPerSlot')).fill('2');
    await phone.tap(t('common.save'));
    await phone.sees(t('branch.collision'));
    await save(t('branch.saveMine'));
    await phone.sees(t('branch.noneBooked', { capacity: 2 }));
  },
);
