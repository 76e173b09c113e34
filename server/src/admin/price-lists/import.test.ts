import { expect, inject, onTestFinished, test } from 'vitest';
import { openBranch, orderOf } from '../../../test/branch';
import { exported, importing, rowsOf } from '../../../test/price-lists';
import { createStorage } from '../../../test/storage';
import { uploadOf } from '../../../test/uploads';
import { loadStarterIfEmpty } from '../starter';
import { openDatabase } from '../../db/open';
import { exportCsv } from './export';

const COTTON = 'DS001-01';
const NEW_PRODUCT = 'sku,product,shelf,name_en,name_ar,variant,price_egp,stock,received';

test('a file with a byte-order mark and only sku and price changes that price and nothing else', async () => {
  const branch = await openBranch();
  const [first, ...others] = rowsOf(await exported(branch));

  const report = await importing(branch, `\ufeffsku,price_egp,notes\r\n${COTTON},"1,250.00",x\r\n`);

  expect(report).toMatchObject({
    changedVariants: 1,
    changedProducts: 0,
    ignoredColumns: ['notes'],
    changes: [{ sku: COTTON, column: 'price_egp', from: '190.00', to: '1250.00' }],
  });
  expect(rowsOf(await exported(branch))).toEqual([
    { ...first, price_egp: '1250.00', stamp: expect.any(String) },
    ...others,
  ]);
  const { products } = await (await branch.signIn()).call('GET /catalog');
  expect(products[0]?.variants[0]).toMatchObject({ sku: COTTON, priceEgp: '1250.00' });
});

test('stock applies to new SKUs only, and received adds to either', async () => {
  const branch = await openBranch();
  const cotton = await branch.variant(COTTON, 10);

  const report = await importing(
    branch,
    `${NEW_PRODUCT}
ds001-01,,,,,,,99,5
N-1,mirror,Diagnostic,Test mirror,مرآة,No. 4,50,7,1
N-2,mirror,,,,No. 5,55,,
N-3,generic-cotton-roll,,,,No. 4,190,2,`,
  );

  expect(report).toMatchObject({ newProducts: 1, newVariants: 3, unitsAdded: 15, stockIgnored: 1 });
  expect((await branch.stockOf(cotton)).onHand).toBe(15);
  expect(rowsOf(await exported(branch)).filter(({ sku }) => sku?.startsWith('N-'))).toMatchObject([
    { sku: 'N-3', name_en: 'Cotton Rolls (500 pcs)', stock: '2' },
    { sku: 'N-1', name_en: 'Test mirror', shelf: 'diagnostic', stock: '8' },
    { sku: 'N-2', name_en: 'Test mirror', stock: '0' },
  ]);
});

test('a file with faults changes nothing, and names each row and column in the user’s language', async () => {
  const branch = await openBranch();
  const before = await exported(branch);
  const csv = `${NEW_PRODUCT}
${COTTON},,,Rolls,,,500,,5
DS001-02,,,Other rolls,,,,,
DS001-03,,,,,,free,,
${COTTON},,,,,,1,,
TYPO-1,,,,,,5,,
N-1,,attic,Tip,شفاط,,5,,
DS002-01,mirror,,,,,,,
DS006-01,,,,,,,,1000000`;
  const manager = await branch.signIn('manager', { language: 'ar' });

  const refused = await manager.refused('POST /admin/import', uploadOf('file', csv));

  expect(refused).toMatchObject({ http: 400, error: 'invalid_csv', problemCount: 7 });
  expect(refused.problems).toMatchObject([
    { row: 3, column: 'name_en' },
    { row: 4, column: 'price_egp' },
    { row: 5, column: 'sku' },
    { row: 6, column: 'sku' },
    { row: 7, column: 'shelf' },
    { row: 8, column: 'product' },
    { row: 9, column: 'received' },
  ]);
  expect(refused.message).toMatch(/الصف ٣، العمود .name_en/);
  expect((await exported(branch)).equals(before)).toBe(true);
});

