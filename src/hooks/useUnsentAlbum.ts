import { useShallow } from 'zustand/react/shallow';
import { isIn, useUnsentPhotos, type Album } from '../stores/unsentPhotos';
import { useMembership } from './useMembership';

export function usePhotoOwner() {
  const { user, dealership } = useMembership();
  return `${user.id}:${dealership.id}`;
}

/** This user's unsent photos of a vehicle, or with null of the wizard's draft. */
export function useUnsentAlbum(vehicleId: string | null) {
  const album: Album = { owner: usePhotoOwner(), vehicleId };
  const unsent = useUnsentPhotos(
    useShallow(({ photos }) => photos.filter(isIn(album))),
  );
  return { album, unsent };
}
