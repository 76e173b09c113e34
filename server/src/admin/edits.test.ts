import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../../test/branch';

async function openShop() {
  const branch = await openBranch();
  const manager = await branch.manager();
  const params = { id: 1 };
  const read = () => manager.call('GET /admin/products/:id', { params });
  return { branch, manager, params, read, product: await read() };
}

test('prices change together, and none does if one has moved since it was seen', async () => {
  const { manager, read, product } = await openShop();
  const change = (at: number, priceEgp: string) => {
    const { id: variantId, priceEgp: seenPriceEgp } = product.variants[at]!;
    return { variantId, seenPriceEgp, priceEgp };
  };
  const prices = async () => (await read()).variants.slice(0, 2).map(({ priceEgp }) => priceEgp);
  await manager.call('PUT /admin/prices', { body: { prices: [change(0, '١٬٢٥٠')] } });

  const stale = await manager.refused('PUT /admin/prices', {
    body: { prices: [change(1, '7'), change(0, '5')] },
  });

  expect(stale.error).toBe('edited_elsewhere');
  expect(await prices()).toEqual(['1250.00', product.variants[1]!.priceEgp]);
});

test('a variant with no price stays off sale until it gets one', async () => {
  const { manager, params, read, product } = await openShop();
  const priceless = (active: boolean) => ({
    params,
    body: { ...product, variants: [{ ...product.variants[0]!, priceEgp: '0', active }] },
  });
  expect((await manager.refused('PUT /admin/products/:id', priceless(true))).error).toBe('invalid_input');
  await manager.call('PUT /admin/products/:id', priceless(false));

  const prices = [{ variantId: product.variants[0]!.id, seenPriceEgp: '0.00', priceEgp: '15' }];
  await manager.call('PUT /admin/prices', { body: { prices } });

  expect((await read()).variants[0]).toMatchObject({ priceEgp: '15.00', active: true });
});

test('two sizes on sale cannot share a label, also where one is left out of the form', async () => {
  const { manager, params, product } = await openShop();
  const twin = {
    sku: '',
    label: ` ${product.variants[0]!.label.toUpperCase()}`,
    priceEgp: '5',
    active: true,
  };
  const saving = (variants: (typeof twin)[]) => ({ params, body: { ...product, variants } });

  for (const variants of [[...product.variants, twin], [twin]])
    expect((await manager.refused('PUT /admin/products/:id', saving(variants))).error).toBe('invalid_input');
  await manager.call('PUT /admin/products/:id', saving([{ ...product.variants[0]!, active: false }, twin]));
});

test('the table’s stock comes whole, and then only as it changes', async () => {
  const { branch, manager } = await openShop();
  const variantId = await branch.variant('DS001-01', 10);
  const { held, revision } = await manager.call('GET /admin/stock', { query: {} });
  await (await branch.signIn()).call('POST /orders', orderOf([{ variantId, qty: 3 }]));

  expect(held[variantId]).toEqual({ onHand: 10, reserved: 0 });
  expect((await manager.call('GET /admin/stock', { query: { since: revision } })).held).toEqual({
    [variantId]: { onHand: 10, reserved: 3 },
  });
});

test('of two managers saving one kit the second is told, and a faculty keeps one spelling', async () => {
  const { manager } = await openShop();
  const [kit] = (await manager.call('GET /admin/kits')).kits;
  const params = { id: kit!.id };
  await manager.call('PUT /admin/kits/:id', { params, body: { ...kit!, faculty: 'Pharos' } });

  const second = await manager.refused('PUT /admin/kits/:id', { params, body: { ...kit!, titleEn: 'Mine' } });

  expect(second).toMatchObject({ error: 'edited_elsewhere', message: expect.stringContaining('kit') });
  const copy = await manager.call('POST /admin/kits', { body: { ...kit!, faculty: ' PHAROS ' } });
  expect(copy.faculty).toBe('Pharos');
});

test('a category can be removed only while no product is on it or on its shelves', async () => {
  const { manager, product } = await openShop();
  const categories = async () => (await manager.call('GET /catalog')).categories;
  const before = await categories();
  const shelf = before.find(({ id }) => id === product.categoryId)!;
  const group = await manager.call('POST /admin/categories', { body: { ...shelf, parentId: null } });
  await manager.call('POST /admin/categories', { body: { ...shelf, parentId: group.id } });

  await manager.call('DELETE /admin/categories/:id', { params: { id: group.id } });

  for (const id of [shelf.id, shelf.parentId!])
    expect((await manager.refused('DELETE /admin/categories/:id', { params: { id } })).error).toBe(
      'category_in_use',
    );
  expect(await categories()).toEqual(before);
});
