import { Cron } from 'croner';
import { forgetExpiredSignIns } from '../auth/expiry';
import { purgeDeletedAccounts } from '../accounts/purge';
import { sendOrderMessages } from '../orders/send-messages';
import { tidyScans } from '../scans/upkeep';
import type { Context } from '../context';
import { markNoShows } from '../counter/no-shows';
import { forgetOldWrites } from '../http/write-keys';

const JOBS: ((context: Context) => Promise<void>)[] = [
  markNoShows,
  forgetExpiredSignIns,
  forgetOldWrites,
  purgeDeletedAccounts,
  sendOrderMessages,
  tidyScans,
];

export async function runJobs(context: Context): Promise<void> {
  for (const job of JOBS) {
    await job(context).catch((err: unknown) => context.log.error({ err }, `${job.name} failed`));
  }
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
