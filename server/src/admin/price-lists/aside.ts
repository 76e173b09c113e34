import type { Context } from '../../context';
import { forkProcess } from '../../fork-process';
import type { Settings } from '../../settings';
import { isWorkbook } from './read/workbook';
import { studyList, type Request, type Study } from './study';

/** A list to study or, with no `request`, a workbook to export. */
export interface Job {
  settings: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;
  request?: Request;
}

/** Up to these sizes the work takes less time than starting a process. */
const SMALL = { bytes: 4096, variants: 5000 };

let lastJob: Promise<unknown> = Promise.resolve();

/** Runs a job in a process of its own, so that other calls go on. One at a time bounds the memory. */
function runAside<Answer>(
  { settings: { DATA_DIR, DATABASE_URL } }: Context,
  request?: Request,
): Promise<Answer> {
  const run = (): Promise<Answer> =>
    new Promise((resolve, reject) => {
      const child = forkProcess(import.meta.url, 'price-list');
      const fail = (cause: unknown): void =>
        reject(new Error('The price list’s process gave no answer.', { cause }));
      child
        .once('message', (answer) => resolve(answer as Answer))
        .once('error', fail)
        .once('close', fail);
      child.send({ settings: { DATA_DIR, DATABASE_URL }, request } satisfies Job);
    });
  const job = lastJob.then(run);
  lastJob = job.then(
    () => undefined,
    () => undefined,
  );
  return job;
}

export async function studyAside(context: Context, request: Request): Promise<Study> {
  const { db } = context;
  const isSmall =
    request.bytes.length <= SMALL.bytes &&
    !isWorkbook(request.bytes) &&
    !(await db.selectFrom('variants').select('id').limit(1).offset(SMALL.variants).executeTakeFirst());
  return isSmall ? studyList(db, request) : runAside(context, request);
}

export function writeWorkbookAside(context: Context): Promise<Buffer> {
  return runAside(context);
}
