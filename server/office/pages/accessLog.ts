import { z } from 'zod';
import { readAccessLog, type AccessEvent } from '../../dealerships/accessLog';
import { ACCESS_EVENTS } from '../../dealerships/tables';
import type { Routes } from '../../http/routes';
import { html } from '../html';
import { icon, type IconName } from '../icons';
import { officePath, sendOfficePage } from '../layout';
import { disc, emptyState, rowList, type Tone } from '../parts';
import { clockOf, zoneName } from '../times';

const KINDS: Record<
  AccessEvent,
  { label: string; icon: IconName; tone: Tone }
> = {
  sign_in: { label: 'Sign-ins', icon: 'key-round', tone: 'neutral' },
  permissions: { label: 'Permissions', icon: 'users', tone: 'accent' },
  consent: { label: 'AI consent', icon: 'sparkles', tone: 'green' },
  erasure: { label: 'Erasures', icon: 'eraser', tone: 'red' },
  export: { label: 'Exports', icon: 'download', tone: 'amber' },
  import: { label: 'Imports', icon: 'upload', tone: 'green' },
  settings: { label: 'Settings', icon: 'building', tone: 'accent' },
};

const querySchema = z.object({
  event: z.enum(ACCESS_EVENTS).optional(),
  before: z.coerce.number().int().positive().optional(),
});

const NOTHING = emptyState({
  icon: 'scroll-text',
  title: 'Nothing recorded',
  message:
    'When something of this kind happens, it is listed here with who did it and when.',
});

export const accessLogPage: Routes = async (app, { db }) => {
  app.get(
    '/log',
    { config: { access: 'office' }, schema: { querystring: querySchema } },
    async (request, reply) => {
      const { query, member } = request;
      const { entries, older } = await readAccessLog(
        db,
        member.dealershipId,
        query,
      );
      const timeOf = clockOf(member.timeZone);
      const pathTo = (event?: AccessEvent, before?: number) => {
        const search = new URLSearchParams({
          ...(event && { event }),
          ...(before && { before: String(before) }),
        });
        return officePath(request, `/log?${search}`);
      };

      const chips = [undefined, ...ACCESS_EVENTS].map(
        event =>
          html`<a
            class="chip"
            href="${pathTo(event)}"
            aria-current="${String(event === query.event)}"
          >
            <span>${event ? KINDS[event].label : 'All'}</span>
          </a>`,
      );
      const rows = entries.map(({ event, detail, displayName, email, at }) => ({
        leading: disc(KINDS[event].tone, icon(KINDS[event].icon)),
        title: detail,
        detail: displayName
          ? `${displayName} · ${email}`
          : "The server's operator",
        trailing: html`<time class="mono" datetime="${at}"
          >${timeOf(at)}</time
        >`,
      }));
      const paging = [
        query.before &&
          html`<a class="button" href="${pathTo(query.event)}">Newest</a>`,
        older &&
          html`<a class="button" href="${pathTo(query.event, older)}"
            >Older</a
          >`,
      ];

      return sendOfficePage(reply, {
        tab: 'Access log',
        title: 'Access log',
        lead: `Who signed in, changed access or took data out. Times are in ${zoneName(member.timeZone)}.`,
        body: html`<div class="stack">
          <nav class="chips" aria-label="Kind of event">${chips}</nav>
          ${rows.length > 0 ? rowList(rows) : NOTHING}
          <div class="actions">${paging}</div>
        </div>`,
      });
    },
  );
};
