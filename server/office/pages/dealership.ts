import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  distanceUnitSchema,
  type DistanceUnit,
} from '@lotlight/domain/account';
import { parseOrRefuse } from '@lotlight/domain/errors';
import { groupDigits } from '@lotlight/domain/numbers';
import {
  changeDealership,
  dealershipChangesSchema,
  factorTo,
} from '../../dealerships/changes';
import { listTimeZones } from '../../dealerships/timeZones';
import type { Routes } from '../../http/routes';
import { redirectWithNotice } from '../flash';
import { formPage } from '../formPage';
import { form, radioGroup, selectField, textField } from '../forms';
import { html } from '../html';
import { officePath, sendOfficePage } from '../layout';
import { card } from '../parts';
import { zoneName } from '../times';
import { leadAddressCard } from './leadAddress';

const UNIT_NAMES: Record<DistanceUnit, string> = {
  mi: 'Miles',
  km: 'Kilometers',
};
const EXAMPLE_MILEAGE = 50_000;

/** The style sheet shows this only while the other unit is picked. */
function mileageQuestion(request: FastifyRequest, from: DistanceUnit) {
  const to = from === 'mi' ? 'km' : 'mi';
  const example = (factor: number) =>
    `${groupDigits(EXAMPLE_MILEAGE)} ${from} becomes ${groupDigits(Math.round(EXAMPLE_MILEAGE * factor))} ${to}`;
  const question = radioGroup(request, {
    name: 'mileages',
    label: 'Mileages that are already saved',
    options: [
      {
        value: 'convert',
        label: 'Convert them',
        detail: `${example(factorTo(to))}, in history too`,
      },
      {
        value: 'keep',
        label: 'Keep the numbers',
        detail: `${example(1)}: the unit was wrong all along`,
      },
    ],
  });
  return html`<div class="on-change-to-${to}">${question}</div>`;
}

function detailsCard(reply: FastifyReply, zones: string[]) {
  const { request } = reply;
  const { name, timeZone, distanceUnit, currency } = request.office.dealership;
  const fields = [
    textField(request, { name: 'name', label: 'Name', value: name }),
    selectField(request, {
      name: 'timeZone',
      label: 'Time zone',
      value: timeZone,
      hint: "The dashboard's days begin and end by this clock.",
      options: zones.map(value => ({ value, label: zoneName(value) })),
    }),
    selectField(request, {
      name: 'distanceUnit',
      label: 'Distance unit',
      value: distanceUnit,
      options: distanceUnitSchema.options.map(value => ({
        value,
        label: UNIT_NAMES[value],
      })),
    }),
    mileageQuestion(request, distanceUnit),
    html`<div class="actions">
      <button class="button primary">Save changes</button>
    </div>`,
  ];
  return card({
    title: 'Details',
    lead: `Prices are in ${currency}.`,
    body: form(reply, {}, html`${fields}`),
  });
}

export const dealershipPages: Routes = async (app, context) => {
  formPage(app, '/dealership', {
    access: 'office',
    async show(request, reply) {
      const cards = [
        detailsCard(reply, await listTimeZones(context.db)),
        await leadAddressCard(context, request),
      ];
      return sendOfficePage(reply, {
        tab: 'Dealership',
        title: 'Dealership',
        lead: 'What the app shows your staff, and where buyers reach you.',
        body: html`<div class="columns even">${cards}</div>`,
      });
    },
    async submit(request, reply) {
      await changeDealership(
        context.db,
        request.member,
        parseOrRefuse(dealershipChangesSchema, request.body),
      );
      return redirectWithNotice(
        reply,
        officePath(request, '/dealership'),
        'Changes saved',
      );
    },
  });
};
