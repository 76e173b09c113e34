import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { exportCsv } from '../admin/price-lists/export';
import { typedPath } from './typed-path';
import { withDatabase } from './with-database';
import { exportWorkbook } from '../admin/price-lists/export-workbook';

export const exportCommand = new Command('export')
  .description('write every product as CSV, or as a workbook if the name ends in .xlsx')
  .argument('[file]', 'where to write it; standard output if absent', typedPath)
  .action(async (file?: string) => {
    const write = /\.xlsx$/i.test(file ?? '') ? exportWorkbook : exportCsv;
    const contents = await withDatabase<Buffer | string>(({ db }) => write(db));
    if (!file) return void process.stdout.write(contents);
    await writeFile(file, contents);
    console.log(`The products are in ${file}.`);
  });
