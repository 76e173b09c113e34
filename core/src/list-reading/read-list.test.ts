import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Product } from '../api/catalog';
import { openCatalog } from '../catalog/catalog';
import { LANGUAGES } from '../language';
import { MAX_LINES } from '../orders/lines';
import { isTooLong, readList } from './read-list';
import { confirmedLines, startReview } from './review';
import { toSharedText } from './shared-text';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

type Wording = { nameEn: string; nameAr: string; brand: string; label: string; sku: string };

function catalogOf(wordings: Wording[]) {
  const products = wordings.map(({ label, sku, ...names }, at): Product => ({
    ...names,
    id: at + 1,
    categoryId: 1,
    item: '',
    kindDoubtful: false,
    descriptionAr: '',
    descriptionEn: '',
    searchTerms: [],
    imageUrls: [],
    personalSize: false,
    active: true,
    related: {},
    variants: [{ id: at + 1, sku: `${sku}-${at}`, label, priceEgp: '10.00', active: true }],
  }));
  return openCatalog({ version: 1, categories: [], kinds: [], products, kits: [] });
}

/** Pieces that the reader gives a meaning to, among any other characters. */
const awkward = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      ...[
        'gloves',
        'mirror',
        'شاش',
        'Item',
        'Qty',
        'No.',
        'الصنف',
        'total',
        'boxes',
        'عدد',
        'and',
        'و',
        'A2',
        'x',
        '×',
      ],
      ...[
        ' ',
        ' ',
        '\n',
        '\r\n',
        '\t',
        ',',
        ';',
        '|',
        '"',
        '*',
        '_',
        '(',
        ')',
        ' [',
        ']',
        ':',
        '-',
        '.',
        '٣',
        '1️⃣',
        '✅',
      ],
      ...['[10/01, 20:01] Mona: ', '\u200f', 'اإل'],
    ),
    fc.nat(120).map(String),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 25,
});
const wording = fc.record({ nameEn: awkward, nameAr: awkward, brand: awkward, label: awkward, sku: awkward });
const SHOP = catalogOf(
  ['Latex gloves', 'Mouth mirror', 'Gauze'].map((nameEn) => ({
    nameEn,
    nameAr: 'شاش',
    brand: '',
    label: 'A2',
    sku: 'S',
  })),
);

test('shared lines paste back exactly, whatever their names, and also out of a chat', async () => {
  const items = fc.array(fc.tuple(wording, fc.integer({ min: 1, max: 99 })), { minLength: 1, maxLength: 8 });
  const chat = fc.constantFrom('', '[10/01/2027, 20:01:12] Mona: ');
  await fc.assert(
    fc.asyncProperty(
      items,
      awkward,
      fc.constantFrom(...LANGUAGES),
      chat,
      async (wanted, title, language, prefix) => {
        const catalog = catalogOf(wanted.map(([words]) => words));
        const lines = wanted.map(([, qty], at) => ({ variantId: at + 1, qty }));
        const reading = await readList(prefix + toSharedText(catalog, title, lines, language), catalog);
        expect(confirmedLines(startReview(catalog, reading, {}))).toEqual(lines);
        expect(reading.lines).toHaveLength(lines.length);
      },
    ),
  );
});

test('the fullest cart can be shared and pasted back, and one more line is too many', () => {
  const text = toSharedText(SHOP, 'Cart', Array(MAX_LINES).fill({ variantId: 1, qty: 1 }), 'en');
  expect([isTooLong(text), isTooLong(`${text}\nGauze`)]).toEqual([false, true]);
});

test('any text is read into quantities that a cart accepts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(awkward), async (rows) => {
      const { lines, setAside } = await readList(rows.join('\n'), SHOP);
      const isUsable = ({ qty }: { qty: number }) => Number.isInteger(qty) && qty >= 1 && qty <= 99;
      expect([...lines, ...setAside].filter((line) => !isUsable(line))).toEqual([]);
    }),
  );
});

test('no row is dropped unseen, whatever stands round it', async () => {
  await fc.assert(
    fc.asyncProperty(awkward, awkward, async (before, after) => {
      const { lines, setAside } = await readList(`${before}\nMouth mirror x2\n${after}`, SHOP);
      expect([...lines, ...setAside].map((line) => line.rawText).join()).toContain('Mouth mirror');
    }),
  );
});

test.for(['1', ' ', '(', '*a ', 'a,', '1,', '"', '\t', 'و', 'A2 and ', 'x2 ', 'please '])(
  'the longest text of nothing but "%s" comes to an end',
  async (piece) => {
    const text = `Item,Qty\n${`a${piece.repeat(1990 / piece.length)}b\n`.repeat(70)}`;
    expect(isTooLong(text)).toBe(false);
    expect((await readList(text, SHOP)).lines.length).toBeLessThanOrEqual(MAX_LINES);
  },
);

test('a size that the only variant does not state is doubtful', async () => {
  const shop = catalogOf([{ nameEn: 'Composite', nameAr: '', brand: '', label: '', sku: 'C' }]);
  const { lines } = await readList('Composite A2\nComposite x2', shop);
  expect(lines.map((line) => [line.matchedVariantId, line.confidence >= 0.6])).toEqual([
    [1, false],
    [1, true],
  ]);
});
