import type { ComponentType } from 'react';
import type { Links } from './links';
import type { Camera, PhotoFiles, PhotoLibrary } from './photos';
import type { SecureStorage } from './secureStorage';
import type { CachedImageProps, GradientProps } from './views';

/** All that the app needs of what it runs on. The entry point hands it in. */
export interface Device {
  secureStorage: SecureStorage;
  links: Links;
  /** From the system's cryptographic generator. */
  randomBytes(length: number): Uint8Array;
  Gradient: ComponentType<GradientProps>;
  CachedImage: ComponentType<CachedImageProps>;
  /** Forgets every picture that `CachedImage` has kept. */
  clearImageCache(): Promise<void>;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoFiles: PhotoFiles;
}
