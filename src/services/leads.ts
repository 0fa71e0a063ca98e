import type { Page } from '@lotlight/domain/fields';
import type {
  Assignee,
  Lead,
  LeadActivity,
  LeadChanges,
  LeadCounts,
  LeadIds,
  LeadSummary,
  NewActivity,
  NewLead,
} from '@lotlight/domain/lead';
import type { LeadSelection } from '../types/leads';
import type { Api } from './http/api';

const paramsOf = ({ mine, dueBy, ...rest }: LeadSelection) => ({
  ...rest,
  mine: mine && true,
  due: dueBy && true,
});

export const listLeads = (
  api: Api,
  selection: LeadSelection,
  cursor?: string,
  signal?: AbortSignal,
) =>
  api.get<Page<LeadSummary>>('/leads', {
    params: { ...paramsOf(selection), cursor },
    signal,
  });

export const countLeads = (
  api: Api,
  selection: LeadSelection,
  signal?: AbortSignal,
) =>
  api.get<LeadCounts>('/leads/counts', { params: paramsOf(selection), signal });

export const listAssignees = async (api: Api, signal?: AbortSignal) =>
  (await api.get<Page<Assignee>>('/leads/assignees', { signal })).items;

export const getLead = (api: Api, id: string, signal?: AbortSignal) =>
  api.get<Lead>(`/leads/${id}`, { signal });

export const getTimeline = async (api: Api, id: string, signal?: AbortSignal) =>
  (await api.get<Page<LeadActivity>>(`/leads/${id}/activities`, { signal }))
    .items;

export const addLead = (api: Api, lead: NewLead, idempotencyKey: string) =>
  api.post<Lead>('/leads', lead, { idempotencyKey });

export const changeLead = (api: Api, id: string, changes: LeadChanges) =>
  api.patch<Lead>(`/leads/${id}`, changes);

export const logActivity = (
  api: Api,
  id: string,
  activity: NewActivity,
  idempotencyKey: string,
) =>
  api.post<LeadActivity>(`/leads/${id}/activities`, activity, {
    idempotencyKey,
  });

export const eraseBuyer = (api: Api, id: string) =>
  api.post<LeadIds>(`/leads/${id}/erase`);
