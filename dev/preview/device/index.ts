import type { Device } from '../../../src/services/device';
import { CachedImage, clearImageCache } from './CachedImage';
import { Gradient } from './Gradient';
import { links } from './links';
import { photoFiles } from './photoFiles';
import { photoLibrary } from './photoLibrary';
import { secureStorage } from './secureStorage';
import { switches } from './switches';
import { Viewfinder } from './Viewfinder';

const cameraAllowed = async () => switches.cameraAllowed;

export const browserDevice: Device = {
  secureStorage,
  links,
  randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
  Gradient,
  CachedImage,
  clearImageCache,
  camera: {
    hasPermission: cameraAllowed,
    requestPermission: cameraAllowed,
    Viewfinder,
  },
  photoLibrary,
  photoFiles,
};
