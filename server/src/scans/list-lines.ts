import { toLatinDigits } from '@dental/core/digits';
import { MAX_QTY } from '@dental/core/orders/lines';
import { parseListLine } from '@dental/core/quantities/list-line';
import type { ReadLine } from './list-reader';
import { quantile } from './ocr/raster';
import type { TextRow } from './ocr/read-page';
import { isArabic, meanConfidence, type Word } from './ocr/words';
import { soundsLikeRemark } from './remarks';
import { numberIn, splitColumns, takeBareNumbering, type SplitRow } from './table-columns';

interface Candidate extends ReadLine {
  depth: number;
  /** It has a bullet, a number in front, or a place in a table. */
  isMarked: boolean;
  hasQuantity: boolean;
}

const LEGIBLE = 45;
const SURE_DIGITS = 60;
const NUMBERING = /^\(?[\d٠-٩]{1,2} ?[-.),](?![\d٠-٩]) ?|^[-.][\d٠-٩]{1,2} /;
const BULLET = /^([^\p{L}\p{N}#(]+|[٠0eoه]) | [*•«»®©+.]$/u;
const UNREAD_QUANTITY = /(^| )(عدد|qty)( |$)| x\S{0,2}(?<! xx?[sl])$/i;
/** Slips that the models often make in a shade or a quantity. */
const SLIPS: [RegExp, string][] = [
  [/\b([A-D])[lI]\b/, '$11'],
  [/(?<=(?:composite|shade|زيت|لون).* )8([1-4])\b/i, 'B$1'],
  [/\b(\d)[lI](?= ?mm\b)/, '$11'],
  [/عدد 0$/, 'عدد ٥'],
  [/عدد لا$/, 'عدد ٧'],
  [/عدد ٠([١-٩])$/, 'عدد $1٠'],
  [/ x[lI]$/, ' x1'],
  [/ x[sS]$/, ' x5'],
  [/ x[1lI][oO]$/, ' x10'],
];

const textOf = (words: Word[]): string => words.map(({ text }) => text).join(' ');

function toCandidate(
  words: Word[],
  { quantity, isNumbered }: Omit<SplitRow, 'names'>,
  depth: number,
): Candidate {
  const written = textOf(words);
  const unmarked = written.replace(NUMBERING, '').replace(BULLET, '');
  const mended = SLIPS.reduce((text, [slip, right]) => text.replace(slip, right), unmarked);
  const line = { depth, isMarked: isNumbered || unmarked !== written, isTextDoubtful: mended !== unmarked };
  if (quantity) {
    const qty = numberIn(quantity) ?? 0;
    return {
      ...line,
      rawText: `${unmarked} × ${textOf(quantity)}`,
      query: mended,
      qty: Math.min(Math.max(qty, 1), MAX_QTY),
      isQtyDoubtful: qty < 1 || qty > MAX_QTY || meanConfidence(quantity) < SURE_DIGITS,
      isMarked: line.isMarked || qty > 0,
      hasQuantity: qty > 0,
    };
  }
  const { text: query, qty, isQtyDoubtful } = parseListLine(mended);
  const inQuery = toLatinDigits(query).split(' ');
  const counted = words.filter(
    ({ text }) =>
      /[\d٠-٩]/.test(text) && unmarked.split(' ').includes(text) && !inQuery.includes(toLatinDigits(text)),
  );
  return {
    ...line,
    rawText: unmarked,
    query,
    qty,
    isQtyDoubtful:
      isQtyDoubtful || UNREAD_QUANTITY.test(query) || counted.some((word) => word.confidence < SURE_DIGITS),
    hasQuantity: counted.length > 0,
  };
}

function toCandidates(rows: TextRow[]): Candidate[] {
  const isRightToLeft = rows.filter((row) => row.cells.flat().some(isArabic)).length > rows.length / 3;
  const split = takeBareNumbering(splitColumns(rows, isRightToLeft), isRightToLeft);
  const hasQuantityColumn = split.filter((row) => row.quantity).length > split.length / 2;
  return split.flatMap(({ names, ...row }, at) => {
    const { depth } = rows[at]!;
    const cells = isRightToLeft ? names.toReversed() : names;
    const each = cells.map((cell) => toCandidate(cell, { isNumbered: false }, depth));
    const isSideBySide =
      cells.length > 1 && !row.quantity && each.every((line) => line.isMarked || line.hasQuantity);
    if (isSideBySide) return each;
    const line = toCandidate(cells.flat(), row, depth);
    const isLegible = meanConfidence(cells.flat()) >= (line.hasQuantity && line.isMarked ? 0 : LEGIBLE);
    if (!isLegible || !/\p{L}{3}/u.test(line.rawText)) return [];
    return { ...line, isQtyDoubtful: line.isQtyDoubtful || (hasQuantityColumn && !line.hasQuantity) };
  });
}

/** The items among a page's rows, without its title, its table's heading and its closing remarks. */
export function toListLines(rows: TextRow[]): ReadLine[] {
  const lines = toCandidates(rows);
  const gaps = lines.map((line, at) => line.depth - (lines[at - 1]?.depth ?? -Infinity));
  const wideGap = 1.25 * quantile(gaps.slice(1), 0.3);
  const isMarkedList = lines.filter((line) => line.isMarked).length > lines.length / 2;
  const [firstMarked, lastMarked] = [
    lines.findIndex((line) => line.isMarked),
    lines.findLastIndex((line) => line.isMarked),
  ];

  return lines.flatMap(({ depth, isMarked, hasQuantity, ...line }, at): ReadLine[] => {
    // A table's heading can look like its first row.
    if (isMarked && (at > firstMarked || hasQuantity || !soundsLikeRemark(line.rawText))) return [line];
    if (soundsLikeRemark(line.rawText)) return hasQuantity ? [{ ...line, mayBeRemark: true }] : [];
    if (hasQuantity) return [line];
    const standsApart = gaps[at]! > wideGap && (gaps[at + 1] ?? Infinity) > wideGap;
    if (isMarkedList && standsApart && (at < firstMarked || at > lastMarked)) return [];
    return [{ ...line, mayBeRemark: isMarkedList || standsApart }];
  });
}
