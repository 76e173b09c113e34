import { randomUUID } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import { openDatabase } from '../src/db/open';
import type { Db } from '../src/db/tables';
import { Client } from './client';
import { openSlots } from './open-slots';
import { issueTokens, stockKit } from './seed';
import { startServerProcess, type ServerProcess } from './server-process';
import { createStorage, type Storage } from './storage';

export async function temporaryStorage(clusterUrl: string | undefined): Promise<Storage['environment']> {
  const storage = await createStorage(clusterUrl);
  onTestFinished(() => storage.remove());
  return storage.environment;
}

export async function connect(environment: Storage['environment']): Promise<Db> {
  const db = await openDatabase(environment);
  onTestFinished(() => db.destroy());
  return db;
}

export async function startBuiltServer(
  environment: NodeJS.ProcessEnv,
  command?: string[],
): Promise<ServerProcess> {
  const server = await startServerProcess(environment, command);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function storedOrderIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('orders').select('id').execute()).map(({ id }) => id).sort();
}

/** The built server in a process of its own, and students who are ready to order the year 2 kit. */
export async function openRunningBranch(students: number, clusterUrl = inject('postgresUrl')) {
  const environment = await temporaryStorage(clusterUrl);
  const server = await startBuiltServer({ ...environment, LOG_LEVEL: 'info' });
  const db = await connect(environment);
  const [managerToken] = await issueTokens(db, 1, 'manager');
  const manager = new Client(server.url, managerToken);
  const [slotStart = ''] = await openSlots(manager);
  const lines = await stockKit(db, 2, students);
  const tokens = await issueTokens(db, students);
  const kitOrder = () => ({ body: { id: randomUUID(), slotStart, lines } });
  return { environment, server, db, manager, tokens, kitOrder };
}
