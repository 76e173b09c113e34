import { MINUTE } from '@dental/core/duration';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import fastify, { type FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { drainOnClose } from './draining';
import { answerError } from './errors';
import { validatorCompiler } from './invalid-input';
import { MAX_JSON_BYTES, readJsonBodies } from './json-bodies';
import { refuseAppsBefore } from './old-apps';
import { setSecurityHeaders } from './security-headers';

/** Fastify with all that holds for every route, and no route yet. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    logger: {
      level: settings.LOG_LEVEL,
      // Pino's own stream freezes the process once a write fails, as it does on a full disk.
      stream: process.stdout,
      // Headers hold tokens, and an address may hold a customer's name or number, so only the route is logged.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
      // PostgreSQL quotes the offending row here.
      redact: ['err.detail', 'err.where'],
    },
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 2 * MINUTE,
    return503OnClosing: false,
    // An address that the router can't read is refused before any hook runs.
    frameworkErrors: (error, request, reply) => answerError(error, request, setSecurityHeaders(reply)),
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against the contract by their types and in tests, not again on every call.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  readJsonBodies(app);
  drainOnClose(app);
  app.addHook('onRequest', async (_request, reply) => void setSecurityHeaders(reply));
  // Calls carry a token and no cookie, so any origin may make them, Expo's development server included.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
  });
  if (settings.MIN_APP_VERSION) refuseAppsBefore(app, settings.MIN_APP_VERSION);
  await app.register(multipart);
  return app;
}
