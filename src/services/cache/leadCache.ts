import type { Page } from '@lotlight/domain/fields';
import {
  summarizeLead,
  type Lead,
  type LeadActivity,
  type LeadCounts,
  type LeadSummary,
} from '@lotlight/domain/lead';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { LeadSelection } from '../../types/leads';
import { isSelected, latestFirst, placeLead } from '../../utils/leadLists';
import type { Api } from '../http/api';
import { getLead } from '../leads';
import { amend, readAgain } from './amend';

// None of these is ever marked `persist`: buyers' details stay in memory.
export const leadKeys = {
  all: ['leads'],
  lists: ['leads', 'list'],
  list: (selection: LeadSelection) => ['leads', 'list', selection],
  allCounts: ['leads', 'counts'],
  counts: (selection: LeadSelection) => ['leads', 'counts', selection],
  assignees: ['leads', 'assignees'],
  details: ['leads', 'detail'],
  detail: (id: string) => ['leads', 'detail', id],
  timeline: (id: string) => ['leads', 'timeline', id],
};

const selectionOf = (key: QueryKey) => key[2] as LeadSelection;

const cachedLists = (queryClient: QueryClient) =>
  queryClient.getQueriesData<InfiniteData<Page<LeadSummary>>>({
    queryKey: leadKeys.lists,
  });

/** Every lead that some list has loaded. */
export function listedLeads(queryClient: QueryClient) {
  const rows = cachedLists(queryClient)
    .flatMap(([, list]) => list?.pages.flatMap(page => page.items) ?? [])
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  return [...new Map(rows.map(row => [row.id, row])).values()].sort(
    latestFirst,
  );
}

/** Shows a lead's newest state everywhere, without reading whole lists again. */
export function storeLead(queryClient: QueryClient, lead: Lead) {
  const row = summarizeLead(lead);
  amend(queryClient, leadKeys.detail(lead.id), () => lead);
  for (const [key, list] of cachedLists(queryClient)) {
    amend(
      queryClient,
      key,
      () =>
        list && {
          ...list,
          pages: placeLead(list.pages, row, selectionOf(key)),
        },
    );
  }
}

function replaceLead(queryClient: QueryClient, before: Lead, after: Lead) {
  storeLead(queryClient, after);
  for (const [key] of queryClient.getQueriesData({
    queryKey: leadKeys.allCounts,
  })) {
    for (const [lead, step] of [
      [before, -1],
      [after, 1],
    ] as const) {
      if (isSelected(summarizeLead(lead), selectionOf(key))) {
        queryClient.setQueryData<LeadCounts>(
          key,
          counts =>
            counts && { ...counts, [lead.status]: counts[lead.status] + step },
        );
      }
    }
  }
}

/** Restores the cache to its state before an optimistic update. Idempotent. */
export type Rollback = () => void;

/** Caches `after` and `activities` before the server has confirmed them. */
export function applyOptimisticUpdate(
  queryClient: QueryClient,
  before: Lead,
  after: Lead,
  activities: LeadActivity[],
): Rollback {
  const updateTimeline = (update: (cached: LeadActivity[]) => LeadActivity[]) =>
    queryClient.setQueryData<LeadActivity[]>(
      leadKeys.timeline(before.id),
      cached => cached && update(cached),
    );
  let isRolledBack = false;

  replaceLead(queryClient, before, after);
  updateTimeline(cached => [...activities, ...cached]);
  return () => {
    if (!isRolledBack) {
      isRolledBack = true;
      replaceLead(queryClient, after, before);
      updateTimeline(cached =>
        cached.filter(({ id }) => !activities.some(added => added.id === id)),
      );
    }
  };
}

const getPendingWrites = (queryClient: QueryClient, leadId: string) =>
  queryClient
    .getMutationCache()
    .findAll({ mutationKey: leadKeys.detail(leadId), status: 'pending' });

/**
 * Rolls back every unconfirmed write to a lead, newest first. Each snapshot
 * includes the earlier writes, so a later rollback would otherwise restore them.
 */
export function rollBackPendingWrites(
  queryClient: QueryClient,
  leadId: string,
) {
  for (const { state } of getPendingWrites(queryClient, leadId).reverse()) {
    (state.context as Rollback | undefined)?.();
  }
}

/** Caches a write's response, unless a later write to the same lead is pending. */
export function storeSavedLead(queryClient: QueryClient, lead: Lead) {
  // The write that produced `lead` is itself still pending during `onSuccess`.
  if (getPendingWrites(queryClient, lead.id).length === 1) {
    storeLead(queryClient, lead);
  }
}

/** The most recent request per lead id, because responses can arrive out of order. */
const latestRequests = new Map<string, Promise<Lead | null>>();

/** Refetches the lead with `id`, or every lead query when `id` is omitted. */
export async function refreshLeads(
  queryClient: QueryClient,
  api: Api,
  id?: string,
) {
  if (!id) {
    return readAgain(queryClient, leadKeys.all);
  }
  const request = getLead(api, id).catch(() => null);
  latestRequests.set(id, request);
  const [lead] = await Promise.all([
    request,
    readAgain(queryClient, leadKeys.allCounts),
  ]);
  if (latestRequests.get(id) !== request) {
    return;
  }
  latestRequests.delete(id);
  if (!lead) {
    return readAgain(queryClient, leadKeys.all);
  }
  // A pending write is newer than this response, and refreshes the lead when it settles.
  if (getPendingWrites(queryClient, id).length > 0) {
    return;
  }
  storeLead(queryClient, lead);
  const queryKey = leadKeys.timeline(id);
  if (lead.erasedAt) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
  }
  await readAgain(queryClient, queryKey);
}
