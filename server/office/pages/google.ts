import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import {
  GOOGLE_FAILURES,
  googleExchangeSchema,
  type GoogleFailure,
} from '@lotlight/domain/account';
import { parseOrRefuse } from '@lotlight/domain/errors';
import { challengeOf, redeemGrant } from '../../auth/google/grants';
import { returnAddresses, START_PATH } from '../../auth/google/routes';
import type { Routes } from '../../http/routes';
import { newSecret } from '../../secrets';
import { redirectWithNotice } from '../flash';
import { formPage } from '../formPage';
import { form } from '../forms';
import { html } from '../html';
import { sendPlainPage } from '../page';
import { admitToOffice, enterOffice, SIGN_IN_PATH } from '../session';
import { mailedCodeField } from './accountFields';

// The office signs in as the app does, and keeps its verifier here.
const VERIFIER_COOKIE = 'lotlight_google';

const FAILURES: Record<GoogleFailure, string> = {
  cancelled: 'Google sign-in was cancelled',
  unknown_account: "That Google account isn't linked to a Lotlight account",
  unavailable: "This server isn't set up for Google sign-in",
  failed: "Google sign-in didn't work. Try again",
};

const returnSchema = z.object({
  code: googleExchangeSchema.shape.code.default(''),
  confirm: z.string().optional(),
  error: z.enum(GOOGLE_FAILURES).optional(),
});

const confirmationSchema = googleExchangeSchema.pick({ confirmation: true });

export const googlePages: Routes = async (app, { db, settings }) => {
  async function finish(reply: FastifyReply, confirmation?: string) {
    const { query, cookies } = reply.request;
    const { code } = parseOrRefuse(returnSchema, query);
    const verifier = cookies[VERIFIER_COOKIE] ?? '';
    const token = await redeemGrant(
      db,
      { code, verifier, confirmation },
      admitToOffice,
    );
    return enterOffice(reply.clearCookie(VERIFIER_COOKIE), token);
  }

  app.get('/google', { config: { access: 'public' } }, (_request, reply) => {
    const verifier = newSecret();
    const query = new URLSearchParams({
      challenge: challengeOf(verifier),
      returnTo: returnAddresses(settings).office,
    });
    return reply
      .setCookie(VERIFIER_COOKIE, verifier)
      .redirect(`${START_PATH}?${query}`);
  });

  formPage(app, '/google/return', {
    access: 'public',
    async show(request, reply) {
      const { confirm, error } = parseOrRefuse(returnSchema, request.query);
      if (error) {
        return redirectWithNotice(
          reply,
          SIGN_IN_PATH,
          FAILURES[error],
          error === 'cancelled' ? 'neutral' : 'red',
        );
      }
      if (!confirm) {
        return finish(reply);
      }
      const fields = html`${mailedCodeField(request, 'confirmation')}
        <button class="button primary">Confirm</button>
        <a class="button ghost" href="${SIGN_IN_PATH}">Back to sign-in</a>`;
      return sendPlainPage(reply, {
        title: 'Check your email',
        lead: 'We sent a code to make sure that this Google account is yours. You only do this once.',
        body: form(reply, {}, fields),
      });
    },
    async submit({ body }, reply) {
      return finish(
        reply,
        parseOrRefuse(confirmationSchema, body).confirmation,
      );
    },
  });
};
