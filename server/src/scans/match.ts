import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Product } from '@dental/core/api/catalog';
import { SURE_CONFIDENCE, type ScanLine } from '@dental/core/api/scans';
import type { Catalog } from '@dental/core/catalog/catalog';
import { searchEngineFor } from '@dental/core/search/engine';
import { parseListLine } from '@dental/core/quantities/list-line';
import type { StockLevels } from '../stock/levels';
import type { ReadLine } from './list-reader';

const DOUBTFUL = 0.5;

/** "Paper points - 25" names no other size, and 25 is one of that product's. */
function countMayBeSize({ rawText, qty }: ReadLine, product: Product | undefined): boolean {
  const { text, possibleSize } = parseListLine(rawText);
  if (!possibleSize || /[x×*]/i.test(possibleSize) || /\d/.test(text) || qty < 6) return false;
  return product?.variants.some(({ label }) => label.match(/\d+/)?.[0] === String(qty)) ?? false;
}

/** Gives each line its best product, preferring one in stock, and leaves out remarks that name none. */
export async function matchLines(
  lines: ReadLine[],
  catalog: Catalog,
  { stock }: StockLevels,
): Promise<ScanLine[]> {
  const stockOf = (variantId: number): number => stock[variantId] ?? 0;
  const matched: ScanLine[] = [];
  for (const line of lines) {
    await yieldToRequests();
    const { rawText, qty, query = parseListLine(rawText).text } = line;
    const [hit] = searchEngineFor(catalog).search(query, { limit: 1, stockOf });
    const certainty = hit?.confidence ?? 0;
    if (line.mayBeRemark && certainty < SURE_CONFIDENCE) continue;
    const isQtyDoubtful =
      line.isQtyDoubtful || countMayBeSize(line, hit && catalog.productById.get(hit.productId));
    const confidence = isQtyDoubtful || line.isTextDoubtful ? Math.min(certainty, DOUBTFUL) : certainty;
    matched.push({
      rawText,
      query,
      qty,
      isQtyDoubtful,
      matchedVariantId: hit?.variantId ?? null,
      confidence,
    });
  }
  return matched;
}
