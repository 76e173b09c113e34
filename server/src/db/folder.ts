import { mkdirSync } from 'node:fs';

/** Makes the folder if need be, for its owner alone. `advice` says how to choose another. */
export function makePrivateFolder(folder: string, advice: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot use ${folder} as a folder (${code}). ${advice}`, { cause });
  }
}
