import type { Role } from '@dental/core/accounts';
import { localSender } from '../src/senders/local-sender';
import { createServer, type ServerParts } from '../src/server';
import { readSettings } from '../src/settings';
import { Client } from './client';
import { openSlots } from './open-slots';
import { issueTokens, stockKit } from './seed';

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** A server in this process with all that a valid call to any route needs. Its reader of photos reads one line. */
export async function openStage(environment: NodeJS.ProcessEnv, onQuery?: ServerParts['onQuery']) {
  const printed: string[] = [];
  const { app, context } = await createServer({
    settings: readSettings({ LOG_LEVEL: 'error', ...environment }),
    sender: localSender((line) => printed.push(line)),
    reader: { read: async () => [{ rawText: 'cotton rolls', qty: 1 }], close: async () => undefined },
    onQuery,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const signIn = async (role?: Role) => new Client(url, (await issueTokens(context.db, 1, role))[0]);
  const manager = await signIn('manager');
  const [slotStart = '', otherSlot = ''] = await openSlots(manager);
  const lines = await stockKit(context.db, 2, 1000);
  return { context, printed, signIn, manager, slotStart, otherSlot, lines, close: () => app.close() };
}
