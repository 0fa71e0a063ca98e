import { LIMITS } from '@lotlight/domain/limits';
import { useUploadProgress, type UnsentPhoto } from '../../stores/unsentPhotos';
import { moveItem } from '../../utils/moveItem';
import { pause } from '../../utils/pause';
import type { PhotoFiles } from '../device';
import type { Api } from '../http/api';
import { ApiError, isUnreachable } from '../http/ApiError';
import { orderPhotos, uploadPhoto } from '../photos';
import { getVehicle } from '../vehicles';

const FIRST_RETRY_MS = 1000;

export type VehicleUpload = UnsentPhoto & { vehicleId: string };

interface Sender {
  api: Api;
  files: PhotoFiles;
  signal: AbortSignal;
}

const mayPass = (error: unknown) =>
  isUnreachable(error) ||
  (error instanceof ApiError && (error.status >= 500 || error.status === 429));

async function withRetries<Result>(attempt: () => Promise<Result>) {
  for (let retries = 0; ; retries++) {
    try {
      return await attempt();
    } catch (error) {
      if (retries === LIMITS.photoRetries || !mayPass(error)) {
        throw error;
      }
      await pause(FIRST_RETRY_MS * 2 ** retries);
    }
  }
}

async function upload(
  { api, files, signal }: Sender,
  { file, vehicleId }: VehicleUpload,
) {
  const report = (fraction = 0) =>
    useUploadProgress.setState({ file, fraction });
  report();
  const form = new FormData();
  await files.appendToForm(form, 'photo', file);
  return uploadPhoto(api, vehicleId, form, {
    signal,
    // The name is random and outlives a restart, so no retry makes a twin.
    idempotencyKey: file,
    onUploadProgress: ({ progress }) => report(progress),
  });
}

/** The server adds a photo at the end, so one that was overtaken is moved back. */
async function uploadBefore(
  sender: Sender,
  photo: VehicleUpload,
  before: string,
) {
  const { api } = sender;
  const known = await withRetries(() => getVehicle(api, photo.vehicleId));
  const vehicle = await withRetries(() => upload(sender, photo));
  const paths = vehicle.photoPaths;
  // None is new if an earlier try arrived and only its answer was lost.
  const path = paths.filter(each => !known.photoPaths.includes(each)).pop();
  if (!path || !paths.includes(before)) {
    return { vehicle, path };
  }
  const order = moveItem(paths, paths.indexOf(path), paths.indexOf(before));
  return {
    vehicle: await withRetries(() => orderPhotos(api, vehicle.id, order)),
    path,
  };
}

/** Resolves to the vehicle with the photo in its place, and the photo's path. */
export async function sendPhoto(sender: Sender, photo: VehicleUpload) {
  if (photo.before) {
    return uploadBefore(sender, photo, photo.before);
  }
  const vehicle = await withRetries(() => upload(sender, photo));
  return { vehicle, path: vehicle.photoPaths.at(-1) };
}
