import { negotiate } from '@fastify/accept-negotiator';
import type { Context } from '../context';
import type { Router } from '../http/router';
import { encodedSnapshot } from './encoded';
import { currentCatalog } from './cache';

export function serveCatalog(route: Router, context: Context): void {
  route('GET /catalog', async ({ request, reply }) => {
    const catalog = await currentCatalog(context);
    const encoding = negotiate(request.headers['accept-encoding'] ?? '', ['br', 'gzip']) ?? 'identity';
    reply.headers({ etag: `"${catalog.version}"`, vary: 'accept-encoding' });
    const body = await encodedSnapshot(catalog, encoding);
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply.type('application/json; charset=utf-8').send(body);
  });

  route('GET /kits', async ({ query }) => {
    const { kits } = await currentCatalog(context);
    return { kits: kits.filter((kit) => query.year === undefined || kit.studyYear === query.year) };
  });
}
