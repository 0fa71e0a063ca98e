import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { notFound, Refusal } from '@lotlight/domain/errors';
import type { Context } from '../context';
import type { PhotoSize, PreparedPhoto } from './prepare';

export interface CarKey {
  dealershipId: string;
  vehicleId: string;
}

const SIZES: PhotoSize[] = ['full', 'thumb'];

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

export const isMissing = (error: unknown) => codeOf(error) === 'ENOENT';

export function ignoreMissing(error: unknown): undefined {
  if (!isMissing(error)) {
    throw error;
  }
}

export const folderOf = ({ settings }: Context, car: CarKey) =>
  path.resolve(settings.PHOTO_DIR, car.dealershipId, car.vehicleId);

const fileOf = (folder: string, photoId: string, size: PhotoSize) =>
  path.join(folder, `${photoId}.${size}.jpg`);

export const photoIdOf = (fileName: string) => fileName.split('.', 1).join();

async function flushFolder(folder: string) {
  // Windows can't flush a folder, and journals its entries anyway.
  if (process.platform !== 'win32') {
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
  }
}

/** Resolves once both sizes would survive a power cut. */
export async function writePhoto(
  context: Context,
  car: CarKey,
  photoId: string,
  photo: PreparedPhoto,
) {
  const folder = folderOf(context, car);
  try {
    await mkdir(folder, { recursive: true });
    for (const size of SIZES) {
      await writeFile(fileOf(folder, photoId, size), photo[size], {
        flush: true,
      });
    }
    for (const level of ['.', '..', '../..']) {
      await flushFolder(path.join(folder, level));
    }
  } catch (err) {
    context.log.error({ err }, 'photo not stored');
    await removePhotoFiles(context, car, photoId);
    const isFull = codeOf(err) === 'ENOSPC' || codeOf(err) === 'EDQUOT';
    throw new Refusal(
      'unavailable',
      isFull
        ? "The server's photo storage is full, so the photo wasn't saved"
        : "The server can't write to its photo storage, so the photo wasn't saved",
    );
  }
}

export function readPhoto(
  context: Context,
  car: CarKey,
  photoId: string,
  size: PhotoSize,
) {
  return readFile(fileOf(folderOf(context, car), photoId, size)).catch(
    (error: unknown) => {
      throw isMissing(error) ? notFound('Photo') : error;
    },
  );
}

/** Never fails: whatever is left behind, the sweep removes. */
export async function removePhotoFiles(
  context: Context,
  car: CarKey,
  photoId: string,
) {
  const folder = folderOf(context, car);
  await Promise.allSettled(
    SIZES.map(size => rm(fileOf(folder, photoId, size))),
  );
}
