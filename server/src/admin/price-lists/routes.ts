import { randomUUID } from 'node:crypto';
import { LIST_LIMITS, type ImportPreview, type LayoutChoice } from '@dental/core/api/price-lists';
import { cairoDate } from '@dental/core/cairo';
import type { Language } from '@dental/core/language';
import type { Context } from '../../context';
import type { Change } from '../../db/change';
import type { Router } from '../../http/router';
import { readUpload } from '../../http/upload';
import { studyAside, writeWorkbookAside } from './aside';
import { createDraft, markSaved, readDraft, readOutcome, readPage, storePreview } from './drafts';
import { exportCsv } from './export';
import { readyOrRefused, saveList } from './import';
import { describeFaults } from './problems';
import { refuseFaults } from './refusals';
import { entryIn, reportIn } from './report';
import type { Request, Study } from './study';

const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

async function keepPreview(
  current: Change,
  id: string,
  choice: LayoutChoice,
  study: Study,
  language: Language,
): Promise<ImportPreview> {
  if (study.status === 'unreadable') throw refuseFaults(study.faults, language);
  const { status, layout } = study;
  await storePreview(current, id, choice, study.status === 'ready' ? study.pages : []);
  if (study.status !== 'ready')
    return { id, status, layout, report: null, stamp: '', ...describeFaults(study.faults, language) };
  return {
    id,
    status,
    layout,
    report: reportIn(study.summary, language),
    stamp: study.stamp,
    problemCount: 0,
    problems: [],
  };
}

export function servePriceLists(route: Router, context: Context): void {
  const { db, clock } = context;
  const study = (request: Omit<Request, 'now'>): Promise<Study> =>
    studyAside(context, { ...request, now: clock() });

  route('GET /admin/export', async ({ query: { format = 'csv' }, reply }) => {
    const file = format === 'csv' ? await exportCsv(db) : await writeWorkbookAside(context);
    return reply
      .type(MEDIA_TYPES[format])
      .header('content-disposition', `attachment; filename="products-${cairoDate(clock())}.${format}"`)
      .send(file);
  });

  route('POST /admin/import', async ({ query, request, commit, language }) => {
    const bytes = await readUpload(request, 'file', LIST_LIMITS.megabytes);
    const compare = (): Promise<Study> => study({ bytes, choice: {}, decisions: {} });
    if (query.dryRun) return reportIn(readyOrRefused(await compare(), language).summary, language);
    return saveList({ study: compare, commit, language });
  });

  route('POST /admin/imports', async ({ request, commit, language }) => {
    const bytes = await readUpload(request, 'file', LIST_LIMITS.megabytes);
    const studied = await study({ bytes, choice: {} });
    if (studied.status === 'unreadable') throw refuseFaults(studied.faults, language);
    const id = randomUUID();
    return commit(async (current) => {
      await createDraft(current, id, bytes);
      return keepPreview(current, id, {}, studied, language);
    });
  });

  route('PUT /admin/imports/:id', async ({ params: { id }, body: choice, commit, language }) => {
    const { bytes } = await readDraft(db, id, clock());
    const studied = await study({ bytes, choice });
    return commit((current) => keepPreview(current, id, choice, studied, language));
  });

  route('GET /admin/imports/:id/entries', async ({ params, query, language }) => {
    const entries = await readPage(db, params.id, query.sort, query.page);
    return { entries: entries.map((entry) => entryIn(entry, language)) };
  });

  route(
    'POST /admin/imports/:id/save',
    async ({ params: { id }, body: { stamp, ...decisions }, commit, language }) => {
      const earlier = await readOutcome(db, id);
      if (earlier) return reportIn(earlier, language);
      const draft = await readDraft(db, id, clock());
      return saveList({
        study: () => study({ ...draft, decisions }),
        commit,
        language,
        stamp,
        beforeWriting: (current, summary) => markSaved(current, id, summary),
      }).catch(async (error: unknown) => {
        // A second tap finds that the first has saved it meanwhile.
        const outcome = await readOutcome(db, id);
        if (!outcome) throw error;
        return reportIn(outcome, language);
      });
    },
  );
}
