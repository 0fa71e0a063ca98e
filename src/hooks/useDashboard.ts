import type { Period } from '@lotlight/domain/dashboard';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getDashboard } from '../services/dashboard';
import type { Api } from '../services/http/api';
import { useApi } from './useApi';

export const dashboardKey = ['dashboard'] as const;

// Changes arrive live. This is for midnight, which nothing announces.
const RECOUNT_MS = 60_000;

const dashboardQuery = (api: Api, period: Period) =>
  queryOptions({
    queryKey: [...dashboardKey, period],
    queryFn: ({ signal }) => getDashboard(api, period, signal),
    refetchInterval: RECOUNT_MS,
    meta: { persist: true, blankOnDevice: { recentActivity: null } },
  });

export function useDashboard(period: Period) {
  const api = useApi();
  const queryClient = useQueryClient();
  // One bar makes no chart, so today is drawn with the six days before it.
  const chartPeriod = period === 'today' ? '7d' : period;
  const { data, error, dataUpdatedAt } = useQuery(dashboardQuery(api, period));
  const chart = useQuery(dashboardQuery(api, chartPeriod)).data;

  const loaded = data !== undefined;
  useEffect(() => {
    if (loaded) {
      void queryClient.prefetchQuery(dashboardQuery(api, '30d'));
    }
  }, [api, loaded, queryClient]);

  return {
    figures: data,
    salesPerDay: chart?.salesPerDay,
    error,
    countedAt: new Date(dataUpdatedAt).toISOString(),
    refresh: () => queryClient.invalidateQueries({ queryKey: dashboardKey }),
  };
}
