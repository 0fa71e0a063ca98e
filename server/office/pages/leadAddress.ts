import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import {
  intakeAddresses,
  intakeKey,
  replaceIntakeKey,
} from '../../intake/keys';
import { redirectWithNotice } from '../flash';
import { formPage } from '../formPage';
import { lastChance } from '../forms';
import { html } from '../html';
import { officePath, sendOfficePage } from '../layout';
import { card, copyable, notice } from '../parts';

export async function leadAddressCard(
  { db, settings }: Context,
  request: FastifyRequest,
) {
  const key = await intakeKey(db, request.member.dealershipId);
  const { email, url } = intakeAddresses(settings, key);
  const byMail = email
    ? copyable({
        label: 'For listing sites',
        value: email,
        hint: 'Give it as your ADF/XML or CRM email address.',
      })
    : notice(
        'neutral',
        "This server doesn't take leads by email yet. Its operator can turn that on.",
      );
  const byPost = copyable({
    label: 'For your website',
    value: url ?? `/intake/${key}`,
    hint: `Its forms post ADF or plain text to this ${url ? 'address' : 'path on this server'}.`,
  });
  return card({
    title: 'Lead address',
    lead: 'Inquiries sent here appear in the app by themselves.',
    body: html`${byMail} ${byPost}
      <div class="actions">
        <a class="button" href="${officePath(request, '/lead-address')}"
          >Replace address</a
        >
      </div>`,
  });
}

export const leadAddressPage: Routes = async (app, { db }) => {
  formPage(app, '/lead-address', {
    access: 'office',
    show: (request, reply) =>
      sendOfficePage(reply, {
        tab: 'Dealership',
        back: true,
        title: 'Replace the lead address?',
        lead: 'Do this if it gets spam, or has reached the wrong hands.',
        body: lastChance(reply, {
          points: [
            'Inquiries sent to the old address are turned away from now on.',
            'You must give the new one to every listing site, and to your website.',
            'The leads that you already have stay.',
          ],
          confirm: 'Replace address',
          cancelPath: officePath(request, '/dealership'),
        }),
      }),
    async submit(request, reply) {
      await replaceIntakeKey(
        db,
        request.member.dealershipId,
        request.member.userId,
      );
      return redirectWithNotice(
        reply,
        officePath(request, '/dealership'),
        'The lead address is replaced. Give the new one to your listing sites',
      );
    },
  });
};
