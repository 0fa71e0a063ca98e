import type { Page } from '@lotlight/domain/fields';
import type {
  NewVehicle,
  Vehicle,
  VehiclePatch,
  VehicleSummary,
} from '@lotlight/domain/vehicle';
import {
  onlineManager,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { amend, readAgain } from '../services/cache/amend';
import { BY_CURSOR } from '../services/cache/paging';
import type { Api } from '../services/http/api';
import { hasStatus, type ApiError } from '../services/http/ApiError';
import * as vehicles from '../services/vehicles';
import type { Lot, VehicleFilter } from '../types/vehicles';
import { placeInLot, placeInPages } from '../utils/lot';
import { useApi } from './useApi';
import { useWrite } from './useWrite';

export const vehicleKeys = {
  all: ['vehicles'],
  lot: ['vehicles', 'lot'],
  counts: ['vehicles', 'counts'],
  lists: ['vehicles', 'list'],
  list: (filter: VehicleFilter, today: string) =>
    ['vehicles', 'list', filter, today] as const,
  detail: (id: string) => ['vehicles', 'detail', id],
  history: (id: string) => ['vehicles', 'history', id],
} as const;

// The first page should come fast, and a long scroll should need few more.
const FIRST_PAGE = 50;
const LATER_PAGE = 200;
const UNUSED_LIST_MS = 60_000;

const cachedLists = (queryClient: QueryClient) =>
  queryClient.getQueriesData<InfiniteData<Page<VehicleSummary>>>({
    queryKey: vehicleKeys.lists,
  });

/** Shows a car's newest state everywhere, without reading whole lists again. */
export function storeVehicle(queryClient: QueryClient, vehicle: Vehicle) {
  const queryKey = vehicleKeys.detail(vehicle.id);
  const known = queryClient.getQueryData<Vehicle>(queryKey);
  if (known && known.updatedAt > vehicle.updatedAt) {
    // Two answers crossed on the way, or two servers' clocks disagree.
    void readAgain(queryClient, vehicleKeys.all);
    return;
  }
  queryClient.setQueryData(queryKey, vehicle);
  void queryClient.cancelQueries({ queryKey });
  amend<Lot>(
    queryClient,
    vehicleKeys.lot,
    lot => lot && placeInLot(lot, vehicle),
  );
  for (const [key, list] of cachedLists(queryClient)) {
    const [, , filter, today] = key as ReturnType<typeof vehicleKeys.list>;
    amend(
      queryClient,
      key,
      () =>
        list && {
          ...list,
          pages: placeInPages(list.pages, vehicle, filter, today),
        },
    );
  }
  void readAgain(queryClient, vehicleKeys.counts);
  void readAgain(queryClient, vehicleKeys.history(vehicle.id));
}

/** Catches up with others' changes to one car or, without an id, to any. */
export async function refreshVehicles(
  queryClient: QueryClient,
  api: Api,
  id?: string,
) {
  const vehicle = id && (await vehicles.getVehicle(api, id).catch(() => null));
  if (vehicle) {
    storeVehicle(queryClient, vehicle);
  } else {
    queryClient.removeQueries({
      queryKey: vehicleKeys.lists,
      type: 'inactive',
    });
    await readAgain(queryClient, vehicleKeys.all);
  }
}

/** For a pull at the top of a list, which needs none of its later pages. */
export function useRefreshVehicles() {
  const api = useApi();
  const queryClient = useQueryClient();
  return () => {
    queryClient.setQueriesData<InfiniteData<unknown>>(
      { queryKey: vehicleKeys.lists },
      list =>
        list && {
          pages: list.pages.slice(0, 1),
          pageParams: list.pageParams.slice(0, 1),
        },
    );
    return refreshVehicles(queryClient, api);
  };
}

const lotQuery = (api: Api) =>
  queryOptions({
    queryKey: vehicleKeys.lot,
    queryFn: ({ signal }) => vehicles.getLot(api, signal),
    meta: { persist: true },
  });

export const useLot = () => useQuery(lotQuery(useApi()));

/** Keeps the lot on the device, even if Inventory is never opened. */
export function useKeepLot() {
  useQuery({ ...lotQuery(useApi()), notifyOnChangeProps: [] });
}

export function useVehicleCounts() {
  const api = useApi();
  return useQuery({
    queryKey: vehicleKeys.counts,
    queryFn: ({ signal }) => vehicles.getVehicleCounts(api, signal),
    meta: { persist: true },
  });
}

export function useVehiclePages(
  filter: VehicleFilter,
  today: string,
  enabled: boolean,
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: vehicleKeys.list(filter, today),
    queryFn: ({ pageParam, signal }) =>
      vehicles.listVehicles(
        api,
        {
          ...filter,
          cursor: pageParam,
          limit: pageParam ? LATER_PAGE : FIRST_PAGE,
        },
        signal,
      ),
    ...BY_CURSOR,
    gcTime: UNUSED_LIST_MS,
    enabled,
  });
}

