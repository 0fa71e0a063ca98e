import type { Page } from '@lotlight/domain/fields';
import { LIMITS } from '@lotlight/domain/limits';
import {
  VEHICLE_STATUSES,
  type NewVehicle,
  type Vehicle,
  type VehicleCounts,
  type VehicleEvent,
  type VehiclePatch,
  type VehicleQuery,
  type VehicleSummary,
} from '@lotlight/domain/vehicle';
import type { Lot } from '../types/vehicles';
import { withoutTwins } from '../utils/lot';
import type { Api } from './http/api';

export const listVehicles = (
  api: Api,
  params: Partial<VehicleQuery>,
  signal?: AbortSignal,
) => api.get<Page<VehicleSummary>>('/vehicles', { params, signal });

/** A page per status, so that years of sales never crowd out an unsold car. */
export async function getLot(api: Api, signal?: AbortSignal): Promise<Lot> {
  const pages = await Promise.all(
    VEHICLE_STATUSES.map(status =>
      listVehicles(api, { status, limit: LIMITS.largestPage }, signal),
    ),
  );
  return {
    cars: withoutTwins(pages.flatMap(page => page.items)),
    cutShort: VEHICLE_STATUSES.filter((_, index) => pages[index]?.nextCursor),
  };
}

/** Finds a removed car too, since it still holds its VIN. */
export async function findVehicleByVin(api: Api, vin: string) {
  const pages = await Promise.all([
    listVehicles(api, { q: vin }),
    listVehicles(api, { q: vin, status: 'removed' }),
  ]);
  return pages.flatMap(page => page.items).find(car => car.vin === vin) ?? null;
}

export const getVehicleCounts = (api: Api, signal?: AbortSignal) =>
  api.get<VehicleCounts>('/vehicles/counts', { signal });

export const getVehicle = (api: Api, id: string, signal?: AbortSignal) =>
  api.get<Vehicle>(`/vehicles/${id}`, { signal });

export const getVehicleHistory = (
  api: Api,
  id: string,
  cursor?: string,
  signal?: AbortSignal,
) =>
  api.get<Page<VehicleEvent>>(`/vehicles/${id}/history`, {
    params: { cursor },
    signal,
  });

export const addVehicle = (
  api: Api,
  vehicle: NewVehicle,
  idempotencyKey: string,
) => api.post<Vehicle>('/vehicles', vehicle, { idempotencyKey });

export const updateVehicle = (api: Api, id: string, patch: VehiclePatch) =>
  api.patch<Vehicle>(`/vehicles/${id}`, patch);

export const removeVehicle = (api: Api, id: string) =>
  api.delete<Vehicle>(`/vehicles/${id}`);

export const restoreVehicle = (api: Api, id: string) =>
  api.post<Vehicle>(`/vehicles/${id}/restore`);
