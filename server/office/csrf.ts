import csrf from '@fastify/csrf-protection';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Refusal } from '@lotlight/domain/errors';
import type { Settings } from '../settings';
import { cookieOptions } from './cookies';

declare module 'fastify' {
  interface FastifyReply {
    csrfToken?: string;
  }
}

export const staleForm = () =>
  new Refusal(
    'forbidden',
    'Nothing was saved, because the form was out of date. Reload its page and try again',
  );

/** One for all of a page's forms: on a first visit, each new token would replace the cookie. */
export const csrfTokenOf = (reply: FastifyReply) =>
  (reply.csrfToken ??= reply.generateCsrf());

/** A form carries the token in its `_csrf` field, and an upload in a `csrf-token` header. */
export async function refuseForgedPosts(
  app: FastifyInstance,
  settings: Settings,
) {
  await app.register(csrf, {
    cookieKey: 'lotlight_csrf',
    cookieOpts: cookieOptions(settings),
  });
  app.decorateReply('csrfToken');

  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') {
      return done();
    }
    const site = request.headers['sec-fetch-site'];
    if (site && site !== 'same-origin') {
      return done(staleForm());
    }
    return app.csrfProtection(request, reply, done);
  });
}
