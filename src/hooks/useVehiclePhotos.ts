import type { Vehicle } from '@lotlight/domain/vehicle';
import { useMutationState, useQueryClient } from '@tanstack/react-query';
import type { PhotoFile } from '../services/device';
import { deletePhoto, orderPhotos } from '../services/photos';
import { addUnsent, dropUnsent } from '../stores/unsentPhotos';
import { photoSlots, type PhotoSlot } from '../utils/photoSlots';
import { useApi } from './useApi';
import { useUnsentAlbum } from './useUnsentAlbum';
import { storeVehicle } from './useVehicles';
import { useWrite } from './useWrite';

const DELETE_KEY = ['deletePhoto'];

/** A vehicle's saved photos merged with its pending uploads. */
export function useVehiclePhotos(
  vehicleId: string,
  savedPaths: readonly string[],
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { album, unsent } = useUnsentAlbum(vehicleId);
  const serialOptions = {
    scope: { id: `photos of ${vehicleId}` },
    onSuccess: (vehicle: Vehicle) => storeVehicle(queryClient, vehicle),
  };
  const ordering = useWrite({
    ...serialOptions,
    send: (paths: string[]) => orderPhotos(api, vehicleId, paths),
  });
  const deleting = useWrite({
    ...serialOptions,
    mutationKey: DELETE_KEY,
    send: (path: string) => deletePhoto(api, path),
  });
  const pendingDeletes = useMutationState({
    filters: { mutationKey: DELETE_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });

  // Optimistic: a failed mutation is no longer pending, which reverts its change.
  const paths = (ordering.isPending ? ordering.variables : savedPaths).filter(
    path => !pendingDeletes.includes(path),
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
