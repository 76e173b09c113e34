import { Command } from 'commander';
import {
  backupName,
  holdsData,
  replaceData,
  withBackup,
  withoutServers,
  writeBackup,
} from '../backups/backups';
import { progressPrinter } from './progress';
import { typedPath } from './typed-path';
import { withDatabase } from './with-database';

export const restoreCommand = new Command('restore')
  .description('load a backup into the database that the settings name')
  .argument('<file>', 'a backup of either kind of database', typedPath)
  .option('--replace', 'replace what the database holds, after backing that up')
  .action((file: string, { replace }: { replace?: boolean }) =>
    withDatabase(async (context) => {
      const { db, settings, clock } = context;
      const onStep = progressPrinter();
      await withBackup(file, settings.DATA_DIR, async (backup) => {
        const isReplacing = await holdsData(db);
        if (isReplacing && !replace)
          throw new Error('The database already holds data. To replace it, add --replace.');
        await withoutServers(db, async () => {
          if (isReplacing) {
            const kept = backupName(settings.BACKUP_DIR, 'before-restore', clock());
            await writeBackup(db, kept, onStep);
            console.log(`What the database held until now is in ${kept}`);
          }
          await replaceData(context, backup, onStep);
        });
      });
      console.log(`Restored ${file}`);
    }),
  );
