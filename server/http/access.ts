import type { FastifyInstance, FastifyRequest } from 'fastify';
import { meets, type Requirement } from '@lotlight/domain/access';
import { forbidden, Refusal } from '@lotlight/domain/errors';
import { idSchema } from '@lotlight/domain/fields';
import { identify, type Caller, type Member } from '../auth/identify';
import type { Context } from '../context';

/**
 * Who may call a route. "office" routes are for owners too, but by the cookie
 * that the office's own hook checks.
 */
export type Access = 'public' | 'office' | 'signedIn' | Requirement;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
    /** Set on every route that needs a membership. */
    member: Member;
  }
}

function dealershipOf(request: FastifyRequest): string {
  const { data } = idSchema.safeParse(request.headers['x-dealership-id']);
  return data ?? '';
}

export function enforceAccess(app: FastifyInstance, context: Context) {
  app.decorateRequest('caller');
  app.decorateRequest('member');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) {
      throw new Error(`${method} ${url} declares no access`);
    }
  });

  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (!access || access === 'public' || access === 'office') {
      return;
    }
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const dealershipId = access === 'signedIn' ? '' : dealershipOf(request);
    const { caller, member } = token
      ? await identify(context, token, dealershipId || null)
      : {};
    if (!caller) {
      throw new Refusal('unauthenticated', 'Sign in to continue');
    }
    request.caller = caller;
    if (access === 'signedIn') {
      return;
    }
    if (!dealershipId) {
      throw new Refusal('invalid', "Send a dealership's id in X-Dealership-Id");
    }
    if (!member || !meets(member, access)) {
      throw forbidden();
    }
    request.member = member;
  });
}
