import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaCompiler,
} from 'fastify';
import type { z } from 'zod';
import { notFound, Refusal, refusalFromZod } from '@lotlight/domain/errors';
import { isOutage } from '../db/unreachable';
import { parseIgnoringEmptyFields } from './emptyInput';
import { RateRefusal } from './rateLimit';

/** What to tell the sender of a request that failed. Logs what is our own fault. */
export function toRefusal(
  error: FastifyError,
  request: FastifyRequest,
): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large', 'The request is too large');
  }
  if (error.statusCode === 415) {
    return new Refusal(
      'invalid',
      'Unsupported Content-Type. Send JSON as application/json',
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid', error.message);
  }
  request.log.error({ err: error }, 'request failed');
  return isOutage(error)
    ? new Refusal(
        'unavailable',
        "The server can't reach its database. Try again in a moment",
      )
    : new Refusal(
        'internal',
        `Something went wrong on the server (request ${request.id})`,
      );
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = toRefusal(error, request);
  if (refusal instanceof RateRefusal) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  return reply.code(refusal.status).type('application/json').send(refusal.body);
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart, method }) =>
  input => {
    const isPostBody = httpPart === 'body' && method === 'POST';
    const { data, error } = isPostBody
      ? parseIgnoringEmptyFields(schema, input)
      : schema.safeParse(input);
    if (!error) {
      return { value: data };
    }
    const namesNothing =
      httpPart === 'params' &&
      error.issues.some(
        issue => issue.code === 'invalid_format' && issue.format === 'guid',
      );
    return { error: namesNothing ? notFound('Id') : refusalFromZod(error) };
  };
