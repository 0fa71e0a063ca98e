import type { FastifyReply } from 'fastify';
import { assetPath } from './assets';
import { takeNotice } from './flash';
import { html, type Html } from './html';

export interface Page {
  title: string;
  /** A sentence under the title. */
  lead?: string;
  body: Html;
  /** A file of ./assets that only this page needs. */
  script?: string;
}

// No upgrade-insecure-requests: every address is relative, and plain HTTP must work on loopback.
const CONTENT_POLICY = [
  "default-src 'self'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export const wordmark = html`<span class="wordmark"
  ><img src="${assetPath('icon.svg')}" alt="" />Lotlight</span
>`;

const scriptTag = (file: string) =>
  html`<script type="module" src="${assetPath(file)}"></script>`;

export async function sendDocument(
  reply: FastifyReply,
  { title, body, script }: Page,
) {
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <meta name="robots" content="noindex" />
        <title>${title} · Lotlight</title>
        <link rel="icon" href="${assetPath('icon.svg')}" />
        <link rel="stylesheet" href="${assetPath('office.css')}" />
        ${scriptTag('office.js')} ${script && scriptTag(script)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return reply
    .header('content-security-policy', CONTENT_POLICY)
    .type('text/html; charset=utf-8')
    .send(String(document));
}

/** A narrow page in the office's look, for someone who may not be signed in. */
export const sendPlainPage = (reply: FastifyReply, page: Page) =>
  sendDocument(reply, {
    ...page,
    body: html`<main class="plain">
      ${wordmark}
      <header>
        <h1>${page.title}</h1>
        ${page.lead && html`<p class="secondary">${page.lead}</p>`}
      </header>
      ${takeNotice(reply)} ${page.body}
    </main>`,
  });
