import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { CatalogCache } from './catalog/cache';
import { loadStarterIfEmpty } from './catalog/starter';
import type { Clock, Context } from './context';
import { openDatabase } from './db/open';
import { answerError } from './http/errors';
import { serveOpenApi } from './http/openapi';
import { createRouter } from './http/router';
import { setSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { BackgroundWork } from './jobs/background';
import { startJobs } from './jobs/schedule';
import { serveApi } from './routes';
import type { ListReader } from './scans/list-reader';
import { photoReader } from './scans/photo-reader';
import type { CodeSender } from './senders/code-sender';
import { isProduction, type Settings } from './settings';

export interface ServerParts {
  settings: Settings;
  sender: CodeSender;
  reader?: ListReader;
  clock?: Clock;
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
}: ServerParts): Promise<Server> {
  const db = await openDatabase(settings);
  const app = fastify({ logger: { level: settings.LOG_LEVEL }, frameworkErrors: answerError });
  const context: Context = {
    db,
    clock,
    settings,
    sender,
    reader,
    background: new BackgroundWork(app.log),
    catalog: new CatalogCache(db),
    log: app.log,
  };
  if (!isProduction(settings)) await loadStarterIfEmpty(context);

  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against the contract by their types and in tests, not again on every call.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  await setSecurityHeaders(app);
  // Calls carry a token and no cookie, so any origin may make them, Expo's development server included.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await app.register(multipart);
  await serveOpenApi(app);
  await serveWebApp(app);
  app.get('/health', () => ({ status: 'ok' }));
  serveApi(createRouter(app, context), context);

  const stopJobs = await startJobs(context);
  app.addHook('onClose', async () => {
    await stopJobs();
    await reader.close();
    await context.background.finished();
    await db.destroy();
  });
  return { app, context };
}
