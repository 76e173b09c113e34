import { expect, test } from 'vitest';
import { openBranch, orderOf, type Account } from '../../test/branch';
import { COTTON, handOver, place } from '../../test/counter';
import { runJobs } from '../jobs/schedule';

const MONDAY_TO_WEDNESDAY = { exceptions: [{ date: '2027-01-11', lastDate: '2027-01-13', spans: [] }] };
const at = (day: number, time: string): string => `2027-01-${day}T${time}:00+02:00`;

async function orderFor(slot: string) {
  const branch = await openBranch();
  const [student, manager] = [await branch.signIn(), await branch.manager()];
  const lines = [{ variantId: await branch.variant(COTTON, 10), qty: 1 }];
  const order = await place(branch, lines, { slot, by: student });
  const seenAt = async (instant: string) => {
    branch.setTime(instant);
    await runJobs(branch.context);
    return student.call('GET /orders/:id', { params: order });
  };
  const messagesTo = async ({ identifier }: Account) => {
    await branch.context.background.finished();
    return branch.printed.filter((line) => line.startsWith(`Message for ${identifier}`));
  };
  return { branch, student, manager, order, lines, seenAt, messagesTo };
}

test('a customer whose day is closed is told once, and can move a Ready order after its slot has passed', async () => {
  const { branch, student, manager, order, lines, seenAt, messagesTo } = await orderFor(at(11, '12:00'));
  const unaffected = await branch.signIn();
  await place(branch, lines, { slot: at(14, '12:00'), by: unaffected });

  await manager.call('PUT /admin/branch', { body: MONDAY_TO_WEDNESDAY });
  await manager.call('PUT /admin/branch', { body: { ...MONDAY_TO_WEDNESDAY, phone: '03 1234567' } });
  expect(await messagesTo(student)).toEqual([
    expect.stringMatching(/Choose another time.*closed on 11\/1 at 12:00.*until 14\/1 at 21:00/),
  ]);
  expect(await messagesTo(unaffected)).toEqual([]);

  await branch.makeReady(order);
  expect((await messagesTo(student))[1]).toMatch(/is ready.*until 14\/1 at 21:00/);
  expect(await seenAt(at(12, '13:00'))).toMatchObject({ status: 'ready', slotClosed: true });

  const moveTo = (slotStart: string) =>
    student.outcome('POST /orders/:id/reschedule', { params: order, body: { slotStart } });
  expect(await moveTo(at(16, '10:00'))).toBe('ok');
  expect(await seenAt(at(15, '13:00'))).toMatchObject({ status: 'ready', slotClosed: false });
  expect(await moveTo(at(16, '11:00'))).toBe('wrong_status');
});

test('an order placed as its day is being closed is refused, or its customer is told', async () => {
  const { branch, manager, lines, messagesTo } = await orderFor(at(14, '12:00'));
  const students = await Promise.all(Array.from({ length: 8 }, () => branch.signIn()));
  const [outcomes] = await Promise.all([
    Promise.all(students.map((student) => student.outcome('POST /orders', orderOf(lines, at(11, '12:00'))))),
    manager.call('PUT /admin/branch', { body: MONDAY_TO_WEDNESDAY }),
  ]);

  for (const [index, student] of students.entries())
    expect(outcomes[index]).toBe((await messagesTo(student)).length === 1 ? 'ok' : 'slot_unavailable');
});

test('24 hours that run into a closure go on after it, and the customer is told the new time', async () => {
  const { branch, student, manager, order, seenAt, messagesTo } = await orderFor(at(10, '15:00'));
  await branch.makeReady(order);
  expect(await messagesTo(student)).toHaveLength(1);
  await manager.call('PUT /admin/branch', { body: MONDAY_TO_WEDNESDAY });

  expect((await messagesTo(student))[1]).toContain(`We keep order ${order.code} until 14/1 at 15:30`);
  expect(await seenAt(at(14, '15:29'))).toMatchObject({
    status: 'ready',
    collectBy: { date: '2027-01-14', time: '15:30' },
  });
  expect(await seenAt(at(14, '15:30'))).toMatchObject({ status: 'no_show' });
});

test('an evening that runs past midnight is one closing sheet', async () => {
  const { branch, manager, order, lines } = await orderFor(at(10, '20:00'));
  const exceptions = [{ date: '2027-01-10', spans: [{ open: '19:00', close: '02:00' }] }];
  await manager.call('PUT /admin/branch', { body: { exceptions } });
  const late = await place(branch, lines, { slot: at(11, '00:30') });
  const next = await place(branch, lines, { slot: at(11, '09:00') });
  const sheetAfter = async (handed: typeof order, instant: string) => {
    branch.setTime(instant);
    await handOver(branch, handed);
    const { date, collected } = await manager.call('GET /closing');
    return [date, ...collected.map(({ code }) => code)];
  };

  await sheetAfter(order, at(10, '23:00'));
  expect(await sheetAfter(late, at(11, '00:30'))).toEqual(['2027-01-10', order.code, late.code]);
  expect(await sheetAfter(next, at(11, '09:00'))).toEqual(['2027-01-11', next.code]);
});
