import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  defaultPermissions,
  PERMISSIONS,
  ROLE_NAMES,
  roleSchema,
  type Role,
} from '@lotlight/domain/access';
import { newUserSchema, type User } from '@lotlight/domain/account';
import { parseOrRefuse, Refusal } from '@lotlight/domain/errors';
import { isNewcomer } from '../../auth/users';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { sendInvitation } from '../../staff/invitations';
import { addToStaff } from '../../staff/memberships';
import { listStaff, type StaffMember } from '../../staff/queries';
import { redirectWithNotice } from '../flash';
import { formPage } from '../formPage';
import { form, textField } from '../forms';
import { html } from '../html';
import { icon } from '../icons';
import { officePath, sendOfficePage } from '../layout';
import { badge, card, disc, rowList, type Tone } from '../parts';
import { roleField } from './accountFields';

const invitationSchema = newUserSchema.extend({ role: roleSchema });

const ROLE_TONES: Record<Role, Tone> = {
  owner: 'accent',
  manager: 'green',
  sales: 'neutral',
};

const JUMP_TO_INVITATION = html`<div class="actions when-stacked">
  <a class="button" href="#name">${icon('mail')}Invite someone</a>
</div>`;

const initialsOf = (name: string) =>
  (name.match(/(?<!\S)\p{L}/gu) ?? []).slice(0, 2).join('').toUpperCase();

function staffRow(request: FastifyRequest, member: StaffMember) {
  const { id, role, displayName, permissions } = member;
  const isCustom = PERMISSIONS.some(
    name => permissions[name] !== defaultPermissions(role)[name],
  );
  const badges = [
    isNewcomer(member) && badge('amber', 'Invited'),
    isCustom && badge('neutral', 'Custom'),
    badge(ROLE_TONES[role], ROLE_NAMES[role]),
  ];
  return {
    href: officePath(request, `/staff/${id}`),
    leading: disc(ROLE_TONES[role], initialsOf(displayName)),
    title: id === request.member.userId ? `${displayName} (you)` : displayName,
    detail: member.email,
    trailing: html`${badges}`,
  };
}

function invitationCard(reply: FastifyReply) {
  const { request } = reply;
  const fields = [
    textField(request, {
      name: 'name',
      label: 'Name',
      attributes: html`autocomplete="off"`,
    }),
    textField(request, {
      name: 'email',
      label: 'Email',
      attributes: html`type="email" autocomplete="off"`,
    }),
    roleField(request, 'sales'),
    html`<button class="button primary">
      ${icon('mail')}Send invitation
    </button>`,
  ];
  return card({
    title: 'Invite someone',
    lead: 'They get an email, and choose their own password.',
    body: form(reply, {}, html`${fields}`),
  });
}

/** The person is on the staff by now, so mail that fails is reported and can be sent again. */
export async function inviteAndReport(
  context: Context,
  reply: FastifyReply,
  invitee: User,
) {
  const { request } = reply;
  try {
    await sendInvitation(context, invitee, request.office);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const problem = `${invitee.email} is on the staff, but has no invitation yet. ${error.message}`;
    return redirectWithNotice(
      reply,
      officePath(request, `/staff/${invitee.id}`),
      problem,
      'red',
    );
  }
  return redirectWithNotice(
    reply,
    officePath(request, '/staff'),
    `Invitation sent to ${invitee.email}`,
  );
}

export const staffPage: Routes = async (app, context) => {
  formPage(app, '/staff', {
    access: 'office',
    async show(request, reply) {
      const staff = await listStaff(context.db, request.member.dealershipId);
      const rows = staff.map(member => staffRow(request, member));
      return sendOfficePage(reply, {
        tab: 'Staff',
        title: 'Staff',
        lead: `${staff.length === 1 ? 'Only you have' : `${staff.length} people have`} access. A change holds from a person's very next tap.`,
        body: html`${rows.length > 2 && JUMP_TO_INVITATION}
          <div class="columns">${rowList(rows)} ${invitationCard(reply)}</div>`,
      });
    },
    async submit({ member, body }, reply) {
      const invitee = await addToStaff(
        context.db,
        member,
        parseOrRefuse(invitationSchema, body),
      );
      return inviteAndReport(context, reply, invitee);
    },
  });
};
