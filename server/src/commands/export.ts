import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { exportProducts } from '../admin/csv/export';
import { typedPath } from './typed-path';
import { withDatabase } from './with-database';

export const exportCommand = new Command('export')
  .description('write every product as CSV')
  .argument('[file]', 'where to write it; standard output if absent', typedPath)
  .action(async (file?: string) => {
    const csv = await withDatabase(({ db }) => exportProducts(db));
    if (!file) return void process.stdout.write(csv);
    await writeFile(file, csv);
    console.log(`The products are in ${file}.`);
  });
