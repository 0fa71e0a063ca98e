import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { commonText } from '../constants/text/common';
import { photoText } from '../constants/text/photos';
import { useDevice } from '../services/device';
import { hasStatus } from '../services/http/ApiError';
import { keepFilesTidy } from '../services/uploads/tidyFiles';
import { startUploadQueue } from '../services/uploads/uploadQueue';
import { retryFailed, type UnsentPhoto } from '../stores/unsentPhotos';
import { toast } from '../utils/toast';
import { useApi } from './useApi';
import { usePhotoOwner } from './useUnsentAlbum';
import { storeVehicle } from './useVehicles';

/** The user may be on any screen by now. The client itself reports a 403. */
function reportFailure(photo: UnsentPhoto, error: unknown) {
  if (!hasStatus(error, 403)) {
    toast.error(photoText.uploadFailed, {
      label: commonText.retry,
      onPress: () => retryFailed(photo),
    });
  }
}

/** Uploads this user's photos for as long as the dealership is active. */
export function usePhotoUploads() {
  const api = useApi();
  const queryClient = useQueryClient();
  const owner = usePhotoOwner();
  const files = useDevice().photoFiles;

  useEffect(() => keepFilesTidy(files), [files]);

  useEffect(
    () =>
      startUploadQueue({
        api,
        files,
        owner,
        onSent: vehicle => storeVehicle(queryClient, vehicle),
        onFailed: reportFailure,
      }),
    [api, files, owner, queryClient],
  );
}
