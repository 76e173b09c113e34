import type { Sent } from '@dental/core/api/contract';
import { DAY } from '@dental/core/duration';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openBranch, orderOf, type TestBranch } from '../../test/branch';
import { handOver } from '../../test/counter';
import { uploadOf } from '../../test/uploads';
import { currentCatalog } from '../catalog/cache';

const COTTON = 'DS001-01';

async function openCotton(branch: TestBranch) {
  const manager = await branch.manager();
  const variantId = await branch.variant(COTTON, 10);
  const { product } = (await currentCatalog(branch.context)).offerByVariantId.get(variantId)!;
  const params = { id: product.id };
  return { manager, variantId, params, form: await manager.call('GET /admin/products/:id', { params }) };
}

function newProduct(categoryId: number, sku = 'NEW-1'): Sent<'POST /admin/products'>['body'] {
  return {
    categoryId,
    item: '',
    brand: 'Test brand',
    nameAr: 'مرآة تجريبية',
    nameEn: 'Test mirror',
    descriptionAr: '',
    descriptionEn: '',
    searchTerms: ['مراية'],
    imageUrls: [],
    personalSize: true,
    active: true,
    related: {},
    variants: [{ sku, label: 'No. 5', priceEgp: '١٬٢٥٠٫٥', active: true }],
  };
}

function picture(width: number, height: number): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

test('a form opened at stock 10 and saved after an order of 3 leaves 7, and receiving 5 makes 12', async () => {
  const branch = await openBranch();
  const { manager, variantId, params, form } = await openCotton(branch);
  await (await branch.signIn()).call('POST /orders', orderOf([{ variantId, qty: 3 }]));

  const saved = await manager.call('PUT /admin/products/:id', { params, body: { ...form, nameEn: 'Rolls' } });

  expect(saved.nameEn).toBe('Rolls');
  expect(saved.stock[0]).toEqual({ variantId, onHand: 10, reserved: 3, stock: 7 });
  expect((await manager.call('PUT /admin/stock', { body: { variantId, received: 5 } })).stock).toBe(12);
});

test('a new product reaches the snapshot with its links, and phones learn that it has no stock', async () => {
  const branch = await openBranch();
  const { manager, form } = await openCotton(branch);
  const before = await manager.call('GET /stock');
  const body = { ...newProduct(form.categoryId), related: { used_with: [form.id, form.id] } };

  const { stamp: _stamp, stock: _stock, ...created } = await manager.call('POST /admin/products', { body });

  expect(created).toMatchObject({
    item: '',
    related: { used_with: [form.id] },
    variants: [{ sku: 'NEW-1', priceEgp: '1250.50' }],
  });
  expect((await manager.call('GET /catalog')).products).toContainEqual(created);
  const after = await manager.call('GET /stock', { query: { since: before.revision } });
  expect(after.stock).toEqual({ [created.variants[0]!.id]: 0 });
  expect(after.catalogVersion).toBeGreaterThan(before.catalogVersion);
});

test('deactivating keeps every row, and a variant left out of the form stays', async () => {
  const branch = await openBranch();
  const { manager, variantId, params, form } = await openCotton(branch);
  const body = { ...form, active: false, variants: form.variants.slice(1) };

  const saved = await manager.call('PUT /admin/products/:id', { params, body });

  expect(saved).toMatchObject({ active: false, variants: form.variants });
  const student = await branch.signIn();
  expect(await student.outcome('POST /orders', orderOf([{ variantId, qty: 1 }]))).toBe('discontinued');
});

test('a form older than the product is refused, so that it cannot undo an import', async () => {
  const { manager, params, form } = await openCotton(await openBranch());
  await manager.call('POST /admin/import', uploadOf('file', `sku,price_egp\n${COTTON},200`));

  expect(await manager.outcome('PUT /admin/products/:id', { params, body: form })).toBe('edited_elsewhere');
  const body = { ...form, stamp: undefined };
  expect(await manager.outcome('PUT /admin/products/:id', { params, body })).toBe('ok');
});

test('a SKU is taken in either case of any letter, or the export could not be imported again', async () => {
  const { manager, form } = await openCotton(await openBranch());
  const create = (sku: string) =>
    manager.outcome('POST /admin/products', { body: newProduct(form.categoryId, sku) });

  expect([await create('BUR-Ø12'), await create('bur-Ø12'), await create('BUR-ø12')]).toEqual([
    'ok',
    'sku_taken',
    'sku_taken',
  ]);
});

test('text that looks like a number, JSON or a list comes back from the form and an order as it was typed', async () => {
  const branch = await openBranch();
  const { manager, form } = await openCotton(branch);
  const texts = [
    '007',
    '1.50',
    'null',
    'true',
    '[1]',
    '{"a":1}',
    '{a,b}',
    '1/2"',
    'a\\',
    '\\u0000',
    'مرآة 🦷',
  ];
  const typed = texts.map((text) => ({ sku: text, label: text }));
  const variants = typed.map((variant) => ({ ...variant, priceEgp: '99999999.99', active: true }));
  const created = await manager.call('POST /admin/products', {
    body: { ...newProduct(form.categoryId), variants },
  });
  const saved = await manager.call('PUT /admin/products/:id', { params: { id: created.id }, body: created });
  const lines = saved.variants.map(({ id }) => ({ variantId: id, qty: 1 }));
  for (const text of texts) await branch.variant(text, 1);
  // Only a customer who has collected an order may order this much.
  await handOver(
    branch,
    await manager.call('POST /orders', orderOf([{ variantId: form.variants[0]!.id, qty: 1 }])),
  );
  const { id } = await manager.call('POST /orders', orderOf(lines));

  expect(saved.variants).toMatchObject(variants);
  expect((await manager.call('GET /orders/:id', { params: { id } })).lines).toMatchObject(typed);
});

