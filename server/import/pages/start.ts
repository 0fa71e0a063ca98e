import { LIMITS } from '@lotlight/domain/limits';
import { groupDigits } from '@lotlight/domain/numbers';
import type { FastifyReply } from 'fastify';
import { megabytes } from '../../http/upload';
import { csrfTokenOf } from '../../office/csrf';
import { html, type Html } from '../../office/html';
import { icon, type IconName } from '../../office/icons';
import { officePath } from '../../office/layout';
import {
  badge,
  card,
  disc,
  emptyState,
  notice,
  rowList,
  type Tone,
} from '../../office/parts';
import { clockOf } from '../../office/times';
import type { UploadSummary } from '../uploads';

const STATES: Record<UploadSummary['status'], [Tone, string]> = {
  reading: ['neutral', 'Reading'],
  ready: ['amber', 'Not imported yet'],
  importing: ['accent', 'Importing'],
  done: ['green', 'Imported'],
  failed: ['red', 'Failed'],
};

interface DropArea {
  id: string;
  path: string;
  icon: IconName;
  label: string;
  hint: string;
  attributes: Html;
}

/** import.js sends what is dropped or chosen, and fills in the hidden parts. */
const dropArea = (reply: FastifyReply, area: DropArea) =>
  html`<form
    class="stack"
    id="${area.id}"
    action="${officePath(reply.request, area.path)}"
    data-csrf="${csrfTokenOf(reply)}"
  >
    <label class="drop">
      <input
        type="file"
        aria-describedby="${area.id}-hint"
        ${area.attributes}
      />
      ${disc('accent', icon(area.icon))}
      <span class="row-title">${area.label}</span>
    </label>
    <p class="caption" id="${area.id}-hint">${area.hint}</p>
    <progress aria-label="Upload" hidden></progress>
    <div data-status hidden>${notice('accent', '')}</div>
    <div data-failure hidden>${notice('red', '')}</div>
  </form>`;

const stockCard = (reply: FastifyReply) =>
  card({
    title: 'Stock list',
    lead: 'An export from Frazer, DealerCenter, vAuto, HomeNet or another system, or your own spreadsheet.',
    body: dropArea(reply, {
      id: 'stock-drop',
      path: '/import',
      icon: 'file-spreadsheet',
      label: 'Drop a stock file here, or choose one',
      hint: `CSV, TSV or .xlsx, up to ${groupDigits(LIMITS.importRows)} rows and ${megabytes(LIMITS.importBytes)}.`,
      attributes: html`accept=".csv,.tsv,.txt,.xlsx"`,
    }),
  });

const picturesCard = (reply: FastifyReply) =>
  card({
    title: 'Photos',
    lead: 'Once the cars are in, add pictures whose names begin with a VIN or stock number, like 4095_1.jpg.',
    body: dropArea(reply, {
      id: 'picture-drop',
      path: '/import/pictures',
      icon: 'images',
      label: 'Drop pictures here, or choose them',
      hint: `JPEG, PNG, WebP or AVIF, up to ${LIMITS.photosPerVehicle} a car, in order of name.`,
      attributes: html`accept="image/jpeg,image/png,image/webp,image/avif"
      multiple`,
    }),
  });

const NOTHING_YET = emptyState({
  icon: 'upload',
  title: 'No imports yet',
  message:
    'Drop a stock file above. Import it again whenever it changes: cars that are already here are updated, not added twice.',
});

export function startPage(reply: FastifyReply, uploads: UploadSummary[]) {
  const timeOf = clockOf(reply.request.member.timeZone);
  const rows = uploads.map(({ id, fileName, status, createdAt }) => ({
    leading: disc('neutral', icon('file-spreadsheet')),
    title: fileName,
    detail: timeOf(createdAt),
    trailing: badge(...STATES[status]),
    href: officePath(reply.request, `/import/${id}`),
  }));
  return {
    title: 'Import',
    lead: 'Bring in your whole lot from a file. Nothing is saved until you have seen the preview.',
    body: html`<noscript
        >${notice('amber', 'Turn on JavaScript to upload files.')}</noscript
      >
      <div class="columns even">${stockCard(reply)} ${picturesCard(reply)}</div>
      ${
        rows.length > 0
          ? html`<section class="stack">
              <h2>Recent imports</h2>
              ${rowList(rows)}
            </section>`
          : NOTHING_YET
      }`,
  };
}
