import { MEGABYTE } from '@dental/core/api/admin';
import { LIST_LIMITS } from '@dental/core/api/price-lists';
import { zipSync } from 'fflate';

import yauzl from 'yauzl';
import { UnreadableList } from '../problems';
import { findStart, MOST_ROWS_ABOVE_HEADER, tableFrom, textsOf, type Cell, type Table } from './table';

const MOST_PARTS = 1000;
/** Formatting can reach Excel's last row, and the reader makes every row up to the last that is named. */
const MOST_ROWS_NAMED = 2 * 1_048_576;
const PLACED_TAG = /<(?:\w+:)?(?:c|row)\s[^<]*/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]{0,3})(\d+)["']|\sr\s*=/g;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]{0,100}?\bt=)"e"/g;
const UNCALCULATED = /(<c r="\w+")(?: [st]="(?!str)\w+")*><f[^<>]*>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** yauzl stops at a part that is larger than it declares, so the declared sizes can be trusted. */
async function unpack(bytes: Buffer): Promise<Map<string, Buffer>> {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MOST_PARTS) throw new UnreadableList({ kind: 'not_a_list' });
  const entries: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) if (/\.xml(\.rels)?$/.test(entry.fileName)) entries.push(entry);
  const limit = LIST_LIMITS.unpackedMegabytes;
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > limit * MEGABYTE)
    throw new UnreadableList({ kind: 'too_large_unpacked', limit });
  const parts = new Map<string, Buffer>();
  for (const entry of entries) {
    const part = Buffer.alloc(entry.uncompressedSize);
    let filled = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry))
      filled += (chunk as Buffer).copy(part, filled);
    parts.set(entry.fileName, part);
  }
  return parts;
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader fills in every cell up to the farthest, so one far-off cell in a tiny file could take all memory. */
function measure(xml: string): { rowsUsed: number; rowsNamed: number } {
  let [rowsUsed, rowsNamed] = [0, 0];
  for (const [tag] of xml.matchAll(PLACED_TAG)) {
    const isEmpty = tag.trimEnd().endsWith('/>') && tag.indexOf('>') === tag.lastIndexOf('>');
    // An address that can't be read could be anywhere.
    for (const [, letters = '', row = Infinity] of tag.matchAll(ADDRESS)) {
      rowsNamed = Math.max(rowsNamed, Number(row));
      if (!letters || isEmpty) continue;
      rowsUsed = Math.max(rowsUsed, Number(row));
      if (columnNumber(letters) > LIST_LIMITS.columns)
        throw new UnreadableList({ kind: 'too_many_columns', limit: LIST_LIMITS.columns });
    }
  }
  return { rowsUsed, rowsNamed };
}

/** The reader takes an error, or a formula that was never calculated, for an empty cell. */
function withErrorsAsText(xml: string): string {
  return xml.replace(ERROR_TYPE, '$1"str"').replace(UNCALCULATED, '$1 t="str"><v>#N/A</v></c>');
}

/** A workbook of only what was checked against the limits. */
async function checkedCopy(bytes: Buffer): Promise<Buffer> {
  const parts = await unpack(bytes);
  let [used, named] = [0, 0];
  for (const [name, part] of parts) {
    if (!part.includes('sheetData')) continue;
    const xml = part.toString('latin1');
    const { rowsUsed, rowsNamed } = measure(xml);
    [used, named] = [used + rowsUsed, named + rowsNamed];
    if (used > LIST_LIMITS.rows + MOST_ROWS_ABOVE_HEADER || named > MOST_ROWS_NAMED)
      throw new UnreadableList({ kind: 'too_many_rows', limit: LIST_LIMITS.rows });
    const mended = withErrorsAsText(xml);
    if (mended !== xml) parts.set(name, Buffer.from(mended, 'latin1'));
  }
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
}

function cellOf(value: unknown): Cell {
  // Excel keeps 15 digits, and what follows them is the noise of a formula.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return value instanceof Date ? value.toLocaleDateString('en-GB', { timeZone: 'UTC' }) : String(value ?? '');
}

/** A table for each sheet that has one. */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  // Loaded late, since the server itself never needs it.
  const { default: readXlsxFile } = await import('read-excel-file/node');
  const sheets = await checkedCopy(bytes)
    .then((copy) => readXlsxFile(copy))
    .catch((error: unknown) => {
      throw error instanceof UnreadableList ? error : new UnreadableList({ kind: 'not_a_list' });
    });
  return sheets.flatMap(({ sheet, data }) => {
    // In place, since a large sheet would otherwise be held twice.
    for (const row of data) row.forEach((value, index) => (row[index] = cellOf(value)));
    const rows = data as Cell[][];
    const start = findStart(rows.slice(0, MOST_ROWS_ABOVE_HEADER).map(textsOf));
    return start ? { ...tableFrom(rows.slice(start.index), start.index + 1, start), sheet } : [];
  });
}
