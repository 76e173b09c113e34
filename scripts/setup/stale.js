import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const NOT_A_SOURCE = /^(\.|node_modules$|android$|ios$|tests?$|expo-env\.d\.ts$)|\.test\.tsx?$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
export function filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_A_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Builds `dist/<output>` unless it was last built from these very sources.
 * @param {string} output
 * @param {string[]} sources
 * @param {() => Promise<unknown>} build
 */
export async function buildIfStale(output, sources, build) {
  const hash = createHash('sha256');
  for (const file of [...sources, 'package-lock.json', 'scripts/setup'].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, 'dist', `.${output}.sources`);
  const isBuilt = existsSync(stamp) && existsSync(join(ROOT, 'dist', output));
  if (isBuilt && readFileSync(stamp, 'utf8') === fingerprint) return;
  await build();
  writeFileSync(stamp, fingerprint);
}
