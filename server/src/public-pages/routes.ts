import { LANGUAGES } from '@dental/core/language';
import { PUBLIC_PAGES } from '@dental/core/public-pages';
import type { FastifyInstance } from 'fastify';
import { readBranch } from '../branch/details';
import type { Context } from '../context';
import { languageOf } from '../http/language';
import { renderPage } from './page';

export function servePublicPages(app: FastifyInstance, { db }: Context): void {
  for (const page of PUBLIC_PAGES) {
    app.get<{ Querystring: { lang?: unknown } }>(
      `/${page}`,
      { schema: { hide: true } },
      async (request, reply) => {
        const language = LANGUAGES.find((known) => known === request.query.lang) ?? languageOf(request);
        const html = renderPage(page, language, await readBranch(db));
        return reply.type('text/html; charset=utf-8').header('vary', 'accept-language').send(html);
      },
    );
  }
}
