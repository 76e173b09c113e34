import { SECOND } from '@dental/core/duration';
import type { FastifyInstance } from 'fastify';

const LONGEST_DRAIN = 20 * SECOND;

/** Calls in flight finish, and then their connections end; kept alive, they would hold up closing for a minute. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN).unref();
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => [deadline, sweep].forEach(clearTimeout));
  });
}
