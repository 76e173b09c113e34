import { expect, inject, onTestFinished, test } from 'vitest';
import { orderOf } from './branch';
import { temporaryStorage } from './running-branch';
import { openStage, type Stage } from './stage';

/** Everything here that is a list has `size` entries. */
async function workWithListsOf(size: number, { signIn, manager, slotStart, lines: kit }: Stage) {
  const numbers = Array.from({ length: size }, (_, index) => index + 2);
  const lines = kit.slice(0, size);
  const student = await signIn();
  await student.call('PATCH /me', { body: { name: numbers.map((n) => 'ab'.repeat(n)).join(' ') } });
  const orders = await Promise.all(
    numbers.map(() => student.call('POST /orders', orderOf(lines, slotStart))),
  );
  await student.call('GET /orders');
  await manager.call('GET /queue', { query: { status: 'placed' } });
  await manager.call('GET /queue/slips');
  await manager.call('POST /queue/start', { body: { orderIds: orders.map(({ id }) => id) } });
  for (const { id } of orders) {
    const variantIds = lines.map((line) => line.variantId);
    await manager.call('POST /orders/:id/picks', { params: { id }, body: { variantIds, picked: true } });
    await manager.call('POST /orders/:id/cancel', { params: { id }, body: { reason: 'Test' } });
  }
  await manager.call('GET /queue/lookup', { query: { q: 'abab' } });
  await manager.call('GET /closing');

  const product = await manager.call('POST /admin/products', {
    body: {
      ...(await manager.call('GET /admin/products/:id', { params: { id: 1 } })),
      related: { used_with: numbers },
      variants: numbers.map((n) => ({ sku: `A${size}-${n}`, label: `${n}`, priceEgp: '1.00', active: true })),
    },
  });
  await manager.call('PUT /admin/products/:id', { params: { id: product.id }, body: product });
  for (const name of ['New', 'Renamed']) {
    const rows = numbers.map((n) => `B${size}-${n},b${size}-${n},cotton-gauze,${name},جديد,1.00\n`);
    const form = new FormData();
    form.set('file', new Blob(['sku,product,shelf,name_en,name_ar,price_egp\n', ...rows]), 'products.csv');
    await manager.call('POST /admin/import', { form });
  }
}

test('longer lists make no new statements, which would crowd the prepared ones out', async () => {
  const statements = new Set<string>();
  const stage = await openStage(await temporaryStorage(inject('postgresUrl')), ({ query }) => {
    statements.add(query.sql);
  });
  onTestFinished(stage.close);

  await workWithListsOf(2, stage);
  await stage.context.background.finished();
  const known = statements.size;
  await workWithListsOf(5, stage);

  expect([...statements].slice(known)).toEqual([]);
});
