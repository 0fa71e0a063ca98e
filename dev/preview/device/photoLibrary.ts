import type { PhotoLibrary } from '../../../src/services/device';
import { keepPhoto } from './photoFiles';
import { switches } from './switches';

function chooseFiles(): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: true });
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** The browser's file chooser plays the photo library. */
export const photoLibrary: PhotoLibrary = {
  async pick(limit, format) {
    if (!switches.libraryAllowed) {
      return { outcome: 'denied' };
    }
    const chosen = (await chooseFiles()).slice(0, limit);
    if (chosen.length === 0) {
      return { outcome: 'cancelled' };
    }
    const kept = await Promise.allSettled(
      chosen.map(async file =>
        keepPhoto(await createImageBitmap(file), format),
      ),
    );
    const files = kept.flatMap(each =>
      each.status === 'fulfilled' ? [each.value] : [],
    );
    return { outcome: 'picked', files, unreadable: kept.length - files.length };
  },
};
