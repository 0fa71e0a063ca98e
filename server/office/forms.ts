import type { FastifyReply, FastifyRequest } from 'fastify';
import { csrfTokenOf } from './csrf';
import { html, type Html } from './html';
import { icon } from './icons';
import { notice } from './parts';

/** A form with its CSRF token. Without an `action` it posts to its page, and says why that was refused. */
export function form(
  reply: FastifyReply,
  { action }: { action?: string },
  body: Html,
) {
  const { refusal } = reply.request;
  const isUnexplained =
    !action &&
    refusal &&
    Object.keys(refusal.details.fields ?? {}).length === 0;
  return html`<form
    class="stack"
    method="post"
    ${action && html`action="${action}"`}
  >
    ${hiddenFields({ _csrf: csrfTokenOf(reply) })}
    ${isUnexplained && notice('red', refusal.message)} ${body}
  </form>`;
}

export const hiddenFields = (values: Record<string, string>) =>
  Object.entries(values).map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}" />`,
  );

/** What a refused post held in a field; otherwise the saved value. */
export function shownValue(
  { refusal, body }: FastifyRequest,
  name: string,
  saved = '',
) {
  const posted: unknown = refusal ? Object(body)[name] : saved;
  return typeof posted === 'string' ? posted : '';
}

interface Field {
  name: string;
  label: string;
  value?: string;
  hint?: string;
}

interface Option {
  value: string;
  label: string;
  detail?: string;
}

function remarkOn(request: FastifyRequest, { name, hint }: Field) {
  const error = request.refusal?.details.fields?.[name];
  const id = `${name}-remark`;
  if (error) {
    return {
      aria: html`aria-invalid="true" aria-describedby="${id}" autofocus`,
      remark: html`<p class="caption error" id="${id}" role="alert">
        ${error}
      </p>`,
    };
  }
  return {
    aria: hint && html`aria-describedby="${id}"`,
    remark: hint && html`<p class="caption" id="${id}">${hint}</p>`,
  };
}

function labelled(
  request: FastifyRequest,
  field: Field,
  control: (attributes: Html) => Html,
) {
  const { aria, remark } = remarkOn(request, field);
  return html`<div class="field">
    <label for="${field.name}">${field.label}</label>
    <div class="control">
      ${control(html`id="${field.name}" name="${field.name}" ${aria}`)}
    </div>
    ${remark}
  </div>`;
}

export const textField = (
  request: FastifyRequest,
  field: Field & { attributes?: Html },
) =>
  labelled(
    request,
    field,
    attributes =>
      html`<input
        ${attributes}
        ${field.attributes}
        value="${shownValue(request, field.name, field.value)}"
        required
      />`,
  );

export const passwordField = (
  request: FastifyRequest,
  field: Field & { attributes: Html },
) =>
  labelled(
    request,
    field,
    attributes =>
      html`<input type="password" ${attributes} ${field.attributes} required />
        <button
          type="button"
          data-reveal="${field.name}"
          aria-label="Show what you typed"
          aria-pressed="false"
        >
          ${icon('eye')}${icon('eye-off')}
        </button>`,
  );

export function selectField(
  request: FastifyRequest,
  field: Field & { options: Option[] },
) {
  const chosen = shownValue(request, field.name, field.value);
  const options = field.options.map(
    ({ value, label }) =>
      html`<option value="${value}" ${value === chosen && 'selected'}>
        ${label}
      </option>`,
  );
  return labelled(
    request,
    field,
    attributes =>
      html`<select ${attributes}>
          ${options}</select
        >${icon('chevron-down')}`,
  );
}

function choice(
  type: 'radio' | 'checkbox',
  name: string,
  option: Option,
  chosen: string,
) {
  const id = `${name}-${option.value}`;
  return html`<label class="choice">
    <input
      type="${type}"
      name="${name}"
      value="${option.value}"
      aria-labelledby="${id}"
      aria-describedby="${id}-detail"
      ${option.value === chosen && 'checked'}
    />
    <span class="row-text">
      <span class="row-title" id="${id}">${option.label}</span>
      <span class="caption" id="${id}-detail">${option.detail}</span>
    </span>
  </label>`;
}

export const radioGroup = (
  request: FastifyRequest,
  field: Field & { options: Option[] },
) =>
  html`<fieldset>
    <legend>${field.label}</legend>
    ${field.options.map(option => choice('radio', field.name, option, shownValue(request, field.name, field.value)))}
    ${remarkOn(request, field).remark}
  </fieldset>`;

export const checkbox = (
  request: FastifyRequest,
  {
    name,
    checked,
    ...text
  }: { name: string; checked: boolean; label: string; detail?: string },
) =>
  choice(
    'checkbox',
    name,
    { ...text, value: 'on' },
    shownValue(request, name, checked ? 'on' : ''),
  );

/** Says what a step that cannot be undone will do, and posts to its page to do it. */
export function lastChance(
  reply: FastifyReply,
  {
    points,
    confirm,
    cancelPath,
  }: { points: string[]; confirm: string; cancelPath: string },
) {
  const body = html`<ul class="points">
      ${points.map(point => html`<li>${point}</li>`)}
    </ul>
    <div class="actions">
      <button class="button danger">${confirm}</button>
      <a class="button" href="${cancelPath}">Cancel</a>
    </div>`;
  return html`<section class="card readable">
    ${form(reply, {}, body)}
  </section>`;
}
