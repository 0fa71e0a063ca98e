import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

// Built once here; Fastify's helmet plugin builds it again for every request.
const setSecureHeaders = helmet();

export function setCommonHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
) {
  reply.header('x-request-id', request.id).header('cache-control', 'no-store');
  setSecureHeaders(request.raw, reply.raw, () => done());
}
