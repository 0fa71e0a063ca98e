import { lazy } from 'react';
import type { Camera } from '../src/services/device';

// Importing the library starts the system's camera service, so it waits for its first use.
const loadLibrary = () => import('react-native-vision-camera');

export const camera: Camera = {
  async hasPermission() {
    const { VisionCamera } = await loadLibrary();
    return VisionCamera.cameraPermissionStatus === 'authorized';
  },
  async requestPermission() {
    const { VisionCamera } = await loadLibrary();
    const status = VisionCamera.cameraPermissionStatus;
    return status === 'not-determined'
      ? VisionCamera.requestCameraPermission()
      : status === 'authorized';
  },
  Viewfinder: lazy(async () => ({
    default: (await import('./Viewfinder')).Viewfinder,
  })),
};
