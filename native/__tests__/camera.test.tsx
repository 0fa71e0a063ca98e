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

const setTorchMode = jest.fn();

beforeEach(() => {
  AppState.currentState = 'active';
  setTorchMode.mockReset().mockResolvedValue(undefined);
});

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.lastCall[1]());
}

async function renderViewfinder(backCamera) {
  usePhotoOutput.mockReturnValue({ capturePhoto });
  getDefaultCameraDevice.mockResolvedValue(backCamera);
  const handlers = { onReady: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(
    <Suspense>
      <camera.Viewfinder purpose="photos" torch {...handlers} />
    </Suspense>,
    { createNodeMock: () => ({ controller: { setTorchMode } }) },
  );
  return handlers;
}

const getPreview = () => screen.UNSAFE_getByType('Camera');

async function startCamera(backCamera = { hasTorch: true }) {
  const handlers = await renderViewfinder(backCamera);
  fireEvent(await waitFor(getPreview), 'started');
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
  const { handle } = await startCamera();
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
  const { handle } = await startCamera();
  writeImage.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(handle.takePhoto(PHOTO_FORMAT)).rejects.toThrow('ENOSPC');
  expect(liveImages.size).toBe(0);
});

it('grabs frames without the shutter sound', async () => {
  const { handle } = await startCamera();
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
  const { onUnavailable } = await renderViewfinder(undefined);
  await waitFor(() => expect(onUnavailable).toHaveBeenCalled());
});

it('is unavailable when the camera fails', async () => {
  const { onUnavailable } = await startCamera();
  fireEvent(getPreview(), 'error', new Error('Camera in use'));
  expect(onUnavailable).toHaveBeenCalled();
});

it('keeps running when a torch request fails', async () => {
  setTorchMode.mockRejectedValue(new Error('OperationCanceledException'));
  const { onUnavailable } = await startCamera();
  expect(setTorchMode).toHaveBeenCalledWith('on');
  expect(onUnavailable).not.toHaveBeenCalled();
});

it('sets no torch mode on a camera without a torch', async () => {
  const { handle } = await startCamera({ hasTorch: false });
  expect(handle.hasTorch).toBe(false);
  expect(setTorchMode).not.toHaveBeenCalled();
});

it('stops in the background', async () => {
  await startCamera();
  expect(getPreview().props.isActive).toBe(true);
  setAppState('background');
  expect(getPreview().props.isActive).toBe(false);
});

it('restores the torch when it restarts in the foreground', async () => {
  await startCamera();
  setAppState('background');
  fireEvent(getPreview(), 'stopped');
  setAppState('active');
  expect(setTorchMode).toHaveBeenCalledTimes(1);
  fireEvent(getPreview(), 'started');
  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});
