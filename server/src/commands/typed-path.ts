import { resolve } from 'node:path';

/** `npm run` moves to the project's folder, and leaves the one where the command was typed in INIT_CWD. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
