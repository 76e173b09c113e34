// Installs the product in an empty folder, from its tarball and from its git URL, and takes an order with each.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { Client } from '../server/test/client';
import { ROOT } from './setup/run.js';

const CUSTOMER = 'student@example.com';
// What `npm run` exports would point the inner npm back at this repository.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_|^DATA/.test(name)));

function output(cwd: string, program: string, ...args: string[]): string {
  return execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

async function nextMatch(lines: AsyncIterator<string>, pattern: RegExp): Promise<string> {
  for (let line = await lines.next(); !line.done; line = await lines.next()) {
    const match = pattern.exec(line.value)?.[1];
    if (match) return match;
  }
  throw new Error(`The server stopped without printing ${pattern}.`);
}

async function takeOrder(printed: AsyncIterator<string>): Promise<string> {
  const url = await nextMatch(printed, /(http:\/\/[\d.:]+)/);
  const script = /<script src="([^"]+)"/.exec(await (await fetch(url)).text())?.[1];
  assert.equal((await fetch(url + script)).status, 200, 'the web app is served');

  const guest = new Client(url);
  await guest.call('POST /auth/request-code', { body: { identifier: CUSTOMER } });
  const code = await nextMatch(printed, /Sign-in code for .*: (\d+)/);
  const { token } = await guest.call('POST /auth/verify', { body: { identifier: CUSTOMER, code } });
  const customer = new Client(url, token);
  const [kit] = (await customer.call('GET /kits', { query: { year: 2 } })).kits;
  const slot = (await customer.call('GET /slots/week')).days
    .flatMap((day) => day.slots)
    .find(({ bookable }) => bookable);
  assert.ok(kit && slot, 'a kit and a slot are on offer');
  return (
    await customer.call('POST /orders', {
      body: { id: randomUUID(), slotStart: slot.start, lines: kit.items },
    })
  ).code;
}

async function checkInstall(name: string, sourceFor: (folder: string) => string): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'dental-install-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  output(folder, 'npm', 'install', '--allow-git=all', sourceFor(folder));
  const command = (...args: string[]): string =>
    output(folder, 'npx', '--no', '--', 'dental-supplies', ...args);
  assert.match(command('--help'), /start[^]*staff[^]*import[^]*backup/);

  const program = join(folder, 'node_modules/.bin/dental-supplies');
  const server = spawn(program, ['start'], {
    cwd: folder,
    env: { ...env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const code = await takeOrder(createInterface(server.stdout)[Symbol.asyncIterator]());
    command('staff', 'manager@example.com', 'manager');
    command('backup');
    assert.ok(existsSync(join(folder, 'data')), 'data is kept outside the package');
    console.log(`Installed from the ${name}, and took order ${code}.`);
  } finally {
    if (server.kill()) await once(server, 'exit');
    rmSync(folder, { recursive: true });
  }
}

await checkInstall('tarball', (folder) =>
  join(folder, output(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder).trim()),
);
await checkInstall('git URL', () => `git+${pathToFileURL(ROOT.replace(/[\\/]$/, ''))}`);
