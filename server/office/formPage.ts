import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@lotlight/domain/errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Why the form that was just posted is being shown again. */
    refusal?: Refusal;
  }
}

type Handler = (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<unknown>;

interface FormPage {
  access: 'public' | 'office';
  show: Handler;
  submit: Handler;
}

/** A page whose form posts to itself. A refused post shows it again, with what was typed. */
export function formPage(
  app: FastifyInstance,
  path: string,
  { access, show, submit }: FormPage,
) {
  app.get(path, { config: { access } }, show);
  app.post(path, { config: { access } }, (request, reply) =>
    submit(request, reply).catch(error => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      request.refusal = error;
      return show(request, reply.code(error.status));
    }),
  );
}
