import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context } from '../context';
import type { Router } from '../http/router';

export function serveCatalog(route: Router, context: Context): void {
  route('GET /catalog', async ({ request, reply }) => {
    const { version, categories, products, kits } = await context.catalog.current();
    const snapshot = { version, categories, products, kits };
    reply.header('etag', `"${version}"`);
    if (request.headers['if-none-match']?.includes(String(version))) return reply.code(304).send();
    if (!request.headers['accept-encoding']?.includes('gzip')) return snapshot;
    return reply
      .type('application/json')
      .header('content-encoding', 'gzip')
      .send(await promisify(gzip)(JSON.stringify(snapshot)));
  });

  route('GET /kits', async ({ query }) => {
    const { kits } = await context.catalog.current();
    return { kits: kits.filter((kit) => query.year === undefined || kit.studyYear === query.year) };
  });
}
