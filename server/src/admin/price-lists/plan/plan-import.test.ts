import { groupBy } from '@dental/core/group-by';
import { expect, test } from 'vitest';
import { readCsv } from '../read/csv';
import { arrange } from '../read/layout';
import { foldParents } from '../read/parents';
import { readRows } from '../read/rows';
import { CatalogIndex } from './catalog-index';
import { planImport } from './plan-import';

function planOf(csv: string) {
  const { tables, layout } = arrange([readCsv(Buffer.from(csv))], {});
  const { rows, problems } = readRows(tables, layout.columns);
  const plan = planImport(foldParents(rows), new CatalogIndex({ shelves: [], products: [], variants: [] }));
  expect([...problems, ...plan.problems]).toEqual([]);
  return plan;
}

/** Each product as "name: size, size". */
function productsOf(csv: string, language: 'nameEn' | 'nameAr' = 'nameEn'): string[] {
  const { products, variants } = planOf(csv).writes;
  const byCode = groupBy(variants, ({ productCode }) => productCode);
  return products.map(
    (product) =>
      `${product[language]}: ${byCode
        .get(product.code)
        ?.map(({ label }) => label)
        .join(', ')}`,
  );
}

const listOf = (names: readonly string[]) => ['Item;Price', ...names.map((name) => `${name};100`)].join('\n');

test.for([
  [['Nitrile gloves size M', 'Nitrile Gloves - L'], ['Nitrile gloves: M, L']],
  [['Z250 composite A2 (4g)', 'Z250 composite a3.5 (4g)'], ['Z250 composite (4g): A2, A3.5']],
  [['Z250 composite A1/A2/A3'], ['Z250 composite: A1, A2, A3']],
  [['Scrub suit (S, M, L)'], ['Scrub suit: S, M, L']],
  [['K-file #15,20,25'], ['K-file: #15, #20, #25']],
  [['K-file 15 25mm', 'K-file 20 25mm'], ['K-file: 15 25 mm, 20 25 mm']],
  [['Patient bibs (100PCS)', 'Patient bibs 400pcs'], ['Patient bibs: 100 pcs, 400 pcs']],
  [['EDTA gel 7Gr', 'EDTA gel 14 gms'], ['EDTA gel: 7 g, 14 g']],
  [['K-file #15-40'], ['K-file: #15-40']],
  [['NiTi archwire 16x22 upper', 'NiTi archwire 16x22 lower'], ['NiTi archwire: 16x22 upper, 16x22 lower']],
  [['Gracey curette 11/12', 'Gracey curette 13/14'], ['Gracey curette: 11/12, 13/14']],
  [
    ['Sterilization roll 5 cm (200m)', 'Sterilization roll 10cm (200m)'],
    ['Sterilization roll (200m): 5 cm, 10 cm'],
  ],
  [['Flow composite (Syringe2gX2)'], ['Flow composite: Syringe 2 g x 2']],
  [['Cotton rolls (500pcs)'], ['Cotton rolls (500pcs): ']],
  [['Composite kit A1, A2, A3'], ['Composite kit: A1 A2 A3']],
  [
    ['Ultrasonic scaler A2', 'Ultrasonic scaler C2'],
    ['Ultrasonic scaler A2: ', 'Ultrasonic scaler C2: '],
  ],
  [
    ['Micromotor 204', 'Micromotor 207'],
    ['Micromotor 204: ', 'Micromotor 207: '],
  ],
  [
    ['Endo box', 'Endo box large'],
    ['Endo box: ', 'Endo box large: '],
  ],
] as const)('%s are sorted into products and sizes', ([names, products]) => {
  expect(productsOf(listOf(names))).toEqual(products);
});

test('Arabic names keep their wording, and their sizes are stored as either language can show them', () => {
  const csv = listOf(['جوانتي نيتريل مقاس صغير', 'جوانتي نيتريل مقاس كبير', 'كحول ٥٠٠ مل']);
  expect(productsOf(csv, 'nameAr')).toEqual(['جوانتي نيتريل: Small, Large', 'كحول: 500 ml']);
});

test('a name that is written out in both languages becomes two', () => {
  expect(planOf(listOf(['Sealing machine ماكينة لحام'])).writes.products).toMatchObject([
    { nameEn: 'Sealing machine', nameAr: 'ماكينة لحام' },
  ]);
});

test('a heading in the name column is named and heads its rows, but a lone item stays an item', () => {
  const plan = planOf(`Item,Price
Endodontics,
K-file 25,90
قسم الحشوات,
Z250 composite,700
--- Offers ---,
Ultradent,
Zorblax,5
Mouth mirror,
Alginate,
Round diamond bur,20
2. Gloves,
Quuxomat,200`);

  expect(plan.entries.get('section_heading')?.map(({ row }) => row)).toEqual([2, 4, 6, 7, 12]);
  expect(plan.entries.get('no_price')?.map(({ nameEn }) => nameEn)).toEqual(['Mouth mirror', 'Alginate']);
  expect(plan.writes.products.at(-1)).toMatchObject({ nameEn: 'Quuxomat', shelf: 'gloves' });
});

test('one quantity for listed sizes is shared among them, and named', () => {
  const plan = planOf('Item,Size,Price,Qty\nLab coat,"S, M, L",300,10');

  expect(plan.writes.receipts.map(({ units }) => units)).toEqual([4, 3, 3]);
  expect(plan.entries.get('units_shared')).toHaveLength(3);
});

test('a price that may be the thousands of the next cell is held back and asked about', () => {
  const plan = planOf('Item,Price,Qty\nComposite,1,250\nMirror,300,5\nNeedle,6,200\nProbe,400,2');

  expect(plan.entries.get('tenfold_price')).toMatchObject([{ row: 2 }]);
  expect(plan.writes.variants.map(({ price }) => price)).toEqual([0, 30_000, 600, 40_000]);
});

test('a product with a row of its own and rows for its variations is one product', () => {
  const csv = `ID,Type,SKU,Name,Published,Description,Stock,Regular price,Parent,Attribute 1 value(s)
7,variable,,Lab coat,1,"<p>Cotton &amp; linen</p>",,,,"S, M"
8,variation,C-S,Lab coat - S,1,,-2,300,id:7,S
9,variation,,Lab coat - M,0,,4,320,id:7,M`;

  expect(planOf(csv).writes).toMatchObject({
    products: [{ nameEn: 'Lab coat', descriptionEn: 'Cotton & linen', active: 1 }],
    variants: [
      { sku: 'C-S', label: 'S', price: 30_000, active: 1 },
      { label: 'M', price: 32_000, active: 0 },
    ],
    receipts: [{ units: 0 }, { units: 4 }],
  });
});

test('rows that share a handle are one product, and one that only adds a picture is skipped', () => {
  const csv = `Handle,Title,Vendor,Option1 Value,Option2 Value,Variant SKU,Variant Price,Image Src
gloves,Nitrile gloves,Nile,Blue,S,,200,a.jpg
gloves,,,Blue,M,,200,
gloves,,,,,,,b.jpg
mirror,Mouth mirror,Nile,Default Title,,,20,`;

  expect(productsOf(csv)).toEqual(['Nitrile gloves: Blue S, Blue M', 'Mouth mirror: ']);
});

test('products that share an item of the shop’s own are still each other’s other brands', () => {
  const csv =
    'sku,item,shelf,name_en,name_ar,price_egp\nA,widget,gloves,Widget 9000,زورك,5\nB,widget,gloves,Gizmo 77,بليب,6';
  expect(planOf(csv).writes.otherBrands).toEqual([['A', 'B']]);
});
