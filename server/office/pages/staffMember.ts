import type { FastifyReply, FastifyRequest } from 'fastify';
import { notFound, parseOrRefuse } from '@lotlight/domain/errors';
import { isNewcomer } from '../../auth/users';
import { idParams, type Routes } from '../../http/routes';
import {
  changeMembership,
  isLastOwner,
  revokeMembership,
} from '../../staff/memberships';
import {
  getStaffMember,
  listStaff,
  type StaffMember,
} from '../../staff/queries';
import { redirectWithNotice } from '../flash';
import { formPage } from '../formPage';
import { form, lastChance } from '../forms';
import { html } from '../html';
import { officePath, sendOfficePage } from '../layout';
import { card, emptyState } from '../parts';
import { accessForm, accessFormSchema } from './accessForm';
import { inviteAndReport } from './staff';

function userIdOf({ params }: FastifyRequest) {
  const { data } = idParams.safeParse(params);
  if (!data) {
    throw notFound('Staff member');
  }
  return data.id;
}

const ONLY_OWNER = emptyState({
  icon: 'key-round',
  title: "You're the only owner",
  message:
    'A dealership always has an owner. To step back or leave, make someone else an owner first.',
});

function controls(reply: FastifyReply, member: StaffMember) {
  const path = officePath(reply.request, `/staff/${member.id}`);
  const invitation = card({
    title: 'Invitation',
    lead: "They haven't chosen a password yet.",
    body: form(
      reply,
      { action: `${path}/invitation` },
      html`<button class="button">Send it again</button>`,
    ),
  });
  const removal = card({
    title: 'Leaving?',
    lead: 'Their history stays, and their open leads go back to the team.',
    body: html`<a class="button danger" href="${path}/remove"
      >Remove from staff</a
    >`,
  });
  return html`<div class="columns">
    ${card({ title: 'Access', body: accessForm(reply, member) })}
    <div class="stack">${isNewcomer(member) && invitation} ${removal}</div>
  </div>`;
}

/** An owner who changed their own access may have no staff page to go back to. */
const backToStaff = (
  reply: FastifyReply,
  { id }: StaffMember,
  message: string,
) =>
  redirectWithNotice(
    reply,
    id === reply.request.member.userId
      ? '/office'
      : officePath(reply.request, '/staff'),
    message,
  );

export const staffMemberPages: Routes = async (app, context) => {
  const { db } = context;
  const memberOf = (request: FastifyRequest) =>
    getStaffMember(db, request.member.dealershipId, userIdOf(request));

  formPage(app, '/staff/:id', {
    access: 'office',
    async show(request, reply) {
      const member = await memberOf(request);
      const staff = await listStaff(db, request.member.dealershipId);
      return sendOfficePage(reply, {
        tab: 'Staff',
        back: true,
        title: member.displayName,
        lead: member.email,
        body: isLastOwner(staff, member.id)
          ? ONLY_OWNER
          : controls(reply, member),
      });
    },
    async submit(request, reply) {
      const standing = parseOrRefuse(accessFormSchema, request.body);
      const member = await changeMembership(
        db,
        request.member,
        userIdOf(request),
        standing,
      );
      return backToStaff(reply, member, `Saved ${member.displayName}'s access`);
    },
  });

  app.post(
    '/staff/:id/invitation',
    { config: { access: 'office' } },
    async (request, reply) =>
      inviteAndReport(context, reply, await memberOf(request)),
  );

  formPage(app, '/staff/:id/remove', {
    access: 'office',
    async show(request, reply) {
      const member = await memberOf(request);
      return sendOfficePage(reply, {
        tab: 'Staff',
        back: true,
        title: `Remove ${member.displayName}?`,
        lead: member.email,
        body: lastChance(reply, {
          points: [
            `They lose access to ${request.office.dealership.name} at once.`,
            'Their open leads become unassigned, for anyone to take.',
            'Their notes, calls and changes stay in the history.',
          ],
          confirm: 'Remove',
          cancelPath: officePath(request, `/staff/${member.id}`),
        }),
      });
    },
    async submit(request, reply) {
      const member = await revokeMembership(
        db,
        request.member,
        userIdOf(request),
      );
      return backToStaff(
        reply,
        member,
        `${member.displayName} no longer has access`,
      );
    },
  });
};
