import type { UploadedVehicle } from '@lotlight/domain/photo';
import type { Vehicle } from '@lotlight/domain/vehicle';
import type { Api, RequestOptions } from './http/api';

/** Half a megabyte on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 90_000;

const albumPath = (vehicleId: string) => `/vehicles/${vehicleId}/photos`;

export const uploadPhoto = (
  api: Api,
  vehicleId: string,
  form: FormData,
  options: RequestOptions,
) =>
  api.post<UploadedVehicle>(albumPath(vehicleId), form, {
    ...options,
    timeout: UPLOAD_TIMEOUT_MS,
    // Android refuses to send a form under axios's default type.
    headers: { 'Content-Type': 'multipart/form-data' },
  });

export const orderPhotos = (
  api: Api,
  vehicleId: string,
  photoPaths: string[],
) => api.put<Vehicle>(albumPath(vehicleId), { photoPaths });

export const deletePhoto = (api: Api, path: string) =>
  api.delete<Vehicle>(path);
