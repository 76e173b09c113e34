import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { COTTON, handOver, place } from '../../test/counter';
import { up } from '../db/migrations/015-counter';

test('after the upgrade, past customers are found by sound and packed bags are not picked again', async () => {
  const branch = await openBranch();
  const staff = await branch.manager();
  const lines = [{ variantId: await branch.variant(COTTON, 20), qty: 1 }];
  const by = await branch.signIn('student', { name: 'وائل' });
  const past = await handOver(branch, await place(branch, lines, { by }));
  await branch.makeReady(await place(branch, lines));
  const { db } = branch.context;
  for (const asReleased of [
    sql`drop table "offSaleInBags"`,
    sql`drop index stock_overbooked`,
    sql`update "orderLines" set picked = 0`,
    sql`delete from "customerWords" where word like '~%'`,
  ])
    await asReleased.execute(db);

  await up(db as never);

  const { orders } = await staff.call('GET /queue/lookup', { query: { q: 'Wael' } });
  expect(orders).toMatchObject([{ id: past.id }]);
  expect((await staff.call('GET /queue/pick-list')).lines).toEqual([]);
});
