import { Cron } from 'croner';
import { forgetExpiredSignIns } from '../auth/expiry';
import { purgeDeletedAccounts } from '../accounts/purge';
import { sendOrderMessages } from '../orders/send-messages';
import { tidyScans } from '../scans/upkeep';
import type { Context } from '../context';
import { markNoShows } from '../counter/no-shows';
import { forgetOldWrites } from '../http/write-keys';
import { backUpDaily } from '../backups/daily';
import { isClockTrusted } from './clock-guard';

const JOBS: ((context: Context) => Promise<void>)[] = [
  markNoShows,
  forgetExpiredSignIns,
  forgetOldWrites,
  purgeDeletedAccounts,
  sendOrderMessages,
  tidyScans,
  backUpDaily,
];

export async function runJobs(context: Context): Promise<void> {
  const attempt = <T>(job: (context: Context) => Promise<T>): Promise<T | void> =>
    job(context).catch((err: unknown) => context.log.error({ err }, `${job.name} failed`));
  if (await attempt(isClockTrusted)) for (const job of JOBS) await attempt(job);
}

/** Runs the jobs now and then every minute. The function returned stops them, and waits for a run under way. */
export async function startJobs(context: Context): Promise<() => Promise<void>> {
  let running = runJobs(context);
  await running;
  const schedule = new Cron('* * * * *', { protect: true }, () => (running = runJobs(context)));
  return () => {
    schedule.stop();
    return running;
  };
}
