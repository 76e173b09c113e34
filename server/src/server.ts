import { SECOND } from '@dental/core/duration';
import type { FastifyInstance } from 'fastify';
import { CatalogCache } from './catalog/cache';
import { loadStarterIfEmpty } from './catalog/starter';
import type { Clock, Context } from './context';
import { openDatabase, type DatabaseOptions } from './db/open';
import { createApp } from './http/create-app';
import { serveHealth } from './http/health';
import { serveOpenApi } from './http/openapi';
import { createRouter } from './http/router';
import { serveWebApp } from './http/web-app';
import { BackgroundWork } from './jobs/background';
import { startJobs } from './jobs/schedule';
import { serveApi } from './routes';
import type { ListReader } from './scans/list-reader';
import { photoReader } from './scans/photo-reader';
import type { CodeSender } from './senders/code-sender';
import { isProduction, type Settings } from './settings';
import { StockCache } from './stock/levels';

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
  const db = await openDatabase(settings, { patience: DATABASE_PATIENCE, onQuery });
  const app = await createApp(settings);
  const context: Context = {
    db,
    clock,
    settings,
    sender,
    reader,
    background: new BackgroundWork(app.log),
    catalog: new CatalogCache(db),
    stock: new StockCache(db),
    log: app.log,
  };
  if (!isProduction(settings)) await loadStarterIfEmpty(context);

  await serveOpenApi(app);
  serveHealth(app, context);
  await serveWebApp(app);
  serveApi(await createRouter(app, context), context);

  const stopJobs = await startJobs(context);
  app.addHook('onClose', async () => {
    await stopJobs();
    await reader.close();
    await context.background.finished();
    await db.destroy();
  });
  return { app, context };
}
