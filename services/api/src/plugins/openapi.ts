import swagger from '@fastify/swagger';
import { problem, type Route } from '@windoor/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

export function envelopeOf({ answer }: Route): z.ZodType | undefined {
  if ('data' in answer) return z.object({ data: answer.data });
  if ('page' in answer)
    return z.object({
      data: z.array(answer.page),
      meta: z.object({ nextCursor: z.string().nullable() }),
    });
  return undefined;
}

export function describeRoute(operationId: string, route: Route): FastifySchema {
  const { summary, access, params, query, upload } = route;
  const body = upload ? z.object({ file: z.file() }) : route.body;
  return {
    operationId,
    summary,
    description: `Access: ${typeof access === 'string' ? access : access.join(', ')}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: { 200: envelopeOf(route) ?? z.file(), default: problem },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Windoor API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    // Despite its type, the schema is missing from routes outside the contract.
    transform: (route) =>
      (route.schema as FastifySchema | undefined)?.operationId
        ? jsonSchemaTransform(route)
        : { schema: { hide: true }, url: route.url },
  });
  app.get('/api/v1/openapi.json', () => app.swagger());
}
