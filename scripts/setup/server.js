import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.js';
import { buildIfStale, filesUnder } from './stale.js';

const COMMONJS_REQUIRE = "const require = (await import('node:module')).createRequire(import.meta.url);";

/**
 * Node keeps a script's text in memory, at two bytes a letter if any one is Arabic, and lets the heap grow to four
 * times what it keeps. esbuild escapes such letters in strings, but not in patterns and comments.
 * @param {string} file
 */
function escapeWideLetters(file) {
  const escaped = readFileSync(file, 'utf8').replace(
    /[\u0100-\uffff]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  writeFileSync(file, escaped);
}

export function buildServer() {
  // The root package depends only on what can't be bundled: native code, and packages with files of their own.
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  return buildIfStale('cli.js', ['core/src', 'server/src'], async () => {
    const { metafile } = await build({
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
      metafile: true,
    });
    for (const output of Object.keys(metafile.outputs)) escapeWideLetters(join(ROOT, output));
  });
}
