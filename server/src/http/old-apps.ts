import { APP_VERSION_HEADER, versionNumber } from '@dental/core/app-version';
import type { FastifyInstance } from 'fastify';
import { refusal } from './refusal';

/** A caller that names no version, such as a script, is let through. */
export function refuseAppsBefore(app: FastifyInstance, oldest: string): void {
  app.addHook('onRequest', async ({ headers }) => {
    if (versionNumber(String(headers[APP_VERSION_HEADER])) < versionNumber(oldest))
      throw refusal('app_outdated');
  });
}
