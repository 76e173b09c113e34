import { join } from 'node:path';
import { replaceData, withBackup, writeBackup } from '../src/backups/backups';
import type { TestBranch } from './branch';

/** Backs the branch up. The function returned puts that backup back under the running server. */
export async function restorePoint({ context }: TestBranch): Promise<() => Promise<void>> {
  const folder = context.settings.DATA_DIR;
  const file = join(folder, 'backup.sqlite');
  await writeBackup(context.db, file);
  return () => withBackup(file, folder, (backup) => replaceData(context, backup));
}
