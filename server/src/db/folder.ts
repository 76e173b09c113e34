import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const ENDING_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Makes the folder if need be, for its owner alone. `advice` says how to choose another. */
export function makePrivateFolder(folder: string, advice: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot use ${folder} as a folder (${code}). ${advice}`, { cause });
  }
}

/** The file will hold customers' data, so it is removed also when a signal ends the process. */
export async function withScratchFile(folder: string, work: (file: string) => Promise<void>): Promise<void> {
  const scratch = mkdtempSync(join(folder, '.partial-'));
  const remove = (): void => {
    rmSync(scratch, { recursive: true, force: true });
    for (const signal of ENDING_SIGNALS) process.off(signal, removeAndEnd);
  };
  const removeAndEnd = (signal: NodeJS.Signals): void => {
    remove();
    process.kill(process.pid, signal);
  };
  for (const signal of ENDING_SIGNALS) process.on(signal, removeAndEnd);
  await work(join(scratch, 'copy.sqlite')).finally(remove);
}
