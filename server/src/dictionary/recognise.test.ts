import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { missingName } from './names';
import { recogniseKind } from './recognise';

test.each([
  ['Straight Probe', 'probe'],
  ['Rubber dam stamp', 'dam-template'],
  ['saline', 'saline'],
  ['Occlufast', 'bite-silicone'],
  ['تروبيكالجين', 'alginate'],
  ['زيتا بلس طقم', 'c-silicone-kit'],
  ['handpice oil', 'handpiece-oil'],
  ['rubberdam sheet', 'dam-sheet'],
  ['جوانتي nitrile', 'nitrile-gloves'],
  ['tips for scaler', 'scaler-tip'],
  ['Bone caliber', 'bone-calliper'],
  ['bur holder', 'bur-stand'],
  ['elevator kit', 'elevator-set'],
  ['battery for light cure', 'device-battery'],
  ['Amelogen flow', 'flowable'],
  ['niti 16x22 lower', 'niti-rect'],
  ['Gloves latex powder free', 'latex-gloves'],
  ['Zorvex dental alginate', 'alginate'],
  ['G.P. solvent', 'gp-solvent'],
  ['endomotor wireless', 'endo-motor'],
  ['Filtek Z350 universal composite syringe', 'nanofilled-composite'],
  ['Langer curette', 'universal-curette'],
  ['butane torch', 'torch'],
  ['Fiber posts (10 pcs & 2 drills)', 'fibre-post'],
])('%s is surely %s', (name, code) => {
  expect(recogniseKind({ name })).toMatchObject({ kind: { code }, sure: true });
});

test.each([
  'curette holder',
  'burnisher kit',
  'car oil',
  'mirror hand',
  'plugger',
  'light cure 4g',
  'Qwertycem',
  'light cure and caries detector',
  'refill for apex locator',
  'Kramer',
])('a guess at %s is not called sure', (name) => expect(recogniseKind({ name }).sure).toBe(false));

test('a word that is nearly a trade name does not hide what the rest of a name says', () => {
  expect(recogniseKind({ name: 'Delite dental chair' }).kind?.code).toBe('dental-unit');
});

test('a name that fits several kinds offers the others, and the heading over it chooses among them', () => {
  const bare = recogniseKind({ name: 'polishing paste' });
  expect(bare.sure).toBe(false);
  expect([bare.kind, ...bare.alternatives].map((kind) => kind?.code)).toEqual(
    expect.arrayContaining(['prophy-paste', 'polishing-paste']),
  );
  expect(recogniseKind({ name: 'polishing paste', category: 'Prophylaxis paste' }).kind?.code).toBe(
    'prophy-paste',
  );
  expect(recogniseKind({ name: 'Zorvex 450', category: 'Alginate' })).toMatchObject({
    kind: { code: 'alginate' },
    sure: false,
  });
});

test.each(['', '???', '12345', 'Delivery fee', 'Widget 9000', 'x'.repeat(100_000)])(
  'what names nothing has no kind (%#)',
  (name) => {
    expect(recogniseKind({ name })).toMatchObject({ kind: null, sure: false });
  },
);

test('of a sloppy list 90% get the right kind, and at most 2% a wrong one called sure', () => {
  const list = readFileSync(new URL('sloppy-names.csv', import.meta.url));
  const rows = parse<{ name: string; kinds: string }>(list, { columns: true });
  const wrong = rows
    .map(({ name, kinds }) => ({ kinds, ...recogniseKind({ name }) }))
    .filter(({ kinds, kind }) => !kinds.split('|').includes(kind?.code ?? ''));
  expect(wrong.length / rows.length).toBeLessThanOrEqual(0.1);
  expect(wrong.filter(({ sure }) => sure).length / rows.length).toBeLessThanOrEqual(0.02);
});

test.each([
  ['ar', 'Zhermack Hydrogum 5', 'ألجينات Hydrogum 5'],
  ['ar', 'Pakistan Needle holder', 'ماسك إبر باكستاني'],
  ['ar', 'Maquira celluloid strips (50pcs)', 'شرائط سيلولويد Maquira (50 قطعة)'],
  ['ar', 'China Composite Polishing Kit 9pcs', 'طقم رابر تلميع كمبوزيت صيني (9 قطع)'],
  ['ar', 'Retainer box high quality (1pc)', 'علب ريتينر (قطعة واحدة)'],
  ['ar', 'iLED Max Light Cure', 'جهاز لايت كيور iLED Max'],
  ['ar', 'Hand Piece Oil Spray', 'سبراي زيت هاندبيس'],
  ['ar', 'Stainless Steel Sealing Machine', 'ماكينة لحام أكياس التعقيم ستانلس'],
  ['ar', 'Sleeves For Camera', 'أكياس عزل للأجهزة كاميرا'],
  ['en', 'رولات قطن ٥٠٠ قطعة', 'Cotton Rolls (500 pcs)'],
  ['en', 'جلاس لزق ميديسم', 'Medicem Glass Ionomer Luting Cement'],
  ['en', 'فايلات ماني', 'K-Files Mani'],
  ['en', 'صنف غريب', 'صنف غريب'],
] as const)('the missing %s name of %s is %s', (language, name, made) => {
  const listing = { name, brand: 'Zhermack' };
  expect(missingName(language, recogniseKind(listing).kind, listing)).toBe(made);
});
