import type { FastifyReply } from 'fastify';

/** Answers with JSON that PostgreSQL wrote. Tests hold it to the route's schema. */
export const sendJson = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json);
