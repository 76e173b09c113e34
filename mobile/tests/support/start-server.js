const { spawn } = require('node:child_process');
const { createWriteStream, mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** The built server, on a free port with an empty data folder. Tests read sign-in codes from its output. */
module.exports = async function startServer() {
  const folder = mkdtempSync(join(tmpdir(), 'dental-jest-'));
  const cli = join(__dirname, '../../../dist/cli.js');
  const server = spawn(process.execPath, [cli, 'start'], {
    env: { PORT: '0', DATA_DIR: folder, MIN_APP_VERSION: '1.0.0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServer = server;
  server.stdout.pipe(createWriteStream(join(folder, 'output')));
  const url = await new Promise((resolve, reject) => {
    server.stdout.once('data', (text) => resolve(/http:\/\/[\d.:]+/.exec(text)[0]));
    server.once('exit', () => reject(new Error('The server did not start. Run `npm run build` first.')));
  });
  Object.assign(process.env, { TEST_SERVER_URL: url, TEST_SERVER_FOLDER: folder, TEST_SERVER_CLI: cli });
};
