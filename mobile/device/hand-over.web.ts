import { MINUTE } from '@dental/core/duration';
import { SHEET_FORMATS, type SheetFormat } from './sheet-formats';

/** Downloads the file. */
export async function handOverSheet(name: string, format: SheetFormat, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: SHEET_FORMATS[format].mimeType }));
  Object.assign(document.createElement('a'), { href, download: `${name}.${format}` }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
