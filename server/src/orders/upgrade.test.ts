import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { amendmentsOf } from '@dental/core/orders/amendments';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { TestBranch } from '../../test/branch';
import { Client } from '../../test/client';
import { COTTON, GAUZE } from '../../test/counter';
import { temporaryStorage } from '../../test/running-branch';
import { issueTokens } from '../../test/seed';
import { SQLITE_FILE } from '../db/open';
import { PACKAGE_ROOT } from '../paths';

/** The release's open order of two gauze is Ready, its message is unsent, and it began as two cotton. */
const UNFINISHED_WORK = `
  update orders set status = 'ready', "readyAt" = "createdAt" where status = 'placed';
  insert into "pendingNotices" select id, 'ready', 1, "createdAt" from orders where status = 'ready';
  insert into "orderEvents" ("orderId", kind, at, detail)
  select id, 'swapped', "createdAt", json_object('qty', 2,
    'variantId', (select id from variants where sku = '${COTTON}'),
    'toVariantId', (select id from variants where sku = '${GAUZE}'))
  from orders where status = 'ready'`;

test('an upgrade from 0.2.0 sends the messages that were waiting, and spells out earlier swaps', async () => {
  const environment = await temporaryStorage(undefined);
  const file = join(environment.DATA_DIR, SQLITE_FILE);
  writeFileSync(file, gunzipSync(readFileSync(join(PACKAGE_ROOT, 'e2e/fixtures/0.2.0/database.sqlite.gz'))));
  const released = new Database(file).exec(UNFINISHED_WORK);
  const { id, code } = released.prepare(`select * from orders where status = 'ready'`).get() as Record<
    string,
    string
  >;
  released.close();

  const branch = new TestBranch();
  await branch.start(environment);
  onTestFinished(() => branch.close());
  await branch.context.background.finished();

  expect(branch.printed).toEqual([expect.stringContaining(code)]);
  const staff = new Client(branch.url, (await issueTokens(branch.context.db, 1, 'staff'))[0]);
  expect(amendmentsOf(await staff.call('GET /orders/:id', { params: { id } }))).toMatchObject([
    { kind: 'replaced', qty: 2, item: { sku: GAUZE }, insteadOf: { sku: COTTON } },
  ]);
});
