import { promisify } from 'node:util';
import { constants, gzip, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sha256 } from '../hash';

const SHORTEST_COMPRESSED = 2048;
/** Up to here, compressing takes less time than handing the work to another thread. */
const LONGEST_COMPRESSED_IN_PLACE = 64 * 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

/** An `onSend` hook: a poll whose answer has not changed gets 304, and a long answer is compressed. */
export async function shrinkAnswer(
  request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
): Promise<unknown> {
  if (typeof payload !== 'string' || reply.statusCode !== 200 || request.method !== 'GET') return payload;
  if (!reply.hasHeader('etag')) {
    const etag = `W/"${sha256(payload)}"`;
    reply.header('etag', etag);
    if (request.headers['if-none-match'] === etag) {
      reply.code(304);
      return null;
    }
  }
  if (payload.length < SHORTEST_COMPRESSED || !ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? ''))
    return payload;
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  const options = { level: constants.Z_BEST_SPEED };
  return payload.length > LONGEST_COMPRESSED_IN_PLACE
    ? promisify(gzip)(payload, options)
    : gzipSync(payload, options);
}
