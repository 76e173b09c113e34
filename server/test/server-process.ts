import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PACKAGE_ROOT } from '../src/paths';

export const BUILT_CLI = [process.execPath, join(PACKAGE_ROOT, 'dist/cli.js')];

export interface Ended {
  exitCode: number | null;
  output: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<Ended>;
}

/** The child gets none of the caller's settings, so a DATABASE_URL in the shell is never touched. */
function launch([program = '', ...args]: string[], environment: NodeJS.ProcessEnv) {
  const env = { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...environment };
  const child = spawn(program, args, { env, cwd: PACKAGE_ROOT, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  const ended = once(child, 'close').then((): Ended => ({ exitCode: child.exitCode, output }));
  return { child, ended, output: () => output };
}

export function runCommand(args: string[], environment: NodeJS.ProcessEnv): Promise<Ended> {
  return launch([...BUILT_CLI, ...args], environment).ended;
}

/** A server in a process of its own, on a free loopback port. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  command = [...BUILT_CLI, 'start'],
): Promise<ServerProcess> {
  const { child, ended, output } = launch(command, environment);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const [, address] = /running at (http:\/\/127\.0\.0\.1:\d+)\//.exec(output()) ?? [];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    ended.then(() => reject(new Error(`The server did not start:\n${output()}`)), reject);
  });
  return {
    url,
    pid: child.pid ?? 0,
    output,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    },
  };
}
