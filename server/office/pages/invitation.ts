import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  APP_SCHEME,
  newPasswordSchema,
  newUserSchema,
  type User,
} from '@lotlight/domain/account';
import { parseOrRefuse } from '@lotlight/domain/errors';
import type { Routes } from '../../http/routes';
import { acceptInvitation, findInvitee } from '../../staff/invitations';
import { formPage } from '../formPage';
import { form, textField } from '../forms';
import { html } from '../html';
import { sendPlainPage } from '../page';
import { SIGN_IN_PATH } from '../session';
import { newPasswordField } from './accountFields';

export const READY_PATH = '/office/ready';

const acceptanceSchema = z.object({
  name: newUserSchema.shape.name,
  password: newPasswordSchema,
});

const tokenOf = ({ params }: FastifyRequest) =>
  z.object({ token: z.string() }).parse(params).token;

function showInvitation(reply: FastifyReply, invitee: User) {
  const { request } = reply;
  const email = textField(request, {
    name: 'email',
    label: 'Email',
    value: invitee.email,
    attributes: html`autocomplete="username" readonly`,
  });
  const name = textField(request, {
    name: 'name',
    label: 'Your name',
    value: invitee.displayName,
    attributes: html`autocomplete="name"`,
  });
  const fields = html`${email} ${name} ${newPasswordField(request)}
    <button class="button primary">Set password</button>`;
  return sendPlainPage(reply, {
    title: 'Welcome to Lotlight',
    lead: "Choose the password that you'll sign in with.",
    body: form(reply, {}, fields),
  });
}

const showSpent = (reply: FastifyReply) =>
  sendPlainPage(reply.code(404), {
    title: 'This link is used up',
    lead: 'The invitation has been accepted, withdrawn or has expired. If you still need a password, we can email you a code.',
    body: html`<a class="button primary" href="/office/forgot-password"
      >Email me a code</a
    >`,
  });

export const invitationPages: Routes = async (app, { db }) => {
  formPage(app, '/invitation/:token', {
    access: 'public',
    async show(request, reply) {
      const invitee = await findInvitee(db, tokenOf(request));
      return invitee ? showInvitation(reply, invitee) : showSpent(reply);
    },
    async submit(request, reply) {
      await acceptInvitation(
        db,
        tokenOf(request),
        parseOrRefuse(acceptanceSchema, request.body),
      );
      return reply.redirect(READY_PATH, 303);
    },
  });

  app.get('/ready', { config: { access: 'public' } }, (_request, reply) =>
    sendPlainPage(reply, {
      title: 'Your password is set',
      lead: 'Open the Lotlight app on your phone or tablet, and sign in with your email and this password.',
      body: html`<div class="stack">
        <a class="button primary" href="${APP_SCHEME}://">Open the app</a>
        <a class="button ghost" href="${SIGN_IN_PATH}"
          >Owners: go to the office</a
        >
      </div>`,
    }),
  );
};
