import type { Vehicle } from '@lotlight/domain/vehicle';
import { useQueryClient } from '@tanstack/react-query';
import type { PhotoFile } from '../services/device';
import { deletePhoto, orderPhotos } from '../services/photos';
import { addUnsent, dropUnsent } from '../stores/unsentPhotos';
import { photoSlots, type PhotoSlot } from '../utils/photoSlots';
import { useApi } from './useApi';
import { useUnsentAlbum } from './useUnsentAlbum';
import { storeVehicle } from './useVehicles';
import { useWrite } from './useWrite';

/** A saved car's photos together with those on their way to it. */
export function useVehiclePhotos(
  vehicleId: string,
  savedPaths: readonly string[],
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { album, unsent } = useUnsentAlbum(vehicleId);
  const oneAtATime = {
    scope: { id: `photos of ${vehicleId}` },
    onSuccess: (vehicle: Vehicle) => storeVehicle(queryClient, vehicle),
  };
  const ordering = useWrite({
    ...oneAtATime,
    send: (paths: string[]) => orderPhotos(api, vehicleId, paths),
  });
  const deleting = useWrite({
    ...oneAtATime,
    send: (path: string) => deletePhoto(api, path),
  });

  // A change shows at once, and undoes itself if the server refuses it.
  const paths = (ordering.isPending ? ordering.variables : savedPaths).filter(
    path => !(deleting.isPending && deleting.variables === path),
  );

  return {
    slots: photoSlots(paths, unsent),
    add: (files: PhotoFile[]) => addUnsent(album, files),
    order: (slots: PhotoSlot[]) =>
      ordering.submit(slots.filter(slot => !slot.unsent).map(({ id }) => id)),
    remove: (slot: PhotoSlot) =>
      slot.unsent ? dropUnsent([slot.id]) : deleting.submit(slot.id),
  };
}
