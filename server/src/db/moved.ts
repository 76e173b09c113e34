import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOTE = 'moved-to-postgres.txt';

/** Leaves word in the data folder, so that the old file takes no more orders. It holds no password. */
export function noteMove(folder: string, databaseUrl: string): void {
  const { host, pathname } = new URL(databaseUrl);
  writeFileSync(join(folder, NOTE), `${host}${pathname}\n`, { flush: true });
}

export function refuseIfMoved(folder: string): void {
  const note = join(folder, NOTE);
  if (!existsSync(note)) return;
  throw new Error(
    `This shop's data was moved to PostgreSQL, at ${readFileSync(note, 'utf8').trim()}. Set DATABASE_URL. ` +
      'To go back to SQLite, restore a backup into another DATA_DIR.',
  );
}
