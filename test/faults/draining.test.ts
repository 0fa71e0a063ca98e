import { eventually } from '../support/eventually';
import { watchLive } from '../support/live';
import { lockVehicleRow } from './support/locks';
import { createProcessRig } from './support/processRig';

let rig;
beforeAll(async () => (rig = await createProcessRig()));
afterAll(() => rig.close());

test('on SIGTERM the server takes nothing new, finishes what it has, and exits cleanly', async () => {
  const owner = await rig.addMember();
  const server = await rig.spawn();
  const { client } = await server.as(owner);
  const car = await client.addVehicle();
  const stream = await watchLive(server.url, owner);
  const lock = await lockVehicleRow(rig.environment.DATABASE_URL, car);
  const inFlight = client.patch(`/vehicles/${car.id}`, { priceCents: 100 });
  await lock.waitForBlockedQueries();

  const exitCode = server.stop('SIGTERM');
  await stream.ended;
  await eventually(() => expect(client.get('/health')).rejects.toThrow());
  await lock.release();

  expect(await inFlight).toMatchObject({
    status: 200,
    body: { priceCents: 100 },
  });
  expect(await exitCode).toBe(0);
  expect(
    server
      .output()
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({
      method: 'PATCH',
      status: 200,
      reqId: (await inFlight).headers.get('x-request-id'),
    }),
  );
});
