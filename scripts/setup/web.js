import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo } from './expo.js';
import { ROOT } from './run.js';
import { buildIfStale } from './stale.js';

const OUTPUT = join(ROOT, 'dist/web');
const COMPRESSIBLE = /\.(js|css|html|json|ttf|ico|wasm|svg)$/;
/** Not the QR decoder's WebAssembly, which only staff need, and only online. */
const OPENS_OFFLINE = /\.(js|css|html|ttf|ico|webmanifest)$/;
const WORKER = 'service-worker.js';
const BASE_URL = '/app';
const { version } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
/** Deferred scripts run in order, so the check comes before the app. */
const HEAD_TAGS = `<meta name="app-version" content="${version}">
<link rel="manifest" href="${BASE_URL}/manifest.webmanifest">
<link rel="apple-touch-icon" href="${BASE_URL}/icons/192.png">
<script src="${BASE_URL}/browser-check.js" defer></script>`;

/** Not in a template, where Expo would not put the base URL in front of the addresses. */
async function completePage() {
  const page = join(OUTPUT, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</title>', `</title>\n${HEAD_TAGS}`));
}

/** @param {string} file */
async function compress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/**
 * Tells the service worker what to keep. Any change to those files changes the worker, which is how browsers notice.
 * @param {string[]} built
 */
async function stampServiceWorker(built) {
  const files = built.filter((file) => OPENS_OFFLINE.test(file) && file !== WORKER).sort();
  const hash = createHash('sha256');
  for (const file of files) hash.update(await readFile(join(OUTPUT, file)));
  const release = { id: hash.digest('hex').slice(0, 16), files };
  const worker = join(OUTPUT, WORKER);
  await writeFile(worker, `const RELEASE = ${JSON.stringify(release)};\n${await readFile(worker, 'utf8')}`);
}

export function buildWebApp() {
  return buildIfStale('web', ['core/src', 'mobile', 'package.json'], async () => {
    console.error('Building the web app.');
    expo(['export', '-p', 'web', '--output-dir', OUTPUT], { WEB_BASE_URL: BASE_URL });
    await completePage();
    const files = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).map((file) =>
      file.replaceAll(sep, '/'),
    );
    await stampServiceWorker(files);
    await Promise.all(
      files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(OUTPUT, file))),
    );
  });
}