test('a dry run reports what the import then does, and saves nothing', async () => {
  const branch = await openBranch();
  const csv = `sku,name_en,product_active,received\n${COTTON},Rolls,no,5`;
  const input = { ...uploadOf('file', csv), query: { dryRun: 'true' } };

  const preview = await (await branch.manager()).call('POST /admin/import', input);

  expect(preview).toMatchObject({ changedProducts: 1, unitsAdded: 5, changeCount: 3 });
  expect(await importing(branch, csv)).toEqual(preview);
});

test('importing an export after a day of sales changes nothing, not even the version', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 10);
  const awkward = `"=HYPERLINK(""x"")",'tis,"one;=two\r\nthree",-5|@b,no`;
  await importing(branch, `sku,name_en,brand,description_en,search_terms,active\nDS002-01,${awkward}`);
  const morning = await exported(branch);
  const student = await branch.signIn();
  await student.call('POST /orders', orderOf([{ variantId, qty: 3 }]));
  const before = await student.call('GET /stock');

  expect(await importing(branch, morning)).toMatchObject({ rows: 3011, changeCount: 0, stockIgnored: 1 });

  expect(await student.call('GET /stock')).toEqual(before);
  expect(before.stock[variantId]).toBe(7);
  expect(morning.toString()).toMatch(/^\ufeffsku,product,item,shelf,.*\r\n.*رولات قطن/);
  const cells = rowsOf(morning).flatMap((row) => Object.values(row));
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  expect(cells).toEqual(expect.arrayContaining([`'=HYPERLINK("x")`, "'1/2", 'one;=two\nthree']));
});

test('two deliveries imported at once both count', async () => {
  const branch = await openBranch();
  const variantId = await branch.variant(COTTON, 0);

  await Promise.all([2, 3].map((units) => importing(branch, `sku,received\n${COTTON},${units}`)));

  expect((await branch.stockOf(variantId)).onHand).toBe(5);
});

test('30,000 rows go in, and are repriced, in batches', async () => {
  const branch = await openBranch();
  const file = (price: number) =>
    [
      NEW_PRODUCT,
      ...Array.from({ length: 30_000 }, (_, n) => `B-${n},p${n >> 2},gloves,Glove,قفاز,${n},${price},1,`),
    ].join('\n');

  expect(await importing(branch, file(10))).toMatchObject({ newProducts: 7500, unitsAdded: 30_000 });
  const repriced = await importing(branch, file(11));

  expect(repriced).toMatchObject({ newVariants: 0, changedVariants: 30_000, changeCount: 30_000 });
  expect(repriced.changes).toHaveLength(100);
});

test('a file over the limit is refused with the limit', async () => {
  const manager = await (await openBranch()).manager();
  const refused = await manager.refused(
    'POST /admin/import',
    uploadOf('file', Buffer.alloc(21 * 1024 * 1024)),
  );
  expect(refused).toMatchObject({ http: 413, message: expect.stringContaining('20 MB') });
});

test('a production server gets the whole starter catalog with no stock, once', async () => {
  const storage = await createStorage(inject('postgresUrl'));
  const db = await openDatabase(storage.environment);
  onTestFinished(() => db.destroy().then(storage.remove));
  const load = () => loadStarterIfEmpty({ db, clock: Date.now }, { withStock: false });

  expect(await load()).toMatchObject({ newProducts: 914, newVariants: 3011, unitsAdded: 0 });

  expect(await load()).toBeNull();
  const rows = rowsOf(await exportCsv(db));
  expect(new Set(rows.map(({ stock }) => stock))).toEqual(new Set(['0']));
  expect(rows.find(({ item }) => item === 'lab-coat')?.personal_size).toBe('yes');
  expect(await db.selectFrom('kits').select('id').execute()).toHaveLength(6);
});
