import { z } from 'zod';
import { TEXT_LIMITS } from './admin';
import { amount, byUuid, numberInUrl, text, uuid } from './fields';
import type { RouteTable } from './route';

export const LIST_LIMITS = { megabytes: 20, unpackedMegabytes: 60, rows: 50_000, columns: 200 } as const;
export const ENTRIES_IN_A_PAGE = 50;

/** What a column can hold, in the order in which a manager is offered them. */
export const listColumn = z.enum([
  'name',
  'price_egp',
  'stock',
  'brand',
  'variant',
  'category',
  'sku',
  'received',
  'name_en',
  'name_ar',
  'description',
  'description_en',
  'description_ar',
  'active',
  'product_active',
  'product',
  'parent',
  'shelf',
  'item',
  'search_terms',
  'personal_size',
  'stamp',
]);
export type ListColumn = z.output<typeof listColumn>;

/** Each holds a change back. Yes makes the change, and no leaves the catalog as it is. */
export const questionSort = z.enum([
  'tenfold_price',
  'repeated_delivery',
  'similar_item',
  'edited_in_both',
  'edited_since_export',
]);
export type QuestionSort = z.output<typeof questionSort>;

/** The file doesn't touch these edits, so they stand unless the manager says yes. */
export const OPTIONAL_QUESTION: QuestionSort = 'edited_since_export';

/** In the order in which a preview lists them. */
export const entrySort = z.enum([
  ...questionSort.options,
  'no_price',
  'two_prices',
  'repeated_row',
  'section_heading',
  'units_shared',
  'stock_ignored',
  'doubtful_kind',
  'unknown_kind',
  'switched_off',
  'switched_on',
  'renamed',
  'new_price',
  'units_received',
  'other_change',
  'new_item',
]);
export type EntrySort = z.output<typeof entrySort>;

const kindChoice = z.object({ code: z.string(), nameEn: z.string(), nameAr: z.string() });

const previewEntry = z.object({
  id: z.string().describe('Unique in its group. The key of a question’s answer, or of a kind’s mend'),
  row: z.int().describe('As a spreadsheet numbers it'),
  sheet: z.string().optional().describe('Where several sheets of a workbook are read'),
  sku: z.string(),
  nameEn: z.string(),
  nameAr: z.string(),
  label: z.string(),
  priceEgp: amount.nullable().describe('What it will cost; null while it has no price'),
  units: z.int().optional().describe('Added to stock, or held back'),
  change: z.object({ column: listColumn, from: z.string(), to: z.string() }).optional(),
  kinds: z
    .array(kindChoice)
    .optional()
    .describe('The likeliest first; for a doubtful kind, that is the guess'),
  note: z.string().optional().describe('The question or the cause, in the caller’s language'),
});
export type PreviewEntry = z.output<typeof previewEntry>;

const entryGroup = z.object({
  sort: entrySort,
  title: z.string().describe('In the caller’s language'),
  count: z.int(),
  entries: z.array(previewEntry).describe(`The first ${ENTRIES_IN_A_PAGE}`),
});
export type EntryGroup = z.output<typeof entryGroup>;

const importReport = z.object({
  rows: z.int(),
  newProducts: z.int(),
  newVariants: z.int(),
  changedProducts: z.int(),
  changedVariants: z.int(),
  unitsAdded: z.int(),
  stockIgnored: z.int().describe('Known items whose `stock` cell differs from their stock'),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
  changeCount: z.int(),
  changes: z
    .array(z.object({ sku: z.string(), column: z.string(), from: z.string(), to: z.string() }))
    .describe('The first few; a new SKU is a change of `sku`, and a delivery one of `on_hand`'),
  groups: z
    .array(entryGroup)
    .describe('Those that have entries. A held-back change is only under its question'),
});
export type ImportReport = z.output<typeof importReport>;

/** Also the details of the refusals `invalid_csv` and `unanswered_questions`. */
export const importProblems = z.object({
  problemCount: z.int(),
  problems: z.array(
    z.object({ row: z.int().optional(), column: z.string().optional(), message: z.string() }),
  ),
});
export type ImportProblems = z.output<typeof importProblems>;

const columns = z.array(listColumn.nullable()).max(LIST_LIMITS.columns);

const listLayout = z.object({
  sheets: z.array(z.string()).describe('Of a workbook; empty for CSV'),
  sheet: z.string().optional(),
  headings: z.array(z.string()).describe('One for each column; all empty if the file has no header'),
  samples: z.array(z.array(z.string())).describe('The first few rows'),
  columns: columns.describe('What each column is read as; null if it is ignored'),
});
export type ListLayout = z.output<typeof listLayout>;

const importPreview = importProblems.extend({
  id: uuid,
  status: z.enum(['needs_columns', 'faulty', 'ready']),
  layout: listLayout,
  report: importReport.nullable().describe('Null unless ready'),
  stamp: z.string().describe('Stands for everything that the report lists'),
});
export type ImportPreview = z.output<typeof importPreview>;

const layoutChoice = z.object({
  sheet: text(TEXT_LIMITS.short).optional(),
  columns: columns.optional().describe('Several `variant` columns are joined; any other is used once'),
});
export type LayoutChoice = z.output<typeof layoutChoice>;

const entryId = text(TEXT_LIMITS.name);

const importDecisions = z.object({
  answers: z
    .partialRecord(
      questionSort,
      z.object({ all: z.boolean().optional(), each: z.record(entryId, z.boolean()).optional() }),
    )
    .optional()
    .describe('`each` is by entry id, and `all` answers the rest of the group'),
  kinds: z
    .record(entryId, text(TEXT_LIMITS.code))
    .optional()
    .describe('A kind’s code by entry id; empty for none'),
});
export type ImportDecisions = z.output<typeof importDecisions>;

export const priceListRoutes = {
  'GET /admin/export': {
    summary: 'Every variant, as CSV or as a workbook',
    access: 'manager',
    query: z.object({ format: z.enum(['csv', 'xlsx']).optional() }),
  },
  'POST /admin/import': {
    summary: `Apply a CSV or .xlsx list of up to ${LIST_LIMITS.megabytes} MB at once, whole or not at all`,
    access: 'manager',
    query: z.object({ dryRun: z.stringbool().optional().describe('Only report what would change') }),
    upload: 'file',
    response: importReport,
    refuses: ['invalid_csv', 'unanswered_questions', 'preview_outdated'],
  },
  'POST /admin/imports': {
    summary: 'Preview a list, which is kept for a day. The catalog is not changed',
    access: 'manager',
    upload: 'file',
    response: importPreview,
    refuses: ['invalid_csv'],
  },
  'PUT /admin/imports/:id': {
    summary: 'Preview it again, against the catalog as it is now and with the columns or sheet chosen',
    access: 'manager',
    params: byUuid,
    body: layoutChoice,
    response: importPreview,
    refuses: ['invalid_csv'],
  },
  'GET /admin/imports/:id/entries': {
    summary: `A page of ${ENTRIES_IN_A_PAGE} entries from one group of a preview`,
    access: 'manager',
    params: byUuid,
    query: z.object({ sort: entrySort, page: numberInUrl(z.int().min(0).max(100_000)).describe('From 0') }),
    response: z.object({ entries: z.array(previewEntry) }),
  },
  'POST /admin/imports/:id/save': {
    summary: 'Apply what was previewed, once however often it is sent',
    access: 'manager',
    params: byUuid,
    body: importDecisions.extend({ stamp: text(TEXT_LIMITS.short) }),
    response: importReport,
    refuses: ['invalid_csv', 'unanswered_questions', 'preview_outdated'],
  },
} satisfies RouteTable;
