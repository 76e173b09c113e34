import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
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

/** A data folder and, given a PostgreSQL cluster, a database in it: empty, or copies of a closed `template`. */
export async function createStorage(
  clusterUrl?: string,
  template?: Storage['environment'],
): Promise<Storage> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'dental-data-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const from = template?.DATABASE_URL?.split('/').at(-1) ?? 'template1';
  if (template) cpSync(template.DATA_DIR, DATA_DIR, { recursive: true });
  if (clusterUrl) await administer(clusterUrl, `create database ${name} template ${from}`);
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
