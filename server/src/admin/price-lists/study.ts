import { createHash } from 'node:crypto';
import { ENTRIES_IN_A_PAGE, OPTIONAL_QUESTION, questionSort } from '@dental/core/api/price-lists';
import type { EntrySort, ImportDecisions, LayoutChoice, ListLayout } from '@dental/core/api/price-lists';
import { currentRevisions } from '../../db/revisions';
import type { Db } from '../../db/tables';
import { readCatalogIndex } from './plan/catalog-index';
import { answerTo, type Entry, type Plan, type Writes } from './plan/plan';
import { planImport } from './plan/plan-import';
import { faultsOf, MOST_LISTED, UnreadableList, type Faults } from './problems';
import { readCsv } from './read/csv';
import { arrange, type Arrangement } from './read/layout';
import { foldParents } from './read/parents';
import { readRows, type ListRows } from './read/rows';
import type { OnStep } from './steps';
import { isWorkbook, readWorkbook } from './read/workbook';
import { summaryOf, type Summary } from './report';

export interface Request {
  bytes: Buffer;
  choice: LayoutChoice;
  now: number;
  /** With these the answer has what to write. Without them it has the preview's pages. */
  decisions?: ImportDecisions;
  entriesListed?: number;
}

export interface Page {
  sort: EntrySort;
  page: number;
  /** JSON: Entry[] */
  entries: string;
}

export interface Ready {
  status: 'ready';
  layout: ListLayout;
  /** Of the preview, whatever was decided afterwards. */
  stamp: string;
  /** The state of the records that the plan was made against. */
  basis: string;
  summary: Summary;
  unanswered: { count: number; first: Entry[] };
  pages: Page[];
  writes?: Writes;
}

/** Plain data, since it may come from another process. */
export type Study =
  | Ready
  | { status: 'unreadable'; faults: Faults }
  | { status: 'needs_columns' | 'faulty'; faults: Faults; layout: ListLayout };

/** Changes whenever the catalog does, or a list brings a delivery. Sales don't change it. */
export async function basisOf(db: Db): Promise<string> {
  const { catalog } = await currentRevisions(db);
  const last = await db
    .selectFrom('listedDeliveries')
    .select(['id', 'at'])
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return [catalog, last?.id, last?.at].join();
}

/** Leaves out what may move while the preview is read without changing what it promises: stock, and made SKUs. */
function stampOf({ entries }: Plan): string {
  const hash = createHash('sha256');
  for (const [sort, group] of entries) {
    if (sort === 'stock_ignored') continue;
    for (const { id, nameEn, nameAr, label, priceEgp, units, change, kinds } of group)
      hash.update(JSON.stringify([sort, id, nameEn, nameAr, label, priceEgp, units, change, kinds]));
  }
  return hash.digest('base64url');
}

function pagesOf({ entries }: Plan): Page[] {
  return [...entries].flatMap(([sort, group]) =>
    Array.from({ length: Math.ceil(group.length / ENTRIES_IN_A_PAGE) }, (_, page) => ({
      sort,
      page,
      entries: JSON.stringify(group.slice(page * ENTRIES_IN_A_PAGE, (page + 1) * ENTRIES_IN_A_PAGE)),
    })),
  );
}

function unansweredIn({ entries }: Plan, decisions: ImportDecisions): Ready['unanswered'] {
  const open = questionSort.options
    .filter((sort) => sort !== OPTIONAL_QUESTION)
    .flatMap(
      (sort) => entries.get(sort)?.filter((entry) => answerTo(decisions, sort, entry) === undefined) ?? [],
    );
  return { count: open.length, first: open.slice(0, MOST_LISTED) };
}

/** Apart from the comparison, so that the file's cells can be let go of before that begins. */
async function readList(
  { bytes, choice }: Request,
  onStep?: OnStep,
): Promise<Omit<Arrangement, 'tables'> & ListRows> {
  const { tables, ...arranged } = arrange(
    isWorkbook(bytes) ? await readWorkbook(bytes) : [readCsv(bytes)],
    choice,
  );
  return {
    ...arranged,
    ...(arranged.problem ? { rows: [], problems: [] } : readRows(tables, arranged.layout.columns, onStep)),
  };
}

/** Reads a list and compares it with the catalog. It writes nothing. */
export async function studyList(db: Db, request: Request, onStep?: OnStep): Promise<Study> {
  const list = await readList(request, onStep).catch((error: unknown) => {
    if (error instanceof UnreadableList) return error;
    throw error;
  });
  if (list instanceof UnreadableList) return { status: 'unreadable', faults: faultsOf([list.problem]) };
  const { layout, ignoredColumns, ignoredSheets } = list;
  if (list.problem) return { status: 'needs_columns', layout, faults: faultsOf([list.problem]) };

  const { decisions } = request;
  const basis = await basisOf(db);
  const catalog = await readCatalogIndex(db, request.now);
  const rows = foldParents(list.rows);
  let plan = planImport(rows, catalog, {}, onStep);
  const stamp = stampOf(plan);
  const unanswered = unansweredIn(plan, decisions ?? {});
  const isAltered =
    Object.keys(decisions?.kinds ?? {}).length > 0 ||
    questionSort.options.some((sort) => plan.entries.has(sort) && decisions?.answers?.[sort]);
  if (isAltered) plan = planImport(rows, catalog, decisions, onStep);
  const problems = [...list.problems, ...plan.problems];
  if (problems.length > 0) return { status: 'faulty', layout, faults: faultsOf(problems) };

  const summary = summaryOf(
    plan,
    { rows: list.rows.length, ignoredColumns, ignoredSheets },
    request.entriesListed,
  );
  const ready = { status: 'ready' as const, layout, stamp, basis, summary, unanswered };
  return decisions ? { ...ready, pages: [], writes: plan.writes } : { ...ready, pages: pagesOf(plan) };
}
