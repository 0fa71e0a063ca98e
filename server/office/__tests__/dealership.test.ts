import { lockVehicleRow } from '../../../test/faults/support/locks';
import { addOfficeOwner } from '../../../test/support/office';
import { serverForTests } from '../../../test/support/testServer';
import { getDealership } from '../../dealerships/queries';
import { readTimeZone } from '../../dealerships/timeZones';

const server = serverForTests();

async function openSettings() {
  const { owner, office, base, dealership } = await addOfficeOwner(server);
  const { name, timeZone, distanceUnit } = dealership;
  return {
    owner,
    save: changes =>
      office.post(`${base}/dealership`, {
        name,
        timeZone,
        distanceUnit,
        ...changes,
      }),
    saved: () => getDealership(server.db, dealership.id),
    log: async () => (await office.get(`${base}/log`)).body,
  };
}

const mileageOf = async (member, { id }) =>
  (await member.get(`/vehicles/${id}`)).body.mileage;

test('an owner changes the name, the time zone and, on an empty lot, the unit', async () => {
  const { save, saved, log } = await openSettings();
  const changes = {
    name: 'Harbor Auto',
    timeZone: 'America/Denver',
    distanceUnit: 'km',
  };
  await save({ ...changes, currency: 'EUR' });
  expect(await saved()).toMatchObject({ ...changes, currency: 'USD' });
  expect(await log()).toContain(
    'Changed the time zone from America/Chicago to America/Denver',
  );
});

test.each([
  ['america/new york', 'America/New_York'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('the time zone "%s" is read as %s', async (typed, zone) => {
  expect(await readTimeZone(server.db, typed)).toBe(zone);
});

test.each(['EST', '+05:00', 'Chicago', 'Mars/Olympus', ''])(
  '"%s" is refused as a time zone',
  async typed => {
    await expect(readTimeZone(server.db, typed)).rejects.toThrow(
      'America/Chicago',
    );
  },
);

describe('changing the distance unit with cars on the lot', () => {
  test('asks what to do with their mileages', async () => {
    const { owner, save, saved } = await openSettings();
    await owner.addVehicle();
    expect((await save({ distanceUnit: 'km' })).body).toContain(
      'Choose what happens to saved mileages',
    );
    expect((await saved()).distanceUnit).toBe('mi');
  });

  test('converts them and their history, once, at this dealership only', async () => {
    const { owner, save } = await openSettings();
    const neighbour = await server.addMember('owner');
    const [car, theirs] = [
      await owner.addVehicle({ mileage: 1_000 }),
      await neighbour.addVehicle({ mileage: 1_000 }),
    ];
    await owner.patch(`/vehicles/${car.id}`, {
      mileage: 48_208,
      priceCents: 100,
    });

    await save({ distanceUnit: 'km', mileages: 'convert' });
    await save({ distanceUnit: 'km', mileages: 'convert' });

    expect(await mileageOf(owner, car)).toBe(77_583);
    expect(await mileageOf(neighbour, theirs)).toBe(1_000);
    expect((await owner.get('/vehicles')).body.items[0].mileage).toBe(77_583);
    expect((await owner.get(`/vehicles/${car.id}/history`)).body.items).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          type: 'mileage',
          fromValue: 1_609,
          toValue: 77_583,
        }),
        expect.objectContaining({ type: 'price', toValue: 100 }),
      ]),
    );

    await save({ distanceUnit: 'mi', mileages: 'convert' });
    expect(await mileageOf(owner, car)).toBe(48_208);
  });

  test('waits for a concurrent edit, and converts its mileage', async () => {
    const { owner, save } = await openSettings();
    const vehicle = await owner.addVehicle({ mileage: 10 });
    const lock = await lockVehicleRow(server.environment.DATABASE_URL, vehicle);
    const edit = owner.patch(`/vehicles/${vehicle.id}`, { mileage: 1_000 });
    await lock.waitForBlockedQueries(1);
    const conversion = save({ distanceUnit: 'km', mileages: 'convert' });
    await lock.waitForBlockedQueries(2);

    await lock.release();
    await Promise.all([edit, conversion]);

    expect(await mileageOf(owner, vehicle)).toBe(1_609);
  });

  test('keeps the numbers when the unit was wrong all along', async () => {
    const { owner, save, saved } = await openSettings();
    const car = await owner.addVehicle({ mileage: 48_208 });
    await save({ distanceUnit: 'km', mileages: 'keep' });
    expect([await mileageOf(owner, car), (await saved()).distanceUnit]).toEqual(
      [48_208, 'km'],
    );
  });

  test('names a car that would pass the limit, and saves nothing', async () => {
    const { owner, save, saved } = await openSettings();
    await owner.addVehicle({ mileage: 1_500_000, stockNumber: 'T-9' });
    expect(
      (await save({ name: 'Renamed', distanceUnit: 'km', mileages: 'convert' }))
        .body,
    ).toContain('T-9 would pass 2,000,000 km');
    expect(await saved()).toMatchObject({
      name: 'Harbor Motors',
      distanceUnit: 'mi',
    });
  });
});

test('replacing the lead address turns the old one away', async () => {
  const { office, base } = await addOfficeOwner(server);
  const shownPath = async () =>
    /\/intake\/\w+/.exec((await office.get(`${base}/dealership`)).body)[0];
  const isTaken = async path =>
    (await server.anonymous.post(path, 'Name: Dana Whitlock')).status < 300;
  const old = await shownPath();
  expect(await isTaken(old)).toBe(true);

  await office.post(`${base}/lead-address`);

  expect(await isTaken(old)).toBe(false);
  expect(await isTaken(await shownPath())).toBe(true);
});
