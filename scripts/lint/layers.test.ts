import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function refusesImport(filePath: string, from: string): Promise<boolean> {
  const [result] = await eslint.lintText(`export type { Anything } from '${from}';\n`, { filePath });
  return result!.messages.some(({ ruleId }) => ruleId?.includes('no-restricted-'));
}

test.for([
  ['server/src/db/new.ts', '../orders/view', true],
  ['server/src/stock/new.ts', '../branch/details', true],
  ['server/src/context.ts', './catalog/cache', true],
  ['server/src/orders/new.ts', '../stock/ledger', false],
  ['mobile/components/cart/new.ts', '@/components/catalog/ShopBand', true],
  ['mobile/components/cards/new.ts', '@/data/cart', true],
  ['mobile/data/new.ts', '@/components/ui/Text', true],
  ['mobile/components/cart/new.ts', '@/components/ui/Text', false],
  ['core/src/new.ts', '../../server/src/hash', true],
] as const)('lint on %s importing %s fails: %s', async ([file, from, fails]) => {
  expect(await refusesImport(file, from)).toBe(fails);
});
