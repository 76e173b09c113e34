import { SECOND } from '@dental/core/duration';
import type { FastifyInstance } from 'fastify';
import { loadStarterIfEmpty } from './admin/starter';
import { publishDictionary } from './catalog/kinds';
import type { Context } from './context';
import type { Clock } from './db/change';
import { userOfToken } from './auth/tokens';
import { openDatabase, type DatabaseOptions } from './db/open';
import { createApp } from './http/create-app';
import { serveHealth } from './http/health';
import { serveOpenApi } from './http/openapi';
import { createRouter } from './http/router';
import { serveWebApp } from './http/web-app';
import { BackgroundWork } from './background';
import { startJobs } from './jobs/schedule';
import { servePublicPages } from './public-pages/routes';
import { serveApi } from './routes';
import type { ListReader } from './scans/list-reader';
import { photoReader } from './scans/photo-reader';
import type { CodeSender } from './senders/code-sender';
import { isLive, type Settings } from './settings';

const DATABASE_PATIENCE = 30 * SECOND;

export interface ServerParts {
  settings: Settings;
  sender: CodeSender;
  reader?: ListReader;
  clock?: Clock;
  onQuery?: DatabaseOptions['onQuery'];
}

export interface Server {
  app: FastifyInstance;
  context: Context;
}

/** Everything but listening: the database is migrated and the jobs have run once. `app.close()` ends it all. */
export async function createServer({
  settings,
  sender,
  reader = photoReader(),
  clock = Date.now,
  onQuery,
}: ServerParts): Promise<Server> {
  const db = await openDatabase(settings, { patience: DATABASE_PATIENCE, isServer: true, onQuery });
  const app = await createApp(settings);
  const context: Context = {
    db,
    clock,
    settings,
    sender,
    background: new BackgroundWork(app.log),
    log: app.log,
  };
  await publishDictionary(context);
  if (!isLive(settings)) await loadStarterIfEmpty(context);

  await serveOpenApi(app);
  serveHealth(app, context);
  servePublicPages(app, context);
  await serveWebApp(app);
  serveApi(await createRouter(app, context, (token) => userOfToken(context, token)), context, reader);

  const stopJobs = await startJobs(context);
  app.addHook('onClose', async () => {
    await stopJobs();
    await reader.close();
    await context.background.finished();
    await db.destroy();
  });
  return { app, context };
}
