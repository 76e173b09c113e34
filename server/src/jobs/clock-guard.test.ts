import { DAY } from '@dental/core/duration';
import { expect, test, vi } from 'vitest';
import { openBranch } from '../../test/branch';
import { COTTON, place } from '../../test/counter';
import { runJobs } from './schedule';

async function branchWithReadyOrder() {
  const branch = await openBranch({ LOG_LEVEL: 'silent' });
  const student = await branch.signIn();
  const order = await place(branch, [{ variantId: await branch.variant(COTTON, 5), qty: 1 }], {
    by: student,
  });
  await branch.makeReady(order);
  const statusAfterJobs = async (days: number) => {
    branch.now += days * DAY;
    await runJobs(branch.context);
    return (await branch.context.db.selectFrom('orders').select('status').executeTakeFirstOrThrow()).status;
  };
  return { branch, student, statusAfterJobs };
}

test('a clock far ahead changes nothing, and says so', async () => {
  const { branch, student, statusAfterJobs } = await branchWithReadyOrder();
  const logged = vi.spyOn(branch.context.log, 'error');
  expect(await statusAfterJobs(365)).toBe('ready');
  expect(logged).toHaveBeenCalledWith(expect.stringMatching(/clock says 2028-01-10.*last ran at 2027-01-10/));

  expect(await statusAfterJobs(-365)).toBe('ready');
  expect(await student.outcome('GET /me')).toBe('ok');
  expect((await (await branch.manager()).call('GET /admin/alerts')).alerts).toEqual([]);
  expect(await statusAfterJobs(365)).toBe('ready');
});

test('the jobs catch up at once after an outage of weeks, and a day after a longer one', async () => {
  expect(await (await branchWithReadyOrder()).statusAfterJobs(40)).toBe('no_show');

  const { branch, statusAfterJobs } = await branchWithReadyOrder();
  expect(await statusAfterJobs(80)).toBe('ready');
  expect((await (await branch.manager()).call('GET /admin/alerts')).alerts).toMatchObject([
    { kind: 'clock_doubted' },
  ]);
  expect(await statusAfterJobs(1)).toBe('no_show');
});
