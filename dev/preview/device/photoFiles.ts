import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  fitWithin,
  type PhotoFile,
  type PhotoFiles,
  type PhotoFormat,
} from '../../../src/services/device';

/** Data URLs by name, in IndexedDB. */
const folder = createAsyncStorage('preview-photo-files');

export type Picture = ImageBitmap | HTMLCanvasElement;

export function drawWithin(picture: Picture, longEdge: number) {
  const size = fitWithin(picture, longEdge);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, size.width, size.height);
  return context;
}

export async function keepPhoto(
  picture: Picture,
  { longEdge, quality }: PhotoFormat,
): Promise<PhotoFile> {
  const { canvas } = drawWithin(picture, longEdge);
  const file = `${crypto.getRandomValues(new BigUint64Array(1))}.jpg`;
  await folder.setItem(file, canvas.toDataURL('image/jpeg', quality));
  return file;
}

async function uri(file: PhotoFile) {
  const dataUrl = await folder.getItem(file);
  if (!dataUrl) {
    throw new Error(`${file} is gone`);
  }
  return dataUrl;
}

export const photoFiles: PhotoFiles = {
  list: () => folder.getAllKeys(),
  uri,
  async appendToForm(form, field, file) {
    const response = await fetch(await uri(file));
    form.append(field, await response.blob(), file);
  },
  remove: file => folder.removeItem(file),
};
