import { loginSchema } from '@lotlight/domain/account';
import { parseOrRefuse } from '@lotlight/domain/errors';
import { signInWithPassword } from '../../auth/signIn';
import type { Routes } from '../../http/routes';
import { redirectWithNotice } from '../flash';
import { formPage } from '../formPage';
import { form, passwordField } from '../forms';
import { html } from '../html';
import { sendPlainPage } from '../page';
import {
  admitToOffice,
  enterOffice,
  leaveOffice,
  SIGN_IN_PATH,
} from '../session';
import { ownEmailField } from './accountFields';

export const signInPages: Routes = async (app, { db, settings }) => {
  formPage(app, '/sign-in', {
    access: 'public',
    show(request, reply) {
      const password = passwordField(request, {
        name: 'password',
        label: 'Password',
        attributes: html`autocomplete="current-password"`,
      });
      const google = html`<a class="button" href="/office/google"
        >Continue with Google</a
      >`;
      const fields = html`${ownEmailField(request)} ${password}
        <button class="button primary">Sign in</button>
        ${settings.GOOGLE_CLIENT_ID && google}
        <a class="button ghost" href="/office/forgot-password"
          >Forgot password?</a
        >`;
      return sendPlainPage(reply, {
        title: 'Sign in to the office',
        lead: 'Where owners manage staff, settings, imports and exports.',
        body: form(reply, {}, fields),
      });
    },
    async submit({ body, ip }, reply) {
      const credentials = { ...parseOrRefuse(loginSchema, body), ip };
      return enterOffice(
        reply,
        await signInWithPassword(db, credentials, admitToOffice),
      );
    },
  });

  app.post(
    '/sign-out',
    { config: { access: 'office' } },
    async (_request, reply) => {
      await leaveOffice(db, reply);
      return redirectWithNotice(reply, SIGN_IN_PATH, "You're signed out");
    },
  );
};
