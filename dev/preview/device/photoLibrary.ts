import { keepChosen, type PhotoLibrary } from '../../../src/services/device';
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
    return keepChosen(await chooseFiles(), limit, async file =>
      keepPhoto(await createImageBitmap(file), format),
    );
  },
};
