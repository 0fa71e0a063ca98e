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

/** Shows a write's expected outcome at once. Gives the way to take it back. */
export function anticipate(
  queryClient: QueryClient,
  before: Lead,
  after: Lead,
  activities: LeadActivity[],
) {
  const changeTimeline = (change: (known: LeadActivity[]) => LeadActivity[]) =>
    queryClient.setQueryData<LeadActivity[]>(
      leadKeys.timeline(before.id),
      known => known && change(known),
    );

  replaceLead(queryClient, before, after);
  changeTimeline(known => [...activities, ...known]);
  return () => {
    replaceLead(queryClient, after, before);
    changeTimeline(known =>
      known.filter(({ id }) => !activities.some(added => added.id === id)),
    );
  };
}

/** Catches up with changes to one lead or, without an id, to any. */
export async function refreshLeads(
  queryClient: QueryClient,
  api: Api,
  id?: string,
) {
  const [lead] = id
    ? await Promise.all([
        getLead(api, id).catch(() => null),
        readAgain(queryClient, leadKeys.allCounts),
      ])
    : [];
  if (!lead) {
    await readAgain(queryClient, leadKeys.all);
    // A write under way is newer than this answer, and refreshes the lead itself.
  } else if (
    !queryClient.isMutating({ mutationKey: leadKeys.detail(lead.id) })
  ) {
    storeLead(queryClient, lead);
    const queryKey = leadKeys.timeline(lead.id);
    if (lead.erasedAt) {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    }
    await readAgain(queryClient, queryKey);
  }
}
