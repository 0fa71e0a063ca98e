import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorCode } from '@lotlight/domain/errors';
import { toRefusal } from '../http/errors';
import { staleForm } from './csrf';
import { html } from './html';
import { sendPlainPage } from './page';
import { notice } from './parts';

const TITLES: Partial<Record<ErrorCode, string>> = {
  forbidden: 'Not allowed',
  not_found: 'Nothing here',
  too_large: 'Too large',
  too_many: 'Too many tries',
  internal: 'Something went wrong',
  unavailable: 'Back in a moment',
};

/** The error handler for routes that a person opens in a browser. */
export function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = String(error.code).startsWith('FST_CSRF')
    ? staleForm()
    : toRefusal(error, request);
  const isInOffice = request.url.startsWith('/office');
  return sendPlainPage(reply.code(refusal.status), {
    title: TITLES[refusal.code] ?? "That didn't work",
    body: html`${notice('red', refusal.message)}
    ${isInOffice && html`<a class="button" href="/office">Back to the office</a>`}`,
  });
}
