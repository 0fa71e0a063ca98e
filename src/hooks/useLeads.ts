import type { LeadStatus } from '@lotlight/domain/lead';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { leadKeys, listedLeads } from '../services/cache/leadCache';
import { BY_CURSOR } from '../services/cache/paging';
import type { Api } from '../services/http/api';
import * as leads from '../services/leads';
import type { LeadSelection } from '../types/leads';
import { flattenLeadPages, isSelected, leadFromRow } from '../utils/leadLists';
import { pause } from '../utils/pause';
import { useApi } from './useApi';
import { useMembership } from './useMembership';
import { usePermission } from './usePermission';

const TYPING_PAUSE_MS = 200;
const UNUSED_SEARCH_MS = 60_000;

const listOptions = (api: Api, selection: LeadSelection) =>
  infiniteQueryOptions({
    queryKey: leadKeys.list(selection),
    queryFn: async ({ pageParam, signal }) => {
      // The next keystroke aborts the signal, and then nothing is sent.
      if (selection.q && !pageParam) {
        await pause(TYPING_PAUSE_MS);
      }
      return leads.listLeads(api, selection, pageParam, signal);
    },
    ...BY_CURSOR,
    ...(selection.q && { gcTime: UNUSED_SEARCH_MS }),
  });

/** Until the server answers, or if it cannot, the rows come from other lists. */
export function useLeadList(selection: LeadSelection) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(listOptions(useApi(), selection));
  const rows = query.data
    ? flattenLeadPages(query.data.pages)
    : listedLeads(queryClient).filter(lead => isSelected(lead, selection));
  return { query, rows };
}

/** Prefetches the first page of each of `statuses`, which must be a stable array. */
export function usePrefetchLeadTabs(statuses: readonly LeadStatus[]) {
  const api = useApi();
  const queryClient = useQueryClient();
  const canWorkLeads = usePermission('workLeads');
  useEffect(() => {
    if (canWorkLeads) {
      for (const status of statuses) {
        void queryClient.prefetchInfiniteQuery(listOptions(api, { status }));
      }
    }
  }, [api, queryClient, canWorkLeads, statuses]);
}

export function useLeadCounts(selection: LeadSelection = {}) {
  const api = useApi();
  return useQuery({
    queryKey: leadKeys.counts(selection),
    queryFn: ({ signal }) => leads.countLeads(api, selection, signal),
    placeholderData: keepPreviousData,
    enabled: usePermission('workLeads'),
  }).data;
}

export const useHasLeads = () =>
  Object.values(useLeadCounts() ?? {}).some(count => count > 0);

export function useLead(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dealership } = useMembership();
  return useQuery({
    queryKey: leadKeys.detail(id),
    queryFn: ({ signal }) => leads.getLead(api, id, signal),
    initialData: () => {
      const row = listedLeads(queryClient).find(lead => lead.id === id);
      return row && leadFromRow(row, dealership.id);
    },
    initialDataUpdatedAt: 0,
  });
}

export function useTimeline(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: leadKeys.timeline(id),
    queryFn: ({ signal }) => leads.getTimeline(api, id, signal),
  });
}

export function useAssignees() {
  const api = useApi();
  return useQuery({
    queryKey: leadKeys.assignees,
    queryFn: ({ signal }) => leads.listAssignees(api, signal),
  });
}
