import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_CSV_MEGABYTES, MEGABYTE, type ImportReport } from '@dental/core/api/admin';
import { LANGUAGES, type Language } from '@dental/core/language';
import { Command, Option } from 'commander';
import { importFile } from '../admin/csv/import';
import { InvalidCsv, quoteCell } from '../admin/csv/problems';
import { loadStarterIfEmpty } from '../admin/starter';
import { change } from '../db/change';
import { refusal } from '../http/refusal';
import { typedPath } from './typed-path';
import { withDatabase } from './with-database';

interface ImportOptions {
  starter?: boolean;
  dryRun?: boolean;
  language: Language;
}

function summaryOf(report: ImportReport): string[] {
  const lines = [
    `Rows read: ${report.rows}`,
    `Products: ${report.newProducts} new, ${report.changedProducts} changed`,
    `Variants: ${report.newVariants} new, ${report.changedVariants} changed`,
    `Units added to stock: ${report.unitsAdded}`,
  ];
  if (report.stockIgnored > 0)
    lines.push(`Known SKUs whose stock cell was ignored: ${report.stockIgnored} (add units with "received")`);
  if (report.ignoredColumns.length > 0)
    lines.push(`Unknown columns, ignored: ${report.ignoredColumns.join(', ')}`);
  return lines;
}

function changesOf({ changes, changeCount }: ImportReport): string[] {
  const lines = changes.map(({ sku, column, from, to }) =>
    column === 'sku'
      ? `${quoteCell(sku)}: new`
      : `${quoteCell(sku)} ${column}: ${quoteCell(from)} -> ${quoteCell(to)}`,
  );
  return changeCount > lines.length ? [...lines, `… and ${changeCount - lines.length} more`] : lines;
}

function listProblems(error: InvalidCsv, language: Language): Error {
  const { problems, problemCount } = error.describedIn(language);
  const lines = [
    error.refusalIn(language).bodyIn(language).message,
    ...problems.slice(1).map(({ message }) => message),
  ];
  if (problemCount > problems.length) lines.push(`… +${problemCount - problems.length}`);
  return new Error(lines.join('\n'));
}

async function importStarter(): Promise<void> {
  const report = await withDatabase((context) => loadStarterIfEmpty(context, { withStock: false }));
  console.log(
    report ? summaryOf(report).join('\n') : 'The catalog already has products, so nothing was loaded.',
  );
}

async function importPath(path: string, { dryRun, language }: ImportOptions): Promise<void> {
  // One byte past the limit is enough to refuse a file, however large it is.
  const bytes = await buffer(createReadStream(path, { end: MAX_CSV_MEGABYTES * MEGABYTE }));
  if (bytes.length > MAX_CSV_MEGABYTES * MEGABYTE)
    throw new Error(refusal('file_too_large', { megabytes: MAX_CSV_MEGABYTES }).bodyIn(language).message);
  const report = await withDatabase((context) =>
    importFile(context.db, bytes, dryRun ? null : (work) => change(context, null, work)),
  ).catch((error: unknown) => {
    throw error instanceof InvalidCsv ? listProblems(error, language) : error;
  });
  console.log([...changesOf(report), ...summaryOf(report)].join('\n'));
  if (dryRun) console.log('This was a dry run: nothing was saved.');
}

export const importCommand = new Command('import')
  .description('apply a CSV of products, whole or not at all')
  .argument('[file]', 'CSV file with a sku column', typedPath)
  // Without `--` before it, npm takes this option for its own and passes it on as a variable.
  .addOption(new Option('--dry-run', 'only say what would change').env('npm_config_dry_run'))
  .addOption(new Option('--starter', 'load the starter catalog, with no stock').conflicts('dryRun'))
  .addOption(new Option('--language <language>', 'of error messages').choices(LANGUAGES).default('en'))
  .action((file: string | undefined, options: ImportOptions) => {
    if (Boolean(file) === Boolean(options.starter)) throw new Error('Give either a CSV file or --starter.');
    return file ? importPath(file, options) : importStarter();
  });
