import { MAX_LIST_CHARACTERS, type ListReading } from '../api/scans';
import type { Catalog } from '../catalog/catalog';
import { MAX_LINES } from '../orders/lines';
import { LineMatcher, type StockOf } from './match';
import { linesOf, toRows } from './pasted-text';
import type { WrittenLine } from './rows';
import { toWrittenLines } from './written-lines';

/** Room for a paragraph of a hundred items. */
const LONGEST_LINE = 2000;
/** Far more than a list of the most lines needs, so only text that is no list runs out. */
const MOST_SEARCHES = 8 * MAX_LINES;
/** Milliseconds of work between pauses, in which a server answers others and a phone draws. */
const LONGEST_TURN = 50;

export function countLines(text: string): number {
  return linesOf(text).filter((line) => line.trim() !== '').length;
}

export function isTooLong(text: string): boolean {
  return text.length > MAX_LIST_CHARACTERS || countLines(text) > MAX_LINES;
}

/** Gives each line its product, preferring one in stock, and sets headings and remarks aside. */
export async function matchLines(
  written: WrittenLine[],
  catalog: Catalog,
  stockOf?: StockOf,
): Promise<ListReading> {
  const matcher = new LineMatcher(catalog, stockOf);
  const reading: ListReading = {
    lines: [],
    setAside: [],
    isCutShort: written.some((line) => line.isCutAfter),
  };
  let turnStart = performance.now();
  for (const line of written) {
    if (performance.now() - turnStart > LONGEST_TURN) {
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = performance.now();
    }
    const { items, isRemark } = matcher.match(line);
    (isRemark ? reading.setAside : reading.lines).push(...items);
    if (reading.lines.length > MAX_LINES || matcher.searches > MOST_SEARCHES)
      return { ...reading, lines: reading.lines.slice(0, MAX_LINES), isCutShort: true };
  }
  return reading;
}

/** Reads a pasted list, which must not be `isTooLong`. */
export async function readList(text: string, catalog: Catalog, stockOf?: StockOf): Promise<ListReading> {
  const lines = linesOf(text);
  const rows = toRows(lines.map((line) => line.slice(0, LONGEST_LINE)));
  const reading = await matchLines(toWrittenLines(rows), catalog, stockOf);
  return {
    ...reading,
    isCutShort: reading.isCutShort || lines.some((line) => line.trimEnd().length > LONGEST_LINE),
  };
}
