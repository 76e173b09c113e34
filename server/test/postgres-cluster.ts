import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

export interface PostgresCluster {
  url: string;
  start(): void;
  stop(): void;
  remove(): void;
}

export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const folders = [
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  return folders.find((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')));
}

export async function freePort(): Promise<number> {
  const probe = createServer();
  await new Promise<void>((resolve) => probe.listen(0, '127.0.0.1', resolve));
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

// PostgreSQL refuses to run as root.
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway cluster on loopback. Only benchmarks need it `synced`. */
export async function startPostgres({ synced = false } = {}): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL's programs are not installed.");
  const folder = mkdtempSync(join(tmpdir(), 'dental-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['-D', 'data', ...args], {
      ...owner,
      cwd: folder,
      stdio: 'ignore',
    });
  };
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=${synced} -c max_connections=300`;
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}`,
    start: () => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start'),
    stop: () => run('pg_ctl', '-w', '-m', 'immediate', 'stop'),
    remove: () => {
      if (existsSync(join(folder, 'data/postmaster.pid'))) cluster.stop();
      rmSync(folder, { recursive: true });
    },
  };
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  cluster.start();
  return cluster;
}
