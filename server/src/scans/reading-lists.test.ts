import type { Catalog } from '@dental/core/catalog/catalog';
import { readList } from '@dental/core/list-reading/read-list';
import { confirmedLines, needsSize, startReview, tagOf } from '@dental/core/list-reading/review';
import { beforeAll, expect, inject, test as anyDatabaseTest } from 'vitest';
import { labelledLists, score, summarise } from '../../../bench/lists/score';
import { withDatabase } from '../../../bench/support/branch';
import { currentCatalog } from '../catalog/cache';

// Only the starter catalog comes from a database, so once is enough.
const test = anyDatabaseTest.skipIf(inject('postgresUrl'));
let catalog: Catalog;
beforeAll(async () => {
  if (!inject('postgresUrl')) catalog = await withDatabase('SQLite', currentCatalog);
});

const offerOf = (line: { matchedVariantId: number | null }) =>
  catalog.offerByVariantId.get(line.matchedVariantId ?? 0);

/** Each line as its quantity and kind, and a "?" if it is tagged Check. */
async function read(text: string) {
  const { lines } = await readList(text, catalog);
  return lines
    .map((line) => `${line.qty} ${offerOf(line)?.product.item ?? '-'}${tagOf(line) === 'check' ? '?' : ''}`)
    .join(', ');
}

test.for([
  ['a chat', '[10/01, 20:01] Mona: Good morning\n[10/01, 20:02] Mona: *Alginate* x2 🙏', '2 alginate'],
  ['an exported chat', '1/10/27, 8:01\u202fPM - د. منى: ٣ علب الجينات', '3 alginate'],
  ['emoji for numbers', '1️⃣ Alginate\n2️⃣ Tweezers (3)', '1 alginate, 3 tweezers'],
  ['a heading and a total', 'Composite:\nAlginate x2 90 EGP\nTotal 180', '2 alginate'],
  ['a product that starts like a total', 'Total etch bond', '1 total-etch-bond'],
  [
    'a quantity column that counts up',
    'Qty\tItem\n1\tAlginate\n2\tTweezers\n3\tFloss',
    '1 alginate, 2 tweezers, 3 floss',
  ],
  ['a price column', 'Item;Price;Qty\nAlginate;45;2\nFloss;7;', '2 alginate, 1 floss?'],
  ['a tab inside a cell', 'Item,Qty\nDental\tfloss,2\nAlginate,3', '2 floss, 3 alginate'],
  ['columns without headings', '1\tAlginate\t5\t120.00\n2\tFloss\t2\t30.00', '5 alginate, 2 floss'],
  ['numbers that may be prices', 'Alginate\t45\nFloss\t30', '45 alginate?, 30 floss?'],
  [
    'a table from a PDF',
    'م الصنف الكمية السعر\n١ ماسك اإلبر ٢ ١٥٠\n٢ الجينات ٣ علب ٩٠',
    '2 needle-holder, 3 alginate',
  ],
  [
    'two lists side by side',
    'Item\tQty\tItem\tQty\nAlginate\t2\tFloss\t4\nTweezers\t3\t\t',
    '2 alginate, 3 tweezers, 4 floss',
  ],
  ['bare numbering', '1 Alginate\n2 Floss x5\n3 Tweezers', '1 alginate, 5 floss, 1 tweezers'],
  ['bare quantities', '3 Alginate\n2 Floss\n6 Tweezers', '3 alginate, 2 floss, 6 tweezers'],
  ['several items', 'alginate, 2 tweezers and floss', '1 alginate, 2 tweezers, 1 floss'],
  ['one item with "and"', 'mortar and pestle', '1 mortar'],
  ['an item that is not sold beside one that is', 'floss and stapler', '1 floss, 1 -'],
  ['two items or one', 'mirror and handle', '1 mirror?, 1 mirror-handle?'],
  ['a wrapped line', '1. College tweezers,\n   stainless steel x2\n2. Floss', '2 tweezers, 1 floss'],
  [
    'an item that only looks wrapped',
    '1. Tweezers\nalginate x2\n2. Floss',
    '1 tweezers, 2 alginate, 1 floss',
  ],
  [
    'a number at the end',
    'alginate 2\nmirror 4\nk file 15 3\nprobe 2',
    '2 alginate, 1 mirror, 3 k-file, 2 probe?',
  ],
  [
    'numbers in words',
    'twenty five lecron\nخمسة عشر ليكرون\n2 dozen floss\nمرايتين',
    '25 lecron, 15 lecron, 24 floss, 2 mirror',
  ],
  ['columns set with spaces', 'Alginate     2     120.00\nFloss        3     55.00', '2 alginate, 3 floss'],
  ['what is not wanted', 'no need for alginate\n2. ~Floss x2~\nTweezers', '1 tweezers'],
  ['a choice of sizes', 'latex gloves M or L', '1 latex-gloves?'],
  ['a fraction', '1,5 packs alginate', '2 alginate?'],
  [
    'a heading without a colon in a numbered list',
    'Alginate\n1. Floss\n2. Tweezers',
    '1 alginate?, 1 floss, 1 tweezers',
  ],
])('%s', async ([, text, items]) => {
  expect(await read(text!)).toBe(items);
});

