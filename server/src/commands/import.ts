import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@dental/core/api/admin';
import { LIST_LIMITS, listColumn, OPTIONAL_QUESTION, questionSort } from '@dental/core/api/price-lists';
import type {
  ImportDecisions,
  ImportProblems,
  ImportReport,
  LayoutChoice,
} from '@dental/core/api/price-lists';
import { LANGUAGES, type Language } from '@dental/core/language';
import { Command, InvalidArgumentError, Option } from 'commander';
import { readyOrRefused, saveList } from '../admin/price-lists/import';
import { refuseFaults } from '../admin/price-lists/refusals';
import { reportIn } from '../admin/price-lists/report';
import { studyList, type Study } from '../admin/price-lists/study';
import { loadStarterIfEmpty } from '../admin/starter';
import { change, type Records } from '../db/change';
import { refusal, Refusal } from '../http/refusal';
import { columnsHelp, furtherProblems, groupLines, totalsOf } from './import-report';
import { progressPrinter } from './progress';
import { typedPath } from './typed-path';
import { withDatabase } from './with-database';

interface ImportOptions extends LayoutChoice {
  starter?: boolean;
  dryRun?: boolean;
  all?: boolean;
  answer?: 'yes' | 'no';
  undoEdits?: boolean;
  language: Language;
}

const ENTRIES_PRINTED = 20;
const ANSWER_HELP = 'Mend these rows, or add --answer=yes or --answer=no. The app asks about each one.';

function parseColumns(typed: string): LayoutChoice['columns'] {
  return typed.split(',').map((cell) => {
    const name = cell.trim().replace(/^price$/, 'price_egp');
    if (name === '' || name === '-') return null;
    const column = listColumn.safeParse(name).data;
    if (!column) throw new InvalidArgumentError(`"${name}" is none of ${listColumn.options.join(', ')}.`);
    return column;
  });
}

function decisionsOf({ answer, undoEdits }: ImportOptions): ImportDecisions {
  const answers = questionSort.options.flatMap((sort) => {
    const all = sort === OPTIONAL_QUESTION ? undoEdits : answer && answer === 'yes';
    return all === undefined ? [] : [[sort, { all }] as const];
  });
  return { answers: Object.fromEntries(answers) };
}

function explained(error: Refusal, language: Language, help: string[] = []): Error {
  const further = 'problems' in error.details ? furtherProblems(error.details as ImportProblems) : [];
  const answerHelp = error.code === 'unanswered_questions' ? [ANSWER_HELP] : [];
  return new Error([error.bodyIn(language).message, ...further, ...answerHelp, ...help].join('\n'));
}

async function importBytes(context: Records, bytes: Buffer, options: ImportOptions): Promise<ImportReport> {
  const { sheet, columns, language } = options;
  const showProgress = progressPrinter();
  const request = {
    bytes,
    choice: { sheet, columns },
    decisions: decisionsOf(options),
    entriesListed: options.all ? Infinity : ENTRIES_PRINTED,
  };
  const study = async (): Promise<Study> => {
    const studied = await studyList(context.db, { ...request, now: context.clock() }, showProgress);
    if (studied.status !== 'needs_columns') return studied;
    throw explained(refuseFaults(studied.faults, language), language, columnsHelp(studied.layout));
  };
  if (options.dryRun) return reportIn(readyOrRefused(await study(), language).summary, language);
  return saveList({
    study,
    language,
    commit: (work) => {
      showProgress('Saving');
      return change(context, null, work);
    },
  });
}

async function importPath(path: string, options: ImportOptions): Promise<void> {
  const { language } = options;
  const { megabytes } = LIST_LIMITS;
  // One byte past the limit is enough to refuse a file, however large it is.
  const bytes = await buffer(createReadStream(path, { end: megabytes * MEGABYTE }));
  if (bytes.length > megabytes * MEGABYTE)
    throw explained(refusal('file_too_large', { megabytes }), language);
  const report = await withDatabase((context) => importBytes(context, bytes, options)).catch(
    (error: unknown) => {
      throw error instanceof Refusal ? explained(error, language) : error;
    },
  );
  console.log(
    [...report.groups.flatMap((group) => groupLines(group, language)), ...totalsOf(report)].join('\n'),
  );
  if (options.dryRun) console.log('This was a dry run: nothing was saved.');
}

async function importStarter(): Promise<void> {
  const report = await withDatabase((context) => loadStarterIfEmpty(context, { withStock: false }));
  console.log(
    report ? totalsOf(report).join('\n') : 'The catalog already has products, so nothing was loaded.',
  );
}

export const importCommand = new Command('import')
  .description('apply a price list, whole or not at all')
  .argument('[file]', 'an .xlsx or CSV file', typedPath)
  // Without `--` before it, npm takes this option for its own and passes it on as a variable.
  .addOption(new Option('--dry-run', 'only say what would change').env('npm_config_dry_run'))
  .option('--all', 'list every change, not only the first few of each sort')
  .option('--columns <names>', 'what the columns hold, in order, as in name,-,price,stock', parseColumns)
  .option('--sheet <name>', 'read this sheet of a workbook only')
  .addOption(new Option('--answer <answer>', 'to every question').choices(['yes', 'no']))
  .option('--undo-edits', 'let an export put back what was edited in the app since')
  .addOption(new Option('--starter', 'load the starter catalog, with no stock').conflicts('dryRun'))
  .addOption(new Option('--language <language>', 'of faults and questions').choices(LANGUAGES).default('en'))
  .action((file: string | undefined, options: ImportOptions) => {
    if (Boolean(file) === Boolean(options.starter)) throw new Error('Give either a file or --starter.');
    return file ? importPath(file, options) : importStarter();
  });
