import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { languageOf } from './language';
import { Refusal, refusal } from './refusal';

const MOST_FIELDS_NAMED = 5;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const paths = error.validation.map(
      ({ instancePath }) => instancePath.slice(1) || error.validationContext,
    );
    return refusal('invalid_input', { fields: [...new Set(paths)].slice(0, MOST_FIELDS_NAMED) });
  }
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
