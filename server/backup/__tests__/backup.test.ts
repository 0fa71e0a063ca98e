import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { filesIn, rowsIn } from '../../../test/faults/support/contents';
import {
  addTradingDealership,
  answersAt,
} from '../../../test/faults/support/trade';
import { createClient } from '../../../test/support/client';
import { createEmptyDatabase } from '../../../test/support/database';
import { runAdmin } from '../../../test/support/processes';
import {
  serverForTests,
  startTestServer,
} from '../../../test/support/testServer';
import { sweepPhotos } from '../../photos/sweep';
import { createBackup, restoreBackup } from '../backup';
import * as copying from '../copyFiles';

jest.mock('../copyFiles', () => ({
  __esModule: true,
  ...jest.requireActual('../copyFiles'),
}));

const server = serverForTests();
let folder, owner, car, paths;
beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'lotlight-backup-'));
  ({ owner, car, paths } = await addTradingDealership(server));
});
afterEach(() => rm(folder, { recursive: true }));

async function admin(environment, verb) {
  expect(await runAdmin(environment, ['backup', verb, folder])).toMatchObject({
    code: 0,
    stderr: '',
  });
}

test('a restored backup holds the same rows and photos, and serves on from there', async () => {
  await admin(server.environment, 'create');
  const restored = await startTestServer(
    environment => admin(environment, 'restore'),
    createEmptyDatabase,
  );
  try {
    expect(await rowsIn(restored.context)).toEqual(
      await rowsIn(server.context),
    );
    expect(await filesIn(restored.environment.PHOTO_DIR)).toEqual(
      await filesIn(server.environment.PHOTO_DIR),
    );

    const sameOwner = createClient(restored.url, owner.headers);
    const shown = [...paths, `/vin/${car.vin}/specs`];
    expect(await answersAt(sameOwner, shown)).toEqual(
      await answersAt(owner, shown),
    );
    expect((await sameOwner.addVehicle()).stockNumber).toBe(
      (await owner.addVehicle()).stockNumber,
    );
  } finally {
    await restored.close();
  }
}, 180_000);

test('a photo that is deleted between the dump and the copy is still in the backup', async () => {
  const before = await filesIn(server.environment.PHOTO_DIR);
  const { copyNewFiles } = copying;
  jest
    .spyOn(copying, 'copyNewFiles')
    .mockImplementationOnce(async (from, to) => {
      expect((await owner.delete(car.photoPaths[0])).body.photoPaths).toEqual(
        [],
      );
      await expect(sweepPhotos(server.context, 0)).rejects.toThrow(
        'waits for a backup',
      );
      return copyNewFiles(from, to);
    });
  await createBackup(server.context, folder);
  expect(await filesIn(path.join(folder, 'photos'))).toEqual(before);

  await sweepPhotos(server.context, 0);
  expect((await owner.get(car.photoPaths[0])).status).toBe(404);
});

test('restoring over a database in use fails and changes nothing', async () => {
  await createBackup(server.context, folder);
  await owner.addVehicle();
  const before = await rowsIn(server.context);
  await expect(restoreBackup(server.context.settings, folder)).rejects.toThrow(
    'pg_restore',
  );
  expect(await rowsIn(server.context)).toEqual(before);
});

test('a backup that would miss the photos is refused', async () => {
  const settings = {
    ...server.context.settings,
    PHOTO_DIR: path.join(folder, 'unmounted'),
  };
  await expect(
    createBackup({ ...server.context, settings }, folder),
  ).rejects.toThrow('check PHOTO_DIR');
});
