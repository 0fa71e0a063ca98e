import type { FastifyRequest } from 'fastify';
import { ROLE_NAMES, ROLES, type Role } from '@lotlight/domain/access';
import { LIMITS } from '@lotlight/domain/limits';
import { passwordField, radioGroup, textField } from '../forms';
import { html } from '../html';

export const ownEmailField = (request: FastifyRequest, value?: string) =>
  textField(request, {
    name: 'email',
    label: 'Email',
    value,
    attributes: html`type="email" autocomplete="username"`,
  });

export const newPasswordField = (request: FastifyRequest) =>
  passwordField(request, {
    name: 'password',
    label: 'New password',
    hint: `At least ${LIMITS.shortestPassword} characters. A few unrelated words work well.`,
    attributes: html`autocomplete="new-password"
    minlength="${LIMITS.shortestPassword}"`,
  });

export const mailedCodeField = (request: FastifyRequest, name: string) =>
  textField(request, {
    name,
    label: 'Code from the email',
    attributes: html`class="mono" inputmode="numeric"
    autocomplete="one-time-code"`,
  });

const ROLE_DETAILS: Record<Role, string> = {
  sales: 'Reads the inventory and works leads',
  manager: 'Also adds, edits and sells vehicles',
  owner: 'Everything, with photos and this office',
};

export const roleField = (request: FastifyRequest, value: Role) =>
  radioGroup(request, {
    name: 'role',
    label: 'Role',
    value,
    options: ROLES.toReversed().map(role => ({
      value: role,
      label: ROLE_NAMES[role],
      detail: ROLE_DETAILS[role],
    })),
  });
