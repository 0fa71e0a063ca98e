import { LIMITS } from '@lotlight/domain/limits';

const MOST = LIMITS.photosPerVehicle;

export const photoText = {
  none: 'No photos yet',
  position: (index: number, count: number) => `Photo ${index + 1} of ${count}`,
  fraction: (index: number, count: number) => `${index + 1} / ${count}`,
  enlarge: (index: number, count: number) =>
    `Enlarge photo ${index + 1} of ${count}`,
  previous: 'Previous photo',
  next: 'Next photo',

  add: 'Add photos',
  fromCamera: 'Take photos',
  fromCameraDetail: 'The camera stays open while you walk around',
  fromLibrary: 'Choose from library',
  fromLibraryDetail: (room: number) => `Pick up to ${room}`,
  count: (count: number) => `${count} of ${MOST} photos`,
  emptyHint: 'The first photo is the cover.',
  orderHint: 'Hold and drag to reorder, or tap a photo.',
  offlineHint: 'They can be changed once you’re back online.',
  cover: 'Cover',
  makeCover: 'Make it the cover',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  moved: (index: number) => `Moved to position ${index + 1}`,

  deleteAt: (index: number) => `Delete photo ${index + 1}`,
  deleteOne: 'Delete this photo',
  deleteTitle: 'Delete this photo?',
  deleteMessage: 'It can’t be brought back.',
  delete: 'Delete',

  waiting: 'Waiting',
  uploading: 'Uploading',
  percent: (fraction: number) => `${Math.round(fraction * 100)}%`,
  failed: 'failed – tap to retry',
  uploadFailed: 'A photo didn’t upload. It’s kept on this device.',
  notUploaded: (reason: string) => `Not uploaded: ${reason}`,
  tooMany: `A vehicle holds at most ${MOST} photos.`,
  unreadable: (count: number) =>
    count === 1
      ? 'One file couldn’t be read as a picture.'
      : `${count} files couldn’t be read as pictures.`,
  libraryFailed: 'The photo library didn’t open. Please try again.',
  libraryDenied:
    'Lotlight isn’t allowed to open your photos. It needs that only to add the ones you pick.',
} as const;
