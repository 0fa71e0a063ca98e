import type { PhotoFile } from '../services/device';
import {
  addUnsent,
  assignUnsent,
  dropUnsent,
  orderUnsent,
} from '../stores/unsentPhotos';
import { photoSlots, type PhotoSlot } from '../utils/photoSlots';
import { useUnsentAlbum } from './useUnsentAlbum';

/** The wizard's photos. They stay on the device until its car is saved. */
export function useDraftPhotos() {
  const { album, unsent } = useUnsentAlbum(null);
  return {
    slots: photoSlots([], unsent),
    add: (files: PhotoFile[]) => addUnsent(album, files),
    order: (slots: PhotoSlot[]) => orderUnsent(slots.map(({ id }) => id)),
    remove: ({ id }: PhotoSlot) => dropUnsent([id]),
    /** Starts their upload. */
    attachTo: (vehicleId: string) => assignUnsent(album, vehicleId),
    discard: () => dropUnsent(unsent.map(({ file }) => file)),
  };
}
