import { describe, expect, test } from 'vitest';
import type { Category, Product } from '../api/catalog';
import { openCatalog } from '../catalog/catalog';
import { likelyPayments, workOutCash } from './cash';
import { kitCoverage } from './coverage';
import { matchName, nameWords } from './names';
import { parseScannedCode } from './scanned-code';
import { byShelf } from './shelves';

test.for([
  ['ac3 d-fh', 'AC3DFH'],
  ['\u0650}٣][أ', 'AC3DFH'],
  ['لإإآ’4\u0652', 'TYNM4X'],
  ['شؤ3يبا', 'AC3DFH'],
  ['https://example.com', null],
] as const)('the scanned text %s is the code %s', ([text, code]) => {
  expect(parseScannedCode(text)).toBe(code);
});

test.for([
  ['احمد', 'أَحْمَد', 'spelling'],
  ['فاطمه', 'فاطمة', 'spelling'],
  ['عبدالله', 'عبد الله', 'spelling'],
  ['abd el-rahman', 'Abdelrahman', 'spelling'],
  ['moh', 'Test Mohamed', 'spelling'],
  ['Muhammad', 'Mohamed', 'sound'],
  ['mostafa', 'مصطفى', 'sound'],
  ['خالد', 'Khaled', 'sound'],
  ['Sarah', 'سارة', 'sound'],
  ['sherif', 'شريف', 'sound'],
  ['El Sayed', 'السيد', 'sound'],
  ['sayed', 'Al-Sayed', 'spelling'],
  ['Salaheldin', 'صلاح الدين', 'sound'],
  ['mohamed', 'محمود', null],
  ['Ali', 'علاء', null],
  ['ahmed', 'محمد', null],
  ['ali', 'Laila', null],
  ['?', 'Test', null],
] as const)('"%s" matches "%s" by %s', ([typed, name, by]) => {
  expect(matchName(nameWords(typed), name)).toBe(by);
});

test.for(
  Object.entries({
    Ali: 'علي',
    Aya: 'آية',
    Yara: 'يارا',
    Mai: 'مي',
    Doaa: 'دعاء',
    Alaa: 'علاء',
    Wael: 'وائل',
    Yehia: 'يحيى',
    Haitham: 'هيثم',
    Fathy: 'فتحي',
  }),
)('%s and %s find each other', ([latin, arabic]) => {
  expect([matchName(nameWords(latin), arabic), matchName(nameWords(arabic), latin)]).toEqual([
    'sound',
    'sound',
  ]);
});

describe('cash', () => {
  const form = { handed: '', kept: null, note: '' };

  test('500 for a total of 430 gives 70 back and keeps 430', () => {
    expect(workOutCash(430_00, { ...form, handed: '٥٠٠' })).toEqual({ kept: 430_00, change: 70_00 });
    expect(likelyPayments(430_00)).toEqual([450_00, 500_00, 600_00]);
  });

  test('no sum is offered that would hand a whole note back', () => {
    expect(likelyPayments(25_00)).toEqual([50_00, 100_00, 200_00]);
  });

  test('too little, nonsense and an unexplained difference are each named', () => {
    expect(workOutCash(430_00, { ...form, handed: '400' }).problem).toBe('tooLittle');
    expect(workOutCash(430_00, { ...form, handed: '4x' }).problem).toBe('badHanded');
    expect(workOutCash(430_00, { ...form, kept: '425', note: ' ' }).problem).toBe('noteNeeded');
    expect(workOutCash(430_00, { handed: '500', kept: '425', note: 'No coins' })).toMatchObject({
      change: 75_00,
    });
  });
});

describe('with a catalog', () => {
  const category = (id: number, parentId: number | null, sort: number) =>
    ({ id, parentId, sort }) as Category;
  const product = (id: number, categoryId: number, active = true) =>
    ({ id, categoryId, active, variants: [{ id, priceEgp: '1.00', active: true }] }) as Product;
  const catalog = openCatalog({
    kinds: [],
    version: 1,
    kits: [],
    categories: [
      category(1, null, 20),
      category(2, null, 10),
      category(3, 1, 10),
      category(4, 2, 30),
      category(5, 2, 20),
    ],
    products: [product(1, 3), product(2, 4), product(3, 5), product(4, 5, false)],
  });

  test('lines come by group, shelf and SKU, with unknown ones last', () => {
    const lines = [99, 1, 2, 4, 3].map((variantId) => ({ variantId, sku: `S${variantId}` }));
    const walk = byShelf(catalog, lines).map((shelf) => shelf.lines.map((line) => line.variantId));
    expect(walk).toEqual([[3, 4], [2], [1], [99]]);
  });

  test('the scarcest item sets the number of kits, and a discontinued one does not', () => {
    const items = [1, 2, 4].map((variantId) => ({ variantId, qty: variantId }));
    const kit = { id: 1, studyYear: 1, titleAr: '', titleEn: '', active: true, items };
    const coverage = kitCoverage(catalog, kit, (variantId) => (variantId === 4 ? 0 : 7));
    expect(coverage).toMatchObject({ wholeKits: 3, items: [{ offer: { variant: { id: 2 } } }, { kits: 7 }] });
  });
});
