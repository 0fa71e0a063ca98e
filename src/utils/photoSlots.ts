import type { UnsentPhoto } from '../stores/unsentPhotos';

/** A place in the editor's grid. */
export interface PhotoSlot {
  /** A saved photo's path, or an unsent photo's file. */
  id: string;
  unsent?: UnsentPhoto;
}

/** Saved and unsent photos in the order they will have once all are sent. */
export function photoSlots(
  paths: readonly string[],
  unsent: readonly UnsentPhoto[],
): PhotoSlot[] {
  const slots: PhotoSlot[] = paths.map(id => ({ id }));
  for (const photo of unsent) {
    const place = slots.findIndex(({ id }) => id === photo.before);
    slots.splice(place < 0 ? slots.length : place, 0, {
      id: photo.file,
      unsent: photo,
    });
  }
  return slots;
}
