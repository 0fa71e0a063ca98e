import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The name of a JPEG in `PhotoFiles`. Unlike a path, it outlives an update. */
export type PhotoFile = string;

/** What every photo is turned into before it is kept. */
export interface PhotoFormat {
  /** In pixels. A smaller photo is not enlarged. */
  longEdge: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

/** Photos that wait on this device for their upload, across restarts. */
export interface PhotoFiles {
  list(): Promise<PhotoFile[]>;
  /** An address that an `Image` can show. */
  uri(file: PhotoFile): Promise<string>;
  appendToForm(form: FormData, field: string, file: PhotoFile): Promise<void>;
  /** A file that is already gone counts as removed. */
  remove(file: PhotoFile): Promise<void>;
}

export type LibraryPick =
  | {
      outcome: 'picked';
      files: PhotoFile[];
      unreadable: number;
      overLimit: boolean;
    }
  | { outcome: 'cancelled' }
  | { outcome: 'denied' };

export interface PhotoLibrary {
  /** Lets the user choose photos, and keeps the first `limit` in order. */
  pick(limit: number, format: PhotoFormat): Promise<LibraryPick>;
}

/** A still whose brightness at x,y is `bytes[y * rowStep + x * pixelStep]`. */
export interface Frame {
  width: number;
  height: number;
  bytes: Uint8Array | Uint8ClampedArray;
  pixelStep: number;
  rowStep: number;
}

/** A running camera. */
export interface CameraHandle {
  hasTorch: boolean;
  takePhoto(format: PhotoFormat): Promise<PhotoFile>;
  /** A silent still for the barcode reader. */
  grabFrame(longEdge: number): Promise<Frame>;
}

export interface ViewfinderProps {
  purpose: 'photos' | 'barcodes';
  torch: boolean;
  style?: StyleProp<ViewStyle>;
  onReady: (camera: CameraHandle) => void;
  /** The device has no camera, or it would not start. */
  onUnavailable: () => void;
}

export interface Camera {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<boolean>;
  /** May be lazy, so render it under `Suspense`. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
