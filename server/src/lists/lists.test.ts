import { MAX_OWN_LISTS, type SavedList } from '@dental/core/api/lists';
import { MINUTE } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { tally } from '../../test/accounts';
import { openBranch } from '../../test/branch';
import { COTTON, GAUZE, place, shortOf, statusOf } from '../../test/counter';

test('an order is saved with the quantities first asked for, and ordering it again makes no second copy', async () => {
  const branch = await openBranch();
  const [by, manager] = [await branch.signIn(), await branch.manager()];
  const cotton = { variantId: await branch.variant(COTTON, 50), qty: 3 };
  const gauze = { variantId: await branch.variant(GAUZE, 50), qty: 1 };
  const first = await place(branch, [cotton, gauze], { by });
  await manager.call('PATCH /orders/:id/status', statusOf(first, 'preparing'));
  await manager.call('POST /orders/:id/short', shortOf(first, cotton.variantId, 2));
  const [list] = (await by.call('GET /lists')).lists;
  expect(list).toMatchObject({ name: `Order ${first.code}`, lines: [cotton, gauze], fromOrderId: first.id });

  await by.call('PATCH /lists/:id', { params: list, body: { name: ' عيادة <b> ' } });
  branch.now += MINUTE;
  const other = await place(branch, [gauze], { by });
  branch.now += MINUTE;
  await place(branch, [gauze, cotton], { by });
  expect((await by.call('GET /lists')).lists.map(({ name }) => name)).toEqual([
    'عيادة <b>',
    `Order ${other.code}`,
  ]);

  await by.call('DELETE /lists/:id', { params: list });
  expect((await by.call('GET /lists')).lists).toHaveLength(1);
  expect(await by.outcome('GET /orders/:id', { params: first })).toBe('ok');
});

test('an adjusted kit is listed under the kit’s title, in the caller’s language', async () => {
  const branch = await openBranch();
  const by = await branch.signIn();
  const [kit] = (await by.call('GET /kits', { query: { year: 2 } })).kits;
  await place(branch, kit.items.slice(3), { by });
  const nameIn = async (language: string): Promise<string> =>
    (await by.call('GET /lists', { headers: { 'accept-language': language } })).lists[0].name;
  expect([await nameIn('en'), await nameIn('ar')]).toEqual([kit.titleEn, kit.titleAr]);
});

test('saving the same lines again is harmless, and never replaces the name that they have', async () => {
  const branch = await openBranch();
  const by = await branch.signIn();
  const lines = [{ variantId: await branch.variant(COTTON, 50), qty: 1 }];
  const order = await place(branch, lines, { by });
  const list = await by.call('POST /lists', { body: { name: 'Monthly', lines } });
  expect(list).toMatchObject({ name: 'Monthly', fromOrderId: order.id });
  expect(await by.call('POST /lists', { body: { name: 'Monthly', lines } })).toEqual(list);
  expect(await by.refused('POST /lists', { body: { name: 'Weekly', lines } })).toMatchObject({
    http: 409,
    message: 'You already have these items, as “Monthly”.',
  });
});

test('a list is its owner’s alone, and bad input is refused', async () => {
  const branch = await openBranch();
  const owner = await branch.signIn();
  const line = { variantId: await branch.variant(COTTON), qty: 1 };
  const params = await owner.call('POST /lists', { body: { name: 'Monthly', lines: [line] } });
  for (const other of [await branch.signIn(), await branch.manager()]) {
    expect((await other.call('GET /lists')).lists).toEqual([]);
    expect([
      await other.outcome('GET /lists/:id', { params }),
      await other.outcome('PATCH /lists/:id', { params, body: { name: 'Mine' } }),
      await other.outcome('DELETE /lists/:id', { params }),
    ]).toEqual(['not_found', 'not_found', 'not_found']);
  }
  for (const body of [
    { name: ' ', lines: [line] },
    { name: 'x'.repeat(61), lines: [line] },
    { name: 'Empty', lines: [] },
    { name: 'Too many', lines: [line, { ...line, qty: 99 }] },
    { name: 'Unknown', lines: [{ variantId: 999_999, qty: 1 }] },
  ])
    expect(await owner.outcome('POST /lists', { body })).toBe('invalid_input');
  expect(await owner.outcome('GET /lists', { query: { after: 'nonsense' } })).toBe('invalid_input');
  expect((await owner.call('GET /lists')).lists).toEqual([params]);
});

test('lists stop at the limit without stopping an order, and page whole while some are deleted', async () => {
  const branch = await openBranch();
  const by = await branch.signIn();
  const saves = Array.from({ length: MAX_OWN_LISTS + 5 }, (_, index) =>
    by.outcome('POST /lists', { body: { name: `List ${index}`, lines: [{ variantId: index + 1, qty: 1 }] } }),
  );
  expect(tally(await Promise.all(saves))).toEqual({ ok: MAX_OWN_LISTS, too_many_lists: 5 });
  await place(branch, [{ variantId: await branch.variant(COTTON, 50), qty: 2 }], { by });

  let page = await by.call('GET /lists', { query: { limit: 3 } });
  const seen: SavedList[] = [...page.lists];
  expect(seen).toHaveLength(3);
  while (page.next) {
    await by.call('DELETE /lists/:id', { params: seen[seen.length - 1] });
    page = await by.call('GET /lists', { query: { after: page.next } });
    seen.push(...page.lists);
  }
  expect([seen.length, new Set(seen.map(({ id }) => id)).size]).toEqual([
    MAX_OWN_LISTS + 1,
    MAX_OWN_LISTS + 1,
  ]);
});
