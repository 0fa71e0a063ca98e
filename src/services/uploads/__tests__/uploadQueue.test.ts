import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { createPhotoServer } from '../../../../test/app/photoServer';
import { createTestDevice } from '../../../../test/device/testDevice';
import {
  addUnsent,
  assignUnsent,
  dropUnsent,
  retryFailed,
  useUnsentPhotos,
  useUploadProgress,
} from '../../../stores/unsentPhotos';
import { photoSlots } from '../../../utils/photoSlots';
import { createApi } from '../../http/api';
import { createHttpClient } from '../../http/client';
import { keepFilesTidy } from '../tidyFiles';
import { startUploadQueue } from '../uploadQueue';

const CAR = { owner: 'robin:harbor', vehicleId: 'car' };
const DRAFT = { ...CAR, vehicleId: null };
const always = fault => Array(4).fill(fault);
const unsent = () => useUnsentPhotos.getState().photos;
const settle = () => jest.runAllTimersAsync();

let stop = () => {};

function start(faults = {}, isCurrent = () => true) {
  stop();
  const server = Object.assign(createPhotoServer(), { faults });
  const http = createHttpClient('https://api.lotlight.test', server.adapter);
  const options = {
    api: createApi({
      http,
      keeper: {},
      dealershipId: 'harbor',
      isCurrent,
      onForbidden() {},
    }),
    files: createTestDevice().photoFiles,
    owner: CAR.owner,
    onSent: jest.fn(),
    onFailed: jest.fn(),
  };
  stop = startUploadQueue(options);
  return { server, ...options };
}

beforeEach(() => {
  jest.useFakeTimers();
  useUnsentPhotos.setState({ photos: [] });
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

it('retries three times with one key, and makes no twin when an answer is lost', async () => {
  const { server, onFailed } = start({
    a: ['unreachable', 'internal', 'answer lost'],
  });
  addUnsent(CAR, ['a', 'b']);
  await settle();
  expect(server.tries).toEqual(['a', 'a', 'a', 'a', 'b']);
  expect(server.paths).toEqual(['/a', '/b']);
  expect(unsent()).toEqual([]);
  expect(onFailed).not.toHaveBeenCalled();
});

it('then gives up on that photo, keeps it, and goes on with the next', async () => {
  const { server, onFailed } = start({
    a: [...always('unreachable'), 'unreachable'],
  });
  addUnsent(CAR, ['a', 'b']);
  await settle();
  expect(server.tries).toEqual(['a', 'a', 'a', 'a', 'b']);
  expect(unsent()).toMatchObject([{ file: 'a', failure: 'No connection' }]);
  expect(onFailed).toHaveBeenCalledTimes(1);
});

it.each(['invalid', 'conflict', 'forbidden'])(
  'does not repeat a photo refused as %s',
  async code => {
    const { server } = start({ a: [code] });
    addUnsent(CAR, ['a']);
    await settle();
    expect(server.tries).toEqual(['a']);
    expect(unsent()).toMatchObject([{ failure: code }]);
  },
);

it('shows and ends with the order they were taken in, whichever fail and however often', async () => {
  const fate = fc.array(fc.constantFrom('unreachable', 'answer lost'), {
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fate, { maxLength: 6 }), async fates => {
      const files = fates.map((_, index) => `p${index}`);
      const { server } = start(
        Object.fromEntries(
          files.map((file, index) => [file, fates[index].flatMap(always)]),
        ),
      );
      addUnsent(CAR, files);
      await settle();
      while (unsent().length > 0) {
        if (!fates.flat().includes('answer lost')) {
          expect(
            photoSlots(server.paths, unsent()).map(({ id }) =>
              id.replace('/', ''),
            ),
          ).toEqual(files);
        }
        retryFailed(CAR);
        await settle();
      }
      expect(server.paths).toEqual(files.map(file => `/${file}`));
    }),
  );
});

it('sends a draft’s photos only once its car is saved, and never another owner’s', async () => {
  const { server } = start();
  addUnsent({ ...CAR, owner: 'robin:summit' }, ['elsewhere']);
  addUnsent({ ...DRAFT, owner: 'sam:harbor' }, ['colleague']);
  addUnsent(DRAFT, ['a']);
  await settle();
  expect(server.tries).toEqual([]);

  assignUnsent(DRAFT, 'car');
  await settle();
  expect(server.tries).toEqual(['a']);
  expect(unsent()).toMatchObject([
    { file: 'elsewhere' },
    { file: 'colleague', vehicleId: null },
  ]);
});

it('reports progress, and abandons the upload of a photo that is deleted', async () => {
  const { server, onFailed } = start({ a: ['hang'] });
  addUnsent(CAR, ['a', 'b']);
  await settle();
  expect(useUploadProgress.getState()).toEqual({ file: 'a', fraction: 0.4 });

  dropUnsent(['a']);
  await settle();
  expect(server.paths).toEqual(['/b']);
  expect(onFailed).not.toHaveBeenCalled();
});

it('stops retrying when its user signs out, and fails nothing', async () => {
  let signedIn = true;
  const { server } = start({ a: always('unreachable') }, () => signedIn);
  addUnsent(CAR, ['a']);
  await jest.advanceTimersByTimeAsync(1);
  signedIn = false;
  await settle();
  expect(server.tries).toEqual(['a']);
  expect(unsent()).toEqual([{ ...CAR, file: 'a' }]);
});

it('goes on after a restart, with the same keys', async () => {
  start({ a: ['hang'] });
  addUnsent(CAR, ['a', 'b']);
  await settle();
  stop();
  const saved = await AsyncStorage.getItem('unsentPhotos');
  useUnsentPhotos.setState({ photos: [] });
  await AsyncStorage.setItem('unsentPhotos', saved);

  const { server } = start();
  await useUnsentPhotos.persist.rehydrate();
  await settle();
  expect(server.tries).toEqual(['a', 'b']);
});

it('deletes the files of sent photos and strays, and no others', async () => {
  const { files, photoFiles } = createTestDevice();
  ['sent', 'failed', 'draft', 'stray'].forEach(file => files.add(file));
  addUnsent(CAR, ['sent', 'failed']);
  addUnsent({ ...DRAFT, owner: 'sam:harbor' }, ['draft']);
  const stopTidying = keepFilesTidy(photoFiles);
  start({ failed: ['invalid'] });
  await settle();
  stopTidying();
  expect([...files]).toEqual(['failed', 'draft']);
});
