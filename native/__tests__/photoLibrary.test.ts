import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { PHOTO_FORMAT } from '../../src/constants/photoFormat';
import {
  disk,
  liveImages,
  nativeImage,
  savedAs,
} from '../../test/device/nativeLibraries';
import { photoFiles } from '../photoFiles';
import { photoLibrary } from '../photoLibrary';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock(
  'react-native-file-access',
  () => require('../../test/device/nativeLibraries').fileAccess,
);

const JPEG = '/9j/';
const PNG = 'iVBO';

/** The picker calls each of them a JPEG, as it does when it cannot tell. */
function pick(contents, limit = 30) {
  const assets = contents.map((start, index) => {
    disk.set(`/tmp/picked ${index}`, start);
    return { uri: `file:///tmp/picked%20${index}`, type: 'image/jpg' };
  });
  launchImageLibrary.mockResolvedValue({ assets });
  return photoLibrary.pick(limit, PHOTO_FORMAT);
}

beforeEach(() => disk.clear());

it('moves the picker’s resized JPEGs out of its temporary folder', async () => {
  const { files } = await pick([JPEG, JPEG], 5);
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    selectionLimit: 5,
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
  });
  expect(files.map(savedAs)).toEqual([JPEG, JPEG]);
  expect(await photoFiles.list()).toEqual(files);
});

it('turns any other picture into a JPEG of 1600 px', async () => {
  Images.loadFromFileAsync.mockImplementation(async () =>
    nativeImage(1200, 2400),
  );
  const { files } = await pick([PNG]);
  expect(files.map(savedAs)).toEqual([
    { width: 800, height: 1600, format: 'jpg', quality: 80 },
  ]);
  expect(liveImages.size).toBe(0);
});

it('keeps the others when one file is no picture', async () => {
  Images.loadFromFileAsync.mockRejectedValue(new Error('Failed to load Image'));
  expect(await pick(['JVBE', JPEG])).toMatchObject({
    files: [expect.any(String)],
    unreadable: 1,
  });
});

it('holds the limit that an older Android picker ignores', async () => {
  expect(await pick([JPEG, JPEG], 1)).toMatchObject({
    files: [expect.any(String)],
    overLimit: true,
  });
});

it.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
])('reports a pick that was %s', async (outcome, response) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await photoLibrary.pick(30, PHOTO_FORMAT)).toEqual({ outcome });
  expect(await photoFiles.list()).toEqual([]);
});

it('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });
  await expect(photoLibrary.pick(30, PHOTO_FORMAT)).rejects.toThrow(
    'Activity error',
  );
});

it('sends a kept photo as a typed file, and can remove it twice', async () => {
  const [file] = (await pick([JPEG])).files;
  const form = { append: jest.fn() };
  await photoFiles.appendToForm(form, 'photo', file);
  expect(form.append).toHaveBeenCalledWith('photo', {
    uri: `file:///App%20Data/unsent-photos/${file}`,
    name: file,
    type: 'image/jpeg',
  });
  await photoFiles.remove(file);
  await photoFiles.remove(file);
  expect(await photoFiles.list()).toEqual([]);
});
