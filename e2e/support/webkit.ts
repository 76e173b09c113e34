import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';

const PATIENCE = { timeout: 60_000, interval: 250 };

export const hasWebKit = ['WebKitWebDriver', 'Xvfb'].every(
  (program) => !spawnSync(program, ['--help']).error,
);

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function command(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${value.error} ${value.message}: ${JSON.stringify(body)}`);
  return value;
}

/** WebKitGTK over WebDriver. Playwright drives only a WebKit build of its own. */
export class WebKit {
  constructor(private readonly session: string) {}

  private post(path: string, body: object = {}) {
    return command('POST', this.session + path, body);
  }

  /** Tries the last match, which is the one on the top screen, until it takes the action. */
  private act(xpath: string, action: string, body?: object): Promise<void> {
    return vi.waitFor(async () => {
      const found = await this.post('/element', { using: 'xpath', value: `(${xpath})[last()]` });
      await this.post(`/element/${Object.values(found)[0]}/${action}`, body);
    }, PATIENCE);
  }

  open(url: string): Promise<void> {
    return this.post('/url', { url });
  }

  run<Result>(script: () => Result): Promise<Result> {
    return this.post('/execute/sync', { script: `return (${script})()`, args: [] });
  }

  /** Taps the control whose label starts so, or whose text holds it after an icon. */
  tap(name: string, role = 'button'): Promise<void> {
    const isNamed = `starts-with(@aria-label, "${name}") or contains(., "${name}")`;
    return this.act(`//*[@role="${role}"][not(@aria-disabled="true")][${isNamed}]`, 'click');
  }

  type(label: string, text: string): Promise<void> {
    return this.act(`//input[@aria-label="${label}"]`, 'value', { text });
  }

  giveFile(path: string): Promise<void> {
    return this.act('//input[@type="file"]', 'value', { text: path });
  }

  async sees(text: string): Promise<void> {
    await vi.waitFor(async () => {
      const shown = await this.run(() => document.body.innerText);
      if (!shown.includes(text)) throw new Error(`No "${text}" in: ${shown}`);
    }, PATIENCE);
  }
}

export async function openWebKit(): Promise<WebKit> {
  const home = mkdtempSync(join(tmpdir(), 'dental-webkit-'));
  const started: ChildProcess[] = [];
  // These run last to first.
  onTestFinished(async () => {
    for (const program of started.reverse()) if (program.kill()) await once(program, 'exit');
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  });

  const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  started.push(screen);
  const display = String(await once(screen.stdout, 'data')).trim();
  const port = await freePort();
  const env = { PATH: process.env.PATH, HOME: home, DISPLAY: `:${display}`, LANG: 'C.UTF-8' };
  started.push(spawn('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], { env, stdio: 'ignore' }));

  const driver = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => command('GET', `${driver}/status`), PATIENCE);
  const { sessionId } = await command('POST', `${driver}/session`, { capabilities: {} });
  onTestFinished(() => command('DELETE', `${driver}/session/${sessionId}`));
  return new WebKit(`${driver}/session/${sessionId}`);
}
