import { promisify } from 'node:util';
import { constants, gzip, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sha256 } from '../hash';

const SHORTEST_COMPRESSED = 2048;
/** Up to here, compressing takes less time than handing the work to another thread. */
const LONGEST_COMPRESSED_IN_PLACE = 64 * 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

/** An answer as it goes on the wire. One that is kept can be sent to many callers for the work of one. */
export interface PackedAnswer {
  json: string;
  /** A hash of the whole answer, so a phone may offer it with any input or account. */
  etag: string;
  gzipped?: Buffer | Promise<Buffer>;
}

function packJson(json: string): PackedAnswer {
  return { json, etag: `W/"${sha256(json)}"` };
}

export function packAnswer(answer: object): PackedAnswer {
  return packJson(JSON.stringify(answer));
}

function compress(json: string): Buffer | Promise<Buffer> {
  const options = { level: constants.Z_BEST_SPEED };
  return json.length > LONGEST_COMPRESSED_IN_PLACE ? promisify(gzip)(json, options) : gzipSync(json, options);
}

/** A poll whose answer has not changed gets 304, and a long answer is compressed. */
async function smallestBody(reply: FastifyReply, answer: PackedAnswer): Promise<string | Buffer | null> {
  const { headers } = reply.request;
  reply.header('etag', answer.etag);
  if (headers['if-none-match'] === answer.etag) {
    reply.code(304);
    return null;
  }
  if (answer.json.length < SHORTEST_COMPRESSED || !ACCEPTS_GZIP.test(headers['accept-encoding'] ?? ''))
    return answer.json;
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  return (answer.gzipped ??= compress(answer.json));
}

export async function sendPacked(reply: FastifyReply, answer: PackedAnswer): Promise<FastifyReply> {
  return reply.type('application/json; charset=utf-8').send((await smallestBody(reply, answer)) ?? undefined);
}

/** An `onSend` hook for the answers that their routes have not packed. */
export async function shrinkAnswer(
  request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
): Promise<unknown> {
  const isPlain = request.method === 'GET' && reply.statusCode === 200 && !reply.hasHeader('etag');
  return isPlain && typeof payload === 'string' ? smallestBody(reply, packJson(payload)) : payload;
}
