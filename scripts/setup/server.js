import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.js';
import { buildIfStale, filesUnder } from './stale.js';

export function buildServer() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'server/package.json'), 'utf8'));
  return buildIfStale('cli.js', ['core/src', 'server/src'], () =>
    build({
      absWorkingDir: ROOT,
      // A `.process.ts` file is one that the server forks.
      entryPoints: filesUnder('server/src').filter((file) => /(\bcli|\.process)\.ts$/.test(file)),
      entryNames: '[name]',
      outdir: 'dist',
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(dependencies).filter((name) => name !== '@dental/core'),
    }),
  );
}
