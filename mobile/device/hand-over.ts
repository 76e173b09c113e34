import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHEET_FORMATS, type SheetFormat } from './sheet-formats';

/** Opens the share sheet, from which the file can be saved or sent. */
export async function handOverSheet(name: string, format: SheetFormat, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, `${name}.${format}`);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, SHEET_FORMATS[format]);
}
