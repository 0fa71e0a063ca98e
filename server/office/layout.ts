import type { FastifyReply, FastifyRequest } from 'fastify';
import { takeNotice } from './flash';
import { form } from './forms';
import { html } from './html';
import { icon, type IconName } from './icons';
import { sendDocument, wordmark, type Page } from './page';

const TABS = [
  { label: 'Staff', path: '/staff', icon: 'users' },
  { label: 'Import', path: '/import', icon: 'upload' },
  { label: 'Export', path: '/export', icon: 'download' },
  { label: 'Dealership', path: '/dealership', icon: 'building' },
  { label: 'Access log', path: '/log', icon: 'scroll-text' },
] as const satisfies { label: string; path: string; icon: IconName }[];

export interface OfficePage extends Page {
  tab: (typeof TABS)[number]['label'];
  /** For a page below a tab's own: links back to it. */
  back?: boolean;
}

/** The dealership is in every address, so a form left open cannot post to another one. */
export const officePath = (request: FastifyRequest, path: string) =>
  `/office/${request.member.dealershipId}${path}`;

export const signOutButton = (reply: FastifyReply) =>
  form(
    reply,
    { action: '/office/sign-out' },
    html`<button class="button ghost">
      ${icon('log-out')}<span>Sign out</span>
    </button>`,
  );

function dealershipPill({ office, owner }: FastifyRequest) {
  const name = html`<span>${office.dealership.name}</span>`;
  return owner.memberships.length > 1
    ? html`<a class="pill" href="/office" title="Switch dealership"
        >${name}${icon('chevrons-up-down')}</a
      >`
    : html`<span class="pill">${name}</span>`;
}

export function sendOfficePage(reply: FastifyReply, page: OfficePage) {
  const { request } = reply;
  const tabs = TABS.map(tab => ({
    ...tab,
    href: officePath(request, tab.path),
  }));
  const current = tabs.find(({ label }) => label === page.tab);
  const links = tabs.map(
    tab =>
      html`<a
        href="${tab.href}"
        aria-current="${tab === current ? 'page' : 'false'}"
        >${icon(tab.icon)}${tab.label}</a
      >`,
  );
  const above = page.back
    ? html`<a class="back" href="${current?.href}"
        >${icon('arrow-left')}Back to ${page.tab}</a
      >`
    : html`<p class="kicker">Office</p>`;

  return sendDocument(reply, {
    ...page,
    body: html`<header class="bar">
        ${wordmark} ${dealershipPill(request)}
        <span class="caption">${request.office.user.email}</span>
        ${signOutButton(reply)}
      </header>
      <div class="frame">
        <nav class="tabs" aria-label="Office">${links}</nav>
        <main class="page">
          <header>
            ${above}
            <h1>${page.title}</h1>
            ${page.lead && html`<p class="secondary">${page.lead}</p>`}
          </header>
          ${takeNotice(reply)} ${page.body}
        </main>
      </div>`,
  });
}
