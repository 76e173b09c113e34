import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { currentCatalog } from './cache';

test('search gives the named size, and ranks by stock as it is now', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const { offerByVariantId } = await currentCatalog(branch.context);
  const first = async (q: string) => {
    const { results } = await student.call('GET /search', { query: { q } });
    return offerByVariantId.get(results[0]?.variantId ?? 0);
  };

  expect(await first('k-file ٢٥')).toMatchObject({
    product: { item: 'k-file' },
    variant: { label: expect.stringMatching(/^#25 /) },
  });

  const before = await first('college tweezers');
  await branch.variant(before?.variant.sku ?? '', 0);
  const after = await first('college tweezers');
  expect(after?.product.item).toBe('tweezers');
  expect(after?.product.id).not.toBe(before?.product.id);
});

test('search needs a sign-in, and answers a missing, empty, long or punctuation-only query', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();

  expect(await branch.guest.refused('GET /search', { query: { q: 'gloves' } })).toMatchObject({ http: 401 });
  for (const q of [undefined, '', 'x'.repeat(10_000), `'%_"?!\0`]) {
    expect(await student.call('GET /search', { query: q === undefined ? {} : { q } })).toEqual({
      results: [],
    });
  }
});
