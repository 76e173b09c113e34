import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { readSettings } from '../settings';

export type CommandContext = Pick<Context, 'db' | 'clock' | 'settings'>;

export async function withDatabase<T>(work: (context: CommandContext) => Promise<T>): Promise<T> {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings);
  try {
    return await work({ db, clock: Date.now, settings });
  } finally {
    await db.destroy();
  }
}
