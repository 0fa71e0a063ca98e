import { invalidField, notFound, Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import { photoPath } from '@lotlight/domain/photo';
import { sql } from 'kysely';
import { isBackingUp } from '../backup/lock';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { lockDealershipSettings } from '../dealerships/queries';
import { createOnce, type RetryKey } from '../http/idempotency';
import { announce } from '../live/announce';
import { removePhotoFiles, writePhoto, type CarKey } from './files';
import { preparePhoto, type PreparedPhoto } from './prepare';

const selectAlbum = (db: Db, { dealershipId, vehicleId }: CarKey) =>
  db
    .selectFrom('vehicles')
    .select('photoIds')
    .where('dealershipId', '=', dealershipId)
    .where('id', '=', vehicleId);

const noSuchCar = () => notFound('Vehicle');

/** Locks the vehicle's row, which serializes concurrent changes to `photoIds`. */
async function updatePhotoIds(
  trx: Db,
  car: CarKey,
  change: (photoIds: string[]) => string[],
) {
  await lockDealershipSettings(trx, car.dealershipId);
  const { photoIds } = await selectAlbum(trx, car)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(noSuchCar);
  await trx
    .updateTable('vehicles')
    .set({ photoIds: change(photoIds), updatedAt: sql`now()` })
    .where('id', '=', car.vehicleId)
    .execute();
  await announce(trx, car.dealershipId, {
    topic: 'vehicles',
    id: car.vehicleId,
  });
}

function withAdded(photoIds: string[], photoId: string) {
  if (photoIds.length >= LIMITS.photosPerVehicle) {
    throw new Refusal(
      'conflict',
      `A vehicle holds at most ${LIMITS.photosPerVehicle} photos`,
    );
  }
  return [...photoIds, photoId];
}

/** Gives the photo's id. The files are on disk before the car points at them. */
export async function storePhoto(
  context: Context,
  car: CarKey,
  photo: PreparedPhoto,
  retryKey?: RetryKey,
) {
  return context.db.transaction().execute(trx =>
    createOnce(trx, retryKey, async photoId => {
      await writePhoto(context, car, photoId, photo);
      try {
        await updatePhotoIds(trx, car, photoIds =>
          withAdded(photoIds, photoId),
        );
      } catch (error) {
        await removePhotoFiles(context, car, photoId);
        throw error;
      }
    }),
  );
}

/** Adds a picture file, of any accepted kind and size, as the car's last photo. */
export async function addPhoto(
  context: Context,
  car: CarKey,
  bytes: Buffer,
  retryKey?: RetryKey,
) {
  await selectAlbum(context.db, car).executeTakeFirstOrThrow(noSuchCar);
  return storePhoto(context, car, await preparePhoto(bytes), retryKey);
}

/**
 * The sender's list may be a moment old: a photo that it doesn't name stays, at
 * the end, and one that was deleted meanwhile stays deleted.
 */
export async function reorderPhotos(db: Db, car: CarKey, paths: string[]) {
  const prefix = photoPath(car.vehicleId, '');
  if (!paths.every(path => path.startsWith(prefix))) {
    throw invalidField('photoPaths', "List only this vehicle's photos");
  }
  const wanted = paths.map(path => path.slice(prefix.length));
  await db
    .transaction()
    .execute(trx =>
      updatePhotoIds(trx, car, photoIds => [
        ...new Set([
          ...wanted.filter(id => photoIds.includes(id)),
          ...photoIds,
        ]),
      ]),
    );
}

/** Deleting a photo that is already gone succeeds, so a retry is harmless. */
export async function deletePhoto(
  context: Context,
  car: CarKey,
  photoId: string,
) {
  await context.db
    .transaction()
    .execute(trx =>
      updatePhotoIds(trx, car, photoIds =>
        photoIds.filter(id => id !== photoId),
      ),
    );
  // A running backup may need the files, which are then left to the sweep.
  if (!(await isBackingUp(context.db))) {
    await removePhotoFiles(context, car, photoId);
  }
}
