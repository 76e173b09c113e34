import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { guardCell, unguardCell } from '../guard';
import { describeFaults, faultsOf, UnreadableList } from '../problems';
import { readCsv } from './csv';
import { arrange } from './layout';
import { readRows } from './rows';

const CLEAN = 'sku,name_ar,price_egp,received\nA-1,قطن,1250.00,1200\n';
const CELLS = { sku: 'A-1', name_ar: 'قطن', price_egp: 125_000, received: 1200 };

function readSheet(file: string | Buffer) {
  try {
    const { tables, layout, problem } = arrange([readCsv(Buffer.from(file))], {});
    return problem ? { rows: [], problems: [problem] } : readRows(tables, layout.columns);
  } catch (error) {
    if (!(error instanceof UnreadableList)) throw error;
    return { rows: [], problems: [error.problem] };
  }
}

function firstProblem(text: string) {
  return describeFaults(faultsOf(readSheet(text).problems), 'en').problems[0]?.message;
}

test.for([
  ['UTF-8', Buffer.from(CLEAN)],
  ['UTF-8 with a byte-order mark', iconv.encode(CLEAN, 'utf8', { addBOM: true })],
  ['Arabic Windows', iconv.encode(CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n'), 'windows-1256')],
  ["Excel's Unicode text", iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16-le', { addBOM: true })],
] as const)('a file saved as %s keeps its Arabic', ([, bytes]) => {
  expect(readSheet(bytes).rows).toEqual([{ row: 2, cells: CELLS }]);
});

test.for([
  ['a sep= line', 'sep=;\nsku;name_ar;price_egp;received\nA-1;قطن;1.250,00;1 200', 2],
  [
    'a title and empty rows',
    'Prices, "January\n,,,\nsku,name_ar,price_egp,received\n\n,,,\nA-1,قطن,1250,1200\n,,,',
    6,
  ],
  ['loose headings', ' SKU , Name AR ,"Price (EGP)",Received,\rA-1 , قطن, "1,250.00" ,"1,200",', 2],
  ['Arabic digits', 'الكود,name_ar,السعر,الوارد\nA-١,قطن,١٬٢٥٠٫٠٠ ج.م,١٢٠٠', 2],
  ['a shop’s own headings', 'كود الصنف;name_ar;سعر البيع;الكمية الواردة\nA-1;قطن;1250 ج;1200', 2],
  ['a currency and an empty first column', ',sku,name_ar,price,received\n,A-1,قطن,EGP 1250,1200.00', 2],
  ['tabs and an empty cell', 'sku\tbrand\tname_ar\tprice_egp\treceived\nA-1\t\tقطن\t1250 LE\t+1200', 2],
] as const)('a file with %s reads as a clean one', ([, text, row]) => {
  expect(readSheet(text)).toEqual({ rows: [{ row, cells: CELLS }], problems: [] });
});

test.for([
  ['sku,price_egp\nA,1.250', 'Row 2, column price_egp: “1.250” is not a price'],
  ['sku,price_egp\nA,$12', 'Row 2, column price_egp: “$12” is not a price'],
  ['sku,price_egp,\nA,1,250.00', 'Row 2: “250.00” is under no column'],
  ['sku,received\n\nA,-3', 'Row 3, column received: “-3” is not a whole number'],
  ['sku,received\nA,2.5', 'Row 2, column received: “2.5” is not a whole number'],
  ['sku,active\nA,maybe', 'Row 2, column active: “maybe” is neither'],
  ['sku,name_ar\nA,??? (50)', 'Row 2, column name_ar: Letters were lost'],
  ['sku,name_ar\nA,مقاس ?', 'Row 2, column name_ar: Letters were lost'],
  ['sku;price_egp\nA;0,500', 'is not a price'],
  ['sku,price_egp\nA,12جنيه50', 'is not a price'],
  ['sku,variant\nA,01-Feb', 'Row 2, column variant: The spreadsheet turned this into a date'],
  ['sku,price_egp\n6.22123E+12,5', 'Row 2, column sku: The spreadsheet turned this into a date'],
  ['"sku,price_egp"\n"A,5"', 'Each whole row is in one cell'],
  ['sku,brand\nA,#N/A', 'Row 2, column brand: The cell holds the spreadsheet error'],
  ['sku,brand\nA,a\u0001b', 'Row 2, column brand: The text must be'],
  ['sku,brand\nA,x\nB,"y\nC,z', 'Row 3: A quotation mark is not closed'],
  ['sku,price_egp\n,5', 'Row 2, column sku: The SKU is missing'],
  ['sku,price,price_egp\nA,1,2', 'Row 1, column price_egp: The header has this column twice'],
  ['sku,cost\nA,1', 'Say what each column holds'],
  ['sku,price_egp\n', 'has no rows'],
  ['%PDF-1.7\n\0\0', 'neither an .xlsx workbook nor a CSV table'],
  ['sku,price\nA,5\n\nsku,received\nB,24', 'Row 4: Another table begins here'],
  ['الصنف,السعر\nقطن,5\nالصنف,الكمية\nشاش,24', 'Row 3: Another table begins here'],
  ['Item,Price,Item,Price\nMirror,5,Probe,6', 'The header has this column twice'],
  ['sku;price\nA;97,75\nB;216,675', 'Row 3, column price_egp: Row 2 has a comma before its decimals'],
  ['sku,price,received\nA,"97,5","1,200"', 'Row 2, column received: Row 2 has a comma before'],
  ['sku,price,received\nA,1,050', 'Row 2, column price_egp: “1,050” may be one price or two cells'],
  ['sku,brand,price\nA,3M,5\nB,",6\nC,",7', 'Row 3, column brand: A lone quotation mark'],
  ['sku,price,notes\nA,5,x\nB,6,"\nC,7,"', 'Row 3: A lone quotation mark'],
  ['name,brand,price\nA,3M,5\n",GC,6\nC,",7', 'Row 3, column name: A lone quotation mark'],
  ['name,brand,size,price\nA,3M,S,5\nB,",",6', 'Row 3, column brand: A lone quotation mark'],
  ['name,price\n"Tray 5,100\nTray 6",200', 'Row 2, column name: A lone quotation mark'],
  ['Item,Price\n,5', 'Row 2: The name is missing'],
  [`sku,price${',x'.repeat(500_000)}\nA,1`, 'more than 200 columns'],
  [`sku,price\nA,1${','.repeat(5_000_000)}`, 'more than 200 columns'],
  [`sku,price_egp\n${'A,1\n'.repeat(50_001)}`, 'more than 50000 rows'],
] as const)('a faulty file names its cause (%#)', ([text, message]) => {
  expect(firstProblem(text)).toContain(message);
});

test('pasted spaces and line breaks do not make a name differ', () => {
  const [row] = readSheet('sku,name_en\nA-1,"Cotton\u00a0 rolls\r\nlarge"').rows;
  expect(row?.cells.name_en).toBe('Cotton rolls large');
});

test('text that a spreadsheet would run or rewrite is guarded, and comes back exactly', () => {
  const risky = [
    '=1+1',
    '+20',
    '-5',
    '@A1',
    '1/2',
    '.014',
    '0042',
    '6221234567890',
    '2.50',
    '1E5',
    '01-Feb',
    'Why ?',
    "'quoted",
  ];
  expect(risky.map(guardCell)).toEqual(risky.map((text) => `'${text}`));
  const safe = ['A3.5', '25 mm', '6.5', '10%', 'قطن', 'Why?'];
  expect(safe.map(guardCell)).toEqual(safe);
  const texts = fc.string({ unit: fc.constantFrom(..."'=-0.1/a? ") });
  fc.assert(fc.property(texts, (text) => unguardCell(guardCell(text)) === text));
});

test('a price whose comma was left unquoted is refused, not read as its thousands', () => {
  const { rows, problems } = readSheet('sku,price_egp,received\nA,1,250.00\nB,1,250,\nC,95,250');

  expect(problems).toMatchObject([2, 3].map((row) => ({ kind: 'split_price', row, column: 'price_egp' })));
  expect(rows).toMatchObject([{ cells: { sku: 'C', received: 250 } }]);
});

test.for([
  ['Item,Brand,Price,Qty', 'name,brand,price_egp,stock'],
  ['م,اسم الصنف,الماركة,المقاس,السعر (ج.م),الكمية', ',name,brand,variant,price_egp,stock'],
  ['Code,Description,Cost,Price in L.E.', 'sku,name,,price_egp'],
  ['Product,Category,Size,Shade,Unit Price', 'name,category,variant,variant,price_egp'],
  ['Internal Reference,Name,Sales Price,Cost,Quantity On Hand', 'sku,name,price_egp,,stock'],
  ['SKU,Name,In stock?,Stock,Sale price,Regular price', 'sku,name,,stock,,price_egp'],
] as const)('the headings %s are recognised', ([header, columns]) => {
  const row = header.split(',').map(() => 'Some text');
  expect(arrange([readCsv(Buffer.from(`${header}\n${row.join()}`))], {}).layout.columns.join()).toBe(columns);
});

test('“item” and “product” are codes in an export, and names in a shop’s own list', () => {
  expect(readSheet('sku,item\nA,lab-coat').rows[0]?.cells).toEqual({ sku: 'A', item: 'lab-coat' });
  expect(readSheet('sku,item,price\nA,Lab coat,5').rows[0]?.cells.name).toBe('Lab coat');
});

test('ditto marks and merged cells stand for the row above, and a total is no item', () => {
  const { rows, problems } = readSheet(
    'Item,Brand,Size,Price\nCoat,Misr,S,5\n,,M,6\nCap,"""",,〃\n-----,,,\nTotal,,,17',
  );

  expect(problems).toEqual([]);
  expect(rows.map(({ cells }) => cells)).toEqual([
    { name: 'Coat', brand: 'Misr', variant: 'S', price_egp: 500 },
    { name: 'Coat', brand: 'Misr', variant: 'M', price_egp: 600 },
    { name: 'Cap', brand: 'Misr', price_egp: 600 },
  ]);
});
