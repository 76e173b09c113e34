import type { ListColumn } from '@dental/core/api/price-lists';
import type { Cell } from 'write-excel-file/node';
import type { Db } from '../../db/tables';
import { EXPORTED, exportedRows, isNumeric } from './export';
import { wouldBeMisread } from './guard';
import { readStoredCatalog } from './stored';

/** Excel's format for text, under which an edited 1/2 doesn't become a date. */
const AS_TYPED = '@';

function cellOf(text: string, column: ListColumn): Cell {
  if (text === '') return null;
  if (isNumeric(column))
    return { type: Number, value: Number(text), format: column === 'stock' ? '0' : '0.00' };
  // A workbook never runs text as a formula, so only what the import would misread needs a guard.
  return { type: String, value: wouldBeMisread(text) ? `'${text}` : text, format: AS_TYPED };
}

export async function exportWorkbook(db: Db): Promise<Buffer> {
  // Loaded late, since the server itself never needs it.
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const header = EXPORTED.map((value): Cell => ({ value, fontWeight: 'bold' }));
  const rows = [header, ...exportedRows(await readStoredCatalog(db), cellOf)];
  const columns = EXPORTED.map((column) => ({ width: column.startsWith('name') ? 44 : 16 }));
  return writeXlsxFile(rows, { sheet: 'Products', columns, stickyRowsCount: 1 }).toBuffer();
}
