import fc from 'fast-check';
import { expect, test } from 'vitest';
import { QUANTITY_FORMS } from './forms';
import { parseListLine, readQuantity } from './list-line';

test.for(QUANTITY_FORMS)('$example is read by its own form, and by none before it', (form) => {
  expect(QUANTITY_FORMS.find((earlier) => readQuantity(form.example, earlier))).toBe(form);
});

test.for<[string, string, number]>([
  ['1- Lacron wax carver', 'Lacron wax carver', 1],
  ['2 - College tweezers', 'College tweezers', 1],
  ['iv. Finger spreaders 3 packs', 'Finger spreaders', 3],
  ['c. Two spoon excavators', 'spoon excavators', 2],
  ['3. gutta percha 25 taper 4 - 2 boxes', 'gutta percha 25 taper 4', 2],
  ['• 2 boxes of gloves', 'gloves', 2],
  ['2 x cement spatula', 'cement spatula', 2],
  ['Mouth mirror no. 5 x2', 'Mouth mirror no. 5', 2],
  ['surgical blades no 15 x 10', 'surgical blades no 15', 10],
  ['Inverted cone bur #35 (x3)', 'Inverted cone bur #35', 3],
  ['Wax knife (2)', 'Wax knife', 2],
  ['Probe qty: 4', 'Probe', 4],
  ['٣) شمع تقويم ١٠ علب', 'شمع تقويم', 10],
  ['عدد ٢ مراية كشف', 'مراية كشف', 2],
  ['ثلاثة سباتيولا', 'سباتيولا', 3],
  ['gloves x 2 boxes', 'gloves', 2],
  ['mirror 4 x 2', 'mirror 4', 2],
  ['gloves,3', 'gloves', 3],
  ['a dozen probes', 'probes', 12],
  ['علبتين كمبوزيت A2', 'كمبوزيت A2', 2],
])('"%s" is %s, %i times', ([line, text, qty]) => {
  expect(parseListLine(line)).toMatchObject({ text, qty, isQtyDoubtful: false });
});

test.for([
  'k file #15',
  'k file 25 mm',
  'k file 25',
  'composite A2',
  '3-0 silk suture',
  '3M Z250',
  '3 way syringe tips',
  '5 ml syringe',
  '330 bur',
  'gauze 5 x 5',
  'gauze 2x2',
  'k files 15, 20',
  'niti 16x22',
  'niti .016 x .022',
  'napkins (500 pcs)',
  'mirror size 4 box',
])('"%s" has no quantity', (line) => {
  expect(parseListLine(line)).toMatchObject({ text: line, qty: 1, isQtyDoubtful: false });
});

test.for<[string, number]>([
  ['25 k file', 25],
  ['1,5 packs gauze', 2],
  ['شاش ١٫٥ علبة', 2],
  ['gauze x0', 1],
  ['٢ كيلو جبس', 2],
  ['k files 6 pcs', 6],
  ['gloves 500 boxes', 99],
  ['gloves x 150', 99],
])('the quantity of "%s" is doubtful', ([line, qty]) => {
  expect(parseListLine(line)).toMatchObject({ qty, isQtyDoubtful: true });
});

test('any text gives a quantity that a cart accepts', () => {
  const piece = fc.oneof(
    fc.constantFrom('x', ' ', 'boxes', 'عدد', '(', ')', '-', 'file'),
    fc.nat(999).map(String),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(parseListLine(pieces.join('')).qty).toSatisfy(
        (qty: number) => Number.isInteger(qty) && qty >= 1 && qty <= 99,
      );
    }),
  );
});
