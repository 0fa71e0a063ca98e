import type { Device } from '../src/services/device';
import { CachedImage, clearImageCache } from './CachedImage';
import { camera } from './camera';
import { Gradient } from './Gradient';
import { keystore } from './keystore';
import { links } from './links';
import { photoFiles } from './photoFiles';
import { photoLibrary } from './photoLibrary';
import { randomBytes } from './randomBytes';

export const nativeDevice: Device = {
  secureStorage: keystore,
  links,
  randomBytes,
  Gradient,
  CachedImage,
  clearImageCache,
  camera,
  photoLibrary,
  photoFiles,
};
