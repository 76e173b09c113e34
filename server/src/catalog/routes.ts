import type { Context } from '../context';
import type { Router } from '../http/router';
import { chooseEncoding, encodedSnapshot } from './encoded';
import { currentCatalog } from './cache';

function holdsVersion(ifNoneMatch: string | undefined, version: number): boolean {
  const tags = ifNoneMatch?.split(',').map((tag) => tag.trim().replace(/^W\/|"/g, '')) ?? [];
  return tags.includes(String(version)) || tags.includes('*');
}

export function serveCatalog(route: Router, context: Context): void {
  route('GET /catalog', async ({ request, reply }) => {
    const catalog = await currentCatalog(context);
    const vary = [reply.getHeader('vary') ?? [], 'Accept-Encoding'].flat().join(', ');
    reply.headers({ etag: `"${catalog.version}"`, vary });
    if (holdsVersion(request.headers['if-none-match'], catalog.version)) return reply.code(304).send();
    const encoding = chooseEncoding(request.headers['accept-encoding']);
    const body = await encodedSnapshot(catalog, encoding);
    if (encoding !== 'identity') reply.header('content-encoding', encoding);
    return reply.type('application/json; charset=utf-8').send(body);
  });

  route('GET /kits', async ({ query }) => {
    const { kits } = await currentCatalog(context);
    return { kits: kits.filter((kit) => query.year === undefined || kit.studyYear === query.year) };
  });
}
