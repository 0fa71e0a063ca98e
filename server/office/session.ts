import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dealership, Membership, User } from '@lotlight/domain/account';
import { forbidden, Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { after, NOW } from '../auth/expiry';
import type { Admit } from '../auth/signIn';
import { getUser } from '../auth/users';
import type { Db } from '../db/connect';
import { logAccess } from '../dealerships/accessLog';
import { digest, newSecret } from '../secrets';
import { listMemberships } from '../staff/queries';
import { redirectWithNotice } from './flash';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every office route: who is signed in, and what they own. */
    owner: { user: User; memberships: Membership[] };
    /** Set, with `member`, on the office routes of one dealership. */
    office: { user: User; dealership: Dealership };
  }
}

export const SESSION_COOKIE = 'lotlight_office';
export const SIGN_IN_PATH = '/office/sign-in';
const OWNERS_ONLY =
  "The office is for a dealership's owners. Everyone else signs in to the Lotlight app";

const ownedBy = async (db: Db, userId: string) =>
  (await listMemberships(db, userId)).filter(({ role }) => role === 'owner');

/** Gives the new session's token, or null to someone who owns no dealership. */
export const admitToOffice: Admit<string | null> = async (
  trx,
  userId,
  proof,
) => {
  const owned = await ownedBy(trx, userId);
  if (owned.length === 0) {
    return null;
  }
  const detail = `Signed in to the office with ${proof}`;
  for (const { dealership } of owned) {
    await logAccess(trx, {
      dealershipId: dealership.id,
      userId,
      event: 'sign_in',
      detail,
    });
  }
  const token = newSecret();
  const expiresAt = after(LIMITS.officeSessionHours, 'hours');
  await trx
    .insertInto('officeSessions')
    .values({ userId, tokenHash: digest(token), expiresAt })
    .execute();
  return token;
};

export function enterOffice(reply: FastifyReply, token: string | null) {
  if (!token) {
    throw new Refusal('forbidden', OWNERS_ONLY);
  }
  return reply.setCookie(SESSION_COOKIE, token).redirect('/office', 303);
}

export async function leaveOffice(db: Db, reply: FastifyReply) {
  await db
    .deleteFrom('officeSessions')
    .where('id', '=', reply.request.caller.sessionId)
    .execute();
  reply.clearCookie(SESSION_COOKIE);
}

const findCaller = (db: Db, token = '') =>
  db
    .selectFrom('officeSessions')
    .select(['id as sessionId', 'userId'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();

const paramsSchema = z.object({ dealershipId: z.string().optional() });

/** Reads ownership afresh on every request, so that losing it holds at once. */
export function admitOwnersOnly(app: FastifyInstance, db: Db) {
  app.decorateRequest('owner');
  app.decorateRequest('office');

  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.access !== 'office') {
      return;
    }
    const caller = await findCaller(db, request.cookies[SESSION_COOKIE]);
    if (!caller) {
      return request.method === 'POST'
        ? redirectWithNotice(
            reply,
            SIGN_IN_PATH,
            "You were signed out, so that wasn't saved",
            'amber',
          )
        : reply.redirect(SIGN_IN_PATH, 303);
    }
    request.caller = caller;
    const memberships = await ownedBy(db, caller.userId);
    if (memberships.length === 0) {
      await leaveOffice(db, reply);
      return redirectWithNotice(reply, SIGN_IN_PATH, OWNERS_ONLY, 'amber');
    }
    const user = await getUser(db, caller.userId);
    request.owner = { user, memberships };

    const { dealershipId } = paramsSchema.parse(request.params);
    if (dealershipId === undefined) {
      return;
    }
    const membership = memberships.find(
      ({ dealership }) => dealership.id === dealershipId,
    );
    if (!membership) {
      throw forbidden();
    }
    const { dealership, role, permissions } = membership;
    request.office = { user, dealership };
    request.member = {
      ...caller,
      dealershipId,
      timeZone: dealership.timeZone,
      role,
      permissions,
    };
  });
}
