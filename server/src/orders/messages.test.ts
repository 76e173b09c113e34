import { HOUR, MINUTE } from '@dental/core/duration';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openBranch, TestBranch } from '../../test/branch';
import { COTTON, GAUZE, handOver, place, setPrice, shortOf, statusOf } from '../../test/counter';
import { sendOrderMessages } from './send-messages';

const STATUS = 'PATCH /orders/:id/status';

async function oneOrder(language: 'ar' | 'en' = 'en') {
  const branch = await openBranch({ LOG_LEVEL: 'silent' });
  const student = await branch.signIn('student', { language });
  const order = await place(branch, [{ variantId: await branch.variant(COTTON, 10), qty: 2 }], {
    by: student,
  });
  const sendNotice = vi.spyOn(branch.context.sender, 'sendNotice');
  return { branch, student, order, sendNotice, manager: await branch.manager() };
}

async function runJob({ context }: TestBranch): Promise<void> {
  await context.background.finished();
  await sendOrderMessages(context);
  await context.background.finished();
}

test.for([
  ['en', /is ready at Azarita Branch.*EGP\s380\.00.*11\/1 at 12:30/],
  ['ar', /جاهز في فرع الأزاريطة.*٣٨٠.٠٠/],
] as const)('Ready sends one message, in the language of the customer (%s)', async ([language, wording]) => {
  const { branch, manager, student, order, sendNotice } = await oneOrder(language);
  await branch.makeReady(order);
  await manager.outcome(STATUS, statusOf(order, 'ready'));
  await runJob(branch);

  expect(sendNotice.mock.calls).toEqual([
    [
      student.identifier,
      { subject: expect.stringContaining(order.code), text: expect.stringMatching(wording) },
    ],
  ]);
});

test("the branch's cancellation sends its reason, and the customer's own sends nothing", async () => {
  const { branch, manager, student, order, sendNotice } = await oneOrder();
  const own = await place(branch, order.lines, { by: student });
  await student.call('POST /orders/:id/cancel', { params: own });
  await manager.call('POST /orders/:id/cancel', { params: order, body: { reason: 'Sold out' } });
  await runJob(branch);

  expect(sendNotice.mock.calls.map(([, notice]) => notice.text)).toEqual([
    `Order ${order.code} was cancelled by Azarita Branch. Reason: Sold out`,
  ]);
});

test('a gateway that hangs does not hold up the change', async () => {
  const { branch, order, sendNotice } = await oneOrder();
  let answer = (): void => undefined;
  const answered = new Promise<void>((resolve) => (answer = resolve));
  sendNotice.mockReturnValue(answered);
  expect(await handOver(branch, order)).toMatchObject({ status: 'collected' });
  answer();
});

test('a failed message is tried again later, by one of two instances, and the change stays single', async () => {
  const { branch, manager, order, sendNotice } = await oneOrder();
  const other = new TestBranch();
  const { DATA_DIR, DATABASE_URL } = branch.context.settings;
  await other.start({ DATA_DIR, DATABASE_URL }, { sender: branch.context.sender, clock: () => branch.now });
  onTestFinished(() => other.close());
  sendNotice.mockRejectedValueOnce(new Error('gateway down'));

  await branch.makeReady(order);
  await runJob(branch);
  expect(sendNotice).toHaveBeenCalledTimes(1);
  branch.now += MINUTE;
  await Promise.all([branch, other, branch, other].map(runJob));

  expect(sendNotice).toHaveBeenCalledTimes(2);
  const { history } = await manager.call('GET /orders/:id', { params: order });
  expect(history.map(({ kind }) => kind)).toEqual(['placed', 'preparing', 'ready']);
});

test('a message is tried hourly through an outage, and given up after three days', async () => {
  const { branch, order, sendNotice } = await oneOrder();
  sendNotice.mockRejectedValue(new Error('gateway down'));
  await branch.makeReady(order);
  for (let round = 0; round < 80; round++, branch.now += HOUR) await runJob(branch);
  expect(sendNotice).toHaveBeenCalledTimes(73);
});

test('Ready is not announced once the order has been collected', async () => {
  const { branch, manager, order, sendNotice } = await oneOrder();
  sendNotice.mockRejectedValueOnce(new Error('gateway down'));
  await branch.makeReady(order);
  await runJob(branch);
  await manager.call(STATUS, statusOf(order, 'collected', { cashReceived: order.totalEgp }));
  branch.now += HOUR;
  await runJob(branch);
  expect(sendNotice).toHaveBeenCalledTimes(1);
});

test.for([
  ['en', /1 × .*Gauze.* instead of Cotton.*Not available: 1 × Cotton.*Bring EGP\s25\.00/],
  ['ar', /١ × .*شاش.* بدلًا من .*قطن.*غير متوفر: ١ × .*المطلوب ٢٥.٠٠/],
] as const)(
  'Ready says what is missing or replaced, with the new total (%s)',
  async ([language, wording]) => {
    const { branch, manager, order, sendNotice } = await oneOrder(language);
    const [cotton, gauze] = [order.lines[0].variantId, await branch.variant(GAUZE, 10)];
    await setPrice(branch, gauze, 25_00);
    const lines = [{ variantId: cotton, qty: 2 }];
    await manager.call('PUT /orders/:id/lines', {
      params: order,
      body: { lines: [...lines, { variantId: gauze, qty: 1 }], insteadOf: cotton, missingQty: 2 },
    });
    await branch.makeReady(order);
    await runJob(branch);

    expect(sendNotice.mock.calls.map(([, { text }]) => text)).toEqual([expect.stringMatching(wording)]);
  },
);

test('after Ready, the customer is told of all that staff do, but not of what they decline themselves', async () => {
  const { branch, manager, order, sendNotice } = await oneOrder();
  const { variantId } = order.lines[0];
  const steps = [
    () => branch.makeReady(order),
    () => manager.call('POST /orders/:id/short', shortOf(order, variantId, 1)),
    () =>
      manager.call('POST /orders/:id/reschedule', {
        params: order,
        body: { slotStart: '2027-01-11T15:00:00+02:00' },
      }),
    () => manager.call(STATUS, statusOf(order, 'preparing')),
    () => manager.call(STATUS, statusOf(order, 'ready')),
    () => manager.call('POST /orders/:id/short', shortOf(order, variantId, 1, 'declined')),
  ];
  for (const step of steps) await step().then(() => runJob(branch));

  expect(sendNotice.mock.calls.map(([, { text }]) => text)).toEqual(
    [
      /is ready/,
      /has changed.*Not available: 1 ×.*total is now EGP\s190/,
      /new time: 11\/1 at 15:00/,
      /not ready/,
      /is ready/,
    ].map((wording) => expect.stringMatching(wording)),
  );
});
