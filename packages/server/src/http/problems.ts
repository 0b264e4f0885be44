import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import {
  formatCount,
  type Problem,
  problemStatuses,
} from '@outlet-link/domain';

import { DatabaseUnavailable, sqlFailure, withoutQuery } from '../db/errors';
import { Refusal } from './refusal';

const maxErrorsListed = 20;
const deadlock = '40P01';

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const errors = error.validation
      .slice(0, maxErrorsListed)
      .map(({ instancePath, message = '' }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      }));
    const detail = errors
      .slice(0, 3)
      .map(({ path, message }) => (path ? `${path}: ${message}` : message))
      .join('; ');
    return new Refusal('invalid_request', detail, { errors });
  }

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = formatCount(request.routeOptions.bodyLimit / 1024);
    return new Refusal('too_large', `At most ${limit} KB a request.`);
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', error.message);
  if (status === 415) return new Refusal('unsupported_media', error.message);
  if (status < 500) return new Refusal('malformed_request', error.message);

  const cause = withoutQuery(error);
  const failure = sqlFailure(error);
  if (cause instanceof DatabaseUnavailable || failure?.code === deadlock) {
    request.log.warn(`Database unavailable: ${(cause as Error).message}`);
    return new Refusal(
      'unavailable',
      'The server cannot do this right now. Try again shortly.',
      { retryAfterSeconds: 2 },
    );
  }

  // Not the whole error: the database's carry the values of the row at fault.
  const { message, stack } = cause as Error;
  request.log.error({ code: failure?.code, stack }, message);
  return new Refusal(
    'internal_error',
    `Something went wrong on the server (request ${request.id}).`,
  );
}

function problemOf({ code, message, extras }: Refusal): Problem {
  const { retryAfterSeconds: _, ...members } = extras;
  const status = problemStatuses[code];
  return {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? '',
    status,
    code,
    detail: message,
    ...members,
  };
}

/** For a reply that is already under way. */
export const problemFor = (
  error: FastifyError,
  request: FastifyRequest,
): Problem => problemOf(refusalFor(error, request));

/** The one place where an error becomes a reply. */
export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error as FastifyError, request);
  const problem = problemOf(refusal);
  const { status } = problem;
  const { retryAfterSeconds } = refusal.extras;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
