import { randomUUID } from 'node:crypto';
import { invalidField, notFound } from '@lotlight/domain/errors';
import {
  LEAD_STATUSES,
  leadChangesSchema,
  leadFilterSchema,
  leadQuerySchema,
  leadSchema,
  newActivitySchema,
  newLeadSchema,
  summarizeLead,
} from '@lotlight/domain/lead';
import {
  afterActivity,
  afterChanges,
  isDue,
  startsWaiting,
} from '@lotlight/domain/leadProgress';
import { matchesLeadSearch } from '@lotlight/domain/leadSearch';
import { summaryOf } from '@lotlight/domain/vehicleList';
import { countBy, pageFrom, route } from './routing';

const WORK = { access: 'workLeads' };

const nameOf = ({ state }, userId) =>
  state.users.find(({ id }) => id === userId)?.displayName ?? null;

function leadOf({ lot, params }) {
  const lead = lot.leads.find(({ id }) => id === params.id);
  if (!lead) {
    throw notFound('Lead');
  }
  return lead;
}

function present(call, lead) {
  const car = call.lot.vehicles.get(lead.vehicleId);
  return leadSchema.parse({
    ...lead,
    vehicle: car && !car.removedAt ? summaryOf(car) : null,
    assigneeName: nameOf(call, lead.assigneeId),
  });
}

const leadsMatching = (
  { lot, user, today },
  { status, vehicleId, mine, due, q = '' },
) =>
  lot.leads.filter(
    lead =>
      (!status || lead.status === status) &&
      (!vehicleId || lead.vehicleId === vehicleId) &&
      (!mine || lead.assigneeId === user.id) &&
      (!due || isDue(lead, today)) &&
      matchesLeadSearch(lead, q),
  );

function log({ lot, user, clock }, lead, activity) {
  lot.activities.unshift({
    id: randomUUID(),
    leadId: lead.id,
    text: '',
    fromStatus: null,
    toStatus: null,
    userId: user.id,
    userName: user.displayName,
    at: clock.now,
    ...activity,
  });
  return lot.activities[0];
}

function update({ lot, clock }, lead, changes) {
  if (changes.vehicleId && !lot.vehicles.has(changes.vehicleId)) {
    throw invalidField(
      'vehicleId',
      "That car isn't in this dealership's inventory",
    );
  }
  if (lead.waitingSince && !changes.waitingSince) {
    lead.firstResponseAt ??= clock.now;
  }
  return Object.assign(lead, changes, { updatedAt: clock.now });
}

const blankLead = ({ dealership, clock: { now } }) => ({
  id: randomUUID(),
  dealershipId: dealership.id,
  buyerPhone: null,
  buyerEmail: null,
  message: '',
  source: '',
  vehicleId: null,
  wantedVehicle: null,
  tradeIn: null,
  details: null,
  status: 'new',
  assigneeId: null,
  followUpOn: null,
  erasedAt: null,
  waitingSince: null,
  inquiredAt: now,
  createdAt: now,
});

export const leadRoutes = [
  route('GET /leads', { ...WORK, input: leadQuerySchema }, (call, query) =>
    pageFrom(
      leadsMatching(call, query).map(lead =>
        summarizeLead(present(call, lead)),
      ),
      query,
    ),
  ),

  route(
    'GET /leads/counts',
    { ...WORK, input: leadFilterSchema },
    (call, filter) =>
      countBy(
        LEAD_STATUSES,
        status => leadsMatching(call, { ...filter, status }).length,
      ),
  ),

  route('GET /leads/assignees', WORK, ({ state, dealership }) => {
    const worksLeadsHere = held =>
      held.dealership === dealership && held.permissions.workLeads;
    const staff = state.users.filter(user =>
      user.memberships.some(worksLeadsHere),
    );
    return pageFrom(
      staff.map(({ id, displayName }) => ({ id, name: displayName })),
    );
  }),

  route('GET /leads/:id', WORK, call => present(call, leadOf(call))),

  route(
    'POST /leads',
    { ...WORK, input: newLeadSchema, creates: true },
    (call, fields) => {
      const lead = blankLead(call);
      update(call, lead, {
        ...fields,
        ...afterChanges(lead, fields, call.user.id),
      });
      lead.waitingSince = startsWaiting(lead, call.user.id)
        ? call.clock.now
        : null;
      call.lot.leads.unshift(lead);
      log(call, lead, { type: 'created', text: lead.source });
      return present(call, lead);
    },
  ),

  route(
    'PATCH /leads/:id',
    { ...WORK, input: leadChangesSchema },
    (call, changes) => {
      const lead = leadOf(call);
      const { status = lead.status, assigneeId = lead.assigneeId } = changes;
      const before = { ...lead };
      update(call, lead, {
        ...changes,
        ...afterChanges(lead, changes, call.user.id),
      });
      if (assigneeId !== before.assigneeId) {
        log(call, lead, {
          type: 'assigned',
          text: nameOf(call, assigneeId) ?? '',
        });
      }
      if (status !== before.status) {
        log(call, lead, {
          type: 'status',
          fromStatus: before.status,
          toStatus: status,
        });
      }
      return present(call, lead);
    },
  ),

  route('GET /leads/:id/activities', WORK, call => {
    const { id } = leadOf(call);
    return pageFrom(call.lot.activities.filter(({ leadId }) => leadId === id));
  }),

  route(
    'POST /leads/:id/activities',
    { ...WORK, input: newActivitySchema, creates: true },
    (call, activity) => {
      const lead = leadOf(call);
      update(
        call,
        lead,
        afterActivity(lead, activity.type, call.user.id, call.today),
      );
      return log(call, lead, activity);
    },
  ),
];
