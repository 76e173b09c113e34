import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { TestBranch } from '../../test/branch';
import { Client } from '../../test/client';
import { createStorage } from '../../test/storage';
import { prepareDemo } from './prepare';
import { SAMPLE_ACCOUNTS } from './sample-day';

// The demo is always on the embedded database.
const onSqlite = test.skipIf(inject('postgresUrl'));

async function emptyFolder(): Promise<string> {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return storage.environment.DATA_DIR;
}

onSqlite.for([
  '2027-01-10T13:10:00+02:00',
  '2027-01-10T00:00:00+02:00',
  '2027-01-10T09:45:00+02:00',
  '2027-01-15T13:59:00+02:00',
  '2027-04-29T23:59:00+02:00',
])('started at %s, the demo has work on every tab and a closing sheet', async (instant) => {
  const { DATA_DIR } = await prepareDemo(await emptyFolder(), {}, Date.parse(instant));
  const branch = new TestBranch();
  branch.setTime(instant);
  await branch.start({ DATA_DIR });
  onTestFinished(() => branch.close());
  const identifier = SAMPLE_ACCOUNTS.staff;
  await branch.guest.call('POST /auth/request-code', { body: { identifier } });
  const { token } = await branch.guest.call('POST /auth/verify', {
    body: { identifier, code: branch.lastCodeFor(identifier) },
  });
  const staff = new Client(branch.url, token);

  const { counts, orders } = await staff.call('GET /queue', { query: { status: 'placed' } });
  expect(counts).toEqual({ placed: 13, preparing: 2, ready: 5, unpack: 1 });
  expect(orders.filter((order) => order.overdue)).toHaveLength(1);
  expect(await staff.call('GET /closing')).toMatchObject({
    differenceEgp: '-5.00',
    workers: [{}, {}],
    shorts: [{}],
    noShows: [{}],
  });
});

onSqlite(
  "the demo ignores a branch's own settings, starts afresh, and deletes only what it made",
  async () => {
    const [demo, real] = [await emptyFolder(), await emptyFolder()];
    writeFileSync(join(real, 'branch.sqlite'), '');
    const environment = {
      DATA_DIR: real,
      DATABASE_URL: 'not used',
      SMTP_URL: 'not used',
      NODE_ENV: 'production',
    };

    await prepareDemo(demo, environment, Date.now());
    expect(await prepareDemo(demo, environment, Date.now())).toMatchObject({
      DATA_DIR: demo,
      NODE_ENV: 'development',
    });
    await expect(prepareDemo(real, {}, Date.now())).rejects.toThrow('did not make');
    expect(existsSync(join(real, 'branch.sqlite'))).toBe(true);
  },
);
