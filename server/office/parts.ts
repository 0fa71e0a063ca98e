import { html, type Html } from './html';
import { icon, type IconName } from './icons';

export const TONES = ['accent', 'green', 'amber', 'red', 'neutral'] as const;
export type Tone = (typeof TONES)[number];

const NOTICE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  neutral: 'info',
  green: 'circle-check',
  amber: 'circle-alert',
  red: 'circle-alert',
};

export const notice = (tone: Tone, message: string | Html) =>
  html`<div
    class="notice tone-${tone}"
    role="${tone === 'red' ? 'alert' : 'status'}"
  >
    ${icon(NOTICE_ICONS[tone])}
    <p>${message}</p>
  </div>`;

export const badge = (tone: Tone, label: string) =>
  html`<span class="badge tone-${tone}">${label}</span>`;

export const disc = (tone: Tone, content: string | Html) =>
  html`<span class="disc tone-${tone}" aria-hidden="true">${content}</span>`;

export const card = ({
  title,
  lead,
  body,
}: {
  title: string;
  lead?: string;
  body: Html;
}) =>
  html`<section class="card stack">
    <header>
      <h2>${title}</h2>
      ${lead && html`<p class="secondary">${lead}</p>`}
    </header>
    ${body}
  </section>`;

interface Row {
  leading: Html;
  title: string | Html;
  detail: string | Html;
  trailing?: Html;
  href?: string;
}

function row({ leading, title, detail, trailing, href }: Row) {
  const content = html`${leading}
    <span class="row-text">
      <span class="row-title">${title}</span>
      <span class="caption">${detail}</span>
    </span>
    ${trailing && html`<span class="row-trailing">${trailing}</span>`}`;
  return href
    ? html`<li>
        <a class="row" href="${href}">${content} ${icon('chevron-right')}</a>
      </li>`
    : html`<li><div class="row">${content}</div></li>`;
}

export const rowList = (rows: Row[]) =>
  html`<ul class="card rows">
    ${rows.map(row)}
  </ul>`;

export const emptyState = (state: {
  icon: IconName;
  title: string;
  message: string;
  action?: Html;
}) =>
  html`<section class="card empty">
    ${disc('accent', icon(state.icon))}
    <h2>${state.title}</h2>
    <p class="secondary">${state.message}</p>
    ${state.action}
  </section>`;

export const copyable = ({
  label,
  value,
  hint,
}: {
  label: string;
  value: string;
  hint: string;
}) =>
  html`<div class="field" role="group" aria-label="${label}">
    <span class="label">${label}</span>
    <div class="control">
      <code>${value}</code>
      <button type="button" data-copy aria-live="polite">
        ${icon('copy')}<span>Copy</span>
      </button>
    </div>
    <p class="caption">${hint}</p>
  </div>`;
