import { Readable } from 'node:stream';
import { todayIn } from '@lotlight/domain/calendar';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { form } from '../office/forms';
import { html } from '../office/html';
import { icon } from '../office/icons';
import { sendOfficePage } from '../office/layout';
import { card } from '../office/parts';
import { sendCsv } from './csv';
import { EXPORT_KINDS, startExport, type ExportKind } from './startExport';

const config = { access: 'office' } as const;

const CARDS: Record<ExportKind, { title: string; lead: string }> = {
  vehicles: {
    title: 'Vehicles',
    lead: 'Every car, sold ones too, with its specs, features and description. Edit it and import it to change many at once.',
  },
  sales: {
    title: 'Sales',
    lead: 'Each sold car with its date, asking price, sold price and days in stock.',
  },
  leads: {
    title: 'Leads',
    lead: "Every inquiry with its status and car. It holds buyers' personal details, so keep it safe.",
  },
};

export const exportPages: Routes = async (app, { db }) => {
  app.get('/export', { config }, (_request, reply) => {
    const cards = EXPORT_KINDS.map(kind =>
      card({
        ...CARDS[kind],
        body: html`<button class="button" name="kind" value="${kind}">
          ${icon('download')}Download ${kind}
        </button>`,
      }),
    );
    return sendOfficePage(reply, {
      tab: 'Export',
      title: 'Export',
      lead: 'Your data as CSV files that open in Excel. Each download is recorded in the access log.',
      body: form(reply, {}, html`<div class="downloads">${cards}</div>`),
    });
  });

  app.post(
    '/export',
    { config, schema: { body: z.object({ kind: z.enum(EXPORT_KINDS) }) } },
    async ({ office, member, body: { kind } }, reply) => {
      const pieces = await startExport(
        db,
        office.dealership,
        member.userId,
        kind,
      );
      return sendCsv(
        reply,
        `${kind}-${todayIn(member.timeZone)}`,
        Readable.from(pieces, { objectMode: false }),
      );
    },
  );
};
