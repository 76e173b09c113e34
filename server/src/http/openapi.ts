import type { Route } from '@dental/core/api/route';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const refusalBody = z.looseObject({ error: z.string(), message: z.string() });

export function schemaOf(route: Route, path: string): FastifySchema {
  const upload = route.upload ? ` Send the file in the multipart field \`${route.upload}\`.` : '';
  return {
    summary: route.summary,
    description: `Access: ${route.access}.${upload}`,
    tags: path.split('/').slice(1, 2),
    security: route.access === 'public' ? [] : [{ token: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(route.response && { 200: route.response }), '4xx': refusalBody },
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dental Supplies API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
}
