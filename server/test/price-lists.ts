import type { EntrySort, ImportReport, PreviewEntry } from '@dental/core/api/price-lists';
import { parse } from 'csv-parse/sync';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';
import { openBranch, type TestBranch } from './branch';
import { uploadOf } from './uploads';

/** A live shop that has no products yet. */
export function openEmptyShop(): Promise<TestBranch> {
  return openBranch({ NODE_ENV: 'production' });
}

export function workbookOf(sheets: Record<string, SheetData>): Promise<Buffer> {
  return writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

export async function importing(branch: TestBranch, file: string | Buffer): Promise<ImportReport> {
  return (await branch.manager()).call('POST /admin/import', uploadOf('file', file));
}

export async function exported(branch: TestBranch, format: 'csv' | 'xlsx' = 'csv'): Promise<Buffer> {
  const answer = await (await branch.manager()).send('GET /admin/export', { query: { format } });
  return Buffer.from(await answer.arrayBuffer());
}

export function rowsOf(csv: string | Buffer): Record<string, string>[] {
  return parse(csv, { columns: true, bom: true });
}

export function entriesOf(report: ImportReport | null, sort: EntrySort): PreviewEntry[] {
  return report?.groups.find((group) => group.sort === sort)?.entries ?? [];
}
