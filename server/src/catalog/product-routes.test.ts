import { packCatalog, unpackCatalog } from '@dental/core/catalog/pack';
import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { change } from '../db/change';
import { nextRevision } from '../db/revisions';
import { dictionary } from '../dictionary/dictionary';

async function openComposite() {
  const branch = await openBranch();
  const student = await branch.signIn();
  const { products } = await student.call('GET /catalog');
  const product = products.find(({ nameEn, variants }) => /composite/i.test(nameEn) && variants.length > 4)!;
  return { branch, student, products, product };
}

test('a composite comes with its other shades, the same shade from other brands, and what it is used with', async () => {
  const { student, products, product } = await openComposite();
  const a2 = product.variants.find(({ label }) => label === 'A2')!;
  const answer = await student.call('GET /products/:id', { params: product, query: { variant: a2.id } });

  expect(answer).toMatchObject(product);
  expect(
    answer.otherSizes.filter(({ productId }) => productId === product.id).map(({ variantId }) => variantId),
  ).toEqual(product.variants.filter((variant) => variant !== a2).map(({ id }) => id));
  const rivals = products.filter(({ id, item }) => item === product.item && id !== product.id);
  expect(answer.otherBrands.map(({ productId }) => productId)).toEqual(rivals.map(({ id }) => id));
  expect(answer.otherBrands[0].label).toBe('A2');
  const itemOf = ({ productId }) => products.find(({ id }) => id === productId).item;
  expect(answer.usedWith.map(itemOf)).toEqual(dictionary().kindByCode.get(product.item).usedWith);
});

test('a discontinued product leaves the rows of others, and still points to its replacements', async () => {
  const { branch, student, product } = await openComposite();
  const [rival] = (await student.call('GET /products/:id', { params: product })).otherBrands;
  await change(branch.context, null, async (current) => {
    await nextRevision(current, 'catalog');
    await current.tx.updateTable('products').set({ active: 0 }).where('id', '=', product.id).execute();
  });

  const { otherBrands } = await student.call('GET /products/:id', { params: { id: rival.productId } });
  expect(otherBrands.map(({ productId }) => productId)).not.toContain(product.id);
  const discontinued = await student.call('GET /products/:id', { params: product });
  expect(discontinued).toMatchObject({ active: false, otherSizes: [] });
  expect(discontinued.otherBrands).toContainEqual(expect.objectContaining({ productId: rival.productId }));
});

test("an unknown product, another product's variant, a malformed id and a guest are refused", async () => {
  const { branch, student, products, product } = await openComposite();
  const refusals = await Promise.all([
    student.refused('GET /products/:id', { params: { id: 999_999 } }),
    student.refused('GET /products/:id', { params: product, query: { variant: products[0].variants[0].id } }),
    student.refused('GET /products/:id', { params: { id: 'abc' } }),
    branch.guest.refused('GET /products/:id', { params: product }),
  ]);
  expect(refusals.map(({ http }) => http)).toEqual([404, 404, 400, 401]);
});

test('the snapshot comes back whole from the form that devices save, at under two thirds of its size', async () => {
  const snapshot = await (await (await openBranch()).signIn()).call('GET /catalog');
  const saved = JSON.stringify(packCatalog(snapshot));
  expect(unpackCatalog(JSON.parse(saved))).toEqual(snapshot);
  expect(saved.length).toBeLessThan(JSON.stringify(snapshot).length / 1.5);
});
