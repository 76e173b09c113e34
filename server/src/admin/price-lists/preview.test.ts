import type { ImportDecisions, ImportPreview } from '@dental/core/api/price-lists';
import { DAY } from '@dental/core/duration';
import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { openBranch, type TestBranch } from '../../../test/branch';
import { entriesOf, exported, importing, rowsOf } from '../../../test/price-lists';
import { uploadOf } from '../../../test/uploads';

const COTTON = 'DS001-01';

async function previewing(branch: TestBranch, file: string): Promise<ImportPreview> {
  return (await branch.manager()).call('POST /admin/imports', uploadOf('file', file));
}

const saving = ({ id, stamp }: ImportPreview, decisions: ImportDecisions = {}) => ({
  params: { id },
  body: { stamp, ...decisions },
});

async function stored(branch: TestBranch, sku: string) {
  return rowsOf(await exported(branch)).find((row) => row.sku === sku);
}

async function exportOf(branch: TestBranch, ...skus: string[]) {
  return rowsOf(await exported(branch)).filter(({ sku = '' }) => skus.includes(sku));
}

test('unknown columns are shown with sample rows, and read as the manager says', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();

  const first = await previewing(branch, 'Ware;Einkauf;Verkauf\nGizmo 9000;3;5\nGizmo 77;4;6');
  const chosen = await manager.call('PUT /admin/imports/:id', {
    params: first,
    body: { columns: ['name', null, 'price_egp'] },
  });

  expect(first).toMatchObject({
    status: 'needs_columns',
    layout: {
      headings: ['Ware', 'Einkauf', 'Verkauf'],
      samples: [
        ['Gizmo 9000', '3', '5'],
        ['Gizmo 77', '4', '6'],
      ],
    },
  });
  const [mended, unknown] = entriesOf(chosen.report, 'unknown_kind');
  expect([mended, unknown]).toMatchObject([
    { nameEn: 'Gizmo 9000', priceEgp: '5.00' },
    { nameEn: 'Gizmo 77' },
  ]);
  expect(await stored(branch, mended!.sku)).toBeUndefined();

  await manager.call('POST /admin/imports/:id/save', saving(chosen, { kinds: { [mended!.id]: 'lab-coat' } }));

  expect(await stored(branch, mended!.sku)).toMatchObject({
    item: 'lab-coat',
    personal_size: 'yes',
    name_ar: expect.stringMatching(/[ء-ي]/),
  });
  expect(await stored(branch, unknown!.sku)).toMatchObject({ item: '', price_egp: '6.00' });
});

test('a list with no header loses no row', async () => {
  const branch = await openBranch();
  const { id } = await previewing(branch, 'Gizmo 9000,5\nGizmo 77,6');

  const chosen = await (
    await branch.manager()
  ).call('PUT /admin/imports/:id', { params: { id }, body: { columns: ['name', 'price_egp'] } });

  expect(entriesOf(chosen.report, 'new_item')).toMatchObject([{ row: 1 }, { row: 2 }]);
});

test('every change can be reached, a page at a time', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const rows = rowsOf(await exported(branch)).slice(0, 120);
  const preview = await previewing(
    branch,
    ['sku,price', ...rows.map((row) => `${row.sku},${Number(row.price_egp) + 1}`)].join('\n'),
  );

  const pages = await Promise.all(
    [0, 1, 2, 3].map((page) =>
      manager.call('GET /admin/imports/:id/entries', { params: preview, query: { sort: 'new_price', page } }),
    ),
  );

  expect(preview.report?.groups).toMatchObject([{ sort: 'new_price', count: 120 }]);
  expect(pages.flatMap(({ entries }) => entries.map(({ sku }) => sku))).toEqual(rows.map(({ sku }) => sku));
  expect(pages[0]?.entries[0]).toMatchObject({
    nameEn: 'Cotton Rolls (500 pcs)',
    change: { from: '190.00', to: '191.00' },
  });
});

test('a save applies only what was previewed, and is not stopped by other edits or by sales', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const file = `sku,price,received\n${COTTON},200,5`;
  const [outdated, untouched] = [
    await previewing(branch, file),
    await previewing(branch, 'sku,price,received\nDS001-02,200,5'),
  ];

  await importing(branch, `sku,price\n${COTTON},195`);
  await branch.variant('DS001-02', 1);

  expect(await manager.refused('POST /admin/imports/:id/save', saving(outdated))).toMatchObject({
    http: 409,
    error: 'preview_outdated',
  });
  await manager.call('POST /admin/imports/:id/save', saving(untouched));
  expect(await stored(branch, COTTON)).toMatchObject({ price_egp: '195.00' });
  expect(await stored(branch, 'DS001-02')).toMatchObject({ price_egp: '200.00', stock: '6' });
});

