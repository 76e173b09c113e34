import { MINUTE } from '@dental/core/duration';

/** Downloads the file. */
export async function handOverCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
