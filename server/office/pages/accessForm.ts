import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import {
  defaultPermissions,
  PERMISSION_NAMES,
  ROLES,
  roleSchema,
} from '@lotlight/domain/access';
import type { StaffMember, Standing } from '../../staff/queries';
import { checkbox, form } from '../forms';
import { html } from '../html';
import { roleField } from './accountFields';

const CHOICES = [
  ['editVehicles', 'Add cars, change prices and mark them sold'],
  ['workLeads', "See buyers' details, call them and get alerts"],
  ['viewDashboard', 'See sales and lead figures'],
] as const;

const ticked = z.stringbool().default(false);

export const accessFormSchema = z
  .object({
    role: roleSchema,
    editVehicles: ticked,
    workLeads: ticked,
    viewDashboard: ticked,
  })
  .transform(({ role, ...ticks }): Standing => ({
    role,
    permissions: { ...defaultPermissions(role), ...ticks },
  }));

// The page's script ticks these when a role is picked.
const ROLE_DEFAULTS = JSON.stringify(
  Object.fromEntries(ROLES.map(role => [role, defaultPermissions(role)])),
);

export function accessForm(
  reply: FastifyReply,
  { role, permissions }: StaffMember,
) {
  const { request } = reply;
  const boxes = CHOICES.map(([name, detail]) =>
    checkbox(request, {
      name,
      detail,
      label: PERMISSION_NAMES[name],
      checked: permissions[name],
    }),
  );
  const fields = html`${roleField(request, role)}
    <fieldset class="permissions" data-role-defaults="${ROLE_DEFAULTS}">
      <legend>Permissions</legend>
      ${boxes}
      <p class="caption">Only owners can manage photos.</p>
    </fieldset>
    <div class="actions">
      <button class="button primary">Save changes</button>
    </div>`;
  return form(reply, {}, fields);
}
