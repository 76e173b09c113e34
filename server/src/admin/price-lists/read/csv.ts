import { LIST_LIMITS } from '@dental/core/api/price-lists';
import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { UnreadableList } from '../problems';
import { countHeadings } from './headings';
import { findStart, MOST_ROWS_ABOVE_HEADER, tableFrom, type Start, type Table } from './table';

/** Where two fit alike the earlier wins, since a comma is also found inside numbers and names. */
const SEPARATORS = ['\t', ';', '؛', ',', '|'];
const SAMPLE_BYTES = 16_384;
const LONGEST_ROW = 200_000;
const SEPARATOR_LINE = /^"?sep=.*\n/i;

/** chardet tells single-byte code pages apart poorly in a short file, and the shop's is the Arabic one. */
function decode(bytes: Buffer): string {
  // chardet takes seconds over a large file, and plain ASCII tells it nothing.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  const unicode = analyse(sample).find(({ name }) => /^UTF-(8|16)/.test(name));
  return iconv.decode(bytes, unicode?.name ?? 'windows-1256');
}

/** The separator that gives the most known headings or, failing those, splits the most lines. */
function findLayout(lines: string[]): Start & { separator: string } {
  const layouts = SEPARATORS.flatMap((separator) => {
    const rows = lines.map((line) =>
      line.split(separator, LIST_LIMITS.columns).map((cell) => cell.trim().replace(/^"|"$/g, '')),
    );
    const start = findStart(rows);
    if (!start) return [];
    const known = countHeadings(rows[start.index] ?? []);
    return { ...start, separator, known, split: rows.filter((cells) => cells.length > 1).length };
  });
  const [best] = layouts.sort((a, b) => b.known - a.known || b.split - a.split);
  if (!best || lines[best.index]?.includes('\0')) throw new UnreadableList({ kind: 'not_a_list' });
  return best;
}

function parseRecords(text: string, delimiter: string, firstRow: number): string[][] {
  const { rows, columns } = LIST_LIMITS;
  try {
    return parse(text, {
      delimiter,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      max_record_size: LONGEST_ROW,
      // Past this many cells, the rest of a row is one cell, which soon meets the limit above.
      ignore_last_delimiters: columns + 1,
      on_record: (record, { records }) => {
        if (record.length > columns) throw new UnreadableList({ kind: 'too_many_columns', limit: columns });
        if (records > rows + 1) throw new UnreadableList({ kind: 'too_many_rows', limit: rows });
        return record;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (Number(error.index) >= columns)
      throw new UnreadableList({ kind: 'too_many_columns', limit: columns });
    const kind = error.code === 'CSV_MAX_RECORD_SIZE' ? 'row_too_long' : 'open_quote';
    throw new UnreadableList({ kind, row: firstRow + Number(error.records) });
  }
}

export function readCsv(bytes: Buffer): Table {
  // Excel obeys a "sep=;" line, and doesn't show it as a row.
  const text = decode(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE, '');
  if (!text.trim()) throw new UnreadableList({ kind: 'no_rows' });
  const lines = text.split('\n', MOST_ROWS_ABOVE_HEADER);
  const { separator, ...start } = findLayout(lines);
  // A title is not parsed, since it may hold a quotation mark that is never closed.
  const offset = lines.slice(0, start.index).reduce((sum, line) => sum + line.length + 1, 0);
  const row = start.index + 1;
  const records = parseRecords(text.slice(offset), separator, row);
  if (records[0]?.length === 1) throw new UnreadableList({ kind: 'one_column', row });
  return { ...tableFrom(records, row, start), separator };
}
