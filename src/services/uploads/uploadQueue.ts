import type { Vehicle } from '@lotlight/domain/vehicle';
import {
  markFailed,
  markSent,
  useUnsentPhotos,
  useUploadProgress,
  type UnsentPhoto,
} from '../../stores/unsentPhotos';
import type { PhotoFile, PhotoFiles } from '../device';
import type { Api } from '../http/api';
import { describeError, hasCode } from '../http/ApiError';
import { sendPhoto, type VehicleUpload } from './sendPhoto';

interface UploadQueueOptions {
  api: Api;
  files: PhotoFiles;
  owner: string;
  onSent: (vehicle: Vehicle) => void;
  onFailed: (photo: UnsentPhoto, error: unknown) => void;
}

/**
 * Sends an owner's photos one at a time, which keeps their order and leaves the
 * connection free for the screens. Returns how to stop; what is left stays queued.
 */
export function startUploadQueue({
  api,
  files,
  owner,
  onSent,
  onFailed,
}: UploadQueueOptions) {
  let current: { file: PhotoFile; request: AbortController } | null = null;
  let stopped = false;

  const isDue = (photo: UnsentPhoto): photo is VehicleUpload =>
    photo.owner === owner && photo.vehicleId !== null && !photo.failure;

  async function send(photo: VehicleUpload) {
    current = { file: photo.file, request: new AbortController() };
    const { signal } = current.request;
    try {
      const { vehicle, path } = await sendPhoto({ api, files, signal }, photo);
      onSent(vehicle);
      markSent(photo, path);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (hasCode(error, 'cancelled')) {
        // The user has signed out or switched dealership.
        return stop();
      }
      markFailed(photo.file, describeError(error));
      onFailed(photo, error);
    } finally {
      current = null;
      advance();
    }
  }

  function advance() {
    const due = stopped ? [] : useUnsentPhotos.getState().photos.filter(isDue);
    if (current) {
      if (!due.some(({ file }) => file === current?.file)) {
        current.request.abort();
      }
    } else if (due[0]) {
      void send(due[0]);
    } else if (!stopped) {
      useUploadProgress.setState({ file: null });
    }
  }

  function stop() {
    stopped = true;
    unsubscribe();
    advance();
  }

  const unsubscribe = useUnsentPhotos.subscribe(advance);
  advance();
  return stop;
}
