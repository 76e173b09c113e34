import { expect, test } from 'vitest';
import type { Variant } from '../api/catalog';
import { variantAlong, variantAxes } from './variant-axes';

function variants(labels: string[]): Variant[] {
  return labels.map((label, index) => ({
    id: index + 1,
    sku: `S${index}`,
    label,
    priceEgp: '1.00',
    active: true,
  }));
}

const SIZES = ['#10', '#15', '#20', '#25', '#30', '#35'];
const LENGTHS = ['21 mm', '25 mm', '31 mm'];
const FILES = variants([
  ...SIZES.flatMap((size) => LENGTHS.map((length) => `${size} ${length}`)),
  '#40 25 mm',
]);

test('file labels are cut into sizes and lengths', () => {
  expect(variantAxes(FILES)?.values).toEqual([[...SIZES, '#40'], LENGTHS]);
});

test('a new size keeps the length if that pair is sold, and otherwise takes one that is', () => {
  const axes = variantAxes(FILES)!;
  const from10By31 = (size: string) => FILES.find(({ id }) => id === variantAlong(axes, 3, 0, size))?.label;
  expect(['#25', '#40'].map(from10By31)).toEqual(['#25 31 mm', '#40 25 mm']);
});

test('labels that are one choice, or that repeat, stay whole', () => {
  expect(variantAxes(variants(Array.from({ length: 28 }, (_, tooth) => `Tooth ${tooth}`)))).toBeNull();
  expect(variantAxes([...FILES, { ...FILES[0], id: 99 }])).toBeNull();
});
