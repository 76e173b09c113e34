import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface Storage {
  /** The settings that point a server at it. */
  environment: { DATA_DIR: string; BACKUP_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, given a PostgreSQL cluster, an empty database in it. */
export async function createStorage(clusterUrl?: string): Promise<Storage> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'dental-data-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (clusterUrl) await administer(clusterUrl, `create database ${name}`);
  return {
    environment: {
      DATA_DIR,
      BACKUP_DIR: join(DATA_DIR, 'backups'),
      ...(clusterUrl && { DATABASE_URL: `${clusterUrl}/${name}` }),
    },
    remove: async () => {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (clusterUrl) await administer(clusterUrl, `drop database ${name} with (force)`);
    },
  };
}
