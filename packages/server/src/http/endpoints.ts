import { isDeepStrictEqual } from 'node:util';

import type { FastifyInstance, FastifySchema } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { type Endpoint, problem } from '@outlet-link/domain';

import type { Services } from '../services';
import type { Access } from './callers';
import type { Route } from './route';

const publicBodyLimit = 8 * 1024;
const file = z.string().meta({ format: 'binary' });
const content = (type: string, schema: z.ZodType, description: string) => ({
  description,
  content: { [type]: { schema } },
});

function success({ reply, produces }: Endpoint) {
  if (produces) return { 200: content(produces, file, 'The file') };
  return reply ? { 200: reply } : { 204: z.undefined().describe('Done') };
}

function schemaOf(endpoint: Endpoint, access: Access): FastifySchema {
  const { summary, params, query, body, consumes, path } = endpoint;
  const isPublic = access === 'public';
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    description: `Open to: ${isPublic ? 'anyone' : access.join(', ')}.`,
    security: isPublic ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(consumes && { consumes: [consumes] }),
    response: {
      ...success(endpoint),
      default: content('application/problem+json', problem, 'A refusal'),
    },
  };
}

/** Each schema is compiled when first used, which keeps the start quick. */
export const checkInput: typeof validatorCompiler = route => {
  let check: ReturnType<typeof validatorCompiler> | undefined;
  return input => {
    check ??= validatorCompiler({ ...route, schema: z.compile(route.schema) });
    return check(input);
  };
};

/** Fails on a reply that breaks its schema or holds a field that the schema lacks. */
function checkReply(schema: z.ZodType, result: unknown) {
  const asSent = (value: unknown): unknown => JSON.parse(JSON.stringify(value));
  const sent = asSent(result);
  if (!isDeepStrictEqual(asSent(schema.parse(sent)), sent)) {
    throw new Error(
      `The reply has fields outside its schema: ${JSON.stringify(sent).slice(0, 2_000)}`,
    );
  }
}

export function addRoute(
  app: FastifyInstance,
  services: Services,
  { endpoint, access, answer }: Route,
  checkReplies: boolean,
): void {
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { access },
    schema: schemaOf(endpoint, access),
    ...(access === 'public' && { bodyLimit: publicBodyLimit }),
    async handler(request, reply) {
      const result = await answer(services, request, reply);
      if (endpoint.produces) return result;
      if (!endpoint.reply) return reply.code(204).send();
      if (checkReplies) checkReply(endpoint.reply, result);
      return result;
    },
  });
}