test('a save that is sent several times happens once', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const cotton = await branch.variant(COTTON, 0);
  const preview = await previewing(branch, `sku,received\n${COTTON},5`);
  const save = () =>
    manager.call(
      'POST /admin/imports/:id/save',
      saving(preview, { answers: { repeated_delivery: { all: true } } }),
    );

  const reports = [...(await Promise.all([save(), save()])), await save()];

  expect(reports).toEqual([preview.report, preview.report, preview.report]);
  expect((await branch.stockOf(cotton)).onHand).toBe(5);
});

test('a tenfold price holds back its whole row until it is answered', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  await branch.variant(COTTON, 0);
  const file = `sku,price,received\n${COTTON},1,250\nDS001-02,1900,`;
  const preview = await previewing(branch, file);

  expect(await manager.refused('POST /admin/import', uploadOf('file', file))).toMatchObject({
    error: 'unanswered_questions',
    message: expect.stringContaining(
      'Row 2, column price_egp: The price moves tenfold or more, from 190.00 to 1.00',
    ),
  });
  expect(await manager.refused('POST /admin/imports/:id/save', saving(preview))).toMatchObject({
    problemCount: 2,
  });
  const each = { [entriesOf(preview.report, 'tenfold_price')[1]!.id]: true };
  await manager.call(
    'POST /admin/imports/:id/save',
    saving(preview, { answers: { tenfold_price: { all: false, each } } }),
  );

  expect(await stored(branch, COTTON)).toMatchObject({ price_egp: '190.00', stock: '0' });
  expect(await stored(branch, 'DS001-02')).toMatchObject({ price_egp: '1900.00' });
});

test('a delivery that comes again is asked about, also in a longer file, but not days later', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const cotton = await branch.variant(COTTON, 0);
  const file = `sku,received\n${COTTON},24`;
  await Promise.allSettled([importing(branch, file), importing(branch, file)]);

  const again = await previewing(branch, `${file}\nDS001-02,3`);
  const report = await manager.call(
    'POST /admin/imports/:id/save',
    saving(again, { answers: { repeated_delivery: { all: false } } }),
  );

  expect(entriesOf(again.report, 'repeated_delivery')).toMatchObject([{ sku: COTTON, units: 24 }]);
  expect(report.unitsAdded).toBe(3);
  expect((await branch.stockOf(cotton)).onHand).toBe(24);
  branch.now += 3 * DAY;
  expect(await importing(branch, file)).toMatchObject({ unitsAdded: 24 });
});

test.for(['DS001-1', 'DS0O1-01', 'SD001-01'])(
  'an export with a SKU mistyped as %s makes no second item unasked',
  async (sku) => {
    const branch = await openBranch();
    const [row] = await exportOf(branch, COTTON);

    const { report } = await previewing(branch, stringify([{ ...row, sku }], { header: true }));

    expect(report).toMatchObject({ newVariants: 0, unitsAdded: 0 });
    expect(entriesOf(report, 'similar_item')).toMatchObject([
      { row: 2, note: expect.stringContaining(COTTON) },
    ]);
  },
);

test('a mistyped SKU in a file of prices is refused with the likely one', async () => {
  const { problems } = await previewing(await openBranch(), 'sku,price\nDS001-1,200');
  expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining(`Did you mean ${COTTON}?`) }]);
});

test('an export that comes back with new prices undoes no edit made since', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const rows = await exportOf(branch, COTTON, 'DS001-02');
  const raised = (price_egp: string) =>
    stringify(
      rows.map((row) => ({ ...row, price_egp })),
      { header: true },
    );
  await importing(branch, `sku,name_en,active\n${COTTON},Rolls,no`);

  const report = await importing(branch, raised('200'));

  expect(await stored(branch, COTTON)).toMatchObject({ name_en: 'Rolls', active: 'no', price_egp: '200.00' });
  expect(entriesOf(report, 'edited_since_export').map(({ change }) => change?.column)).toEqual([
    'name_en',
    'active',
  ]);

  const preview = await previewing(branch, raised('210'));
  expect(entriesOf(preview.report, 'edited_in_both')).toHaveLength(2);
  const answers = { edited_in_both: { all: true }, edited_since_export: { all: true } };
  await manager.call('POST /admin/imports/:id/save', saving(preview, { answers }));
  expect(await stored(branch, COTTON)).toMatchObject({
    name_en: rows[0]?.name_en,
    active: 'yes',
    price_egp: '210.00',
  });
});
