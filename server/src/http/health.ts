import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { change } from '../db/change';
import { currentRevisions, nextRevision } from '../db/revisions';
import { DatabaseUnavailable } from '../db/unavailable';

/** Reads the database. After any call has met a fault there, only a write that succeeds makes it healthy again. */
export function serveHealth(app: FastifyInstance, context: Context): void {
  let isInDoubt = false;
  app.addHook('onError', async (_request, _reply, error) => {
    isInDoubt ||= error instanceof DatabaseUnavailable;
  });
  app.get(
    '/health',
    { schema: { summary: '200 while the database answers, else 503' } },
    async (_, reply) => {
      reply.header('cache-control', 'no-store');
      if (isInDoubt) {
        await change(context, null, (current) => nextRevision(current, 'stock'));
        isInDoubt = false;
      } else await currentRevisions(context.db);
      return { status: 'ok' };
    },
  );
}
