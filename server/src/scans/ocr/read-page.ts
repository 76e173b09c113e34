import { ReadingFailed } from '../list-reader';
import { decodePhoto, findInk } from './ink';
import { findLayout, type Layout } from './layout';
import type { Mark } from './marks';
import { findNumerals } from './numerals';
import { boxAround, middleOf, widthOf } from './raster';
import { quarterTurn } from './straighten';
import { loadModel, toStrip, type Model } from './tesseract';
import { inReadingOrder, isArabic, joinLoneAlefs, meanConfidence, mergeReadings, type Word } from './words';

export interface TextRow {
  /** How far down the page it is, in letter heights. */
  depth: number;
  /** From left to right, each with its words in reading order. */
  cells: Word[][];
}

export interface Page {
  rows: TextRow[];
  /** The height of a tall letter, in the pixels that words are placed in. */
  unit: number;
  /** It has more rows than are read. */
  isCutShort: boolean;
}

const SURE = 80;
const LEGIBLE = 55;
const MOST_ROWS = 80;
const MOST_CELLS = 10;

let models: Promise<[Model, Model]> | undefined;

async function readCell({ page, unit }: Layout, cell: Mark[]): Promise<Word[]> {
  const [english, arabic] = await (models ??= Promise.all([loadModel('eng'), loadModel('ara')]));
  const numerals = findNumerals(page, cell, unit);
  const rest = cell.filter((mark) => !numerals.some((numeral) => numeral.marks.includes(mark)));
  const numbers = numerals.map(({ text, confidence, left, right }) => ({ text, confidence, left, right }));
  if (rest.length === 0 && numbers.every((number) => number.confidence >= SURE)) return numbers;

  const whole = await toStrip(page, cell, unit);
  const asEnglish = await english(whole);
  if (asEnglish.length > 0 && asEnglish.every((word) => word.confidence >= SURE) && numerals.length === 0)
    return asEnglish;
  if (rest.length === 0)
    return /^\d+$/.test(asEnglish[0]?.text ?? '') && meanConfidence(asEnglish) >= SURE ? asEnglish : numbers;
  if (widthOf(boxAround(cell)) < 1.8 * unit && !/\d/.test(asEnglish[0]?.text ?? '')) {
    const asNumber = await english(whole, { isRaw: true, onlyThese: '0123456789' });
    if (asNumber.length > 0) return asNumber;
  }

  const strip = numerals.length > 0 ? await toStrip(page, rest, unit) : whole;
  const [asArabic, restAsEnglish] = await Promise.all([
    arabic(strip),
    strip === whole ? asEnglish : english(strip),
  ]);
  const isUnread = asArabic.length + restAsEnglish.length === 0;
  const words = isUnread ? await arabic(strip, { isRaw: true }) : mergeReadings(restAsEnglish, asArabic);
  // In an English line, what looks like ١ or ٥ is an l or an o, unless it numbers the line.
  const isEnglish = !words.some(isArabic) && !numerals.some(({ text }) => /[-.]$/.test(text));
  return isEnglish ? asEnglish : joinLoneAlefs(inReadingOrder([...words, ...numbers]));
}

function rowReader(layout: Layout): (row: Mark[][]) => Promise<TextRow> {
  const read = new Map<Mark[][], TextRow>();
  return async (row) => {
    if (!read.has(row)) {
      const cells: Word[][] = [];
      for (const cell of row) cells.push(await readCell(layout, cell));
      const depth = middleOf(boxAround(row.flat())) / layout.unit;
      read.set(row, { depth, cells: cells.filter((words) => words.length > 0) });
    }
    return read.get(row)!;
  };
}

/** The text of a photo, row by row. A page that lies on its side or its head is turned until it reads. */
export async function readPage(photo: Uint8Array): Promise<Page> {
  let ink = findInk(await decodePhoto(photo));
  for (let turns = 0; ink && turns < 4; turns++, ink = quarterTurn(ink)) {
    const layout = findLayout(ink);
    const written = layout.rows.filter((row) => row.length <= MOST_CELLS);
    const rows = written.slice(0, MOST_ROWS);
    const readRow = rowReader(layout);
    const sample: Word[] = [];
    for (const row of rows.toSorted((a, b) => b.flat().length - a.flat().length).slice(0, 4))
      sample.push(...(await readRow(row)).cells.flat());
    if (meanConfidence(sample.filter((word) => word.text.length > 2)) < LEGIBLE) continue;

    const text: TextRow[] = [];
    for (const row of rows) text.push(await readRow(row));
    const isCutShort = written.length > MOST_ROWS;
    return { rows: text.filter((row) => row.cells.length > 0), unit: layout.unit, isCutShort };
  }
  throw new ReadingFailed('no_text');
}
