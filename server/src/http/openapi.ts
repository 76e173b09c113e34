import { REFUSALS, refusalsOf, type RefusalCode } from '@dental/core/api/refusals';
import type { Route } from '@dental/core/api/route';
import { groupBy } from '@dental/core/group-by';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const KEY_HEADER =
  'It may carry an `Idempotency-Key` header, a UUID: the same key again changes nothing more.';

/** For each status, the bodies that the route may refuse with. */
function refusalSchemas(route: Route): Record<number, z.ZodType> {
  const byStatus = groupBy(refusalsOf(route), (code) => REFUSALS[code].status);
  const bodyOf = (code: RefusalCode): z.ZodType =>
    z.looseObject({ error: z.literal(code), message: z.string(), ...REFUSALS[code].details.shape });
  return Object.fromEntries(
    [...byStatus].map(([status, codes]) => [status, z.union(codes.map(bodyOf)).describe(codes.join(', '))]),
  );
}

export function schemaOf(route: Route, method: string, path: string): FastifySchema {
  const upload = route.upload ? ` Send the file in the multipart field \`${route.upload}\`.` : '';
  const takesKey = method !== 'GET' && route.access !== 'public';
  return {
    summary: route.summary,
    description: `Access: ${route.access}.${upload}${takesKey ? ` ${KEY_HEADER}` : ''}`,
    tags: path.split('/').slice(1, 2),
    security: route.access === 'public' ? [] : [{ token: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(route.response && { 200: route.response }), ...refusalSchemas(route) },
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
