import { MAX_UNITS } from '@dental/core/api/stock';
import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../../test/branch';

test('a phone that names its revision gets only what has changed since', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const variantId = await branch.variant('DS001-01', 10);
  const all = await student.call('GET /stock');
  const since = async (revision: number) =>
    (await student.call('GET /stock', { query: { since: revision } })).stock;

  expect(Object.keys(all.stock)).toHaveLength(3011);
  expect(await since(all.revision)).toEqual({});
  await student.call('POST /orders', orderOf([{ variantId, qty: 3 }]));
  expect(await since(all.revision)).toEqual({ [variantId]: 7 });
  expect(Object.keys(await since(all.revision + 1000))).toHaveLength(3011);
});

test('a delivery adds, a count sets, and neither touches what is reserved', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const variantId = await branch.variant('DS001-01', 10);
  await manager.call('POST /orders', orderOf([{ variantId, qty: 3 }]));

  expect(await manager.call('PUT /admin/stock', { body: { variantId, received: 5 } })).toMatchObject({
    onHand: 15,
    stock: 12,
  });
  expect(await manager.call('PUT /admin/stock', { body: { variantId, onHand: 1 } })).toEqual({
    variantId,
    onHand: 1,
    reserved: 3,
    stock: 0,
  });
});

test('only a manager changes stock, of a real variant, in one way and within the limit', async () => {
  const branch = await openBranch();
  const [manager, staff] = [await branch.manager(), await branch.signIn('staff')];
  const variantId = await branch.variant('DS001-01', 10);

  expect(await staff.outcome('PUT /admin/stock', { body: { variantId, onHand: 1 } })).toBe('forbidden');
  expect(await manager.outcome('PUT /admin/stock', { body: { variantId: 999_999, onHand: 1 } })).toBe(
    'not_found',
  );
  expect(await manager.outcome('PUT /admin/stock', { body: { variantId, onHand: 1, received: 1 } })).toBe(
    'invalid_input',
  );
  expect(await manager.outcome('PUT /admin/stock', { body: { variantId, received: MAX_UNITS } })).toBe(
    'invalid_input',
  );
  expect((await branch.stockOf(variantId)).onHand).toBe(10);
});
