import { z } from 'zod';
import {
  APP_SCHEME,
  googleExchangeSchema,
  googleStartSchema,
  sessionSchema,
} from '@lotlight/domain/account';
import { invalidField } from '@lotlight/domain/errors';
import type { Routes } from '../../http/routes';
import { sendErrorPage } from '../../office/errorPage';
import type { Settings } from '../../settings';
import { admitToApp } from '../signIn';
import { leaveForGoogle, returnFromGoogle } from './browserTrip';
import { redeemGrant } from './grants';
import { CALLBACK_PATH, googleProvider } from './provider';

export const START_PATH = '/auth/google/start';

/** The only places that a sign-in's code is ever sent to. */
export const returnAddresses = ({ PUBLIC_URL = '' }: Settings) => ({
  app: `${APP_SCHEME}://sign-in`,
  appLink: `${PUBLIC_URL}/open/sign-in`,
  office: `${PUBLIC_URL}/office/google/return`,
});

const REDIRECT = { 302: z.undefined().describe('Where the browser goes next') };

export const googleRoutes: Routes = async (app, context) => {
  const withGoogle = { ...context, google: googleProvider(context.settings) };
  const allowed = Object.values(returnAddresses(context.settings));

  app.get(
    START_PATH,
    {
      config: { access: 'public' },
      errorHandler: sendErrorPage,
      schema: {
        summary: 'Start signing in with Google, in the system browser',
        querystring: googleStartSchema,
        response: REDIRECT,
      },
    },
    async ({ query, ip }, reply) => {
      if (!allowed.includes(query.returnTo)) {
        throw invalidField('returnTo', 'A sign-in can only return to Lotlight');
      }
      return reply.redirect(await leaveForGoogle(withGoogle, { ...query, ip }));
    },
  );

  app.get(
    CALLBACK_PATH,
    {
      config: { access: 'public' },
      errorHandler: sendErrorPage,
      schema: {
        summary:
          "Take Google's answer, and return to the app with a code or an error",
        querystring: z.object({}).catchall(z.string()),
        response: REDIRECT,
      },
    },
    async ({ query, ip }, reply) =>
      reply.redirect(await returnFromGoogle(withGoogle, query, ip)),
  );

  app.post(
    '/auth/google/exchange',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Trade that code and its verifier for a session',
        body: googleExchangeSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => redeemGrant(context.db, body, admitToApp),
  );
};
