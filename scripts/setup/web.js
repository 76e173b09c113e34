import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo } from './expo.js';
import { ROOT } from './run.js';
import { buildIfStale } from './stale.js';
import { readdirSync } from 'node:fs';

const OUTPUT = join(ROOT, 'dist/web');
const COMPRESSIBLE = /\.(js|css|html|json|ttf|wasm|svg)$/;

/** @param {string} file */
async function compress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export function buildWebApp() {
  return buildIfStale('web', ['core/src', 'mobile'], async () => {
    console.log('Building the web app.');
    expo('export', '-p', 'web', '--output-dir', OUTPUT);
    const files = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).filter((file) =>
      COMPRESSIBLE.test(file),
    );
    await Promise.all(files.map((file) => compress(join(OUTPUT, file))));
  });
}
