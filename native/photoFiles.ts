import { hex } from '@scure/base';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { PhotoFile, PhotoFiles } from '../src/services/device';
import { randomBytes } from './randomBytes';

// Not the cache, which the system may empty while a photo still waits.
const FOLDER = `${Dirs.DocumentDir}/unsent-photos`;

const pathOf = (file: PhotoFile) => `${FOLDER}/${file}`;
const uriOf = (file: PhotoFile) => encodeURI(`file://${pathOf(file)}`);

/** Names a new photo and has `write` put a JPEG at its path. */
export async function createPhotoFile(
  write: (path: string) => Promise<void>,
): Promise<PhotoFile> {
  if (!(await FileSystem.exists(FOLDER))) {
    await FileSystem.mkdir(FOLDER);
  }
  const file = `${hex.encode(randomBytes(16))}.jpg`;
  await write(pathOf(file));
  return file;
}

export const photoFiles: PhotoFiles = {
  list: async () =>
    (await FileSystem.exists(FOLDER)) ? FileSystem.ls(FOLDER) : [],
  uri: async file => uriOf(file),
  async appendToForm(form, field, file) {
    form.append(field, { uri: uriOf(file), name: file, type: 'image/jpeg' });
  },
  async remove(file) {
    if (await FileSystem.exists(pathOf(file))) {
      await FileSystem.unlink(pathOf(file));
    }
  },
};