export function useVehicle(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: vehicleKeys.detail(id),
    queryFn: ({ signal }) => vehicles.getVehicle(api, id, signal),
    meta: { persist: true },
  });
}

/** What a list already knows of a car, to show until the whole of it arrives. */
export function useListedVehicle(id: string) {
  const queryClient = useQueryClient();
  const listed = cachedLists(queryClient).flatMap(
    ([, list]) => list?.pages.flatMap(page => page.items) ?? [],
  );
  const kept = queryClient.getQueryData<Lot>(vehicleKeys.lot)?.cars ?? [];
  return [...listed, ...kept].find(car => car.id === id);
}

export function useVehicleHistory(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: vehicleKeys.history(id),
    queryFn: ({ pageParam, signal }) =>
      vehicles.getVehicleHistory(api, id, pageParam, signal),
    ...BY_CURSOR,
    meta: { persist: true },
  });
}

/** Rejects when only the server could tell, and it does not answer. */
export function useFindByVin() {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (vin: string) => {
    const lot = queryClient.getQueryData<Lot>(vehicleKeys.lot);
    const kept = lot?.cars.find(car => car.vin === vin) ?? null;
    const lotMustDo = !onlineManager.isOnline() && lot?.cutShort.length === 0;
    return kept || lotMustDo ? kept : vehicles.findVehicleByVin(api, vin);
  };
}

interface WriteHandling {
  /** True for a failure that the caller shows itself. */
  quiet?: (error: ApiError) => boolean;
}

function useVehicleWrite<Input>(
  send: (api: Api, input: Input) => Promise<Vehicle>,
  { quiet, id }: WriteHandling & { id?: string },
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useWrite({
    send: (input: Input) => send(api, input),
    quiet,
    onSuccess: vehicle => {
      storeVehicle(queryClient, vehicle);
      void queryClient.invalidateQueries({ queryKey: ['dashboard'] });
      void queryClient.invalidateQueries({ queryKey: ['leads'] });
    },
    onError: error => {
      if (id && hasStatus(error, 409)) {
        void refreshVehicles(queryClient, api, id);
      }
    },
  });
}

interface CreateRequest {
  vehicle: NewVehicle;
  idempotencyKey: string;
}

export const useCreateVehicle = (handling: WriteHandling = {}) =>
  useVehicleWrite(
    (api, { vehicle, idempotencyKey }: CreateRequest) =>
      vehicles.addVehicle(api, vehicle, idempotencyKey),
    handling,
  );

export const useUpdateVehicle = (id: string, handling?: WriteHandling) =>
  useVehicleWrite(
    (api, patch: VehiclePatch) => vehicles.updateVehicle(api, id, patch),
    { ...handling, id },
  );

export const useRemoveVehicle = (id: string) =>
  useVehicleWrite<void>(api => vehicles.removeVehicle(api, id), { id });

export const useRestoreVehicle = (id: string) =>
  useVehicleWrite<void>(api => vehicles.restoreVehicle(api, id), { id });
