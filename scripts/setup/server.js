import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.js';
import { buildIfStale, filesUnder } from './stale.js';

const COMMONJS_REQUIRE = "const require = (await import('node:module')).createRequire(import.meta.url);";

export function buildServer() {
  // The root package depends only on what can't be bundled: native code, and packages with files of their own.
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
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
      external: Object.keys(dependencies),
      banner: { js: COMMONJS_REQUIRE },
    }),
  );
}
