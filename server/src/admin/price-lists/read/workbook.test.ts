import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { workbookOf } from '../../../../test/price-lists';
import { arrange } from './layout';
import { readRows } from './rows';
import { readWorkbook } from './workbook';

const SHEET = 'xl/worksheets/sheet1.xml';

async function read(bytes: Buffer) {
  const { tables, layout, ignoredSheets } = arrange(await readWorkbook(bytes), {});
  return { ...readRows(tables, layout.columns), ignoredSheets };
}

/** A list of one item, with this XML after its rows. */
async function withRows(xml: string): Promise<Buffer> {
  const parts = unzipSync(
    await workbookOf({
      List: [
        ['Item', 'Price'],
        ['Mirror', 20],
      ],
    }),
  );
  const sheet = strFromU8(parts[SHEET]!).replace('</sheetData>', `${xml}</sheetData>`);
  return Buffer.from(zipSync({ ...parts, [SHEET]: strToU8(sheet) }, { level: 1 }));
}

test('sheets with the same headings are read together, and the others are named', async () => {
  const list = await read(
    await workbookOf({
      Contacts: [
        ['Supplier', 'Town'],
        ['Nile', 'Tanta'],
      ],
      Endo: [['January'], [], ['الصنف', 'السعر'], ['K file', 110 * 1.14]],
      Surgery: [
        ['الصنف', 'السعر'],
        ['Blade', 216.675],
      ],
    }),
  );

  expect(list).toEqual({
    rows: [
      { sheet: 'Endo', row: 4, cells: { name: 'K file', price_egp: 12_540 } },
      { sheet: 'Surgery', row: 2, cells: { name: 'Blade', price_egp: 21_668 } },
    ],
    problems: [],
    ignoredSheets: ['Contacts'],
  });
});

test('an error, a formula with no result and a size that became a date are faults, not empty cells', async () => {
  const name = (row: number) => `<row r="${row}"><c r="A${row}" t="inlineStr"><is><t>Probe</t></is></c>`;
  const errors = await withRows(
    `${name(3)}<c r="B3" t="e"><v>#REF!</v></c></row>${name(4)}<c r="B4"><f>B2*2</f><v></v></c></row>`,
  );
  const date = { value: new Date('2027-02-01'), format: 'd-mmm' };
  const dated = await workbookOf({
    List: [
      ['Item', 'Size', 'Price'],
      ['Curette', date, 20],
    ],
  });

  expect((await read(errors)).problems).toMatchObject(
    [3, 4].map((row) => ({ kind: 'spreadsheet_error', row })),
  );
  expect((await read(dated)).problems).toMatchObject([{ kind: 'rewritten', row: 2, column: 'variant' }]);
});

test.for([
  ['too_many_rows', '<row r="1000000"><c r="A1000000"><v>1</v></c></row>'],
  ['too_many_rows', '<row r="9999999999"></row>'],
  ['too_many_columns', '<row r="3"><c r="XFD3"><v>1</v></c></row>'],
  ['too_large_unpacked', ' '.repeat(61 * 1024 * 1024)],
] as const)('a small workbook past a limit is refused (%#)', async ([kind, xml]) => {
  await expect(read(await withRows(xml))).rejects.toMatchObject({ problem: { kind } });
});

test('a workbook that is cut short, or understates its size, is refused', async () => {
  const whole = await withRows(' '.repeat(1_000_000));
  const understated = Buffer.from(whole);
  const SIZE_BEFORE_NAME = 22;
  understated.writeUInt32LE(100, understated.lastIndexOf(SHEET) - SIZE_BEFORE_NAME);

  for (const bytes of [whole.subarray(0, -30), understated])
    await expect(read(bytes)).rejects.toMatchObject({ problem: { kind: 'not_a_list' } });
});
