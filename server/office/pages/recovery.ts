import {
  forgotPasswordSchema,
  resetPasswordSchema,
} from '@lotlight/domain/account';
import { parseOrRefuse } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { requestReset, resetPassword } from '../../auth/recovery';
import type { Routes } from '../../http/routes';
import { formPage } from '../formPage';
import { form } from '../forms';
import { html } from '../html';
import { sendPlainPage } from '../page';
import { admitToOffice, enterOffice, SIGN_IN_PATH } from '../session';
import {
  mailedCodeField,
  newPasswordField,
  ownEmailField,
} from './accountFields';
import { READY_PATH } from './invitation';

// Carries the address to the second step without putting it in a URL.
const EMAIL_COOKIE = 'lotlight_recovering';

export const recoveryPages: Routes = async (app, context) => {
  formPage(app, '/forgot-password', {
    access: 'public',
    show(request, reply) {
      const fields = html`${ownEmailField(request, request.cookies[EMAIL_COOKIE])}
        <button class="button primary">Send code</button>
        <a class="button ghost" href="${SIGN_IN_PATH}">Back to sign-in</a>`;
      return sendPlainPage(reply, {
        title: 'Forgot your password?',
        lead: "We'll email you a code to choose a new one.",
        body: form(reply, {}, fields),
      });
    },
    async submit({ body, ip }, reply) {
      const { email } = parseOrRefuse(forgotPasswordSchema, body);
      await requestReset(context, { email, ip });
      return reply
        .setCookie(EMAIL_COOKIE, email, {
          maxAge: LIMITS.mailedCodeMinutes * 60,
        })
        .redirect('/office/reset-password', 303);
    },
  });

  formPage(app, '/reset-password', {
    access: 'public',
    show(request, reply) {
      const fields = html`${ownEmailField(request, request.cookies[EMAIL_COOKIE])}
        ${mailedCodeField(request, 'code')} ${newPasswordField(request)}
        <button class="button primary">Set password</button>
        <a class="button ghost" href="/office/forgot-password"
          >Send another code</a
        >`;
      return sendPlainPage(reply, {
        title: 'Check your email',
        lead: `If this address has an account, a code is on its way. It works for ${LIMITS.mailedCodeMinutes} minutes.`,
        body: form(reply, {}, fields),
      });
    },
    async submit({ body, ip }, reply) {
      const reset = { ...parseOrRefuse(resetPasswordSchema, body), ip };
      const token = await resetPassword(context.db, reset, admitToOffice);
      reply.clearCookie(EMAIL_COOKIE);
      return token
        ? enterOffice(reply, token)
        : reply.redirect(READY_PATH, 303);
    },
  });
};
