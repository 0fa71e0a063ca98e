import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@lotlight/domain/errors';
import { isBackingUp } from '../backup/lock';
import type { Context } from '../context';
import type { Job } from '../jobs/queue';
import { folderOf, ignoreMissing, photoIdOf } from './files';

/** Far longer than an upload takes from writing its files to committing. */
const GRACE_MS = 60 * 60 * 1000;

const namesIn = async (folder: string) =>
  (await readdir(folder).catch(ignoreMissing)) ?? [];

async function sweepFolder(folder: string, photoIds: string[], before: number) {
  for (const name of await namesIn(folder)) {
    if (!photoIds.includes(photoIdOf(name))) {
      const file = path.join(folder, name);
      const found = await stat(file).catch(ignoreMissing);
      if (found?.isFile() && found.mtimeMs < before) {
        await rm(file, { force: true });
      }
    }
  }
}

/**
 * Removes the files that a crash left without a car pointing at them. It enters
 * only the folders of cars that this database knows, so a server started on the
 * wrong database, or halfway through a restore, destroys nothing.
 */
export async function sweepPhotos(context: Context, graceMs = GRACE_MS) {
  const { db } = context;
  const before = Date.now() - graceMs;
  const dealerships = await db.selectFrom('dealerships').select('id').execute();
  for (const { id: dealershipId } of dealerships) {
    const lotFolder = folderOf(context, { dealershipId, vehicleId: '' });
    const folders = new Set(await namesIn(lotFolder));
    if (folders.size === 0) {
      continue;
    }
    const cars = await db
      .selectFrom('vehicles')
      .select(['id', 'photoIds'])
      .where('dealershipId', '=', dealershipId)
      .execute();
    if (await isBackingUp(db)) {
      throw new Refusal('unavailable', 'The sweep waits for a backup');
    }
    for (const { id, photoIds } of cars.filter(car => folders.has(car.id))) {
      await sweepFolder(path.join(lotFolder, id), photoIds, before);
    }
  }
}

export const sweepPhotosJob: Job = {
  name: 'sweepPhotos',
  schedule: '43 8 * * *',
  run: context => sweepPhotos(context),
};
