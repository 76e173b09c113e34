import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { holdsData, replaceData, withoutServers } from '../backups/backups';
import { openDatabase, openSqliteFile, SQLITE_FILE } from '../db/open';
import { readSettings } from '../settings';
import { noteMove } from '../db/moved';
import { progressPrinter } from './progress';

export const moveCommand = new Command('move-to-postgres')
  .description('copy the embedded database into an empty PostgreSQL database')
  .argument('[url]', 'postgres://…; by default, DATABASE_URL')
  .action(async (url = process.env.DATABASE_URL) => {
    const settings = readSettings({ ...process.env, DATABASE_URL: url });
    if (!settings.DATABASE_URL) throw new Error('Give the address of the PostgreSQL database.');
    const file = join(settings.DATA_DIR, SQLITE_FILE);
    if (!existsSync(file)) throw new Error(`There is no database in ${settings.DATA_DIR}. Check DATA_DIR.`);

    const db = await openDatabase(settings);
    try {
      if (await holdsData(db)) throw new Error('That database already holds data. Create an empty one.');
      const source = await openSqliteFile(file);
      const move = async (): Promise<void> => {
        await replaceData({ db, clock: Date.now }, source, progressPrinter());
        noteMove(settings.DATA_DIR, url);
      };
      await withoutServers(source, () => withoutServers(db, move)).finally(() => source.destroy());
    } finally {
      await db.destroy();
    }
    console.log(`Moved. Start the server with DATABASE_URL set and, once all is well, delete ${file}.`);
  });
