import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished, vi } from 'vitest';
import { freePort } from './postgres-cluster';

const PROGRAMS = '/usr/sbin';
export const HAS_KANNEL = existsSync(join(PROGRAMS, 'bearerbox'));

/** `sendsms-user` is as docs/senders.md gives it. */
function configuration([admin, boxes, centre, sendsms]: number[]): string {
  return `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = unused
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = shop
password = SECRET
default-sender = Dental
concatenation = true
max-messages = 10
`;
}

function readUcs2(encoded: string): string {
  const bytes = encoded
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').swap16().toString('utf16le');
}

function reach(port: number | undefined): Promise<Socket> {
  const attempt = async (): Promise<Socket> => {
    const socket = connect(port ?? 0, '127.0.0.1');
    await once(socket, 'connect');
    return socket.on('error', () => undefined);
  };
  return vi.waitFor(attempt, 60_000);
}

/** Real Kannel on loopback, with this process as its SMS centre. `parts` holds each SMS as a phone would show it. */
export async function startKannel(): Promise<{ host: string; parts: string[] }> {
  const ports = await Promise.all([freePort(), freePort(), freePort(), freePort()]);
  const folder = mkdtempSync(join(tmpdir(), 'dental-kannel-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'kannel.conf'), configuration(ports));
  const run = (program: string): void => {
    const child = spawn(join(PROGRAMS, program), ['kannel.conf'], { cwd: folder, stdio: 'ignore' });
    onTestFinished(() => void child.kill('SIGKILL'));
  };

  run('bearerbox');
  const parts: string[] = [];
  // A line is the sender, the recipient, a type, any header, and the percent-encoded UCS-2 text.
  createInterface(await reach(ports[2]))
    .on('line', (line) => parts.push(readUcs2(line.split(' ').at(-1) ?? '')))
    .on('error', () => undefined);
  (await reach(ports[1])).destroy();
  run('smsbox');
  (await reach(ports[3])).destroy();
  return { host: `127.0.0.1:${ports[3]}`, parts };
}
