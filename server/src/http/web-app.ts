import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../paths';
import { refusal } from './refusal';

const CONTENT_HASH = /[.-][0-9a-f]{32}\./;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
  });
  const schema = { hide: true };
  app.get('/', { schema }, (_, reply) => reply.redirect('/app/'));
  app.get('/app', { schema }, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', { schema }, (request, reply) => {
    const path = request.params['*'];
    // The plugin picks a compressed copy by this header, and doesn't tell caches so.
    reply.header('vary', 'accept-encoding');
    // A path without an extension is a screen, which the app's own router finds.
    if (!extname(path)) return reply.sendFile('index.html');
    return reply.sendFile(path, CONTENT_HASH.test(path) ? { maxAge: '1y', immutable: true } : {});
  });
  app.setNotFoundHandler(() => {
    throw refusal('not_found');
  });
}