test.for([
  ['composite A2 and A3', ['1 A2', '1 A3']],
  ['A2/A3 composite', ['1 A2', '1 A3']],
  ['composite A1 x2, A3,5 x4', ['2 A1', '4 A3.5']],
  ['k files 15, 20, 25 21mm x2 each', ['2 #15 21 mm', '2 #20 21 mm', '2 #25 21 mm']],
  ['K-file #15, 25mm', ['1 #15 25 mm']],
  ['Latex gloves:\nS x2\nL x3', ['2 S', '3 L']],
] as const)('the sizes of "%s"', async ([text, sizes]) => {
  const { lines } = await readList(text, catalog);
  expect(lines.map((line) => `${line.qty} ${offerOf(line)?.variant.label}`)).toEqual(sizes);
  expect(lines.map(tagOf)).not.toContain('check');
});

test('what is no item is set aside, and a list that gives too many lines says so', async () => {
  const { setAside } = await readList('Hello everyone\nEndodontics\nFloss\nThanks', catalog);
  expect(setAside.map((line) => line.rawText)).toEqual(['Hello everyone', 'Endodontics', 'Thanks']);
  const long = await readList('floss, alginate\n'.repeat(251), catalog);
  expect([long.lines.length, long.isCutShort]).toEqual([500, true]);
});

test('a size that matters is asked for, offered if remembered, and left to each wearer of a kit', async () => {
  const reading = await readList('Floss\nStapler\nLatex gloves x5', catalog);
  const asked = startReview(catalog, reading, {});
  expect(asked.map(tagOf)).toEqual(['check', 'notFound', 'sure']);
  expect([needsSize(asked[0]!), confirmedLines(asked).length]).toEqual([true, 1]);

  const offered = startReview(catalog, reading, { 'latex-gloves': 'L' })[0]!;
  expect([offerOf(offered)?.variant.label, needsSize(offered), offered.isConfirmed]).toEqual([
    'L',
    false,
    false,
  ]);
  expect(confirmedLines(startReview(catalog, reading, 'anyone'))).toHaveLength(2);
});

test('the tuning lists meet the aims', async () => {
  const outcomes = [];
  for (const { text, wanted } of labelledLists('sample-tuning'))
    outcomes.push(...score(catalog, wanted, await readList(text, catalog)).map(({ outcome }) => outcome));
  expect(summarise(outcomes)).toMatchObject({
    'Right, %': expect.toSatisfy((share) => share >= 95),
    'Wrong but Matched, %': expect.toSatisfy((share) => share <= 1),
    'Check for no cause, %': expect.toSatisfy((share) => share <= 15),
    'Set aside': 0,
    Lost: 0,
  });
});
