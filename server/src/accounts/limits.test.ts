import { request } from 'node:http';
import { expect, test } from 'vitest';
import { signInAs, tally } from '../../test/accounts';
import { openBranch, orderOf, type Account } from '../../test/branch';
import { COTTON, handOver, place } from '../../test/counter';

test('until an order is collected, open orders may come to the amount that the manager sets', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  expect(await manager.call('GET /branch')).toMatchObject({ newCustomerLimitEgp: '200000.00' });
  await manager.call('PUT /admin/branch', { body: { newCustomerLimitEgp: '٥٧٠', phone: '03 4800000' } });
  const variantId = await branch.variant(COTTON, 50);
  const student = await branch.signIn();
  const first = await place(branch, [{ variantId, qty: 2 }], { by: student });

  const refused = await student.refused('POST /orders', orderOf([{ variantId, qty: 2 }]));
  expect(refused).toMatchObject({ http: 409, error: 'order_too_large', limitEgp: '570.00' });
  expect(refused.message).toContain('03 4800000');
  const grow = (qty: number) =>
    student.outcome('PUT /orders/:id/lines', {
      params: { id: first.id },
      body: { lines: [{ variantId, qty }] },
    });
  expect([await grow(4), await grow(3)]).toEqual(['order_too_large', 'ok']);

  await handOver(branch, await student.call('GET /orders/:id', { params: { id: first.id } }));
  expect(await student.outcome('POST /orders', orderOf([{ variantId, qty: 40 }]))).toBe('ok');
});

test('addresses that differ by a +tag share five open orders, and one block frees them all', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const variantId = await branch.variant(COTTON, 50);
  const order = () => orderOf([{ variantId, qty: 1 }]);
  const accounts = [];
  for (const tag of ['', '+1', '+2', '+3']) accounts.push(await signInAs(branch, `a${tag}@example.test`));
  const neighbour = await signInAs(branch, 'ab+1@example.test');

  const outcomes = await Promise.all(
    [...accounts, ...accounts].map((account) => account.outcome('POST /orders', order())),
  );
  expect(tally(outcomes)).toEqual({ ok: 5, too_many_open_orders: 3 });
  await neighbour.call('POST /orders', order());

  const params = { id: accounts[2]!.profile.id };
  expect(await manager.call('PUT /admin/blocked/:id', { params })).toEqual({ cancelled: 5 });
  expect(await branch.stockOf(variantId)).toMatchObject({ reserved: 1 });
  const another = await signInAs(branch, 'a+new@example.test');
  expect(await another.outcome('POST /orders', order())).toBe('account_blocked');
  expect((await manager.call('GET /admin/blocked')).accounts).toHaveLength(1);

  await manager.call('DELETE /admin/blocked/:id', { params });
  expect(await another.outcome('POST /orders', order())).toBe('ok');
  expect(await manager.outcome('PUT /admin/blocked/:id', { params: { id: manager.profile.id } })).toBe(
    'invalid_input',
  );
});

test('a page of very long orders ends early, and the pages still hold every order', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  await (await branch.manager()).call('PUT /admin/branch', { body: { newCustomerLimitEgp: '9000000' } });
  const inStock = Object.entries((await student.call('GET /stock')).stock).filter(([, units]) => units >= 3);
  const lines = inStock.slice(0, 400).map(([id]) => ({ variantId: Number(id), qty: 1 }));
  for (let count = 0; count < 3; count += 1) await student.call('POST /orders', orderOf(lines));

  const first = await student.call('GET /orders');
  const second = await student.call('GET /orders', { query: { after: first.next! } });
  expect([first.orders.length, second.orders.length, second.next]).toEqual([2, 1, null]);
});

test('an account may have six uploads open, and gets their places back when they are cut off', async () => {
  const branch = await openBranch();
  const [student, other] = [await branch.signIn(), await branch.signIn()];
  const headers = {
    authorization: `Bearer ${student.token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const stalled = Array.from({ length: 6 }, () =>
    request(`${branch.url}/scans`, { method: 'POST', headers }),
  );
  for (const upload of stalled) upload.on('error', () => undefined).write('--x');

  await expect.poll(() => student.outcome('GET /me')).toBe('too_many_calls');
  expect(await other.outcome('GET /me')).toBe('ok');
  for (const upload of stalled) upload.destroy();
  await expect.poll(() => student.outcome('GET /me')).toBe('ok');
  const burst = await Promise.all(Array.from({ length: 100 }, () => student.outcome('GET /orders')));
  expect(tally(burst)).toEqual({ ok: 100 });
});

test('a withdrawn role signs the account out, so a lost phone stays out when it comes back', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const [worker, deputy] = [await branch.signIn('staff'), await branch.signIn('manager')];
  const grant = ({ identifier }: Account, role: 'staff' | 'manager') =>
    manager.call('PUT /admin/team', { body: { identifier, role } });

  await grant(worker, 'manager');
  expect(await worker.outcome('GET /admin/team')).toBe('ok');
  await manager.call('DELETE /admin/team/:id', { params: { id: worker.profile.id } });
  await grant(worker, 'staff');
  await grant(deputy, 'staff');
  expect([await worker.outcome('GET /me'), await deputy.outcome('GET /me')]).toEqual([
    'unauthorized',
    'unauthorized',
  ]);
});
