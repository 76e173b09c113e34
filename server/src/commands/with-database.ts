import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { readSettings } from '../settings';
import { explainDamage } from './damage';

export type CommandContext = Pick<Context, 'db' | 'clock' | 'settings'>;

export async function withDatabase<T>(work: (context: CommandContext) => Promise<T>): Promise<T> {
  const settings = readSettings(process.env);
  try {
    const db = await openDatabase(settings);
    return await work({ db, clock: Date.now, settings }).finally(() => db.destroy());
  } catch (error) {
    throw explainDamage(error, settings);
  }
}
