import type { Image } from 'react-native-nitro-image';
import { fitWithin, greyFrame, type PhotoFormat } from '../src/services/device';
import { createPhotoFile } from './photoFiles';

/** Frees a native picture straight after use: the garbage collector is too late. */
export async function consume<Native extends { dispose(): void }, Result>(
  pending: Promise<Native>,
  work: (native: Native) => Promise<Result>,
) {
  const native = await pending;
  try {
    return await work(native);
  } finally {
    native.dispose();
  }
}

/** Also at the same size, because on iOS redrawing is what turns it upright. */
function resize(image: Image, longEdge: number) {
  const { width, height } = fitWithin(image, longEdge);
  return image.resizeAsync(width, height);
}

export const saveAsPhoto = (image: Image, { longEdge, quality }: PhotoFormat) =>
  consume(resize(image, longEdge), resized =>
    createPhotoFile(path =>
      resized.saveToFileAsync(path, 'jpg', Math.round(quality * 100)),
    ),
  );

export const toFrame = (image: Image, longEdge: number) =>
  consume(resize(image, longEdge), async resized => {
    const pixels = await resized.toRawPixelDataAsync();
    return greyFrame(new Uint8Array(pixels.buffer), pixels, pixels.pixelFormat);
  });
