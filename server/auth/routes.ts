import { z } from 'zod';
import {
  changePasswordSchema,
  forgotPasswordSchema,
  loginSchema,
  membershipSchema,
  refreshSchema,
  resetPasswordSchema,
  sessionSchema,
  userChangesSchema,
  userSchema,
} from '@lotlight/domain/account';
import { Refusal } from '@lotlight/domain/errors';
import { pageOf } from '@lotlight/domain/fields';
import type { Routes } from '../http/routes';
import { listMemberships } from '../staff/queries';
import { changePassword, requestReset, resetPassword } from './recovery';
import { endSession, rotateSession } from './sessions';
import { admitToApp, signInWithPassword } from './signIn';
import { changeUser, getUser } from './users';

const NO_CONTENT = { 204: z.undefined().describe('Done') };

export const authRoutes: Routes = async (app, context) => {
  const { db } = context;

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in with email and password',
        body: loginSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body, ip }) => signInWithPassword(db, { ...body, ip }, admitToApp),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: refreshSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      const rotated = await rotateSession(db, body.refreshToken);
      if (!rotated) {
        throw new Refusal(
          'unauthenticated',
          'Your session has ended. Sign in again',
        );
      }
      return { ...rotated.tokens, user: await getUser(db, rotated.userId) };
    },
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'End this session', response: NO_CONTENT },
    },
    async ({ caller }, reply) => {
      await endSession(db, caller.sessionId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/forgot-password',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a reset code, if the account exists',
        body: forgotPasswordSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body, ip }, reply) => {
      await requestReset(context, { ...body, ip });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Choose a new password with a mailed code, and sign in',
        body: resetPasswordSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body, ip }) => resetPassword(db, { ...body, ip }, admitToApp),
  );

  app.get(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'The signed-in user', response: { 200: userSchema } },
    },
    ({ caller }) => getUser(db, caller.userId),
  );

  app.patch(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Turn lead alerts on or off',
        body: userChangesSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) => changeUser(db, caller.userId, body),
  );

  app.post(
    '/me/password',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Change the password and end all other sessions',
        body: changePasswordSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, body, ip }, reply) => {
      await changePassword(db, caller, { ...body, ip });
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/memberships',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "The signed-in user's dealerships",
        response: { 200: pageOf(membershipSchema) },
      },
    },
    async ({ caller }) => ({
      items: await listMemberships(db, caller.userId),
      nextCursor: null,
    }),
  );
};
