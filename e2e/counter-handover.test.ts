import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { COTTON, GAUZE, place, setPrice, shortOf, statusOf } from '../server/test/counter';
import { seesChange } from './support/counter';
import { cameraShowing } from './support/fake-camera';
import { openPhone } from './support/phone';

test.for(LANGUAGES)(
  "staff scan the QR on a customer's screen and hand over in two taps (%s)",
  async (language) => {
    const branch = await openBranch();
    const [customer, worker, manager] = [
      await branch.signIn(),
      await branch.signIn('staff'),
      await branch.manager(),
    ];
    const [cotton, gauze] = [await branch.variant(COTTON, 5), await branch.variant(GAUZE, 5)];
    await setPrice(branch, cotton, 430_00);
    await setPrice(branch, gauze, 70_00);
    const lines = [cotton, gauze].map((variantId) => ({ variantId, qty: 1 }));
    const order = await place(branch, lines, { by: customer });
    await manager.call('POST /orders/:id/short', shortOf(order, gauze, 1));
    await branch.makeReady(order);

    const student = await openPhone(branch, { language, account: customer, path: `order/${order.id}` });
    const { t, locale } = student;
    const camera = await cameraShowing(await student.control('img', t('orders.qr')).screenshot());
    const staff = await openPhone(branch, { language, account: worker, ...camera });
    const decoderLoads = () =>
      staff.page.evaluate(
        () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.wasm')).length,
      );
    await staff.sees(t('counter.empty'));
    expect(await decoderLoads()).toBe(0);

    await staff.tap(t('counter.scan'));
    await staff.sees(staff.button(t('counter.collect')));
    staff.taps = 0;
    await staff.tap(staff.control('radio', locale.number(500)));
    await staff.sees(staff.page.getByRole('status').filter({ hasText: locale.price(70_00) }));
    await staff.sees(t('counter.tellChanges'));
    await staff.look('counter-cash');
    await staff.tap(t('counter.collect'));

    await seesChange(staff, 70_00);
    expect(staff.taps).toBe(2);
    await student.sees(t('orders.paid'));
    await staff.look('counter-collected');

    const colleague = await openPhone(branch, { language, account: manager, ...camera });
    await colleague.tap(t('counter.scan'));
    const when = locale.slot({ date: '2027-01-10', time: '09:00' });
    await colleague.sees(t('counter.alreadyCollected', { name: 'Test staff', when }));
    await colleague.look('counter-already-collected');
    expect(await colleague.button(t('counter.collect')).count()).toBe(0);
    expect(await manager.call('GET /closing')).toMatchObject({
      cashEgp: '430.00',
      collected: [{ code: order.code }],
    });
  },
);

test('with the camera denied a typed code still works, and an order that cannot be handed over says why', async () => {
  const branch = await openBranch();
  const account = await branch.signIn('staff');
  const lines = [{ variantId: await branch.variant(COTTON, 5), qty: 1 }];
  const [early, cancelled, ready] = await Promise.all([1, 2, 3].map(() => place(branch, lines)));
  await account.call('PATCH /orders/:id/status', statusOf(cancelled, 'cancelled', { reason: 'Sold out' }));
  await branch.makeReady(ready);
  const staff = await openPhone(branch, {
    account,
    browserArgs: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  });
  const { t, locale } = staff;
  const type = async (code: string) => {
    await staff.field(t('counter.code')).fill(code);
    await staff.tap(t('counter.openOrder'));
  };

  await staff.tap(t('counter.scan'));
  await staff.sees(t('counter.camera_denied'));
  await type('hello');
  await staff.sees(t('counter.notACode'));
  await staff.look('counter-camera-denied');
  for (const [order, reason] of [
    [early, t('counter.notReady')],
    [cancelled, 'Reason: Sold out'],
  ] as const) {
    await type(order.code.toLowerCase());
    await staff.sees(reason);
    await staff.look(`counter-scanned-${order === early ? 'early' : 'cancelled'}`);
    await staff.tap(t('common.back'));
    await staff.tap(t('counter.scan'));
  }

  await type(ready.code);
  await staff.field(t('counter.handed')).fill('185');
  await staff.tap(t('counter.collect'));
  await staff.sees(t('counter.tooLittle'));
  await staff.tap(staff.control('checkbox', t('counter.keepOther')));
  await staff.field(t('counter.kept')).fill('185');
  await staff.tap(t('counter.collect'));
  await staff.sees(t('counter.noteNeeded'));
  await staff.look('counter-cash-differs');
  await staff.field(t('counter.note')).fill('No coins');
  await staff.tap(t('counter.collect'));
  await staff.sees(locale.price(185_00));
  await staff.sees(staff.button(t('counter.backToQueue')));
  expect(await account.call('GET /orders/:id', { params: ready })).toMatchObject({
    cashReceived: '185.00',
    cashNote: 'No coins',
  });
});
