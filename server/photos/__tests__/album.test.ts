import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { serverForTests } from '../../../test/support/testServer';
import { sweepPhotos } from '../sweep';
import { carFolder, picture, storedFiles, upload } from './pictures';

const server = serverForTests();
let owner, car, bytes, front, side, rear;

beforeEach(async () => {
  owner = await server.addMember('owner');
  car = await owner.addVehicle();
  bytes = await picture().toBuffer();
  await upload(owner, car, bytes);
  await upload(owner, car, bytes);
  [front, side, rear] = (await upload(owner, car, bytes)).body.photoPaths;
});

const reorder = (photoPaths, member = owner) =>
  member.put(`/vehicles/${car.id}/photos`, { photoPaths });

test('photos are reordered and deleted', async () => {
  expect((await reorder([rear, front, side])).body.photoPaths).toEqual([
    rear,
    front,
    side,
  ]);
  expect((await owner.delete(front)).body.photoPaths).toEqual([rear, side]);
  expect((await owner.delete(front)).body.photoPaths).toEqual([rear, side]);
  expect((await owner.get(front)).status).toBe(404);
  expect(await storedFiles(server, car)).toHaveLength(4);
});

test('a stale order neither drops a newer photo nor revives a deleted one', async () => {
  await owner.delete(front);
  expect((await reorder([side, front, side])).body.photoPaths).toEqual([
    side,
    rear,
  ]);
});

test("an order that names another car's photo is refused", async () => {
  const other = await upload(owner, await owner.addVehicle(), bytes);
  expect((await reorder(other.body.photoPaths)).status).toBe(400);
});

test('every member sees a photo, only owners change it, and nobody else does either', async () => {
  const manager = await server.addMember('manager', {
    dealership: owner.dealership,
  });
  const stranger = await server.addMember('owner');
  const statuses = async member => [
    (await member.get(front)).status,
    (await upload(member, car, bytes)).status,
    (await reorder([rear], member)).status,
    (await member.delete(front)).status,
  ];
  expect(await statuses(stranger)).toEqual([404, 404, 404, 404]);
  expect(await statuses(server.anonymous)).toEqual([401, 401, 401, 401]);
  expect(await statuses(manager)).toEqual([200, 403, 403, 403]);
});

test('a full disk is named, leaves nothing half-saved, and the retry succeeds', async () => {
  const { writeFile } = fs;
  const write = jest
    .spyOn(fs, 'writeFile')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(
      Object.assign(new Error('no space'), { code: 'ENOSPC' }),
    );
  const retry = () => upload(owner, car, bytes, { 'idempotency-key': 'roof' });

  const refused = await retry();
  write.mockRestore();
  expect(refused.status).toBe(503);
  expect(refused.body.message).toContain('storage is full');
  expect(await storedFiles(server, car)).toHaveLength(6);
  expect((await retry()).body.photoPaths).toHaveLength(4);
});

test('the sweep removes old strays, and spares fresh files and unknown cars', async () => {
  const unknownCar = { ...car, id: randomUUID() };
  const plant = async (holder, name) => {
    await fs.mkdir(carFolder(server, holder), { recursive: true });
    await fs.writeFile(path.join(carFolder(server, holder), name), bytes);
  };
  const inUse = await storedFiles(server, car);
  await plant(car, 'stray.full.jpg');
  await plant(unknownCar, 'other.full.jpg');
  const root = server.environment.PHOTO_DIR;
  for (const file of await fs.readdir(root, { recursive: true })) {
    await fs.utimes(path.join(root, file), 0, 0);
  }
  await plant(car, 'uploading.full.jpg');

  await sweepPhotos(server.context);

  expect(await storedFiles(server, car)).toEqual([
    ...inUse,
    'uploading.full.jpg',
  ]);
  expect(await storedFiles(server, unknownCar)).toEqual(['other.full.jpg']);
});
