import type { LiveChange } from '@lotlight/domain/live';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readAgain } from '../services/cache/amend';
import { leadKeys, refreshLeads } from '../services/cache/leadCache';
import type { Api } from '../services/http/api';
import { followChanges } from '../services/live';
import { useApi } from './useApi';
import { useIsForeground } from './useIsForeground';
import { membershipsKey } from './useMemberships';
import { useOnline } from './useOnline';
import { refreshVehicles } from './useVehicles';

/** Past this many cars or leads at once, reading the lists again is less work. */
const SINGLE_READS = 5;

const EVERYTHING: LiveChange[] = [
  { topic: 'access' },
  { topic: 'vehicles' },
  { topic: 'leads' },
];

function applyChanges(
  queryClient: QueryClient,
  api: Api,
  changes: LiveChange[],
) {
  const changed = (topic: LiveChange['topic']) => {
    const ids = new Set(
      changes.filter(change => change.topic === topic).map(({ id }) => id),
    );
    return ids.has(undefined) || ids.size > SINGLE_READS
      ? [undefined]
      : [...ids];
  };
  const cars = changed('vehicles');
  const outdated = [
    ['dashboard'],
    ...(changed('access').length > 0 ? [membershipsKey] : []),
    // Leads show their car's price and status.
    ...(cars.length > 0 ? [leadKeys.lists, leadKeys.details] : []),
  ];
  return Promise.all([
    ...cars.map(id => refreshVehicles(queryClient, api, id)),
    ...changed('leads').map(id => refreshLeads(queryClient, api, id)),
    ...outdated.map(key => readAgain(queryClient, key)),
  ]);
}

/** Changes that arrive while others are being read are taken together afterwards. */
function keepCurrent(queryClient: QueryClient, api: Api) {
  const heard: LiveChange[] = [];
  let reading = false;

  async function hear(...changes: LiveChange[]) {
    heard.push(...changes);
    if (reading) {
      return;
    }
    reading = true;
    while (heard.length > 0) {
      // A screen that is still loading gets its answer first.
      await queryClient.refetchQueries(
        { fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      await applyChanges(queryClient, api, heard.splice(0));
    }
    reading = false;
  }

  return followChanges(api, {
    onOpen: () => hear(...EVERYTHING),
    onChange: hear,
  });
}

/** Shows colleagues' changes and new leads while the app is in the foreground. */
export function useLiveUpdates() {
  const api = useApi();
  const queryClient = useQueryClient();
  const online = useOnline();
  const isForeground = useIsForeground();

  useEffect(
    () => (online && isForeground ? keepCurrent(queryClient, api) : undefined),
    [online, isForeground, queryClient, api],
  );
}
