import { MAX_UNITS } from '@dental/core/api/stock';
import { SECOND } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { secondInstance } from '../../test/accounts';
import { openBranch, orderOf } from '../../test/branch';
import { Client } from '../../test/client';
import { restorePoint } from '../../test/restore-point';
import { Watcher } from '../../test/watcher';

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

test('all the stock shows each order that another instance has taken, however many ask at once', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant('DS001-01', 20);
  const { url } = await secondInstance(branch);
  const students = [await branch.signIn(), await branch.signIn(), await branch.signIn()];
  let ordered = 0;

  await Promise.all(
    students.map(async (student) => {
      const watcher = new Watcher();
      for (let count = 0; count < 3; count += 1) {
        await new Client(url, student.token).call('POST /orders', orderOf([{ variantId, qty: 1 }]));
        const most = 20 - ++ordered;
        expect((await watcher.poll(student, 'GET /stock')).stock[variantId]).toBeLessThanOrEqual(most);
      }
    }),
  );
  expect((await (await branch.manager()).call('GET /stock')).stock[variantId]).toBe(11);
});

test('all the stock gains a new variant, and a restore takes back both it and later counts', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const watcher = new Watcher();
  const before = await watcher.poll(manager, 'GET /stock');
  const restore = await restorePoint(branch);
  const product = await manager.call('GET /admin/products/:id', { params: { id: 1 } });
  const variants = [{ sku: 'NEW-01', label: '', priceEgp: '1.00', active: true }];
  const added = await manager.call('POST /admin/products', { body: { ...product, variants } });
  const counted = await branch.variant('DS001-01', 1);

  expect((await watcher.poll(manager, 'GET /stock')).stock).toEqual({
    ...before.stock,
    [added.variants[0]!.id]: 0,
    [counted]: 1,
  });
  branch.now += SECOND;
  await restore();
  expect((await watcher.poll(manager, 'GET /stock')).stock).toEqual(before.stock);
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
    affectedOrders: [expect.objectContaining({ qty: 3 })],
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
