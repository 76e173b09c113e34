import { MAX_CSV_ROWS } from '@dental/core/api/admin';
import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { columnOf } from './columns';
import { InvalidCsv } from './problems';

const SEPARATORS = [',', ';', '\t', '|', '؛'];
const MOST_LINES_ABOVE_HEADER = 50;
const LONGEST_HEADER = 2000;
const SAMPLE_BYTES = 16_384;

/** chardet tells single-byte code pages apart poorly in a short file, and the shop's is the Arabic one. */
export function decode(bytes: Buffer): string {
  // chardet takes seconds over a large file, and plain ASCII tells it nothing.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  const unicode = analyse(sample).find(({ name }) => /^UTF-(8|16)/.test(name));
  return iconv.decode(bytes, unicode?.name ?? 'windows-1256');
}

/** The header is the first line with a `sku` cell, which also tells the separator. */
function findHeader(text: string): { start: number; row: number; delimiter: string } {
  let [start, row] = [0, 1];
  for (const line of text.split('\n', MOST_LINES_ABOVE_HEADER)) {
    const delimiter = SEPARATORS.find((separator) => {
      const headings = line.slice(0, LONGEST_HEADER).split(separator);
      return headings.length > 1 && headings.some((heading) => columnOf(heading) === 'sku');
    });
    if (delimiter) return { start, row, delimiter };
    start += line.length + 1;
    // Excel obeys a "sep=;" line, and doesn't show it as a row.
    if (!/^"?sep=/i.test(line)) row += 1;
  }
  throw new InvalidCsv([{ kind: 'no_header' }]);
}

export interface Records {
  headings: string[];
  headerRow: number;
  /** Every row under the header, empty ones too, so that each keeps its number. */
  records: string[][];
}

export function splitRecords(file: string): Records {
  const text = file.replace(/\r\n?/g, '\n');
  const { start, row: headerRow, delimiter } = findHeader(text);
  try {
    const [headings = [], ...records] = parse(text.slice(start), {
      delimiter,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      to: MAX_CSV_ROWS + 2,
    });
    if (records.length > MAX_CSV_ROWS) throw new InvalidCsv([{ kind: 'too_many_rows', limit: MAX_CSV_ROWS }]);
    return { headings, headerRow, records };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InvalidCsv([{ kind: 'open_quote', row: headerRow + Number(error.records) }]);
  }
}
