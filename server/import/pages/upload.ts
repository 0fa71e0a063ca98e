import { groupDigits } from '@lotlight/domain/numbers';
import type { FastifyReply } from 'fastify';
import { form, hiddenFields } from '../../office/forms';
import { html, type Html } from '../../office/html';
import { officePath } from '../../office/layout';
import { card, notice } from '../../office/parts';
import type { ImportOutcome } from '../tables';
import type { Upload } from '../uploads';
import { choicesCards } from './choicesForm';
import { carListing, remarks, tally } from './reportParts';

const pathOf = ({ request }: FastifyReply, { id }: Upload, rest = '') =>
  officePath(request, `/import/${id}${rest}`);

const stepForm = (reply: FastifyReply, { turn }: Upload, body: Html) =>
  form(reply, {}, html`${hiddenFields({ turn: String(turn) })} ${body}`);

const startLink = ({ request }: FastifyReply, label: string, kind = '') =>
  html`<a class="button ${kind}" href="${officePath(request, '/import')}"
    >${label}</a
  >`;

const warningsOf = ({ report }: ImportOutcome) =>
  report.warnings.map(warning => notice('amber', warning));

function workingPage(reply: FastifyReply, upload: Upload) {
  const isImporting = upload.status === 'importing';
  return {
    title: isImporting ? 'Importing' : 'Reading the file',
    body: card({
      title: isImporting ? 'Saving your cars' : 'Checking each row',
      lead: isImporting
        ? 'They appear in the app all at once. You can leave this page meanwhile.'
        : 'Nothing is saved yet. The preview comes next.',
      body: html`<progress
        aria-label="Progress"
        data-watch="${pathOf(reply, upload, '/progress')}"
      ></progress>`,
    }),
  };
}

const failedPage = (reply: FastifyReply, upload: Upload) => ({
  title: 'Nothing was imported',
  body: stepForm(
    reply,
    upload,
    html`${notice('red', upload.failure ?? 'The import was interrupted. Your lot is as it was.')}
      <div class="actions">
        ${!upload.failure && html`<button class="button primary">Try again</button>`}
        ${startLink(reply, 'Choose another file')}
      </div>`,
  ),
});

const columnsPage = (
  reply: FastifyReply,
  upload: Upload,
  outcome: ImportOutcome,
) => ({
  title: 'Name the columns',
  body: stepForm(
    reply,
    upload,
    html`${notice('amber', `${outcome.obstacle} Choose what each one holds.`)}
      ${choicesCards(reply.request, outcome.columns, upload.choices, true)}
      <div class="actions pinned">
        <button class="button primary">Show the preview</button>
      </div>`,
  ),
});

function previewPage(
  reply: FastifyReply,
  upload: Upload,
  outcome: ImportOutcome,
) {
  const { request } = reply;
  const { report, columns } = outcome;
  const count = report.added + report.updated;
  const cars = count === 1 ? '1 car' : `${groupDigits(count)} cars`;
  return {
    title: 'Preview',
    body: stepForm(
      reply,
      upload,
      html`${tally(report, false)} ${warningsOf(outcome)}
        ${count === 0 && notice('accent', 'This file would change nothing.')}
        ${carListing(report, 'added', request.office.dealership)}
        ${carListing(report, 'updated', request.office.dealership)}
        ${remarks(report, pathOf(reply, upload, '/report.csv'))}
        ${choicesCards(request, columns, upload.choices, false)}
        <div class="actions pinned">
          <button
            class="button primary"
            name="confirm"
            value="yes"
            ${count === 0 && 'hidden'}
          >
            Import ${cars}
          </button>
          ${startLink(reply, 'Cancel')}
        </div>`,
    ),
  };
}

const donePage = (
  reply: FastifyReply,
  upload: Upload,
  outcome: ImportOutcome,
) => ({
  title: 'Import finished',
  body: html`<div class="stack">
    ${notice('green', 'Your cars are in the app.')}
    ${tally(outcome.report, true)}
    <div class="actions">
      ${startLink(reply, 'Add their photos', 'primary')}
    </div>
    ${warningsOf(outcome)}
    ${remarks(outcome.report, pathOf(reply, upload, '/report.csv'))}
  </div>`,
});

/** One address shows an upload through every stage. */
export function uploadPage(reply: FastifyReply, upload: Upload) {
  const { status, outcome } = upload;
  if (status === 'done' && outcome) {
    return donePage(reply, upload, outcome);
  }
  if (status === 'ready' && outcome) {
    return (outcome.obstacle ? columnsPage : previewPage)(
      reply,
      upload,
      outcome,
    );
  }
  return (status === 'failed' ? failedPage : workingPage)(reply, upload);
}
