import { expect, test } from 'vitest';
import { openBranch, type TestBranch } from '../../test/branch';
import { dictionary } from '../dictionary/dictionary';

const BARE = {
  brand: '',
  nameAr: '',
  nameEn: '',
  descriptionAr: '',
  descriptionEn: '',
  searchTerms: [],
  imageUrls: [],
  active: true,
  related: {},
  variants: [{ sku: '', label: '', priceEgp: '120', active: true }],
};

const kindNamed = (name: RegExp) => dictionary().kinds.find(({ nameEn }) => name.test(nameEn))!;
const GLOVES = kindNamed(/^Nitrile .*Gloves$/);
const COTTON = kindNamed(/^Cotton Rolls$/);

async function openEmptyShop() {
  const branch = await openBranch({ NODE_ENV: 'production' });
  return { branch, manager: await branch.manager() };
}

async function shelfCode(branch: TestBranch, id: number) {
  const shelves = branch.context.db.selectFrom('categories').select('code');
  return (await shelves.where('id', '=', id).executeTakeFirstOrThrow()).code;
}

test('one name and a price make a product in an empty shop, and its kind fills in the rest', async () => {
  const { branch, manager } = await openEmptyShop();
  const variants = ['M', 'L'].map((label) => ({ ...BARE.variants[0]!, label }));

  const made = await manager.call('POST /admin/products', {
    body: { ...BARE, nameEn: GLOVES.nameEn, variants },
  });

  expect(made).toMatchObject({
    item: GLOVES.code,
    kindDoubtful: false,
    nameAr: GLOVES.nameAr,
    personalSize: true,
  });
  expect(made.variants.map(({ sku }) => sku)).toEqual(['P0001-01', 'P0001-02']);
  expect(await shelfCode(branch, made.categoryId)).toBe(GLOVES.shelf);
  expect(await manager.refused('POST /admin/products', { body: BARE })).toMatchObject({ fields: ['nameAr'] });
});

test('a mended kind takes along the shelf and the name that the old one gave, and nothing of the shop’s own', async () => {
  const { branch, manager } = await openEmptyShop();
  const body = { ...BARE, nameEn: 'Zorblax', item: GLOVES.code, kindDoubtful: true };
  const guessed = await manager.call('POST /admin/products', { body });
  const mend = (id: number, item = COTTON.code) =>
    manager.call('PUT /admin/products/:id/kind', { params: { id }, body: { item } });
  const edited = await manager.call('PUT /admin/products/:id', { params: guessed, body: guessed });
  expect(edited).toMatchObject({ kindDoubtful: true, nameAr: '' });
  expect((await mend(guessed.id, GLOVES.code)).nameAr).toContain(GLOVES.nameAr);

  const mended = await mend(guessed.id);

  expect(mended).toMatchObject({
    item: COTTON.code,
    kindDoubtful: false,
    nameEn: 'Zorblax',
    personalSize: false,
  });
  expect(mended.nameAr).toContain(COTTON.nameAr);
  expect(await shelfCode(branch, mended.categoryId)).toBe(COTTON.shelf);

  const own = { nameAr: 'زوربلاكس', categoryId: guessed.categoryId };
  const placed = await manager.call('POST /admin/products', { body: { ...body, ...own, item: '' } });
  expect(await mend(placed.id)).toMatchObject(own);
  expect(
    await manager.refused('PUT /admin/products/:id/kind', { params: placed, body: { item: 'no-such-kind' } }),
  ).toMatchObject({ fields: ['item'] });
});

test('a year without a kit is offered one from the shop’s sure products, with the missing kinds named', async () => {
  const { manager } = await openEmptyShop();
  expect((await manager.call('GET /admin/year-kits')).offers).toEqual([]);
  const template = dictionary().kits.find(({ lines }) => lines.some(({ kind }) => kind === GLOVES.code))!;
  const { studyYear, lines } = template;
  const sell = async (nameEn: string, priceEgp: string, kindDoubtful = false) => {
    const variants = ['S', 'M'].map((label) => ({ sku: '', label, priceEgp, active: true }));
    const body = { ...BARE, nameEn, item: GLOVES.code, kindDoubtful, variants };
    return (await manager.call('POST /admin/products', { body })).variants[1]!.id;
  };
  await sell('Only guessed', '10', true);
  await sell('Sold out', '50');
  const inStock = await sell('In stock', '90');
  await manager.call('PUT /admin/stock', { body: { variantId: inStock, received: 20 } });
  const offered = async () =>
    (await manager.call('GET /admin/year-kits')).offers.find((offer) => offer.studyYear === studyYear);

  const offer = (await offered())!;

  expect(offer.items).toEqual([
    { variantId: inStock, qty: lines.find(({ kind }) => kind === GLOVES.code)!.qty },
  ]);
  expect(new Set([...offer.missingKinds, GLOVES.code])).toEqual(new Set(lines.map(({ kind }) => kind)));
  expect((await manager.call('GET /kits', { query: {} })).kits).toEqual([]);
  await manager.call('POST /admin/kits', { body: { ...offer, active: false } });
  expect(await offered()).toBeUndefined();
});
