import swagger from '@fastify/swagger';
import { errorBody } from '@resident/contract/schemas';
import type { FastifyInstance, FastifySchema, FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Route } from './route';

const binary = z.string().meta({ format: 'binary' });

function successOf({ response, produces, status }: Route) {
  if (response) return { [status ?? 200]: response };
  return produces ? { 200: { content: { [produces]: { schema: binary } } } } : { 204: z.null() };
}

export function describeRoute(route: Route): FastifySchema {
  const names = [...route.url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const body = route.upload ? z.object({ file: binary }) : route.body;
  return {
    summary: route.summary,
    ...(route.access === 'member' && { description: `Needs the permission \`${route.can}\`.` }),
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(names.length > 0 && {
      params: z.object(Object.fromEntries(names.map((name) => [name, z.string()]))),
    }),
    ...(route.query && { querystring: route.query }),
    ...(body && { body }),
    ...(route.upload && { consumes: ['multipart/form-data'] }),
    response: { ...successOf(route), default: errorBody },
  };
}

/**
 * Fastify gets the schemas to document them only: `serveRoute` checks input after access, in the caller's language.
 * Given these at its creation, it never loads compilers of its own.
 */
export const NO_COMPILERS = {
  compilersFactory: { buildValidator: () => () => () => true, buildSerializer: () => () => JSON.stringify },
} as unknown as FastifyServerOptions['schemaController'];

export async function documentRoutes(app: FastifyInstance, version: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Housing Association Resident', version },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
}
