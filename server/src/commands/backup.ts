import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { backupName, holdsData, writeBackup } from '../backups/backups';
import { SQLITE_FILE } from '../db/open';
import { readSettings } from '../settings';
import { progressPrinter } from './progress';
import { typedPath } from './typed-path';
import { withDatabase } from './with-database';

export const backupCommand = new Command('backup')
  .description('write everything, photographs included, to one file; safe while the server runs')
  .argument('[file]', 'by default, a dated file in BACKUP_DIR', typedPath)
  .action(async (file: string | undefined) => {
    const { DATABASE_URL, DATA_DIR, BACKUP_DIR } = readSettings(process.env);
    // A nightly job with the wrong settings must fail, not back up a new and empty database.
    if (!DATABASE_URL && !existsSync(join(DATA_DIR, SQLITE_FILE)))
      throw new Error(`There is no database in ${DATA_DIR}. Check DATA_DIR and DATABASE_URL.`);
    const target = file ?? backupName(BACKUP_DIR, 'branch', Date.now());
    await withDatabase(async ({ db }) => {
      if (!(await holdsData(db))) throw new Error('The database is empty. Check DATA_DIR and DATABASE_URL.');
      await writeBackup(db, target, progressPrinter());
    });
    console.log(`Backed up to ${target}`);
  });
