import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PhotoFile } from '../services/device';

/** Whose photos they are, and of what. */
export interface Album {
  /** A user at a dealership. Nobody else sees or sends them. */
  owner: string;
  /** Null for the wizard's draft. */
  vehicleId: string | null;
}

export interface UnsentPhoto extends Album {
  file: PhotoFile;
  /** Why its upload was given up. It then waits for a tap. */
  failure?: string;
  /** The saved photo that overtook this one, and that it belongs in front of. */
  before?: string;
}

/** Photos that are only on this device so far, in the order they go up. */
export const useUnsentPhotos = create(
  persist(() => ({ photos: [] as UnsentPhoto[] }), {
    name: 'unsentPhotos',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The upload under way. Apart, so that its ticks are not written to storage. */
export const useUploadProgress = create(() => ({
  file: null as PhotoFile | null,
  fraction: 0,
}));

export const isIn = (album: Album) => (photo: Album) =>
  photo.owner === album.owner && photo.vehicleId === album.vehicleId;

function update(change: (photos: UnsentPhoto[]) => UnsentPhoto[]) {
  useUnsentPhotos.setState(({ photos }) => ({ photos: change(photos) }));
}

function amend(
  which: (photo: UnsentPhoto) => boolean,
  changes: Partial<UnsentPhoto>,
) {
  update(photos =>
    photos.map(photo => (which(photo) ? { ...photo, ...changes } : photo)),
  );
}

export const addUnsent = (album: Album, files: PhotoFile[]) =>
  update(photos => [...photos, ...files.map(file => ({ ...album, file }))]);

export const dropUnsent = (files: PhotoFile[]) =>
  update(photos => photos.filter(({ file }) => !files.includes(file)));

export const orderUnsent = (files: PhotoFile[]) =>
  update(photos =>
    [...photos].sort((a, b) => files.indexOf(a.file) - files.indexOf(b.file)),
  );

export const assignUnsent = (draft: Album, vehicleId: string) =>
  amend(isIn(draft), { vehicleId });

export const markFailed = (file: PhotoFile, failure: string) =>
  amend(photo => photo.file === file, { failure });

/** They failed for one reason as a rule, so one tap retries them all. */
export const retryFailed = (album: Album) =>
  amend(isIn(album), { failure: undefined });

/** Photos that `sent` overtook note its path, to get their place back later. */
export const markSent = (sent: UnsentPhoto, path: string | undefined) =>
  update(photos => {
    const place = photos.findIndex(({ file }) => file === sent.file);
    const wasOvertaken = (photo: UnsentPhoto, index: number) =>
      index < place && isIn(sent)(photo) && photo.before === sent.before;
    return photos
      .map((photo, index) =>
        path && wasOvertaken(photo, index) ? { ...photo, before: path } : photo,
      )
      .filter(({ file }) => file !== sent.file);
  });
