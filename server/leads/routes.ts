import { pageOf } from '@lotlight/domain/fields';
import {
  assigneeSchema,
  leadActivitySchema,
  leadChangesSchema,
  leadCountsSchema,
  leadFilterSchema,
  leadIdsSchema,
  leadQuerySchema,
  leadSchema,
  leadSummarySchema,
  newActivitySchema,
  newLeadSchema,
} from '@lotlight/domain/lead';
import { retryHeaders, retryKeyOf } from '../http/idempotency';
import { idParams, type Routes } from '../http/routes';
import { sendJson } from '../http/sendJson';
import { eraseBuyer } from './erase';
import { countLeads, listLeads } from './list';
import { listAssignees, readActivity, readLead, readTimeline } from './queries';
import { changeLead, createLead, logActivity } from './work';

const config = { access: 'workLeads' } as const;

export const leadRoutes: Routes = async (app, { db, read }) => {
  app.get(
    '/leads',
    {
      config,
      schema: {
        summary: 'List or search leads, latest inquiry first',
        querystring: leadQuerySchema,
        response: { 200: pageOf(leadSummarySchema) },
      },
    },
    async ({ member, query }, reply) =>
      sendJson(reply, await listLeads(read, member, query)),
  );

  app.get(
    '/leads/counts',
    {
      config,
      schema: {
        summary: 'Count leads by status',
        querystring: leadFilterSchema,
        response: { 200: leadCountsSchema },
      },
    },
    ({ member, query }) => countLeads(read, member, query),
  );

  app.get(
    '/leads/assignees',
    {
      config,
      schema: {
        summary: 'List the staff who may be given a lead',
        response: { 200: pageOf(assigneeSchema) },
      },
    },
    async ({ member }) => ({
      items: await listAssignees(db, member.dealershipId),
      nextCursor: null,
    }),
  );

  app.get(
    '/leads/:id',
    {
      config,
      schema: {
        summary: 'Read a lead',
        params: idParams,
        response: { 200: leadSchema },
      },
    },
    async ({ member, params }, reply) =>
      sendJson(reply, await readLead(read, member.dealershipId, params.id)),
  );

  app.post(
    '/leads',
    {
      config,
      schema: {
        summary: 'Add a lead',
        headers: retryHeaders,
        body: newLeadSchema,
        response: { 201: leadSchema },
      },
    },
    async (request, reply) => {
      const { member, body } = request;
      const id = await createLead(db, member, body, retryKeyOf(request));
      return sendJson(
        reply.code(201),
        await readLead(read, member.dealershipId, id),
      );
    },
  );

  app.patch(
    '/leads/:id',
    {
      config,
      schema: {
        summary: 'Change a lead',
        params: idParams,
        body: leadChangesSchema,
        response: { 200: leadSchema },
      },
    },
    async ({ member, params, body }, reply) => {
      await changeLead(db, member, params.id, body);
      return sendJson(
        reply,
        await readLead(read, member.dealershipId, params.id),
      );
    },
  );

  app.get(
    '/leads/:id/activities',
    {
      config,
      schema: {
        summary: "Read a lead's timeline, newest first",
        params: idParams,
        response: { 200: pageOf(leadActivitySchema) },
      },
    },
    async ({ member, params }, reply) =>
      sendJson(reply, await readTimeline(read, member.dealershipId, params.id)),
  );

  app.post(
    '/leads/:id/activities',
    {
      config,
      schema: {
        summary: 'Log a call, text, e-mail or note',
        params: idParams,
        headers: retryHeaders,
        body: newActivitySchema,
        response: { 201: leadActivitySchema },
      },
    },
    async (request, reply) => {
      const { member, params, body } = request;
      const id = await logActivity(
        db,
        member,
        params.id,
        body,
        retryKeyOf(request),
      );
      return sendJson(
        reply.code(201),
        await readActivity(read, member.dealershipId, id),
      );
    },
  );

  app.post(
    '/leads/:id/erase',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Erase this buyer's personal details from all of their leads",
        params: idParams,
        response: { 200: leadIdsSchema },
      },
    },
    async ({ member, params }) => ({
      leadIds: await eraseBuyer(db, member, params.id),
    }),
  );
};