test('a product that does not fit the catalog is refused whole', async () => {
  const branch = await openBranch();
  const { manager, variantId, form } = await openCotton(branch);
  const { version, categories } = await manager.call('GET /catalog');
  const valid = newProduct(form.categoryId);
  const variant = valid.variants[0]!;
  const cases: [Partial<typeof valid>, string][] = [
    [{ variants: [{ ...variant, sku: ' ds001-01' }] }, 'sku_taken'],
    [{ variants: [variant, { ...variant, sku: 'new-1', label: 'No. 6' }] }, 'sku_taken'],
    [{ variants: [{ ...variant, id: variantId }] }, 'invalid_input'],
    [{ variants: [{ ...variant, priceEgp: '0' }] }, 'invalid_input'],
    [{ categoryId: categories.find(({ parentId }) => parentId === null)!.id }, 'invalid_input'],
    [{ related: { used_with: [999_999] } }, 'invalid_input'],
    [{ imageUrls: ['/elsewhere.jpg'] }, 'unknown_photo'],
    [{ imageUrls: ['/images/missing'] }, 'unknown_photo'],
  ];

  for (const [fault, error] of cases)
    expect(await manager.outcome('POST /admin/products', { body: { ...valid, ...fault } })).toBe(error);

  expect((await manager.call('GET /catalog')).version).toBe(version);
  expect(await (await branch.signIn('staff')).outcome('POST /admin/products', { body: valid })).toBe(
    'forbidden',
  );
});

test('a photograph is shrunk, stripped and served to anyone, and cleared out once unused', async () => {
  const branch = await openBranch();
  const { manager, params, form } = await openCotton(branch);
  const original = await picture(3000, 1500)
    .withExif({ IFD0: { Artist: 'Test manager' } })
    .png()
    .toBuffer();
  const upload = async () => (await manager.call('POST /admin/photos', uploadOf('photo', original))).url;
  const [kept, unused] = [await upload(), await upload()];
  await manager.call('PUT /admin/products/:id', { params, body: { ...form, imageUrls: [kept] } });
  branch.now += 8 * DAY;
  await upload();

  const response = await fetch(branch.url + kept);

  expect(response.headers.get('cache-control')).toContain('immutable');
  const served = await sharp(await response.arrayBuffer()).metadata();
  expect(served).toMatchObject({ format: 'jpeg', width: 1000, height: 500 });
  expect(served.exif).toBeUndefined();
  expect((await fetch(branch.url + unused)).status).toBe(404);
});

test('an upload that is no photograph, or too large, is refused with the limit', async () => {
  const manager = await (await openBranch()).manager();
  const refusalOf = async (content: string | Buffer) =>
    (await manager.refused('POST /admin/photos', uploadOf('photo', content))).message;
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const content of ['', 'words', drawing, await picture(8000, 7000).jpeg().toBuffer()])
    expect(await refusalOf(content)).toContain('50 megapixels');
  expect(await refusalOf(Buffer.alloc(9 * 1024 * 1024))).toContain('8 MB');
  expect((await manager.refused('POST /admin/photos')).http).toBe(400);
});

test('a kit is created, shown to students, and hidden once inactive', async () => {
  const branch = await openBranch();
  const { manager, variantId } = await openCotton(branch);
  const body = {
    studyYear: 2,
    titleAr: 'شنطة',
    titleEn: 'Extra',
    active: true,
    items: [{ variantId, qty: 2 }],
  };
  const shown = async () => (await manager.call('GET /kits', { query: { year: 2 } })).kits;

  const { stamp: _stamp, ...kit } = await manager.call('POST /admin/kits', { body });
  expect(await shown()).toContainEqual(kit);

  const inactive = await manager.call('PUT /admin/kits/:id', {
    params: kit,
    body: { ...body, active: false },
  });
  expect((await shown()).map(({ id }) => id)).not.toContain(kit.id);
  expect((await manager.call('GET /admin/kits')).kits).toContainEqual(inactive);
  const unknown = { ...body, items: [{ variantId: 999_999, qty: 1 }] };
  expect(await manager.outcome('POST /admin/kits', { body: unknown })).toBe('invalid_input');
  expect(await manager.outcome('PUT /admin/kits/:id', { params: { id: 999 }, body })).toBe('not_found');
});

test('categories keep two levels', async () => {
  const manager = await (await openBranch()).manager();
  const body = { parentId: null, nameAr: 'زراعة', nameEn: 'Implants', icon: 'parcel', sort: 5 };
  const group = await manager.call('POST /admin/categories', { body });
  const shelf = await manager.call('POST /admin/categories', { body: { ...body, parentId: group.id } });
  const save = (params: { id: number }, parentId: number | null) =>
    manager.outcome('PUT /admin/categories/:id', { params, body: { ...body, parentId, icon: 'gloves' } });

  expect(await save(shelf, group.id)).toBe('ok');
  expect(await save(shelf, null)).toBe('invalid_input');
  expect(await save(shelf, shelf.id)).toBe('invalid_input');
  expect(await save(group, group.id)).toBe('invalid_input');
  expect((await manager.call('GET /catalog')).categories).toEqual(
    expect.arrayContaining([group, { ...shelf, icon: 'gloves' }]),
  );
});
