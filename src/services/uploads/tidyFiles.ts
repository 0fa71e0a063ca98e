import { useUnsentPhotos } from '../../stores/unsentPhotos';
import type { PhotoFile, PhotoFiles } from '../device';

/**
 * Deletes a photo's file once it is sent or dropped, and at the start any file
 * that a crash left behind. Returns how to stop.
 */
export function keepFilesTidy(files: PhotoFiles) {
  // A file that resists is left for the next start.
  function removeUnlisted(candidates: PhotoFile[]) {
    const listed = new Set(
      useUnsentPhotos.getState().photos.map(({ file }) => file),
    );
    return Promise.allSettled(
      candidates.filter(file => !listed.has(file)).map(files.remove),
    );
  }
  const sweep = () => Promise.allSettled([files.list().then(removeUnlisted)]);

  if (useUnsentPhotos.persist.hasHydrated()) {
    void sweep();
  }
  const subscriptions = [
    useUnsentPhotos.persist.onFinishHydration(sweep),
    useUnsentPhotos.subscribe((_, before) =>
      removeUnlisted(before.photos.map(({ file }) => file)),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
