import type { Language } from '@dental/core/language';
import type { FastifyRequest } from 'fastify';

/** The language that the request asks for, or else the account's. */
export function languageOf(request: FastifyRequest): Language {
  const asked = request.headers['accept-language']?.slice(0, 2).toLowerCase();
  return asked === 'ar' || asked === 'en' ? asked : (request.user?.language ?? 'en');
}
