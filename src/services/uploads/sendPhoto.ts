import { LIMITS } from '@lotlight/domain/limits';
import { useUploadProgress, type UnsentPhoto } from '../../stores/unsentPhotos';
import { moveItem } from '../../utils/moveItem';
import { pause } from '../../utils/pause';
import type { PhotoFiles } from '../device';
import type { Api } from '../http/api';
import { ApiError, isUnreachable } from '../http/ApiError';
import { orderPhotos, uploadPhoto } from '../photos';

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

/** Resolves to the vehicle with the photo in its place, and the photo's path. */
export async function sendPhoto(sender: Sender, photo: VehicleUpload) {
  const { addedPath: path, ...vehicle } = await withRetries(() =>
    upload(sender, photo),
  );

  // The server keeps photos in the order they arrive, which a failure upsets.
  const paths = vehicle.photoPaths;
  const next = paths
    .filter(other => other !== path)
    .findIndex(other => other === photo.before);
  const from = paths.indexOf(path);
  const to = next < 0 ? paths.length - 1 : next;
  if (from < 0 || from === to) {
    return { vehicle, path };
  }
  const reorder = () =>
    orderPhotos(sender.api, vehicle.id, moveItem(paths, from, to));
  return { vehicle: await withRetries(reorder), path };
}
