import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Suspense } from 'react';
import { AppState } from 'react-native';
import {
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { PHOTO_FORMAT } from '../../src/constants/photoFormat';
import {
  disposable,
  liveImages,
  nativeImage,
  savedAs,
  writeImage,
} from '../../test/device/nativeLibraries';
import { camera } from '../camera';

jest.mock(
  'react-native-file-access',
  () => require('../../test/device/nativeLibraries').fileAccess,
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const capturePhoto = jest.fn(async () =>
  disposable({ toImageAsync: async () => nativeImage(4032, 3024) }),
);

async function show(backCamera) {
  usePhotoOutput.mockReturnValue({ capturePhoto });
  getDefaultCameraDevice.mockResolvedValue(backCamera);
  const handlers = { onReady: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(
    <Suspense>
      <camera.Viewfinder purpose="photos" torch {...handlers} />
    </Suspense>,
  );
  return handlers;
}

const preview = () => screen.UNSAFE_getByType('Camera');

async function start(backCamera = { hasTorch: true }) {
  const handlers = await show(backCamera);
  fireEvent(await waitFor(preview), 'started');
  return { ...handlers, handle: handlers.onReady.mock.lastCall[0] };
}

it.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('does not ask again once permission is %s', async (status, granted) => {
  VisionCamera.cameraPermissionStatus = status;
  VisionCamera.requestCameraPermission.mockClear();
  expect(await camera.requestPermission()).toBe(granted);
  expect(await camera.hasPermission()).toBe(granted);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it.each([true, false])('passes on the first answer, %s', async answer => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(answer);
  expect(await camera.requestPermission()).toBe(answer);
});

it('keeps a photo as a JPEG of 1600 px, and frees its memory', async () => {
  const { handle } = await start();
  const file = await handle.takePhoto(PHOTO_FORMAT);
  expect(savedAs(file)).toEqual({
    width: 1600,
    height: 1200,
    format: 'jpg',
    quality: 80,
  });
  expect(liveImages.size).toBe(0);
});

it('rejects when the disk is full, and still frees the memory', async () => {
  const { handle } = await start();
  writeImage.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(handle.takePhoto(PHOTO_FORMAT)).rejects.toThrow('ENOSPC');
  expect(liveImages.size).toBe(0);
});

it('grabs frames without the shutter sound', async () => {
  const { handle } = await start();
  const { bytes, ...layout } = await handle.grabFrame(400);
  expect(layout).toEqual({
    width: 400,
    height: 300,
    pixelStep: 4,
    rowStep: 1600,
  });
  expect(bytes[0]).toBe(2);
  expect(capturePhoto.mock.lastCall[0]).toEqual({ enableShutterSound: false });
  expect(liveImages.size).toBe(0);
});

it('is unavailable without a back camera', async () => {
  const { onUnavailable } = await show(undefined);
  await waitFor(() => expect(onUnavailable).toHaveBeenCalled());
});

it('is unavailable when the camera fails', async () => {
  const { onUnavailable } = await start();
  fireEvent(preview(), 'error', new Error('Camera in use'));
  expect(onUnavailable).toHaveBeenCalled();
});

it('leaves the torch alone on a camera without one', async () => {
  const { handle } = await start({ hasTorch: false });
  expect(handle.hasTorch).toBe(false);
  expect(preview().props.torchMode).toBeUndefined();
});

it('stops in the background', async () => {
  await start();
  expect(preview().props).toMatchObject({ isActive: true, torchMode: 'on' });
  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]());
  expect(preview().props).toMatchObject({
    isActive: false,
    torchMode: undefined,
  });
  AppState.currentState = 'active';
});
