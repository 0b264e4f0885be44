import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { headerNames } from '@outlet-link/domain';

const file = { type: 'string', format: 'binary' };
const formWithFile = {
  type: 'object',
  properties: { file },
  required: ['file'],
};
const keyHeader = {
  type: 'object',
  properties: {
    [headerNames.idempotencyKey]: {
      type: 'string',
      description:
        'The same key and body take effect once. Ignored where a reply may hold a secret, and by imports.',
    },
  },
};

/** Adds what a route takes without a schema checking it. */
const transform: typeof jsonSchemaTransform = input => {
  const { schema, url } = jsonSchemaTransform(input);
  const { method, config } = input.route;
  const [type] = schema.consumes ?? [];
  const isKeyed = method !== 'GET' && config?.access !== 'public';
  return {
    url,
    schema: {
      ...schema,
      ...(isKeyed && { headers: keyHeader }),
      ...(type && {
        body: type === 'multipart/form-data' ? formWithFile : file,
      }),
    },
  };
};

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Outlet Link', version: '1.0.0' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform,
  });
  app.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'This description', security: [] },
    },
    () => app.swagger(),
  );
}
