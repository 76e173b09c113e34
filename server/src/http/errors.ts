import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/unavailable';
import { MAX_JSON_BYTES } from './json-bodies';
import { languageOf } from './language';
import { Refusal, refusal } from './refusal';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return refusal('unavailable', { retryAfterSeconds: 5 });
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return refusal('json_too_large', { kilobytes: MAX_JSON_BYTES / 1024 });
  if (error.statusCode === 404) return refusal('not_found');
  if (error.statusCode === 413) return refusal('too_large');
  return refusal(error.statusCode && error.statusCode < 500 ? 'unreadable_request' : 'server_error');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refused = toRefusal(error);
  if (refused.status >= 500) request.log.error({ err: error }, 'request failed');
  const { retryAfterSeconds } = refused.details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(refused.status).send(refused.bodyIn(languageOf(request)));
}
