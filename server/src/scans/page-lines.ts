import type { Row, WrittenLine } from '@dental/core/list-reading/rows';
import { toWrittenLines } from '@dental/core/list-reading/written-lines';
import { quantile } from './ocr/raster';
import type { Page, TextRow } from './ocr/read-page';
import { isArabic, meanConfidence, type Word } from './ocr/words';

type Span = Pick<Word, 'left' | 'right'>;

const LEGIBLE = 45;
const SURE_DIGITS = 60;
const NUMBERING = /^(\(?[\d٠-٩]{1,2}) ?[-.),](?![\d٠-٩]) ?|^[-.]([\d٠-٩]{1,2}) /;
/** What the models make of a bullet, which ends an English line of an Arabic list. */
const BULLET = /^(?:[^\p{L}\p{N}#(]+|[٠0eoه]) | [*•«»®©+.]$/u;
/** The edge of a chat's bubble. */
const EDGE = /^[il|] (?=[A-Z]\p{Ll})|[!|](?= |$)/gu;
/** Slips that the models often make in a shade or a quantity. What is mended is still doubtful. */
const SLIPS: [RegExp, string][] = [
  [/\b([A-D])[lI]\b/, '$11'],
  [/(?<=^| )([1-4])م(?= |$)/, 'A$1'],
  [/(?<=(?:composite|shade|زيت|لون).* )8([1-4])\b/i, 'B$1'],
  [/\b(\d)[lI](?= ?mm\b)/, '$11'],
  [/عدد 0$/, 'عدد ٥'],
  [/عدد لا$/, 'عدد ٧'],
  [/عدد ٠([١-٩])$/, 'عدد $1٠'],
  [/ x[lI]$/, ' x1'],
  [/ x[sS]$/, ' x5'],
  [/ x[1lI][oO]$/, ' x10'],
];
const UNREAD_QUANTITY = /(?:^| )(?:عدد|qty)(?: [^\d٠-٩]{0,2})?$| x[^\d\s]{0,2}(?<! xx?[sl])$/i;

function spanOf(words: Span[]): Span {
  return {
    left: Math.min(...words.map(({ left }) => left)),
    right: Math.max(...words.map(({ right }) => right)),
  };
}

const overlap = (a: Span, b: Span): boolean => a.left <= b.right && b.left <= a.right;

/** The stretches that the cells of a table fill, from left to right. Its fullest rows say where they are. */
function findColumns(rows: TextRow[]): Span[] {
  const columns: Span[] = [];
  const tabular = rows
    .filter(({ cells }) => cells.length > 1)
    .sort((a, b) => b.cells.length - a.cells.length);
  for (const span of tabular.flatMap(({ cells }) => cells.map(spanOf))) {
    const [met, ...others] = columns.filter((column) => overlap(column, span));
    if (!met) columns.push(span);
    else if (others.length === 0) Object.assign(met, spanOf([met, span]));
  }
  // A centred heading may miss the cells under it, but no row then fills both stretches.
  const fills = (row: TextRow, column: Span): boolean =>
    row.cells.some((cell) => overlap(spanOf(cell), column));
  const merged: Span[] = [];
  for (const column of columns.sort((a, b) => a.left - b.left)) {
    const before = merged.at(-1);
    if (!before || tabular.some((row) => fills(row, before) && fills(row, column))) merged.push(column);
    else before.right = column.right;
  }
  return merged;
}

function readCell(words: Word[]): { text: string; unsureWords: string[] } {
  const written = words
    .map(({ text }) => text)
    .join(' ')
    .replace(EDGE, '');
  const unmarked = written.replace(BULLET, '');
  const mended = SLIPS.reduce((text, [slip, right]) => text.replace(slip, right), unmarked);
  const sure = words.filter(({ confidence }) => confidence >= SURE_DIGITS).map(({ text }) => text);
  return {
    text: unmarked === written ? mended.replace(NUMBERING, '$1$2. ').trim() : `• ${mended}`,
    unsureWords: mended.split(' ').filter((word) => !sure.includes(word)),
  };
}

function toRows({ rows, unit }: Page): Row[] {
  const isRightToLeft = rows.filter((row) => row.cells.flat().some(isArabic)).length > rows.length / 3;
  const columns = isRightToLeft ? findColumns(rows).reverse() : findColumns(rows);
  const gaps = rows.map((row, at) => row.depth - (rows[at - 1]?.depth ?? -Infinity));
  const wideGap = 1.25 * quantile(gaps.slice(1), 0.3);
  const starts = rows.map(({ cells }) =>
    isRightToLeft ? -spanOf(cells.flat()).right : spanOf(cells.flat()).left,
  );
  const margin = quantile(starts, 0.25);

  return rows.map((row, at) => {
    const read = row.cells.map((words) => {
      const met = [...columns.keys()].filter((column) => overlap(columns[column]!, spanOf(words)));
      return { ...readCell(words), met };
    });
    // A title runs across the columns, or misses them all.
    const isTabular = read.length > 1 || (columns.length > 1 && read[0]?.met.length === 1);
    const inColumn = (_: Span, column: number): string =>
      read.flatMap(({ text, met }) => (met[0] === column ? text : [])).join(' ');
    const indent = (starts[at]! - margin) / unit;
    return {
      cells: isTabular ? columns.map(inColumn) : read.map(({ text }) => text),
      unsureWords: read.flatMap(({ unsureWords }) => unsureWords),
      isIndented: indent > 0.8 && indent < 4,
      followsGap: gaps[at]! > wideGap,
      standsOut: meanConfidence(row.cells.flat()) < LEGIBLE,
    };
  });
}

/** Hands a page's rows to the reader of lines that pasted text goes through too. */
export function linesOfPage(page: Page): WrittenLine[] {
  return toWrittenLines(toRows(page)).map((line, at, lines) => ({
    ...line,
    isQtyDoubtful: line.isQtyDoubtful || UNREAD_QUANTITY.test(line.rawText),
    isCutAfter: page.isCutShort && at === lines.length - 1,
  }));
}
