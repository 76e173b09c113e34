import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';

/** Where GET routes go: a poll whose answer has not changed gets 304, and a long answer is compressed. */
export async function scopeForReads(app: FastifyInstance): Promise<{ reads: FastifyInstance }> {
  let reads = app;
  await app.register(async (scope) => {
    await scope.register(etag, { weak: true, algorithm: 'sha256' });
    await scope.register(compress, {
      encodings: ['gzip'],
      threshold: 2048,
      zlibOptions: { level: constants.Z_BEST_SPEED },
      globalDecompression: false,
    });
    reads = scope;
  });
  // Awaiting the scope itself would give its parent.
  return { reads };
}
